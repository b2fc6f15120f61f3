import type { MovementLine, QuantityLine } from "@fournil/domain";
import {
  and,
  between,
  desc,
  eq,
  getTableColumns,
  getTableName,
  gt,
  lte,
  sql,
  type SQL,
} from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { definePreparedQuery, type QueryRunner } from "../db/prepared";
import * as tables from "../db/schema";

const { counts, handovers, movementBatches, payments, priceChanges, sessions } = tables;
const { corrections, deliveryQueries, disputes, excuses, resultChanges } = tables;
const { netQty: _netQty, ...batchColumns } = getTableColumns(movementBatches);
const { referenceKey: _referenceKey, ...paymentColumns } = getTableColumns(payments);

const section = sql.placeholder("section");
const start = sql.placeholder("start");
const end = sql.placeholder("end");

const countLinesJson = sql<QuantityLine[]>`(
  select coalesce(json_agg(line), '[]') from (
    select product_id as "productId", qty from count_lines where count_id = counts.id
  ) line)`;

const movementLinesJson = sql<MovementLine[]>`(
  select coalesce(json_agg(line), '[]') from (
    select id, product_id as "productId", qty, reverses_id as "reversesId", source_id as "sourceId"
    from movements where batch_id = movement_batches.id order by line_index
  ) line)`;

function isInSessionIds(column: PgColumn): SQL {
  return sql`${column} = any(${sql.placeholder("sessionIds")})`;
}

export const selectLastOrdinal = definePreparedQuery("select_last_ordinal", (database) =>
  database
    .select({ ordinal: sessions.ordinal })
    .from(sessions)
    .where(and(eq(sessions.section, section), lte(sessions.openedAt, end)))
    .orderBy(desc(sessions.openedAt))
    .limit(1),
);

export const selectSessions = definePreparedQuery("select_sessions", (database) => {
  const isInWindow = between(sessions.ordinal, sql.placeholder("first"), sql.placeholder("last"));
  return database
    .select()
    .from(sessions)
    .where(and(eq(sessions.section, section), isInWindow))
    .orderBy(sessions.ordinal);
});

export const selectPriceChanges = definePreparedQuery("select_price_changes", (database) =>
  database
    .select()
    .from(priceChanges)
    .where(gt(priceChanges.createdAt, start))
    .orderBy(priceChanges.createdAt),
);

export const selectMovementBatches = definePreparedQuery("select_movement_batches", (database) => {
  const { occurredAt, createdAt } = movementBatches;
  return database
    .select({ ...batchColumns, lines: movementLinesJson })
    .from(movementBatches)
    .where(and(eq(movementBatches.section, section), gt(occurredAt, start), lte(occurredAt, end)))
    .orderBy(createdAt);
});

export const selectCounts = definePreparedQuery("select_counts", (database) =>
  database
    .select({ ...getTableColumns(counts), lines: countLinesJson })
    .from(counts)
    .where(isInSessionIds(counts.sessionId))
    .orderBy(counts.createdAt),
);

export const selectPayments = definePreparedQuery("select_payments", (database) =>
  database
    .select(paymentColumns)
    .from(payments)
    .where(isInSessionIds(payments.sessionId))
    .orderBy(payments.createdAt),
);

export const selectHandovers = definePreparedQuery("select_handovers", (database) =>
  database
    .select()
    .from(handovers)
    .where(isInSessionIds(handovers.fromSessionId))
    .orderBy(handovers.outgoingConfirmedAt),
);

type ReviewTable =
  | typeof disputes
  | typeof deliveryQueries
  | typeof corrections
  | typeof excuses
  | typeof resultChanges;

function defineReviewQuery<Table extends ReviewTable>(
  table: Table,
): QueryRunner<Table["$inferSelect"][]> {
  return definePreparedQuery(`select_${getTableName(table)}`, (database) =>
    database
      .select()
      .from<ReviewTable>(table)
      .where(isInSessionIds(table.sessionId))
      .orderBy(table.createdAt, table.id),
  );
}

export const selectDisputes = defineReviewQuery(disputes);
export const selectDeliveryQueries = defineReviewQuery(deliveryQueries);
export const selectCorrections = defineReviewQuery(corrections);
export const selectExcuses = defineReviewQuery(excuses);
export const selectResultChanges = defineReviewQuery(resultChanges);
