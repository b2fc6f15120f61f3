import { groupBy, sumBy } from "../collections";
import { allocateGapReturns } from "../ledger/gap";
import { findStepAt } from "../ledger/steps";
import { getPeriodAt } from "../ledger/timeline";
import type { Gap, SessionSpan, Timeline } from "../ledger/types";
import type { SessionLine, Stock, StockLine } from "../schemas";

const MAX_TIMESTAMP = "9999-12-31T23:59:59.999Z";

function listHeldStock(span: SessionSpan, timestamp: string): StockLine[] {
  return [...span.stepsByProduct].map(([productId, steps]) => ({
    productId,
    qty: findStepAt(steps, timestamp)?.balance ?? 0,
    unassignedQty: 0,
  }));
}

function listGapStock(timeline: Timeline, gap: Gap, timestamp: string): StockLine[] {
  const movements = gap.movements.filter(({ batch }) => batch.occurredAt <= timestamp);
  const movementsByProduct = groupBy(movements, (movement) => movement.productId);
  return timeline.ledger.products.flatMap(({ id: productId }) => {
    const line = gap.lines.get(productId);
    if (!line) return [];
    const stock = allocateGapReturns(line.outgoingQty, movementsByProduct.get(productId) ?? []);
    return {
      productId,
      qty: line.ruledOutgoingQty - stock.gapReturnedQty,
      unassignedQty: sumBy(stock.waitingDeliveries, (delivery) => delivery.qty),
    };
  });
}

/** A section's stock at `timestamp`, by default after its newest record, in shelf order. */
export function computeStock(timeline: Timeline, timestamp: string = MAX_TIMESTAMP): Stock {
  const { section } = timeline.ledger;
  const period = getPeriodAt(timeline, timestamp);
  if (period.kind === "gap") {
    const lines = listGapStock(timeline, period, timestamp);
    return { section, sessionId: null, sellerId: null, lines };
  }
  const { id: sessionId, sellerId } = period.session;
  return { section, sessionId, sellerId, lines: listHeldStock(period, timestamp) };
}

/** Units held, left on the shelf or waiting: the most that a return can take. */
export function getAvailableQty(line: StockLine): number {
  return line.qty + line.unassignedQty;
}

export function computeStockValue(lines: SessionLine[]): number {
  return sumBy(lines, (line) => line.stock * line.unitPrice);
}
