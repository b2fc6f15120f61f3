import { getTimeRange, type ParsedRouteRequest, type RouteResponse } from "@fournil/domain";
import { and, desc, eq, max } from "drizzle-orm";
import type { Queryable } from "../db/connection";
import { buildPage, isAfterCursor, isWithin } from "../db/filters";
import { auditEntries } from "../db/schema";
import { getSettings } from "../shop/queries";

export async function findNewestAuditTime(database: Queryable): Promise<string | null> {
  const [row] = await database.select({ at: max(auditEntries.at) }).from(auditEntries);
  return row?.at ?? null;
}

export async function listAuditEntries(
  database: Queryable,
  query: ParsedRouteRequest<"listAuditEntries">["query"],
): Promise<RouteResponse<"listAuditEntries">> {
  const { userId, sessionId, entity, day, cursor, limit } = query;
  const range = day && getTimeRange(day, day, (await getSettings(database)).timeZone);
  const rows = await database
    .select()
    .from(auditEntries)
    .where(
      and(
        userId ? eq(auditEntries.userId, userId) : undefined,
        sessionId ? eq(auditEntries.sessionId, sessionId) : undefined,
        entity ? eq(auditEntries.entity, entity) : undefined,
        range ? isWithin(auditEntries.at, range) : undefined,
        isAfterCursor(auditEntries.at, auditEntries.id, cursor),
      ),
    )
    .orderBy(desc(auditEntries.at), desc(auditEntries.id))
    .limit(limit + 1);
  return buildPage(rows, limit);
}
