import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { formatShortSeal } from "@fournil/domain";
import { runSql } from "../dev/support/databases";
import { expectAccessible } from "./support/accessibility";
import { getPinField, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

test.describe("on a server that starts three days in the past", () => {
  test.use({ startDaysAgo: 3 });

  test("the owner is warned of an old backup, makes one and downloads it", async ({
    server,
    shop,
    staff: { owner },
    openPhone,
  }) => {
    await shop.call(owner, "startBackup");
    await expect.poll(() => shop.call(owner, "getBackupStatus")).toMatchObject({ items: [{}] });
    await server.setClockOffset(0);
    const page = await openPhone(owner);

    await pressButton(page, /^No backup since/);
    await pressButton(page, "Back up now");
    await expect(page.getByText("2 backups")).toBeVisible();
    await expect(page.getByText(/^No backup since/)).toHaveCount(0);
    await expectAccessible(page);

    await page
      .getByRole("button", { name: /^Download the backup of/ })
      .first()
      .click();
    const pinField = getPinField(page);
    await pinField.fill("0000");
    await pinField.press("Enter");
    await expect(page.getByText(/^Wrong/)).toBeVisible();
    await pinField.fill(owner.pin);
    const [download] = await Promise.all([page.waitForEvent("download"), pinField.press("Enter")]);

    const expected = await readFile(join(server.backupDirectory, download.suggestedFilename()));
    expect(expected.equals(await readFile(await download.path()))).toBe(true);
  });

  test("the clock warning leads to its remedy and the server's address", async ({
    server,
    staff,
    openPhone,
  }) => {
    const page = await openPhone(staff.owner);

    await pressButton(page, /clock is 3 days behind this device/);

    await expect(page.getByText(/^sudo timedatectl set-time "[\d :-]+ UTC"$/)).toBeVisible();
    const address = `127.0.0.1:${server.port}`;
    await expect(page.getByText(address)).toBeVisible();
    await expect(
      page.getByRole("img", { name: `QR code of ${address}` }).locator("svg"),
    ).toBeVisible();
    await expectAccessible(page);
  });
});

test("Verify records names a session edited with the triggers off", async ({
  database,
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 10 });
  await shop.recordPayment(session, 1_000);
  await shop.endSession(session, { Baguette: 0 });
  await shop.validateSession(session);
  await shop.closeSession(session);
  const { seal } = await shop.getSession(session);
  const page = await openPhone(staff.owner);
  await page.goto("/app/admin/verify");

  await page.getByRole("button", { name: "Verify records" }).click();
  await expect(page.getByText("The closed session matches its seal")).toBeVisible();
  await expect(page.getByText(formatShortSeal(seal))).toBeVisible();

  await runSql(
    database.url,
    "alter table payments disable trigger user; update payments set amount = 1500",
  );
  await pressButton(page, "Verify again");
  await expect(page.getByText("This session was changed after it was closed")).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, /^Aïcha · Bakery/);
  await expect(page).toHaveURL(`/app/admin/session/${session.id}`);
});
