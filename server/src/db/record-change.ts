import type { ChangeEvent } from "@fournil/domain";
import { createAuditRow, type AuditAuthor, type AuditChange } from "../audit/entries";
import { NOTIFICATION_CHANNEL, type Notification } from "../live/notification";
import { buildInsert, executeBulkWrites, type BulkWrite } from "./bulk-write";
import type { Queryable } from "./connection";
import { auditEntries } from "./schema";

export type Change = {
  /** Rows to write in the same statement. */
  writes?: BulkWrite[];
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
  const { writes = [], audit, events, hasAccessChanged = false } = change;
  const auditRows = audit.map((entry) => createAuditRow(author, entry));
  const notification: Notification = { events, hasAccessChanged, createdAt: author.now };
  await executeBulkWrites(transaction, [...writes, buildInsert(auditEntries, auditRows)], {
    text: "select pg_notify($1, $2)",
    values: [NOTIFICATION_CHANNEL, JSON.stringify(notification)],
  });
}
