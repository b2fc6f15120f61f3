import { inflateRawSync } from "node:zlib";
import { DomainError, PRICE_LIST_LIMITS } from "@fournil/domain";
import { listZipEntries, type ZipEntry } from "./zip";

const XML_PART_PATTERN = /\.(xml|rels)$/;
const ROW_OR_CELL_TAG_PATTERN = /<(?:\w+:)?(?:row|c)\s[^<>]*>/g;
/** Captures the column letters, which a row lacks, and the row number. */
const REFERENCE_PATTERN = /\sr\s*=\s*["']([^\d"']*)([^"']*)/;
const ALPHABET_LENGTH = 26;

function inflateEntry({ content, isCompressed }: ZipEntry, maxOutputLength: number): Buffer {
  if (content.length >= maxOutputLength) throw createSizeError();
  try {
    return isCompressed ? inflateRawSync(content, { maxOutputLength }) : content;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw code === "ERR_BUFFER_TOO_LARGE" ? createSizeError() : error;
  }
}

function createSizeError(): DomainError {
  const message = `The xlsx file decompresses to more than ${PRICE_LIST_LIMITS.uncompressedBytes} bytes`;
  return new DomainError("too_large", message);
}

/** "A" is 1 and "AA" is 27. */
function parseColumnNumber(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * ALPHABET_LENGTH + letter.charCodeAt(0) - "A".charCodeAt(0) + 1;
  }
  return columnNumber;
}

/** The parser allocates every row up to the last one, and every cell up to the last value. */
function countAllocatedCells(xml: string): number {
  let lastRow = 0;
  let lastValueRow = 0;
  let lastValueColumn = 0;
  for (const [tag] of xml.matchAll(ROW_OR_CELL_TAG_PATTERN)) {
    const [, letters = "", digits = ""] = REFERENCE_PATTERN.exec(tag) ?? [];
    const rowNumber = Number(digits) || 0;
    lastRow = Math.max(lastRow, rowNumber);
    if (letters === "" || tag.endsWith("/>")) continue;
    lastValueRow = lastRow;
    lastValueColumn = Math.max(lastValueColumn, parseColumnNumber(letters));
  }
  return Math.max(lastRow, lastValueRow * lastValueColumn);
}

/**
 * The xlsx parser has no limits, and a small file can expand to gigabytes through compression or
 * one distant cell. This measures the actual output, since a declared size can be false.
 */
export function assertWorkbookWithinLimits(bytes: Buffer): void {
  let remainingBytes: number = PRICE_LIST_LIMITS.uncompressedBytes;
  let cellCount = 0;
  for (const entry of listZipEntries(bytes)) {
    if (!XML_PART_PATTERN.test(entry.name)) continue;
    const xml = inflateEntry(entry, remainingBytes);
    remainingBytes -= xml.length;
    cellCount += countAllocatedCells(xml.toString());
  }
  if (cellCount > PRICE_LIST_LIMITS.cellCount) {
    const message = `The xlsx file spans ${cellCount} cells; the limit is ${PRICE_LIST_LIMITS.cellCount}`;
    throw new DomainError("too_large", message);
  }
}
