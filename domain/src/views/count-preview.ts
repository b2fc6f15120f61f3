import { addMilliseconds, getLaterTimestamp } from "../calendar";
import { sumBy } from "../collections";
import { createNextSession } from "../commands/sessions";
import { requireFound } from "../errors";
import { getSpan, updateTimeline } from "../ledger/timeline";
import type { Gap, Movement, Timeline } from "../ledger/types";
import type { Count, Product, QuantityLine, SessionRecord, StockLine } from "../schemas";

/** A finished count that the server has not booked yet. */
export type UnbookedCount = { id: string; counts: QuantityLine[]; occurredAt: string };

export type CountedLine = { product: Product; qty: number };

export type OutgoingPreview = {
  /** The timeline as if the count were signed for a handover. */
  timeline: Timeline;
  /** `heldQty` is the stock on record when the count was finished. */
  lines: (CountedLine & { heldQty: number })[];
  /** Products in stock that the count does not name. */
  uncountedIds: string[];
  /** Movements booked to the session that happened after the count was finished. */
  laterMovements: Movement[];
};

/** `stock` is what the previous session left on the shelf, and what waits beside it. */
export type CountDifference = CountedLine & { stock: StockLine };

/** `bookedQty` is the receipt line's quantity, and `qty` what returns have left of it. */
export type WaitingDelivery = Movement & { product: Product; bookedQty: number };

export type IncomingPreview = {
  previousSellerId: string | null;
  lines: CountedLine[];
  /** The lines that will be disputes. */
  differences: CountDifference[];
  /** Products left on the shelf that the count does not name. */
  uncountedIds: string[];
  /** The waiting deliveries that the new session will be assigned. */
  deliveries: WaitingDelivery[];
};

function createCountRecord(
  { id, counts }: UnbookedCount,
  target: Pick<Count, "sessionId" | "kind" | "occurredAt" | "createdBy">,
): Count {
  const createdAt = target.occurredAt;
  return { ...target, id, createdAt, deviceId: null, seq: null, witnessId: null, lines: counts };
}

function listCountedLines({ ledger }: Timeline, { counts }: UnbookedCount): CountedLine[] {
  const quantities = new Map(counts.map(({ productId, qty }) => [productId, qty]));
  return ledger.products.flatMap((product) => {
    const qty = quantities.get(product.id);
    return qty === undefined ? [] : { product, qty };
  });
}

function listUncountedIds({ counts }: UnbookedCount, stock: QuantityLine[]): string[] {
  const countedIds = new Set(counts.map((line) => line.productId));
  return stock
    .filter(({ productId, qty }) => qty > 0 && !countedIds.has(productId))
    .map((line) => line.productId);
}

/** What signing `count` would do to the open `session`. Unlike the command, it refuses nothing. */
export function previewOutgoingCount(
  before: Timeline,
  session: SessionRecord,
  count: UnbookedCount,
): OutgoingPreview {
  const cutOffAt = getLaterTimestamp(count.occurredAt, addMilliseconds(session.openedAt, 1));
  const record = createCountRecord(count, {
    sessionId: session.id,
    kind: "outgoing",
    occurredAt: cutOffAt,
    createdBy: session.sellerId,
  });
  const timeline = updateTimeline(before, {
    sessions: [{ ...session, cutOffAt }],
    counts: [record],
  });
  const span = getSpan(timeline, session.id);
  // The last step of every product is the outgoing count itself.
  const getHeldQty = (id: string): number => span.stepsByProduct.get(id)?.at(-2)?.balance ?? 0;
  const stock = span.lines.map(({ productId }) => ({ productId, qty: getHeldQty(productId) }));
  return {
    timeline,
    lines: listCountedLines(timeline, count).map((line) => ({
      ...line,
      heldQty: getHeldQty(line.product.id),
    })),
    uncountedIds: listUncountedIds(count, stock),
    laterMovements: span.gapAfter?.movements ?? [],
  };
}

/** The gap that `count` ends, whether or not its session is in `timeline` already. */
function getGapBefore(timeline: Timeline, sellerId: string, count: UnbookedCount): Gap {
  const findGap = ({ gaps }: Timeline): Gap | undefined =>
    gaps.find((gap) => gap.next?.id === count.id);
  const bookedGap = findGap(timeline);
  if (bookedGap) return bookedGap;

  const session = createNextSession(timeline, sellerId, count);
  const record = createCountRecord(count, {
    sessionId: session.id,
    kind: "incoming",
    occurredAt: session.openedAt,
    createdBy: sellerId,
  });
  const after = updateTimeline(timeline, { sessions: [session], counts: [record] });
  return requireFound(findGap(after), `Gap before session ${session.id}`);
}

/** What starting a session on `count` would do. The latest session must have its cut-off. */
export function previewIncomingCount(
  timeline: Timeline,
  sellerId: string,
  count: UnbookedCount,
): IncomingPreview {
  const gap = getGapBefore(timeline, sellerId, count);
  const bookedQuantities = new Map(gap.movements.map(({ id, qty }) => [id, qty]));
  const differences: CountDifference[] = [];
  const deliveries: WaitingDelivery[] = [];
  for (const product of timeline.ledger.products) {
    const line = gap.lines.get(product.id);
    if (!line) continue;
    for (const delivery of line.waitingDeliveries) {
      const bookedQty = bookedQuantities.get(delivery.id) ?? delivery.qty;
      deliveries.push({ ...delivery, product, bookedQty });
    }
    if (!line.isDisputed) continue;
    const stock = {
      productId: product.id,
      qty: line.outgoingQty - line.gapReturnedQty,
      unassignedQty: sumBy(line.waitingDeliveries, (delivery) => delivery.qty),
    };
    differences.push({ product, qty: line.incomingQty, stock });
  }
  return {
    previousSellerId: gap.previous?.sellerId ?? null,
    lines: listCountedLines(timeline, count),
    differences,
    uncountedIds: listUncountedIds(
      count,
      differences.map(({ stock }) => stock),
    ),
    deliveries,
  };
}

/**
 * The shelf's share of an incoming `countedQty` that seems to include the waiting deliveries,
 * because it is nearer to the stock with them than without. Null otherwise.
 */
export function suggestShelfQty(stock: StockLine, countedQty: number): number | null {
  const shelfQty = countedQty - stock.unassignedQty;
  const isNearer = Math.abs(shelfQty - stock.qty) < Math.abs(countedQty - stock.qty);
  return shelfQty >= 0 && isNearer ? shelfQty : null;
}

/** How far `countedQty` is from `expectedQty`, in units and at the product's price. */
export function measureDifference(
  product: Product,
  expectedQty: number,
  countedQty: number,
): { direction: "fewer" | "more"; qty: number; amount: number } {
  const qty = Math.abs(countedQty - expectedQty);
  const direction = countedQty < expectedQty ? "fewer" : "more";
  return { direction, qty, amount: qty * product.unitPrice };
}
