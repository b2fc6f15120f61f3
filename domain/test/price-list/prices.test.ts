import fc from "fast-check";
import { expect, test } from "vitest";
import { formatMoney, getCurrencyNotation, LIMITS, parsePrice } from "../../src";

test.each([
  "3000",
  "3 000 FCFA",
  "3\u202f000\u00a0F CFA",
  "3.000",
  "3,000",
  "3'000",
  "3000.00",
  "3000,00",
  "3,000.00",
  "3.000,00",
  "XAF 3000",
  "3000 frs.",
  " 3000F ",
  "３０００",
  3000,
  2999.9999999999995,
])("reads %j as 3000 in XAF", (cell) => {
  expect(parsePrice(cell, getCurrencyNotation("XAF"))).toEqual({ unitPrice: 3000 });
});

test.each([
  ["EUR", "1,10 €", 110],
  ["EUR", "€1.1", 110],
  ["EUR", "2", 200],
  ["EUR", "1 234", 123_400],
  ["EUR", 1.15, 115],
  ["TND", "1.500", 1500],
])("reads %s %j as %i minor units", (currency, cell, unitPrice) => {
  expect(parsePrice(cell, getCurrencyNotation(currency))).toEqual({ unitPrice });
});

test.each([
  ["XAF", " ", "price_missing"],
  ["XAF", "gratuit", "price_invalid"],
  ["XAF", "3 €", "price_invalid"],
  ["XAF", "3k", "price_invalid"],
  ["XAF", "150¹", "price_invalid"],
  ["XAF", "1.23E+04", "price_invalid"],
  ["XAF", "100/150", "price_invalid"],
  ["XAF", "30 00", "price_invalid"],
  ["XAF", "(150)", "price_invalid"],
  ["XAF", ".500", "price_invalid"],
  ["EUR", "€.50", "price_invalid"],
  ["XAF", "150.50", "price_too_precise"],
  ["XAF", "0.500", "price_too_precise"],
  ["XAF", 1.125, "price_too_precise"],
  ["XAF", "-150", "price_out_of_range"],
  ["XAF", "10 000 001", "price_out_of_range"],
  ["EUR", "1.500", "price_ambiguous"],
])("rejects %s %j as %s", (currency, cell, code) => {
  expect(parsePrice(cell, getCurrencyNotation(currency))).toEqual({ code });
});

test.each(["XAF", "EUR", "TND"])(
  "reads back every price that the app formats in %s",
  (currency) => {
    const notation = getCurrencyNotation(currency);
    const property = fc.property(
      fc.nat(LIMITS.unitPrice),
      fc.constantFrom("en", "fr"),
      (unitPrice, language) => {
        const text = formatMoney(unitPrice, currency, language);
        expect(parsePrice(text, notation)).toEqual({ unitPrice });
      },
    );
    fc.assert(property, { seed: 1 });
  },
);
