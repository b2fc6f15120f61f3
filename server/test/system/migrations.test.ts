import { expect } from "vitest";
import { connectDatabase } from "../../src/db/connection";
import { migrateDatabase } from "../../src/db/migrate";
import { serverIdentity } from "../../src/db/schema";
import { test } from "../support/fixtures";

test("a database that a newer release migrated is refused", async ({ database }) => {
  await database.execute(`insert into drizzle.__drizzle_migrations (hash, created_at)
    select 'newer', max(created_at) + 1 from drizzle.__drizzle_migrations`);

  await expect(migrateDatabase(database)).rejects.toThrow("newer release");
});

test("concurrent starts migrate an empty database once", async ({ scratchDatabase }) => {
  const database = connectDatabase(scratchDatabase.url);

  await Promise.all([migrateDatabase(database), migrateDatabase(database)]);

  expect(await database.$count(serverIdentity)).toBe(1);
  await database.$client.end();
});
