import type { Ledger, Section } from "@fournil/domain";
import type { Queryable, Transaction } from "../db/connection";
import { listProducts } from "../products/queries";
import * as queries from "./record-queries";

/** The ordinal of the last session opened by `timestamp` (by default, ever), or 0. */
export async function findOrdinalAt(
  database: Queryable,
  section: Section,
  timestamp: string = "infinity",
): Promise<number> {
  const [session] = await queries.selectLastOrdinal(database, { section, end: timestamp });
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
  const sessions = await queries.selectSessions(transaction, {
    section,
    first: firstOrdinal - 1,
    last: lastOrdinal + 1,
  });
  const sessionBefore = sessions.find((session) => session.ordinal < firstOrdinal);
  const sessionAfter = sessions.find((session) => session.ordinal > lastOrdinal);
  const filter = {
    section,
    sessionIds: sessions.map((session) => session.id),
    start: sessionBefore?.cutOffAt ?? "-infinity",
    end: sessionAfter?.openedAt ?? "infinity",
  };
  return {
    section,
    includesFirstSession: !sessionBefore,
    includesLatestSession: !sessionAfter,
    sessions,
    products: await listProducts(transaction),
    priceChanges: await queries.selectPriceChanges(transaction, filter),
    movementBatches: await queries.selectMovementBatches(transaction, filter),
    counts: await queries.selectCounts(transaction, filter),
    payments: await queries.selectPayments(transaction, filter),
    handovers: await queries.selectHandovers(transaction, filter),
    disputes: await queries.selectDisputes(transaction, filter),
    deliveryQueries: await queries.selectDeliveryQueries(transaction, filter),
    corrections: await queries.selectCorrections(transaction, filter),
    excuses: await queries.selectExcuses(transaction, filter),
    resultChanges: await queries.selectResultChanges(transaction, filter),
  };
}
