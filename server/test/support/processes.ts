import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { ServerProcess } from "../../../dev/support/server-process";

/** Runs a command of the production build, with `input` as its standard input. */
export function runCliCommand(
  commandArguments: string[],
  environment: Record<string, string>,
  input = "",
) {
  return new Promise<{ exitCode: number | null; output: string }>((resolve) => {
    const child = execFile(
      process.execPath,
      ["dist/server/cli.mjs", ...commandArguments],
      { env: { ...process.env, ...environment } },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, output: stdout + stderr }),
    );
    child.stdin?.end(input);
  });
}

/** Returns a server that is not started yet, and that is killed when the test ends. */
export async function createServerProcess(
  databaseUrl: string,
  environment?: Record<string, string>,
) {
  const server = await ServerProcess.create(databaseUrl, environment);
  onTestFinished(() => server.dispose());
  return server;
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), "fournil-test-"));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
