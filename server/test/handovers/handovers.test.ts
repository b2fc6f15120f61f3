import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { expectRefusal, test } from "../support/fixtures";

test("gives the incoming seller a token, and leaves the caller's valid", async ({
  shop,
  staff,
}) => {
  const { aicha, brice } = staff;
  const handover = await shop.signHandover(await shop.openSession(aicha, {}), {});
  const body = { ...shop.createEnvelope(aicha), sellerId: brice.id, pin: brice.pin, counts: [] };
  const signedIn = await shop.call(aicha, "confirmHandover", { params: { id: handover.id }, body });
  expect((await shop.call(signedIn, "listSessions")).items).toMatchObject([
    { sellerId: brice.id, state: "open" },
  ]);
  expect((await shop.call(aicha, "listSessions")).items).toMatchObject([{ state: "handed_over" }]);
});

test("checks the PIN of a repeated confirmation", async ({ shop, staff }) => {
  const handover = await shop.signHandover(await shop.openSession(staff.aicha, {}), {});
  const id = randomUUID();
  await shop.confirmHandover(handover, staff.brice, {}, { id });
  await expectRefusal(
    shop.confirmHandover(handover, staff.brice, {}, { id, pin: "0000" }),
    "wrong_pin",
  );
});

test("refuses an incoming seller of another section", async ({ shop, staff }) => {
  const handover = await shop.signHandover(await shop.openSession(staff.aicha, {}), {});
  await expectRefusal(
    shop.confirmHandover(handover, staff.mireille, {}, { by: staff.aicha }),
    "forbidden",
  );
});

test("lets a clerk sign for a seller who has gone", async ({ shop, staff }) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 30 });
  await shop.endSession(
    session,
    { Baguette: 10 },
    { by: staff.brice, witnessId: staff.clerk.id, pin: staff.clerk.pin },
  );
  expect(await shop.getSession(session)).toMatchObject({
    sellerId: staff.aicha.id,
    state: "handed_over",
    warnings: [{ code: "witnessed_count" }],
  });
});

test("does not let a seller witness", async ({ shop, staff }) => {
  const session = await shop.openSession(staff.aicha, {});
  await expectRefusal(
    shop.signHandover(
      session,
      {},
      { by: staff.brice, witnessId: staff.brice.id, pin: staff.brice.pin },
    ),
    "forbidden",
  );
});

test("counts a wrong PIN at a handover towards the sign-in lock", async ({ shop, staff }) => {
  const session = await shop.openSession(staff.aicha, {});
  await Promise.allSettled(
    Array.from({ length: 5 }, () => shop.signHandover(session, {}, { pin: "0000" })),
  );
  await expectRefusal(shop.signIn(staff.aicha), "locked");
});

test("counts a correction as one dispute on each session", async ({ shop, staff }) => {
  await shop.handOver(
    await shop.openSession(staff.aicha, { Baguette: 30 }),
    staff.brice,
    { Baguette: 15 },
    { Baguette: 13 },
  );
  const { items } = await shop.call(staff.owner, "listSessions");
  expect(items.map((item) => item.unruledDisputeCount)).toEqual([1, 1]);
});
