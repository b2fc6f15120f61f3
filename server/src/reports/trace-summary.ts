import {
  computeProductPosition,
  getMissingQty,
  getSpan,
  SECTIONS,
  selectLargestLosses,
  sumBy,
  type ProductPosition,
  type TimeRange,
  type TraceDispute,
  type TraceQuery,
  type TraceSummary,
} from "@fournil/domain";
import { and, eq, inArray, isNull, or } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { FastifyInstance } from "fastify";
import type { Queryable } from "../db/connection";
import { isWithin } from "../db/filters";
import { disputes, sessions } from "../db/schema";
import { getSessionScope, type TimelineStore } from "../ledger/timeline-store";
import { getProduct } from "../products/queries";
import { getSettings } from "../shop/queries";
import { buildMovementTotals } from "./movement-totals";
import { sumMovementsByProduct, sumSalesByProduct } from "./product-totals";
import { createReportScope, getPreviousInstant, readTimelinesAt } from "./scope";

/** Sums both sections, because a product can have moved from one to the other. */
async function getPositionBefore(
  timelines: TimelineStore,
  productId: string,
  timestamp: string,
): Promise<ProductPosition> {
  const instant = getPreviousInstant(timestamp);
  const positions = (await readTimelinesAt(timelines, SECTIONS, instant)).map((timeline) =>
    computeProductPosition(timeline, productId, instant),
  );
  return {
    qty: sumBy(positions, (position) => position.qty),
    soldLaterQty: sumBy(positions, (position) => position.soldLaterQty),
  };
}

async function sumFirstCounts(
  database: Queryable,
  timelines: TimelineStore,
  productId: string,
  range: TimeRange,
): Promise<number> {
  const isFirstSession = and(inArray(sessions.section, SECTIONS), eq(sessions.ordinal, 1));
  const firstSessions = await database
    .select()
    .from(sessions)
    .where(and(isFirstSession, isWithin(sessions.openedAt, range)));
  let qty = 0;
  for (const session of firstSessions) {
    const { lines } = getSpan(await timelines.read(getSessionScope(session)), session.id);
    qty += lines.find((line) => line.productId === productId)?.incoming ?? 0;
  }
  return qty;
}

/** The disputes whose units are charged to neither seller. */
async function listLosses(
  database: Queryable,
  productId: string,
  range: TimeRange,
): Promise<TraceDispute[]> {
  const previousSessions = alias(sessions, "previous_sessions");
  const { id, sessionId, outgoingQty, gapReturnedQty, incomingQty, ruling, ruledBy, note } =
    disputes;
  const rows = await database
    .select({
      id,
      sessionId,
      incomingQty,
      ruling,
      ruledBy,
      note,
      occurredAt: sessions.openedAt,
      incomingSellerId: sessions.sellerId,
      outgoingSellerId: previousSessions.sellerId,
      figures: { outgoingQty, gapReturnedQty, incomingQty },
    })
    .from(disputes)
    .innerJoin(sessions, eq(sessions.id, sessionId))
    .innerJoin(previousSessions, eq(previousSessions.id, disputes.previousSessionId))
    .where(
      and(
        eq(disputes.productId, productId),
        isWithin(sessions.openedAt, range),
        isNull(disputes.resolvedAt),
        or(isNull(ruling), eq(ruling, "loss")),
      ),
    );
  return rows.map(({ figures, ...dispute }) => ({
    ...dispute,
    missingQty: getMissingQty(figures),
  }));
}

export async function buildTraceSummary(
  { database, timelines }: FastifyInstance,
  query: TraceQuery,
): Promise<TraceSummary> {
  const { id: productId } = await getProduct(database, query.productId);
  const scope = createReportScope(query, (await getSettings(database)).timeZone);
  const [opening, closing, firstCount, movementSums, [sales], losses] = await Promise.all([
    getPositionBefore(timelines, productId, scope.range.start),
    getPositionBefore(timelines, productId, scope.range.end),
    sumFirstCounts(database, timelines, productId, scope.range),
    sumMovementsByProduct(database, scope, productId),
    sumSalesByProduct(database, scope, productId),
    listLosses(database, productId, scope.range),
  ]);
  const { received, returned } = buildMovementTotals(movementSums);
  return {
    opening: opening.qty,
    firstCount,
    received,
    returned,
    sold: sales?.sold ?? 0,
    soldByEarlierSession: opening.soldLaterQty,
    soldAfterRange: closing.soldLaterQty,
    lost: sumBy(losses, (loss) => (loss.ruling ? loss.missingQty : 0)),
    disputed: sumBy(losses, (loss) => (loss.ruling ? 0 : loss.missingQty)),
    closing: closing.qty,
    soldValue: sales?.soldValue ?? 0,
    lossCount: losses.length,
    largestLosses: selectLargestLosses(losses),
  };
}
