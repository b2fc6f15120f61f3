import type { QuantityLine, RefusedEntry } from "@fournil/domain";
import { sql } from "drizzle-orm";
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { authorColumns, users } from "./accounts";
import {
  correctedFieldEnum,
  excuseReasonEnum,
  isoTimestamp,
  queryAnswerEnum,
  resultChangeCauseEnum,
  rulingEnum,
} from "./columns";
import { movements } from "./movements";
import { productIdColumn } from "./products";
import { sessionIdColumn, sessions } from "./sessions";

export const disputes = pgTable(
  "disputes",
  {
    id: uuid("id").primaryKey(),
    sessionId: sessionIdColumn,
    previousSessionId: uuid("previous_session_id")
      .notNull()
      .references(() => sessions.id),
    productId: productIdColumn,
    outgoingQty: integer("outgoing_qty").notNull(),
    gapReturnedQty: integer("gap_returned_qty").notNull(),
    incomingQty: integer("incoming_qty").notNull(),
    createdAt: isoTimestamp("created_at").notNull(),
    ruling: rulingEnum("ruling"),
    note: text("note"),
    ruledBy: uuid("ruled_by").references(() => users.id),
    ruledAt: isoTimestamp("ruled_at"),
    resolvedAt: isoTimestamp("resolved_at"),
  },
  (table) => [
    uniqueIndex().on(table.sessionId, table.productId),
    index().on(table.previousSessionId),
    index("disputes_unruled")
      .on(table.createdAt)
      .where(sql`${table.ruling} is null and ${table.resolvedAt} is null`),
  ],
);

export const deliveryQueries = pgTable(
  "delivery_queries",
  {
    ...authorColumns,
    sessionId: sessionIdColumn,
    movementId: uuid("movement_id")
      .notNull()
      .references(() => movements.id),
    productId: productIdColumn,
    bookedQty: integer("booked_qty").notNull(),
    claimedQty: integer("claimed_qty").notNull(),
    note: text("note"),
    answer: queryAnswerEnum("answer"),
    answerNote: text("answer_note"),
    answeredBy: uuid("answered_by").references(() => users.id),
    answeredAt: isoTimestamp("answered_at"),
  },
  (table) => [index().on(table.sessionId)],
);

export const corrections = pgTable(
  "corrections",
  {
    ...authorColumns,
    sessionId: sessionIdColumn,
    productId: productIdColumn,
    field: correctedFieldEnum("field").notNull(),
    previousValue: integer("previous_value").notNull(),
    value: integer("value").notNull(),
    note: text("note").notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

export const excuses = pgTable(
  "excuses",
  {
    ...authorColumns,
    sessionId: sessionIdColumn,
    amount: integer("amount").notNull(),
    reason: excuseReasonEnum("reason").notNull(),
    note: text("note"),
    replacesId: uuid("replaces_id").unique(),
  },
  (table) => [index().on(table.sessionId)],
);

export const resultChanges = pgTable(
  "result_changes",
  {
    ...authorColumns,
    sessionId: sessionIdColumn,
    cause: resultChangeCauseEnum("cause").notNull(),
    note: text("note"),
    productIds: jsonb("product_ids").$type<string[]>().notNull(),
    expectedDelta: bigint("expected_delta", { mode: "number" }).notNull(),
    collectedDelta: bigint("collected_delta", { mode: "number" }).notNull(),
    excusedDelta: bigint("excused_delta", { mode: "number" }).notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

/** A write that its session refused, kept so that the administrator sees it beside the session. */
export const refusedEntries = pgTable(
  "refused_entries",
  {
    ...authorColumns,
    sessionId: sessionIdColumn,
    type: text("type").$type<RefusedEntry["type"]>().notNull(),
    code: text("code").$type<RefusedEntry["code"]>().notNull(),
    lines: jsonb("lines").$type<QuantityLine[]>().notNull(),
    amount: integer("amount"),
    occurredAt: isoTimestamp("occurred_at").notNull(),
    dismissedAt: isoTimestamp("dismissed_at"),
  },
  (table) => [
    index().on(table.sessionId),
    index("refused_entries_undismissed")
      .on(table.createdAt)
      .where(sql`${table.dismissedAt} is null`),
  ],
);
