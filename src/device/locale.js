import { findBestLanguageTag } from "react-native-localize";

export const locale = {
  /** Returns the entry of `languages` that the phone prefers most, or undefined. */
  findBestLanguage: (languages) => findBestLanguageTag(languages)?.languageTag,
};
