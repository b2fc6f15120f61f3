import { LIMITS, type Section } from "../constants";
import type { PriceListProblem, ProductFields } from "../schemas";
import { normalizeText } from "../text";
import { getCellText, isCellFilled, parseSection } from "./cells";
import type { PriceListCell, PriceListProblemCode, PriceListRow } from "./constants";
import type { ColumnIndexes } from "./headers";
import { parsePrice, type CurrencyNotation } from "./prices";
import { createProblem } from "./problems";

const INVALID_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\ufffd]/u;
const TOTAL_PATTERN =
  /^(grand |sous[ -]|sub[ -]?)?tota(l|ls|ux)( (general|bakery|pastry|boulangerie|patisserie))? ?:?$/;

export type RowFormat = ColumnIndexes & {
  columnCount: number;
  notation: CurrencyNotation;
  columnHasThreeDecimals: boolean;
  defaultSection: Section | undefined;
};

function getCell({ cells }: PriceListRow, columnIndex: number | null): PriceListCell {
  return columnIndex === null ? "" : (cells[columnIndex] ?? "");
}

/** An unquoted "3,000" is two CSV cells: the row overflows, or "000" is read as its section. */
function hasExtraCells(row: PriceListRow, format: RowFormat): boolean {
  const { columnCount, priceColumn, sectionColumn } = format;
  if (row.cells.slice(columnCount).some(isCellFilled)) return true;
  const sectionCell = getCell(row, sectionColumn);
  const isSectionAfterPrice = priceColumn !== null && sectionColumn === priceColumn + 1;
  return isSectionAfterPrice && typeof sectionCell === "string" && /^\d{2,3}\b/.test(sectionCell);
}

function findNameProblem(name: string): PriceListProblemCode | null {
  if (name === "") return "name_missing";
  if (name.length > LIMITS.nameLength) return "name_too_long";
  if (INVALID_CHARACTER_PATTERN.test(name)) return "name_invalid";
  return TOTAL_PATTERN.test(normalizeText(name)) ? "total_row" : null;
}

export function parseRow(row: PriceListRow, format: RowFormat): ProductFields | PriceListProblem {
  const { rowNumber } = row;
  const { notation, columnHasThreeDecimals } = format;
  const name = getCellText(getCell(row, format.nameColumn));
  if (row.hasUnmatchedQuote) return createProblem(rowNumber, "unmatched_quote");
  if (hasExtraCells(row, format)) return createProblem(rowNumber, "extra_cells", name);
  const nameProblem = findNameProblem(name);
  if (nameProblem) return createProblem(rowNumber, nameProblem, name);

  const priceCell = getCell(row, format.priceColumn);
  const price = parsePrice(priceCell, notation, { columnHasThreeDecimals });
  if ("code" in price) return createProblem(rowNumber, price.code, getCellText(priceCell) || name);

  const sectionText = getCellText(getCell(row, format.sectionColumn));
  const section = parseSection(sectionText) ?? format.defaultSection;
  if (!section) return createProblem(rowNumber, "section_missing", name);
  return { name, section, unitPrice: price.unitPrice };
}
