import { expectAccessible } from "./support/accessibility";
import { getButton, pressButton } from "./support/controls";
import {
  enterQuantities,
  findProduct,
  getActiveLine,
  getActiveValue,
  getLine,
  getSheet,
  pressKey,
  typeKeys,
} from "./support/count";
import { expect, test } from "./support/fixtures";
import { expectOnDuty, getLatestSession } from "./support/handover";

const STOCK = { Baguette: 200, "Pain de mie": 17, Ficelle: 38 };

test("an outgoing count follows the shelf while it is being counted", async ({
  shop,
  staff,
  openPhone,
}) => {
  await shop.createProduct("Pain brioché", "bakery", 500);
  await shop.openSession(staff.aicha, STOCK);
  const page = await openPhone(staff.aicha);
  await pressButton(page, "Hand over");

  await test.step("trays are added up", async () => {
    await typeKeys(page, "4*30+7");
    await expect(getActiveValue(page)).toHaveText("127");
    await pressKey(page, "next");
  });

  await test.step("a figure above the stock gets a warning, from a hardware keyboard too", async () => {
    await page.keyboard.type("50");
    await expect(getActiveLine(page)).toContainText("you only had 17");
    await page.keyboard.press("Enter");
    await expect(getActiveLine(page)).toContainText("Ficelle");
    await expectAccessible(page);
  });

  await test.step("Sold one subtracts a unit", async () => {
    await pressButton(page, "Sold one: Baguette");
    await expect(getLine(page, "Baguette").getByTestId("count-value")).toHaveText("126");
  });

  await test.step("a delivery marks its line and leaves the cursor", async () => {
    await shop.recordReceipt({ Baguette: 20 });
    await expect(getLine(page, "Baguette")).toContainText("20 delivered: count again");
    await expect(getLine(page, "Pain de mie")).not.toContainText("count again");
    await expect(getActiveLine(page)).toContainText("Ficelle");
  });

  await test.step("search finds a folded product without its accent", async () => {
    await findProduct(page, "BRIOCHE");
    await typeKeys(page, "3");
    await expect(getActiveLine(page)).toContainText("Pain brioché");
  });

  await test.step("finishing early leads through the lines that are left", async () => {
    await getSheet(page).getByTestId("count-finish").click();
    await expect(getActiveLine(page)).toContainText("Baguette");
    await enterQuantities(page, [146, 0]);
    await pressButton(page, "My takings are all in");
    await expect(page.getByTestId("review-line")).toHaveText([
      /^Pain de mie.*50$/,
      /^Pain brioché.*3$/,
      /^Baguette.*146$/,
      /^Ficelle.*0$/,
    ]);
  });
});

test("a draft survives a reload and the back button, and shows its age", async ({
  shop,
  staff,
  openPhone,
}) => {
  await shop.openSession(staff.aicha, STOCK);
  const page = await openPhone(staff.aicha);
  await pressButton(page, "Hand over");
  await page.waitForURL("**/seller/handover");
  await enterQuantities(page, [120]);
  await typeKeys(page, "9");

  await page.goBack();
  await expect(getSheet(page)).toHaveCount(0);
  await pressButton(page, /^Outgoing count started just now/);
  await page.waitForURL("**/seller/handover");
  await page.reload();

  await expect(getLine(page, "Baguette").getByTestId("count-value")).toHaveText("120");
  await expect(getActiveValue(page)).toHaveText("9");
  await pressButton(page, "Back");
  await expectOnDuty(page, staff.aicha);
});

test("a quick count saves only the lines that were counted", async ({ shop, staff, openPhone }) => {
  const session = await shop.openSession(staff.aicha, STOCK);
  const page = await openPhone(staff.aicha);

  await pressButton(page, "Quick count");
  await enterQuantities(page, [150]);
  await getSheet(page).getByTestId("count-finish").click();

  await expectOnDuty(page, staff.aicha);
  await expect
    .poll(() => shop.getSession(session))
    .toMatchObject({
      lines: [{ stock: 150 }, { stock: 17 }, { stock: 38 }],
      totals: { expected: 7_500 },
    });
});

test("an opening leaves waiting deliveries out, then shows each difference", async ({
  shop,
  staff,
  openPhone,
}) => {
  const closingCount = { Baguette: 5, "Pain de mie": 8, Ficelle: 6 };
  await shop.endSession(await shop.openSession(staff.aicha, closingCount), closingCount);
  await shop.recordReceipt({ Baguette: 10 });
  const page = await openPhone(staff.brice);

  await pressButton(page, "Open session");
  await expect(getActiveLine(page)).toContainText("10 delivered: leave them out");
  await typeKeys(page, "15");
  await pressButton(page, "Count 5");
  await enterQuantities(page, [3, 4]);

  const differences = page.getByTestId("review-difference");
  await expect(differences).toContainText(["Aïcha left 8: 5 fewer", "Aïcha left 6: 2 fewer"]);
  await expect(getButton(page, "Open my session")).toBeDisabled();
  await expectAccessible(page);
  await pressButton(page, "Confirm 4");
  await differences.first().getByRole("button", { name: "Recount" }).click();
  await enterQuantities(page, [8]);
  await pressButton(page, "Open my session");

  await expectOnDuty(page, staff.brice);
  expect(await getLatestSession(shop)).toMatchObject({
    lines: [{ incoming: 5, assigned: 10 }, { incoming: 8 }, { incoming: 4 }],
    disputes: [{ outgoingQty: 6, incomingQty: 4 }],
  });
});
