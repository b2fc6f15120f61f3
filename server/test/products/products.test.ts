import { expect } from "vitest";
import { expectRefusal, FIRST_DAY, test } from "../support/fixtures";

test("sells one name at two prices", async ({ shop, staff }) => {
  await shop.createProduct("Baguette", "bakery", 100);
  const { items } = await shop.call(staff.clerk, "listProducts");
  expect(items.filter(({ name }) => name === "Baguette").map((item) => item.unitPrice)).toEqual([
    150, 100,
  ]);
});

test("refuses the same name at the same price in the same section", async ({
  shop,
  staff: _staff,
}) => {
  await expectRefusal(shop.createProduct("baguette", "bakery", 150), "duplicate");
  await expectRefusal(
    shop.updateProduct("Ficelle", { name: "BAGUETTE", unitPrice: 150 }),
    "duplicate",
  );
});

test("keeps a product on sale while it is waiting, held or left on the shelf", async ({
  shop,
  staff,
}) => {
  await shop.recordReceipt({ Baguette: 1 });
  await expectRefusal(shop.updateProduct("Baguette", { active: false }), "product_in_stock");
  const session = await shop.openSession(staff.aicha, {});
  await expectRefusal(shop.updateProduct("Baguette", { section: "pastry" }), "product_in_stock");
  await shop.endSession(session, { Baguette: 1 });
  await expectRefusal(shop.updateProduct("Baguette", { active: false }), "product_in_stock");
});

test("keeps a withdrawn product's sales in its session", async ({ shop, staff }) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 10 });
  await shop.recordQuickCount(session, { Baguette: 0 });
  await shop.updateProduct("Baguette", { active: false });
  await shop.endSession(session, { Baguette: 0 });
  expect((await shop.getSession(session)).totals.expected).toBe(1_500);
});

test("reorders the listed products and leaves the others", async ({ shop, staff }) => {
  const productIds = [shop.getProductId("Ficelle"), shop.getProductId("Baguette")];
  await shop.call(staff.owner, "reorderProducts", { body: { productIds } });
  const { items } = await shop.call(staff.aicha, "listProducts");
  expect(items.map((item) => item.name)).toEqual([
    "Ficelle",
    "Pain de mie",
    "Baguette",
    "Croissant",
  ]);
});

test("lists price changes, newest first", async ({ shop, staff }) => {
  await shop.updateProduct("Baguette", { unitPrice: 175 });
  const { id } = await shop.updateProduct("Baguette", { unitPrice: 200 });
  const { items } = await shop.call(staff.owner, "listPriceChanges", { params: { id } });
  expect(items).toMatchObject([
    { oldPrice: 175, newPrice: 200 },
    { oldPrice: 150, newPrice: 175 },
  ]);
});

test("reports an open session's count error at the new price", async ({ shop, staff }) => {
  await shop.recordQuickCount(await shop.openSession(staff.aicha, { Baguette: 10 }), {
    Baguette: 12,
  });
  await shop.updateProduct("Baguette", { unitPrice: 175 });
  const { items } = await shop.call(staff.owner, "listProductTotals", {
    query: { from: FIRST_DAY, to: FIRST_DAY },
  });
  expect(items).toMatchObject([{ sold: -2, soldValue: -350 }]);
});
