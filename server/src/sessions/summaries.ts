import {
  addDays,
  aggregateSessions,
  getInstant,
  getMonthDays,
  type ParsedRouteRequest,
  type RouteResponse,
  type SessionSummary,
} from "@fournil/domain";
import { and, desc, eq, getTableColumns, gte, isNull, lt, or, type SQL } from "drizzle-orm";
import type { Queryable } from "../db/connection";
import { buildPage, isAfterCursor } from "../db/filters";
import { deliveryQueries, disputes, sessions, sessionSeals, sessionTotals } from "../db/schema";
import { getSettings } from "../shop/queries";

type SessionQuery = ParsedRouteRequest<"listSessions">["query"];

export const totalsColumns = {
  soldQty: sessionTotals.soldQty,
  expected: sessionTotals.expected,
  collected: sessionTotals.collected,
  collectedByMethod: sessionTotals.collectedByMethod,
  shortfall: sessionTotals.shortfall,
  surplus: sessionTotals.surplus,
  shortfallRate: sessionTotals.shortfallRate,
  excused: sessionTotals.excused,
  remainingShortfall: sessionTotals.remainingShortfall,
};

/** The sessions that match `filter`, newest first. */
export function selectSessionSummaries(
  database: Queryable,
  filter: SQL | undefined,
  limit: number = Number.MAX_SAFE_INTEGER,
): Promise<SessionSummary[]> {
  const isOwnDispute = and(
    or(eq(disputes.sessionId, sessions.id), eq(disputes.previousSessionId, sessions.id)),
    isNull(disputes.resolvedAt),
  );
  const isUnansweredQuery = and(
    eq(deliveryQueries.sessionId, sessions.id),
    isNull(deliveryQueries.answer),
  );
  return database
    .select({
      ...getTableColumns(sessions),
      totals: totalsColumns,
      warningCodes: sessionTotals.warningCodes,
      disputeCount: database.$count(disputes, isOwnDispute),
      unruledDisputeCount: database.$count(disputes, and(isOwnDispute, isNull(disputes.ruling))),
      unansweredQueryCount: database.$count(deliveryQueries, isUnansweredQuery),
      seal: sessionSeals.seal,
    })
    .from(sessions)
    .innerJoin(sessionTotals, eq(sessionTotals.sessionId, sessions.id))
    .leftJoin(sessionSeals, eq(sessionSeals.sessionId, sessions.id))
    .where(filter)
    .orderBy(desc(sessions.openedAt), desc(sessions.id))
    .limit(limit);
}

async function buildSessionFilter(
  database: Queryable,
  query: Omit<SessionQuery, "limit">,
): Promise<SQL | undefined> {
  const { state, section, sellerId, from, to, cursor } = query;
  const { timeZone } = await getSettings(database);
  return and(
    state ? eq(sessions.state, state) : undefined,
    section ? eq(sessions.section, section) : undefined,
    sellerId ? eq(sessions.sellerId, sellerId) : undefined,
    from ? gte(sessions.openedAt, getInstant(from, "00:00", timeZone)) : undefined,
    to ? lt(sessions.openedAt, getInstant(addDays(to, 1), "00:00", timeZone)) : undefined,
    isAfterCursor(sessions.openedAt, sessions.id, cursor),
  );
}

export async function listSessions(
  database: Queryable,
  query: SessionQuery,
): Promise<RouteResponse<"listSessions">> {
  const filter = await buildSessionFilter(database, query);
  return buildPage(await selectSessionSummaries(database, filter, query.limit + 1), query.limit);
}

export async function buildStatement(
  database: Queryable,
  sellerId: string,
  month: string,
): Promise<RouteResponse<"getStatement">> {
  const filter = await buildSessionFilter(database, { sellerId, ...getMonthDays(month) });
  const summaries = await selectSessionSummaries(database, filter);
  return { sessions: summaries.reverse(), totals: aggregateSessions(summaries) };
}
