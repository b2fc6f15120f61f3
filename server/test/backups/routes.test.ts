import { readFile } from "node:fs/promises";
import { basename } from "node:path";
import { buildRoutePath } from "@fournil/domain";
import { expect } from "vitest";
import { expectRefusal } from "../support/fixtures";
import { test } from "./fixtures";

test("the administrator starts a backup", async ({ shop, staff }) => {
  await shop.call(staff.owner, "startBackup");

  await expect
    .poll(() => shop.call(staff.owner, "getBackupStatus"), { timeout: 30_000 })
    .toMatchObject({ isRunning: false, failure: null, items: [{ sizeBytes: expect.any(Number) }] });
});

test("a download returns the file and is audited", async ({ app, shop, staff: { owner } }) => {
  const path = await app.backups.store.createBackup(app.clock.getTime());

  const response = await app.inject({
    method: "POST",
    url: buildRoutePath("downloadBackup", { fileName: basename(path) }),
    headers: { authorization: `Bearer ${owner.token}` },
    body: { pin: owner.pin },
  });

  expect(response.rawPayload.equals(await readFile(path))).toBe(true);
  const { items } = await shop.call(owner, "listAuditEntries", { query: { limit: 1 } });
  expect(items).toMatchObject([{ action: "backup_downloaded", userId: owner.id }]);
});

test("a download with a wrong PIN is refused", async ({ app, shop, staff }) => {
  const fileName = basename(await app.backups.store.createBackup(app.clock.getTime()));

  const request = { params: { fileName }, body: { pin: "0000" } };
  await expectRefusal(shop.call(staff.owner, "downloadBackup", request), "wrong_pin");
});

test("a download cannot name a path", async ({ app, shop, staff: { owner } }) => {
  const fileName = basename(await app.backups.store.createBackup(app.clock.getTime()));

  const request = { params: { fileName: `../backups/${fileName}` }, body: { pin: owner.pin } };
  await expectRefusal(shop.call(owner, "downloadBackup", request), "not_found");
});
