import { expectAccessible } from "./support/accessibility";
import { getVisibleElement, pressButton } from "./support/controls";
import { enterQuantities } from "./support/count";
import { expect, test } from "./support/fixtures";
import { getStockQuantity, getStockRow } from "./support/stock";

test("home shows the next step in each duty state", async ({ shop, staff, openPhone }) => {
  await shop.endSession(await shop.openSession(staff.brice, { Ficelle: 37 }), { Ficelle: 37 });
  await shop.recordReceipt({ Baguette: 50 });
  const page = await openPhone(staff.aicha);
  const nextStep = page.getByTestId("next-step");

  await test.step("nobody is on duty", async () => {
    await expect(nextStep.getByRole("button")).toHaveText(["Open session"]);
    await expect(page.getByText(/Brice left 1 product on the shelf/)).toBeVisible();
    await expect(page.getByTestId("waiting-row")).toHaveText(["Baguette150 FCFA50"]);
    await expectAccessible(page);
  });

  const briceSession = await shop.openSession(staff.brice, { Ficelle: 37 });
  await test.step("a colleague is on duty", async () => {
    await expect(nextStep).toContainText(/Brice has been on duty since \d\d:\d\d/);
    await expect(nextStep.getByRole("button")).toHaveText(["Take over with a witness"]);
  });

  const counts = { Baguette: 20, Ficelle: 7 };
  const handover = await shop.signHandover(briceSession, counts);
  await test.step("a handover waits for this seller", async () => {
    await expect(nextStep.getByRole("button")).toHaveText(["Check Brice’s count"]);
  });

  const session = await shop.confirmHandover(handover, staff.aicha, counts);
  await test.step("on duty, before any count", async () => {
    await expect(getStockQuantity(page, "Baguette")).toHaveText("20");
    await expect(page.getByTestId("home-expected")).toHaveText("0");
    await expect(page.getByText("Expected is 0 because only a count shows")).toBeVisible();
    await expectAccessible(page);
  });

  await shop.recordQuickCount(session, { Baguette: 12 });
  await test.step("on duty, after a count of one product", async () => {
    await expect(page.getByTestId("home-expected")).toHaveText("1,200");
    await expect(page.getByText(/as counted at \d\d:\d\d/)).toBeVisible();
    await expect(
      page.getByText("1,200 FCFA still to hand in. Expected leaves out 1 product"),
    ).toBeVisible();
  });

  await shop.signHandover(session, { Baguette: 10, Ficelle: 7 });
  await test.step("this seller's handover waits", async () => {
    await expect(nextStep).toContainText("Your handover is waiting");
    await expect(page.getByTestId("session-row")).toContainText("Shortfall 1,500 FCFA");
  });
});

test("the stock can be filtered and searched", async ({ shop, staff, openPhone }) => {
  await shop.createProduct("Pain brioché", "bakery", 500);
  const counts = { Baguette: 10, Ficelle: 5, "Pain brioché": 2 };
  await shop.recordQuickCount(await shop.openSession(staff.aicha, counts), { Ficelle: 0 });
  await shop.recordReceipt({ Baguette: 50 });
  const page = await openPhone(staff.aicha);
  const rows = page.getByTestId("stock-row");

  await expect(page.getByText("3 products · 10,000 FCFA")).toBeVisible();
  await expect(rows.first()).toHaveText(/^Baguette\+50150\sFCFA · counted at \d\d:\d\d60$/);
  await pressButton(page, "In stock");
  await expect(rows).toHaveText([/Baguette/, /Pain brioché/]);
  await pressButton(page, "Sold out");
  await expect(rows).toHaveText([/Ficelle.*Sold out/]);
  await pressButton(page, "Just delivered");
  await expect(rows).toHaveText([/Baguette/]);

  await pressButton(page, "All");
  await pressButton(page, "Search my stock");
  await page.keyboard.type("BRIOCHE");
  await expect(rows).toHaveText([/Pain brioché/]);
  await page.keyboard.type("x");
  await expect(page.getByText("No product has that name")).toBeVisible();
});

test("a delivery is announced until seen, and can be queried", async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 10 });
  const page = await openPhone(staff.aicha);
  await expect(getStockQuantity(page, "Baguette")).toHaveText("10");

  await shop.recordReceipt({ Baguette: 200 });
  await shop.recordReturn({ Baguette: 5 });
  await expect(getStockQuantity(page, "Baguette")).toHaveText("205");
  await page.reload();
  await expect(page.getByTestId("return-notice")).toContainText("5 Baguette returned at");
  await page.getByRole("button", { name: "200 Baguette arrived at" }).click();
  await expect(page.getByTestId("delivery-row")).toHaveText([/Unsold.*−5New/, /Samuel\+200New/]);
  await expectAccessible(page);

  await page.getByRole("button", { name: "Query this delivery" }).click();
  await page.getByLabel("How many came?").fill("200");
  await pressButton(page, "Send the query");
  await expect(page.getByText("That is what was booked.")).toBeVisible();
  await page.getByLabel("How many came?").fill("180");
  await pressButton(page, "Send the query");
  await expect(page.getByTestId("delivery-query")).toHaveText(
    "180 came, not 200Waiting for the answer",
  );
  await pressButton(page, "Back");
  await expect(getStockQuantity(page, "Baguette")).toHaveText("205");
  await expect(page.getByTestId(/^(receipt|return)-notice$/)).toHaveCount(0);

  const [{ id }] = (await shop.getSession(session)).deliveryQueries;
  await shop.call(staff.owner, "answerDeliveryQuery", {
    params: { id },
    body: { answer: "upheld", note: "One tray stayed in the kitchen" },
  });
  await expect(getStockQuantity(page, "Baguette")).toHaveText("185");
  await page.getByRole("button", { name: "Your query on Baguette was upheld" }).click();
  await expect(page.getByTestId("delivery-query")).toHaveText(
    /Upheld: corrected to 180Pauline Ngono.*One tray stayed in the kitchen/,
  );
});

test("a product's history has a running balance, which a quick count extends", async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 10 });
  await shop.recordReceipt({ Baguette: 50 });
  await shop.recordQuickCount(session, { Baguette: 22 });
  await shop.recordReturn({ Baguette: 5 }, { reason: "damaged" });
  const page = await openPhone(staff.aicha);

  await getStockRow(page, "Baguette").click();
  await expect(page.getByTestId("history-step")).toHaveText([
    /^Found 10\d\d:\d\d · Aïcha/,
    /^Received \+50\d\d:\d\d · Samuel/,
    /^Counted 22.*38 sold so far/,
    /^Returned −5.*Samuel · Damaged/,
  ]);
  await expect(page.getByTestId("history-balance")).toHaveText(["10", "60", "22", "17"]);
  await expect(getVisibleElement(page, "history-sold")).toHaveText("Sold so far385,700 FCFA");
  await expectAccessible(page);

  await pressButton(page, "Count this product");
  await enterQuantities(page, [7]);
  await expect(getVisibleElement(page, "history-balance").last()).toHaveText("7");
  await pressButton(page, "Back");
  await expect(getVisibleElement(page, "home-expected")).toHaveText("7,200");
});
