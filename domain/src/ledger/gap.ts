import { groupBy, indexBy } from "../collections";
import type { Dispute, Ledger, SessionRecord } from "../schemas";
import { getCorrectedQuantities, getCountQuantities } from "./counts";
import type { Gap, GapLine, Movement } from "./types";

type GapStock = Pick<GapLine, "gapReturnedQty" | "waitingDeliveries" | "lowestBalance">;
type DisputedFigures = Pick<Dispute, "outgoingQty" | "gapReturnedQty" | "incomingQty">;

export function isInGap(gap: Pick<Gap, "previous" | "next">, timestamp: string): boolean {
  const cutOffAt = gap.previous?.cutOffAt;
  return (!cutOffAt || timestamp > cutOffAt) && (!gap.next || timestamp < gap.next.openedAt);
}

/** Takes one product's returns first from `outgoingQty`, then from the oldest waiting delivery. */
export function allocateGapReturns(outgoingQty: number, movements: Movement[]): GapStock {
  let balance = outgoingQty;
  let lowestBalance = outgoingQty;
  let gapReturnedQty = 0;
  for (const { batch, qty } of movements) {
    if (batch.type === "return") gapReturnedQty += qty;
    balance += batch.type === "return" ? -qty : qty;
    lowestBalance = Math.min(lowestBalance, balance);
  }

  const waitingDeliveries: Movement[] = [];
  for (const movement of movements) {
    if (movement.batch.type !== "receipt") continue;
    const takenQty = Math.min(movement.qty, Math.max(0, gapReturnedQty - outgoingQty));
    gapReturnedQty -= takenQty;
    if (takenQty < movement.qty)
      waitingDeliveries.push({ ...movement, qty: movement.qty - takenQty });
  }
  return { gapReturnedQty, waitingDeliveries, lowestBalance };
}

/**
 * A seller cannot leave out a delivery that the server had not heard of. When such deliveries add
 * up to exactly `excessQty`, the incoming count included them and they must not be charged twice.
 */
function isExplainedByLateDeliveries(
  excessQty: number,
  deliveries: Movement[],
  openedAt: string,
): boolean {
  let lateQty = 0;
  for (const { batch, qty, sourceId } of deliveries) {
    if (batch.createdAt <= openedAt || sourceId !== null) continue;
    lateQty += qty;
    if (lateQty === excessQty) return true;
  }
  return false;
}

export function haveSameFigures(left: DisputedFigures, right: DisputedFigures): boolean {
  return (
    left.outgoingQty === right.outgoingQty &&
    left.gapReturnedQty === right.gapReturnedQty &&
    left.incomingQty === right.incomingQty
  );
}

/** Negative when the incoming seller found more than was left. */
export function getMissingQty(figures: DisputedFigures): number {
  return figures.outgoingQty - figures.gapReturnedQty - figures.incomingQty;
}

export function buildGap(
  ledger: Ledger,
  allMovements: Movement[],
  previous: SessionRecord | null,
  next: SessionRecord | null,
): Gap {
  const movements = allMovements.filter(({ batch }) =>
    isInGap({ previous, next }, batch.occurredAt),
  );
  const movementsByProduct = groupBy(movements, (movement) => movement.productId);
  const noQuantities = new Map<string, number>();
  const outgoing = previous ? getCountQuantities(ledger, previous.id, "outgoing") : noQuantities;
  const incoming = next ? getCountQuantities(ledger, next.id, "incoming") : noQuantities;
  const corrected = next ? getCorrectedQuantities(ledger, next.id, "incoming") : noQuantities;
  const disputes = ledger.disputes.filter(
    (dispute) => dispute.sessionId === next?.id && dispute.resolvedAt === null,
  );
  const disputesByProduct = indexBy(disputes, (dispute) => dispute.productId);

  function buildLine(productId: string): GapLine {
    const outgoingQty = outgoing.get(productId) ?? 0;
    const { gapReturnedQty, waitingDeliveries, lowestBalance } = allocateGapReturns(
      outgoingQty,
      movementsByProduct.get(productId) ?? [],
    );
    const shelfQty = outgoingQty - gapReturnedQty;
    const countedQty = incoming.get(productId) ?? 0;
    const hasBothCounts = previous !== null && next !== null;
    const includesLateDeliveries =
      hasBothCounts &&
      !corrected.has(productId) &&
      isExplainedByLateDeliveries(countedQty - shelfQty, waitingDeliveries, next.openedAt);
    const incomingQty = includesLateDeliveries ? shelfQty : countedQty;

    // A ruling holds only for the figures that the administrator ruled on.
    const dispute = disputesByProduct.get(productId);
    const isRulingCurrent =
      dispute !== undefined &&
      haveSameFigures(dispute, { outgoingQty, gapReturnedQty, incomingQty });
    const ruling = isRulingCurrent ? dispute.ruling : null;
    return {
      productId,
      outgoingQty,
      gapReturnedQty,
      waitingDeliveries,
      lowestBalance,
      incomingQty,
      isDisputed: hasBothCounts && incomingQty !== shelfQty,
      ruledOutgoingQty: ruling === "incoming" ? incomingQty + gapReturnedQty : outgoingQty,
      ruledIncomingQty: ruling === "outgoing" ? shelfQty : incomingQty,
    };
  }

  const lines = new Map<string, GapLine>();
  for (const productId of [...outgoing.keys(), ...incoming.keys(), ...movementsByProduct.keys()]) {
    if (!lines.has(productId)) lines.set(productId, buildLine(productId));
  }
  return { kind: "gap", previous, next, movements, lines, disputes };
}
