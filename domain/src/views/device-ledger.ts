import { canReadSession, type Actor } from "../permissions";
import type { Ledger } from "../schemas";

/**
 * The part of `ledger` that a phone needs to derive the current stock and session, and that `actor`
 * may see: quantities for everyone, money for the session's seller and administrators only.
 */
export function selectDeviceLedger(ledger: Ledger, actor: Actor): Ledger {
  const open = ledger.sessions.find((session) => session.state === "open");
  const lastEnded = ledger.sessions.findLast((session) => session.state !== "open");
  const since = lastEnded?.cutOffAt ?? "";
  const isReadable = ({ sessionId }: { sessionId: string }): boolean =>
    sessionId === open?.id && canReadSession(actor, open);
  const isNeeded = (sessionId: string, kind: string): boolean =>
    sessionId === open?.id || (sessionId === lastEnded?.id && kind === "outgoing");

  return {
    section: ledger.section,
    includesFirstSession: lastEnded === undefined,
    includesLatestSession: true,
    products: ledger.products,
    priceChanges: ledger.priceChanges.filter((change) => change.createdAt > since),
    sessions: ledger.sessions.filter((session) => session === open || session === lastEnded),
    counts: ledger.counts.filter((count) => isNeeded(count.sessionId, count.kind)),
    movementBatches: ledger.movementBatches.filter(
      (batch) => batch.type !== "assignment" && batch.occurredAt > since,
    ),
    handovers: ledger.handovers.filter((handover) => isNeeded(handover.fromSessionId, "outgoing")),
    disputes: ledger.disputes
      .filter((dispute) => dispute.sessionId === open?.id)
      .map((dispute) => (isReadable(dispute) ? dispute : { ...dispute, note: null })),
    corrections: ledger.corrections
      .filter((correction) => isNeeded(correction.sessionId, correction.field))
      .map((correction) => (isReadable(correction) ? correction : { ...correction, note: "" })),
    deliveryQueries: ledger.deliveryQueries.filter(isReadable),
    payments: ledger.payments.filter(isReadable),
    excuses: ledger.excuses.filter(isReadable),
    resultChanges: ledger.resultChanges.filter(isReadable),
  };
}
