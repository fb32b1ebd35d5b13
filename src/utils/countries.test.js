import { getCountryName } from "./countries";

test.each([
  ["CD", "pt", "República Democrática do Congo"],
  ["CG", "pt", "República do Congo"],
  ["KR", "es", "Corea del Sur"],
  ["TW", "en", "Taiwan"],
  ["XK", "de", "Kosovo"],
])("%s in %s is %s", (countryCode, language, expected) => {
  expect(getCountryName(countryCode, language)).toBe(expected);
});
