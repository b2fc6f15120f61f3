import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { LOGINS } from "../dev/demo/logins";
import { expectAccessible } from "./support/accessibility";
import { openTab, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

function getProductRow(page: Page, name: string) {
  return page.getByTestId("product-list").getByRole("button", { name });
}

async function fillProduct(page: Page, name: string, price: string) {
  await page.getByLabel("Name", { exact: true }).fill(name);
  await page.getByLabel("Unit price").fill(price);
}

test("the owner adds the first products", async ({ shop, openPhone }) => {
  await shop.setUpShop(LOGINS.owner, { businessName: "Fournil" });
  const page = await openPhone(LOGINS.owner);
  await openTab(page, "Products");
  await expect(page.getByText("Add your first product", { exact: true })).toBeVisible();

  await pressButton(page, "Add a product");
  await fillProduct(page, "Gâteau", "4000");
  await page.getByRole("combobox", { name: "Section" }).selectOption("Pastry");
  await pressButton(page, "Save and add another");
  await expect(page.getByLabel("Unit price")).toBeEmpty();

  await fillProduct(page, "gateau", "4000");
  await pressButton(page, "Save");
  await expect(page.getByText("already has a product with this name and price")).toBeVisible();

  await page.getByLabel("Unit price").fill("7000");
  await pressButton(page, "Save");
  await expect(getProductRow(page, "teau")).toHaveText([/4,000\sFCFA/, /7,000\sFCFA/]);
});

test("the owner edits a product beside a list of 1,180", async ({ shop, staff, openPhone }) => {
  const products = Array.from({ length: 1176 }, (_, index) => ({
    id: randomUUID(),
    name: `Sablé ${index}`,
    section: "pastry" as const,
    unitPrice: 100,
  }));
  await shop.call(staff.owner, "importProducts", { body: { products } });
  await shop.recordReceipt({ Baguette: 10 });
  const page = await openPhone(staff.owner, { viewport: { width: 1280, height: 800 } });
  await openTab(page, "Products");

  await test.step("the list is virtualized", async () => {
    await expect(getProductRow(page, "Baguette")).toBeVisible();
    expect(await page.getByTestId("product-row").count()).toBeLessThan(100);
  });

  await test.step("search ignores case and accents", async () => {
    await page.getByLabel("Search products").fill("SABLE 1175");
    await expect(page.getByTestId("product-row")).toHaveText([/Sablé 1175/]);
  });

  await test.step("a price change enters the history", async () => {
    await page.getByLabel("Search products").fill("bag");
    await getProductRow(page, "Baguette").click();
    await page.getByLabel("Unit price").fill("175");
    await pressButton(page, "Save");
    await expect(page.getByTestId("price-history")).toContainText(/150 → 175\sFCFA.*Pauline Ngono/);
    await expect(getProductRow(page, "Baguette")).toContainText("175");
    await expectAccessible(page);
  });

  await test.step("a product in stock cannot be deactivated", async () => {
    await page.getByRole("switch", { name: "Active" }).click();
    await pressButton(page, "Save");
    await expect(page.getByText("still held, on the shelf or waiting")).toBeVisible();
  });

  await test.step("leaving unsaved input asks first", async () => {
    await pressButton(page, "Add a product");
    await pressButton(page, "Keep editing");
    await expect(page.getByRole("switch", { name: "Active" })).not.toBeChecked();
  });

  await test.step("rotating a tablet keeps unsaved input", async () => {
    await page.setViewportSize({ width: 800, height: 1280 });
    await expect(page.getByTestId("product-list")).toBeHidden();
    await expect(page.getByRole("switch", { name: "Active" })).not.toBeChecked();
  });
});

test("the owner arranges the shelf order", async ({ staff, openPhone }) => {
  const page = await openPhone(staff.owner);
  await openTab(page, "Products");
  await pressButton(page, "Shelf order");
  const rows = page.getByRole("checkbox");

  await rows.filter({ hasText: "Ficelle" }).click();
  await rows.filter({ hasText: "Pain de mie" }).click();
  await expectAccessible(page);
  await pressButton(page, "To the top");
  await expect(rows).toHaveText([/Ficelle/, /Pain de mie/, /Baguette/]);

  await pressButton(page, "Sort A to Z");
  await expect(rows).toHaveText([/Baguette/, /Ficelle/, /Pain de mie/]);
  await pressButton(page, "Undo the last move");

  await rows.filter({ hasText: "Baguette" }).click();
  await page.getByRole("button", { name: "Put above Pain de mie" }).click();
  await pressButton(page, "Save");
  await expect(getProductRow(page, "Bakery")).toHaveText([/Ficelle/, /Baguette/, /Pain de mie/]);
});
