import {
  addDays,
  addMilliseconds,
  aggregateSessions,
  computeStock,
  getAvailableQty,
  getShopTime,
  getTimeRange,
  groupBy,
  SECTIONS,
  sumBy,
  type Dashboard,
  type RangeQuery,
  type Section,
  type SessionGroup,
  type TimeRange,
} from "@fournil/domain";
import { and, count, inArray, ne, sum } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import type { Queryable } from "../db/connection";
import { isWithin } from "../db/filters";
import { movementBatches, sessionTotals } from "../db/schema";
import type { TimelineStore } from "../ledger/timeline-store";
import { getSettings } from "../shop/queries";

const GRAPH_DAY_COUNT = 7;

type Sections = readonly Section[];
type MovementTotals = Pick<Dashboard, "returnedByReason"> & { received: number; returned: number };

async function sumMovements(
  database: Queryable,
  sections: Sections,
  range: TimeRange,
): Promise<MovementTotals> {
  const { reason, type, section, occurredAt, netQty } = movementBatches;
  const rows = await database
    .select({ reason, qty: sum(netQty).mapWith(Number) })
    .from(movementBatches)
    .where(and(inArray(section, sections), isWithin(occurredAt, range), ne(type, "assignment")))
    .groupBy(reason);
  const totals = {
    received: 0,
    returned: 0,
    returnedByReason: { unsold: 0, damaged: 0, expired: 0 },
  };
  for (const row of rows) {
    // Every return has a reason, and no receipt has one.
    totals[row.reason ? "returned" : "received"] += row.qty;
    if (row.reason) totals.returnedByReason[row.reason] = row.qty;
  }
  return totals;
}

async function sumSessions(
  database: Queryable,
  sections: Sections,
  range: TimeRange,
): Promise<(SessionGroup & { sellerId: string })[]> {
  const { sellerId, isOpen, section, openedAt } = sessionTotals;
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
    .where(and(inArray(section, sections), isWithin(openedAt, range)))
    .groupBy(sellerId, isOpen);
  return rows.map((row) => ({ ...row, state: row.isOpen ? "open" : "handed_over" }));
}

async function listGraphDays(
  database: Queryable,
  sections: Sections,
  lastDay: string,
  timeZone: string,
): Promise<Dashboard["days"]> {
  const { section, openedAt, expected } = sessionTotals;
  const firstDay = addDays(lastDay, 1 - GRAPH_DAY_COUNT);
  const rows = await database
    .select({ openedAt, expected })
    .from(sessionTotals)
    .where(
      and(
        inArray(section, sections),
        isWithin(openedAt, getTimeRange(firstDay, lastDay, timeZone)),
      ),
    );
  const rowsByDay = groupBy(rows, (row) => getShopTime(row.openedAt, timeZone).day);
  return Array.from({ length: GRAPH_DAY_COUNT }, (_, index) => {
    const date = addDays(firstDay, index);
    return { date, soldValue: sumBy(rowsByDay.get(date) ?? [], (row) => row.expected) };
  });
}

async function sumRemainingStock(
  timelines: TimelineStore,
  sections: Sections,
  range: TimeRange,
): Promise<number> {
  const lastInstant = addMilliseconds(range.end, -1);
  const sectionTimelines = await Promise.all(
    sections.map((section) => timelines.read({ section, from: lastInstant, to: lastInstant })),
  );
  return sumBy(
    sectionTimelines.flatMap((timeline) => computeStock(timeline, lastInstant).lines),
    getAvailableQty,
  );
}

export async function buildDashboard(app: FastifyInstance, query: RangeQuery): Promise<Dashboard> {
  const { database, timelines } = app;
  const { timeZone } = await getSettings(database);
  const sections = query.section ? [query.section] : SECTIONS;
  const range = getTimeRange(query.from, query.to, timeZone);
  const [{ received, returned, returnedByReason }, groups, days, remaining] = await Promise.all([
    sumMovements(database, sections, range),
    sumSessions(database, sections, range),
    listGraphDays(database, sections, query.to, timeZone),
    sumRemainingStock(timelines, sections, range),
  ]);
  const { soldQty, soldValue } = aggregateSessions(groups);
  const sellers = [...groupBy(groups, (group) => group.sellerId)]
    .map(([sellerId, sellerGroups]) => ({ sellerId, ...aggregateSessions(sellerGroups) }))
    .sort((left, right) => right.soldValue - left.soldValue);
  return {
    totals: { received, returned, sold: soldQty, remaining, soldValue },
    returnedByReason,
    sellers,
    days,
  };
}
