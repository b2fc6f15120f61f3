import type { Page } from "@playwright/test";

/** Signs in on the sign-in screen, in either language, and waits for the role's home. */
export async function signIn(
  page: Page,
  { username, pin }: { username: string; pin: string },
): Promise<void> {
  await page
    .getByRole("textbox", { name: /^(Username|Identifiant|Nom d.utilisateur)$/ })
    .fill(username);
  await page.getByLabel(/^(PIN|Code PIN)$/).fill(pin);
  await page.getByRole("button", { name: /^(Sign in|Se connecter)$/ }).click();
  await page.waitForURL(/\/app\/(seller|clerk|admin)/);
}
