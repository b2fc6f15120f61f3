import { buildApp } from "./app";
import { readConfig, readTlsCredentials } from "./config";
import { connectDatabase } from "./db/connection";
import { formatErrorMessage } from "./db/errors";
import { migrateDatabase, waitForDatabase } from "./db/migrate";
import { WEB_BUILD_DIRECTORY } from "./paths";
import { listServerAddresses } from "./system/addresses";
import { exitWithError, registerShutdownHandlers } from "./system/process-exit";
import { renderQrCode } from "./system/qr-code";

async function startServer(): Promise<void> {
  const config = readConfig(process.env);
  const tlsCredentials = await readTlsCredentials(config);
  const database = connectDatabase(config.DATABASE_URL);
  await waitForDatabase(database, (error) =>
    console.log(`Waiting for PostgreSQL (${formatErrorMessage(error)})`),
  );
  await migrateDatabase(database);

  const app = await buildApp({
    database,
    systemClock: () => Date.now(),
    webDirectory: WEB_BUILD_DIRECTORY,
    backupDirectory: config.BACKUP_DIR,
    tlsCredentials,
    logLevel: config.LOG_LEVEL,
  });
  await app.listen({ host: config.HOST, port: config.PORT });
  registerShutdownHandlers(app);
  app.backups.startSchedule();

  for (const { url } of listServerAddresses(app)) {
    console.log(`Fournil is running at ${url}\n${await renderQrCode(url, "terminal")}`);
  }
}

await startServer().catch(exitWithError);
