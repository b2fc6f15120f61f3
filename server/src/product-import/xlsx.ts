import { DomainError, isCellFilled, type PriceListCell, type PriceListRow } from "@fournil/domain";
// Unlike the Node entry point, this one reads the ZIP central directory, as the limit check does.
import readXlsxFile, { type Sheet, type SheetData } from "read-excel-file/universal";
import { assertWorkbookWithinLimits } from "./xlsx-limits";

export type PriceListSheet = { name: string; rows: PriceListRow[] };

async function parseWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    assertWorkbookWithinLimits(bytes);
    return await readXlsxFile(new Uint8Array(bytes).buffer);
  } catch (error) {
    if (error instanceof DomainError) throw error;
    const message = "The file is not a readable xlsx workbook; save it as xlsx with no password";
    throw new DomainError("invalid", message, { field: "format" });
  }
}

function convertCell(value: unknown): PriceListCell {
  if (typeof value === "number") return value;
  if (value instanceof Date) return value.toLocaleDateString("en-GB", { timeZone: "UTC" });
  return String(value ?? "");
}

function convertRows(data: SheetData): PriceListRow[] {
  return data.flatMap((values, index) => {
    const cells = values.map(convertCell);
    return cells.some(isCellFilled) ? { rowNumber: index + 1, cells } : [];
  });
}

/** Returns the non-empty rows of each non-empty sheet. */
export async function readXlsxSheets(bytes: Buffer): Promise<PriceListSheet[]> {
  const sheets = await parseWorkbook(bytes);
  return sheets
    .map(({ sheet, data }) => ({ name: sheet, rows: convertRows(data) }))
    .filter(({ rows }) => rows.length > 0);
}
