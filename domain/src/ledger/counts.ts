import type { Count, Ledger } from "../schemas";

type BoundaryCountKind = "incoming" | "outgoing";

export function isCountCancelled(ledger: Ledger, count: Count): boolean {
  return ledger.handovers.some(({ id, cancelledAt }) => id === count.id && cancelledAt !== null);
}

export function findCount(
  ledger: Ledger,
  sessionId: string,
  kind: BoundaryCountKind,
): Count | null {
  const isMatch = (count: Count): boolean =>
    count.sessionId === sessionId && count.kind === kind && !isCountCancelled(ledger, count);
  return ledger.counts.find(isMatch) ?? null;
}

export function getSignedQuantities(count: Count | null): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { productId, qty } of count?.lines ?? []) quantities.set(productId, qty);
  return quantities;
}

/** The administrator's latest correction of each product of a count. */
export function getCorrectedQuantities(
  ledger: Ledger,
  sessionId: string,
  kind: BoundaryCountKind,
): Map<string, number> {
  return new Map(
    ledger.corrections
      .filter((correction) => correction.sessionId === sessionId && correction.field === kind)
      .map(({ productId, value }) => [productId, value]),
  );
}

/** A count's signed quantities with the corrections applied. */
export function getCountQuantities(
  ledger: Ledger,
  sessionId: string,
  kind: BoundaryCountKind,
): Map<string, number> {
  const quantities = getSignedQuantities(findCount(ledger, sessionId, kind));
  for (const [productId, qty] of getCorrectedQuantities(ledger, sessionId, kind)) {
    quantities.set(productId, qty);
  }
  return quantities;
}
