import {
  findBestLanguageTag,
  getCountry,
  getCurrencies,
  getTimeZone,
} from "react-native-localize";

export const locale = {
  /** Returns the entry of `languages` that the phone prefers most, or undefined. */
  findBestLanguage: (languages) => findBestLanguageTag(languages)?.languageTag,

  /** Returns the phone's region setting, not its position. It is "UN" for Latin America. */
  getCountryCode: getCountry,

  /** Returns an IANA id. */
  getTimezone: getTimeZone,

  /** Returns the ISO 4217 codes of the phone's region and languages. */
  listCurrencies: getCurrencies,
};
