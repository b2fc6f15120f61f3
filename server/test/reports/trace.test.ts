import { expect } from "vitest";
import { expectRefusal, FIRST_DAY, test } from "../support/fixtures";
import { readTracePages } from "./readers";
import { DAYS, recordThreeDays } from "./scenario";

function createQuery(shop, from = FIRST_DAY, to = from) {
  return { productId: shop.getProductId("Baguette"), from, to };
}

test("lists every movement, count and dispute with a running balance", async ({
  shop,
  staff,
  clock,
}) => {
  await recordThreeDays(shop, staff, clock);

  const [entries] = await readTracePages(shop, createQuery(shop));

  expect(entries).toMatchObject([
    { type: "incoming", sellerId: staff.aicha.id, change: 10, balance: 10 },
    { type: "receipt", qty: 200, reversal: { note: "Two trays short" }, change: 0, balance: 10 },
    { type: "receipt", isCorrection: true, createdBy: staff.clerk.id, change: 180, balance: 190 },
    { type: "return", reason: "damaged", change: -5, balance: 185 },
    { type: "outgoing", result: { sold: 170, sessionShortfall: 500 }, change: -170, balance: 15 },
    { kind: "dispute", ruling: "loss", ruledBy: staff.owner.id, change: -2, balance: 13 },
    { type: "incoming", sellerId: staff.brice.id, change: 0, balance: 13 },
    { type: "receipt", sellerId: staff.brice.id, change: 100, balance: 113 },
    { type: "interim", change: -43, balance: 70 },
  ]);
});

test("keeps a night shift's sales under the day that it opened", async ({ shop, staff, clock }) => {
  await recordThreeDays(shop, staff, clock);

  const [firstDay, secondDay] = await Promise.all(
    DAYS.map((day) => shop.call(staff.owner, "getTraceSummary", { query: createQuery(shop, day) })),
  );

  expect(firstDay).toMatchObject({ sold: 313, soldAfterRange: 100, closing: 70 });
  expect(secondDay).toMatchObject({ opening: 70, soldByEarlierSession: 100, sold: 294 });
});

test("follows each ruling on a dispute", async ({ shop, staff }) => {
  const first = await shop.openSession(staff.aicha, { Baguette: 20 });
  const second = await shop.handOver(first, staff.brice, { Baguette: 15 }, { Baguette: 13 });
  const [dispute] = (await shop.getSession(second)).disputes;
  const query = createQuery(shop);

  for (const [ruling, expectedSummary, expectedBalances] of [
    [null, { sold: 5, lost: 0, disputed: 2, lossCount: 1, closing: 13 }, [20, 15, 13, 13]],
    ["loss", { sold: 5, lost: 2, disputed: 0, lossCount: 1, closing: 13 }, [20, 15, 13, 13]],
    ["outgoing", { sold: 5, lost: 0, disputed: 0, lossCount: 0, closing: 15 }, [20, 15, 15, 15]],
    ["incoming", { sold: 7, lost: 0, disputed: 0, lossCount: 0, closing: 13 }, [20, 13, 13, 13]],
  ] as const) {
    if (ruling) await shop.ruleOnDispute(dispute, ruling);
    const [entries] = await readTracePages(shop, query);
    expect(entries.map((entry) => entry.balance)).toEqual(expectedBalances);
    expect(await shop.call(staff.owner, "getTraceSummary", { query })).toMatchObject(
      expectedSummary,
    );
  }
});

test("shows a corrected count beside its signed quantity", async ({ shop, staff }) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 60 });
  await shop.endSession(session, { Baguette: 51 });
  const query = createQuery(shop);
  await shop.call(staff.owner, "correctCount", {
    params: { id: session.id },
    body: {
      id: crypto.randomUUID(),
      productId: query.productId,
      kind: "outgoing",
      qty: 15,
      note: "Digits swapped",
    },
  });

  const [entries] = await readTracePages(shop, query);

  expect(entries.at(-1)).toMatchObject({
    qty: 15,
    signedQty: 51,
    correction: { createdBy: staff.owner.id, note: "Digits swapped" },
    balance: 15,
  });
});

test("skips the days without a record in a ten-year range", async ({ shop, staff, clock }) => {
  await shop.recordReceipt({ Baguette: 30 });
  clock.setTime("06:00", "2029-07-15");
  await Promise.all([shop.signIn(staff.aicha), shop.signIn(staff.owner)]);
  await shop.endSession(await shop.openSession(staff.aicha, {}), { Baguette: 4 });

  const pages = await readTracePages(shop, createQuery(shop, "2022-01-01", "2031-12-31"));

  expect(pages.map((page) => page.map((entry) => entry.balance))).toEqual([[30], [30, 4], []]);
});

test("refuses an unknown product", async ({ shop, staff }) => {
  const query = { ...createQuery(shop), productId: crypto.randomUUID() };
  await expectRefusal(shop.call(staff.owner, "getTraceSummary", { query }), "not_found");
  await expectRefusal(shop.call(staff.owner, "listTraceEntries", { query }), "not_found");
});
