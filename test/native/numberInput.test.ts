import {
  formatNumberInput,
  maskNumberInput,
  parseNumberInput,
} from "@/components/ui/fields/numberInput";
import { NUMBER_SEPARATORS } from "@/utils/formatNumber";

function createFormat(language, decimals) {
  return { ...NUMBER_SEPARATORS[language], decimals, maxDigits: 9 };
}

it.each([
  ["en", 0, "", null],
  ["en", 0, "abc", null],
  ["en", 0, "0", 0],
  ["en", 0, "007", 7],
  ["en", 0, "1234567890", 123456789],
  ["fr", 0, "3.000 FCFA", 3000],
  ["en", 2, "1,234.5", 123450],
  ["en", 2, "19.999", 1999],
  ["fr", 2, "1 234,5", 123450],
  ["fr", 2, ".05", 5],
])("in %s with %i decimals, parses %p as %p", (language, decimals, text, expected) => {
  const format = createFormat(language, decimals);
  expect(parseNumberInput(maskNumberInput(text, format), format)).toBe(expected);
});

it("reads a comma typed in English as the decimal separator", () => {
  expect(maskNumberInput("1,234,", createFormat("en", 2))).toBe("1,234.");
});

it.each([
  ["en", 0, 40800, "40,800"],
  ["en", 2, 5, "0.05"],
  ["fr", 2, 123450, "1\u00a0234,50"],
])("in %s with %i decimals, formats %p as %p", (language, decimals, minorUnits, expected) => {
  expect(formatNumberInput(minorUnits, createFormat(language, decimals))).toBe(expected);
});
