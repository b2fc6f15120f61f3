import type { SessionLine, SessionTotals, WarningCode } from "@fournil/domain";
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { isoTimestamp, sectionEnum } from "./columns";
import { sessions } from "./sessions";

const sessionKeyColumn = uuid("session_id")
  .primaryKey()
  .references(() => sessions.id);

/** The domain's totals of each session, rewritten with every change to it, for lists and reports. */
export const sessionTotals = pgTable(
  "session_totals",
  {
    sessionId: sessionKeyColumn,
    section: sectionEnum("section").notNull(),
    sellerId: uuid("seller_id").notNull(),
    openedAt: isoTimestamp("opened_at").notNull(),
    isOpen: boolean("is_open").notNull(),
    soldQty: bigint("sold_qty", { mode: "number" }).notNull(),
    expected: bigint("expected", { mode: "number" }).notNull(),
    collected: bigint("collected", { mode: "number" }).notNull(),
    shortfall: bigint("shortfall", { mode: "number" }).notNull(),
    surplus: bigint("surplus", { mode: "number" }).notNull(),
    excused: bigint("excused", { mode: "number" }).notNull(),
    remainingShortfall: bigint("remaining_shortfall", { mode: "number" }).notNull(),
    shortfallRate: doublePrecision("shortfall_rate").notNull(),
    collectedByMethod: jsonb("collected_by_method")
      .$type<SessionTotals["collectedByMethod"]>()
      .notNull(),
    warningCodes: jsonb("warning_codes").$type<WarningCode[]>().notNull(),
  },
  (table) => [index().on(table.openedAt)],
);

/** What each session sold, as parallel arrays by product, rewritten with its totals. */
export const sessionSales = pgTable("session_sales", {
  sessionId: sessionKeyColumn,
  productIds: uuid("product_ids").array().notNull(),
  soldQuantities: bigint("sold_quantities", { mode: "number" }).array().notNull(),
  soldValues: bigint("sold_values", { mode: "number" }).array().notNull(),
});

/** The domain's lines of a session as it was last validated. Closing freezes them. */
export const sessionLines = pgTable("session_lines", {
  sessionId: sessionKeyColumn,
  lines: json("lines").$type<SessionLine[]>().notNull(),
});

export const sessionSeals = pgTable("session_seals", {
  sessionId: sessionKeyColumn,
  chainIndex: integer("chain_index").notNull().unique(),
  seal: text("seal").notNull(),
});
