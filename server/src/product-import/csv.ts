import {
  DomainError,
  findRecognizedHeader,
  isCellFilled,
  PRICE_LIST_LIMITS,
  type CurrencyNotation,
  type PriceListRow,
} from "@fournil/domain";
import Papa from "papaparse";

/** The comma is last because it also occurs in the names and prices of the other formats. */
const DELIMITERS = ["\t", ";", "|", ","];
const SAMPLE_LENGTH = 16_384;

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    const message = 'The file is not UTF-8 text; save it as "CSV UTF-8" or as xlsx';
    throw new DomainError("invalid", message, { field: "encoding" });
  }
}

function parseCsv(text: string, delimiter: string): PriceListRow[] {
  const { csvRecordCount, rowCount } = PRICE_LIST_LIMITS;
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    preview: csvRecordCount + 1,
  });
  if (data.length > csvRecordCount) {
    const message = `The file has over ${csvRecordCount} rows; the limit is ${rowCount} products`;
    throw new DomainError("too_large", message);
  }
  const malformedIndexes = new Set(errors.map(({ row }) => row));
  return data.flatMap((cells, index) =>
    cells.some(isCellFilled)
      ? { rowNumber: index + 1, cells, hasUnmatchedQuote: malformedIndexes.has(index) }
      : [],
  );
}

/**
 * The delimiter that yields a recognised header, or else the first that splits most rows. Papa
 * Parse's own detection compares field counts, which title rows and decimal commas distort.
 */
function selectDelimiter(text: string, notation: CurrencyNotation): string {
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: parseCsv(text.slice(0, SAMPLE_LENGTH), delimiter),
  }));
  const candidate =
    candidates.find(({ rows }) => findRecognizedHeader(rows, notation)) ??
    candidates.find(({ rows }) => countSplitRows(rows) > rows.length / 2);
  return candidate?.delimiter ?? ",";
}

function countSplitRows(rows: PriceListRow[]): number {
  return rows.filter(({ cells }) => cells.length > 1).length;
}

/** Returns the non-empty rows. */
export function readCsvRows(bytes: Buffer, notation: CurrencyNotation): PriceListRow[] {
  const text = decodeText(bytes).replace(/\r\n?/g, "\n");
  return parseCsv(text, selectDelimiter(text, notation));
}
