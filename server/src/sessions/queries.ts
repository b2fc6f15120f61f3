import { requireFound, type SessionRecord } from "@fournil/domain";
import { eq, inArray, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Queryable } from "../db/connection";
import { definePreparedQuery, type QueryRunner } from "../db/prepared";
import { deliveryQueries, disputes, handovers, sessions } from "../db/schema";

const selectSession = definePreparedQuery("select_session", (database) =>
  database
    .select()
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder("id"))),
);

function defineOwnerQuery(
  name: string,
  table: PgTable & { id: PgColumn },
  sessionId: PgColumn,
): QueryRunner<SessionRecord[]> {
  return definePreparedQuery(name, (database) => {
    const reference = database
      .select({ sessionId })
      .from(table)
      .where(eq(table.id, sql.placeholder("id")));
    return database.select().from(sessions).where(inArray(sessions.id, reference));
  });
}

const OWNER_QUERIES = {
  Handover: defineOwnerQuery("select_handover_owner", handovers, handovers.fromSessionId),
  Dispute: defineOwnerQuery("select_dispute_owner", disputes, disputes.sessionId),
  "Delivery query": defineOwnerQuery(
    "select_query_owner",
    deliveryQueries,
    deliveryQueries.sessionId,
  ),
};

export async function getSessionRecord(database: Queryable, id: string): Promise<SessionRecord> {
  const [session] = await selectSession(database, { id });
  return requireFound(session, `Session ${id}`);
}

/** The session that a handover leaves, or that a dispute or delivery query is stored with. */
export async function getOwningSession(
  database: Queryable,
  recordType: keyof typeof OWNER_QUERIES,
  id: string,
): Promise<SessionRecord> {
  const [session] = await OWNER_QUERIES[recordType](database, { id });
  return requireFound(session, `${recordType} ${id}`);
}
