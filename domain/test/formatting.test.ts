import { expect, it } from "vitest";
import { createSearchMatcher, formatMoney } from "../src";

it.each([
  [83_800, "XAF", "en", "83,800 FCFA"],
  [83_800, "XAF", "fr", "83 800 FCFA"],
  [123_405, "EUR", "en", "1,234.05 EUR"],
  [1_500, "TND", "fr", "1,500 TND"],
])("formats %i %s in %s as %s", (amount, currency, language, expected) => {
  expect(formatMoney(amount, currency, language)).toBe(expected.replaceAll(" ", "\u00a0"));
});

it("searches without regard to case, accents or word order", () => {
  const names = ["Éclair au café", "Éclair au chocolat", "Café"];
  expect(names.filter(createSearchMatcher(" CAFE ecl"))).toEqual(["Éclair au café"]);
});
