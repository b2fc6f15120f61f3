import { applyKey, evaluateExpression, isOperator, type ExpressionKey } from "./expression";

/** What was entered on one line. A blank line has no entry. */
export interface Entry {
  expression: string;
  /** Units sold after the line was counted. */
  soldQty: number;
  /** The product's net booked quantity when the line was counted. Another value needs a recount. */
  baseline: number;
}

interface EditContext {
  /** False until the first key after the cursor reaches the line. */
  isEditing: boolean;
  baseline: number;
}

export function createEntry(qty: number, baseline: number): Entry {
  return { expression: String(qty), soldQty: 0, baseline };
}

export function getEntryQty(entry: Entry): number {
  return evaluateExpression(entry.expression) - entry.soldQty;
}

/** A first digit replaces the previous figure, while an operator or a backspace continues it. */
function getBaseExpression(entry: Entry | null, key: ExpressionKey, isEditing: boolean): string {
  if (!entry) return "";
  if (entry.soldQty > 0) return isOperator(key) ? String(getEntryQty(entry)) : "";
  return isEditing || isOperator(key) || key === "backspace" ? entry.expression : "";
}

/** Returns the entry after `key`: null for a blank line, or `entry` itself if `key` is rejected. */
export function editEntry(
  entry: Entry | null,
  key: ExpressionKey,
  { isEditing, baseline }: EditContext,
): Entry | null {
  if (entry && entry.soldQty > 0 && key === "backspace") {
    return { ...entry, soldQty: entry.soldQty - 1 };
  }
  const expression = applyKey(getBaseExpression(entry, key, isEditing), key);
  if (expression === null) return entry;
  if (expression === "") return null;
  // A figure that was begun before a movement does not include it, so it keeps its baseline.
  return { expression, soldQty: 0, baseline: entry && isEditing ? entry.baseline : baseline };
}
