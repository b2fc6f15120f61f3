import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { expectRefusal, test } from "../support/fixtures";

const NEW_USER = { name: "Nadège", username: "nadege", pin: "6789", role: "clerk" } as const;

function updateUser(shop, { id }, body) {
  return shop.call(shop.admin, "updateUser", { params: { id }, body });
}

test("refuses a username that differs only in case", async ({ shop, staff }) => {
  await expectRefusal(
    shop.createUser({ ...NEW_USER, username: staff.aicha.username.toUpperCase() }),
    "duplicate",
  );
});

test("refuses a seller with no section", async ({ shop, staff }) => {
  await expectRefusal(updateUser(shop, staff.clerk, { role: "seller" }), "invalid");
});

test("drops the section of a seller who becomes a clerk", async ({ shop, staff }) => {
  expect(await updateUser(shop, staff.aicha, { role: "clerk" })).toMatchObject({
    role: "clerk",
    section: null,
  });
});

test("keeps the role, section and access of a seller on duty", async ({ shop, staff }) => {
  await shop.openSession(staff.aicha, {});
  for (const change of [{ active: false }, { section: "pastry" }, { role: "clerk" }]) {
    await expectRefusal(updateUser(shop, staff.aicha, change), "seller_on_duty");
  }
});

test("keeps the last active administrator", async ({ shop, staff }) => {
  for (const change of [{ active: false }, { role: "clerk" }]) {
    await expectRefusal(updateUser(shop, staff.owner, change), "last_admin");
  }
});

test("does not revive a token when its user is reactivated", async ({ shop, staff }) => {
  await updateUser(shop, staff.aicha, { active: false });
  await updateUser(shop, staff.aicha, { active: true });
  await expectRefusal(shop.call(staff.aicha, "listProducts"), "unauthenticated");
});

test("signs a user out when their PIN is reset", async ({ shop, staff }) => {
  await updateUser(shop, staff.aicha, { pin: "9876", adminPin: staff.owner.pin });
  await expectRefusal(shop.call(staff.aicha, "listProducts"), "unauthenticated");
});

test("asks for the administrator's PIN to reset a PIN or make an administrator", async ({
  shop,
  staff,
}) => {
  const body = { ...NEW_USER, id: randomUUID(), role: "admin" } as const;
  await expectRefusal(shop.call(staff.owner, "createUser", { body }), "pin_required");
  await expectRefusal(updateUser(shop, staff.clerk, { role: "admin" }), "pin_required");
  await expectRefusal(
    updateUser(shop, staff.aicha, { pin: "9876", adminPin: "0000" }),
    "wrong_pin",
  );
});

test("refuses a PIN shorter than the shop's PIN length", async ({ shop, staff }) => {
  await shop.call(staff.owner, "updateSettings", { body: { pinLength: 6 } });
  await expectRefusal(shop.createUser(NEW_USER), "invalid");
});
