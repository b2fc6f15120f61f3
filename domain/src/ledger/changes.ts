import { indexBy } from "../collections";
import type { Section } from "../constants";
import type { Ledger, Product } from "../schemas";

const RECORD_COLLECTIONS = [
  "sessions",
  "counts",
  "movementBatches",
  "payments",
  "handovers",
  "disputes",
  "deliveryQueries",
  "corrections",
  "excuses",
  "resultChanges",
] as const;

export type LedgerRecords = Pick<Ledger, (typeof RECORD_COLLECTIONS)[number]>;

/** Records to add to a ledger. A record replaces the one that has its id. */
export type LedgerChanges = Partial<LedgerRecords>;

export function createEmptyLedger(section: Section, products: Product[] = []): Ledger {
  return {
    section,
    includesFirstSession: true,
    includesLatestSession: true,
    products,
    priceChanges: [],
    sessions: [],
    counts: [],
    movementBatches: [],
    payments: [],
    handovers: [],
    disputes: [],
    deliveryQueries: [],
    corrections: [],
    excuses: [],
    resultChanges: [],
  };
}

/** Applies `changes` to a ledger, or merges them into other changes. */
export function applyChanges<T extends LedgerChanges>(base: T, changes: LedgerChanges): T {
  let result = base;
  for (const collection of RECORD_COLLECTIONS) {
    const changedRecords = changes[collection];
    if (!changedRecords?.length) continue;
    const records = [...(base[collection] ?? []), ...changedRecords];
    result = { ...result, [collection]: [...indexBy(records, (record) => record.id).values()] };
  }
  return result;
}

export function listRecordIds(ledger: Ledger): Set<string> {
  return new Set(RECORD_COLLECTIONS.flatMap((name) => ledger[name].map((record) => record.id)));
}

export function filterBySession<T extends { sessionId: string }>(
  records: T[],
  sessionId: string,
): T[] {
  return records.filter((record) => record.sessionId === sessionId);
}

/** Flags the payments or excuses that a later entry replaces. */
export function markVoided<T extends { id: string; replacesId: string | null }>(
  records: T[],
): (T & { isVoided: boolean })[] {
  const replacedIds = new Set(records.map((record) => record.replacesId));
  return records.map((record) => ({ ...record, isVoided: replacedIds.has(record.id) }));
}
