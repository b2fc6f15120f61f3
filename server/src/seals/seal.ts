import { createHash } from "node:crypto";
import { desc, eq } from "drizzle-orm";
import type { Transaction } from "../db/connection";
import { sessionLines, sessionSeals, sessionTotals } from "../db/schema";

/** Chains a hash of a closed session's figures to the seal of the session closed before it. */
export async function sealSession(transaction: Transaction, sessionId: string): Promise<void> {
  const [previous] = await transaction
    .select()
    .from(sessionSeals)
    .orderBy(desc(sessionSeals.chainIndex))
    .limit(1);
  const figures = await transaction
    .select()
    .from(sessionTotals)
    .innerJoin(sessionLines, eq(sessionLines.sessionId, sessionTotals.sessionId))
    .where(eq(sessionTotals.sessionId, sessionId));
  const seal = createHash("sha256")
    .update(JSON.stringify([previous?.seal, figures]))
    .digest("hex");
  await transaction
    .insert(sessionSeals)
    .values({ sessionId, chainIndex: (previous?.chainIndex ?? 0) + 1, seal });
}
