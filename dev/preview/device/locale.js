import { getCountry, getCurrencies, getTimeZone } from "react-native-localize";

export const locale = {
  findBestLanguage: (languages) =>
    navigator.languages
      .map((tag) => tag.split("-")[0])
      .find((language) => languages.includes(language)),
  getCountryCode: getCountry,
  getTimezone: getTimeZone,
  listCurrencies: getCurrencies,
};
