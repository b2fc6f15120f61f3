import { expectAccessible } from "./support/accessibility";
import { getButton, getPinField, pressButton, printDocument, submitPin } from "./support/controls";
import { enterQuantities, findProduct, getLine, getSheet } from "./support/count";
import { expect, test } from "./support/fixtures";
import {
  confirmLines,
  correctLine,
  countOutgoing,
  expectOnDuty,
  getLatestSession,
  passPhone,
  signAsWitness,
  signCount,
} from "./support/handover";
import { fillTakings } from "./support/takings";
import { createTouchCounter } from "./support/touch-counter";

test("a handover on one phone shows the result, records the correction and changes the user", async ({
  shop,
  staff,
  openPhone,
}) => {
  const outgoing = await shop.openSession(staff.aicha, { Baguette: 10, Ficelle: 4 });
  await shop.recordReceipt({ Baguette: 50 });
  await shop.recordReturn({ Baguette: 5 });
  await shop.recordPayment(outgoing, 4_000);
  const page = await openPhone(staff.aicha);

  await pressButton(page, "Hand over");
  await enterQuantities(page, [15, 4]);
  await pressButton(page, "Add takings");
  await fillTakings(page, { amount: 1_500, method: "Orange Money" });
  await expect(page.getByTestId("takings-total")).toContainText("5,500 FCFA");
  await expectAccessible(page);
  await pressButton(page, "My takings are all in");
  await expect(page.getByText(/Shortfall|Expected/).filter({ visible: true })).toHaveCount(0);
  await expectAccessible(page);
  await signCount(page, staff.aicha);
  await expect(page.getByTestId("result-expected")).toContainText("6,000");
  await expect(page.getByTestId("result-balance")).toContainText(/Shortfall.*500/);
  await expectAccessible(page);

  await passPhone(page, staff.brice);
  await correctLine(page, 13);
  await expect(getLine(page, "Baguette")).toContainText("2 fewer, worth 300 FCFA");
  await expectAccessible(page);
  await confirmLines(page, 1);
  await expectAccessible(page);
  await signCount(page, staff.brice);

  await expectOnDuty(page, staff.brice);
  await expect(page.getByText("5,500")).toHaveCount(0);
  expect(await getLatestSession(shop)).toMatchObject({ sellerId: staff.brice.id, state: "open" });
  expect(await shop.getSession(outgoing)).toMatchObject({
    state: "handed_over",
    warnings: [],
    disputes: [{ outgoingQty: 15, incomingQty: 13 }],
  });
});

test("a handover on two phones adds a missed product and queries a waiting delivery", async ({
  shop,
  staff,
  openPhone,
}) => {
  await shop.openSession(staff.aicha, { Baguette: 20, Ficelle: 9 });
  const aichaPhone = await openPhone(staff.aicha);
  const bricePhone = await openPhone(staff.brice);

  await countOutgoing(aichaPhone, [15, 4]);
  await signCount(aichaPhone, staff.aicha);
  await pressButton(bricePhone, "Check Aïcha’s count");
  await shop.recordReceipt({ Baguette: 200 });
  await expect(getLine(bricePhone, "Baguette")).toContainText("200 delivered: leave them out");
  await getLine(bricePhone, "Ficelle").click();
  await confirmLines(bricePhone, 1);
  await findProduct(bricePhone, "mie");
  await enterQuantities(bricePhone, [2]);
  await confirmLines(bricePhone, 1);
  await pressButton(bricePhone, "Query the delivery of Baguette");
  await bricePhone.getByRole("textbox", { name: "How many came?" }).fill("180");
  await pressButton(bricePhone, "Send the query");
  await signCount(bricePhone, staff.brice);
  await expectOnDuty(bricePhone, staff.brice);

  await expect
    .poll(() => getLatestSession(shop))
    .toMatchObject({
      lines: [{ incoming: 15, assigned: 200 }, { incoming: 2 }, { incoming: 4 }],
      deliveryQueries: [{ bookedQty: 200, claimedQty: 180 }],
    });
  await expect(aichaPhone.getByText("The next seller corrected 1 line.")).toBeVisible();
  const slip = await printDocument(aichaPhone, "Print or share the slip");
  await expect(slip).toContainText(/Aïcha.*Brice/s);
});

test("30 products take at most 70 touches to hand over and 40 to check", async ({
  shop,
  staff,
  openPhone,
}) => {
  const stock: Record<string, number> = {};
  for (let index = 0; index < 30; index++) {
    stock[(await shop.createProduct(`Pain ${index}`, "bakery", 100)).id] = 50;
  }
  await shop.openSession(staff.aicha, stock);
  const page = await openPhone(staff.aicha, { viewport: { width: 360, height: 640 } });
  const readTouchCount = await createTouchCounter(page);

  await countOutgoing(page, Array(10).fill([0, 7, 24]).flat());
  await signCount(page, staff.aicha);
  await expect(page.getByText("Your count is signed")).toBeVisible();
  expect(await readTouchCount()).toBeLessThanOrEqual(70);

  await passPhone(page, staff.brice);
  await confirmLines(page, 30);
  await signCount(page, staff.brice);
  await expectOnDuty(page, staff.brice);
  expect(await readTouchCount()).toBeLessThanOrEqual(40);
});

test("a double tap on Sign at closing time ends the session once", async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 20 });
  const page = await openPhone(staff.aicha);
  let requestCount = 0;
  page.on("request", (request) => request.url().endsWith("/end") && requestCount++);

  await countOutgoing(page, [5]);
  await page.getByRole("radio", { name: "Closing time" }).click();
  await pressButton(page, "Sign with my PIN");
  await getPinField(page).fill(staff.aicha.pin);
  await getButton(page, "Sign").dblclick();
  await pressButton(page, "Done");

  await expect(getButton(page, "Open session")).toBeVisible();
  expect(requestCount).toBe(1);
  expect(await shop.getSession(session)).toMatchObject({
    state: "handed_over",
    handovers: [],
    lines: [{ outgoing: 5 }],
  });
});

test("a wrong or locked PIN loses nothing", async ({ shop, staff, openPhone }) => {
  await shop.openSession(staff.aicha, { Baguette: 20 });
  const page = await openPhone(staff.aicha);
  await countOutgoing(page, [5]);

  await signCount(page, { pin: "0000" });
  await expect(page.getByText("Wrong PIN.")).toBeVisible();
  for (let attempt = 2; attempt <= 5; attempt++) await submitPin(page, "0000", "Sign");
  await submitPin(page, staff.aicha.pin, "Sign");
  await expect(page.getByText(/Account locked/)).toBeVisible();

  await shop.call(shop.admin, "unlockUser", { params: { id: staff.aicha.id } });
  await submitPin(page, staff.aicha.pin, "Sign");
  await expect(page.getByTestId("result-expected")).toContainText("2,250");
});

test("cancelling a waiting handover resumes the session with a blank sheet", async ({
  shop,
  staff,
  openPhone,
}) => {
  await shop.openSession(staff.aicha, { Baguette: 20 });
  const page = await openPhone(staff.aicha);
  await countOutgoing(page, [5]);
  await signCount(page, staff.aicha);
  await pressButton(page, "Done");

  await pressButton(page, "Cancel the handover");
  await pressButton(page, "Cancel it");
  await pressButton(page, "Hand over");

  await expect(getSheet(page).getByRole("progressbar")).toHaveText("0 of 1");
});

test("a seller takes over from a colleague who has gone, with a witness", async ({
  shop,
  staff,
  openPhone,
}) => {
  const outgoing = await shop.openSession(staff.aicha, { Baguette: 20 });
  const page = await openPhone(staff.brice);

  await pressButton(page, "Take over with a witness");
  await enterQuantities(page, [12]);
  await pressButton(page, "Sign as a witness");
  await signAsWitness(page, staff.clerk);
  await pressButton(page, "Continue the handover");
  await signCount(page, staff.brice);

  await expectOnDuty(page, staff.brice);
  expect(await shop.getSession(outgoing)).toMatchObject({
    state: "handed_over",
    lines: [{ outgoing: 12 }],
    disputes: [],
    warnings: [{ code: "witnessed_count" }],
  });
});

test("a clerk ends the session of a seller who has gone, and sees no money", async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 20 });
  const page = await openPhone(staff.clerk);

  await page.goto("/app/witness?section=bakery");
  await enterQuantities(page, [12]);
  await page.getByRole("radio", { name: "Closing time" }).click();
  await pressButton(page, "Sign as a witness");
  await submitPin(page, staff.clerk.pin, "Sign");

  await expect(page.getByText("Samuel signed for Aïcha.")).toBeVisible();
  await expect(page.getByTestId("signed-screen")).not.toContainText("FCFA");
  expect(await shop.getSession(session)).toMatchObject({
    state: "handed_over",
    lines: [{ outgoing: 12 }],
  });
});
