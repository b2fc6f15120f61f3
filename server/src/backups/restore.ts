import { resolve } from "node:path";
import { sql } from "drizzle-orm";
import type { Database } from "../db/connection";
import { runPostgresTool } from "./postgres-tools";

export async function isDatabaseEmpty(database: Database): Promise<boolean> {
  const { rowCount } = await database.execute(sql`
    select from pg_class join pg_namespace on pg_namespace.oid = relnamespace
    where nspname <> 'information_schema' and not starts_with(nspname, 'pg_') limit 1`);
  return rowCount === 0;
}

/** Restores in one transaction, so a damaged file leaves `database` empty. */
export async function restoreBackup(database: Database, backupPath: string): Promise<void> {
  if (!(await isDatabaseEmpty(database))) {
    throw new Error(
      "The database in DATABASE_URL is not empty, so nothing was restored. " +
        "Create a new database, and restore into it before starting the server on it.",
    );
  }
  // pg_restore would take a relative path that starts with "-" for an option.
  const absolutePath = resolve(backupPath);
  const contents = await runPostgresTool("pg_restore", database, ["--list", absolutePath]);
  if (!contents.includes("TABLE DATA public server_identity")) {
    throw new Error(`${backupPath} is not a Fournil backup, so nothing was restored.`);
  }
  const options = ["--single-transaction", "--no-owner", "--no-privileges"];
  await runPostgresTool("pg_restore", database, [...options, absolutePath]);
}
