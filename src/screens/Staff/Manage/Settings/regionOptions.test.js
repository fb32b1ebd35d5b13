import i18n from "i18next";
import "../../../../locales/i18n";
import {
  CURRENCIES,
  describeCurrency,
  describeTimezone,
} from "./regionOptions";

afterEach(() => {
  jest.restoreAllMocks();
  return i18n.changeLanguage("en");
});

test.each([
  ["en", "Swiss franc"],
  ["es", "Franco suizo"],
  ["de", "Schweizer Franken"],
])("CHF in %s is %s", async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(describeCurrency("CHF").label).toBe(expected);
});

test("reads a currency name that precedes the amount", () => {
  jest
    .spyOn(Intl, "NumberFormat")
    .mockImplementation(() => ({ format: () => "Swiss Franc\u00a01" }));

  expect(describeCurrency("CHF").label).toBe("Swiss Franc");
});

test("the currencies leave out gold", () => {
  expect(CURRENCIES).not.toContain("XAU");
});

test("a time zone's keywords name its country in the user's language", async () => {
  await i18n.changeLanguage("de");

  expect(describeTimezone("Europe/Vienna").keywords).toContain("Österreich");
});

test("describes a time zone that belongs to no country", () => {
  expect(describeTimezone("UTC")).toEqual({
    label: "UTC",
    detail: "GMT+00:00",
  });
});
