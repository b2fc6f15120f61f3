import { sql } from "drizzle-orm";
import { bigint, boolean, check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { isoTimestamp, roleEnum, sectionEnum } from "./columns";

/** One row, made by a migration. It travels with backups, so phones accept a restored server. */
export const serverIdentity = pgTable("server_identity", {
  id: uuid("id").primaryKey().defaultRandom(),
});

/** One row, made by first-run setup together with the first administrator. */
export const settings = pgTable(
  "settings",
  {
    id: integer("id").primaryKey().default(1),
    businessName: text("business_name").notNull(),
    currency: text("currency").notNull(),
    timeZone: text("time_zone").notNull(),
    pinLength: integer("pin_length").notNull(),
  },
  (table) => [check("settings_single_row", sql`${table.id} = 1`)],
);

export const users = pgTable(
  "users",
  {
    id: uuid("id").primaryKey(),
    name: text("name").notNull(),
    username: text("username").notNull().unique(),
    role: roleEnum("role").notNull(),
    section: sectionEnum("section"),
    pinHash: text("pin_hash").notNull(),
    active: boolean("active").notNull().default(true),
    failedAttempts: integer("failed_attempts").notNull().default(0),
    lockedUntil: isoTimestamp("locked_until"),
  },
  (table) => [
    check("users_seller_section", sql`(${table.role} = 'seller') = (${table.section} is not null)`),
  ],
);

export const tokens = pgTable(
  "tokens",
  {
    tokenHash: text("token_hash").primaryKey(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id),
    expiresAt: isoTimestamp("expires_at").notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const devices = pgTable("devices", {
  id: text("id").primaryKey(),
  lastSeenAt: isoTimestamp("last_seen_at").notNull(),
});

export const authorColumns = {
  id: uuid("id").primaryKey(),
  createdBy: uuid("created_by")
    .notNull()
    .references(() => users.id),
  createdAt: isoTimestamp("created_at").notNull(),
};

export const deviceWriteColumns = {
  ...authorColumns,
  occurredAt: isoTimestamp("occurred_at").notNull(),
  deviceId: text("device_id"),
  seq: bigint("seq", { mode: "number" }),
};
