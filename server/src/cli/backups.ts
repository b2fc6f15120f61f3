import { restoreBackup } from "../backups/restore";
import { BackupStore } from "../backups/store";
import { createServerClock } from "../clock";
import { migrateDatabase } from "../db/migrate";
import type { CliContext } from "./command";
import { runVerify } from "./verify";

export async function runBackup({ config, database }: CliContext): Promise<void> {
  const clock = await createServerClock(database, Date.now);
  const path = await new BackupStore(database, config.BACKUP_DIR).createBackup(clock.getTime());
  console.log(path);
}

export async function runRestore(context: CliContext): Promise<void> {
  const { database, argument: backupPath } = context;
  if (!backupPath) throw new Error("Missing argument: restore <file>");
  await restoreBackup(database, backupPath);
  console.log(`Restored ${backupPath}`);
  await migrateDatabase(database);
  await runVerify(context);
}
