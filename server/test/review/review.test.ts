import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { expectRefusal, test } from "../support/fixtures";

async function endSessions(shop, staff, pastryCounts = {}) {
  const sessions = [
    await shop.openSession(staff.aicha, {}),
    await shop.openSession(staff.mireille, {}),
  ];
  await shop.endSession(sessions[0], {});
  await shop.endSession(sessions[1], pastryCounts);
  return sessions.map(({ id }) => ({ id }));
}

async function listStates(shop) {
  return (await shop.call(shop.admin, "listSessions")).items.map((item) => item.state);
}

async function refuseLateReceipt({ shop, staff, clock }, id = randomUUID()) {
  const session = await shop.openSession(staff.aicha, {});
  clock.setTime("14:00");
  await shop.endSession(session, {});
  await shop.validateSession(session);
  await expectRefusal(
    shop.recordReceipt({ Baguette: 7 }, { id, minutesAgo: 30 }),
    "session_validated",
  );
  return session;
}

test("closes sessions of both sections with one PIN", async ({ shop, staff }) => {
  await shop.call(staff.owner, "closeSessions", {
    body: { sessions: await endSessions(shop, staff), pin: staff.owner.pin },
  });
  expect(await listStates(shop)).toEqual(["closed", "closed"]);
});

test("closes none together when one has a warning", async ({ shop, staff }) => {
  const sessions = await endSessions(shop, staff, { Croissant: 3 });
  await expectRefusal(
    shop.call(staff.owner, "closeSessions", { body: { sessions, pin: staff.owner.pin } }),
    "needs_review",
  );
  expect(await listStates(shop)).toEqual(["handed_over", "handed_over"]);
  expect((await shop.getSession(sessions[0])).state).toBe("handed_over");
});

test("needs the administrator's PIN to close", async ({ shop, staff }) => {
  const [session] = await endSessions(shop, staff);
  await shop.validateSession(session);
  await expectRefusal(shop.closeSession(session, "0000"), "wrong_pin");
});

test("shows a refused late movement beside its session", async ({ shop, staff, clock }) => {
  const session = await refuseLateReceipt({ shop, staff, clock });
  expect((await shop.getSession(session)).refusedEntries).toMatchObject([
    { type: "receipt", lines: [{ qty: 7 }], createdBy: staff.clerk.id },
  ]);
});

test("drops a refused entry that is accepted after reopening", async ({ shop, staff, clock }) => {
  const id = randomUUID();
  const session = await refuseLateReceipt({ shop, staff, clock }, id);
  await shop.call(staff.owner, "reopenSession", { params: { id: session.id } });
  await shop.recordReceipt({ Baguette: 7 }, { id, minutesAgo: 30 });
  expect(await shop.getSession(session)).toMatchObject({
    refusedEntries: [],
    lines: [{ assigned: 7 }],
  });
});
