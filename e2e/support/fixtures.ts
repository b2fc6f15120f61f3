import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import { SHOP_HOSTNAME } from "../../dev/support/chromium";
import { createScratchDatabase, type ScratchDatabase } from "../../dev/support/databases";
import { ServerProcess } from "../../dev/support/server-process";
import { ShopDriver } from "../../dev/support/shop-driver";
import { signIn } from "../../dev/support/sign-in";
import { seedSmallShop, type SmallShopStaff } from "../../dev/support/small-shop";
import { createFetchTransport } from "../../dev/support/transport";

export const MILLISECONDS_PER_DAY = 86_400_000;

type Login = { username: string; pin: string };

type Fixtures = {
  /** The server starts this many days in the past; `server.setClockOffset` moves it forward. */
  startDaysAgo: number;
  database: ScratchDatabase;
  server: ServerProcess;
  /** Drives the server through its API. The shop is empty unless the test also uses `staff`. */
  shop: ShopDriver;
  staff: SmallShopStaff;
  /** Opens the app on a new device, and signs in when given a user. */
  openPhone: (user?: Login, options?: BrowserContextOptions) => Promise<Page>;
};

/** A zone in which it is now about 15:00, so that no test runs across the shop's midnight. */
function getAfternoonTimeZone() {
  const hoursAhead = ((15 - new Date().getUTCHours() + 36) % 24) - 12;
  return `Etc/GMT${hoursAhead > 0 ? "-" : "+"}${Math.abs(hoursAhead)}`;
}

export const test = base.extend<Fixtures>({
  startDaysAgo: [0, { option: true }],

  database: async ({}, provide) => {
    const database = await createScratchDatabase();
    await provide(database);
    await database.drop();
  },

  server: async ({ database, startDaysAgo }, provide) => {
    const server = await ServerProcess.create(database.url);
    await server.setClockOffset(-startDaysAgo * MILLISECONDS_PER_DAY);
    await server.start();
    await provide(server);
    await server.dispose();
  },

  shop: ({ server }, provide) => provide(new ShopDriver(createFetchTransport(server.url))),

  staff: async ({ shop }, provide) => provide(await seedSmallShop(shop, getAfternoonTimeZone())),

  openPhone: async ({ browser, server }, provide) => {
    const origin = `http://${SHOP_HOSTNAME}:${server.port}`;
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provide(async (user, options) => {
      const context = await browser.newContext({ baseURL: origin, ...options });
      contexts.push(context);
      context.on("weberror", (error) => pageErrors.push(`Uncaught ${error.error().stack}`));
      context.on("request", (request) => {
        const url = new URL(request.url());
        if (url.protocol.startsWith("http") && url.origin !== origin)
          pageErrors.push(`Request to ${url}`);
      });
      const page = await context.newPage();
      await page.goto("/app/");
      if (user) await signIn(page, user);
      return page;
    });

    for (const context of contexts) await context.close();
    expect(pageErrors).toEqual([]);
  },
});

export { expect, signIn };
