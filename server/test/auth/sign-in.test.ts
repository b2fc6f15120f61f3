import { users } from "../../src/db/schema";
import { expect } from "vitest";
import { expectRefusal, test } from "../support/fixtures";

function attemptSignIn(shop, { username }, pin) {
  return shop.call(null, "signIn", { body: { username, pin } });
}

async function lockAccount(shop, user) {
  for (let attempt = 0; attempt < 4; attempt++)
    await expectRefusal(attemptSignIn(shop, user, "0000"), "wrong_pin");
  await expectRefusal(attemptSignIn(shop, user, "0000"), "locked");
}

test("ignores the case of a username and the spaces around it", async ({ shop, staff }) => {
  expect(await attemptSignIn(shop, { username: " AICHA " }, staff.aicha.pin)).toMatchObject({
    role: "seller",
  });
});

test("answers an unknown username as a wrong PIN", async ({ shop, staff }) => {
  await expectRefusal(attemptSignIn(shop, { username: "nobody" }, staff.aicha.pin), "wrong_pin");
});

test("stores every PIN as an Argon2id hash", async ({ database, staff }) => {
  const rows = await database.select().from(users);
  expect(rows.map((row) => row.pinHash.split("$")[1])).toEqual(
    Object.keys(staff).map(() => "argon2id"),
  );
});

test("locks for five minutes, which attempts during the lock do not extend", async ({
  shop,
  staff,
  clock,
}) => {
  await lockAccount(shop, staff.aicha);
  clock.setTime("06:04");
  await expectRefusal(shop.signIn(staff.aicha), "locked");
  clock.setTime("06:06");
  expect(await attemptSignIn(shop, staff.aicha, staff.aicha.pin)).toMatchObject({ role: "seller" });
});

test("answers at most five of many concurrent attempts", async ({ shop, staff }) => {
  const attempts = Array.from({ length: 12 }, (_, index) =>
    attemptSignIn(shop, staff.aicha, String(7_000 + index)).catch((error) => error.code),
  );
  expect((await Promise.all(attempts)).filter((code) => code === "wrong_pin")).toHaveLength(4);
});

test("signs nobody out by a lock", async ({ shop, staff }) => {
  await lockAccount(shop, staff.aicha);
  expect((await shop.call(staff.aicha, "listProducts")).items).toHaveLength(4);
});

test("lets an administrator lift a lock", async ({ shop, staff }) => {
  await lockAccount(shop, staff.aicha);
  await shop.call(staff.owner, "unlockUser", { params: { id: staff.aicha.id } });
  expect(await attemptSignIn(shop, staff.aicha, staff.aicha.pin)).toMatchObject({ role: "seller" });
});

test("does not let an administrator lift their own lock", async ({ shop, staff }) => {
  await lockAccount(shop, staff.owner);
  await expectRefusal(
    shop.call(staff.owner, "unlockUser", { params: { id: staff.owner.id } }),
    "forbidden",
  );
});

test("revokes a token at sign-out", async ({ shop, staff }) => {
  await shop.call(staff.aicha, "signOut");
  await expectRefusal(shop.call(staff.aicha, "listProducts"), "unauthenticated");
});

test("expires a token after 14 days", async ({ shop, staff, clock }) => {
  clock.setTime("06:00", "2027-03-15");
  await expectRefusal(shop.call(staff.aicha, "listProducts"), "unauthenticated");
});

test("signs a user out of their other devices when they change their PIN", async ({
  shop,
  staff,
}) => {
  const otherDevice = await attemptSignIn(shop, staff.aicha, staff.aicha.pin);
  await shop.call(staff.aicha, "changePin", { body: { pin: staff.aicha.pin, newPin: "90817" } });
  await shop.call(staff.aicha, "verifyPin", { body: { pin: "90817" } });
  await expectRefusal(shop.call(otherDevice, "listProducts"), "unauthenticated");
});
