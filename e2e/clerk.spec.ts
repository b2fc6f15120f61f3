import { addDays, getShopTime } from "@fournil/domain";
import dayjs from "dayjs";
import { expectAccessible } from "./support/accessibility";
import { getButton, pressButton } from "./support/controls";
import { enterQuantities, getLine, typeKeys } from "./support/count";
import { expect, MILLISECONDS_PER_DAY, test } from "./support/fixtures";
import {
  fillMovementSheet,
  getMovementRow,
  openMovementSheet,
  recordReceipt,
} from "./support/movements";
import { createTouchCounter } from "./support/touch-counter";

const MAX_RECEIPT_TOUCHES = 38;

test("a receipt goes to the seller on duty, or waits as unassigned", async ({
  shop,
  staff,
  openPhone,
}) => {
  await shop.openSession(staff.aicha, { Baguette: 10 });
  const page = await openPhone(staff.clerk);

  await pressButton(page, "Add a receipt");
  await expect(getButton(page, /^Bakery/)).toContainText("Aïcha is on duty");
  await expectAccessible(page);
  await pressButton(page, /^Bakery/);
  await fillMovementSheet(page, { Baguette: 50 });
  await pressButton(page, "Save receipt");
  await expect(page.getByText("Assigned to Aïcha.")).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, "Done");

  await recordReceipt(page, { Croissant: 10 }, "Pastry");
  await expect(page.getByTestId("movement-result")).toContainText("Nobody is on duty in Pastry");
  await pressButton(page, "Done");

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
  const readTouchCount = await createTouchCounter(page);

  await openMovementSheet(page, "receipt");
  await enterQuantities(page, Array(names.length).fill(24));
  await pressButton(page, "Save receipt");
  await pressButton(page, "Done");

  const { lines } = await shop.getSession(session);
  expect(lines.map(({ assigned }) => assigned)).toEqual(Array(names.length).fill(25));
  expect(await readTouchCount()).toBeLessThanOrEqual(MAX_RECEIPT_TOUCHES);
});

test("a draft survives a reload", async ({ staff, openPhone }) => {
  const page = await openPhone(staff.clerk);
  await openMovementSheet(page, "receipt");
  await typeKeys(page, "47");

  await page.reload();

  await expect(getLine(page, "Baguette")).toContainText("47");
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
  await pressButton(page, "Correct the line");
  await expect(page.getByText("Fill this in.")).toBeVisible();
  await page.getByLabel("Note").fill("One tray fewer");
  await pressButton(page, "Correct the line");
  await expect(lines.first()).toHaveText(/Corrected to 180 by Samuel.*One tray fewer.*200$/);
  await expect(page.getByRole("dialog")).toBeHidden();
  await expectAccessible(page);

  await lines.last().click();
  await page.getByRole("radio", { name: "Reverse" }).click();
  await page.getByLabel("Note").fill("Never came");
  await pressButton(page, "Reverse the line");
  await expect(lines.last()).toHaveText(/Reversed by Samuel.*Never came.*40$/);

  await pressButton(page, "Back");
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

    await pressButton(page, "See another day");
    if (addDays(day, 1).endsWith("-01")) await pressButton(page, "Previous month");
    await pressButton(page, dayjs(day).format("dddd D MMMM YYYY"));
    await getMovementRow(page, "80 Baguette").click();

    await expect(page.getByText("only the administrator can correct a line")).toBeVisible();
    await expect(getButton(page, /^Baguette/)).toHaveCount(0);
  });
});
