import {
  addDays,
  buildTraceEntries,
  compareStrings,
  computeProductPosition,
  getShopTime,
  getTimeRange,
  SECTIONS,
  type ParsedRouteRequest,
  type RouteResponse,
  type Section,
  type TimeRange,
  type TraceEntry,
} from "@fournil/domain";
import { and, eq, exists, inArray, min, or } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import type { Queryable } from "../db/connection";
import { isWithin } from "../db/filters";
import {
  corrections,
  countLines,
  counts,
  movementBatches,
  movements,
  sessions,
} from "../db/schema";
import type { TimelineStore } from "../ledger/timeline-store";
import { getProduct } from "../products/queries";
import { getSettings } from "../shop/queries";
import { getPreviousInstant, isMovementInScope } from "./scope";

const DAYS_PER_PAGE = 3;

/** `stockedSections` hold some of the product at the end of the page. */
type TracePage = { items: TraceEntry[]; stockedSections: Section[] };

async function readPage(
  timelines: TimelineStore,
  productId: string,
  { start, end }: TimeRange,
): Promise<TracePage> {
  const sectionTimelines = await Promise.all(
    SECTIONS.map((section) => timelines.read({ section, from: start, to: end })),
  );
  const lastInstant = getPreviousInstant(end);
  return {
    items: sectionTimelines
      .flatMap((timeline) => buildTraceEntries(timeline, productId))
      .filter(({ occurredAt }) => occurredAt >= start && occurredAt < end)
      .sort((left, right) => compareStrings(left.occurredAt, right.occurredAt)),
    stockedSections: sectionTimelines
      .filter((timeline) => computeProductPosition(timeline, productId, lastInstant).qty > 0)
      .map((timeline) => timeline.ledger.section),
  };
}

/** The time of the product's first movement or count in `range`, if it has any. */
async function findFirstRecordTime(
  database: Queryable,
  productId: string,
  range: TimeRange,
  stockedSections: Section[],
): Promise<string | undefined> {
  const movementRows = await database
    .select({ time: min(movementBatches.occurredAt) })
    .from(movementBatches)
    .innerJoin(movements, eq(movements.batchId, movementBatches.id))
    .where(
      and(isMovementInScope({ sections: SECTIONS, range }), eq(movements.productId, productId)),
    );

  const productLines = database
    .select()
    .from(countLines)
    .where(and(eq(countLines.countId, counts.id), eq(countLines.productId, productId)));
  const productCorrections = database
    .select()
    .from(corrections)
    .where(and(eq(corrections.sessionId, counts.sessionId), eq(corrections.productId, productId)));
  // A count that leaves out a product in stock counts it as 0.
  const countsProduct = or(
    inArray(sessions.section, stockedSections),
    exists(productLines),
    exists(productCorrections),
  );
  const countRows = await database
    .select({ time: min(counts.occurredAt) })
    .from(counts)
    .innerJoin(sessions, eq(sessions.id, counts.sessionId))
    .where(and(isWithin(counts.occurredAt, range), countsProduct));

  return [...movementRows, ...countRows].flatMap(({ time }) => time ?? []).sort(compareStrings)[0];
}

/** A page covers DAYS_PER_PAGE days. Days without a record of the product are skipped. */
export async function listTraceEntries(
  app: FastifyInstance,
  query: ParsedRouteRequest<"listTraceEntries">["query"],
): Promise<RouteResponse<"listTraceEntries">> {
  const { from, to, cursor = from } = query;
  const { id: productId } = await getProduct(app.database, query.productId);
  const { timeZone } = await getSettings(app.database);

  let firstDay = cursor > from ? cursor : from;
  while (firstDay <= to) {
    const nextDay = addDays(firstDay, DAYS_PER_PAGE);
    const isLastPage = nextDay > to;
    const pageRange = getTimeRange(firstDay, isLastPage ? to : addDays(nextDay, -1), timeZone);
    const { items, stockedSections } = await readPage(app.timelines, productId, pageRange);
    if (isLastPage) return { items, nextCursor: null };
    if (items.length > 0) return { items, nextCursor: nextDay };

    const laterRange = getTimeRange(nextDay, to, timeZone);
    const time = await findFirstRecordTime(app.database, productId, laterRange, stockedSections);
    if (!time) break;
    firstDay = getShopTime(time, timeZone).day;
  }
  return { items: [], nextCursor: null };
}
