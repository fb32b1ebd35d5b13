import currencyCodes from "currency-codes";

// ISO 4217 defines the minor unit. Intl's default differs for COP, HUF, IDR and others.
const getMinorUnitDigits = (currency) => currencyCodes.code(currency).digits;

/** Returns "36.00" for 3600 USD and "1050" for 1050 JPY. */
export function convertToDecimalString({ amountMinor, currency }) {
  const digits = getMinorUnitDigits(currency);
  return (amountMinor / 10 ** digits).toFixed(digits);
}

/** Returns "$36.00" for 3600 USD in the locale "en". */
export function formatMoney({ amountMinor, currency, locale }) {
  const digits = getMinorUnitDigits(currency);
  return new Intl.NumberFormat(locale, {
    style: "currency",
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  }).format(convertToDecimalString({ amountMinor, currency }));
}
