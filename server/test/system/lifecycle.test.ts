import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { get } from "node:https";
import { join } from "node:path";
import { expect, onTestFinished } from "vitest";
import { LOGINS } from "../../../dev/demo/logins";
import { getDatabaseUrl } from "../../../dev/support/databases";
import { ShopDriver } from "../../../dev/support/shop-driver";
import { createFetchTransport } from "../../../dev/support/transport";
import { buildApp } from "../../src/app";
import { readConfig, readTlsCredentials } from "../../src/config";
import { listServerAddresses } from "../../src/system/addresses";
import { renderQrCode } from "../../src/system/qr-code";
import { startDatabaseProxy } from "../safety/database-proxy";
import { test } from "../support/fixtures";
import { createServerProcess, createTemporaryDirectory } from "../support/processes";

const POLL_OPTIONS = { timeout: 30_000 };

test("the server prints its address and QR code", async ({ scratchDatabase }) => {
  const server = await createServerProcess(scratchDatabase.url);

  await server.start();

  const expected = `${server.url}\n${await renderQrCode(server.url, "terminal")}`;
  await expect.poll(() => server.output, POLL_OPTIONS).toContain(expected);
});

test("the server waits for PostgreSQL at start", async ({ scratchDatabase }) => {
  const proxy = await startDatabaseProxy(scratchDatabase.url);
  const server = await createServerProcess(proxy.databaseUrl);
  proxy.beginOutage();

  const start = server.start();
  await expect.poll(() => server.output, POLL_OPTIONS).toContain("Waiting for PostgreSQL");
  await proxy.endOutage();

  await expect(start).resolves.toBeUndefined();
});

test("the server exits with the reason when its database does not exist", async () => {
  const server = await createServerProcess(getDatabaseUrl("fournil_absent"));

  await expect(server.start()).rejects.toThrow("fournil_absent");
});

test("the server answers 503 only while PostgreSQL is down", async ({ scratchDatabase }) => {
  const proxy = await startDatabaseProxy(scratchDatabase.url);
  const server = await createServerProcess(proxy.databaseUrl);
  await server.start();

  proxy.beginOutage();
  const response = await fetch(`${server.url}/status`);
  expect([response.status, (await response.json()).code]).toEqual([503, "unavailable"]);

  await proxy.endOutage();
  expect((await fetch(`${server.url}/status`)).status).toBe(200);
});

test("SIGTERM lets a request in progress finish", async ({ scratchDatabase, database }) => {
  const server = await createServerProcess(scratchDatabase.url);
  await server.start();
  const shop = new ShopDriver(createFetchTransport(server.url));
  await shop.setUpShop(LOGINS.owner, { businessName: "Chez Pauline" });
  const isListening = () =>
    fetch(`${server.url}/status`).then(
      ({ ok }) => ok,
      () => false,
    );

  const { request, exit } = await database.transaction(async (transaction) => {
    await transaction.execute("lock table products");
    const request = shop.createProduct("Baguette", "bakery", 150);
    const blockedQuery =
      "select from pg_locks where relation = 'products'::regclass and not granted";
    await expect
      .poll(() => transaction.execute(blockedQuery), POLL_OPTIONS)
      .toMatchObject({ rowCount: 1 });
    const exit = server.stop("SIGTERM");
    await expect.poll(isListening, POLL_OPTIONS).toBe(false);
    return { request, exit };
  });

  await expect(request).resolves.toMatchObject({ name: "Baguette" });
  await exit;
  await expect.poll(() => server.output, POLL_OPTIONS).toContain("Fournil has stopped.");
});

test("the server speaks HTTPS when it is given a certificate", async ({
  scratchDatabase,
  database,
}) => {
  const directory = await createTemporaryDirectory();
  const options =
    "req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=Fournil -addext subjectAltName=IP:127.0.0.1";
  execFileSync("openssl", options.split(" "), { cwd: directory, stdio: "pipe" });
  const tlsCredentials = await readTlsCredentials(
    readConfig({
      DATABASE_URL: scratchDatabase.url,
      TLS_CERT_FILE: join(directory, "cert.pem"),
      TLS_KEY_FILE: join(directory, "key.pem"),
    }),
  );
  const app = await buildApp({ database, systemClock: Date.now, tlsCredentials });
  onTestFinished(() => app.close());
  await app.listen({ host: "127.0.0.1", port: 0 });

  const [{ url }] = listServerAddresses(app);
  const [response] = await once(
    get(`${url}/status`, { ca: tlsCredentials.cert, agent: false }),
    "response",
  );

  expect(response.resume().statusCode).toBe(200);
  expect(response.headers).toHaveProperty("strict-transport-security");
});

test("a certificate without its key is refused", () => {
  const environment = { DATABASE_URL: "postgres:///fournil", TLS_CERT_FILE: "cert.pem" };

  expect(() => readConfig(environment)).toThrow("TLS_KEY_FILE");
});
