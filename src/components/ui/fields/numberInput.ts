import { createNumberMask, formatWithMask } from "react-native-mask-input";

import type { NumberSeparators } from "@/utils/formatNumber";

export interface NumberInputFormat extends NumberSeparators {
  decimals: number;
  /** Maximum number of digits before the decimal separator. */
  maxDigits: number;
}

function extractDigits(text: string): string {
  return text.replace(/\D/g, "");
}

/** Accepts "." and ",", since the keypad follows the device's region and not the app's language. */
function findDecimalIndex(text: string, format: NumberInputFormat): number {
  if (format.decimals === 0) return -1;
  // A group separator is never last, so a trailing comma was typed as a decimal separator.
  return text.search(format.groupSeparator === "," ? /\.|,$/ : /[.,]/);
}

function groupDigits(digits: string, groupSeparator: string): string {
  const mask = createNumberMask({ delimiter: groupSeparator, precision: 0 });
  return formatWithMask({ text: digits, mask }).masked;
}

/** Normalizes typed text: groups thousands, and drops leading zeros and excess characters. */
export function maskNumberInput(text: string, format: NumberInputFormat): string {
  const decimalIndex = findDecimalIndex(text, format);
  const integerText = decimalIndex === -1 ? text : text.slice(0, decimalIndex);
  const integerDigits = extractDigits(integerText).replace(/^0+(?=\d)/, "");
  const integerPart = groupDigits(integerDigits.slice(0, format.maxDigits), format.groupSeparator);
  if (decimalIndex === -1) return integerPart;

  const fractionPart = extractDigits(text.slice(decimalIndex)).slice(0, format.decimals);
  return `${integerPart || "0"}${format.decimalSeparator}${fractionPart}`;
}

/** Converts masked text to minor units: "12.5" is 1250 with 2 decimals. Empty text is null. */
export function parseNumberInput(maskedText: string, format: NumberInputFormat): number | null {
  if (maskedText === "") return null;
  const [integerPart = "", fractionPart = ""] = maskedText.split(format.decimalSeparator);
  return Number(extractDigits(integerPart) + fractionPart.padEnd(format.decimals, "0"));
}

/** The inverse of `parseNumberInput`. */
export function formatNumberInput(minorUnits: number | null, format: NumberInputFormat): string {
  if (minorUnits === null) return "";
  if (format.decimals === 0) return groupDigits(String(minorUnits), format.groupSeparator);

  const digits = String(minorUnits).padStart(format.decimals + 1, "0");
  const integerPart = groupDigits(digits.slice(0, -format.decimals), format.groupSeparator);
  return `${integerPart}${format.decimalSeparator}${digits.slice(-format.decimals)}`;
}
