import { buildApp } from "../../server/src/app";
import { readConfig } from "../../server/src/config";
import { connectDatabase } from "../../server/src/db/connection";
import { migrateDatabase } from "../../server/src/db/migrate";
import { exitWithError } from "../../server/src/system/process-exit";

/** The real server, run from source and open to the origins that Metro serves the app on. */
async function startDevServer(corsOrigins: string[]): Promise<void> {
  const config = readConfig(process.env);
  const database = connectDatabase(config.DATABASE_URL);
  await migrateDatabase(database);
  const app = await buildApp({
    database,
    systemClock: () => Date.now(),
    backupDirectory: config.BACKUP_DIR,
    corsOrigins,
  });
  await app.listen({ host: config.HOST, port: config.PORT });
  app.backups.startSchedule();
}

startDevServer(process.argv.slice(2)).catch(exitWithError);
