import {
  CLEARED_PIN_LOCK,
  countWrongPin,
  createPinError,
  DomainError,
  getActiveLockEnd,
  type Account,
} from "@fournil/domain";
import { hash, verify } from "@node-rs/argon2";
import { and, eq, or, sql } from "drizzle-orm";
import type { AuditChange } from "../audit/entries";
import type { Database, Transaction } from "../db/connection";
import { definePreparedQuery } from "../db/prepared";
import { recordChange } from "../db/record-change";
import { users } from "../db/schema";
import type { Caller, Origin } from "../http/add-route";
import { accountColumns } from "../users/queries";

type UserKey = { id: string } | { username: string };

/** Salted Argon2id with the library's defaults, which are OWASP's: 19 MiB and 2 passes. */
export function hashPin(pin: string): Promise<string> {
  return hash(pin);
}

/** The row lock makes concurrent attempts take turns, so none gets past the counter. */
const selectUserForUpdate = definePreparedQuery("select_user_for_update", (database) => {
  const { id, username, pinHash, failedAttempts, lockedUntil } = users;
  const hasKey = or(eq(id, sql.placeholder("id")), eq(username, sql.placeholder("username")));
  return database
    .select({ account: accountColumns, pinHash, failedAttempts, lockedUntil })
    .from(users)
    .where(and(hasKey, eq(users.active, true)))
    .for("no key update");
});

/** Returns the refusal instead of throwing it, because a wrong attempt must be committed. */
async function attemptPin(
  transaction: Transaction,
  userKey: UserKey,
  pin: string,
  origin: Origin,
): Promise<Account | DomainError> {
  const [user] = await selectUserForUpdate(transaction, { id: null, username: null, ...userKey });
  if (!user) {
    // Hashing keeps an unknown username as slow as a wrong PIN.
    await hashPin(pin);
    await recordChange(transaction, origin, {
      audit: [{ action: "wrong_pin_entered" }],
      events: [],
    });
    return createPinError(null);
  }

  const userFilter = eq(users.id, user.account.id);
  const activeLockEnd = getActiveLockEnd(user, origin.now);
  if (activeLockEnd) return createPinError(activeLockEnd);
  if (await verify(user.pinHash, pin)) {
    // With only a lock to release, the commit need not wait for the disk.
    if (user.failedAttempts === 0)
      await transaction.$client.query("set local synchronous_commit = off");
    else await transaction.update(users).set(CLEARED_PIN_LOCK).where(userFilter);
    return user.account;
  }

  const lock = countWrongPin(user, origin.now);
  await transaction.update(users).set(lock).where(userFilter);
  const entityId = user.account.id;
  const audit: AuditChange[] = [{ action: "wrong_pin_entered", entityId }];
  if (lock.lockedUntil)
    audit.push({ action: "account_locked", entityId, after: { lockedUntil: lock.lockedUntil } });
  await recordChange(
    transaction,
    { actor: user.account, ...origin },
    { audit, events: [{ topic: "admin" }] },
  );
  return createPinError(lock.lockedUntil);
}

/** Checks a PIN against the one counter of attempts that every PIN prompt shares. */
export async function verifyPin(
  database: Database,
  user: UserKey,
  pin: string,
  origin: Origin,
): Promise<Account> {
  const userKey = "id" in user ? { id: user.id } : user;
  const result = await database.transaction((transaction) =>
    attemptPin(transaction, userKey, pin, origin),
  );
  if (result instanceof DomainError) throw result;
  return result;
}

/** Asks the signed-in administrator for their PIN again before a sensitive step. */
export async function requireAdminPin(
  database: Database,
  caller: Caller,
  adminPin: string | undefined,
): Promise<void> {
  if (adminPin === undefined) {
    throw new DomainError("pin_required", "adminPin, the caller's PIN, is required", {
      field: "adminPin",
    });
  }
  await verifyPin(database, caller.actor, adminPin, caller);
}
