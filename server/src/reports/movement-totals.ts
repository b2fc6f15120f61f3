import type { ProductTotals, ReturnReason } from "@fournil/domain";

export type MovementTotals = Pick<ProductTotals, "received" | "returned" | "returnedByReason">;

/** A net quantity of returns for `reason`, or of receipts, which alone have no reason. */
export type MovementSum = { reason: ReturnReason | null; qty: number };

export function buildMovementTotals(sums: MovementSum[]): MovementTotals {
  const totals = {
    received: 0,
    returned: 0,
    returnedByReason: { unsold: 0, damaged: 0, expired: 0 },
  };
  for (const { reason, qty } of sums) {
    totals[reason ? "returned" : "received"] += qty;
    if (reason) totals.returnedByReason[reason] += qty;
  }
  return totals;
}
