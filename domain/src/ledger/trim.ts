import type { Timeline } from "./types";

/** Drops the records that the latest `spanCount` sessions are not derived from. */
export function trimTimeline(timeline: Timeline, spanCount: number): Timeline {
  if (timeline.spans.length <= spanCount) return timeline;
  const { ledger } = timeline;
  const sessions = ledger.sessions.slice(-(spanCount + 1));
  const start = sessions[0]?.cutOffAt ?? "";
  const sessionIds = new Set(sessions.map((session) => session.id));
  const isKept = ({ sessionId }: { sessionId: string }): boolean => sessionIds.has(sessionId);
  return {
    productsById: timeline.productsById,
    spans: timeline.spans.slice(-spanCount),
    gaps: timeline.gaps.filter(({ previous }) => previous !== null && sessionIds.has(previous.id)),
    ledger: {
      ...ledger,
      includesFirstSession: false,
      sessions,
      priceChanges: ledger.priceChanges.filter((change) => change.createdAt > start),
      movementBatches: ledger.movementBatches.filter((batch) => batch.occurredAt > start),
      handovers: ledger.handovers.filter((handover) => sessionIds.has(handover.fromSessionId)),
      counts: ledger.counts.filter(isKept),
      payments: ledger.payments.filter(isKept),
      disputes: ledger.disputes.filter(isKept),
      deliveryQueries: ledger.deliveryQueries.filter(isKept),
      corrections: ledger.corrections.filter(isKept),
      excuses: ledger.excuses.filter(isKept),
      resultChanges: ledger.resultChanges.filter(isKept),
    },
  };
}
