import type { Page } from "@playwright/test";

/** Screens further down the stack stay in the page, hidden, and can have the same test id. */
export function getVisible(page: Page, testId: string) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function getStockRow(page: Page, productName: string) {
  return getVisible(page, "stock-row").filter({ hasText: productName });
}

export function getStockQuantity(page: Page, productName: string) {
  return getStockRow(page, productName).getByTestId("stock-quantity");
}

export async function openTab(page: Page, name: "Shelf" | "Takings" | "Sessions" | "Profile") {
  await page.getByRole("tab", { name }).click();
}

export async function pressBack(page: Page) {
  await page.getByRole("button", { name: "Back", exact: true }).click();
}

/** Presses the slip button, and returns the body of the page that is sent to the printer. */
export async function printSlip(page: Page) {
  await page.getByRole("button", { name: "Print or share the slip" }).click();
  return page.frameLocator("#print-frame").locator("body");
}
