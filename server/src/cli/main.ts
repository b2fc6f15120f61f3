import { isDatabaseEmpty } from "../backups/restore";
import { readConfig } from "../config";
import { connectDatabase } from "../db/connection";
import { exitWithError } from "../system/process-exit";
import { runBackup, runRestore } from "./backups";
import type { CliCommand } from "./command";
import { runResetPin } from "./reset-pin";
import { runVerify } from "./verify";

const COMMANDS = new Map<string, CliCommand>([
  ["backup", runBackup],
  ["restore", runRestore],
  ["verify", runVerify],
  ["reset-pin", runResetPin],
]);

const USAGE = `Commands, each on the database in DATABASE_URL:
  backup                Write a backup into BACKUP_DIR
  restore <file>        Restore a backup into an empty database
  verify                Check every closed session against its seal
  reset-pin <username>  Set a new PIN for an administrator`;

async function runCommand([name = "", argument]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (!command) throw new Error(USAGE);
  const config = readConfig(process.env);
  const database = connectDatabase(config.DATABASE_URL);
  if (command !== runRestore && (await isDatabaseEmpty(database))) {
    throw new Error(
      "The database in DATABASE_URL is empty. Set it to the one that the server uses.",
    );
  }
  await command({ config, database, argument });
  await database.$client.end();
}

await runCommand(process.argv.slice(2)).catch(exitWithError);
