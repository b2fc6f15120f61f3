import {
  DomainError,
  findRecognizedHeader,
  getCurrencyNotation,
  previewPriceList,
  type CurrencyNotation,
  type PriceListOptions,
  type PriceListPreview,
} from "@fournil/domain";
import type { Queryable } from "../db/connection";
import { listProducts } from "../products/queries";
import { getSettings } from "../shop/queries";
import { readCsvRows } from "./csv";
import { readXlsxSheets, type PriceListSheet } from "./xlsx";

export type PriceListFile = { format: "csv" | "xlsx"; bytes: Buffer };

async function readSheets(
  { format, bytes }: PriceListFile,
  notation: CurrencyNotation,
): Promise<PriceListSheet[]> {
  if (format === "xlsx") return readXlsxSheets(bytes);
  return [{ name: "CSV", rows: readCsvRows(bytes, notation) }];
}

/** The first sheet with a recognised header, which skips a cover sheet. */
function findDefaultSheetIndex(sheets: PriceListSheet[], notation: CurrencyNotation): number {
  const index = sheets.findIndex(({ rows }) => findRecognizedHeader(rows, notation));
  return index === -1 ? 0 : index;
}

export async function previewFile(
  database: Queryable,
  file: PriceListFile,
  options: PriceListOptions,
): Promise<PriceListPreview> {
  const notation = getCurrencyNotation((await getSettings(database)).currency);
  const sheets = await readSheets(file, notation);
  const sheetIndex = options.sheetIndex ?? findDefaultSheetIndex(sheets, notation);
  const sheet = sheets[sheetIndex];
  if (!sheet) {
    const message = `The file has no rows at sheetIndex ${sheetIndex}`;
    throw new DomainError("invalid", message, { field: "rows" });
  }

  const existingProducts = await listProducts(database);
  return {
    ...previewPriceList(sheet.rows, options, { notation, existingProducts }),
    sheetNames: sheets.map(({ name }) => name),
    sheetIndex,
  };
}
