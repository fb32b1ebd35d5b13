import { findBestLanguageTag } from "react-native-localize";
import { locale } from "./locale";

jest.mock("react-native-localize", () => ({ findBestLanguageTag: jest.fn() }));

test("returns the language that the phone prefers", () => {
  findBestLanguageTag.mockImplementation((languageTags) => ({
    languageTag: languageTags[1],
    isRTL: false,
  }));

  expect(locale.findBestLanguage(["en", "pt"])).toBe("pt");
});

test("returns undefined when the phone has none of the languages", () => {
  findBestLanguageTag.mockReturnValue(undefined);

  expect(locale.findBestLanguage(["en", "pt"])).toBeUndefined();
});
