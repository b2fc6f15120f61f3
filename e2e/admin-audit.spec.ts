import { addDays, getShopTime } from "@fournil/domain";
import dayjs from "dayjs";
import { expectAccessible } from "./support/accessibility";
import { openMoreLink, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

test("the owner reads and filters the audit log", async ({ shop, staff, openPhone }) => {
  for (let index = 0; index < 20; index++) await shop.createProduct("Flan", "pastry", index);
  await shop.recordReceipt({ Ficelle: 50 });
  await shop.updateProduct("Baguette", { unitPrice: 175 });
  const page = await openPhone(staff.owner);
  await openMoreLink(page, "Audit log");
  const entries = page.getByTestId("audit-entry");

  await test.step("by kind, with before and after", async () => {
    await page.getByLabel("Kind").selectOption("Products");
    await expect(entries.first()).toContainText("Pauline Ngono changed Baguette");
    await expect(entries.first()).toContainText("Price: 150 FCFA → 175 FCFA");
    await pressButton(page, "Clear filters");
  });

  await test.step("by person", async () => {
    await page.getByRole("combobox", { name: "Person" }).selectOption("Samuel");
    await expect(entries).toHaveText([
      /Samuel booked a receipt in Bakery.*50 Ficelle/,
      /Samuel signed in/,
    ]);
    await expectAccessible(page);
  });

  await test.step("by day", async () => {
    const { timeZone } = (await shop.call(staff.owner, "getShop")).settings;
    const today = getShopTime(new Date().toISOString(), timeZone).day;
    await pressButton(page, "All days");
    if (today.endsWith("-01")) await pressButton(page, "Previous month");
    await pressButton(page, dayjs(addDays(today, -1)).format("dddd D MMMM YYYY"));
    await expect(page.getByText("Nothing recorded")).toBeVisible();
    await pressButton(page, "Clear filters");
  });

  await test.step("scrolling loads older pages", async () => {
    await expect(async () => {
      await entries.last().scrollIntoViewIfNeeded();
      expect(await entries.last().textContent()).toContain("Pauline Ngono set up the shop.");
    }).toPass({ intervals: [100] });
  });
});
