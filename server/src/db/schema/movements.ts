import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { deviceWriteColumns } from "./accounts";
import { movementTypeEnum, returnReasonEnum, sectionEnum } from "./columns";
import { sessions } from "./sessions";

/** A receipt or return has no session_id: `occurred_at` decides which session or gap it is in. */
export const movementBatches = pgTable(
  "movement_batches",
  {
    ...deviceWriteColumns,
    type: movementTypeEnum("type").notNull(),
    section: sectionEnum("section").notNull(),
    isReversal: boolean("is_reversal").notNull(),
    sessionId: uuid("session_id").references(() => sessions.id),
    reason: returnReasonEnum("reason"),
    note: text("note"),
    /** The sum of the lines, negative for a reversal, so that totals need not read the lines. */
    netQty: integer("net_qty").notNull(),
  },
  (table) => [
    index().on(table.section, table.occurredAt),
    index()
      .on(table.sessionId)
      .where(sql`${table.sessionId} is not null`),
    check(
      "movement_batches_assignment_session",
      sql`(${table.type} = 'assignment') = (${table.sessionId} is not null)`,
    ),
  ],
);

export const movements = pgTable(
  "movements",
  {
    id: uuid("id").primaryKey(),
    // A trigger checks batch_id and product_id once a statement. Foreign keys would check each row.
    batchId: uuid("batch_id").notNull(),
    lineIndex: integer("line_index").notNull(),
    productId: uuid("product_id").notNull(),
    qty: integer("qty").notNull(),
    reversesId: uuid("reverses_id"),
    sourceId: uuid("source_id"),
  },
  (table) => [
    index().on(table.batchId),
    uniqueIndex()
      .on(table.reversesId)
      .where(sql`${table.reversesId} is not null`),
    check("movements_qty", sql`${table.qty} > 0`),
  ],
);
