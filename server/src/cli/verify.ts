import {
  formatShortSeal,
  getShopTime,
  LIMITS,
  type ClosedSession,
  type SealMismatch,
  type Verification,
} from "@fournil/domain";
import { readSnapshot, type Database } from "../db/connection";
import { verifySealPage } from "../seals/verification";
import { getSettings } from "../shop/queries";
import { listStaff } from "../users/queries";
import type { CliContext } from "./command";

const MISMATCH_MESSAGES: Record<SealMismatch["reason"], string> = {
  altered: "This closed session no longer matches its seal",
  deleted: "This closed session was deleted",
  seal_missing: "This closed session has no seal",
  previous_deleted: "The session closed just before this one was deleted",
};

async function formatSession(database: Database, session: ClosedSession): Promise<string> {
  const { timeZone } = await getSettings(database);
  const seller = (await listStaff(database)).find(({ id }) => id === session.sellerId);
  function formatTime(timestamp: string): string {
    const { day, time } = getShopTime(timestamp, timeZone);
    return `${day} ${time}`;
  }
  const parts = [
    seller?.name,
    session.section,
    session.openedAt && `opened ${formatTime(session.openedAt)}`,
    session.closedAt && `closed ${formatTime(session.closedAt)}`,
    `id ${session.id}`,
  ];
  return parts.filter(Boolean).join(", ");
}

async function verifyAllPages(database: Database): Promise<Verification> {
  let cursor = 0;
  while (true) {
    const page = await readSnapshot(database, (snapshot) =>
      verifySealPage(snapshot, { cursor, limit: LIMITS.pageSize }),
    );
    if (page.nextCursor === null) return page;
    console.log(`Verified ${page.verifiedCount} of ${page.totalCount}`);
    cursor = page.nextCursor;
  }
}

export async function runVerify({ database }: CliContext): Promise<void> {
  const { verifiedCount, lastVerified, mismatch } = await verifyAllPages(database);
  if (mismatch) {
    const description = await formatSession(database, mismatch.session);
    throw new Error(`${MISMATCH_MESSAGES[mismatch.reason]}: ${description}`);
  }
  console.log(`Every closed session matches its seal (${verifiedCount} verified).`);
  if (lastVerified) {
    const description = await formatSession(database, lastVerified.session);
    console.log(`Latest seal: ${formatShortSeal(lastVerified.seal)} (${description})`);
  }
}
