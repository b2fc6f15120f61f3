import { getSessionPrice } from "../ledger/pricing";
import { getPeriodAt, getReviewingSession } from "../ledger/timeline";
import type { Timeline } from "../ledger/types";
import type { Count, MovementView, QuantityLine, SessionView } from "../schemas";
import { buildMovementViews } from "./movements";

function addLinePrices(timeline: Timeline, movement: MovementView): MovementView {
  const session = getReviewingSession(getPeriodAt(timeline, movement.occurredAt));
  if (!session) return movement;
  const pricedAt = movement.isInGap ? session.openedAt : movement.occurredAt;
  const lines = movement.lines.map((line) => {
    const product = timeline.productsById.get(line.productId);
    return {
      ...line,
      unitPrice: product && getSessionPrice(timeline.ledger, session, product, pricedAt),
    };
  });
  return { ...movement, lines };
}

/**
 * The movements of `timeline`, with each line's price in its session at that time. A line that
 * waits for a session has no `unitPrice`, because the current price applies to it.
 */
export function listPricedMovements(timeline: Timeline): MovementView[] {
  const { ledger, gaps, spans } = timeline;
  return buildMovementViews(ledger, [...gaps, ...spans]).map((movement) =>
    addLinePrices(timeline, movement),
  );
}

/** The lines of `count`, with each one's price in `session` at the time of the count. */
export function listPricedCountLines(
  session: SessionView,
  count: Count,
): (QuantityLine & { unitPrice?: number })[] {
  const latestPrices = new Map(session.lines.map((line) => [line.productId, line.unitPrice]));
  return count.lines.map((line) => {
    const nextChange = session.priceChanges.find(
      ({ productId, createdAt }) => productId === line.productId && createdAt > count.occurredAt,
    );
    if (!nextChange) return { ...line, unitPrice: latestPrices.get(line.productId) };
    const product = { id: line.productId, unitPrice: nextChange.oldPrice };
    return { ...line, unitPrice: getSessionPrice(session, session, product, count.occurredAt) };
  });
}
