import { LIMITS } from "@fournil/domain";
import type { FastifyInstance, InjectOptions } from "fastify";
import { beforeAll, expect, test } from "vitest";
import { LOGINS } from "../../../dev/demo/logins";
import { createScratchDatabase } from "../../../dev/support/databases";
import { ShopDriver } from "../../../dev/support/shop-driver";
import { createInjectTransport } from "../../../dev/support/transport";
import { buildApp } from "../../src/app";
import { connectDatabase } from "../../src/db/connection";
import { migrateDatabase } from "../../src/db/migrate";
import { WEB_BUILD_DIRECTORY } from "../../src/paths";

let app: FastifyInstance;
let shop: ShopDriver;

beforeAll(async () => {
  const scratchDatabase = await createScratchDatabase();
  const database = connectDatabase(scratchDatabase.url);
  await migrateDatabase(database);
  app = await buildApp({ database, systemClock: Date.now, webDirectory: WEB_BUILD_DIRECTORY });
  await app.listen({ host: "127.0.0.1", port: 0 });
  shop = new ShopDriver(createInjectTransport(app));
  await shop.setUpShop(LOGINS.owner, { businessName: "Chez Pauline" });
  return async () => {
    await app.close();
    await database.$client.end();
    await scratchDatabase.drop();
  };
});

function sendAsAdmin({ headers, ...request }: InjectOptions) {
  const authorization = `Bearer ${shop.admin.token}`;
  return app.inject({
    ...request,
    headers: { authorization, "content-type": "application/json", ...headers },
  });
}

test.each([
  ["a malformed URL", { url: "/sessions/%E0%A4%A" }],
  ["an oversized URL parameter", { url: `/sessions/${"x".repeat(500)}` }],
  ["an unknown route", { url: "/unknown" }],
  ["an unknown method", { method: "DELETE", url: "/movements" }],
  ["malformed JSON", { method: "POST", url: "/products", body: "{" }],
  ["a __proto__ key", { method: "POST", url: "/products", body: '{"__proto__":{}}' }],
  [
    "an unknown content type",
    { method: "POST", url: "/products", headers: { "content-type": "text/xml" }, body: "<a/>" },
  ],
  [
    "a text body",
    { method: "POST", url: "/products", headers: { "content-type": "text/plain" }, body: "a" },
  ],
  ["a path outside the web build", { url: "/app/..%2Fserver%2Fmain.mjs" }],
  ["a NUL in a file name", { url: "/app/%00.js" }],
])("%s gets a 4xx with a code and a message", async (_description, request) => {
  const response = await sendAsAdmin(request);

  expect(String(response.statusCode)).toMatch(/^4/);
  expect(response.json()).toMatchObject({
    code: expect.stringMatching(/^(invalid|not_found)$/),
    message: expect.any(String),
  });
});

test("oversized headers get a 400 with a code", async () => {
  const response = await fetch(`${app.listeningOrigin}/status`, {
    headers: { cookie: "x".repeat(20_000) },
  });

  expect([response.status, (await response.json()).code]).toEqual([400, "invalid"]);
});

test.each([
  [
    "body size",
    { method: "POST", url: "/products", body: " ".repeat(LIMITS.bodyBytes + 1) },
    { code: "too_large" },
  ],
  [
    "line count",
    { method: "POST", url: "/movements", body: { lines: Array(LIMITS.lineCount + 1).fill(0) } },
    { message: "lines has over 5000 items" },
  ],
  [
    "text length",
    {
      method: "PATCH",
      url: "/settings",
      body: { businessName: "x".repeat(LIMITS.nameLength + 1) },
    },
    { field: "businessName" },
  ],
  ["date range", { url: "/dashboard?from=2015-01-01&to=2027-01-01" }, { field: "to" }],
])("a request over the limit on %s is refused", async (_description, request, expected) => {
  expect((await sendAsAdmin(request)).json()).toMatchObject(expected);
});

test("sign-ins over the rate limit are refused for that address only", async () => {
  const sendSignIn = (remoteAddress: string) =>
    app.inject({ method: "POST", url: "/auth/sign-in", body: {}, remoteAddress });
  for (let index = 0; index < LIMITS.signInsPerMinute; index++) {
    expect((await sendSignIn("127.0.0.2")).statusCode).toBe(400);
  }

  expect((await sendSignIn("127.0.0.2")).json().code).toBe("rate_limited");
  expect((await sendSignIn("127.0.0.3")).json().code).toBe("invalid");
});

test.each(["/status", "/users", "/app/"])("%s has the security headers", async (url) => {
  expect((await app.inject(url)).headers).toMatchObject({
    "content-security-policy": expect.stringContaining("default-src 'self'"),
    "referrer-policy": "no-referrer",
    "x-content-type-options": "nosniff",
    "x-frame-options": "SAMEORIGIN",
  });
});

test("plain HTTP is not told to upgrade to HTTPS", async () => {
  const { headers } = await app.inject("/app/");

  expect(headers).not.toHaveProperty("strict-transport-security");
  expect(headers["content-security-policy"]).not.toContain("upgrade-insecure-requests");
});

test("a browser may cache the web app but no API response", async () => {
  expect((await app.inject("/app/")).headers["cache-control"]).toContain("public");
  expect((await sendAsAdmin({ url: "/users" })).headers["cache-control"]).toBe("no-store");
});

test.each(["GET", "OPTIONS"])("%s from another origin gets no CORS header", async (method) => {
  const headers = { origin: "http://other.test", "access-control-request-method": "GET" };

  const response = await app.inject({ method, url: "/status", headers });

  expect(response.headers).not.toHaveProperty("access-control-allow-origin");
});
