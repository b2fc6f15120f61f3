import type { Ledger, MovementLine, QuantityLine, Section } from "@fournil/domain";
import { and, between, desc, eq, getTableColumns, gt, inArray, lte, sql } from "drizzle-orm";
import type { Queryable, Transaction } from "../db/connection";
import * as tables from "../db/schema";
import { listProducts } from "../products/queries";

const { counts, handovers, movementBatches, payments, priceChanges, sessions } = tables;
const { corrections, deliveryQueries, disputes, excuses, resultChanges } = tables;
const { netQty: _netQty, ...batchColumns } = getTableColumns(movementBatches);
const { referenceKey: _referenceKey, ...paymentColumns } = getTableColumns(payments);

const countLinesJson = sql<QuantityLine[]>`(
  select coalesce(json_agg(line), '[]') from (
    select product_id as "productId", qty from count_lines where count_id = counts.id
  ) line)`;

const movementLinesJson = sql<MovementLine[]>`(
  select coalesce(json_agg(line), '[]') from (
    select id, product_id as "productId", qty, reverses_id as "reversesId", source_id as "sourceId"
    from movements where batch_id = movement_batches.id order by line_index
  ) line)`;

/** The ordinal of the last session opened by `timestamp` (by default, ever), or 0. */
export async function findOrdinalAt(
  database: Queryable,
  section: Section,
  timestamp?: string,
): Promise<number> {
  const [session] = await database
    .select({ ordinal: sessions.ordinal })
    .from(sessions)
    .where(
      and(eq(sessions.section, section), timestamp ? lte(sessions.openedAt, timestamp) : undefined),
    )
    .orderBy(desc(sessions.openedAt))
    .limit(1);
  return session?.ordinal ?? 0;
}

/**
 * Loads what the sessions `firstOrdinal` to `lastOrdinal` are derived from, which includes the
 * session on either side. `transaction` must hold the section's lock or be a snapshot.
 */
export async function loadLedger(
  transaction: Transaction,
  section: Section,
  firstOrdinal: number,
  lastOrdinal: number,
): Promise<Ledger> {
  const sessionRows = await transaction
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.section, section),
        between(sessions.ordinal, firstOrdinal - 1, lastOrdinal + 1),
      ),
    )
    .orderBy(sessions.ordinal);
  const ids = sessionRows.map((session) => session.id);
  const start = sessionRows.find((session) => session.ordinal < firstOrdinal)?.cutOffAt;
  const end = sessionRows.find((session) => session.ordinal > lastOrdinal)?.openedAt;

  return {
    section,
    products: await listProducts(transaction),
    includesFirstSession: !start,
    includesLatestSession: !end,
    sessions: sessionRows,
    priceChanges: await transaction
      .select()
      .from(priceChanges)
      .where(start ? gt(priceChanges.createdAt, start) : undefined)
      .orderBy(priceChanges.createdAt),
    movementBatches: await transaction
      .select({ ...batchColumns, lines: movementLinesJson })
      .from(movementBatches)
      .where(
        and(
          eq(movementBatches.section, section),
          start ? gt(movementBatches.occurredAt, start) : undefined,
          end ? lte(movementBatches.occurredAt, end) : undefined,
        ),
      )
      .orderBy(movementBatches.createdAt),
    counts: await transaction
      .select({ ...getTableColumns(counts), lines: countLinesJson })
      .from(counts)
      .where(inArray(counts.sessionId, ids))
      .orderBy(counts.createdAt),
    payments: await transaction
      .select(paymentColumns)
      .from(payments)
      .where(inArray(payments.sessionId, ids))
      .orderBy(payments.createdAt),
    handovers: await transaction
      .select()
      .from(handovers)
      .where(inArray(handovers.fromSessionId, ids))
      .orderBy(handovers.outgoingConfirmedAt),
    disputes: await transaction
      .select()
      .from(disputes)
      .where(inArray(disputes.sessionId, ids))
      .orderBy(disputes.createdAt, disputes.id),
    deliveryQueries: await transaction
      .select()
      .from(deliveryQueries)
      .where(inArray(deliveryQueries.sessionId, ids))
      .orderBy(deliveryQueries.createdAt),
    corrections: await transaction
      .select()
      .from(corrections)
      .where(inArray(corrections.sessionId, ids))
      .orderBy(corrections.createdAt),
    excuses: await transaction
      .select()
      .from(excuses)
      .where(inArray(excuses.sessionId, ids))
      .orderBy(excuses.createdAt),
    resultChanges: await transaction
      .select()
      .from(resultChanges)
      .where(inArray(resultChanges.sessionId, ids))
      .orderBy(resultChanges.createdAt),
  };
}
