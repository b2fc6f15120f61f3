import {
  addMilliseconds,
  computeStock,
  getTimeRange,
  SECTIONS,
  type RangeQuery,
  type Section,
  type StockLine,
  type Timeline,
  type TimeRange,
} from "@fournil/domain";
import { and, inArray, ne, type SQL } from "drizzle-orm";
import { isWithin } from "../db/filters";
import { movementBatches, sessionTotals } from "../db/schema";
import type { TimelineStore } from "../ledger/timeline-store";

/** The sections and the time that a report covers. */
export type ReportScope = { sections: readonly Section[]; range: TimeRange };

export function createReportScope(query: RangeQuery, timeZone: string): ReportScope {
  return {
    sections: query.section ? [query.section] : SECTIONS,
    range: getTimeRange(query.from, query.to, timeZone),
  };
}

/** Receipts and returns count under the day that they happened. */
export function isMovementInScope({ sections, range }: ReportScope): SQL | undefined {
  const { section, occurredAt, type } = movementBatches;
  return and(inArray(section, sections), isWithin(occurredAt, range), ne(type, "assignment"));
}

/** Sales and money count under the day that their session opened. */
export function isSessionInScope({ sections, range }: ReportScope): SQL | undefined {
  return and(inArray(sessionTotals.section, sections), isWithin(sessionTotals.openedAt, range));
}

export function getPreviousInstant(timestamp: string): string {
  return addMilliseconds(timestamp, -1);
}

export function readTimelinesAt(
  timelines: TimelineStore,
  sections: readonly Section[],
  timestamp: string,
): Promise<Timeline[]> {
  return Promise.all(
    sections.map((section) => timelines.read({ section, from: timestamp, to: timestamp })),
  );
}

/** The position at the end of the scope's range. */
export async function listRemainingStock(
  timelines: TimelineStore,
  { sections, range }: ReportScope,
): Promise<StockLine[]> {
  const lastInstant = getPreviousInstant(range.end);
  const sectionTimelines = await readTimelinesAt(timelines, sections, lastInstant);
  return sectionTimelines.flatMap((timeline) => computeStock(timeline, lastInstant).lines);
}
