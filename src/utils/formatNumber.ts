import type { Language } from "@/locales/language";

const NO_BREAK_SPACE = "\u00a0";
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

export interface NumberSeparators {
  groupSeparator: string;
  decimalSeparator: string;
}

export const NUMBER_SEPARATORS: Record<Language, NumberSeparators> = {
  en: { groupSeparator: ",", decimalSeparator: "." },
  fr: { groupSeparator: NO_BREAK_SPACE, decimalSeparator: "," },
};

const PERCENT_SUFFIXES: Record<Language, string> = { en: "%", fr: `${NO_BREAK_SPACE}%` };

/** Formats 1234.5 as "1,234.5" or "1 234,5", with the same separators as number fields. */
export function formatNumber(value: number, language: Language): string {
  const { groupSeparator, decimalSeparator } = NUMBER_SEPARATORS[language];
  const [integerPart = "", fractionPart] = String(value).split(".");
  const groupedPart = integerPart.replace(THOUSANDS_BOUNDARY, groupSeparator);
  return fractionPart ? `${groupedPart}${decimalSeparator}${fractionPart}` : groupedPart;
}

/** Formats a ratio with at most one decimal: 0.006 is "0.6%" or "0,6 %". */
export function formatPercent(ratio: number, language: Language): string {
  const percent = Math.round(ratio * 1000) / 10;
  return formatNumber(percent, language) + PERCENT_SUFFIXES[language];
}
