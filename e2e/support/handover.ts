import { expect, type Page } from "@playwright/test";
import type { ShopDriver } from "../../dev/support/shop-driver";
import { getButton, pressButton, submitPin } from "./controls";
import { enterQuantities, getSheet } from "./count";

/** From home to the review: counts every listed line, and confirms the takings. */
export async function countOutgoing(page: Page, quantities: number[]) {
  await pressButton(page, "Hand over");
  await enterQuantities(page, quantities);
  await pressButton(page, "My takings are all in");
}

export async function signCount(page: Page, { pin }: { pin: string }) {
  await pressButton(page, "Sign with my PIN");
  await submitPin(page, pin, "Sign");
}

/** Completes the witness's PIN dialog that is open. */
export async function signAsWitness(page: Page, { name, pin }: { name: string; pin: string }) {
  await page.getByRole("combobox", { name: "Witness" }).selectOption({ label: name });
  await submitPin(page, pin, "Sign");
}

export async function passPhone(page: Page, { name }: { name: string }) {
  await pressButton(page, "Pass the phone to the next seller");
  await pressButton(page, name);
}

export async function confirmLines(page: Page, lineCount: number) {
  for (let index = 0; index < lineCount; index++) {
    await getSheet(page).getByTestId("count-confirm").click();
  }
}

export async function correctLine(page: Page, qty: number) {
  await getSheet(page).getByTestId("count-correct").click();
  await enterQuantities(page, [qty]);
}

export async function expectOnDuty(page: Page, { name }: { name: string }) {
  await expect(page.getByRole("heading", { name: `Hello, ${name}` })).toBeVisible();
  await expect(getButton(page, "Hand over")).toBeVisible();
}

export async function getLatestSession(shop: ShopDriver) {
  const { items } = await shop.call(shop.admin, "listSessions", { query: { section: "bakery" } });
  return shop.getSession(items[0]);
}
