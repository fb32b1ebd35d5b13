import i18n from "i18next";
import "../locales/i18n";
import {
  formatMoney,
  formatShortMoney,
  formatTypedAmount,
  parseTypedAmount,
} from "./money";

afterEach(() => i18n.changeLanguage("en"));

test.each([
  [1050, "JPY", "¥1,050"],
  [3600, "USD", "$36.00"],
  [150_050, "HUF", "HUF\u00a01,500.50"],
])("%i %s shows as %s", (amountMinor, currency, expected) => {
  expect(formatMoney({ amountMinor, currency })).toBe(expected);
});

test.each([
  [2000, "$20"],
  [650, "$6.50"],
])("the short form of %i USD is %s", (amountMinor, expected) => {
  expect(formatShortMoney({ amountMinor, currency: "USD" })).toBe(expected);
});

test.each([
  ["12.50", "USD", 1250],
  ["12,5", "USD", 1250],
  ["19.99", "USD", 1999],
  ["1050", "JPY", 1050],
  ["1.250", "KWD", 1250],
  ["1,050", "USD", null],
  ["1,050", "JPY", null],
  ["-5", "USD", null],
  ["", "USD", null],
])("the typed text %j in %s is %j minor units", (text, currency, expected) => {
  expect(parseTypedAmount(text, currency)).toBe(expected);
});

test.each([
  ["en", "1249.50"],
  ["de", "1249,50"],
])("an editable amount in %s is %s", async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatTypedAmount({ amountMinor: 124_950, currency: "USD" })).toBe(
    expected,
  );
});
