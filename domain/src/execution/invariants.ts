import { indexBy, listUnique } from "../collections";
import { assertWritable } from "../commands/context";
import { rejectProducts } from "../commands/products";
import type { LedgerChanges } from "../ledger/changes";
import { findSpan } from "../ledger/timeline";
import type { SessionSpan, Timeline } from "../ledger/types";
import type { SessionLine } from "../schemas";

const LINE_FIGURES = ["incoming", "assigned", "returned", "stock", "expected"] as const;

function haveSameFigures(left: SessionLine | undefined, right: SessionLine | undefined): boolean {
  return LINE_FIGURES.every((figure) => (left?.[figure] ?? 0) === (right?.[figure] ?? 0));
}

export function listChangedProductIds(before: SessionSpan, after: SessionSpan): string[] {
  if (before.lines === after.lines) return [];
  const linesBefore = indexBy(before.lines, (line) => line.productId);
  const linesAfter = indexBy(after.lines, (line) => line.productId);
  return listUnique([...linesBefore.keys(), ...linesAfter.keys()]).filter(
    (productId) => !haveSameFigures(linesBefore.get(productId), linesAfter.get(productId)),
  );
}

/** Refuses a command that reaches into a validated or closed session from its neighbour. */
export function assertFrozenSessionsUnchanged(before: Timeline, after: Timeline): void {
  for (const spanBefore of before.spans) {
    const { id, state } = spanBefore.session;
    if (state !== "validated" && state !== "closed") continue;
    const spanAfter = findSpan(after, id);
    if (spanAfter && listChangedProductIds(spanBefore, spanAfter).length > 0) {
      assertWritable(spanBefore.session);
    }
  }
}

/** Sums, for each product, how far below zero its stock falls in each period. */
function sumDeficits(timeline: Timeline): Map<string, number> {
  const deficits = new Map<string, number>();
  function addDeficit(productId: string, lowestBalance: number): void {
    if (lowestBalance < 0) deficits.set(productId, (deficits.get(productId) ?? 0) - lowestBalance);
  }
  for (const gap of timeline.gaps) {
    for (const line of gap.lines.values()) addDeficit(line.productId, line.lowestBalance);
  }
  for (const span of timeline.spans) {
    for (const [productId, steps] of span.stepsByProduct) {
      addDeficit(
        productId,
        steps.reduce((lowest, step) => Math.min(lowest, step.balance), 0),
      );
    }
  }
  return deficits;
}

/**
 * A return, or the reversal of a receipt, must fit the stock both then and since. Counts and
 * rulings are exempt: they report what was on the shelf, and never block a handover.
 */
export function assertStockCovers(changes: LedgerChanges, before: Timeline, after: Timeline): void {
  if (!changes.movementBatches?.some((batch) => batch.type === "return" || batch.isReversal))
    return;
  const deficitsBefore = sumDeficits(before);
  const exceededIds = [...sumDeficits(after)]
    .filter(([productId, deficit]) => deficit > (deficitsBefore.get(productId) ?? 0))
    .map(([productId]) => productId);
  rejectProducts(after, exceededIds, "exceeds_stock", "Returns would exceed the stock held");
}
