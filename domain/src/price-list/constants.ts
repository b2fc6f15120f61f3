import { LIMITS } from "../constants";

export const PRICE_LIST_LIMITS = {
  fileBytes: LIMITS.bodyBytes,
  rowCount: LIMITS.lineCount,
  columnCount: 100,
  /** The rows of a CSV file, empty ones included. */
  csvRecordCount: 70_000,
  /** The total size of an xlsx file's XML parts after decompression. */
  uncompressedBytes: 16 * 1024 * 1024,
  /** The total area of an xlsx file's sheets, empty cells included. */
  cellCount: 4_000_000,
} as const;

export const PRICE_LIST_CONTENT_TYPES = {
  csv: "text/csv",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
} as const;

export const PRICE_LIST_COLUMNS = ["nameColumn", "priceColumn", "sectionColumn"] as const;

export const PRICE_LIST_PROBLEM_CODES = [
  "columns_unknown",
  "unmatched_quote",
  "extra_cells",
  "total_row",
  "name_missing",
  "name_too_long",
  "name_invalid",
  "price_missing",
  "price_invalid",
  "price_ambiguous",
  "price_too_precise",
  "price_out_of_range",
  "section_missing",
  "repeated_row",
  "product_exists",
] as const;

/** The `field` of an `invalid` refusal of a whole file, which names the cause. */
export const PRICE_LIST_ERROR_FIELDS = ["encoding", "format", "rows"] as const;

export type PriceListColumn = (typeof PRICE_LIST_COLUMNS)[number];
export type PriceListProblemCode = (typeof PRICE_LIST_PROBLEM_CODES)[number];

/** A number is an xlsx numeric cell. An empty cell is "". */
export type PriceListCell = string | number;

export type PriceListRow = {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: PriceListCell[];
  hasUnmatchedQuote?: boolean;
};
