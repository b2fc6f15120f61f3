import { expect } from "vitest";
import { expectRefusal, test } from "../support/fixtures";

function getDecisions(shop) {
  return shop.call(shop.admin, "getPendingDecisions");
}

test("lists a dispute until it has a ruling", async ({ shop, staff }) => {
  const first = await shop.openSession(staff.aicha, { Baguette: 20 });
  const second = await shop.handOver(first, staff.brice, { Baguette: 15 }, { Baguette: 13 });
  expect((await getDecisions(shop)).disputes).toEqual({ count: 1, sessionId: second.id });

  await shop.ruleOnDispute((await shop.getSession(second)).disputes[0], "loss");
  expect((await getDecisions(shop)).disputes).toBeNull();
});

test("lists a delivery query until it has an answer", async ({ shop, staff }) => {
  const session = await shop.openSession(staff.aicha, {});
  const { movements } = await shop.recordReceipt({ Baguette: 200 });
  const { id } = await shop.call(staff.aicha, "queryDelivery", {
    params: { id: movements[0].id },
    body: { ...shop.createEnvelope(staff.aicha), qty: 180 },
  });
  expect((await getDecisions(shop)).deliveryQueries).toEqual({ count: 1, sessionId: session.id });

  await shop.call(staff.owner, "answerDeliveryQuery", {
    params: { id },
    body: { answer: "upheld" },
  });
  expect((await getDecisions(shop)).deliveryQueries).toBeNull();
});

test("lists a refused entry until it is dismissed", async ({ shop, staff, clock }) => {
  const session = await shop.openSession(staff.aicha, {});
  clock.setTime("14:00");
  await shop.endSession(session, {});
  await shop.validateSession(session);
  const id = crypto.randomUUID();
  await expectRefusal(
    shop.recordReceipt({ Baguette: 9 }, { id, minutesAgo: 30 }),
    "session_validated",
  );
  expect((await getDecisions(shop)).refusedEntries).toEqual({ count: 1, sessionId: session.id });

  await shop.call(staff.owner, "dismissRefusedEntry", { params: { id } });
  expect((await getDecisions(shop)).refusedEntries).toBeNull();
});

test("counts the sessions to review and those to close", async ({ shop, staff }) => {
  const first = await shop.openSession(staff.aicha, {});
  const second = await shop.handOver(first, staff.brice, {});
  await shop.endSession(await shop.handOver(second, staff.aicha, {}), {});
  await shop.validateSession(first);

  expect(await getDecisions(shop)).toMatchObject({
    handedOverSessionCount: 2,
    validatedSessionCount: 1,
  });
});

test("lists unassigned stock until a session opens", async ({ shop, staff }) => {
  await shop.recordReceipt({ Croissant: 10 }, { section: "pastry" });
  expect((await getDecisions(shop)).unassignedStock).toEqual([
    { section: "pastry", lines: shop.createLines({ Croissant: 10 }) },
  ]);

  await shop.openSession(staff.mireille, {});
  expect((await getDecisions(shop)).unassignedStock).toEqual([]);
});

test("awaits a quick count after a price change", async ({ shop, staff }) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 20 });
  const { id } = await shop.updateProduct("Baguette", { unitPrice: 175 });
  expect((await getDecisions(shop)).awaitedQuickCounts).toEqual([
    { sessionId: session.id, sellerId: staff.aicha.id, productIds: [id] },
  ]);

  await shop.recordQuickCount(session, { Baguette: 12 });
  expect((await getDecisions(shop)).awaitedQuickCounts).toEqual([]);
});

test("lists a locked account until its lock expires", async ({ shop, staff, clock }) => {
  for (let attempt = 0; attempt < 5; attempt++) {
    await expect(shop.signIn({ ...staff.brice, pin: "9999" })).rejects.toThrow();
  }
  expect((await getDecisions(shop)).lockedUsers).toMatchObject([{ id: staff.brice.id }]);

  clock.setTime("06:06");
  expect((await getDecisions(shop)).lockedUsers).toEqual([]);
});
