import { expect, it } from "vitest";

import { formatNumber, formatPercent } from "@/utils/formatNumber";

it.each([
  [0, "en", "0"],
  [-100, "en", "-100"],
  [-1000, "en", "-1,000"],
  [123456789, "en", "123,456,789"],
  [1234.5, "fr", "1\u00a0234,5"],
])("formats %d in %s as %s", (value, language, expected) => {
  expect(formatNumber(value, language)).toBe(expected);
});

it.each([
  [0, "en", "0%"],
  [500 / 83800, "en", "0.6%"],
  [500 / 6000, "fr", "8,3\u00a0%"],
])("formats the ratio %d in %s as %s", (ratio, language, expected) => {
  expect(formatPercent(ratio, language)).toBe(expected);
});
