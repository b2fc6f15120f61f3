import { expect } from "vitest";
import { expectRefusal, test } from "../support/fixtures";

async function playSession(shop, seller, takings = 0) {
  const session = await shop.openSession(seller, {});
  await shop.recordReceipt({ Baguette: 10 });
  await shop.recordPayment(session, takings);
  await shop.endSession(session, { Baguette: 0 });
  return session;
}

test("opens one of two concurrent sessions", async ({ shop, staff }) => {
  const results = await Promise.allSettled([
    shop.openSession(staff.aicha, {}),
    shop.openSession(staff.brice, {}),
  ]);
  expect(results.map((result) => result.status).sort()).toEqual(["fulfilled", "rejected"]);
});

test("keeps a colleague out of a session", async ({ shop, staff }) => {
  const session = await shop.openSession(staff.aicha, {});
  const query = { sellerId: staff.aicha.id, month: "2027-03" };
  await expectRefusal(
    shop.call(staff.brice, "getSession", { params: { id: session.id } }),
    "forbidden",
  );
  await expectRefusal(shop.call(staff.brice, "listSessions", { query }), "forbidden");
  await expectRefusal(shop.call(staff.brice, "getStatement", { query }), "forbidden");
  await expectRefusal(shop.recordQuickCount(session, {}, { by: staff.brice }), "forbidden");
  await expectRefusal(shop.recordPayment(session, 100, { by: staff.brice }), "forbidden");
});

test("lists only their own sessions to a seller", async ({ shop, staff }) => {
  await playSession(shop, staff.aicha);
  const { id } = await playSession(shop, staff.brice);
  expect((await shop.call(staff.brice, "listSessions")).items).toMatchObject([{ id }]);
});

test("pages through sessions, newest first", async ({ shop, staff }) => {
  const expectedIds = [];
  for (let index = 0; index < 3; index++)
    expectedIds.unshift((await playSession(shop, staff.aicha)).id);
  const firstPage = await shop.call(staff.owner, "listSessions", { query: { limit: 2 } });
  const lastPage = await shop.call(staff.owner, "listSessions", {
    query: { limit: 2, cursor: firstPage.nextCursor },
  });
  expect([...firstPage.items, ...lastPage.items].map((item) => item.id)).toEqual(expectedIds);
  expect(lastPage.nextCursor).toBeNull();
});

test("sums a month's shortfalls and surpluses apart", async ({ shop, staff }) => {
  await playSession(shop, staff.aicha, 1_000);
  await playSession(shop, staff.aicha, 1_700);
  const { totals } = await shop.call(staff.aicha, "getStatement", {
    query: { sellerId: staff.aicha.id, month: "2027-03" },
  });
  expect(totals).toMatchObject({ sessionCount: 2, soldValue: 3_000, shortfall: 500, surplus: 200 });
});

test("names a clerk until their phone is heard from after the cut-off", async ({ shop, staff }) => {
  const session = await playSession(shop, staff.aicha);
  expect((await shop.getSession(session)).unsyncedUserIds).toEqual([staff.clerk.id]);
  await shop.recordReceipt({ Baguette: 5 });
  expect((await shop.getSession(session)).unsyncedUserIds).toEqual([]);
});
