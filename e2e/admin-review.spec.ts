import { formatShortSeal } from "@fournil/domain";
import type { Page } from "@playwright/test";
import { expectAccessible } from "./support/accessibility";
import { getButton, openTab, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { fillMovementSheet, getMovementRow } from "./support/movements";
import { fillTakings } from "./support/takings";

const WIDE_SCREEN = { viewport: { width: 1280, height: 800 } };

function getSessionRow(page: Page, sellerName: string) {
  return page.getByTestId("session-row").filter({ hasText: sellerName });
}

async function openReview(page: Page, sellerName: string) {
  await openTab(page, "Sessions");
  await getSessionRow(page, sellerName).click();
}

async function submitDialog(page: Page, buttonName: string) {
  await pressButton(page.getByRole("dialog"), buttonName);
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function selectSegment(page: Page, name: string) {
  await page.getByRole("radio", { name, exact: true }).click();
}

test("a dispute is ruled on, then the session is validated and closed", async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 55 });
  await shop.recordPayment(session, 4_500);
  await shop.recordPayment(session, 1_000, { method: "orange_money" });
  await shop.handOver(session, staff.brice, { Baguette: 15 }, { Baguette: 13 });
  const page = await openPhone(staff.owner);

  await openTab(page, "Sessions");
  await expect(getSessionRow(page, "Aïcha")).toContainText("1 dispute");
  await expectAccessible(page);
  await getSessionRow(page, "Aïcha").click();
  await expect(page.getByRole("heading", { name: "1 dispute" })).toBeVisible();
  await expect(getButton(page, "Validate")).toBeDisabled();
  await expectAccessible(page);

  await pressButton(page, "Brice, 13 Costs Aïcha 300");
  await expect(page.getByTestId("outgoing-cost")).toContainText("+300 FCFA");
  await submitDialog(page, "Save ruling");
  await expect(page.getByTestId("review-shortfall")).toHaveText("Shortfall800");
  await pressButton(page, /^Shop’s loss/);
  await submitDialog(page, "Save ruling");
  await expect(page.getByTestId("review-shortfall")).toHaveText("Shortfall500");

  await pressButton(page, "Validate");
  await expect(page.getByTestId("collected-card")).toContainText("Cash4,500Orange Money1,000");
  await page.getByRole("checkbox", { name: "I have received 5,500 FCFA" }).click();
  await submitDialog(page, "Validate");
  await pressButton(page, "Close");
  await page.getByLabel("PIN").fill("0000");
  await pressButton(page.getByRole("dialog"), "Close");
  await expect(page.getByText("Wrong PIN.")).toBeVisible();
  await page.getByLabel("PIN").fill(staff.owner.pin);
  await submitDialog(page, "Close");

  const { seal } = await shop.getSession(session);
  await expect(page.getByText(`Seal ${formatShortSeal(seal)}`)).toBeVisible();
  await selectSegment(page, "History");
  await expect(page.getByTestId("audit-list")).toContainText(/Pauline Ngono closed/);
});

test("one figure replaces both counts when both sellers were wrong", async ({
  shop,
  staff,
  openPhone,
}) => {
  const outgoing = await shop.openSession(staff.aicha, { Baguette: 30 });
  const incoming = await shop.handOver(outgoing, staff.brice, { Baguette: 15 }, { Baguette: 13 });
  const page = await openPhone(staff.owner, WIDE_SCREEN);
  await openReview(page, "Aïcha");

  await pressButton(page, "Both were wrong");
  await page.getByLabel("Right outgoing count").fill("14");
  await page.getByLabel("Note").fill("Recounted together");
  await pressButton(page, "Cancel");
  await pressButton(page, "Keep editing");
  await submitDialog(page, "Save correction");

  await expect(page.getByTestId("line-row")).toContainText("Signed 15 going out");
  await expect(getSessionRow(page, "Aïcha")).toBeVisible();
  await expect(getSessionRow(page, "Aïcha")).not.toContainText("dispute");
  expect((await shop.getSession(incoming)).lines).toMatchObject([{ incoming: 14 }]);
});

test("each correction of a handed-over session changes its figures", async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, {});
  const { movements } = await shop.recordReceipt({ Baguette: 200 });
  await shop.call(staff.aicha, "queryDelivery", {
    params: { id: movements[0].id },
    body: { ...shop.createEnvelope(staff.aicha), qty: 180 },
  });
  await shop.endSession(session, { Baguette: 20 });
  const page = await openPhone(staff.owner);
  const expectedTile = page.getByTestId("review-expected");
  await openReview(page, "Aïcha");

  await test.step("uphold a delivery query", async () => {
    await expect(page.getByText("Answer the delivery query to validate")).toBeVisible();
    await pressButton(page, "Uphold: 180");
    await submitDialog(page, "Confirm");
    await expect(expectedTile).toContainText("24,000");
  });

  await test.step("correct a count", async () => {
    await page.getByTestId("line-row").click();
    await page.getByLabel("Right outgoing count").fill("30");
    await page.getByLabel("Note").fill("A basket was missed");
    await submitDialog(page, "Save correction");
    await expect(expectedTile).toContainText("22,500");
  });

  await test.step("correct a price", async () => {
    await page.getByTestId("line-row").click();
    await selectSegment(page, "Price");
    await page.getByLabel("Right price").fill("100");
    await page.getByLabel("Note").fill("Mistyped");
    await submitDialog(page, "Save correction");
    await expect(expectedTile).toContainText("15,000");
  });

  await test.step("add a forgotten return", async () => {
    await selectSegment(page, "Movements");
    await pressButton(page, "Add a forgotten return");
    await fillMovementSheet(page, { Baguette: 12 });
    await page.getByLabel("Reason").selectOption("Damaged");
    await page.getByLabel("Note").fill("Dropped tray");
    await expectAccessible(page);
    await pressButton(page, "Save return");
    await expect(getMovementRow(page, "12 Baguette")).toContainText("Damaged");
    await expect(expectedTile).toContainText("13,800");
  });

  await test.step("add takings", async () => {
    await selectSegment(page, "Takings");
    await pressButton(page, "Add takings");
    await fillTakings(page, { amount: 13_000 });
    await expect(page.getByTestId("review-shortfall")).toHaveText("Shortfall800");
  });

  await test.step("excuse part of the shortfall", async () => {
    await pressButton(page, "Excuse part of the shortfall");
    await page.getByLabel("Amount").fill("900");
    await page.getByLabel("Reason").selectOption("Credit sale");
    await pressButton(page, "Save");
    await expect(page.getByText("At most 800 FCFA can be excused.")).toBeVisible();
    await page.getByLabel("Amount").fill("300");
    await submitDialog(page, "Save");
    await expect(page.getByTestId("review-shortfall")).toHaveText("Shortfall800");
    await expect(page.getByTestId("review-remaining")).toHaveText("Not excused500");
  });

  await test.step("withdraw the excused amount", async () => {
    await pressButton(page, /^Credit sale/);
    await page.getByLabel("Amount", { exact: true }).fill("0");
    await submitDialog(page, "Save");
    await expect(page.getByTestId("review-excused")).toBeHidden();
  });
});

test("a refused receipt is booked after reopening, and its warning must be accepted", async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 10 }, { minutesAgo: 60 });
  await shop.endSession(session, { Baguette: 0 });
  await shop.validateSession(session);
  await expect(shop.recordReceipt({ Baguette: 100 }, { minutesAgo: 30 })).rejects.toThrow(
    "Session validated",
  );
  const page = await openPhone(staff.owner);
  await page.goto(`/app/admin/session/${session.id}`);

  await expect(page.getByTestId("refused-entry-card")).toContainText("100 Baguette");
  await pressButton(page, "Reopen");
  await submitDialog(page, "Reopen");
  await pressButton(page, "Book it");
  await submitDialog(page, "Book it");
  await expect(page.getByTestId("refused-entry-card")).toBeHidden();
  await expect(page.getByTestId("review-expected")).toContainText("16,500");

  await pressButton(page, "Validate");
  await page.getByRole("checkbox", { name: "I have received" }).click();
  await expect(getButton(page.getByRole("dialog"), "Validate")).toBeDisabled();
  await page.getByRole("checkbox", { name: /Late movement.*Baguette/ }).click();
  await submitDialog(page, "Validate");
  expect((await shop.getSession(session)).state).toBe("validated");
});

test("an entry that a closed session refused can only be dismissed", async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, {});
  await shop.endSession(session, {});
  await shop.validateSession(session);
  await shop.closeSession(session);
  await expect(shop.recordPayment(session, 700)).rejects.toThrow("Session closed");
  const page = await openPhone(staff.owner);
  await page.goto(`/app/admin/session/${session.id}`);
  const card = page.getByTestId("refused-entry-card");

  await expect(card.getByRole("button")).toHaveText(["Leave it out"]);
  await pressButton(card, "Leave it out");
  await submitDialog(page, "Confirm");

  await expect(card).toBeHidden();
});

test("sessions with no warning are closed together with one PIN", async ({
  shop,
  staff,
  openPhone,
}) => {
  const first = await shop.openSession(staff.aicha, { Baguette: 30 });
  await shop.recordPayment(first, 1_500);
  const second = await shop.handOver(first, staff.brice, { Baguette: 20 });
  await shop.recordReceipt({ Baguette: 5 });
  await shop.recordPayment(second, 3_000, { method: "mtn_money" });
  await shop.endSession(second, { Baguette: 5 });
  const withCountError = await shop.openSession(staff.mireille, { Croissant: 2 });
  await shop.endSession(withCountError, { Croissant: 3 });
  const page = await openPhone(staff.owner);

  await openTab(page, "Sessions");
  await pressButton(page, /^2 sessions need no decision/);
  await expect(page.getByText("Nobody has recounted the 5 items")).toBeVisible();
  await expect(page.getByText("Samuel’s phone has not been heard from")).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, "Validate and close 2 sessions");
  await expect(page.getByTestId("collected-card")).toContainText("Total4,500 FCFA");
  await page.getByLabel("PIN").fill(staff.owner.pin);
  await submitDialog(page, "Close");

  await expect(page.getByTestId("session-row")).toHaveText([/Mireille.*1 warning/]);
  await selectSegment(page, "Closed");
  await expect(page.getByTestId("session-row")).toHaveText([/^Brice/, /^Aïcha/]);
});

test("an open session shows its waiting handover and its awaited quick count", async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 30 });
  await shop.openSession(staff.mireille, {});
  await shop.updateProduct("Baguette", { unitPrice: 175 });
  await shop.signHandover(session, { Baguette: 10 });
  const page = await openPhone(staff.owner);

  await page.goto(`/app/admin/sessions?sellerId=${staff.aicha.id}`);
  await expect(page.getByTestId("session-row")).toHaveText([/^Aïcha/]);
  await getSessionRow(page, "Aïcha").click();
  await pressButton(page, "Cancel the handover");
  await submitDialog(page, "Cancel it");

  await expect(page.getByText("A quick count is awaited.")).toBeVisible();
  await expect(getButton(page, "Count for a seller who has gone")).toBeVisible();
});
