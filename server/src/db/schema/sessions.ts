import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { deviceWriteColumns, users } from "./accounts";
import {
  countKindEnum,
  isoTimestamp,
  paymentMethodEnum,
  sectionEnum,
  sessionStateEnum,
} from "./columns";

/** One row a section, locked by every write to its ledger. */
export const sections = pgTable("sections", {
  id: sectionEnum("id").primaryKey(),
  revision: uuid("revision").notNull(),
  lastWriteAt: isoTimestamp("last_write_at").notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: uuid("id").primaryKey(),
    section: sectionEnum("section").notNull(),
    ordinal: integer("ordinal").notNull(),
    sellerId: uuid("seller_id")
      .notNull()
      .references(() => users.id),
    state: sessionStateEnum("state").notNull(),
    openedAt: isoTimestamp("opened_at").notNull(),
    cutOffAt: isoTimestamp("cut_off_at"),
    endedAt: isoTimestamp("ended_at"),
    validatedAt: isoTimestamp("validated_at"),
    validatedBy: uuid("validated_by").references(() => users.id),
    closedAt: isoTimestamp("closed_at"),
    closedBy: uuid("closed_by").references(() => users.id),
  },
  (table) => [
    uniqueIndex("sessions_one_open_per_section")
      .on(table.section)
      .where(sql`${table.state} = 'open'`),
    uniqueIndex().on(table.section, table.ordinal),
    index().on(table.section, table.cutOffAt),
    index().on(table.openedAt, table.id),
    index().on(table.section, table.openedAt, table.id),
    index().on(table.state, table.openedAt, table.id),
    index().on(table.sellerId, table.openedAt, table.id),
    check("sessions_ended_cut_off", sql`${table.state} = 'open' or ${table.cutOffAt} is not null`),
  ],
);

export const sessionIdColumn = uuid("session_id")
  .notNull()
  .references(() => sessions.id);

export const counts = pgTable(
  "counts",
  {
    ...deviceWriteColumns,
    sessionId: sessionIdColumn,
    kind: countKindEnum("kind").notNull(),
    witnessId: uuid("witness_id").references(() => users.id),
  },
  (table) => [index().on(table.sessionId)],
);

export const countLines = pgTable(
  "count_lines",
  {
    // A trigger checks both references once a statement. Foreign keys would check each row.
    countId: uuid("count_id").notNull(),
    productId: uuid("product_id").notNull(),
    qty: integer("qty").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.countId, table.productId] }),
    check("count_lines_qty", sql`${table.qty} >= 0`),
  ],
);

export const payments = pgTable(
  "payments",
  {
    ...deviceWriteColumns,
    sessionId: sessionIdColumn,
    method: paymentMethodEnum("method").notNull(),
    amount: integer("amount").notNull(),
    reference: text("reference"),
    referenceKey: text("reference_key"),
    isRepeatedReference: boolean("is_repeated_reference").notNull(),
    replacesId: uuid("replaces_id").unique(),
  },
  (table) => [
    index().on(table.sessionId),
    index().on(table.referenceKey),
    check("payments_amount", sql`${table.amount} >= 0`),
  ],
);

export const handovers = pgTable(
  "handovers",
  {
    id: uuid("id")
      .primaryKey()
      .references(() => counts.id),
    fromSessionId: uuid("from_session_id")
      .notNull()
      .references(() => sessions.id),
    toSessionId: uuid("to_session_id").references(() => sessions.id),
    signedBy: uuid("signed_by")
      .notNull()
      .references(() => users.id),
    outgoingConfirmedAt: isoTimestamp("outgoing_confirmed_at").notNull(),
    incomingConfirmedAt: isoTimestamp("incoming_confirmed_at"),
    cancelledAt: isoTimestamp("cancelled_at"),
    cancelledBy: uuid("cancelled_by").references(() => users.id),
    movedProductIds: jsonb("moved_product_ids").$type<string[]>().notNull(),
  },
  (table) => [index().on(table.fromSessionId)],
);
