import type { SealMismatch, Verification } from "@fournil/domain";
import { eq, gt } from "drizzle-orm";
import type { Transaction } from "../db/connection";
import { sessionSeals } from "../db/schema";
import { describeClosedSession, findUnsealedSession } from "./closed-sessions";
import { readSealedContent } from "./content";
import { computeSeal, findNewestSeal, getNextChainIndex, type SealRecord } from "./seal";

/** A page ends early after this long, so that a slow server stays within the request timeout. */
const PAGE_DURATION_MS = 1_000;

async function findMismatch(
  snapshot: Transaction,
  record: SealRecord,
  previous: SealRecord | undefined,
): Promise<SealMismatch | null> {
  async function describeMismatch(reason: SealMismatch["reason"]): Promise<SealMismatch> {
    return { reason, session: await describeClosedSession(snapshot, record.sessionId) };
  }

  if (record.chainIndex !== getNextChainIndex(previous)) {
    return (await findUnsealedSession(snapshot)) ?? describeMismatch("previous_deleted");
  }
  const content = await readSealedContent(snapshot, record.sessionId);
  if (content === null) return describeMismatch("deleted");
  return computeSeal(previous, content) === record.seal ? null : describeMismatch("altered");
}

/** Recomputes up to `limit` seals after the chain index `cursor`, and stops at a mismatch. */
export async function verifySealPage(
  snapshot: Transaction,
  { cursor, limit }: { cursor: number; limit: number },
): Promise<Verification> {
  const deadline = performance.now() + PAGE_DURATION_MS;
  const { chainIndex } = sessionSeals;
  let [previous] = await snapshot.select().from(sessionSeals).where(eq(chainIndex, cursor));
  const records = await snapshot
    .select()
    .from(sessionSeals)
    .where(gt(chainIndex, cursor))
    .orderBy(chainIndex)
    .limit(limit);

  let mismatch: SealMismatch | null = null;
  for (const record of records) {
    mismatch = await findMismatch(snapshot, record, previous);
    if (mismatch) break;
    previous = record;
    if (performance.now() > deadline) break;
  }

  const verifiedCount = previous?.chainIndex ?? 0;
  const totalCount = (await findNewestSeal(snapshot))?.chainIndex ?? 0;
  const hasNextPage = !mismatch && verifiedCount < totalCount;
  // Removing the newest seals leaves a valid chain, so its end needs a check of its own.
  if (!hasNextPage) mismatch ??= await findUnsealedSession(snapshot);
  return {
    verifiedCount,
    totalCount,
    lastVerified: previous
      ? { seal: previous.seal, session: await describeClosedSession(snapshot, previous.sessionId) }
      : null,
    mismatch,
    nextCursor: hasNextPage ? verifiedCount : null,
  };
}
