import { execFile } from "node:child_process";
import { promisify } from "node:util";
import type { Database } from "../db/connection";

const executeFile = promisify(execFile);

/** Runs one of PostgreSQL's client programs on `database`, and returns its standard output. */
export async function runPostgresTool(
  program: "pg_dump" | "pg_restore",
  database: Database,
  programArguments: string[],
  signal?: AbortSignal,
): Promise<string> {
  const url = new URL(database.$client.options.connectionString ?? "");
  // Failures are classified by their English messages.
  const env: NodeJS.ProcessEnv = { ...process.env, LC_ALL: "C" };
  // Every user of the computer can read a process's arguments, but not its environment.
  if (url.password) env.PGPASSWORD = decodeURIComponent(url.password);
  url.password = "";

  const { stdout } = await executeFile(
    program,
    [`--dbname=${url.href}`, "--no-password", ...programArguments],
    { env, signal },
  );
  return stdout;
}
