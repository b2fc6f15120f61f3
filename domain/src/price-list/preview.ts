import { DomainError } from "../errors";
import { getProductKey } from "../product-rules";
import type { PriceListOptions, PriceListPreview, ProductFields } from "../schemas";
import { getCellText, isCellFilled } from "./cells";
import { PRICE_LIST_LIMITS, type PriceListRow } from "./constants";
import { findHeader, recognizeColumns, type ColumnIndexes } from "./headers";
import { hasThreeDecimals, type CurrencyNotation } from "./prices";
import { createProblem, truncateValue } from "./problems";
import { parseRow, type RowFormat } from "./rows";

type SheetPreview = Omit<PriceListPreview, "sheetNames" | "sheetIndex">;

export type PriceListContext = { notation: CurrencyNotation; existingProducts: ProductFields[] };

function assertRowCount(rowCount: number): void {
  if (rowCount === 0) {
    throw new DomainError("invalid", "The file has no product rows", { field: "rows" });
  }
  if (rowCount > PRICE_LIST_LIMITS.rowCount) {
    const message = `The file has ${rowCount} rows; the limit is ${PRICE_LIST_LIMITS.rowCount}`;
    throw new DomainError("too_large", message);
  }
}

function assertColumnCount(rows: PriceListRow[]): void {
  const { columnCount } = PRICE_LIST_LIMITS;
  const row = rows.find(({ cells }) => cells.slice(columnCount).some(isCellFilled));
  if (row) {
    throw new DomainError("too_large", `Row ${row.rowNumber} has more than ${columnCount} columns`);
  }
}

function listColumns(
  header: PriceListRow | undefined,
  dataRows: PriceListRow[],
): SheetPreview["columns"] {
  const columns = Array.from({ length: PRICE_LIST_LIMITS.columnCount }, (_, index) => {
    const sampleRow = dataRows.find(({ cells }) => isCellFilled(cells[index] ?? ""));
    return {
      index,
      header: truncateValue(getCellText(header?.cells[index])),
      sample: truncateValue(getCellText(sampleRow?.cells[index])),
    };
  });
  return columns.filter((column) => column.header !== "" || column.sample !== "");
}

function selectColumns(recognized: ColumnIndexes, options: PriceListOptions): ColumnIndexes {
  const {
    nameColumn = recognized.nameColumn,
    priceColumn = recognized.priceColumn,
    sectionColumn = recognized.sectionColumn,
  } = options;
  return {
    nameColumn,
    priceColumn: priceColumn === nameColumn ? null : priceColumn,
    sectionColumn: sectionColumn === "none" ? null : sectionColumn,
  };
}

function parseRows(
  rows: PriceListRow[],
  format: RowFormat,
  existingProducts: ProductFields[],
): Pick<SheetPreview, "products" | "problems"> {
  const existingKeys = new Set(existingProducts.map(getProductKey));
  const productsByKey = new Map<string, ProductFields>();
  const problems: SheetPreview["problems"] = [];

  for (const row of rows) {
    const result = parseRow(row, format);
    if ("code" in result) {
      problems.push(result);
      continue;
    }
    const key = getProductKey(result);
    if (existingKeys.has(key)) {
      problems.push(createProblem(row.rowNumber, "product_exists", result.name));
    } else if (productsByKey.has(key)) {
      problems.push(createProblem(row.rowNumber, "repeated_row", result.name));
    } else {
      productsByKey.set(key, result);
    }
  }
  return { products: [...productsByKey.values()], problems };
}

/** Converts each of a sheet's non-empty `rows` below its header to a new product or a problem. */
export function previewPriceList(
  rows: PriceListRow[],
  options: PriceListOptions,
  { notation, existingProducts }: PriceListContext,
): SheetPreview {
  assertColumnCount(rows);
  const header = findHeader(rows, notation);
  const dataRows = header ? rows.slice(rows.indexOf(header) + 1) : rows;
  assertRowCount(dataRows.length);

  const columnIndexes = selectColumns(recognizeColumns(header?.cells ?? [], notation), options);
  const layout = { columns: listColumns(header, dataRows), ...columnIndexes };
  const { nameColumn, priceColumn } = columnIndexes;
  if (nameColumn === null || priceColumn === null) {
    const problem = createProblem(header?.rowNumber ?? 1, "columns_unknown");
    return { products: [], problems: [problem], ...layout };
  }

  const firstTableRow = header ?? dataRows.find(({ cells }) => cells.length > 1);
  const format: RowFormat = {
    ...columnIndexes,
    columnCount: firstTableRow?.cells.length ?? 1,
    notation,
    columnHasThreeDecimals: dataRows.some(({ cells }) => hasThreeDecimals(cells[priceColumn])),
    defaultSection: options.section,
  };
  return { ...parseRows(dataRows, format, existingProducts), ...layout };
}

/** Omits each candidate that duplicates an existing product or an earlier candidate. */
export function excludeDuplicateProducts<Candidate extends ProductFields>(
  candidates: Candidate[],
  existingProducts: ProductFields[],
): Candidate[] {
  const seenKeys = new Set(existingProducts.map(getProductKey));
  const newProducts: Candidate[] = [];
  for (const candidate of candidates) {
    const key = getProductKey(candidate);
    if (!seenKeys.has(key)) newProducts.push(candidate);
    seenKeys.add(key);
  }
  return newProducts;
}
