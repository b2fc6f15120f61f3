import type { Page } from "@playwright/test";
import { expectAccessible } from "./support/accessibility";
import { openTab, pressButton } from "./support/controls";
import { getLine, typeKeys } from "./support/count";
import { expect, test } from "./support/fixtures";
import {
  fillMovementSheet,
  getMovementRow,
  openMovementSheet,
  recordReceipt,
} from "./support/movements";
import { dropFirstResponses, getBanner, stopServer } from "./support/outage";

async function receiveBaguettes(page: Page, qty: number) {
  await recordReceipt(page, { Baguette: qty });
  await pressButton(page, "Done");
}

async function returnBaguettes(page: Page, qty: number) {
  await openMovementSheet(page, "return");
  await fillMovementSheet(page, { Baguette: qty });
  await page.getByRole("combobox", { name: "Reason" }).selectOption({ label: "Unsold" });
  await pressButton(page, "Save return");
  await pressButton(page, "Done");
}

test("a receipt and a return made with the server off are pending, then booked", async ({
  server,
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 10 });
  const page = await openPhone(staff.clerk);
  await stopServer(server, page);

  await receiveBaguettes(page, 50);
  await expect(getBanner(page)).toHaveText("Offline · 1 pending change");
  await expect(getMovementRow(page, "50 Baguette")).toContainText("Pending");
  await returnBaguettes(page, 45);
  await openMovementSheet(page, "return");
  await typeKeys(page, "16");
  await expect(getLine(page, "Baguette")).toContainText("only 15 held");

  await server.start();
  await expect(getBanner(page)).toBeHidden();
  await expect
    .poll(async () => (await shop.getSession(session)).lines)
    .toMatchObject([{ assigned: 50, returned: 45, stock: 15 }]);
});

test("a pending line can be corrected during an outage", async ({
  server,
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 10 });
  const page = await openPhone(staff.clerk);
  await stopServer(server, page);
  await receiveBaguettes(page, 500);

  await getMovementRow(page, "500 Baguette").click();
  await page.getByTestId("quantity-row").click();
  await page.getByLabel("Right quantity").fill("50");
  await page.getByLabel("Note").fill("One zero too many");
  await pressButton(page, "Correct the line");
  await expect(page.getByTestId("quantity-row")).toContainText("Corrected to 50");

  await server.start();
  await expect(getBanner(page)).toBeHidden();
  await expect
    .poll(async () => (await shop.getSession(session)).lines)
    .toMatchObject([{ assigned: 50 }]);
});

test("a receipt and a return whose responses are dropped are booked once", async ({
  server,
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 10 });
  const page = await openPhone(staff.clerk);
  const attemptCounts = await dropFirstResponses(server, page);

  await receiveBaguettes(page, 50);
  await returnBaguettes(page, 5);
  await expect.poll(() => [...attemptCounts.values()]).toEqual([2, 2]);
  await expect(getMovementRow(page, "Pending")).toHaveCount(0);
  await expect(getMovementRow(page, "Baguette")).toHaveCount(2);
  expect((await shop.getSession(session)).lines).toMatchObject([{ assigned: 50, returned: 5 }]);
});

test("a pending receipt survives a sign-out and a reload, and is sent as its author", async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 10 });
  const page = await openPhone(staff.clerk);
  await page.route(/\/(movements|status)$/, (route) => route.abort());
  await receiveBaguettes(page, 50);
  await openTab(page, "Profile");
  await pressButton(page, "Sign out");
  await page.reload();
  await expect(getBanner(page)).toHaveText("Offline · 1 pending change");

  const tokenRevocation = page.waitForResponse("**/auth/sign-out");
  await page.unrouteAll();
  expect((await tokenRevocation).ok()).toBe(true);
  expect((await shop.getSession(session)).movements).toMatchObject([{ createdBy: staff.clerk.id }]);
});

test("a late receipt for a closed session is listed with the reason until dismissed", async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 10 });
  const page = await openPhone(staff.clerk);
  await page.route(/\/(movements|status)$/, (route) => route.abort());
  await receiveBaguettes(page, 50);
  await getBanner(page).click();
  const entry = page.getByTestId("outbox-entry");
  await expect(entry).toContainText("50 Baguette");

  await shop.endSession(session, { Baguette: 10 });
  await shop.validateSession(session);
  await shop.closeSession(session);
  await page.unrouteAll();
  await expect(entry).toContainText("Session closed");
  await expect(getBanner(page)).toHaveText("1 refused change");
  await expectAccessible(page);

  await pressButton(entry, "Dismiss");
  await pressButton(page, "Remove it");
  await expect(page.getByText("Nothing is waiting")).toBeVisible();
});
