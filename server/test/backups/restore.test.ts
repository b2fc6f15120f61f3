import { stat, truncate } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished } from "vitest";
import { createScratchDatabase } from "../../../dev/support/databases";
import type { ShopDriver } from "../../../dev/support/shop-driver";
import { createInjectTransport } from "../../../dev/support/transport";
import { buildApp } from "../../src/app";
import { runPostgresTool } from "../../src/backups/postgres-tools";
import { restoreBackup } from "../../src/backups/restore";
import { connectDatabase, type Database } from "../../src/db/connection";
import { seedClosedSessions } from "../support/closed-sessions";
import { expectRefusal, FIRST_DAY } from "../support/fixtures";
import { createTemporaryDirectory, runCliCommand } from "../support/processes";
import { test as base } from "./fixtures";

const test = base.extend<{ target: { url: string; database: Database } }>({
  target: async ({}, provide) => {
    const { url, drop } = await createScratchDatabase();
    const database = connectDatabase(url);
    await provide({ url, database });
    await database.$client.end();
    await drop();
  },
});

async function listTableNames(database: Database) {
  const { rows } = await database.execute("select relname from pg_stat_user_tables");
  return rows.map((row) => row.relname);
}

async function readShopState(shop: ShopDriver) {
  return {
    serverId: (await shop.call(null, "getStatus")).serverId,
    dashboard: await shop.call(shop.admin, "getDashboard", {
      query: { from: FIRST_DAY, to: FIRST_DAY },
    }),
    sessions: (await shop.call(shop.admin, "listSessions", { query: {} })).items,
  };
}

test("a restored shop has the same dashboard and seals", async ({
  shop,
  staff,
  clock,
  scratchDatabase,
  backupDirectory,
  target,
}) => {
  await seedClosedSessions(shop, staff);
  const expected = await readShopState(shop);

  const backup = await runCliCommand(["backup"], {
    DATABASE_URL: scratchDatabase.url,
    BACKUP_DIR: backupDirectory,
  });
  const restore = await runCliCommand(["restore", backup.output.trim()], {
    DATABASE_URL: target.url,
  });

  expect(restore).toEqual({ exitCode: 0, output: expect.stringContaining("(3 verified)") });
  const restoredApp = await buildApp({ database: target.database, systemClock: clock.readTime });
  onTestFinished(() => restoredApp.close());
  shop.transport = createInjectTransport(restoredApp);
  await expectRefusal(shop.call(staff.owner, "getShop"), "unauthenticated");
  await shop.signIn(staff.owner);
  const actual = await readShopState(shop);
  expect(actual).toEqual(expected);
  expect(actual.dashboard.totals.soldValue).toBe(8_750);
  expect(actual.sessions.map(({ seal }) => seal?.length)).toEqual([64, 64, 64]);
});

test("a database that is not empty is refused", async ({ app, target }) => {
  const path = await app.backups.store.createBackup(app.clock.getTime());
  await target.database.execute("create table notes (text text)");

  await expect(restoreBackup(target.database, path)).rejects.toThrow("not empty");
  expect(await listTableNames(target.database)).toEqual(["notes"]);
});

test("a truncated backup restores nothing", async ({ app, target }) => {
  const path = await app.backups.store.createBackup(app.clock.getTime());
  await truncate(path, (await stat(path)).size - 100);

  await expect(restoreBackup(target.database, path)).rejects.toThrow("end of file");
  expect(await listTableNames(target.database)).toEqual([]);
});

test("a dump of another application is refused", async ({ target }) => {
  const path = join(await createTemporaryDirectory(), "other.dump");
  await runPostgresTool("pg_dump", target.database, ["--format=custom", `--file=${path}`]);

  await expect(restoreBackup(target.database, path)).rejects.toThrow("not a Fournil backup");
});
