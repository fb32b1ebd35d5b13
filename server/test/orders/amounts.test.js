import fc from "fast-check";
import { expect, test } from "vitest";
import { calculateAmountMinor } from "../../src/modules/orders/orders.rules.js";
import { convertToDecimalString, formatMoney } from "../../src/money.js";

test("1285 at 30% off is 900", () => {
  expect(
    calculateAmountMinor({ priceMinor: 1285, quantity: 1, discountPct: 30 }),
  ).toBe(900);
});

test("the amount equals exact BigInt arithmetic for every allowed input", () => {
  const inputs = fc.record({
    priceMinor: fc.integer({ min: 0, max: 1_000_000_000 }),
    quantity: fc.integer({ min: 1, max: 50 }),
    discountPct: fc.integer({ min: 0, max: 100 }),
  });

  fc.assert(
    fc.property(inputs, (input) => {
      const hundredths =
        BigInt(input.priceMinor) *
        BigInt(input.quantity) *
        BigInt(100 - input.discountPct);
      const expected = hundredths / 100n + (hundredths % 100n >= 50n ? 1n : 0n);

      expect(BigInt(calculateAmountMinor(input))).toBe(expected);
    }),
    { seed: 20300314, numRuns: 20_000 },
  );
});

test.each([
  [1050, "JPY", "¥1,050"],
  [3600, "USD", "$36.00"],
  [1250, "KWD", "KWD\u00a01.250"],
  [150_050, "HUF", "HUF\u00a01,500.50"],
])("%i %s is formatted as %s", (amountMinor, currency, expected) => {
  expect(formatMoney({ amountMinor, currency, locale: "en" })).toBe(expected);
});

test("a decimal string has the currency's fraction digits and no grouping", () => {
  expect(
    convertToDecimalString({ amountMinor: 123_405, currency: "USD" }),
  ).toBe("1234.05");
});
