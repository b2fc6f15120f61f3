import { addDays, getShopTime } from "@fournil/domain";
import dayjs from "dayjs";
import { expectAccessible } from "./support/accessibility";
import { enterQuantities, getLine, typeKeys } from "./support/count";
import { expect, MILLISECONDS_PER_DAY, test } from "./support/fixtures";
import {
  fillMovementSheet,
  getButton,
  getMovementRow,
  openMovementSheet,
  recordReceipt,
} from "./support/movements";

const MAX_RECEIPT_TOUCHES = 38;

test("a receipt goes to the seller on duty, or waits as unassigned", async ({
  shop,
  staff,
  openPhone,
}) => {
  await shop.openSession(staff.aicha, { Baguette: 10 });
  const page = await openPhone(staff.clerk);

  await getButton(page, "Add a receipt").click();
  await expect(getButton(page, /^Bakery/)).toContainText("Aïcha is on duty");
  await expectAccessible(page);
  await getButton(page, /^Bakery/).click();
  await fillMovementSheet(page, { Baguette: 50 });
  await getButton(page, "Save receipt").click();
  await expect(page.getByText("Assigned to Aïcha.")).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Done").click();

  await recordReceipt(page, { Croissant: 10 }, "Pastry");
  await expect(page.getByTestId("movement-result")).toContainText("Nobody is on duty in Pastry");
  await getButton(page, "Done").click();

  await expect(getMovementRow(page, "50 Baguette")).toContainText("To Aïcha");
  await expect(getMovementRow(page, "10 Croissant")).toContainText("Unassigned");
  await expect(page.getByText("10 Croissant are unassigned.")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("radio", { name: "Pastry" }).click();
  await expect(page.getByTestId("movement-row")).toHaveCount(1);

  await page.getByRole("tab").nth(1).click();
  await expect(page.getByTestId("duty-card")).toContainText("Aïcha is on duty");
  await expect(page.getByTestId("stock-row")).toHaveText(/^Baguette.*60$/);
  await expectAccessible(page);
});

test("a receipt of ten usual products takes at most 38 touches", async ({
  shop,
  staff,
  openPhone,
}) => {
  const names = [..."ABCDEFGHIJ"].map((letter) => `Pain ${letter}`);
  for (const name of names) await shop.createProduct(name, "bakery", 200);
  const session = await shop.openSession(staff.aicha, {});
  await shop.recordReceipt(Object.fromEntries(names.map((name) => [name, 1])));
  const page = await openPhone(staff.clerk);
  const touchCounter = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener("pointerdown", () => counter.count++, { capture: true });
    return counter;
  });

  await openMovementSheet(page, "receipt");
  await enterQuantities(page, Array(names.length).fill(24));
  await getButton(page, "Save receipt").click();
  await getButton(page, "Done").click();

  const { lines } = await shop.getSession(session);
  expect(lines.map(({ assigned }) => assigned)).toEqual(Array(names.length).fill(25));
  expect(await touchCounter.evaluate(({ count }) => count)).toBeLessThanOrEqual(
    MAX_RECEIPT_TOUCHES,
  );
});

test("a draft survives a reload", async ({ staff, openPhone }) => {
  const page = await openPhone(staff.clerk);
  await openMovementSheet(page, "receipt");
  await typeKeys(page, "47");

  await page.reload();

  await expect(getLine(page, "Baguette")).toContainText("47");
});

test("offline, a return is checked against the stock with pending receipts", async ({
  server,
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 15 });
  const page = await openPhone(staff.clerk);
  await page.waitForLoadState("networkidle");
  await expect(page.getByText("No movement yet today")).toBeVisible();
  await server.stop();

  await recordReceipt(page, { Baguette: 5 });
  await getButton(page, "Done").click();
  await expect(page.getByTestId("offline-banner")).toContainText("1 pending change");
  await expect(getMovementRow(page, "5 Baguette")).toContainText("Pending");

  await openMovementSheet(page, "return");
  await fillMovementSheet(page, { Baguette: 25 });
  await expect(getLine(page, "Baguette")).toContainText("only 20 held");
  await page.getByTestId("count-key-zero").click();
  await fillMovementSheet(page, { Baguette: 20 });
  await expect(getButton(page, "Save return")).toBeDisabled();
  await page.getByLabel("Reason").selectOption("Damaged");
  await expectAccessible(page);
  await getButton(page, "Save return").click();
  await getButton(page, "Done").click();

  await server.start();
  await expect(getMovementRow(page, "20 Baguette")).toContainText("Damaged");
  await expect(getMovementRow(page, "5 Baguette")).toContainText("To Aïcha");
  expect((await shop.getSession(session)).lines).toMatchObject([{ assigned: 5, returned: 20 }]);
});

test("a corrected or reversed line stays in view with its note", async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Ficelle: 1 });
  await shop.recordReceipt({ Baguette: 200, Ficelle: 40 });
  const page = await openPhone(staff.clerk);
  const lines = page.getByTestId("quantity-row");

  await getMovementRow(page, "200 Baguette, 1 more").click();
  await lines.first().click();
  await page.getByLabel("Right quantity").fill("180");
  await getButton(page, "Correct the line").click();
  await expect(page.getByText("Fill this in.")).toBeVisible();
  await page.getByLabel("Note").fill("One tray fewer");
  await getButton(page, "Correct the line").click();
  await expect(lines.first()).toHaveText(/Corrected to 180 by Samuel.*One tray fewer.*200$/);
  await expect(page.getByRole("dialog")).toBeHidden();
  await expectAccessible(page);

  await lines.last().click();
  await page.getByRole("radio", { name: "Reverse" }).click();
  await page.getByLabel("Note").fill("Never came");
  await getButton(page, "Reverse the line").click();
  await expect(lines.last()).toHaveText(/Reversed by Samuel.*Never came.*40$/);

  await getButton(page, "Back").click();
  await expect(getMovementRow(page, "200 Baguette")).toContainText("Corrected");
  await expect(getMovementRow(page, "180 Baguette")).toContainText("To Aïcha");
  expect((await shop.getSession(session)).lines).toMatchObject([
    { assigned: 180 },
    { assigned: 0 },
  ]);
});

test.describe("with a session that ended yesterday", () => {
  test.use({ startDaysAgo: 1 });

  test("the clerk reads its movements but cannot correct them", async ({
    server,
    shop,
    staff,
    openPhone,
  }) => {
    const session = await shop.openSession(staff.aicha, {});
    await shop.recordReceipt({ Baguette: 80 });
    await shop.endSession(session, { Baguette: 0 });
    const { settings } = await shop.call(staff.clerk, "getShop");
    const { day } = getShopTime(Date.now() - MILLISECONDS_PER_DAY, settings.timeZone);
    await server.setClockOffset(0);
    const page = await openPhone(staff.clerk);

    await getButton(page, "See another day").click();
    if (addDays(day, 1).endsWith("-01")) await getButton(page, "Previous month").click();
    await getButton(page, dayjs(day).format("dddd D MMMM YYYY")).click();
    await getMovementRow(page, "80 Baguette").click();

    await expect(page.getByText("only the administrator can correct a line")).toBeVisible();
    await expect(getButton(page, /^Baguette/)).toHaveCount(0);
  });
});
