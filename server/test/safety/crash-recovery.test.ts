import { setTimeout as sleep } from "node:timers/promises";
import { expect } from "vitest";
import { createRandomInteger } from "../../../dev/support/random";
import { ShopDriver } from "../../../dev/support/shop-driver";
import { seedSmallShop } from "../../../dev/support/small-shop";
import { createFetchTransport } from "../../../dev/support/transport";
import { test } from "../support/fixtures";
import { createServerProcess } from "../support/processes";
import { startDatabaseProxy } from "./database-proxy";
import { expectEachWriteOnce, WriteLoad } from "./write-load";

const FAULT_COUNT = 20;
const OPTIONS = { timeout: 300_000 };

async function startWriteLoad(serverUrl: string) {
  const shop = new ShopDriver(createFetchTransport(serverUrl));
  const { aicha } = await seedSmallShop(shop);
  return new WriteLoad(shop, await shop.openSession(aicha, {}));
}

async function injectFaults(
  load: WriteLoad,
  injectFault: (faultIndex: number) => Promise<unknown>,
) {
  const randomInteger = createRandomInteger(1);
  load.startClients();
  for (let faultIndex = 0; faultIndex < FAULT_COUNT; faultIndex++) {
    await load.waitForAcknowledgements();
    await sleep(randomInteger(0, 20));
    await injectFault(faultIndex);
  }
  await load.stopClients();
}

test(
  "killing the server during writes loses, repeats and splits none",
  OPTIONS,
  async ({ scratchDatabase, database }) => {
    const server = await createServerProcess(scratchDatabase.url);
    await server.start();
    const load = await startWriteLoad(server.url);

    await injectFaults(load, async () => {
      await server.stop("SIGKILL");
      await server.start();
    });

    expect(load.failures).toEqual(new Set(["no response"]));
    await expectEachWriteOnce(database, load);
  },
);

test(
  "cutting database connections during writes loses, repeats and splits none",
  OPTIONS,
  async ({ scratchDatabase, database }) => {
    const proxy = await startDatabaseProxy(scratchDatabase.url);
    const server = await createServerProcess(proxy.databaseUrl, { PGAPPNAME: "server_under_test" });
    await server.start();
    const load = await startWriteLoad(server.url);

    await injectFaults(load, async (faultIndex) => {
      if (faultIndex % 2 === 0) return proxy.destroyConnections();
      await database.execute(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'server_under_test'`);
    });

    expect(load.failures).toEqual(new Set([503]));
    await expectEachWriteOnce(database, load);
  },
);

test("a transaction whose BEGIN fails releases its connection", async ({ database }) => {
  const pool = database.$client;
  pool.once("acquire", (client) => void client.end());

  await expect(database.transaction(async () => undefined)).rejects.toThrow("begin");

  expect(pool.totalCount - pool.idleCount).toBe(0);
});
