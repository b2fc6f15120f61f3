import { expectAccessible } from "./support/accessibility";
import { getButton, getVisibleElement, openTab, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { fillTakings, recordTakings } from "./support/takings";

test("takings are recorded, totalled by method and edited", async ({ shop, staff, openPhone }) => {
  const session = await shop.openSession(staff.aicha, { "Pain de mie": 100 });
  const page = await openPhone(staff.aicha);
  const amountField = page.getByRole("textbox", { name: "Amount" });
  const saveButton = getButton(page, "Save takings");

  await test.step("an amount takes two taps and its digits", async () => {
    await pressButton(page, "Record takings");
    await expect(amountField).toBeFocused();
    await page.keyboard.type("4000");
    await saveButton.click();
    await expect(getVisibleElement(page, "home-collected")).toHaveText("4,000");
  });

  await test.step("notes and coins add up to the amount", async () => {
    await pressButton(page, "Record takings");
    await page.getByRole("button", { name: "Count notes and coins" }).click();
    await page.getByLabel("How many of 10,000 FCFA").fill("2");
    await page.getByLabel("How many of 25 FCFA").fill("3");
    await expect(amountField).toHaveValue("20,075");
    await expect(page.getByTestId("takings-preview")).toContainText("24,075 FCFA");
    await expectAccessible(page);
    await saveButton.click();
  });

  await recordTakings(page, { amount: 1_000, method: "Orange Money", reference: "PP2701" });
  await recordTakings(page, { amount: 500, method: "MTN Money" });
  await openTab(page, "Takings");

  await test.step("an edit strikes the old figure out", async () => {
    await page.getByRole("button", { name: "Edit Cash, 4,000 FCFA" }).click();
    await fillTakings(page, { amount: 400 });
    const oldFigure = getVisibleElement(page, "replaced-amount");
    await expect(oldFigure).toHaveText("4,000");
    await expect(oldFigure).toHaveCSS("text-decoration-line", "line-through");
  });

  await expect(page.getByTestId(/^takings-total/)).toHaveText([
    "Cash20,475",
    "Orange Money1,000",
    "MTN Money500",
    "Total21,975 FCFA",
  ]);
  expect((await shop.getSession(session)).totals.collected).toBe(21_975);
  await expectAccessible(page);
});

test("an implausible entry needs a confirmation before it is saved", async ({
  shop,
  staff,
  openPhone,
}) => {
  const earlierSession = await shop.openSession(staff.brice, { Baguette: 40 });
  await shop.recordPayment(earlierSession, 500, { method: "orange_money", reference: "PP2701" });
  const session = await shop.handOver(earlierSession, staff.aicha, { Baguette: 40 });
  const page = await openPhone(staff.aicha);
  await pressButton(page, "Record takings");

  await pressButton(page, "Save takings");
  await expect(page.getByText("Fill this in.")).toBeVisible();

  await fillTakings(page, { amount: 60_000 });
  await expect(page.getByText("all that could have been sold is worth 6,000 FCFA")).toBeVisible();
  await pressButton(page, "Check again");
  await pressButton(page, "Back");
  await pressButton(page, "Keep editing");
  await expect(page.getByRole("textbox", { name: "Amount" })).toHaveValue("60,000");

  await fillTakings(page, { amount: 600, method: "Orange Money", reference: "pp 2701" });
  await expect(page.getByText("The reference pp 2701 has been recorded before.")).toBeVisible();
  expect((await shop.getSession(session)).payments).toEqual([]);
  await pressButton(page, "Save anyway");
  await openTab(page, "Takings");
  await expect(page.getByTestId("payment-row")).toHaveText([/600.*Reference seen before/]);
});

test('an edit in a session that closes meanwhile shows "Session closed"', async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 40 });
  await shop.recordPayment(session, 4_000);
  await shop.endSession(session, { Baguette: 0 });
  const page = await openPhone(staff.aicha);
  await page.getByTestId("session-row").click();
  await page.getByRole("button", { name: "Edit Cash, 4,000 FCFA" }).click();
  await page.getByRole("textbox", { name: "Amount" }).fill("6000");

  await shop.validateSession(session);
  await shop.closeSession(session);

  await expect(page.getByText("Session closed", { exact: true })).toBeVisible();
  await expect(getButton(page, "Save takings")).toBeDisabled();
});
