import { createHash } from "node:crypto";
import { requireFound } from "@fournil/domain";
import { desc } from "drizzle-orm";
import { buildInsert, executeBulkWrites } from "../db/bulk-write";
import type { Queryable, Transaction } from "../db/connection";
import { definePreparedQuery } from "../db/prepared";
import { sessionSeals } from "../db/schema";
import { readSealedContent } from "./content";

export type SealRecord = typeof sessionSeals.$inferSelect;

/** `previous` is undefined for the first session ever closed. */
export function computeSeal(previous: SealRecord | undefined, content: string): string {
  return createHash("sha256")
    .update(previous?.seal ?? "")
    .update(content)
    .digest("hex");
}

export function getNextChainIndex(previous: SealRecord | undefined): number {
  return (previous?.chainIndex ?? 0) + 1;
}

const selectNewestSeal = definePreparedQuery("select_newest_seal", (database) =>
  database.select().from(sessionSeals).orderBy(desc(sessionSeals.chainIndex)).limit(1),
);

export async function findNewestSeal(database: Queryable): Promise<SealRecord | undefined> {
  const [newest] = await selectNewestSeal(database);
  return newest;
}

/** Chains a hash of a closed session's figures and records to the seal of the one closed before. */
export async function sealSession(transaction: Transaction, sessionId: string): Promise<void> {
  const previous = await findNewestSeal(transaction);
  const content = await readSealedContent(transaction, sessionId);
  const record = {
    sessionId,
    chainIndex: getNextChainIndex(previous),
    seal: computeSeal(previous, requireFound(content, `Session ${sessionId}`)),
  };
  await executeBulkWrites(transaction, [buildInsert(sessionSeals, [record])]);
}
