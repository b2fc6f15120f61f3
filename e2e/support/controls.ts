import type { Locator, Page } from "@playwright/test";

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true });
}

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return getButton(scope, name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

/** Opens a screen that the administrator's More tab links to. */
export async function openMoreLink(page: Page, title: string) {
  await openTab(page, "More");
  await pressButton(page, new RegExp(`^${title}`));
}

/** Screens further down the stack stay in the page, hidden, and can have the same test id. */
export function getVisibleElement(page: Page, testId: string) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function getPinField(scope: Page | Locator) {
  return scope.getByLabel("PIN", { exact: true });
}

/** Types `pin` key by key, so that a touch counter includes its digits. */
export async function submitPin(scope: Page | Locator, pin: string, buttonName: string) {
  await getPinField(scope).pressSequentially(pin);
  await pressButton(scope, buttonName);
}

/** Presses `buttonName`, and returns the body of the document that is sent to the printer. */
export async function printDocument(page: Page, buttonName: string) {
  await pressButton(page, buttonName);
  return page.frameLocator("#print-frame").locator("body");
}
