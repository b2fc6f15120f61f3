import {
  assertAllowed,
  assertPinLength,
  assertUserChangeAllowed,
  assertUsernameFree,
  CLEARED_PIN_LOCK,
  isActiveAdmin,
  resolveUserSection,
  SECTIONS,
  type Account,
} from "@fournil/domain";
import { and, eq } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";
import type { AuditAuthor } from "../audit/entries";
import { hashPin, requireAdminPin } from "../auth/pins";
import { revokeUserTokens } from "../auth/tokens";
import { claimWrite } from "../db/accepted-writes";
import type { Database, Queryable, Transaction } from "../db/connection";
import { recordChange } from "../db/record-change";
import { sessions, users } from "../db/schema";
import type { ApiRequest } from "../http/add-route";
import { lockSections } from "../ledger/section-lock";
import { getSettings } from "../shop/queries";
import { getUser, listUsers } from "./queries";

export async function hashNewPin(database: Queryable, pin: string): Promise<string> {
  assertPinLength(pin, (await getSettings(database)).pinLength, "pin");
  return hashPin(pin);
}

/** Sets a user's PIN, lifts their lock and signs them out everywhere. */
export async function resetPin(
  transaction: Transaction,
  author: AuditAuthor,
  userId: string,
  pinHash: string,
): Promise<void> {
  await transaction
    .update(users)
    .set({ pinHash, ...CLEARED_PIN_LOCK })
    .where(eq(users.id, userId));
  await revokeUserTokens(transaction, userId);
  await recordChange(transaction, author, {
    audit: [{ action: "pin_reset", entityId: userId }],
    events: [{ topic: "admin" }],
    hasAccessChanged: true,
  });
}

export async function createUser(
  database: Database,
  request: ApiRequest<"createUser">,
): Promise<void> {
  const { pin, adminPin, ...fields } = request.body;
  const user: Account = {
    ...fields,
    section: resolveUserSection(fields.role, fields.section),
    active: true,
  };
  const pinHash = await hashNewPin(database, pin);
  if (isActiveAdmin(user)) await requireAdminPin(database, request, adminPin);

  await database.transaction(async (transaction) => {
    if ((await claimWrite(transaction, request, request.now)).isRepeat) return;
    assertUsernameFree(user, await listUsers(transaction, request.now));
    await transaction.insert(users).values({ ...user, pinHash });
    await recordChange(transaction, request, {
      audit: [{ action: "user_created", entityId: user.id, after: user }],
      events: [{ topic: "shop" }],
    });
  });
}

async function updateAccount(
  transaction: Transaction,
  request: ApiRequest<"updateUser">,
): Promise<void> {
  const { pin: _pin, adminPin: _adminPin, ...fields } = request.body;
  // The section locks keep a session from opening, or another admin from leaving, meanwhile.
  await lockSections(transaction, SECTIONS);
  const { lockedUntil: _lockedUntil, ...before } = await getUser(
    transaction,
    request.params.id,
    request.now,
  );
  const merged = { ...before, ...fields };
  const after: Account = { ...merged, section: resolveUserSection(merged.role, merged.section) };
  if (isDeepStrictEqual(before, after)) return;

  const isOwnOpenSession = and(eq(sessions.sellerId, after.id), eq(sessions.state, "open"));
  assertUserChangeAllowed(before, after, {
    allUsers: await listUsers(transaction, request.now),
    hasOpenSession: (await transaction.$count(sessions, isOwnOpenSession)) > 0,
  });
  await transaction.update(users).set(after).where(eq(users.id, after.id));
  if (!after.active) await revokeUserTokens(transaction, after.id);
  await recordChange(transaction, request, {
    audit: [{ action: "user_updated", entityId: after.id, before, after }],
    events: [{ topic: "shop" }],
    hasAccessChanged: true,
  });
}

export async function updateUser(
  database: Database,
  request: ApiRequest<"updateUser">,
): Promise<void> {
  const { pin, adminPin } = request.body;
  const user = await getUser(database, request.params.id, request.now);
  const pinHash = pin === undefined ? null : await hashNewPin(database, pin);
  const makesAdmin = !isActiveAdmin(user) && isActiveAdmin({ ...user, ...request.body });
  if (pinHash || makesAdmin) await requireAdminPin(database, request, adminPin);

  await database.transaction(async (transaction) => {
    await updateAccount(transaction, request);
    if (pinHash) await resetPin(transaction, request, user.id, pinHash);
  });
}

export async function unlockUser(
  database: Database,
  request: ApiRequest<"unlockUser">,
): Promise<void> {
  const { id, lockedUntil } = await getUser(database, request.params.id, request.now);
  // Otherwise whoever holds an administrator's phone could guess that PIN without limit.
  assertAllowed(id !== request.actor.id, "An administrator cannot lift their own lock");
  await database.transaction(async (transaction) => {
    await transaction.update(users).set(CLEARED_PIN_LOCK).where(eq(users.id, id));
    await recordChange(transaction, request, {
      audit: [{ action: "user_unlocked", entityId: id, before: { lockedUntil } }],
      events: [{ topic: "admin" }],
    });
  });
}
