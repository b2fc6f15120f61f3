import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./dev/support/chromium";

const DISABLED_FEATURES = [
  // These start one more renderer for each page, which costs a third of its CPU time.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // Chromium reads only the last --disable-features, so these repeat Playwright's own.
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "MediaRouter",
  "PaintHolding",
];

const { executablePath, args } = getLaunchOptions();

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: {
      executablePath,
      args: [...args, `--disable-features=${DISABLED_FEATURES.join(",")}`],
    },
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
