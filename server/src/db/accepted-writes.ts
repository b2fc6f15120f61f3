import { createHash } from "node:crypto";
import { compareStrings, DomainError } from "@fournil/domain";
import { eq, sql } from "drizzle-orm";
import type { Transaction } from "./connection";
import { definePreparedQuery } from "./prepared";
import { acceptedWrites } from "./schema";

const FIELDS_OUTSIDE_CONTENT = ["pin", "adminPin", "deviceId", "seq", "recordedAt", "sentAt"];

export type IdentifiedRequest = { routeName: string; params?: object; body: { id: string } };

export type WriteClaim = { isRepeat: boolean; occurredAt: string };

const insertClaim = definePreparedQuery("insert_claim", (database) =>
  database
    .insert(acceptedWrites)
    .values({
      id: sql.placeholder("id"),
      contentHash: sql.placeholder("contentHash"),
      occurredAt: sql.placeholder("occurredAt"),
    })
    .onConflictDoNothing(),
);

function hashContent({ routeName, params, body }: IdentifiedRequest): string {
  const content = Object.entries(body)
    .filter(([key, value]) => !FIELDS_OUTSIDE_CONTENT.includes(key) && value !== null)
    .sort(([left], [right]) => compareStrings(left, right));
  return createHash("sha256")
    .update(JSON.stringify([routeName, params, content]))
    .digest("base64");
}

/**
 * Claims a request's `id` for its content. A repeat gets the `occurredAt` of the first acceptance.
 * The claim is part of the transaction, so a refused write can be sent again.
 */
export async function claimWrite(
  transaction: Transaction,
  request: IdentifiedRequest,
  occurredAt: string,
): Promise<WriteClaim> {
  const { id } = request.body;
  const contentHash = hashContent(request);
  const { rowCount } = await insertClaim(transaction, { id, contentHash, occurredAt });
  if (rowCount === 1) return { isRepeat: false, occurredAt };

  const [accepted] = await transaction
    .select()
    .from(acceptedWrites)
    .where(eq(acceptedWrites.id, id));
  if (accepted?.contentHash !== contentHash) {
    throw new DomainError("duplicate", `id ${id} was already used with other content`);
  }
  return { isRepeat: true, occurredAt: accepted.occurredAt };
}
