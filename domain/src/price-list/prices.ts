import { LIMITS } from "../constants";
import { getCurrencyDecimals, isCfaCurrency } from "../money";
import { getCellText } from "./cells";
import type { PriceListCell, PriceListProblemCode } from "./constants";

const CFA_MARKERS = ["fcfa", "cfa", "f", "fr", "frs", "frscfa", "franc", "francs", "francscfa"];
const FLOATING_POINT_TOLERANCE = 1e-6;
const MAX_PRICE_LENGTH = 40;

/** Captures the text before the number, the number and the text after it. */
const AFFIX_PATTERN = /^([^\d-]*)(-?\d(?:.*\d)?)(\D*)$/;
/** "3000" or "3000.00" */
const PLAIN_PATTERN = /^(-?\d+)(?:[.,](\d+))?$/;
/** "3 000", "3.000" or "3,000.00". The decimal separator differs from the group separator. */
const GROUPED_PATTERN = /^(-?[1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
/** "3000.000" or "3,000.000", whose last three digits cannot be a group. */
const THREE_DECIMALS_PATTERN = /(\d{4}[.,]|[ ,]\d{3}\.|[ .]\d{3},)\d{3}(?!\d)/;

export type CurrencyNotation = {
  decimals: number;
  /** The spellings of the currency, in lower case and without spaces or full stops. */
  markers: string[];
};

export type ParsedPrice = { unitPrice: number } | { code: PriceListProblemCode };

export function getCurrencyNotation(currency: string): CurrencyNotation {
  const symbols = new Intl.NumberFormat("en", {
    style: "currency",
    currency,
    currencyDisplay: "narrowSymbol",
  })
    .formatToParts(0)
    .filter(({ type }) => type === "currency")
    .map(({ value }) => value);
  const markers = [currency, ...symbols, ...(isCfaCurrency(currency) ? CFA_MARKERS : [])];
  return { decimals: getCurrencyDecimals(currency), markers: markers.map(normalizeMarker) };
}

function normalizeMarker(text: string): string {
  return text.toLowerCase().replace(/[\s.]/g, "");
}

function convertToMinorUnits(value: number, decimals: number): ParsedPrice {
  const scaledValue = value * 10 ** decimals;
  const unitPrice = Math.round(scaledValue);
  if (value < 0 || unitPrice > LIMITS.unitPrice) return { code: "price_out_of_range" };
  if (Math.abs(scaledValue - unitPrice) > FLOATING_POINT_TOLERANCE) {
    return { code: "price_too_precise" };
  }
  return { unitPrice };
}

function parsePlainNumber(text: string): number | null {
  const [, integerPart, fractionPart = "0"] = PLAIN_PATTERN.exec(text) ?? [];
  return integerPart ? Number(`${integerPart}.${fractionPart}`) : null;
}

function parseGroupedNumber(text: string): number | null {
  const [, integerPart, separator = "", fractionPart = "0"] = GROUPED_PATTERN.exec(text) ?? [];
  return integerPart ? Number(`${integerPart.replaceAll(separator, "")}.${fractionPart}`) : null;
}

/** The number within `text`, or null when anything but the shop's currency surrounds it. */
function extractNumberText(text: string, markers: string[]): string | null {
  if (text.length > MAX_PRICE_LENGTH) return null;
  const [, prefix = "", numberText = null, suffix = ""] = AFFIX_PATTERN.exec(text) ?? [];
  // In "€.50" the full stop is a decimal separator and not part of the marker.
  if (prefix.endsWith(".")) return null;
  const affixes = [prefix, suffix].filter(Boolean);
  return affixes.every((affix) => markers.includes(normalizeMarker(affix))) ? numberText : null;
}

export function hasThreeDecimals(cell: PriceListCell | undefined): boolean {
  return typeof cell === "string" && THREE_DECIMALS_PATTERN.test(getCellText(cell));
}

/**
 * Converts a price in major units, as people write it, to the currency's smallest unit.
 * `columnHasThreeDecimals` makes "450.000" ambiguous even in a currency with no decimals.
 */
export function parsePrice(
  cell: PriceListCell,
  notation: CurrencyNotation,
  { columnHasThreeDecimals = false } = {},
): ParsedPrice {
  const { decimals, markers } = notation;
  if (typeof cell === "number") return convertToMinorUnits(cell, decimals);
  const text = getCellText(cell);
  if (text === "") return { code: "price_missing" };
  const numberText = extractNumberText(text, markers);
  if (numberText === null) return { code: "price_invalid" };

  const plainValue = parsePlainNumber(numberText);
  const groupedValue = parseGroupedNumber(numberText);
  // "1.500" has both readings, and only a currency with 0 or 3 decimals excludes one of them.
  if (plainValue !== null && groupedValue !== null) {
    if (decimals === 0 && !columnHasThreeDecimals)
      return convertToMinorUnits(groupedValue, decimals);
    if (decimals === 3) return convertToMinorUnits(plainValue, decimals);
    return { code: "price_ambiguous" };
  }
  const value = plainValue ?? groupedValue;
  return value === null ? { code: "price_invalid" } : convertToMinorUnits(value, decimals);
}
