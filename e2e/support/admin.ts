import type { Page } from "@playwright/test";

export function pressButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true }).click();
}

export function openAdminTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

/** Opens a screen that the administrator's More tab links to. */
export async function openMoreLink(page: Page, title: string) {
  await openAdminTab(page, "More");
  await page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
}
