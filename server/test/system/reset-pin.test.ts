import { expect } from "vitest";
import { expectRefusal, test } from "../support/fixtures";
import { runCliCommand } from "../support/processes";

test("the command resets a locked owner's PIN, and is audited", async ({
  shop,
  staff: { owner },
  database,
  scratchDatabase,
}) => {
  await database.execute("update users set locked_until = '2999-01-01'");

  const result = await runCliCommand(
    ["reset-pin", "Pauline"],
    { DATABASE_URL: scratchDatabase.url },
    "864209\n",
  );

  expect(result).toEqual({ exitCode: 0, output: expect.not.stringContaining("864209") });
  await expectRefusal(shop.call(owner, "getShop"), "unauthenticated");
  await expectRefusal(shop.signIn(owner), "wrong_pin");
  const signedIn = await shop.signIn({ ...owner, pin: "864209" });
  const { items } = await shop.call(signedIn, "listAuditEntries", {
    query: { entity: "user", limit: 1 },
  });
  expect(items).toMatchObject([{ action: "pin_reset", entityId: owner.id, userId: null }]);
});

test("a username that is not an administrator's lists those that are", async ({
  staff,
  scratchDatabase,
}) => {
  const result = await runCliCommand(["reset-pin", staff.aicha.username], {
    DATABASE_URL: scratchDatabase.url,
  });

  expect(result).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/administrator: pauline\n$/),
  });
});

test("an invalid PIN changes nothing", async ({ shop, staff: { owner }, scratchDatabase }) => {
  const result = await runCliCommand(
    ["reset-pin", owner.username],
    { DATABASE_URL: scratchDatabase.url },
    "12ab\n",
  );

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining("4 to 6 digits") });
  await expect(shop.signIn(owner)).resolves.toBeDefined();
});
