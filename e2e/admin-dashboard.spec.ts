import { LOGINS } from "../dev/demo/logins";
import { expectAccessible } from "./support/accessibility";
import { getButton, openTab, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

test("a new shop's dashboard is empty and guides the owner", async ({ shop, openPhone }) => {
  await shop.setUpShop(LOGINS.owner, { businessName: "Le Pétrin" });
  const page = await openPhone(LOGINS.owner);
  await expect(page.getByTestId("total-received")).toHaveText("Received0");
  await expectAccessible(page);

  await pressButton(page, /Add your products/);
  await expect(page).toHaveURL(/admin\/products/);
  await openTab(page, "Dashboard");
  await shop.createProduct("Baguette", "bakery", 150);
  await expect(getButton(page, /Add your products/)).toContainText("Done");
  await shop.createUser(LOGINS.aicha);
  await expect(page.getByTestId("setup-guide")).toBeHidden();
});

test("what needs a decision is on top, and opens the screen that decides it", async ({
  shop,
  staff,
  openPhone,
}) => {
  const page = await openPhone(staff.owner, { viewport: { width: 1280, height: 800 } });
  const first = await shop.openSession(staff.aicha, { Baguette: 20 });
  const second = await shop.handOver(first, staff.brice, { Baguette: 15 }, { Baguette: 13 });
  const { movements } = await shop.recordReceipt({ Ficelle: 200 });
  await shop.call(staff.brice, "queryDelivery", {
    params: { id: movements[0].id },
    body: { ...shop.createEnvelope(staff.brice), qty: 180 },
  });
  await shop.recordReceipt({ Croissant: 10 }, { section: "pastry" });
  await shop.updateProduct("Baguette", { unitPrice: 175 });
  for (let attempt = 0; attempt < 5; attempt++) {
    await expect(shop.signIn({ ...staff.mireille, pin: "9999" })).rejects.toThrow();
  }

  const notices = page.getByTestId("pending-decisions").getByRole("button");
  await expect(notices).toHaveText([
    "Mireille is locked out after too many wrong PINs",
    "1 dispute to rule on",
    "1 delivery query to answer",
    "1 session to review",
    "10 units are unassigned. Nobody is on duty in Pastry.",
    "Quick count awaited. Brice has not counted Baguette since its price changed.",
  ]);
  await expectAccessible(page);

  for (const [text, expectedPath] of [
    ["locked out", `user/${staff.mireille.id}`],
    ["dispute", `session/${second.id}`],
    ["unassigned", "stock?section=pastry"],
    ["to review", "sessions?state=handed_over"],
  ]) {
    await notices.filter({ hasText: text }).click();
    await expect(page).toHaveURL(`/app/admin/${expectedPath}`);
    await page.goBack();
  }
});

test.describe("over two days", () => {
  test.use({ startDaysAgo: 1 });

  test("the totals follow the filters, and open their products and sessions", async ({
    server,
    shop,
    staff,
    openPhone,
  }) => {
    const bakery = await shop.openSession(staff.aicha, { Baguette: 10 });
    await shop.recordReceipt({ Baguette: 50 });
    await shop.recordReturn({ Baguette: 5 }, { reason: "damaged" });
    await shop.recordPayment(bakery, 5_500);
    await shop.endSession(bakery, { Baguette: 15 });
    await server.setClockOffset(0);
    const pastry = await shop.openSession(staff.mireille, {});
    await shop.recordReceipt({ Croissant: 30 }, { section: "pastry" });
    await shop.recordQuickCount(pastry, { Croissant: 20 });

    const page = await openPhone(staff.owner);
    const totals = page.getByTestId(/^total-/);
    const sellers = page.getByTestId("dashboard-seller");
    await expect(totals).toHaveText(["Received30", "Returned0", "Sold104,500 FCFA", "Remaining35"]);
    await expect(sellers).toHaveText([/Mireille.*sold\s4,500On duty/]);

    const chart = page.getByTestId("sales-chart");
    await expect(chart).toContainText("4,500 FCFA today");
    const { width, height } = await chart.getByRole("img", { name: "FCFA" }).boundingBox();
    await chart
      .getByRole("img", { name: "FCFA" })
      .click({ position: { x: width * 0.76, y: height / 2 } });
    await expect(chart).toContainText("6,000 FCFA");

    await page.getByRole("button", { name: "Period: Today" }).click();
    await page.getByRole("radio", { name: "Yesterday" }).click();
    await expect(totals).toHaveText(["Received50", "Returned5", "Sold406,000 FCFA", "Remaining15"]);
    await expect(page.getByTestId(/^returned-/)).toHaveText(["Unsold0", "Damaged5", "Expired0"]);
    await expectAccessible(page);

    await page.getByRole("radio", { name: "7 days" }).click();
    await page.getByRole("radio", { name: "Dates" }).click();
    await pressButton(page, "Apply");
    await expect(page.getByRole("radio", { name: "Dates" })).toBeChecked();
    await expect(totals).toHaveText([
      "Received80",
      "Returned5",
      "Sold5010,500 FCFA",
      "Remaining35",
    ]);

    await page.getByTestId("total-sold").click();
    const products = page.getByTestId("product-total");
    await expect(products).toHaveText([/Baguette.*406,000/, /Croissant.*104,500/]);
    await page.getByRole("radio", { name: "Returned" }).click();
    await expect(products).toHaveText([/Baguette.*Damaged\s5/]);
    await expectAccessible(page);
    await products.click();
    await expect(page.getByTestId("trace-reconciliation")).toContainText("Returned−5");
    await page.goBack();
    await page.goBack();

    await page.getByRole("radio", { name: "Bakery" }).click();
    await expect(sellers).toHaveText([/Aïcha.*sold\s6,000500\sshort · 8\.3%/]);
    await sellers.click();
    await expect(page).toHaveURL(new RegExp(`admin/sessions\\?.*sellerId=${staff.aicha.id}`));
  });
});
