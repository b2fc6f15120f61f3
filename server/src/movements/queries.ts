import {
  addMilliseconds,
  compareStrings,
  listPricedMovements,
  MILLISECONDS_PER_DAY,
  requireFound,
  SECTIONS,
  type MovementView,
  type Section,
  type TimeRange,
} from "@fournil/domain";
import { and, count, desc, eq, gte } from "drizzle-orm";
import type { Queryable } from "../db/connection";
import { movementBatches, movements, products } from "../db/schema";
import { getScopeAround, type TimelineScope, type TimelineStore } from "../ledger/timeline-store";

const USUAL_PERIOD_MS = 28 * MILLISECONDS_PER_DAY;

/** The sessions that a change to the movement line `lineId` can reach. */
export async function getMovementScope(
  database: Queryable,
  lineId: string,
): Promise<TimelineScope> {
  const [row] = await database
    .select({ section: movementBatches.section, occurredAt: movementBatches.occurredAt })
    .from(movements)
    .innerJoin(movementBatches, eq(movementBatches.id, movements.batchId))
    .where(eq(movements.id, lineId));
  const { section, occurredAt } = requireFound(row, `Movement ${lineId}`);
  return getScopeAround(section, occurredAt);
}

export async function listMovements(
  timelines: TimelineStore,
  { start, end }: TimeRange,
  onlySection?: Section,
): Promise<MovementView[]> {
  const sections = onlySection ? [onlySection] : SECTIONS;
  const sectionTimelines = await Promise.all(
    sections.map((section) => timelines.read({ section, from: start, to: end })),
  );
  return sectionTimelines
    .flatMap(listPricedMovements)
    .filter(({ occurredAt }) => occurredAt >= start && occurredAt < end)
    .sort((left, right) => compareStrings(right.occurredAt, left.occurredAt));
}

export async function listUsualProductIds(
  database: Queryable,
  section: Section,
  now: string,
): Promise<string[]> {
  const rows = await database
    .select({ productId: products.id })
    .from(movementBatches)
    .innerJoin(movements, eq(movements.batchId, movementBatches.id))
    .innerJoin(products, eq(products.id, movements.productId))
    .where(
      and(
        eq(movementBatches.section, section),
        eq(movementBatches.type, "receipt"),
        eq(movementBatches.isReversal, false),
        gte(movementBatches.occurredAt, addMilliseconds(now, -USUAL_PERIOD_MS)),
      ),
    )
    .groupBy(products.id)
    .orderBy(desc(count()), products.shelfIndex);
  return rows.map((row) => row.productId);
}
