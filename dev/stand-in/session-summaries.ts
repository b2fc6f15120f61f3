import {
  buildSessionView,
  canReadSession,
  compareStrings,
  getShopTime,
  type RouteRequest,
  type SessionSpan,
  type SessionSummary,
  type Timeline,
} from "@fournil/domain";

import type { CallContext } from "./route-handlers";

function summarizeSession(timeline: Timeline, span: SessionSpan): SessionSummary {
  const { warnings, disputes, deliveryQueries } = buildSessionView(timeline, span);
  return {
    ...span.session,
    totals: span.totals,
    warningCodes: warnings.map(({ code }) => code),
    disputeCount: disputes.length,
    unruledDisputeCount: disputes.filter(({ ruling }) => ruling === null).length,
    unansweredQueryCount: deliveryQueries.filter(({ answer }) => answer === null).length,
    seal: null,
  };
}

/** The sessions that match the filters and that the caller may read, newest first. */
export function listSessionSummaries(
  { shop, getActor }: CallContext,
  { section, state, sellerId, from, to }: RouteRequest<"listSessions">["query"],
): SessionSummary[] {
  function isMatch({ session }: SessionSpan): boolean {
    const { day } = getShopTime(session.openedAt, shop.settings.timeZone);
    return (
      canReadSession(getActor(), session) &&
      (!state || session.state === state) &&
      (!sellerId || session.sellerId === sellerId) &&
      (!from || day >= from) &&
      (!to || day <= to)
    );
  }

  return shop
    .listTimelines(section)
    .flatMap((timeline) =>
      timeline.spans.filter(isMatch).map((span) => summarizeSession(timeline, span)),
    )
    .sort((left, right) => compareStrings(right.openedAt, left.openedAt));
}
