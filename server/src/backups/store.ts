import { mkdir, open, readdir, rename, rm, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { addMilliseconds, type Backup } from "@fournil/domain";
import type { Database } from "../db/connection";
import { getIdentity } from "../shop/queries";
import { runPostgresTool } from "./postgres-tools";
import { listExpiredBackups } from "./retention";

const FILE_NAME_PATTERN = /^fournil-(\w{8})-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)\.(\w+)$/;
/** A younger partial file may belong to a backup that another process is still writing. */
const PARTIAL_FILE_LIFETIME_MS = 60 * 60_000;

type Extension = "dump" | "partial";
type BackupFile = Pick<Backup, "fileName" | "createdAt">;

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/**
 * The backup files of one shop. Their names carry the shop's server id, so a new database that is
 * given the same directory never deletes the backups of the one before it.
 */
export class BackupStore {
  readonly #database: Database;
  readonly #directory: string;

  constructor(database: Database, directory: string) {
    this.#database = database;
    this.#directory = directory;
  }

  getPath(fileName: string): string {
    return join(this.#directory, fileName);
  }

  /** Newest first. A file dated after `now` was named by a wrong clock, and is left out. */
  async listBackups(now: string): Promise<Backup[]> {
    const backups: Backup[] = [];
    for (const file of await this.#listFiles("dump", now)) {
      // A concurrent backup can delete an expired file after it was listed.
      const stats = await stat(this.getPath(file.fileName)).catch(() => null);
      if (stats) backups.push({ ...file, sizeBytes: stats.size });
    }
    return backups;
  }

  /** Returns the new backup's path. The file gets that name only once it is complete on disk. */
  async createBackup(now: string, signal?: AbortSignal): Promise<string> {
    const baseName = `fournil-${await this.#getShortServerId()}-${now.replaceAll(":", "")}`;
    const partialPath = this.getPath(`${baseName}.partial`);
    const path = this.getPath(`${baseName}.dump`);

    await mkdir(this.#directory, { recursive: true, mode: 0o700 });
    await writeFile(partialPath, "", { mode: 0o600, flag: "wx" });
    try {
      // Without the tokens, a restore cannot bring back one that was revoked after the backup.
      const options = ["--format=custom", "--exclude-table-data=tokens", `--file=${partialPath}`];
      await runPostgresTool("pg_dump", this.#database, options, signal);
      await flushToDisk(partialPath);
      await rename(partialPath, path);
      await flushToDisk(this.#directory);
    } finally {
      await rm(partialPath, { force: true });
    }
    await this.#deleteExpiredFiles(now);
    return path;
  }

  async #deleteExpiredFiles(now: string): Promise<void> {
    const expiredFiles = [
      ...listExpiredBackups(await this.#listFiles("dump", now)),
      ...(await this.#listFiles("partial", addMilliseconds(now, -PARTIAL_FILE_LIFETIME_MS))),
    ];
    for (const { fileName } of expiredFiles) await rm(this.getPath(fileName), { force: true });
  }

  async #listFiles(extension: Extension, maxCreatedAt: string): Promise<BackupFile[]> {
    const shortServerId = await this.#getShortServerId();
    // A missing or unreadable directory has no backups; `createBackup` reports what is wrong with it.
    const fileNames = await readdir(this.#directory).catch((): string[] => []);
    return fileNames
      .sort()
      .reverse()
      .flatMap((fileName) => {
        const [, id, dayAndHour, minute, second, suffix] = FILE_NAME_PATTERN.exec(fileName) ?? [];
        const isMatch = id === shortServerId && suffix === extension;
        return isMatch ? [{ fileName, createdAt: `${dayAndHour}:${minute}:${second}` }] : [];
      })
      .filter(({ createdAt }) => createdAt <= maxCreatedAt);
  }

  async #getShortServerId(): Promise<string> {
    const { serverId } = await getIdentity(this.#database);
    return serverId.slice(0, 8);
  }
}
