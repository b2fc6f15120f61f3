import { readFile } from "node:fs/promises";
import { expect } from "vitest";
import { readSealedContent } from "../../src/seals/content";
import { computeSeal } from "../../src/seals/seal";
import { sessionSeals } from "../../src/db/schema";
import { test } from "../support/fixtures";

test("the seals that release 1.0.0 made still match", async ({ database }) => {
  const inserts = await readFile(new URL("sealed-by-1.0.0.sql", import.meta.url), "utf8");
  await database.execute(`begin; set local session_replication_role = replica; ${inserts} commit`);
  const records = await database.select().from(sessionSeals).orderBy(sessionSeals.chainIndex);

  expect(records).toHaveLength(3);
  for (const [index, { sessionId, seal }] of records.entries()) {
    const content = await readSealedContent(database, sessionId);
    expect(computeSeal(records[index - 1], content)).toBe(seal);
  }
});
