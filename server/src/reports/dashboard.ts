import {
  addDays,
  aggregateSessions,
  getAvailableQty,
  getShopTime,
  groupBy,
  sumBy,
  type Dashboard,
  type RangeQuery,
  type SessionGroup,
} from "@fournil/domain";
import { count, sum } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import type { Queryable } from "../db/connection";
import { movementBatches, sessionTotals } from "../db/schema";
import { getSettings } from "../shop/queries";
import { buildMovementTotals, type MovementSum } from "./movement-totals";
import {
  createReportScope,
  isMovementInScope,
  isSessionInScope,
  listRemainingStock,
  type ReportScope,
} from "./scope";

const GRAPH_DAY_COUNT = 7;

function sumMovements(database: Queryable, scope: ReportScope): Promise<MovementSum[]> {
  const { reason, netQty } = movementBatches;
  return database
    .select({ reason, qty: sum(netQty).mapWith(Number) })
    .from(movementBatches)
    .where(isMovementInScope(scope))
    .groupBy(reason);
}

async function sumSessions(
  database: Queryable,
  scope: ReportScope,
): Promise<(SessionGroup & { sellerId: string })[]> {
  const { sellerId, isOpen } = sessionTotals;
  const totals = {
    soldQty: sum(sessionTotals.soldQty).mapWith(Number),
    expected: sum(sessionTotals.expected).mapWith(Number),
    shortfall: sum(sessionTotals.shortfall).mapWith(Number),
    surplus: sum(sessionTotals.surplus).mapWith(Number),
    excused: sum(sessionTotals.excused).mapWith(Number),
  };
  const rows = await database
    .select({ sellerId, isOpen, sessionCount: count(), totals })
    .from(sessionTotals)
    .where(isSessionInScope(scope))
    .groupBy(sellerId, isOpen);
  return rows.map((row) => ({ ...row, state: row.isOpen ? "open" : "handed_over" }));
}

async function listGraphDays(
  database: Queryable,
  query: RangeQuery,
  timeZone: string,
): Promise<Dashboard["days"]> {
  const { openedAt, expected } = sessionTotals;
  const firstDay = addDays(query.to, 1 - GRAPH_DAY_COUNT);
  const rows = await database
    .select({ openedAt, expected })
    .from(sessionTotals)
    .where(isSessionInScope(createReportScope({ ...query, from: firstDay }, timeZone)));
  const rowsByDay = groupBy(rows, (row) => getShopTime(row.openedAt, timeZone).day);
  return Array.from({ length: GRAPH_DAY_COUNT }, (_, index) => {
    const date = addDays(firstDay, index);
    return { date, soldValue: sumBy(rowsByDay.get(date) ?? [], (row) => row.expected) };
  });
}

export async function buildDashboard(app: FastifyInstance, query: RangeQuery): Promise<Dashboard> {
  const { database, timelines } = app;
  const { timeZone } = await getSettings(database);
  const scope = createReportScope(query, timeZone);
  const [movementSums, groups, days, stockLines] = await Promise.all([
    sumMovements(database, scope),
    sumSessions(database, scope),
    listGraphDays(database, query, timeZone),
    listRemainingStock(timelines, scope),
  ]);
  const { received, returned, returnedByReason } = buildMovementTotals(movementSums);
  const { soldQty, soldValue } = aggregateSessions(groups);
  const remaining = sumBy(stockLines, getAvailableQty);
  const sellers = [...groupBy(groups, (group) => group.sellerId)]
    .map(([sellerId, sellerGroups]) => ({
      sellerId,
      hasEndedSession: sellerGroups.some((group) => group.state !== "open"),
      ...aggregateSessions(sellerGroups),
    }))
    .sort((left, right) => right.soldValue - left.soldValue);
  return {
    totals: { received, returned, sold: soldQty, remaining, soldValue },
    returnedByReason,
    sellers,
    days,
  };
}
