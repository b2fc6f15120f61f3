import { MILLISECONDS_PER_DAY } from "@fournil/domain";

/** In the order of the workbook's cell styles. The first one also applies to empty cells. */
export const CELL_FORMATS = [
  "general",
  "text",
  "integer",
  "money",
  "percent",
  "date",
  "time",
  "dateTime",
] as const;
const HEADER_STYLE_INDEX = CELL_FORMATS.length;

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SPREADSHEET_NAMESPACE = "http://schemas.openxmlformats.org/spreadsheetml/2006/main";
export const WORKSHEET_END = "</sheetData></worksheet>";

const COLUMN_LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";
const DEFAULT_COLUMN_WIDTH = 14;
const UNIX_EPOCH_SERIAL_DATE = 25_569;
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export type CellFormat = (typeof CELL_FORMATS)[number];
export type Column = { header: string; format: CellFormat; width?: number };
/** A string is always written as text, so it is never evaluated as a formula. */
export type Cell = string | number | null;
export type Row = Cell[];

/** Converts a "YYYY-MM-DD" day and an "HH:mm" time to the number that spreadsheets store. */
export function getSerialDate(day: string, time = "00:00"): number {
  return Date.parse(`${day}T${time}Z`) / MILLISECONDS_PER_DAY + UNIX_EPOCH_SERIAL_DATE;
}

export function escapeXml(text: string): string {
  return text
    .replace(INVALID_XML_CHARACTERS, "")
    .replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderCell(
  cell: Cell,
  columnIndex: number,
  rowNumber: number,
  styleIndex: number,
): string {
  if (cell === null) return "";
  const attributes = `r="${COLUMN_LETTERS[columnIndex]}${rowNumber}" s="${styleIndex}"`;
  return typeof cell === "number"
    ? `<c ${attributes}><v>${cell}</v></c>`
    : `<c ${attributes} t="inlineStr"><is><t>${escapeXml(cell)}</t></is></c>`;
}

export function renderRow(columns: Column[], row: Row, rowNumber: number): string {
  const cells = columns.map(({ format }, index) =>
    renderCell(row[index] ?? null, index, rowNumber, CELL_FORMATS.indexOf(format)),
  );
  return `<row r="${rowNumber}">${cells.join("")}</row>`;
}

/** Everything before row 2: the column widths and the frozen header row. */
export function renderWorksheetStart(columns: Column[]): string {
  const widths = columns.map(
    ({ width = DEFAULT_COLUMN_WIDTH }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const headers = columns.map(({ header }, index) =>
    renderCell(header, index, 1, HEADER_STYLE_INDEX),
  );
  return `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${widths.join("")}</cols>
    <sheetData><row r="1">${headers.join("")}</row>`;
}
