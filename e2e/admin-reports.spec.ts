import readExcelFile from "read-excel-file/node";
import { expectAccessible } from "./support/accessibility";
import { openMoreLink, pressButton, printDocument } from "./support/controls";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ shop, staff }) => {
  const first = await shop.openSession(staff.aicha, { Baguette: 10 });
  await shop.recordReceipt({ Baguette: 50 });
  await shop.recordReturn({ Baguette: 5 });
  await shop.recordPayment(first, 5_500);
  await shop.handOver(first, staff.brice, { Baguette: 15 }, { Baguette: 13 });
});

test("the trace shows where a product's units went missing", async ({ staff, openPhone }) => {
  const page = await openPhone(staff.owner);
  await openMoreLink(page, "Trace a loss");
  await page.getByRole("textbox", { name: "Search" }).fill("bague");
  await expectAccessible(page);
  await pressButton(page, /Baguette/);

  await expect(page.getByTestId("trace-entry")).toHaveText([
    /^Incoming count: 10.*Aïcha.*10\+10$/s,
    /^50 received.*Samuel, to Aïcha60\+50$/s,
    /^5 returned · Unsold.*55−5$/s,
    /^Outgoing count: 15.*40 \(6,000\sFCFA\).*500\sFCFA short15−40$/s,
    /^2 missing · in dispute.*15 left after Aïcha, 13 found by Brice13−2$/s,
    /^Incoming count: 13.*Brice13$/s,
  ]);
  await expect(page.getByTestId("trace-reconciliation")).toContainText(
    "In dispute−2Stock at the end13",
  );
  await expectAccessible(page);

  await page.getByTestId("trace-losses").getByRole("button").click();
  await expect(page).toHaveURL(/admin\/session\//);
});

test("a seller's statement prints shortfalls, excused amounts and surpluses apart", async ({
  shop,
  staff,
  openPhone,
}) => {
  const { items } = await shop.call(staff.owner, "listSessions", { query: {} });
  const [second, first] = items;
  await shop.call(staff.owner, "excuseShortfall", {
    params: { id: first.id },
    body: { id: crypto.randomUUID(), amount: 150, reason: "discount" },
  });
  const third = await shop.handOver({ id: second.id, seller: staff.brice }, staff.aicha, {
    Baguette: 13,
  });
  await shop.recordPayment(third, 1_700);
  await shop.endSession(third, { Baguette: 3 });

  const page = await openPhone(staff.owner);
  await openMoreLink(page, "Monthly statement");
  await page.getByRole("combobox", { name: "Salesperson" }).selectOption({ label: "Mireille" });
  await expect(page.getByText("No session this month")).toBeVisible();
  await page.getByRole("combobox", { name: "Salesperson" }).selectOption({ label: "Aïcha" });
  await expect(page.getByTestId("statement-session")).toHaveText([/500\sshort/, /200\ssurplus/]);
  await expectAccessible(page);

  const printout = await printDocument(page, "Print");
  await expect(printout.locator(".sessions tbody tr")).toHaveText([
    /6,000\s+5,500\s+500\s+150\s+–/,
    /1,500\s+1,700\s+–\s+–\s+200/,
  ]);
  await expect(printout.locator(".summary tr")).toHaveText([
    "Shortfalls 500 FCFA",
    "Excused 150 FCFA",
    "Shortfalls not excused 350 FCFA",
    "Surpluses 200 FCFA",
    "Shortfall rate 6.7%",
  ]);
});

test("the blank count sheet prints a section's active products with their prices", async ({
  shop,
  staff,
  openPhone,
}) => {
  await shop.createProduct("<b>Gâteau</b>", "pastry", 5_000);
  await shop.createProduct("Bûche", "pastry", 9_000);
  await shop.updateProduct("Bûche", { active: false });
  const page = await openPhone(staff.owner);
  await openMoreLink(page, "Blank count sheet");
  await expect(page.getByRole("heading", { name: "3 products" })).toBeVisible();
  await page.getByRole("radio", { name: "Pastry" }).click();
  await expectAccessible(page);

  const printout = await printDocument(page, "Print");

  await expect(printout.locator("tbody tr:has(.number)")).toHaveText([
    "Croissant 450",
    "<b>Gâteau</b> 5,000",
  ]);
});

test("the export downloads a workbook, and says when it cannot", async ({
  server,
  staff,
  openPhone,
}) => {
  const page = await openPhone(staff.owner);
  await openMoreLink(page, "Export");
  const exportButton = page.getByRole("button", { name: "Export to Excel" });
  await expect(exportButton).toBeVisible();
  await expectAccessible(page);

  const [download] = await Promise.all([page.waitForEvent("download"), exportButton.click()]);

  expect(download.suggestedFilename()).toMatch(/^fournil_[\d-]{10}_[\d-]{10}\.xlsx$/);
  const sheets = await readExcelFile(await download.path());
  expect(sheets.map(({ sheet, data }) => [sheet, data.length - 1])).toEqual([
    ["Sessions", 2],
    ["Movements", 2],
    ["Daily sales", 1],
    ["Daily sales by product", 1],
  ]);

  await server.stop();
  await expect(exportButton).toBeDisabled();
  await expect(page.getByText("Exporting needs the shop server.")).toBeVisible();
});
