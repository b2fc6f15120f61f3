import { addDays, DEFAULT_TIME_ZONE, getInstant, getShopTime } from "@fournil/domain";
import { chromium, expect, type BrowserContextOptions, type Page } from "@playwright/test";
import { startDemoServer } from "../demo/demo-server";
import { LOGINS } from "../demo/logins";
import { getLaunchOptions } from "../support/chromium";
import { signIn } from "../support/sign-in";

const OUTPUT_DIRECTORY = "docs/screenshots";
const SETTLE_DELAY_MS = 900;
const TOAST_TIMEOUT_MS = 10_000;
const PHONE_VIEWPORT = { width: 390, height: 800 };

type OpenApp = (
  login: { username: string; pin: string },
  options?: BrowserContextOptions,
) => Promise<Page>;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name }).first().click();
}

async function pressKeys(page: Page, keyNames: string): Promise<void> {
  for (const keyName of keyNames.split(" "))
    await page.locator(`[data-testid=count-key-${keyName}]:visible`).click();
}

async function captureOwner(openApp: OpenApp): Promise<void> {
  const page = await openApp(LOGINS.owner);
  await saveScreenshot(page, "owner-dashboard");
  await page.getByRole("tab", { name: "Sessions" }).click();
  await pressButton(page, /1 dispute/);
  await saveScreenshot(page, "owner-review");

  const widePage = await openApp(LOGINS.owner, {
    viewport: { width: 1_280, height: 800 },
    deviceScaleFactor: 1,
  });
  await saveScreenshot(widePage, "owner-dashboard-wide");
  await widePage.getByRole("tab", { name: "Sessions" }).click();
  await pressButton(widePage, /1 dispute/);
  await saveScreenshot(widePage, "owner-review-wide");
}

async function captureClerk(openApp: OpenApp): Promise<void> {
  const page = await openApp(LOGINS.clerk);
  await saveScreenshot(page, "clerk-home");
  await pressButton(page, "New receipt");
  await page
    .getByTestId("section-choice")
    .getByRole("button", { name: /^Bakery/ })
    .click();
  await pressKeys(page, "4 times 3 0 next 2 4 next 8");
  await saveScreenshot(page, "clerk-receipt");
}

async function captureFrenchSeller(openApp: OpenApp): Promise<void> {
  const page = await openApp(LOGINS.aicha, { locale: "fr-FR" });
  await saveScreenshot(page, "seller-home-fr");
  await pressButton(page, /^Pass/);
  await pressKeys(page, "4 times 3 0 plus 7 next 9 next");
  await saveScreenshot(page, "seller-count-fr");
}

async function captureSeller(openApp: OpenApp): Promise<void> {
  const page = await openApp(LOGINS.aicha);
  await saveScreenshot(page, "seller-home");
  await page.getByTestId("stock-row").first().click();
  await saveScreenshot(page, "seller-product");
  await pressButton(page, "Back");
  await pressButton(page, "Record takings");
  await page.getByRole("textbox", { name: "Amount" }).fill("72950");
  await saveScreenshot(page, "seller-takings");
  await pressButton(page, "Save takings");
  const toast = page.getByText(/recorded$/);
  await expect(toast).toBeInViewport();
  await expect(toast).not.toBeInViewport({ timeout: TOAST_TIMEOUT_MS });

  await pressButton(page, "Hand over");
  await pressKeys(page, "4 times 3 0 plus 7 next 9 next 2 next");
  await saveScreenshot(page, "seller-count");
  await pressKeys(page, `1 2 next 1 5 next 3 next${" zero".repeat(11)}`);
  await pressButton(page, "My takings are all in");
  await pressButton(page, "Sign with my PIN");
  await page.getByLabel("PIN", { exact: true }).fill(LOGINS.aicha.pin);
  await pressButton(page, /^Sign$/);
  await saveScreenshot(page, "seller-signed");

  await pressButton(page, "Pass the phone to the next seller");
  await pressButton(page, LOGINS.brice.name);
  await page.getByTestId("count-confirm").click();
  await page.getByTestId("count-correct").click();
  await pressKeys(page, "7 next");
  await saveScreenshot(page, "seller-check");
}

async function takeScreenshots(): Promise<void> {
  // Late in a morning shift, whatever the hour at which this runs.
  const yesterday = addDays(getShopTime(Date.now(), DEFAULT_TIME_ZONE).day, -1);
  const now = Date.parse(getInstant(yesterday, "13:54", DEFAULT_TIME_ZONE));
  const demo = await startDemoServer(now);
  const browser = await chromium.launch(getLaunchOptions());
  const openApp: OpenApp = async (login, options) => {
    const page = await browser.newPage({
      viewport: PHONE_VIEWPORT,
      deviceScaleFactor: 2,
      locale: "en-GB",
      ...options,
    });
    await page.clock.setSystemTime(now);
    await page.goto(demo.appUrl);
    await signIn(page, login);
    return page;
  };
  try {
    for (const capture of [captureOwner, captureClerk, captureFrenchSeller, captureSeller])
      await capture(openApp);
  } finally {
    await browser.close();
    await demo.dispose();
  }
}

void takeScreenshots();
