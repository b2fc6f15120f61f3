import { randomUUID } from "node:crypto";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import type { FastifyInstance, RouteOptions } from "fastify";
import { expect, onTestFinished } from "vitest";
import type { DriverUser } from "../../../dev/support/shop-driver";
import { buildApp, type AppOptions } from "../../src/app";
import { test } from "../support/fixtures";
import { createTemporaryDirectory } from "../support/processes";

const PUBLIC_URLS = [
  "/",
  "/app",
  "/app/*",
  "/auth/sign-in",
  "/live",
  "/openapi.json",
  "/setup",
  "/status",
];

/** Builds the app, and collects every route that Fastify registers for it. */
async function buildObservedApp(options: AppOptions) {
  const routes: RouteOptions[] = [];
  function observeInstance({ fastify }: { fastify: FastifyInstance }) {
    fastify.addHook("onRoute", (route) => void routes.push(route));
  }
  subscribe("fastify.initialization", observeInstance);
  const app = await buildApp(options);
  unsubscribe("fastify.initialization", observeInstance);
  onTestFinished(() => app.close());
  await app.ready();
  return { app, routes };
}

/** Whether `user` gets past the token and role check. The body is invalid, so no write runs. */
async function isAdmitted(
  app: FastifyInstance,
  { method, url }: Pick<RouteOptions, "method" | "url">,
  user: DriverUser | null,
) {
  const { statusCode } = await app.inject({
    method,
    url: url.replace(/:\w+/g, randomUUID()),
    headers: {
      "content-type": "application/json",
      ...(user && { authorization: `Bearer ${user.token}` }),
    },
    body: "{",
  });
  expect(statusCode, `${method} ${url}`).toBeLessThan(500);
  return statusCode !== 401 && statusCode !== 403;
}

test("every route admits exactly the roles that it declares", async ({
  database,
  clock,
  staff,
}) => {
  const webDirectory = await createTemporaryDirectory();
  const { app, routes } = await buildObservedApp({
    database,
    systemClock: clock.readTime,
    webDirectory,
  });

  for (const route of routes) {
    const roles = route.config?.roles;
    expect(roles?.length, `Roles of ${route.method} ${route.url}`).toBeGreaterThan(0);
    for (const user of [null, staff.owner, staff.clerk, staff.aicha]) {
      const expected =
        PUBLIC_URLS.includes(route.url) || (user !== null && roles.includes(user.role));
      const label = `${route.method} ${route.url} as ${user?.role ?? "anonymous"}`;
      expect(await isAdmitted(app, route, user), label).toBe(expected);
    }
  }
  expect(routes.map(({ url }) => url)).toEqual(expect.arrayContaining([...PUBLIC_URLS, "/users"]));
});

test("a route that declares no roles admits nobody", async ({ database, clock, staff }) => {
  const app = await buildApp({ database, systemClock: clock.readTime });
  onTestFinished(() => app.close());
  app.get("/undeclared", () => ({}));

  expect(await isAdmitted(app, { method: "GET", url: "/undeclared" }, staff.owner)).toBe(false);
});
