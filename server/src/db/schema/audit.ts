import type { AuditAction, AuditEntity } from "@fournil/domain";
import { bigint, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { isoTimestamp } from "./columns";

export const auditEntries = pgTable(
  "audit_entries",
  {
    id: bigint("id", { mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid("user_id").references(() => users.id),
    deviceId: text("device_id"),
    action: text("action").$type<AuditAction>().notNull(),
    entity: text("entity").$type<AuditEntity>().notNull(),
    entityId: uuid("entity_id"),
    sessionId: uuid("session_id"),
    at: isoTimestamp("at").notNull(),
    before: jsonb("before").$type<Record<string, unknown>>(),
    after: jsonb("after").$type<Record<string, unknown>>(),
  },
  (table) => [
    index().on(table.at, table.id),
    index().on(table.userId, table.at, table.id),
    index().on(table.entity, table.at, table.id),
    index().on(table.sessionId),
  ],
);

/** One row for each client-made id that was accepted, so that a repeat changes nothing. */
export const acceptedWrites = pgTable("accepted_writes", {
  id: uuid("id").primaryKey(),
  contentHash: text("content_hash").notNull(),
  occurredAt: isoTimestamp("occurred_at").notNull(),
});
