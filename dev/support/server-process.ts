import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import packageJson from "../../package.json";

const PRODUCTION_NODE_FLAGS = packageJson.scripts.start.match(/--\S+/g) ?? [];
const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 40;

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}

/** The production build of the server on loopback. Run from the project's root, after `npm run build`. */
export class ServerProcess {
  readonly url: string;
  /** Everything that the process has printed. */
  output = "";
  #child: ChildProcess | null = null;
  #clockOffsetMs = 0;

  private constructor(
    readonly port: number,
    readonly backupDirectory: string,
    private readonly environment: Record<string, string>,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  /** Returns a server that is not started yet. */
  static async create(
    databaseUrl: string,
    environment: Record<string, string> = {},
  ): Promise<ServerProcess> {
    const backupDirectory = await mkdtemp(join(tmpdir(), "fournil-backups-"));
    return new ServerProcess(await findFreePort(), backupDirectory, {
      DATABASE_URL: databaseUrl,
      ...environment,
    });
  }

  get pid(): number | undefined {
    return this.#child?.pid;
  }

  async start(): Promise<void> {
    const child = fork("dist/server/main.mjs", {
      execArgv: [...PRODUCTION_NODE_FLAGS, "--import=./dev/support/clock-offset.mjs"],
      silent: true,
      env: {
        ...process.env,
        NODE_OPTIONS: "",
        HOST: "127.0.0.1",
        PORT: String(this.port),
        BACKUP_DIR: this.backupDirectory,
        CLOCK_OFFSET_MS: String(this.#clockOffsetMs),
        ...this.environment,
      },
    });
    this.#child = child;
    for (const stream of [child.stdout, child.stderr])
      stream?.on("data", (chunk) => (this.output += chunk));

    const deadline = Date.now() + START_TIMEOUT_MS;
    while (child.exitCode === null && Date.now() < deadline) {
      const response = await fetch(`${this.url}/status`).catch(() => null);
      if (response?.ok) return;
      await sleep(POLL_INTERVAL_MS);
    }
    await this.stop();
    throw new Error(`The server did not answer GET /status:\n${this.output}`);
  }

  /** By default as a power cut does, with no time to finish anything. */
  async stop(signal: NodeJS.Signals = "SIGKILL"): Promise<void> {
    const child = this.#child;
    this.#child = null;
    if (child?.kill(signal)) await once(child, "exit");
  }

  /** Sets the server's system time to the real time plus `clockOffsetMs`. */
  async setClockOffset(clockOffsetMs: number): Promise<void> {
    this.#clockOffsetMs = clockOffsetMs;
    if (this.#child?.send({ clockOffsetMs })) await once(this.#child, "message");
  }

  async dispose(): Promise<void> {
    await this.stop();
    await rm(this.backupDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
}
