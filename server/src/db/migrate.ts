import { migrate } from "drizzle-orm/node-postgres/migrator";
import { MIGRATIONS_DIRECTORY } from "../paths";
import type { Database } from "./connection";

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
}
