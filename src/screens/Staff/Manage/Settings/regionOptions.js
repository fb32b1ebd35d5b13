import currencyCodes from "currency-codes";
import i18n from "i18next";
import difference from "lodash/difference";
import upperFirst from "lodash/upperFirst";
import { describeCountry } from "@utils/countries";
import moment from "@utils/moment";

// ISO 4217 also lists funds, precious metals and test codes, in which no guest pays.
const NON_PAYMENT_CURRENCIES =
  "BOV CHE CHW CLF COU MXV USN UYI UYW VED XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX".split(
    " ",
  );

export const CURRENCIES = difference(
  currencyCodes.codes(),
  NON_PAYMENT_CURRENCIES,
);

const COUNTRY_CODES_BY_TIMEZONE = {};
for (const countryCode of moment.tz.countries()) {
  for (const timezone of moment.tz.zonesForCountry(countryCode)) {
    COUNTRY_CODES_BY_TIMEZONE[timezone] ??= [];
    COUNTRY_CODES_BY_TIMEZONE[timezone].push(countryCode);
  }
}

export const TIMEZONES = Object.keys(COUNTRY_CODES_BY_TIMEZONE);

/** Hermes has no Intl.DisplayNames, and no formatToParts on iOS. Its formatter gives "1 euro" there, and "Euro1" on Android. */
function getCurrencyName(currency) {
  const oneUnit = new Intl.NumberFormat(i18n.language, {
    style: "currency",
    currency,
    currencyDisplay: "name",
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(1);
  return upperFirst(oneUnit.replace(/^1|1$/, "").trim());
}

export function describeCurrency(currency) {
  const { currency: englishName, countries } = currencyCodes.code(currency);
  return {
    label: getCurrencyName(currency),
    detail: currency,
    keywords: [currency, englishName, ...countries],
  };
}

export function describeTimezone(timezone) {
  return {
    label: timezone.split("/").pop().replace(/_/g, " "),
    detail: `GMT${moment.tz(timezone).format("Z")}`,
    keywords: COUNTRY_CODES_BY_TIMEZONE[timezone]?.flatMap(
      (countryCode) => describeCountry(countryCode).keywords,
    ),
  };
}
