import { buildApp } from "./app";
import { readConfig } from "./config";
import { connectDatabase } from "./db/connection";
import { migrateDatabase } from "./db/migrate";
import { WEB_BUILD_DIRECTORY } from "./paths";

const config = readConfig(process.env);
const database = connectDatabase(config.DATABASE_URL);
await migrateDatabase(database);
const app = await buildApp({
  database,
  systemClock: () => Date.now(),
  webDirectory: WEB_BUILD_DIRECTORY,
  logLevel: config.LOG_LEVEL,
});
await app.listen({ host: config.HOST, port: config.PORT });
