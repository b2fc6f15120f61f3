import { formatShortSeal } from "@fournil/domain";
import { expectAccessible } from "./support/accessibility";
import { getVisibleElement, openTab, pressButton, printDocument } from "./support/controls";
import { expect, test } from "./support/fixtures";

test("the outgoing seller sees a correction, its ruling and the sealed slip", async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 10 });
  await shop.recordReceipt({ Baguette: 50 });
  await shop.recordReturn({ Baguette: 5 });
  await shop.recordPayment(session, 5_500);
  await shop.handOver(session, staff.brice, { Baguette: 15 }, { Baguette: 13 });
  const page = await openPhone(staff.aicha);
  const disputeRow = page.getByTestId("dispute-row");

  await test.step("the correction", async () => {
    await page.getByRole("button", { name: "Brice corrected 1 line of your count." }).click();
    await expect(disputeRow).toContainText("Aïcha left 15, Brice found 13.Waiting for the ruling");
    await expect(page.getByTestId("result-balance-amount")).toHaveText("500");
    await expectAccessible(page);
    await pressButton(page, "Back");
    await expect(page.getByTestId("session-notice")).toHaveCount(0);
  });

  const [dispute] = (await shop.getSession(session)).disputes;
  await shop.ruleOnDispute(dispute, "incoming", "Recounted together");
  await test.step("the ruling", async () => {
    await page.getByRole("button", { name: "1 dispute was ruled on." }).click();
    await expect(disputeRow).toContainText("Brice’s count was right");
    await expect(disputeRow).toContainText("changed by +300 FCFA");
    await expect(page.getByTestId("result-balance-amount")).toHaveText("800");
  });

  await test.step("how it was worked out", async () => {
    await page.getByRole("button", { name: "How this was worked out" }).click();
    const line = page.getByTestId("explained-line");
    await expect(line).toContainText(
      "10 found + 50 received − 5 returned − 13 left = 42 sold × 150",
    );
    await expect(line).toContainText("Left is 13, not 15");
    await expect(page.getByTestId("result-change")).toHaveText(
      /ruled onBaguettePauline Ngono, .*\d\d:\d\d: “Recounted together”Expected\+300/,
    );
    await expectAccessible(page);
    await pressButton(page, "Back");
  });

  await shop.validateSession(session);
  await shop.closeSession(session);
  await test.step("the slip", async () => {
    await expect(getVisibleElement(page, "session-state")).toHaveText("Closed");
    const slip = await printDocument(page, "Print or share the slip");
    await expect(slip).toContainText("Outgoing salesperson Aïcha");
    await expect(slip).toContainText("Incoming salesperson Brice");
    await expect(slip).toContainText(formatShortSeal((await shop.getSession(session)).seal));
  });
});

test("the month lists a seller's own sessions, with shortfalls and surpluses apart", async ({
  shop,
  staff,
  openPhone,
}) => {
  const firstSession = await shop.openSession(staff.aicha, { Ficelle: 100 });
  await shop.recordPayment(firstSession, 500);
  const colleagueSession = await shop.handOver(firstSession, staff.brice, { Ficelle: 90 });
  const lastSession = await shop.handOver(
    colleagueSession,
    staff.aicha,
    { Ficelle: 21 },
    { Ficelle: 20 },
  );
  await shop.recordPayment(lastSession, 2_200);
  await shop.endSession(lastSession, { Ficelle: 0 });
  const page = await openPhone(staff.aicha);

  await openTab(page, "Sessions");
  await expect(getVisibleElement(page, "session-row")).toHaveText([
    /Sold 2,000\sFCFAHanded overSurplus 200\sFCFA1 dispute waiting/,
    /Sold 1,000\sFCFAHanded overShortfall 500\sFCFA$/,
  ]);
  await expect(page.getByTestId(/^month-/)).toContainText([
    "3,000",
    "Shortfalls500",
    "Surpluses200",
  ]);
  await expectAccessible(page);
});
