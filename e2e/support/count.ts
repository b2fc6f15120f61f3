import type { Page } from "@playwright/test";
import { pressButton } from "./controls";

const KEY_NAMES: Record<string, string> = { "*": "times", "+": "plus", "<": "backspace" };

/** The sheet in front. A seller's other sheets are in the page too, hidden. */
export function getSheet(page: Page) {
  return page.getByTestId("count-sheet").filter({ visible: true });
}

export function getLine(page: Page, productName: string) {
  return getSheet(page)
    .getByTestId("count-line")
    .filter({ has: page.getByText(productName, { exact: true }) });
}

export function pressKey(page: Page, name: string) {
  return getSheet(page).getByTestId(`count-key-${name}`).click();
}

/** Presses one key per character of `keys`, such as "4*30+7". "<" is the backspace key. */
export async function typeKeys(page: Page, keys: string) {
  for (const key of keys) await pressKey(page, KEY_NAMES[key] ?? key);
}

/** Fills consecutive lines: the digits and Next, or the key beside the digits for 0. */
export async function enterQuantities(page: Page, quantities: number[]) {
  for (const qty of quantities) {
    if (qty > 0) await typeKeys(page, String(qty));
    await pressKey(page, qty > 0 ? "next" : "zero");
  }
}

export function getActiveValue(page: Page) {
  return getSheet(page).getByTestId("count-active-value");
}

export function getActiveLine(page: Page) {
  return getSheet(page).getByRole("button", { pressed: true });
}

/** Moves the cursor to the first product that matches `query`. */
export async function findProduct(page: Page, query: string) {
  await pressButton(page, "Find a product");
  await page.getByRole("textbox", { name: "Name or price" }).fill(query);
  await page.getByTestId("count-search-result").first().click();
}
