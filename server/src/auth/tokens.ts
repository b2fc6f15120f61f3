import { createHash, randomBytes } from "node:crypto";
import {
  addMilliseconds,
  MILLISECONDS_PER_DAY,
  type Account,
  type SignInResponse,
} from "@fournil/domain";
import { and, eq, gt, lte, ne, sql } from "drizzle-orm";
import type { Queryable } from "../db/connection";
import { definePreparedQuery } from "../db/prepared";
import { tokens, users } from "../db/schema";
import { accountColumns } from "../users/queries";

const TOKEN_LIFETIME_MS = 14 * MILLISECONDS_PER_DAY;

export type Credentials = { actor: Account; tokenHash: string; expiresAt: string };

function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64");
}

const selectCredentials = definePreparedQuery("select_credentials", (database) =>
  database
    .select({ actor: accountColumns, tokenHash: tokens.tokenHash, expiresAt: tokens.expiresAt })
    .from(tokens)
    .innerJoin(users, and(eq(users.id, tokens.userId), eq(users.active, true)))
    .where(
      and(
        eq(tokens.tokenHash, sql.placeholder("tokenHash")),
        gt(tokens.expiresAt, sql.placeholder("now")),
      ),
    ),
);

export async function verifyToken(
  database: Queryable,
  token: string,
  now: string,
): Promise<Credentials | null> {
  const [credentials] = await selectCredentials(database, { tokenHash: hashToken(token), now });
  return credentials ?? null;
}

const insertToken = definePreparedQuery("insert_token", (database) =>
  database.insert(tokens).values({
    tokenHash: sql.placeholder("tokenHash"),
    userId: sql.placeholder("userId"),
    expiresAt: sql.placeholder("expiresAt"),
  }),
);

export async function issueToken(
  database: Queryable,
  user: Account,
  now: string,
): Promise<SignInResponse> {
  const token = randomBytes(32).toString("base64url");
  const expiresAt = addMilliseconds(now, TOKEN_LIFETIME_MS);
  await insertToken(database, { tokenHash: hashToken(token), userId: user.id, expiresAt });
  return { token, role: user.role, user };
}

export async function deleteExpiredTokens(
  database: Queryable,
  userId: string,
  now: string,
): Promise<void> {
  await database.delete(tokens).where(and(eq(tokens.userId, userId), lte(tokens.expiresAt, now)));
}

export async function revokeToken(database: Queryable, tokenHash: string): Promise<void> {
  await database.delete(tokens).where(eq(tokens.tokenHash, tokenHash));
}

export async function revokeUserTokens(
  database: Queryable,
  userId: string,
  keptTokenHash = "",
): Promise<void> {
  await database
    .delete(tokens)
    .where(and(eq(tokens.userId, userId), ne(tokens.tokenHash, keptTokenHash)));
}
