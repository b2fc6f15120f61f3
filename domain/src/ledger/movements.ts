import { compareStrings } from "../collections";
import type { Ledger, MovementBatch } from "../schemas";
import type { Movement } from "./types";

type TimedRecord = { occurredAt: string; createdAt: string };

export function compareByOccurrence(left: TimedRecord, right: TimedRecord): number {
  return (
    compareStrings(left.occurredAt, right.occurredAt) ||
    compareStrings(left.createdAt, right.createdAt)
  );
}

function listUnreversedLines(batches: MovementBatch[]): Movement[] {
  const reversedIds = new Set(
    batches
      .filter((batch) => batch.isReversal)
      .flatMap(({ lines }) => lines.map((line) => line.reversesId)),
  );
  const movements: Movement[] = [];
  for (const batch of batches.filter(({ isReversal }) => !isReversal).sort(compareByOccurrence)) {
    for (const { id, productId, qty, sourceId } of batch.lines) {
      if (!reversedIds.has(id)) movements.push({ id, productId, qty, sourceId, batch });
    }
  }
  return movements;
}

/** The receipt and return lines in force, in the order that they happened. */
export function listMovements(ledger: Ledger): Movement[] {
  return listUnreversedLines(ledger.movementBatches.filter(({ type }) => type !== "assignment"));
}

export function listAssignments(ledger: Ledger): Movement[] {
  return listUnreversedLines(ledger.movementBatches.filter(({ type }) => type === "assignment"));
}

/** True for a batch that books the right quantity of a reversed line. */
export function isCorrectionBatch(batch: MovementBatch): boolean {
  return batch.type !== "assignment" && batch.lines.some((line) => line.sourceId !== null);
}
