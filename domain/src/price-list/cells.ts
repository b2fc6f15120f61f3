import { SECTIONS, type Section } from "../constants";
import { normalizeText } from "../text";
import type { PriceListCell } from "./constants";

const ZERO_WIDTH_PATTERN = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;

const SECTION_PATTERNS: Record<Section, RegExp> = {
  bakery: /\b(bakery|bakeries|boulangeries?)\b/,
  pastry: /\b(pastry|pastries|patisseries?)\b/,
};

/** The cell's text on one line, without zero-width characters or extra whitespace. */
export function getCellText(cell: PriceListCell = ""): string {
  // NFKC applies to full-width characters only, since it would also turn "150¹" into "1501".
  return String(cell)
    .normalize("NFC")
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize("NFKC"))
    .replace(ZERO_WIDTH_PATTERN, "")
    .replace(/\s+/g, " ")
    .trim();
}

export function isCellFilled(cell: PriceListCell): boolean {
  return cell !== "" && getCellText(cell) !== "";
}

/** Undefined unless `text` names exactly one section. */
export function parseSection(text: string): Section | undefined {
  const normalizedText = normalizeText(text);
  const matches = SECTIONS.filter((section) => SECTION_PATTERNS[section].test(normalizedText));
  return matches.length === 1 ? matches[0] : undefined;
}
