import { stringify } from "node:querystring";
import { CLEARED_PIN_LOCK, PRICE_LIST_CONTENT_TYPES, ROUTES } from "@fournil/domain";
import { CONTRACTS, type Contract } from "@fournil/domain/schemas";
import { hash } from "@node-rs/argon2";
import { eq } from "drizzle-orm";
import { expect } from "vitest";
import * as z from "zod";
import { LOGINS } from "../../../dev/demo/logins";
import type { DriverUser, ShopDriver } from "../../../dev/support/shop-driver";
import type { SmallShopStaff } from "../../../dev/support/small-shop";
import { issueToken } from "../../src/auth/tokens";
import type { Database } from "../../src/db/connection";
import { users } from "../../src/db/schema";
import { test } from "../backups/fixtures";
import { seedClosedSessions } from "../support/closed-sessions";
import { expectRefusal, FIRST_DAY } from "../support/fixtures";
import { InputGenerator, type KnownValues } from "./input-generator";

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const BODY_ROUND_COUNT = 90;
const QUERY_ROUND_COUNT = 25;
const OTHER_ROUND_COUNT = 4;
const RECORD_TABLES = [
  "delivery_queries",
  "disputes",
  "excuses",
  "handovers",
  "movements",
  "payments",
  "products",
  "refused_entries",
  "sessions",
];

type RecordIds = Record<string, string[]>;

/** Seeds closed, handed-over and open sessions, and returns the ids of the records by table. */
async function seedRecords(database: Database, shop: ShopDriver, staff: SmallShopStaff) {
  for (const user of Object.values(staff)) await resetPinState(database, user);
  const { third } = await seedClosedSessions(shop, staff);
  await expectRefusal(shop.recordPayment(third, 100), "session_closed");
  const disputed = await shop.openSession(staff.brice, { Baguette: 40 });
  await shop.recordReceipt({ Baguette: 30 });
  await shop.recordPayment(disputed, 500);
  await shop.handOver(disputed, staff.aicha, { Baguette: 30 }, { Baguette: 28 });
  await shop.recordReceipt({ Baguette: 20 });
  await shop.signHandover(await shop.openSession(staff.mireille, {}), {});

  // Only this user is edited, so that the callers keep their roles and PINs.
  const recordIds: RecordIds = { users: [(await shop.createUser(LOGINS.didier)).id] };
  for (const table of RECORD_TABLES) {
    const { rows } = await database.execute<{ id: string }>(`select id from ${table}`);
    recordIds[table] = rows.map(({ id }) => id);
  }
  return recordIds;
}

/** Lifts the user's lock, and stores a PIN hash of minimal cost, which keeps the test quick. */
async function resetPinState(database: Database, { id, pin }: DriverUser) {
  const pinHash = await hash(pin, { memoryCost: 8, timeCost: 1 });
  await database
    .update(users)
    .set({ pinHash, ...CLEARED_PIN_LOCK })
    .where(eq(users.id, id));
}

function listKnownValues(
  recordIds: RecordIds,
  staff: SmallShopStaff,
  caller: DriverUser,
): KnownValues {
  const userIds = Object.values(staff).map(({ id }) => id);
  return {
    pin: [caller.pin],
    newPin: [caller.pin],
    adminPin: [caller.pin],
    userId: userIds,
    sellerId: userIds,
    witnessId: userIds,
    sessionId: recordIds.sessions,
    fromSessionId: recordIds.sessions,
    sessions: recordIds.sessions.map((id) => [{ id, confirmedCollected: 500 }]),
    productId: recordIds.products,
    productIds: [recordIds.products],
    replaces: [...recordIds.payments, ...recordIds.excuses],
    previousPrice: [150],
    recordedAt: [`${FIRST_DAY}T05:00:00Z`],
    sentAt: [`${FIRST_DAY}T05:00:00Z`],
    day: [FIRST_DAY],
    from: [FIRST_DAY],
    to: [FIRST_DAY],
    month: [FIRST_DAY.slice(0, 7)],
    currency: ["XAF", "EUR"],
    timeZone: ["Africa/Douala", "Pacific/Kiritimati"],
  };
}

/** Percent-encodes every byte, since `encodeURIComponent` throws on an unpaired surrogate. */
function encodeUrlPart(value: unknown) {
  const text = typeof value === "string" ? value : (JSON.stringify(value) ?? "");
  return Buffer.from(text).toString("hex").replace(/../g, "%$&");
}

function convertToJsonSchema(schema: z.ZodType = z.object({})) {
  return z.toJSONSchema(schema, { io: "input" });
}

const TARGETS = Object.entries(ROUTES).map(([name, route]) => {
  const { params, query, body }: Contract = CONTRACTS[name];
  return {
    ...route,
    name,
    params: convertToJsonSchema(params),
    query: convertToJsonSchema(query),
    body: convertToJsonSchema(body),
    contentTypes:
      name === "previewProductImport"
        ? Object.values(PRICE_LIST_CONTENT_TYPES)
        : ["application/json"],
    roundCount: body ? BODY_ROUND_COUNT : query ? QUERY_ROUND_COUNT : OTHER_ROUND_COUNT,
  };
});

function generateRequest(
  generator: InputGenerator,
  target: (typeof TARGETS)[number],
  recordIds: RecordIds,
  knownValues: KnownValues,
) {
  const { method, path } = target;
  const isRead = method === "GET";
  const ids = recordIds[path.split("/")[1].replace("-", "_")] ?? recordIds.sessions;
  const mutationPercent = generator.pickItem([10, 25, 50]);
  const params = generator.generateInput(target.params, { id: ids }, 5);
  const query = generator.generateInput(target.query, knownValues, isRead ? mutationPercent : 0);
  const body = generator.generateInput(target.body, knownValues, isRead ? 0 : mutationPercent);
  const search = stringify(query, "&", "=", { encodeURIComponent: encodeUrlPart });
  return {
    method,
    url: `${path.replace(/:(\w+)/g, (_, key) => encodeUrlPart(params?.[key]))}?${search}`,
    body: isRead ? undefined : JSON.stringify(body),
  };
}

const OPTIONS = { timeout: 300_000 };

test("malformed input never gets a 5xx", OPTIONS, async ({ app, database, shop, staff }) => {
  const recordIds = await seedRecords(database, shop, staff);
  const generator = new InputGenerator(SEED);
  const seenCodes = new Set<string>();
  let malformedCount = 0;

  for (let round = 0; round < BODY_ROUND_COUNT; round++) {
    for (const target of TARGETS.filter(({ roundCount }) => round < roundCount)) {
      const { name, roles } = target;
      const caller = generator.pickItem(
        Object.values(staff).filter(({ role }) => roles === "public" || roles.includes(role)),
      );
      const { token } =
        name === "signOut" ? await issueToken(database, caller, app.clock.getTime()) : caller;
      const knownValues = listKnownValues(recordIds, staff, caller);
      const mutationCountBefore = generator.mutationCount;
      const request = generateRequest(generator, target, recordIds, knownValues);
      if (generator.mutationCount > mutationCountBefore) malformedCount++;

      const headers = {
        authorization: `Bearer ${token}`,
        "content-type": generator.pickItem(target.contentTypes),
      };
      const response = await app.inject({ ...request, headers });

      if (name === "changePin") await resetPinState(database, caller);
      if (response.statusCode < 300) continue;
      const label = `${name} ${decodeURIComponent(request.url)} ${request.body}`.slice(0, 1_000);
      expect.soft(response.statusCode, label).toBeLessThan(500);
      const { code, message } = response.json();
      expect([typeof code, typeof message], label).toEqual(["string", "string"]);
      seenCodes.add(code);
      if (code === "locked") await resetPinState(database, caller);
    }
  }

  expect(malformedCount).toBeGreaterThan(2_000);
  // These show that requests got past authentication and validation, and reached the shop's rules.
  expect([...seenCodes]).not.toContain("unauthenticated");
  expect([...seenCodes]).toEqual(
    expect.arrayContaining(["invalid", "session_closed", "wrong_state"]),
  );
});
