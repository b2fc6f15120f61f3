import { expect, type Page, type Route } from "@playwright/test";
import type { ServerProcess } from "../../dev/support/server-process";

export function getBanner(page: Page) {
  return page.getByTestId("offline-banner");
}

/** Runs in the page. A route's script element exists only while that route is loading. */
function isReadyForOutage() {
  return (
    performance.getEntriesByType("resource").some(({ name }) => name.includes("/outbox-")) &&
    document.querySelector("script[src]:not([defer])") === null &&
    Object.keys(localStorage).some((key) => key.includes("listProducts"))
  );
}

/** Kills the server once the app has fetched its routes and data, and waits for the banner. */
export async function stopServer(server: ServerProcess, page: Page) {
  await page.waitForFunction(isReadyForOutage);
  await server.stop();
  await expect(getBanner(page)).toBeVisible();
}

async function dropResponse(server: ServerProcess, route: Route) {
  const url = server.url + new URL(route.request().url()).pathname;
  await expect(await route.fetch({ url })).toBeOK();
  await route.abort();
}

/** Lets the next request to `pattern` commit on the server, and drops its response. */
export function dropNextResponse(server: ServerProcess, page: Page, pattern: string) {
  return page.route(pattern, (route) => dropResponse(server, route), { times: 1 });
}

/**
 * Lets the first attempt of every write commit on the server, and drops its response. Returns the
 * number of attempts by write id.
 */
export async function dropFirstResponses(server: ServerProcess, page: Page) {
  const attemptCounts = new Map<string, number>();
  await page.route(/\/(movements|sessions|counts|payments)$/, async (route) => {
    const { id } = route.request().postDataJSON() ?? {};
    if (!id) return route.fallback();
    attemptCounts.set(id, (attemptCounts.get(id) ?? 0) + 1);
    if (attemptCounts.get(id) > 1) return route.fallback();
    await dropResponse(server, route);
  });
  return attemptCounts;
}
