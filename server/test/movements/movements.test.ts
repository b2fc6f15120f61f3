import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { expectRefusal, FIRST_DAY, test } from "../support/fixtures";

test("answers a receipt with its line and its assignment", async ({ shop, staff }) => {
  const { id: sessionId } = await shop.openSession(staff.aicha, {});
  expect((await shop.recordReceipt({ Baguette: 50 })).movements).toMatchObject([
    { type: "receipt", qty: 50, sessionId },
    { type: "assignment", qty: 50, sessionId },
  ]);
});

test("gives a repeated receipt the same answer", async ({ shop, staff }) => {
  await shop.openSession(staff.aicha, {});
  const id = randomUUID();
  const firstResponse = await shop.recordReceipt({ Baguette: 50 }, { id });
  expect(await shop.recordReceipt({ Baguette: 50 }, { id })).toEqual(firstResponse);
});

test("refuses a product of the other section", async ({ shop, staff }) => {
  await expectRefusal(
    shop.recordReceipt({ Croissant: 5 }, { by: staff.clerk }),
    "product_unavailable",
  );
});

test("never lets concurrent returns take more than is held", async ({ shop, staff }) => {
  await shop.openSession(staff.aicha, { Baguette: 20 });
  await Promise.allSettled(Array.from({ length: 10 }, () => shop.recordReturn({ Baguette: 6 })));
  expect(
    (await shop.call(staff.clerk, "getStock", { query: { section: "bakery" } })).lines,
  ).toMatchObject([{ qty: 2 }]);
});

test("lists a day's movements with who got them", async ({ shop, staff, clock }) => {
  await shop.recordReceipt({ Baguette: 10 });
  await shop.openSession(staff.aicha, {});
  await shop.recordReceipt({ Croissant: 4 }, { section: "pastry" });
  clock.setTime("00:10", "2027-03-02");
  await shop.recordReceipt({ Baguette: 99 });
  const { items } = await shop.call(staff.clerk, "listMovements", { query: { day: FIRST_DAY } });
  expect(items).toMatchObject([
    { lines: [{ qty: 4 }], sellerId: null },
    { lines: [{ qty: 10 }], sellerId: staff.aicha.id },
  ]);
});

test("lists the most often delivered product first", async ({ shop, staff }) => {
  await shop.recordReceipt({ Baguette: 100, Ficelle: 1 });
  await shop.recordReceipt({ Ficelle: 1 });
  const { productIds } = await shop.call(staff.clerk, "listUsualProducts", {
    query: { section: "bakery" },
  });
  expect(productIds).toEqual([shop.getProductId("Ficelle"), shop.getProductId("Baguette")]);
});

test("shows a seller only their own section's stock", async ({ shop, staff }) => {
  for (const route of ["getStock", "getLedger"] as const) {
    await expectRefusal(
      shop.call(staff.mireille, route, { query: { section: "bakery" } }),
      "forbidden",
    );
  }
});
