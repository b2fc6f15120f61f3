import { sumBy } from "../collections";
import { PAYMENT_METHODS, type Ruling, type SessionState } from "../constants";
import { sumByMethod } from "../ledger/totals";
import type {
  DisputeView,
  SessionRecord,
  SessionSummary,
  SessionTotals,
  SessionView,
} from "../schemas";

export type DisputeParty = Pick<SessionRecord, "id" | "sellerId" | "state">;
export type CollectedTotals = Pick<SessionTotals, "collected" | "collectedByMethod">;

/** Relative to the signed counts: what is added to each seller's expected, and what the shop loses. */
export type RulingCosts = { outgoing: number; incoming: number; shop: number };

export function isSessionWritable(state: SessionState): state is "open" | "handed_over" {
  return state === "open" || state === "handed_over";
}

export function getRulingCosts(dispute: DisputeView, ruling: Ruling): RulingCosts {
  return {
    outgoing: ruling === "incoming" ? dispute.outgoingCost : 0,
    incoming: ruling === "outgoing" ? dispute.incomingCost : 0,
    shop: ruling === "loss" ? dispute.outgoingCost : 0,
  };
}

/** The validated or closed session that `ruling` would alter, if any. */
export function findRulingBlocker(
  session: SessionView,
  dispute: DisputeView,
  ruling: Ruling,
): DisputeParty | undefined {
  const isIncoming = dispute.sessionId === session.id;
  const sessionAlteredBy: Record<Ruling, DisputeParty | null> = {
    incoming: isIncoming ? session.previousSession : session,
    outgoing: isIncoming ? session : session.nextSession,
    loss: null,
  };
  if (ruling === dispute.ruling) return undefined;
  // Replacing a ruling also reverts the session that it altered.
  return [ruling, dispute.ruling ?? "loss"]
    .flatMap((candidate) => sessionAlteredBy[candidate] ?? [])
    .find(({ state }) => !isSessionWritable(state));
}

/** True when `session` has ended and nothing on it needs the administrator's decision. */
export function canCloseInBatch(
  session: Pick<
    SessionSummary,
    "state" | "warningCodes" | "unruledDisputeCount" | "unansweredQueryCount"
  >,
): boolean {
  const { state, warningCodes, unruledDisputeCount, unansweredQueryCount } = session;
  if (unruledDisputeCount + unansweredQueryCount > 0) return false;
  return state === "validated" || (state === "handed_over" && warningCodes.length === 0);
}

export function sumCollected(totals: CollectedTotals[]): CollectedTotals {
  const amounts = totals.flatMap(({ collectedByMethod }) =>
    PAYMENT_METHODS.map((method) => ({ method, amount: collectedByMethod[method] })),
  );
  return {
    collected: sumBy(totals, ({ collected }) => collected),
    collectedByMethod: sumByMethod(amounts),
  };
}
