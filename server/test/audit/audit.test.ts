import { expect } from "vitest";
import { expectRefusal, test } from "../support/fixtures";

async function listEntries(shop, query) {
  return (await shop.call(shop.admin, "listAuditEntries", { query })).items;
}

test("records each step of a session, newest first", async ({ shop, staff }) => {
  const session = await shop.openSession(staff.aicha, {});
  await shop.recordReceipt({ Baguette: 10 });
  await shop.recordPayment(session, 1_500);
  await shop.endSession(session, { Baguette: 0 });
  await shop.validateSession(session);
  await shop.closeSession(session);
  const entries = await listEntries(shop, { sessionId: session.id });
  expect(entries.map((entry) => entry.action)).toEqual([
    "session_closed",
    "session_validated",
    "session_ended",
    "payment_recorded",
    "receipt_recorded",
    "session_opened",
  ]);
});

test("records a change with its before and after", async ({ shop, staff }) => {
  await shop.updateProduct("Baguette", { unitPrice: 175 });
  const [entry] = await listEntries(shop, { entity: "product" });
  expect(entry).toMatchObject({
    userId: staff.owner.id,
    before: { unitPrice: 150 },
    after: { unitPrice: 175 },
  });
});

test("records a wrong PIN with its device", async ({ shop, staff }) => {
  const { id, deviceId } = staff.aicha;
  await expectRefusal(
    shop.endSession(await shop.openSession(staff.aicha, {}), {}, { pin: "0000" }),
    "wrong_pin",
  );
  const [entry] = await listEntries(shop, { entity: "access" });
  expect(entry).toMatchObject({
    action: "wrong_pin_entered",
    entityId: id,
    deviceId,
    before: null,
    after: null,
  });
});

test("records the warnings that a validation accepted", async ({ shop, staff }) => {
  const session = await shop.openSession(staff.aicha, {});
  await shop.endSession(session, { Baguette: 3 });
  await shop.validateSession(session);
  const [entry] = await listEntries(shop, { entity: "review" });
  expect(entry.after.acceptedWarnings).toEqual(["count_error"]);
});

test("records nothing for a write that the rules refuse", async ({ shop, staff }) => {
  await expectRefusal(shop.recordReturn({ Baguette: 1 }), "exceeds_stock");
  expect(await listEntries(shop, { userId: staff.clerk.id, entity: "movement" })).toEqual([]);
});
