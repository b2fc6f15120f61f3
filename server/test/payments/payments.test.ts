import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { expectRefusal, test } from "../support/fixtures";

test("books a payment once however often it is sent", async ({ shop, staff }) => {
  const session = await shop.openSession(staff.aicha, {});
  const id = randomUUID();
  await Promise.all(Array.from({ length: 8 }, () => shop.recordPayment(session, 700, { id })));
  expect((await shop.getSession(session)).totals.collected).toBe(700);
});

test("refuses an id that was used with other content", async ({ shop, staff }) => {
  const session = await shop.openSession(staff.aicha, {});
  const { id } = await shop.recordPayment(session, 700);
  await expectRefusal(shop.recordPayment(session, 800, { id }), "duplicate");
});

test("accepts a repeat after the session has closed", async ({ shop, staff }) => {
  const session = await shop.openSession(staff.aicha, {});
  const payment = await shop.recordPayment(session, 700);
  await shop.endSession(session, {});
  await shop.validateSession(session);
  await shop.closeSession(session);
  expect(await shop.recordPayment(session, 700, { id: payment.id })).toEqual(payment);
});

test("flags a reference seen in another section, however it is spelled", async ({
  shop,
  staff,
}) => {
  await shop.recordPayment(await shop.openSession(staff.aicha, {}), 500, {
    method: "orange_money",
    reference: "MP2703.0915.A1",
  });
  const payment = await shop.recordPayment(await shop.openSession(staff.mireille, {}), 500, {
    method: "orange_money",
    reference: "mp2703 0915 a1",
  });
  expect(payment.isRepeatedReference).toBe(true);
});

test("does not flag the reference of the payment being edited", async ({ shop, staff }) => {
  const session = await shop.openSession(staff.aicha, {});
  const fields = { method: "mtn_money", reference: "991" } as const;
  const first = await shop.recordPayment(session, 500, fields);
  const second = await shop.recordPayment(session, 600, { ...fields, replaces: first.id });
  expect(await shop.recordPayment(session, 700, { ...fields, replaces: second.id })).toMatchObject({
    isRepeatedReference: false,
  });
});
