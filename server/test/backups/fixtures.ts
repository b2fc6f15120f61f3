import { join } from "node:path";
import { buildApp } from "../../src/app";
import { test as base } from "../support/fixtures";
import { createTemporaryDirectory } from "../support/processes";

/** The usual fixtures, with backups going to a temporary directory that does not exist yet. */
export const test = base.extend<{ backupDirectory: string }>({
  backupDirectory: async ({}, provide) =>
    provide(join(await createTemporaryDirectory(), "backups")),
  app: async ({ database, clock, backupDirectory }, provide) => {
    const app = await buildApp({
      database,
      systemClock: clock.readTime,
      backupDirectory,
      logLevel: "silent",
    });
    await provide(app);
    await app.close();
  },
});
