import { LOGINS } from "../dev/demo/logins";
import { expectAccessible } from "./support/accessibility";
import { openMoreLink, openTab, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

test("the owner changes the settings", async ({ shop, openPhone }) => {
  await shop.setUpShop(LOGINS.owner, { businessName: "Fournil" });
  const page = await openPhone(LOGINS.owner);
  await openTab(page, "More");
  await expectAccessible(page);
  await openMoreLink(page, "Settings");

  await page.getByLabel("Business name").fill("Au Bon Pain");
  await page.getByRole("combobox", { name: "Time zone" }).selectOption("Europe/Paris");
  await page.getByRole("radio", { name: "6 digits" }).click();
  await page.getByLabel("Currency").fill("eur");
  await expectAccessible(page);
  await pressButton(page, "Save");
  await expect(page.getByText("Settings saved")).toBeVisible();
  expect((await shop.call(shop.admin, "getShop")).settings).toEqual({
    businessName: "Au Bon Pain",
    timeZone: "Europe/Paris",
    pinLength: 6,
    currency: "EUR",
  });

  await test.step("the first product locks the currency", async () => {
    await shop.createProduct("Baguette", "bakery", 110);
    await expect(page.getByLabel("Currency")).not.toBeEditable();
  });
});

test("the side rail asks before it leaves unsaved settings", async ({ staff, openPhone }) => {
  const page = await openPhone(staff.owner, { viewport: { width: 1280, height: 800 } });
  await openMoreLink(page, "Settings");
  await page.getByLabel("Business name").fill("Au Bon Pain");

  await openTab(page, "Products");
  await pressButton(page, "Leave");

  await expect(page.getByTestId("product-list")).toBeVisible();
});
