import {
  addDays,
  aggregateSessions,
  computeStock,
  getAvailableQty,
  getTimeRange,
  groupBy,
  sumBy,
  type Dashboard,
  type RangeQuery,
  type ReturnReason,
} from "@fournil/domain";

import type { CallContext } from "./route-handlers";
import { listSessionSummaries } from "./session-summaries";

const GRAPH_DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

export function buildDashboard(context: CallContext, query: RangeQuery): Dashboard {
  const { section } = query;
  const timelines = context.shop.listTimelines(section);
  const { start, end } = getTimeRange(query.from, query.to, context.shop.settings.timeZone);
  const movements = timelines
    .flatMap(({ spans, gaps }) => [...spans, ...gaps].flatMap((period) => period.movements))
    .filter(({ batch }) => batch.occurredAt >= start && batch.occurredAt < end);
  // A receipt is a movement with no reason.
  const sumMovements = (reason: ReturnReason | null): number =>
    sumBy(movements, ({ batch, qty }) => (batch.reason === reason ? qty : 0));

  const sessions = listSessionSummaries(context, query);
  const { soldQty, soldValue } = aggregateSessions(sessions);
  const stockLines = timelines.flatMap((timeline) => computeStock(timeline, end).lines);
  const returnedByReason = {
    unsold: sumMovements("unsold"),
    damaged: sumMovements("damaged"),
    expired: sumMovements("expired"),
  };
  return {
    totals: {
      received: sumMovements(null),
      returned: sumBy(Object.values(returnedByReason), (qty) => qty),
      sold: soldQty,
      remaining: sumBy(stockLines, getAvailableQty),
      soldValue,
    },
    returnedByReason,
    sellers: [...groupBy(sessions, (session) => session.sellerId)].map(([sellerId, group]) => ({
      sellerId,
      hasEndedSession: group.some(({ state }) => state !== "open"),
      ...aggregateSessions(group),
    })),
    days: GRAPH_DAY_OFFSETS.map((offset) => {
      const date = addDays(query.to, offset);
      const daySessions = listSessionSummaries(context, { section, from: date, to: date });
      return { date, soldValue: aggregateSessions(daySessions).soldValue };
    }),
  };
}
