import "@locales/i18n";
import { changeLanguage } from "i18next";
import { getDisplayLabel, getStoredLabel } from "./standardQuestions";

beforeAll(() => changeLanguage("de"));

test("shows a standard question in the reader's language", () => {
  expect(getDisplayLabel("Cleanliness")).toBe("Sauberkeit");
});

test("stores a translated standard question under its English label", () => {
  expect(getStoredLabel("Sauberkeit")).toBe("Cleanliness");
});

test("shows a hostel's own question as it was written", () => {
  expect(getDisplayLabel("Rooftop bar")).toBe("Rooftop bar");
});
