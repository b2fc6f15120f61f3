import type { Page } from "@playwright/test";
import writeXlsxFile from "write-excel-file/node";
import { expectAccessible } from "./support/accessibility";
import { openMoreLink, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

const PRICE_LIST = `Tarif de mars

Désignation;Prix;Rayon
Croissant;3 000 FCFA;Pâtisserie
Baguette;150;Boulangerie
Pièce montée;sur devis;Pâtisserie
Jus de bissap;500;Boissons
`;

async function selectFile(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, /^Choose (a|another) file$/);
  await (await fileChooser).setFiles({ name, buffer, mimeType: "application/octet-stream" });
}

test("the owner imports the valid rows of a CSV file", async ({ staff, openPhone }) => {
  const page = await openPhone(staff.owner);
  await openMoreLink(page, "Import a price list");
  await expect(page.getByText("At most 2 MB, 5,000 rows")).toBeVisible();

  await selectFile(page, "tarif.csv", Buffer.from(PRICE_LIST, "latin1"));
  await expect(page.getByRole("alert")).toContainText("“CSV UTF-8”");

  await selectFile(page, "tarif.csv", Buffer.from(PRICE_LIST));
  await page.getByRole("radio", { name: "2 problems" }).click();
  await expect(page.getByTestId("import-problem")).toHaveText([
    /Row 6.*“sur devis” is not a price/,
    /Row 7.*“Jus de bissap” has no section/,
  ]);
  await expectAccessible(page);

  await page.getByRole("radio", { name: "Pastry" }).click();
  await page.getByRole("radio", { name: "2 new" }).click();
  await expect(page.getByTestId("product-row").first()).toContainText("exists at another price");
  await pressButton(page, "Import 2 products");
  await expect(page.getByText("2 products added")).toBeVisible();
  await pressButton(page, "See the products");
  await expect(page.getByRole("button", { name: "Croissant" })).toContainText(["450", "3,000"]);
  await expect(page.getByRole("button", { name: "Jus de bissap" })).toContainText("Pastry");
});

test("the owner picks the columns of an xlsx file", async ({ shop, staff, openPhone }) => {
  const workbook = writeXlsxFile([
    ["Combien", "Quoi", "Où"],
    [600, "Éclair", "Pâtisserie"],
  ]);
  const page = await openPhone(staff.owner);
  await openMoreLink(page, "Import a price list");
  await selectFile(page, "tarif.xlsx", await workbook.toBuffer());

  await page.getByLabel("Column of names").selectOption("Quoi (Éclair)");
  await page.getByLabel("Column of prices").selectOption("Combien (600)");
  await page.getByLabel("Column of sections").selectOption("Où (Pâtisserie)");
  await pressButton(page, "Import 1 product");
  await expect(page.getByText("1 product added")).toBeVisible();

  const { items } = await shop.call(staff.owner, "listProducts");
  expect(items.at(-1)).toMatchObject({ name: "Éclair", section: "pastry", unitPrice: 600 });
});
