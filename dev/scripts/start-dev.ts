import { spawn, type ChildProcess } from "node:child_process";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { DEFAULT_PORT } from "@fournil/domain";
import { listReachableHosts } from "../../server/src/system/addresses";
import { LOGINS } from "../demo/logins";
import { seedDemoShop } from "../demo/seed";
import {
  createDatabase,
  createScratchDatabase,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
  renameDatabase,
} from "../support/databases";

const DEMO_DATABASE = "fournil_demo";
const EMPTY_DATABASE = "fournil_empty";
const METRO_PORT = 8081;

const EXPO_LOOPBACK_ENVIRONMENT = { EXPO_UNSTABLE_BONJOUR: "0", EXPO_UNSTABLE_HEADLESS: "1" };

async function prepareEmptyDatabase(): Promise<string> {
  await dropDatabase(EMPTY_DATABASE);
  await createDatabase(EMPTY_DATABASE);
  return getDatabaseUrl(EMPTY_DATABASE);
}

async function prepareDemoDatabase(shouldReset: boolean): Promise<string> {
  if (shouldReset) await dropDatabase(DEMO_DATABASE);
  if (!(await hasDatabase(DEMO_DATABASE))) {
    console.log(`Creating database ${DEMO_DATABASE} with three weeks of a demo shop…`);
    // Seeded under another name, so that an interrupted run leaves no half-filled demo behind.
    const scratch = await createScratchDatabase();
    await seedDemoShop(scratch.url);
    await renameDatabase(scratch.name, DEMO_DATABASE);
  }
  return getDatabaseUrl(DEMO_DATABASE);
}

function startNodeProcess(args: string[], environment: Record<string, string>): ChildProcess {
  return spawn(process.execPath, args, {
    stdio: "inherit",
    env: { ...process.env, ...environment },
  });
}

function printInstructions(apiUrl: string, isEmpty: boolean): void {
  console.log(`\nFournil: http://localhost:${METRO_PORT}  (API: ${apiUrl})`);
  if (isEmpty) return console.log("The shop is empty, so the app opens on First-run setup.\n");
  console.table(
    Object.fromEntries(Object.values(LOGINS).map(({ name, ...login }) => [name, login])),
  );
}

async function startDev(): Promise<void> {
  const flag = { type: "boolean", default: false } as const;
  const { empty, reset, lan } = parseArgs({
    options: { empty: flag, reset: flag, lan: flag },
  }).values;
  const databaseUrl = await (empty ? prepareEmptyDatabase() : prepareDemoDatabase(reset));

  const boundHost = lan ? "0.0.0.0" : "127.0.0.1";
  const [reachableHost] = listReachableHosts(boundHost, networkInterfaces());
  const apiUrl = `http://${reachableHost}:${DEFAULT_PORT}`;
  const appOrigins = ["localhost", "127.0.0.1", reachableHost].map(
    (host) => `http://${host}:${METRO_PORT}`,
  );

  const children = [
    startNodeProcess(
      [
        "--import=tsx",
        "--watch",
        "--watch-preserve-output",
        "dev/scripts/dev-server.ts",
        ...appOrigins,
      ],
      {
        DATABASE_URL: databaseUrl,
        HOST: boundHost,
        PORT: String(DEFAULT_PORT),
        BACKUP_DIR: `.cache/backups/${empty ? EMPTY_DATABASE : DEMO_DATABASE}`,
      },
    ),
    startNodeProcess(
      [
        require.resolve("expo/bin/cli"),
        "start",
        lan ? "--lan" : "--localhost",
        "--port",
        String(METRO_PORT),
      ],
      {
        EXPO_PUBLIC_SERVER_ADDRESS: apiUrl,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        ...(lan ? {} : EXPO_LOOPBACK_ENVIRONMENT),
      },
    ),
  ];
  const stopChildren = (): void => children.forEach((child) => child.kill());
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stopChildren);
  for (const child of children) {
    child.on("exit", (exitCode) => {
      process.exitCode ||= exitCode ?? 0;
      stopChildren();
    });
  }
  printInstructions(apiUrl, empty);
}

startDev().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
