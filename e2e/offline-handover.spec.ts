import type { Page } from "@playwright/test";
import { expectAccessible } from "./support/accessibility";
import { pressButton, submitPin } from "./support/controls";
import { enterQuantities, getActiveLine, getSheet } from "./support/count";
import { expect, test } from "./support/fixtures";
import {
  confirmLines,
  countOutgoing,
  expectOnDuty,
  getLatestSession,
  passPhone,
  signAsWitness,
  signCount,
} from "./support/handover";
import { dropNextResponse, getBanner, stopServer } from "./support/outage";
import { recordTakings } from "./support/takings";

/** Blocks one phone's requests, while the server stays available to the others. */
function blockLedgerAndOpening(page: Page) {
  return page.route(/\/(ledger|sessions)(\?|$)/, (route) => route.abort());
}

/** Aïcha leaves 12 baguettes, and Brice agrees and takes 900 FCFA. Neither can sign. */
async function changeServiceOffline(page: Page) {
  await countOutgoing(page, [12]);
  await passPhone(page, { name: "Brice" });
  await confirmLines(page, 1);
  await pressButton(page, "Start serving, sign later");
  await recordTakings(page, { amount: 900 });
  await expect(page.getByTestId("draft-takings-total")).toHaveText("900");
}

test("a change of service in an outage is signed later and booked when it happened", async ({
  server,
  shop,
  staff,
  openPhone,
}) => {
  const outgoing = await shop.openSession(staff.aicha, { Baguette: 20 });
  const page = await openPhone(staff.aicha);
  await stopServer(server, page);
  await changeServiceOffline(page);
  await expect(page.getByText(/Count it on the paper sheet/)).toBeVisible();
  await expectAccessible(page);

  await server.start();
  await shop.recordReceipt({ Baguette: 100 });
  await page.reload();
  await pressButton(page, "Aïcha signs first");
  await expect(page.getByTestId("review-line")).toHaveText(/^Baguette.*12$/);
  await signCount(page, staff.aicha);
  await pressButton(page, "Pass the phone to the next seller");
  await signCount(page, staff.brice);

  await expectOnDuty(page, staff.brice);
  await expect
    .poll(() => getLatestSession(shop))
    .toMatchObject({
      sellerId: staff.brice.id,
      lines: [{ incoming: 12, assigned: 100 }],
      totals: { collected: 900 },
    });
  expect(await shop.getSession(outgoing)).toMatchObject({
    lines: [{ assigned: 0, sold: 8 }],
    totals: { collected: 0 },
  });
});

test("a second tab gets the unsigned change of service", async ({
  server,
  shop,
  staff,
  openPhone,
}) => {
  await shop.openSession(staff.aicha, { Baguette: 20 });
  const page = await openPhone(staff.aicha);
  const secondTab = await page.context().newPage();
  await secondTab.goto("/app/");
  await expectOnDuty(secondTab, staff.aicha);
  await stopServer(server, page);

  await changeServiceOffline(page);

  await expect(secondTab.getByTestId("draft-takings-total")).toHaveText("900");
});

test("a witness signs after an outage for an outgoing seller who has left", async ({
  server,
  shop,
  staff,
  openPhone,
}) => {
  const outgoing = await shop.openSession(staff.aicha, { Baguette: 20 });
  const page = await openPhone(staff.aicha);
  await stopServer(server, page);
  await changeServiceOffline(page);

  await server.start();
  await pressButton(page, "Aïcha signs first");
  await pressButton(page, "Aïcha has left: a witness signs");
  await signAsWitness(page, staff.clerk);
  await expect(page.getByTestId("signed-screen")).not.toContainText("FCFA");
  await pressButton(page, "Continue the handover");
  await signCount(page, staff.brice);

  await expectOnDuty(page, staff.brice);
  expect((await shop.getSession(outgoing)).warnings).toMatchObject([{ code: "witnessed_count" }]);
});

test("a closing count from an outage asks only for the missing and the moved lines", async ({
  server,
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(
    staff.aicha,
    { Baguette: 20, Ficelle: 9 },
    { minutesAgo: 60 },
  );
  const page = await openPhone(staff.aicha);
  await stopServer(server, page);
  await countOutgoing(page, [5, 4]);
  await page.getByRole("radio", { name: "Closing time" }).click();
  await pressButton(page, "Sign later");

  await server.start();
  await shop.recordReceipt({ "Pain de mie": 6 }, { minutesAgo: 30 });
  await shop.recordReceipt({ Ficelle: 10 });
  await expect(getBanner(page)).toBeHidden();
  await pressButton(page, /is not signed yet/);
  await pressButton(page, "My takings are all in");
  await expect(getSheet(page).getByTestId("count-line")).toHaveText([/^Pain de mie/]);
  await enterQuantities(page, [2]);
  await pressButton(page, "Recount what moved");
  await expect(getActiveLine(page)).toContainText("10 delivered: count again");
  await enterQuantities(page, [14]);
  await signCount(page, staff.aicha);

  await expect(page.getByText("Your count is signed")).toBeVisible();
  expect(await shop.getSession(session)).toMatchObject({
    state: "handed_over",
    lines: [{ sold: 15 }, { sold: 4 }, { sold: 5 }],
  });
});

test("an offline opening that meets an open session becomes a witnessed handover", async ({
  shop,
  staff,
  openPhone,
}) => {
  const page = await openPhone(staff.brice);
  await pressButton(page, "Open session");
  await blockLedgerAndOpening(page);
  const outgoing = await shop.openSession(staff.aicha, { Baguette: 20 }, { minutesAgo: 60 });
  await enterQuantities(page, [12]);
  await getSheet(page).getByTestId("count-finish").click();
  await pressButton(page, "Open my session");
  await recordTakings(page, { amount: 900 });

  await page.unrouteAll();
  await pressButton(page, /^Your opening met a session still open/);
  await expectAccessible(page);
  await pressButton(page, /^Use my count/);
  await pressButton(page, "Sign as a witness");
  await signAsWitness(page, staff.clerk);
  await pressButton(page, "Continue the handover");
  await signCount(page, staff.brice);

  await expectOnDuty(page, staff.brice);
  await expect(getBanner(page)).toBeHidden();
  await expect
    .poll(() => getLatestSession(shop))
    .toMatchObject({ lines: [{ incoming: 12 }], totals: { collected: 900 } });
  expect((await shop.getSession(outgoing)).lines).toMatchObject([{ outgoing: 12 }]);
});

test("a dropped response to either signature books the handover once", async ({
  server,
  shop,
  staff,
  openPhone,
}) => {
  const outgoing = await shop.openSession(staff.aicha, { Baguette: 20 });
  const page = await openPhone(staff.aicha);
  await dropNextResponse(server, page, "**/handovers");
  await dropNextResponse(server, page, "**/confirm");

  await countOutgoing(page, [12]);
  await signCount(page, staff.aicha);
  await expect(page.getByText("Your count is signed")).toBeVisible();
  await passPhone(page, staff.brice);
  await confirmLines(page, 1);
  await signCount(page, staff.brice);
  await expect(page.getByText(/which is not answering/)).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
  await submitPin(page, staff.brice.pin, "Sign");

  await expectOnDuty(page, staff.brice);
  expect(await getLatestSession(shop)).toMatchObject({ sellerId: staff.brice.id, ordinal: 2 });
  expect((await shop.getSession(outgoing)).handovers).toHaveLength(1);
});

test("a dropped response at closing time still shows the result", async ({
  server,
  shop,
  staff,
  openPhone,
}) => {
  await shop.openSession(staff.aicha, { Baguette: 20 });
  const page = await openPhone(staff.aicha);
  await dropNextResponse(server, page, "**/end");

  await countOutgoing(page, [12]);
  await page.getByRole("radio", { name: "Closing time" }).click();
  await signCount(page, staff.aicha);

  await expect(page.getByTestId("result-expected")).toContainText("1,200");
});

test("draft takings outlive a handover that was completed on another phone", async ({
  server,
  shop,
  staff,
  openPhone,
}) => {
  const outgoing = await shop.openSession(staff.aicha, { Baguette: 20 });
  const page = await openPhone(staff.brice);
  await stopServer(server, page);
  await pressButton(page, "Take over with a witness");
  await enterQuantities(page, [12]);
  await pressButton(page, "Start serving, sign later");
  await recordTakings(page, { amount: 900 });

  await server.start();
  const incoming = await shop.handOver(outgoing, staff.brice, { Baguette: 12 });
  await pressButton(page, /of your takings on this phone are not booked/);
  await pressButton(page, "Add them to my latest session");

  await expect.poll(() => shop.getSession(incoming)).toMatchObject({ totals: { collected: 900 } });
});

test("an offline opening that lacks a product asks for that line only", async ({
  shop,
  staff,
  openPhone,
}) => {
  const page = await openPhone(staff.brice);
  await pressButton(page, "Open session");
  await blockLedgerAndOpening(page);
  const session = await shop.openSession(
    staff.aicha,
    { Baguette: 20, Ficelle: 9 },
    { minutesAgo: 60 },
  );
  await shop.endSession(session, { Baguette: 12, Ficelle: 4 }, { minutesAgo: 30 });
  await enterQuantities(page, [12]);
  await getSheet(page).getByTestId("count-finish").click();
  await pressButton(page, "Open my session");
  await recordTakings(page, { amount: 900 });

  await page.unrouteAll();
  await pressButton(page, /^Your opening count is missing some products/);
  await enterQuantities(page, [4]);

  await expectOnDuty(page, staff.brice);
  await expect
    .poll(() => getLatestSession(shop))
    .toMatchObject({
      lines: [{ incoming: 12 }, { incoming: 4 }],
      disputes: [],
      totals: { collected: 900 },
    });
});
