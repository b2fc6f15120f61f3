import { expectAccessible } from "./support/accessibility";
import { getButton, getPinField, openTab, pressButton, submitPin } from "./support/controls";
import { enterQuantities, getLine } from "./support/count";
import { expect, test } from "./support/fixtures";
import {
  confirmLines,
  correctLine,
  countOutgoing,
  expectOnDuty,
  getLatestSession,
  passPhone,
  signCount,
} from "./support/handover";
import {
  fillMovementSheet,
  getMovementRow,
  openMovementSheet,
  recordReceipt,
} from "./support/movements";
import { getBanner, stopServer } from "./support/outage";
import { getStockQuantity } from "./support/stock";
import { recordTakings } from "./support/takings";

test("a fresh server shows First-run setup, then an empty dashboard", async ({ openPhone }) => {
  const page = await openPhone();
  await page.getByLabel("Business name").fill("Au Bon Pain");
  await page.getByLabel("Your name").fill("Pauline");
  await page.getByLabel("Username").fill("pauline");
  await getPinField(page).fill("2580");
  await page.getByLabel("Confirm PIN").fill("2580");
  await pressButton(page, "Create the shop");

  await expect(page.getByRole("heading", { name: "Dashboard" })).toBeVisible();
  await expect(page.getByTestId(/^total-/)).toContainText([
    "Received0",
    "Returned0",
    "Sold0",
    "Remaining0",
  ]);
});

test("a new bakery seller with PIN 1234 sees only seller screens", async ({ staff, openPhone }) => {
  const ownerPage = await openPhone(staff.owner);
  await openTab(ownerPage, "Users");
  await pressButton(ownerPage, "Add a user");
  await ownerPage.getByLabel("Name", { exact: true }).fill("Nadège");
  await ownerPage.getByLabel("Username").fill("nadege");
  await ownerPage.getByRole("combobox", { name: "Section" }).selectOption("Bakery");
  await ownerPage.getByLabel("PIN").fill("1234");
  await pressButton(ownerPage, "Save");
  await expect(ownerPage.getByTestId("user-list")).toContainText("Nadège");

  const page = await openPhone({ username: "nadege", pin: "1234" });
  await page.goto("/app/admin/users");

  await expect(getButton(page, "Open session")).toBeVisible();
  await expect(page.getByRole("tab", { name: /^(Shelf|Takings|Sessions|Profile)$/ })).toHaveCount(
    4,
  );
  await expect(page.getByRole("tab")).toHaveCount(4);
});

test("receiving 50 baguettes raises the seller's stock by 50", async ({
  shop,
  staff,
  openPhone,
}) => {
  await shop.openSession(staff.aicha, { Baguette: 10 });
  const sellerPage = await openPhone(staff.aicha);
  await expect(getStockQuantity(sellerPage, "Baguette")).toHaveText("10");

  await recordReceipt(await openPhone(staff.clerk), { Baguette: 50 });

  await expect(getStockQuantity(sellerPage, "Baguette")).toHaveText("60");
});

test("10 croissants with no pastry session are unassigned, with a warning", async ({
  staff,
  openPhone,
}) => {
  const page = await openPhone(staff.clerk);
  await recordReceipt(page, { Croissant: 10 }, "Pastry");
  await pressButton(page, "Done");

  await expect(getMovementRow(page, "10 Croissant")).toContainText("Unassigned");
  await expect(page.getByText("10 Croissant are unassigned.")).toBeVisible();
});

test("a return of 25 is refused when the seller holds 20", async ({ shop, staff, openPhone }) => {
  await shop.openSession(staff.aicha, { Baguette: 20 });
  const page = await openPhone(staff.clerk);
  await openMovementSheet(page, "return");
  await fillMovementSheet(page, { Baguette: 25 });

  await expect(getLine(page, "Baguette")).toContainText("only 20 held");
  await expect(getButton(page, "Save return")).toBeHidden();
});

test("10 + 50 − 5 − 15 at 150 is 40 sold, 6,000 expected and 500 short", async ({
  staff,
  openPhone,
}) => {
  const page = await openPhone(staff.aicha);
  await pressButton(page, "Open session");
  await enterQuantities(page, [10, 0, 0]);
  await pressButton(page, "Open my session");
  await expectOnDuty(page, staff.aicha);

  const clerkPage = await openPhone(staff.clerk);
  await recordReceipt(clerkPage, { Baguette: 50 });
  await pressButton(clerkPage, "Done");
  await openMovementSheet(clerkPage, "return");
  await fillMovementSheet(clerkPage, { Baguette: 5 });
  await expect(getButton(clerkPage, "Save return")).toBeDisabled();
  await clerkPage.getByLabel("Reason").selectOption("Unsold");
  await expectAccessible(clerkPage);
  await pressButton(clerkPage, "Save return");
  await expect(getStockQuantity(page, "Baguette")).toHaveText("55");

  await recordTakings(page, { amount: 4_000, method: "Cash" });
  await recordTakings(page, { amount: 1_000, method: "Orange Money" });
  await recordTakings(page, { amount: 500, method: "MTN Money" });
  await countOutgoing(page, [15]);
  await signCount(page, staff.aicha);

  await expect(page.getByTestId("result-sold")).toContainText("40");
  await expect(page.getByTestId("result-expected")).toContainText("6,000");
  await expect(page.getByTestId("result-balance")).toContainText(/Shortfall.*500/);
});

test("a handover with one changed count starts the new session with 1 dispute", async ({
  shop,
  staff,
  openPhone,
}) => {
  await shop.openSession(staff.aicha, { Baguette: 30, Ficelle: 4 });
  const page = await openPhone(staff.aicha);
  await countOutgoing(page, [15, 2]);
  await signCount(page, staff.aicha);
  await passPhone(page, staff.brice);
  await correctLine(page, 13);
  await confirmLines(page, 1);
  await signCount(page, staff.brice);
  await expectOnDuty(page, staff.brice);

  const ownerPage = await openPhone(staff.owner);
  await expect(ownerPage.getByTestId("pending-decisions")).toContainText("1 dispute");
});

test('a payment edit that reaches a closed session is rejected with "Session closed"', async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 40 });
  await shop.recordPayment(session, 4_000);
  await shop.endSession(session, { Baguette: 0 });
  const page = await openPhone(staff.aicha);
  // The app offers no edit once it knows of the closing, so the session closes in mid-request.
  await page.route("**/payments", async (route) => {
    await shop.validateSession(session);
    await shop.closeSession(session);
    await route.continue();
  });

  await page.getByTestId("session-row").click();
  await page.getByRole("button", { name: "Edit Cash, 4,000 FCFA" }).click();
  await page.getByRole("textbox", { name: "Amount" }).fill("6000");
  const response = page.waitForResponse("**/payments");
  await pressButton(page, "Save takings");

  expect(await (await response).json()).toMatchObject({ message: "Session closed" });
  await expect(page.getByText("Session closed", { exact: true }).first()).toBeVisible();
  expect((await shop.getSession(session)).totals.collected).toBe(4_000);
});

test("a receipt with the server off is 1 pending change, and syncs on reconnection", async ({
  server,
  shop,
  staff,
  openPhone,
}) => {
  await shop.openSession(staff.aicha, {});
  const page = await openPhone(staff.clerk);
  await stopServer(server, page);
  await recordReceipt(page, { Baguette: 50 });
  await expect(getBanner(page)).toHaveText("Offline · 1 pending change");

  await server.start();

  await expect(getBanner(page)).toBeHidden();
  await expect
    .poll(async () => (await getLatestSession(shop)).lines)
    .toMatchObject([{ assigned: 50 }]);
});

test("a sixth PIN within five minutes of five wrong ones finds the account locked", async ({
  server,
  staff,
  openPhone,
}) => {
  // The countdown must follow the server's clock, and not the device's.
  await server.setClockOffset(3 * 3_600_000);
  const page = await openPhone();
  await page.getByLabel("Username").fill(staff.aicha.username);
  for (let attempt = 0; attempt < 5; attempt++) {
    await submitPin(page, "0000", "Sign in");
    await expect(getPinField(page)).toBeEmpty();
  }
  await submitPin(page, staff.aicha.pin, "Sign in");

  await expect(page.getByText(/Account locked\..*Try again in 4:\d\d/)).toBeVisible();
  await expectAccessible(page);
});
