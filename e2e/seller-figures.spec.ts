import type { Page } from "@playwright/test";
import { getVisibleElement, openTab, pressButton, printDocument } from "./support/controls";
import { enterQuantities } from "./support/count";
import { expect, test } from "./support/fixtures";
import { countOutgoing, signCount } from "./support/handover";
import { getStockQuantity } from "./support/stock";
import { fillTakings } from "./support/takings";

const getResultFigures = (page: Page) =>
  page.getByTestId(/^result-(expected|collected|balance-amount)$/);

test("home, the result, the slip and the review show the same figures", async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 300, Ficelle: 20 });
  await shop.recordReturn({ Baguette: 10 });
  await shop.recordPayment(session, 3_900);
  const page = await openPhone(staff.aicha);
  const baguetteSum = "300 found − 10 returned − 40 left = 250 sold (190 × 150 + 60 × 175)";

  await test.step("a price change asks for a quick count of its product", async () => {
    await shop.updateProduct("Baguette", { unitPrice: 175 });
    await page.getByRole("button", { name: "Baguette now costs 175 FCFA." }).click();
    await enterQuantities(page, [100]);
    await expect(getVisibleElement(page, "home-expected")).toHaveText("28,500");
    await expect(page.getByTestId("price-change-notice")).toHaveCount(0);
  });

  await test.step("home, after a quick count of all and an edited payment", async () => {
    await pressButton(page, "Quick count");
    await enterQuantities(page, [40, 15]);
    await expect(getStockQuantity(page, "Ficelle")).toHaveText("15");
    await openTab(page, "Takings");
    await page.getByRole("button", { name: "Edit Cash" }).click();
    await fillTakings(page, { amount: 39_000 });
    await openTab(page, "Shelf");
    await expect(page.getByTestId("home-expected")).toHaveText("39,500");
    await expect(page.getByTestId("home-collected")).toHaveText("39,000");
  });

  await test.step("the result, when signed", async () => {
    await countOutgoing(page, [40, 15]);
    await signCount(page, staff.aicha);
    await expect(getResultFigures(page)).toHaveText([
      "Expected39,500 FCFA",
      "Collected39,000 FCFA",
      "500",
    ]);
  });

  const [handover] = (await shop.getSession(session)).handovers;
  await shop.confirmHandover(handover, staff.brice, { Baguette: 40, Ficelle: 13 });
  await shop.ruleOnDispute((await shop.getSession(session)).disputes[0], "incoming");

  await test.step("the result, the slip and home, after a ruling", async () => {
    await expect(getResultFigures(page)).toHaveText([
      "Expected39,700 FCFA",
      "Collected39,000 FCFA",
      "700",
    ]);
    const slip = await printDocument(page, "Print or share the slip");
    await expect(slip.locator("tr.total")).toHaveText([
      "Expected 39,700 FCFA",
      "Collected 39,000 FCFA",
      "Shortfall 700 FCFA",
    ]);
    await expect(slip).toContainText(baguetteSum);
    await pressButton(page, "Done");
    await expect(getVisibleElement(page, "session-row")).toHaveText(
      /Sold 39,700.*Shortfall 700\sFCFA/,
    );
  });

  await test.step("the administrator's review", async () => {
    const ownerPage = await openPhone(staff.owner);
    await ownerPage.goto(`/app/admin/session/${session.id}`);
    await expect(ownerPage.getByTestId(/^review-(expected|collected|shortfall)$/)).toHaveText([
      "Expected39,700",
      "Collected39,000",
      "Shortfall700",
    ]);
    await ownerPage.getByRole("button", { name: "How this was worked out" }).click();
    await expect(ownerPage.getByTestId("explained-line").first()).toContainText(baguetteSum);
  });
});
