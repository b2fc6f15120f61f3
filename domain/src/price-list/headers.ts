import { normalizeText } from "../text";
import { getCellText, isCellFilled } from "./cells";
import {
  PRICE_LIST_LIMITS,
  type PriceListCell,
  type PriceListColumn,
  type PriceListRow,
} from "./constants";
import { parsePrice, type CurrencyNotation } from "./prices";

const HEADER_SEARCH_ROW_COUNT = 30;

/** Patterns of `getHeaderKey`, in order of precedence. */
const HEADER_PATTERNS: Record<PriceListColumn, RegExp[]> = {
  nameColumn: [
    /^((nom|libelle|designation)(du|de|del|des)?(produit|article)s?|(product|item)names?)$/,
    /^(nom|name|produit|product|article|item|designation|libelle|intitule)s?$/,
    /^descriptions?$/,
  ],
  priceColumn: [
    /^(prix(de)?vente(unitaire)?|pv|(selling|sales?|retail)price)(ttc)?(en|in)?$/,
    /^(prix(unitaire|unit|u)?|pu|tarif|(unit)?price|priceperunit)s?(ttc)?(en|in)?$/,
  ],
  sectionColumn: [
    /^(section|rayon|secteur|departe?ment)s?$/,
    /^(categorie|category|famille|family)s?$/,
  ],
};

/** Zero-based column indexes. Null for a column that is absent or not recognised. */
export type ColumnIndexes = Record<PriceListColumn, number | null>;

/** "Prix unitaire (FCFA)" is "prixunitaire" in XAF. Any other unit stays, so it matches nothing. */
function getHeaderKey(cell: PriceListCell, { markers }: CurrencyNotation): string {
  const words = normalizeText(getCellText(cell)).split(/[\s_.,:*'"/()[\]#-]+/);
  return words.filter((word) => !markers.includes(word)).join("");
}

/** Null when two headers match equally well, so that the user chooses. */
function findColumnIndex(headerKeys: string[], patterns: RegExp[]): number | null {
  for (const pattern of patterns) {
    const matchCount = headerKeys.filter((key) => pattern.test(key)).length;
    if (matchCount > 1) return null;
    if (matchCount === 1) return headerKeys.findIndex((key) => pattern.test(key));
  }
  return null;
}

export function recognizeColumns(
  cells: PriceListCell[],
  notation: CurrencyNotation,
): ColumnIndexes {
  const headerKeys = cells
    .slice(0, PRICE_LIST_LIMITS.columnCount)
    .map((cell) => getHeaderKey(cell, notation));
  return {
    nameColumn: findColumnIndex(headerKeys, HEADER_PATTERNS.nameColumn),
    priceColumn: findColumnIndex(headerKeys, HEADER_PATTERNS.priceColumn),
    sectionColumn: findColumnIndex(headerKeys, HEADER_PATTERNS.sectionColumn),
  };
}

/** The first row that has both a name header and a price header. */
export function findRecognizedHeader(
  rows: PriceListRow[],
  notation: CurrencyNotation,
): PriceListRow | undefined {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT).find(({ cells }) => {
    const { nameColumn, priceColumn } = recognizeColumns(cells, notation);
    return nameColumn !== null && priceColumn !== null;
  });
}

/** The recognised header, or else the first row with several cells, provided it has no price. */
export function findHeader(
  rows: PriceListRow[],
  notation: CurrencyNotation,
): PriceListRow | undefined {
  const recognizedHeader = findRecognizedHeader(rows, notation);
  if (recognizedHeader) return recognizedHeader;
  const firstTableRow = rows.find(({ cells }) => cells.filter(isCellFilled).length > 1);
  const hasPrice = firstTableRow?.cells.some((cell) => "unitPrice" in parsePrice(cell, notation));
  return hasPrice ? undefined : firstTableRow;
}
