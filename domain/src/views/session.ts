import { sumBy } from "../collections";
import { filterBySession, markVoided } from "../ledger/changes";
import { isCountCancelled } from "../ledger/counts";
import { isChangeInSession } from "../ledger/pricing";
import type { Gap, SessionSpan, Timeline } from "../ledger/types";
import type { SessionRecord, SessionView } from "../schemas";
import { buildDisputeViews } from "./disputes";
import { buildMovementViews } from "./movements";
import { listWarnings } from "./warnings";

const SHORT_SEAL_LENGTH = 12;

function describeNeighbour(session: SessionRecord | null): SessionView["nextSession"] {
  return session && { id: session.id, sellerId: session.sellerId, state: session.state };
}

function sumUncheckedStock(gapAfter: Gap | null): number {
  if (!gapAfter || gapAfter.next) return 0;
  return sumBy(gapAfter.lines.values(), (line) => line.outgoingQty - line.gapReturnedQty);
}

export function buildSessionView(timeline: Timeline, span: SessionSpan): SessionView {
  const { ledger } = timeline;
  const { session, gapBefore, gapAfter } = span;
  return {
    ...session,
    lines: span.lines,
    totals: span.totals,
    disputes: [...buildDisputeViews(timeline, gapBefore), ...buildDisputeViews(timeline, gapAfter)],
    counts: filterBySession(ledger.counts, session.id).map((count) => ({
      ...count,
      isCancelled: isCountCancelled(ledger, count),
    })),
    movements: buildMovementViews(ledger, [gapBefore, span]),
    payments: markVoided(filterBySession(ledger.payments, session.id)),
    handovers: ledger.handovers.filter((handover) => handover.fromSessionId === session.id),
    deliveryQueries: filterBySession(ledger.deliveryQueries, session.id),
    corrections: filterBySession(ledger.corrections, session.id),
    excuses: markVoided(filterBySession(ledger.excuses, session.id)),
    resultChanges: filterBySession(ledger.resultChanges, session.id),
    priceChanges: ledger.priceChanges.filter(
      (change) => isChangeInSession(change, session) && span.stepsByProduct.has(change.productId),
    ),
    warnings: listWarnings(ledger, span),
    previousSession: describeNeighbour(gapBefore.previous),
    nextSession: describeNeighbour(gapAfter?.next ?? null),
    uncheckedQty: sumUncheckedStock(gapAfter),
  };
}

/** The form of a hexadecimal `seal` that screens and printouts show, such as "9F2A-41C0-77BD". */
export function formatShortSeal(seal: string): string {
  return seal
    .slice(0, SHORT_SEAL_LENGTH)
    .toUpperCase()
    .replace(/(.{4})(?=.)/g, "$1-");
}
