import countries from "i18n-iso-countries/index";
import de from "i18n-iso-countries/langs/de.json";
import en from "i18n-iso-countries/langs/en.json";
import es from "i18n-iso-countries/langs/es.json";
import fr from "i18n-iso-countries/langs/fr.json";
import pt from "i18n-iso-countries/langs/pt.json";
import deburr from "lodash/deburr";
import sortBy from "lodash/sortBy";

// Hermes has no Intl.DisplayNames.
[en, es, pt, fr, de].forEach((localeData) =>
  countries.registerLocale(localeData),
);

export function getCountryName(countryCode, language) {
  return countries.getName(countryCode, language);
}

/** Returns SelectField options, sorted by name. `keywords` holds alternative names, such as "USA". */
export function listCountryOptions(language) {
  const namesByCode = countries.getNames(language, { select: "all" });
  const options = Object.entries(namesByCode).map(([value, names]) => ({
    value,
    label: names[0],
    keywords: names.join(" "),
  }));
  return sortBy(options, ({ label }) => deburr(label));
}
