import { requireFound, type SessionRecord } from "@fournil/domain";
import { eq, inArray } from "drizzle-orm";
import type { Queryable } from "../db/connection";
import { deliveryQueries, disputes, handovers, sessions } from "../db/schema";

const SESSION_REFERENCES = {
  Handover: { table: handovers, sessionId: handovers.fromSessionId },
  Dispute: { table: disputes, sessionId: disputes.sessionId },
  "Delivery query": { table: deliveryQueries, sessionId: deliveryQueries.sessionId },
};

export async function getSessionRecord(
  database: Queryable,
  sessionId: string,
): Promise<SessionRecord> {
  const [session] = await database.select().from(sessions).where(eq(sessions.id, sessionId));
  return requireFound(session, `Session ${sessionId}`);
}

/** The session that a handover leaves, or that a dispute or delivery query is stored with. */
export async function getOwningSession(
  database: Queryable,
  recordType: keyof typeof SESSION_REFERENCES,
  recordId: string,
): Promise<SessionRecord> {
  const { table, sessionId } = SESSION_REFERENCES[recordType];
  const reference = database.select({ sessionId }).from(table).where(eq(table.id, recordId));
  const [session] = await database.select().from(sessions).where(inArray(sessions.id, reference));
  return requireFound(session, `${recordType} ${recordId}`);
}
