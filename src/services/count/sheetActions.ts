import { createEntry, editEntry, getEntryQty, type Entry } from "./entry";
import type { ExpressionKey } from "./expression";
import {
  findPendingLine,
  getBaseline,
  getCursorIndex,
  getCursorLine,
  getLineNote,
  updateProgress,
  type Sheet,
} from "./sheet";

/**
 * - `moved`: the cursor is on another line.
 * - `incomplete`: the cursor is on a line that must be counted first.
 * - `invalid`: the cursor is on a line with an error.
 * - `finished`: every line is ready to submit.
 */
export type SheetOutcome = "moved" | "incomplete" | "invalid" | "finished";

function writeEntry(sheet: Sheet, productId: string, entry: Entry | null): void {
  sheet.draft.setEntry(productId, entry, () => updateProgress(sheet, productId));
}

/** Keeps the cursor of a started draft, and otherwise puts it on the first line to count. */
export function initializeCursor(sheet: Sheet): void {
  if (sheet.draft.state.startedAt && getCursorLine(sheet)) return;
  const line = findPendingLine(sheet) ?? sheet.lines[0];
  if (line && line !== getCursorLine(sheet)) sheet.draft.moveCursor(line.id);
}

/** Applies `key` to the cursor's line. Returns false when the figure would exceed its limit. */
export function pressKey(sheet: Sheet, key: ExpressionKey): boolean {
  const { draft } = sheet;
  const line = getCursorLine(sheet);
  if (!line) return true;
  const entry = draft.getEntry(line.id);
  const baseline = getBaseline(sheet, line.id);
  const editedEntry = editEntry(entry, key, { isEditing: draft.isEditing, baseline });
  if (entry && editedEntry === entry) return false;
  draft.isEditing = true;
  writeEntry(sheet, line.id, editedEntry);
  return true;
}

/** Replaces the figure on the cursor's line. A null `qty` blanks it. */
export function setCursorQty(sheet: Sheet, qty: number | null): void {
  const line = getCursorLine(sheet);
  if (!line) return;
  writeEntry(sheet, line.id, qty === null ? null : createEntry(qty, getBaseline(sheet, line.id)));
}

/** Subtracts one unit from a counted line, without moving the cursor. */
export function recordSale(sheet: Sheet, productId: string): void {
  const entry = sheet.draft.getEntry(productId);
  if (!entry || getEntryQty(entry) === 0) return;
  writeEntry(sheet, productId, { ...entry, soldQty: entry.soldQty + 1 });
}

/** Moves the cursor to the first line that prevents finishing, if there is one. */
export function finishSheet(sheet: Sheet): SheetOutcome {
  const pendingLine = findPendingLine(sheet);
  const blockingLine =
    pendingLine ?? sheet.lines.find((line) => getLineNote(sheet, line)?.severity === "error");
  if (!blockingLine) {
    sheet.draft.isEditing = false;
    return "finished";
  }
  sheet.draft.moveCursor(blockingLine.id);
  return pendingLine ? "incomplete" : "invalid";
}

/** Moves the cursor to the next line to fill in, and finishes the sheet when there is none. */
export function advanceCursor(sheet: Sheet): SheetOutcome {
  const line = getCursorLine(sheet);
  if (line && getLineNote(sheet, line)?.severity === "error") return "invalid";

  const nextIndex = getCursorIndex(sheet) + 1;
  const returnIndex = sheet.indexById.get(sheet.draft.returnId ?? "");
  const nextLine = sheet.allowsBlankLines
    ? sheet.lines[nextIndex]
    : findPendingLine(sheet, returnIndex ?? nextIndex);
  if (!nextLine) return finishSheet(sheet);
  sheet.draft.moveCursor(nextLine.id);
  return nextLine === line ? "incomplete" : "moved";
}
