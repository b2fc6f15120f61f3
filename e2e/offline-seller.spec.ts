import type { Page } from "@playwright/test";
import { getButton, getVisibleElement, openTab, pressButton } from "./support/controls";
import { enterQuantities, getSheet, typeKeys } from "./support/count";
import { expect, test } from "./support/fixtures";
import { getLatestSession } from "./support/handover";
import { dropFirstResponses, getBanner, stopServer } from "./support/outage";
import { getStockQuantity } from "./support/stock";
import { recordTakings } from "./support/takings";

const EXPECTED_SESSION = {
  counts: [{ kind: "incoming" }, { kind: "interim" }],
  payments: [{ amount: 900 }],
  totals: { expected: 1_200, collected: 900 },
};

/** Opens on 20 baguettes, counts 12 left and records 900 FCFA. */
async function startShift(page: Page) {
  await pressButton(page, "Open session");
  await enterQuantities(page, [20]);
  await getSheet(page).getByTestId("count-finish").click();
  await pressButton(page, "Open my session");

  await pressButton(page, "Quick count");
  await typeKeys(page, "12");
  await getSheet(page).getByTestId("count-finish").click();
  await recordTakings(page, { amount: 900 });
}

async function expectHomeFigures(page: Page) {
  await expect(getStockQuantity(page, "Baguette")).toHaveText("12");
  await expect(getVisibleElement(page, "home-expected")).toContainText("1,200");
  await expect(getVisibleElement(page, "home-collected")).toContainText("900");
}

test("an opening, a quick count and takings made with the server off are pending, then booked", async ({
  server,
  shop,
  staff,
  openPhone,
}) => {
  const page = await openPhone(staff.aicha);
  await expect(getButton(page, "Open session")).toBeVisible();
  await stopServer(server, page);

  await startShift(page);
  await expect(getBanner(page)).toHaveText("Offline · 3 pending changes");
  await expect(page.getByText(/not sent yet/)).toBeVisible();
  await expectHomeFigures(page);
  await openTab(page, "Takings");
  await expect(page.getByTestId("payment-row")).toHaveText(/900.*Pending/);
  await openTab(page, "Shelf");

  await server.start();
  await expect(page.getByText(/not sent yet/)).toBeHidden();
  await expectHomeFigures(page);
  expect(await getLatestSession(shop)).toMatchObject(EXPECTED_SESSION);
});

test("an opening, a quick count and takings whose responses are dropped are booked once", async ({
  server,
  shop,
  staff,
  openPhone,
}) => {
  const page = await openPhone(staff.aicha);
  const attemptCounts = await dropFirstResponses(server, page);

  await startShift(page);
  await expect.poll(() => [...attemptCounts.values()]).toEqual([2, 2, 2]);
  await expect(page.getByText(/not sent yet/)).toBeHidden();
  await expectHomeFigures(page);
  expect(await getLatestSession(shop)).toMatchObject(EXPECTED_SESSION);
});
