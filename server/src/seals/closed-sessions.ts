import type { ClosedSession, SealMismatch, Section } from "@fournil/domain";
import { and, eq, notExists, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Queryable } from "../db/connection";
import { auditEntries, sessions, sessionSeals } from "../db/schema";

const isClosingEntry = and(
  eq(auditEntries.entity, "review"),
  eq(auditEntries.action, "session_closed"),
);

/** Describes a session from its row or, when that was deleted, from the audit log. */
export async function describeClosedSession(
  database: Queryable,
  id: string,
): Promise<ClosedSession> {
  const { sellerId, section, openedAt, closedAt } = sessions;
  const [session] = await database
    .select({ sellerId, section, openedAt, closedAt })
    .from(sessions)
    .where(eq(sessions.id, id));
  if (session) return { id, ...session };

  const [closingEntry] = await database
    .select({
      sellerId: sql<string>`${auditEntries.after} ->> 'sellerId'`,
      section: sql<Section>`${auditEntries.after} ->> 'section'`,
      closedAt: auditEntries.at,
    })
    .from(auditEntries)
    .where(and(isClosingEntry, eq(auditEntries.sessionId, id)));
  return { id, sellerId: null, section: null, openedAt: null, closedAt: null, ...closingEntry };
}

function hasNoSeal(database: Queryable, sessionId: PgColumn): SQL {
  return notExists(
    database.select().from(sessionSeals).where(eq(sessionSeals.sessionId, sessionId)),
  );
}

/** The first session that is closed, by the audit log or by its own state, and has no seal. */
export async function findUnsealedSession(database: Queryable): Promise<SealMismatch | null> {
  const [closedInAuditLog] = await database
    .select({ id: auditEntries.sessionId })
    .from(auditEntries)
    .where(and(isClosingEntry, hasNoSeal(database, auditEntries.sessionId)))
    .orderBy(auditEntries.at)
    .limit(1);
  const [closedByState] = await database
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.state, "closed"), hasNoSeal(database, sessions.id)))
    .orderBy(sessions.closedAt)
    .limit(1);
  const id = closedInAuditLog?.id ?? closedByState?.id;
  if (!id) return null;

  const session = await describeClosedSession(database, id);
  return { reason: session.openedAt === null ? "deleted" : "seal_missing", session };
}
