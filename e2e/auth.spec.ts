import { expectAccessible } from "./support/accessibility";
import { pressButton, submitPin } from "./support/controls";
import { expect, signIn, test } from "./support/fixtures";

test("first-run setup explains bad input beside its field, then signs the owner in", async ({
  openPhone,
  shop,
}) => {
  const page = await openPhone(undefined, { timezoneId: "Africa/Ouagadougou" });
  await pressButton(page, "Create the shop");
  await expect(page.getByText("Fill this in.")).toHaveCount(3);
  await expect(page.getByText("Enter 4 to 6 digits.")).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel("Business name").fill("Au Bon Pain");
  await page.getByLabel("Your name").fill("Pauline");
  await page.getByLabel("Username").fill(" Pauline ");
  await page.getByLabel("Confirm PIN").fill("2581");
  await submitPin(page, "2580", "Create the shop");
  await expect(page.getByText("The two PINs are not the same.")).toBeVisible();
  await page.getByLabel("Confirm PIN").fill("2580");
  await pressButton(page, "Create the shop");
  await expect(page).toHaveURL(/\/app\/admin/);

  const owner = await shop.call(null, "signIn", { body: { username: "pauline", pin: "2580" } });
  const { settings } = await shop.call(owner, "getShop");
  expect(settings).toMatchObject({ currency: "XAF", timeZone: "Africa/Ouagadougou" });
});

test("sign-in says that it needs the server, and keeps what was typed", async ({
  openPhone,
  server,
  staff,
}) => {
  const page = await openPhone();
  await page.getByLabel("Username").fill(staff.aicha.username);
  await server.stop();
  await submitPin(page, staff.aicha.pin, "Sign in");
  await expect(page.getByText(/This needs the shop server/)).toBeVisible();

  await server.start();
  await expect(page.getByText("Connected to the shop server")).toBeVisible();
  await pressButton(page, "Sign in");
  await expect(page).toHaveURL(/\/app\/seller/);
});

test("server connect offers Retry, then takes an address as people type it", async ({
  openPhone,
  server,
  staff,
}) => {
  const page = await openPhone();
  await page.getByRole("button", { name: "Connected to the shop server" }).click();
  await expect(page.getByLabel("Server address")).toHaveValue(`shop.test:${server.port}`);
  await server.stop();
  await pressButton(page, "Connect");
  await expect(page.getByText("Server not found on this network")).toBeVisible();
  await expectAccessible(page);

  await server.start();
  await pressButton(page, "Retry");
  await expect(page.getByText("Server found. Boulangerie du Carrefour")).toBeVisible();
  await page.getByLabel("Server address").fill(` Shop.test : ${server.port}/app/ `);
  await pressButton(page, "Connect");
  await signIn(page, staff.clerk);
});

test("a PIN reset signs the user out at once, and their username is offered again", async ({
  openPhone,
  shop,
  staff,
}) => {
  const page = await openPhone(staff.aicha);
  await shop.call(staff.owner, "updateUser", {
    params: { id: staff.aicha.id },
    body: { pin: "9876", adminPin: staff.owner.pin },
  });
  await expect(page.getByText("You were signed out. Sign in again.")).toBeVisible();

  await page.getByRole("button", { name: "aicha" }).click();
  await submitPin(page, "9876", "Sign in");
  await expect(page).toHaveURL(/\/app\/seller/);
});

test("an address that is unknown or another role's leads back home", async ({
  openPhone,
  staff,
}) => {
  const page = await openPhone(staff.clerk);
  await page.goto("/app/admin/users");
  await expect(page).toHaveURL(/\/app\/clerk$/);

  await page.goto("/app/no-such-page");
  await pressButton(page, "Go to the home screen");
  await expect(page).toHaveURL(/\/app\/clerk$/);
});

test("ten idle minutes lock the administrator's screens, also across a reload", async ({
  openPhone,
  staff,
}) => {
  const page = await openPhone(staff.owner);
  const usersTab = page.getByRole("tab", { name: "Users" });
  const lockHeading = page.getByRole("heading", { name: "Screen locked" });
  const startTime = Date.now();
  const setElapsedMinutes = (minutes: number) =>
    page.clock.setSystemTime(startTime + minutes * 60_000);

  await setElapsedMinutes(9);
  await usersTab.click();
  await setElapsedMinutes(18);
  await page.reload();
  await expect(usersTab).toBeVisible();

  await setElapsedMinutes(20);
  await page.keyboard.press("Shift");
  await expect(lockHeading).toBeVisible();
  await page.reload();
  await submitPin(page, "0000", "Unlock");
  await expect(page.getByText("Wrong PIN.")).toBeVisible();
  await expect(usersTab).toBeHidden();

  await submitPin(page, staff.owner.pin, "Unlock");
  await expect(usersTab).toHaveAttribute("aria-selected", "true");
});
