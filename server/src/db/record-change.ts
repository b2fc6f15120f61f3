import type { ChangeEvent } from "@fournil/domain";
import { sql, type SQL } from "drizzle-orm";
import { createAuditRow, type AuditAuthor, type AuditChange } from "../audit/entries";
import { NOTIFICATION_CHANNEL, type Notification } from "../live/notification";
import { buildInsert } from "./bulk-write";
import type { Queryable } from "./connection";
import { auditEntries } from "./schema";

export type Change = {
  /** Bulk writes to run in the same statement, which saves a round trip for each. */
  statements?: SQL[];
  audit: AuditChange[];
  events: ChangeEvent[];
  /** Set when a token or a role has changed, so that live connections are checked again. */
  hasAccessChanged?: boolean;
};

/** Writes a change's audit entries, and notifies the other devices when its transaction commits. */
export async function recordChange(
  transaction: Queryable,
  author: AuditAuthor,
  change: Change,
): Promise<void> {
  const { statements = [], audit, events, hasAccessChanged = false } = change;
  const auditRows = audit.map((entry) => createAuditRow(author, entry));
  const writes = [...statements, ...buildInsert(auditEntries, auditRows)].map(
    (statement, index) => sql`${sql.raw(`write_${index}`)} as (${statement})`,
  );
  const notification: Notification = { events, hasAccessChanged, createdAt: author.now };
  await transaction.execute(
    sql`with ${sql.join(writes, sql`, `)} select pg_notify(${NOTIFICATION_CHANNEL}, ${JSON.stringify(notification)})`,
  );
}
