import { mkdir, readdir, rm, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { FastifyInstance } from "fastify";
import { afterEach, expect, vi } from "vitest";
import { LOGINS } from "../../../dev/demo/logins";
import type { ShopDriver } from "../../../dev/support/shop-driver";
import { CHECK_INTERVAL_MS } from "../../src/backups/scheduler";
import { createTemporaryDirectory } from "../support/processes";
import { test } from "./fixtures";

afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

function setUpShop(shop: ShopDriver) {
  return shop.setUpShop(LOGINS.owner, { businessName: "Chez Pauline" });
}

async function listBackupDays(app: FastifyInstance) {
  const { items } = await app.backups.getStatus();
  return items.map(({ createdAt }) => createdAt.slice(0, 10));
}

async function stubPgDump(script: string) {
  const directory = await createTemporaryDirectory();
  await writeFile(join(directory, "pg_dump"), `#!/bin/sh\n${script}`, { mode: 0o700 });
  vi.stubEnv("PATH", directory);
}

test("the schedule makes a missed backup at its first check", async ({ app, shop }) => {
  await setUpShop(shop);
  vi.useFakeTimers({ toFake: ["setInterval"] });
  app.backups.startSchedule();

  vi.advanceTimersByTime(CHECK_INTERVAL_MS);
  vi.useRealTimers();

  await expect.poll(() => listBackupDays(app), { timeout: 30_000 }).toEqual(["2027-03-01"]);
});

test("a backup is due 24 hours after the last one", async ({ app, shop, clock }) => {
  await setUpShop(shop);
  await app.backups.runBackupIfDue();

  clock.setTime("04:55", "2027-03-02");
  await app.backups.runBackupIfDue();
  expect(await listBackupDays(app)).toEqual(["2027-03-01"]);

  clock.setTime("05:05");
  await app.backups.runBackupIfDue();
  expect(await listBackupDays(app)).toEqual(["2027-03-02", "2027-03-01"]);
});

test("only the owner of a backup can read it", async ({ app, backupDirectory }) => {
  const path = await app.backups.store.createBackup(app.clock.getTime());

  expect((await stat(path)).mode & 0o777).toBe(0o600);
  expect((await stat(backupDirectory)).mode & 0o777).toBe(0o700);
});

test("a backup is overdue after two days", async ({ app, clock }) => {
  await app.backups.runBackup();

  clock.setTime("04:55", "2027-03-03");
  expect((await app.backups.getStatus()).isOverdue).toBe(false);
  clock.setTime("05:05");
  expect((await app.backups.getStatus()).isOverdue).toBe(true);
});

test("a dump that fails part way leaves no file", async ({ app, backupDirectory }) => {
  await stubPgDump(`for last; do :; done; echo PGDMP > "\${last#--file=}"
    echo "could not write to output file: No space left on device" >&2; exit 1`);

  await app.backups.runBackup();

  expect(await readdir(backupDirectory)).toEqual([]);
  expect((await app.backups.getStatus()).failure?.reason).toBe("disk_full");
});

test("a missing pg_dump is reported", async ({ app }) => {
  vi.stubEnv("PATH", await createTemporaryDirectory());

  await app.backups.runBackup();

  expect((await app.backups.getStatus()).failure?.reason).toBe("program_missing");
});

test("a failed backup is retried after 15 minutes", async ({
  app,
  shop,
  clock,
  backupDirectory,
}) => {
  await setUpShop(shop);
  await writeFile(backupDirectory, "A file at the directory's path");
  await app.backups.runBackupIfDue();
  await rm(backupDirectory);

  clock.setTime("05:10");
  await app.backups.runBackupIfDue();
  expect((await app.backups.getStatus()).failure?.reason).toBe("directory_unwritable");

  clock.setTime("05:20");
  await app.backups.runBackupIfDue();
  expect(await app.backups.getStatus()).toMatchObject({ failure: null, items: [{}] });
});

test("a backup deletes this shop's expired files and no others", async ({
  app,
  shop,
  backupDirectory,
}) => {
  const { serverId } = await shop.call(null, "getStatus");
  const prefix = `fournil-${serverId.slice(0, 8)}-2027-03-01`;
  const expired = [`${prefix}T010000.000Z.dump`, `${prefix}T013000.000Z.partial`];
  const retained = [
    `${prefix}T020000.000Z.dump`,
    `${prefix}T030000.000Z.dump`,
    "fournil-00000000-2027-03-01T010000.000Z.dump",
    "notes.txt",
  ];
  await mkdir(backupDirectory);
  for (const fileName of [...expired, ...retained])
    await writeFile(join(backupDirectory, fileName), "");

  await app.backups.runBackup();

  expect((await readdir(backupDirectory)).sort()).toEqual(
    [...retained, `${prefix}T040000.000Z.dump`].sort(),
  );
});
