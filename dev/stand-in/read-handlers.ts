import {
  aggregateSessions,
  assertSectionAccess,
  assertSessionAccess,
  listPricedMovements,
  buildSessionView,
  compareStrings,
  computeStock,
  getMonthDays,
  getShopTime,
  getSpan,
  normalizeReference,
  selectDeviceLedger,
} from "@fournil/domain";

import { buildDashboard } from "./dashboard";
import { buildPendingDecisions } from "./pending-decisions";
import type { RouteHandlers } from "./route-handlers";
import { listSessionSummaries } from "./session-summaries";

export const readHandlers: RouteHandlers = {
  getStock({ query }, { shop, getActor }) {
    assertSectionAccess(getActor(), query.section);
    return computeStock(shop.timelines[query.section]);
  },
  getLedger({ query }, { shop, getActor }) {
    assertSectionAccess(getActor(), query.section);
    return selectDeviceLedger(shop.timelines[query.section].ledger, getActor());
  },
  listMovements: ({ query }, { shop }) => ({
    items: shop
      .listTimelines(query.section)
      .flatMap(listPricedMovements)
      .filter(({ occurredAt }) => getShopTime(occurredAt, shop.settings.timeZone).day === query.day)
      .sort((left, right) => compareStrings(right.occurredAt, left.occurredAt)),
  }),
  listUsualProducts: ({ query }, { shop }) => ({
    productIds: shop.listProducts(query.section).map(({ id }) => id),
  }),
  listSessions: ({ query }, context) => ({
    items: listSessionSummaries(context, query),
    nextCursor: null,
  }),
  getStatement({ query: { sellerId, month } }, context) {
    const sessions = listSessionSummaries(context, { sellerId, ...getMonthDays(month) }).reverse();
    return { sessions, totals: aggregateSessions(sessions) };
  },
  getSession({ params }, { shop, getActor }) {
    const timeline = shop.timelines[shop.getSectionOf(params.id)];
    const view = buildSessionView(timeline, getSpan(timeline, params.id));
    assertSessionAccess(getActor(), view);
    return { ...view, refusedEntries: [], unsyncedUserIds: [], seal: null };
  },
  checkReference: ({ query }, { shop }) => ({
    isRepeatedReference: shop.hasReference(normalizeReference(query.reference), query.replaces),
  }),
  getPendingDecisions: (_request, context) => buildPendingDecisions(context),
  getDashboard: ({ query }, context) => buildDashboard(context, query),
};
