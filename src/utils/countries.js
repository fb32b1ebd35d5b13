import countries from "i18n-iso-countries/index";
import de from "i18n-iso-countries/langs/de.json";
import en from "i18n-iso-countries/langs/en.json";
import es from "i18n-iso-countries/langs/es.json";
import fr from "i18n-iso-countries/langs/fr.json";
import pt from "i18n-iso-countries/langs/pt.json";
import i18n from "i18next";
import countryNameOverrides from "./countryNameOverrides";

// Hermes has no Intl.DisplayNames.
[en, es, pt, fr, de].forEach((localeData) =>
  countries.registerLocale(localeData),
);

export const COUNTRY_CODES = Object.keys(countries.getAlpha2Codes());

/** Returns the country's usual name and then its alternative names, such as "USA". */
function listCountryNames(countryCode, language) {
  const [name, ...alternativeNames] = countries.getName(countryCode, language, {
    select: "all",
  });
  return [
    countryNameOverrides[language][countryCode] ?? name,
    ...alternativeNames,
  ];
}

export function getCountryName(countryCode, language) {
  return listCountryNames(countryCode, language)[0];
}

/** For SearchSelectField. The search also matches the English names. */
export function describeCountry(countryCode) {
  const names = listCountryNames(countryCode, i18n.language);
  return {
    label: names[0],
    keywords: [...names, ...listCountryNames(countryCode, "en")],
  };
}
