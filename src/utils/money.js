import currencyCodes from "currency-codes";
import i18n from "i18next";

const TYPED_AMOUNT_PATTERN = /^(\d{1,10})(?:[.,](\d*))?$/;

// ISO 4217 defines the minor unit. Intl's default differs for COP, HUF, IDR and others.
const getMinorUnitDigits = (currency) => currencyCodes.code(currency).digits;

function formatCurrency({ amountMinor, currency, fractionDigits }) {
  return new Intl.NumberFormat(i18n.language, {
    style: "currency",
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(amountMinor / 10 ** getMinorUnitDigits(currency));
}

/** "$36.00" or "¥1,050" */
export function formatMoney({ amountMinor, currency }) {
  return formatCurrency({
    amountMinor,
    currency,
    fractionDigits: getMinorUnitDigits(currency),
  });
}

/** Like formatMoney, but without a zero fraction: "$36" or "$12.50". */
export function formatShortMoney({ amountMinor, currency }) {
  const digits = getMinorUnitDigits(currency);
  const hasFraction = amountMinor % 10 ** digits !== 0;
  return formatCurrency({
    amountMinor,
    currency,
    fractionDigits: hasFraction ? digits : 0,
  });
}

/** Converts "12.50" or "12,50" to minor units. Returns null for other text or too many fraction digits. */
export function parseTypedAmount(text, currency) {
  const digits = getMinorUnitDigits(currency);
  const [, integerPart, fractionPart = ""] =
    text.trim().match(TYPED_AMOUNT_PATTERN) ?? [];
  if (integerPart === undefined || fractionPart.length > digits) {
    return null;
  }
  return Number(integerPart + fractionPart.padEnd(digits, "0"));
}

/** "12.50", or "12,50" in a language with a decimal comma. */
export function formatTypedAmount({ amountMinor, currency }) {
  const digits = getMinorUnitDigits(currency);
  return new Intl.NumberFormat(i18n.language, {
    useGrouping: false,
    minimumFractionDigits: digits,
  }).format(amountMinor / 10 ** digits);
}
