import { groupBy, indexBy } from "../collections";
import type { CommandContext } from "../commands/context";
import { deriveBatch } from "../commands/reversals";
import { listAssignments } from "../ledger/movements";
import type { Movement, Timeline } from "../ledger/types";
import type { MovementBatch } from "../schemas";

function createAssignmentBatches(
  receipts: Movement[],
  sessionId: string,
  context: CommandContext,
): MovementBatch[] {
  return [...groupBy(receipts, ({ batch }) => batch)].map(([batch, lines]) => ({
    ...deriveBatch(batch, context),
    type: "assignment",
    sessionId,
    lines: lines.map(({ id, productId, qty }) => ({
      id: context.createId(),
      productId,
      qty,
      reversesId: null,
      sourceId: id,
    })),
  }));
}

function createCounterBatches(assignments: Movement[], context: CommandContext): MovementBatch[] {
  return [...groupBy(assignments, ({ batch }) => batch)].map(([batch, lines]) => ({
    ...deriveBatch(batch, context),
    isReversal: true,
    lines: lines.map(({ id, productId, qty }) => ({
      id: context.createId(),
      productId,
      qty,
      reversesId: id,
      sourceId: null,
    })),
  }));
}

/**
 * Gives each receipt line one assignment, to the session that `timeline` charges it to, and undoes
 * by a counter-movement each assignment that no longer holds.
 */
export function reconcileAssignments(timeline: Timeline, context: CommandContext): MovementBatch[] {
  const unmatched = indexBy(listAssignments(timeline.ledger), ({ sourceId }) => sourceId);
  const newBatches: MovementBatch[] = [];
  for (const { session, gapBefore, movements } of timeline.spans) {
    const unassigned: Movement[] = [];
    for (const receipt of [
      ...[...gapBefore.lines.values()].flatMap((line) => line.waitingDeliveries),
      ...movements.filter(({ batch }) => batch.type === "receipt"),
    ]) {
      const assignment = unmatched.get(receipt.id);
      const isAssigned =
        assignment?.batch.sessionId === session.id && assignment.qty === receipt.qty;
      if (isAssigned) unmatched.delete(receipt.id);
      else unassigned.push(receipt);
    }
    newBatches.push(...createAssignmentBatches(unassigned, session.id, context));
  }

  // A session at the cut edge of the ledger has no span, so its assignments cannot be judged.
  const spanIds = new Set<string | null>(timeline.spans.map(({ session }) => session.id));
  const obsolete = [...unmatched.values()].filter(({ batch }) => spanIds.has(batch.sessionId));
  return [...createCounterBatches(obsolete, context), ...newBatches];
}
