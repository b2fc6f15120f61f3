import {
  computeStock,
  findOpenSpan,
  SECTIONS,
  type PendingDecisions,
  type PendingItems,
  type Timeline,
} from "@fournil/domain";
import { and, eq, inArray, isNull } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import type { Queryable } from "../db/connection";
import { deliveryQueries, disputes, refusedEntries, sessions } from "../db/schema";
import { listRefusedEntries } from "../review/refused-entries";
import { listUsers } from "../users/queries";

type SessionItem = { sessionId: string };

/** `items` must be oldest first. */
function summarizeItems(items: SessionItem[]): PendingItems {
  return items[0] ? { count: items.length, sessionId: items[0].sessionId } : null;
}

function listUnruledDisputes(database: Queryable): Promise<SessionItem[]> {
  return database
    .select({ sessionId: disputes.sessionId })
    .from(disputes)
    .where(and(isNull(disputes.ruling), isNull(disputes.resolvedAt)))
    .orderBy(disputes.createdAt);
}

function listUnansweredQueries(database: Queryable): Promise<SessionItem[]> {
  // An unanswered query blocks validation, so the filter on `state` only narrows the scan.
  return database
    .select({ sessionId: deliveryQueries.sessionId })
    .from(sessions)
    .innerJoin(deliveryQueries, eq(deliveryQueries.sessionId, sessions.id))
    .where(and(inArray(sessions.state, ["open", "handed_over"]), isNull(deliveryQueries.answer)))
    .orderBy(deliveryQueries.createdAt);
}

function listUnassignedStock(timeline: Timeline): PendingDecisions["unassignedStock"] {
  const stock = computeStock(timeline);
  const lines = stock.lines
    .filter((line) => line.unassignedQty > 0)
    .map((line) => ({ productId: line.productId, qty: line.unassignedQty }));
  return lines.length > 0 ? [{ section: stock.section, lines }] : [];
}

function listAwaitedQuickCounts(timeline: Timeline): PendingDecisions["awaitedQuickCounts"] {
  const span = findOpenSpan(timeline);
  // No quick count is taken once the outgoing count is signed.
  if (!span || span.outgoingCount) return [];
  const { id: sessionId, sellerId } = span.session;
  const productIds = span.lines
    .filter((line) => line.awaitsQuickCount)
    .map((line) => line.productId);
  return productIds.length > 0 ? [{ sessionId, sellerId, productIds }] : [];
}

export async function getPendingDecisions(
  { database, timelines }: FastifyInstance,
  now: string,
): Promise<PendingDecisions> {
  const sectionTimelines = await Promise.all(
    SECTIONS.map((section) => timelines.read({ section })),
  );
  const undismissedEntries = await listRefusedEntries(database, isNull(refusedEntries.dismissedAt));
  const users = await listUsers(database, now);
  return {
    disputes: summarizeItems(await listUnruledDisputes(database)),
    deliveryQueries: summarizeItems(await listUnansweredQueries(database)),
    refusedEntries: summarizeItems(undismissedEntries),
    handedOverSessionCount: await database.$count(sessions, eq(sessions.state, "handed_over")),
    validatedSessionCount: await database.$count(sessions, eq(sessions.state, "validated")),
    unassignedStock: sectionTimelines.flatMap(listUnassignedStock),
    awaitedQuickCounts: sectionTimelines.flatMap(listAwaitedQuickCounts),
    lockedUsers: users.flatMap(({ id, lockedUntil }) => (lockedUntil ? { id, lockedUntil } : [])),
  };
}
