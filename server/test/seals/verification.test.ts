import { formatShortSeal } from "@fournil/domain";
import { expect } from "vitest";
import { runSql } from "../../../dev/support/databases";
import { seedClosedSessions } from "../support/closed-sessions";
import { expectRefusal, test } from "../support/fixtures";
import { runCliCommand } from "../support/processes";

test("verification pages through the chain up to the latest seal", async ({ shop, staff }) => {
  const { third } = await seedClosedSessions(shop, staff);

  const firstPage = await shop.call(staff.owner, "verifySeals", { query: { limit: 1 } });
  const lastPage = await shop.call(staff.owner, "verifySeals", { query: { cursor: 2 } });

  expect(firstPage).toMatchObject({ verifiedCount: 1, totalCount: 3, nextCursor: 1 });
  expect(lastPage).toMatchObject({
    verifiedCount: 3,
    mismatch: null,
    nextCursor: null,
    lastVerified: { seal: (await shop.getSession(third)).seal, session: { id: third.id } },
  });
});

test("what follows a closed session lies outside its seal", async ({
  shop,
  staff,
  scratchDatabase,
}) => {
  const { third } = await seedClosedSessions(shop, staff);
  await shop.recordReturn({ Baguette: 1 });
  await expectRefusal(shop.recordPayment(third, 100), "session_closed");
  await shop.openSession(staff.brice, { Baguette: 2 });
  const { disputes, refusedEntries, seal } = await shop.getSession(third);
  await shop.ruleOnDispute(disputes[0], "loss");

  const result = await runCliCommand(["verify"], { DATABASE_URL: scratchDatabase.url });

  expect(refusedEntries).toHaveLength(1);
  expect(result).toEqual({
    exitCode: 0,
    output: expect.stringContaining(`Latest seal: ${formatShortSeal(seal)}`),
  });
});

test("the verify command fails on an empty database", async ({ scratchDatabase }) => {
  const result = await runCliCommand(["verify"], { DATABASE_URL: scratchDatabase.url });

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining("DATABASE_URL is empty") });
});

test("the verify command names a session edited with the triggers off", async ({
  shop,
  staff,
  scratchDatabase,
}) => {
  const { second } = await seedClosedSessions(shop, staff);
  await runSql(
    scratchDatabase.url,
    "alter table payments disable trigger user; update payments set amount = 9000",
  );

  const { exitCode, output } = await runCliCommand(["verify"], {
    DATABASE_URL: scratchDatabase.url,
  });

  expect(exitCode).toBe(1);
  expect(output).toContain("no longer matches its seal: Brice, bakery, opened 2027-03-01 06:00");
  expect(output).toContain(second.id);
});
