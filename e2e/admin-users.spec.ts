import type { Page } from "@playwright/test";
import { expectAccessible } from "./support/accessibility";
import { openTab, pressButton, submitPin } from "./support/controls";
import { expect, test } from "./support/fixtures";

function getUserRow(page: Page, name: string) {
  return page.getByTestId("user-list").getByRole("button", { name });
}

async function confirmAction(page: Page, name: string) {
  await pressButton(page, name);
  await page.getByRole("dialog").getByRole("button", { name }).click();
}

test("the owner creates a seller, then makes them an administrator", async ({
  shop,
  staff,
  openPhone,
}) => {
  const credentials = { username: "nadege", pin: "1234" };
  const page = await openPhone(staff.owner);
  await openTab(page, "Users");
  await expectAccessible(page);
  await pressButton(page, "Add a user");

  await test.step("invalid fields show their errors", async () => {
    await page.getByLabel("Name", { exact: true }).fill("Nadège");
    await page.getByLabel("Username").fill(" BRICE ");
    await page.getByLabel("PIN").fill("12");
    await pressButton(page, "Save");
    await expect(page.getByRole("alert")).toHaveText(["Choose one.", "Enter 4 to 6 digits."]);
    await expectAccessible(page);
  });

  await test.step("a taken username is refused", async () => {
    await page.getByRole("combobox", { name: "Section" }).selectOption("Bakery");
    await page.getByLabel("PIN").fill(credentials.pin);
    await pressButton(page, "Save");
    await expect(page.getByText("Someone already has this username.")).toBeVisible();
  });

  await test.step("the new seller can sign in", async () => {
    await page.getByLabel("Username").fill(credentials.username);
    await pressButton(page, "Save");
    await expect(getUserRow(page, "Nadège")).toContainText("Salesperson · Bakery");
    expect((await shop.call(null, "signIn", { body: credentials })).role).toBe("seller");
  });

  await test.step("a promotion requires the owner's PIN", async () => {
    await getUserRow(page, "Nadège").click();
    await page.getByLabel("Role").selectOption("Administrator");
    await pressButton(page, "Save");
    await submitPin(page.getByRole("dialog"), "0000", "Confirm");
    await expect(page.getByText("Wrong PIN.")).toBeVisible();
    await submitPin(page.getByRole("dialog"), staff.owner.pin, "Confirm");
    await expect(getUserRow(page, "Nadège")).toContainText("Administrator");
  });
});

test("the owner controls a seller's access", async ({ shop, staff, openPhone }) => {
  const signInBrice = (pin: string) => shop.signIn({ ...staff.brice, pin });
  for (let attempt = 0; attempt < 5; attempt++) await expect(signInBrice("0000")).rejects.toThrow();
  const page = await openPhone(staff.owner, { viewport: { width: 1280, height: 800 } });
  await openTab(page, "Users");
  const row = getUserRow(page, "Brice");
  await row.click();

  await test.step("lifting a lock", async () => {
    await expect(row).toContainText("Locked");
    await pressButton(page, "Lift the lock");
    await expect(row).not.toContainText("Locked");
    await expect(signInBrice(staff.brice.pin)).resolves.toHaveProperty("token");
  });

  await test.step("resetting a PIN", async () => {
    await page.getByLabel("Reset PIN").fill("9876");
    await pressButton(page, "Save");
    await submitPin(page.getByRole("dialog"), staff.owner.pin, "Confirm");
    await expect(page.getByLabel("Reset PIN")).toBeEmpty();
    await expect(signInBrice("9876")).resolves.toHaveProperty("token");
  });

  await test.step("deactivating", async () => {
    await confirmAction(page, "Deactivate");
    await expect(row).toContainText("Inactive");
    await expect(signInBrice("9876")).rejects.toMatchObject({ code: "wrong_pin" });
  });

  await test.step("reactivating", async () => {
    await confirmAction(page, "Reactivate");
    await expect(row).not.toContainText("Inactive");
    await expect(signInBrice("9876")).resolves.toHaveProperty("token");
  });

  await test.step("the last administrator cannot be deactivated", async () => {
    await getUserRow(page, staff.owner.name).click();
    await confirmAction(page, "Deactivate");
    await expect(page.getByText("The shop needs at least one active administrator.")).toBeVisible();
  });
});
