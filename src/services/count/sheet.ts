import type { Product, QuantityLine } from "@fournil/domain";

import { getEntryQty } from "./entry";
import type { SheetDraft } from "./sheetDraft";

export interface LineNote {
  /** An "error" blocks Next and finishing. A "correction" differs from the figure being checked. */
  severity: "hint" | "warning" | "correction" | "error";
  text: string;
  /** Another figure, offered in one tap while the cursor is on the line. */
  suggestion?: { text: string; label: string; qty: number };
}

export interface SheetRules {
  /** The lines to fill in, in order. */
  products: Product[];
  /** Optional lines, listed only on request or once they have a figure. */
  foldedProducts: Product[];
  allowsBlankLines?: boolean;
  /** `qty` is null for a blank line. */
  describeLine?: (product: Product, qty: number | null) => LineNote | null;
  /** Each product's net booked quantity. A change of it marks a counted line for a recount. */
  baselines?: ReadonlyMap<string, number>;
  /** A colleague's figures, each to be confirmed or corrected. */
  referenceQuantities?: ReadonlyMap<string, number>;
}

/** A draft read against its rules. Change it only through sheetActions, which maintains the sets. */
export interface Sheet extends SheetRules {
  draft: SheetDraft;
  /** `products`, followed by the folded products that are listed. */
  lines: Product[];
  indexById: ReadonlyMap<string, number>;
  /** The lines that have a figure which needs no recount. */
  countedIds: Set<string>;
  /** The lines that must still be counted before the sheet can be finished. */
  pendingIds: Set<string>;
  /** The counted lines that differ from `referenceQuantities`. */
  correctedIds: Set<string>;
}

export function createSheet(draft: SheetDraft, rules: SheetRules, isUnfolded = false): Sheet {
  const isListed = ({ id }: Product): boolean =>
    isUnfolded || id === draft.state.cursorId || draft.getEntry(id) !== null;
  const lines = [...rules.products, ...rules.foldedProducts.filter(isListed)];
  const sheet: Sheet = {
    ...rules,
    draft,
    lines,
    indexById: new Map(lines.map(({ id }, index) => [id, index])),
    countedIds: new Set(),
    pendingIds: new Set(),
    correctedIds: new Set(),
  };
  for (const { id } of lines) updateProgress(sheet, id);
  return sheet;
}

/** Updates the membership of `productId` in the sets of `sheet`, according to its entry. */
export function updateProgress(sheet: Sheet, productId: string): void {
  sheet.countedIds.delete(productId);
  sheet.pendingIds.delete(productId);
  sheet.correctedIds.delete(productId);
  if (isCorrected(sheet, productId)) sheet.correctedIds.add(productId);
  if (sheet.draft.getEntry(productId)) {
    const ids = getMovedQty(sheet, productId) === 0 ? sheet.countedIds : sheet.pendingIds;
    ids.add(productId);
  } else if (!sheet.allowsBlankLines && !isFolded(sheet, productId)) {
    sheet.pendingIds.add(productId);
  }
}

function isFolded(sheet: Sheet, productId: string): boolean {
  return (sheet.indexById.get(productId) ?? Infinity) >= sheet.products.length;
}

export function getBaseline(sheet: Sheet, productId: string): number {
  return sheet.baselines?.get(productId) ?? 0;
}

/** Units delivered (positive) or taken back (negative) since the line was counted. */
export function getMovedQty(sheet: Sheet, productId: string): number {
  const entry = sheet.draft.getEntry(productId);
  return entry ? getBaseline(sheet, productId) - entry.baseline : 0;
}

/** Null for a blank line. */
export function getLineQty(sheet: Sheet, productId: string): number | null {
  const entry = sheet.draft.getEntry(productId);
  return entry && getEntryQty(entry);
}

export function getLineNote(sheet: Sheet, product: Product): LineNote | null {
  return sheet.describeLine?.(product, getLineQty(sheet, product.id)) ?? null;
}

/** -1 while the cursor is on no listed line. */
export function getCursorIndex(sheet: Sheet): number {
  return sheet.indexById.get(sheet.draft.state.cursorId ?? "") ?? -1;
}

export function getCursorLine(sheet: Sheet): Product | undefined {
  return sheet.lines[getCursorIndex(sheet)];
}

/** The first pending line from `startIndex` on, wrapping around the end of the list. */
export function findPendingLine(sheet: Sheet, startIndex = 0): Product | undefined {
  if (sheet.pendingIds.size === 0) return undefined;
  for (let offset = 0; offset < sheet.lines.length; offset++) {
    const line = sheet.lines[(startIndex + offset) % sheet.lines.length];
    if (line && sheet.pendingIds.has(line.id)) return line;
  }
  return undefined;
}

/** True when Next finishes the sheet, once the cursor's line has its figure. */
export function isOnLastLine(sheet: Sheet): boolean {
  if (sheet.allowsBlankLines) return getCursorIndex(sheet) === sheet.lines.length - 1;
  const isCursorPending = sheet.pendingIds.has(sheet.draft.state.cursorId ?? "");
  return sheet.pendingIds.size === (isCursorPending ? 1 : 0);
}

export function listQuantityLines(sheet: Sheet): QuantityLine[] {
  return sheet.lines.flatMap(({ id: productId }) => {
    const qty = getLineQty(sheet, productId);
    return qty === null ? [] : { productId, qty };
  });
}

function isCorrected(sheet: Sheet, productId: string): boolean {
  const qty = getLineQty(sheet, productId);
  if (!sheet.referenceQuantities || qty === null || getMovedQty(sheet, productId) !== 0)
    return false;
  return qty !== (sheet.referenceQuantities.get(productId) ?? 0);
}

/** The colleague's figure on the cursor's line, or null when it has none or is being corrected. */
export function getQtyToConfirm(sheet: Sheet): number | null {
  const line = getCursorLine(sheet);
  if (!line || sheet.draft.isEditing || isCorrected(sheet, line.id)) return null;
  return sheet.referenceQuantities?.get(line.id) ?? null;
}
