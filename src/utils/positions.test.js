import { changeLanguage } from "i18next";
import "@locales/i18n";
import { formatDistance, getPosition } from "./positions";

test.each([
  ["en", 254, "250 m"],
  ["en", 996, "1 km"],
  ["en", 1140, "1.1 km"],
  ["en", 24_400, "24 km"],
  ["de", 1140, "1,1 km"],
])("in %s, %d metres read %s", async (language, meters, expected) => {
  await changeLanguage(language);

  expect(formatDistance(meters)).toBe(expected);
});

test("a tip on the equator has a position", () => {
  expect(getPosition({ lat: 0, lng: -78.45 })).toEqual({ lat: 0, lng: -78.45 });
});
