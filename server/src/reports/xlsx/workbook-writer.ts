import { once } from "node:events";
import { PassThrough } from "node:stream";
import { ZipFile } from "yazl";
import { getWorksheetPath, renderPackageFiles } from "./package-xml";
import {
  renderRow,
  renderWorksheetStart,
  WORKSHEET_END,
  type Column,
  type Row,
} from "./worksheet-xml";

const EXCEL_MAX_ROW_COUNT = 1_048_576;
/** Short strings are collected young. Long ones stay in the heap until a full collection. */
const MAX_CHUNK_LENGTH = 16_384;

export type Table = { name: string; columns: Column[]; rowBatches: AsyncIterable<Iterable<Row>> };

type WorkbookOptions = {
  moneyDecimals: number;
  /** Makes a pending `writeTable` reject, for when nobody reads `output` any more. */
  signal: AbortSignal;
  /** The row limit of a worksheet, its header included. */
  maxRowCount?: number;
};

/** Streams an xlsx file. It takes the next batch of rows only once `output` has room for it. */
export class WorkbookWriter {
  readonly #archive = new ZipFile();
  readonly #sheetNames: string[] = [];
  readonly #options: WorkbookOptions;
  readonly output = this.#archive.outputStream;

  constructor(options: WorkbookOptions) {
    this.#options = options;
  }

  /** Writes `table` to a worksheet, and continues on "<name> (2)" and so on past the row limit. */
  async writeTable({ name, columns, rowBatches }: Table): Promise<void> {
    const { signal, maxRowCount = EXCEL_MAX_ROW_COUNT } = this.#options;
    let sheet = this.#startSheet(name, columns);
    let sheetCount = 1;
    let rowCount = 1;
    for await (const rows of rowBatches) {
      signal.throwIfAborted();
      let xml = "";
      for (const row of rows) {
        if (rowCount === maxRowCount) {
          sheet.end(xml + WORKSHEET_END);
          sheetCount += 1;
          sheet = this.#startSheet(`${name} (${sheetCount})`, columns);
          rowCount = 1;
          xml = "";
        }
        rowCount += 1;
        xml += renderRow(columns, row, rowCount);
        if (xml.length > MAX_CHUNK_LENGTH) {
          sheet.write(xml);
          xml = "";
        }
      }
      sheet.write(xml);
      if (sheet.writableNeedDrain) await once(sheet, "drain", { signal });
    }
    sheet.end(WORKSHEET_END);
  }

  endWorkbook(): void {
    const files = renderPackageFiles(this.#sheetNames, this.#options.moneyDecimals);
    for (const [path, xml] of Object.entries(files))
      this.#archive.addBuffer(Buffer.from(xml), path);
    this.#archive.end();
  }

  #startSheet(name: string, columns: Column[]): PassThrough {
    const sheet = new PassThrough();
    this.#archive.addReadStream(sheet, `xl/${getWorksheetPath(this.#sheetNames.length)}`);
    this.#sheetNames.push(name);
    sheet.write(renderWorksheetStart(columns));
    return sheet;
  }
}
