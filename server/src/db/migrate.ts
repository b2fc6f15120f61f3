import { setTimeout as sleep } from "node:timers/promises";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type pg from "pg";
import { MIGRATIONS_DIRECTORY } from "../paths";
import type { Database } from "./connection";
import { isDatabaseUnavailable } from "./errors";

const MIGRATION_CONFIG = { migrationsFolder: MIGRATIONS_DIRECTORY };
const MIGRATIONS_TABLE = "drizzle.__drizzle_migrations";
const RETRY_DELAY_MS = 500;

/** Retries without limit while PostgreSQL is down. Any other error, such as a bad password, throws. */
export async function waitForDatabase(
  database: Database,
  onFirstFailure: (error: Error) => void,
): Promise<void> {
  for (let attemptIndex = 0; ; attemptIndex++) {
    try {
      await database.$client.query("select");
      return;
    } catch (error) {
      if (!(error instanceof Error && isDatabaseUnavailable(error))) throw error;
      if (attemptIndex === 0) onFirstFailure(error);
      await sleep(RETRY_DELAY_MS);
    }
  }
}

async function assertNoNewerMigration(client: pg.PoolClient): Promise<void> {
  const table = await client.query("select where to_regclass($1) is not null", [MIGRATIONS_TABLE]);
  if (table.rowCount === 0) return;
  const newestKnown = readMigrationFiles(MIGRATION_CONFIG).at(-1)?.folderMillis;
  const newer = await client.query(`select from ${MIGRATIONS_TABLE} where created_at > $1`, [
    newestKnown,
  ]);
  if (newer.rowCount !== 0) {
    throw new Error(
      "The database in DATABASE_URL was migrated by a newer release of Fournil. " +
        "Install that release, or restore a backup from before the upgrade.",
    );
  }
}

/** Applies the pending migrations in one transaction. Processes that start together take turns. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext($1))", [MIGRATIONS_TABLE]);
    await assertNoNewerMigration(client);
    await migrate(drizzle(client), MIGRATION_CONFIG);
  } finally {
    // Destroying the connection releases its advisory lock.
    client.release(true);
  }
}
