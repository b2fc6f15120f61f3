import { filterBySession } from "../ledger/changes";
import type { SessionSpan } from "../ledger/types";
import type { DeliveryQuery, Ledger, MovementView } from "../schemas";
import { buildMovementViews } from "./movements";

/** Something that another user did to a seller's stock. `id` is unique among a session's events. */
export type StockEvent = { id: string } & (
  | { kind: "receipt" | "return"; movement: MovementView }
  | { kind: "reversal"; productId: string; bookedQty: number; correctedQty: number }
  | { kind: "answer"; query: DeliveryQuery }
);

/** The receipts and returns that the session is charged or credited with, newest first. */
export function listChargedMovements(ledger: Ledger, span: SessionSpan): MovementView[] {
  const movements = buildMovementViews(ledger, [span.gapBefore, span]);
  return movements.filter(({ sessionId }) => sessionId === span.session.id);
}

/**
 * What was booked after the seller signed the incoming count. The reversal that upholds a query
 * is left out, because the answer reports it.
 */
export function listStockEvents(ledger: Ledger, span: SessionSpan): StockEvent[] {
  const { id: sessionId, openedAt } = span.session;
  const queries = filterBySession(ledger.deliveryQueries, sessionId);
  const upheldLineIds = new Set(
    queries.filter(({ answer }) => answer === "upheld").map(({ movementId }) => movementId),
  );

  const events: StockEvent[] = [];
  for (const movement of listChargedMovements(ledger, span)) {
    const wasSignedFor = movement.isInGap && !movement.isLate;
    if (!wasSignedFor && !movement.isCorrection) {
      events.push({ id: movement.id, kind: movement.type, movement });
    }
    for (const { id: lineId, productId, qty: bookedQty, reversal } of movement.lines) {
      if (!reversal || reversal.createdAt <= openedAt || upheldLineIds.has(lineId)) continue;
      const { id, correctedQty } = reversal;
      events.push({ id, kind: "reversal", productId, bookedQty, correctedQty });
    }
  }
  for (const query of queries.reverse()) {
    if (query.answer) events.push({ id: query.id, kind: "answer", query });
  }
  return events;
}
