import { MILLISECONDS_PER_DAY, type BackupFailure, type BackupStatus } from "@fournil/domain";
import type { FastifyBaseLogger } from "fastify";
import type { ServerClock } from "../clock";
import type { Database } from "../db/connection";
import { unwrapQueryError } from "../db/errors";
import { getIdentity } from "../shop/queries";
import { BackupStore } from "./store";

/** Also the delay of the first check, which keeps a missed backup out of the server's start. */
export const CHECK_INTERVAL_MS = 45_000;
const BACKUP_INTERVAL_MS = MILLISECONDS_PER_DAY;
const RETRY_DELAY_MS = 15 * 60_000;
const OVERDUE_AGE_MS = 2 * MILLISECONDS_PER_DAY;

type Dependencies = { database: Database; clock: ServerClock; log: FastifyBaseLogger };

function classifyFailure(error: NodeJS.ErrnoException): BackupFailure["reason"] {
  if (/no space left on device/i.test(error.message)) return "disk_full";
  if (error.syscall === "spawn pg_dump") return "program_missing";
  if (error.syscall === "mkdir" || error.syscall === "open") return "directory_unwritable";
  return "other";
}

/** Runs this process's backups one at a time, and remembers the latest failure. */
export class BackupScheduler {
  readonly store: BackupStore;
  readonly #database: Database;
  readonly #clock: ServerClock;
  readonly #log: FastifyBaseLogger;
  readonly #abortController = new AbortController();
  #timer: NodeJS.Timeout | undefined;
  #currentRun: Promise<void> | null = null;
  #failure: BackupFailure | null = null;

  constructor({ database, clock, log }: Dependencies, directory: string) {
    this.store = new BackupStore(database, directory);
    this.#database = database;
    this.#clock = clock;
    this.#log = log;
  }

  startSchedule(): void {
    this.#timer = setInterval(() => {
      this.runBackupIfDue().catch((error: Error) => this.#log.warn(unwrapQueryError(error)));
    }, CHECK_INTERVAL_MS);
  }

  /** Also aborts a running backup, and waits until its partial file is deleted. */
  async stopSchedule(): Promise<void> {
    clearInterval(this.#timer);
    this.#abortController.abort();
    await this.#currentRun;
  }

  async getStatus(): Promise<BackupStatus> {
    // Read before the files, so that a status that is not running always lists the run's backup.
    const isRunning = this.#currentRun !== null;
    const items = await this.store.listBackups(this.#clock.getTime());
    const [newest] = items;
    // Another process, such as the backup command, can have succeeded since the failure.
    if (newest && this.#failure && newest.createdAt > this.#failure.failedAt) this.#failure = null;
    const isOverdue = newest !== undefined && this.#getAgeMs(newest.createdAt) > OVERDUE_AGE_MS;
    return { items, isRunning, isOverdue, failure: this.#failure };
  }

  async runBackupIfDue(): Promise<void> {
    const { businessName } = await getIdentity(this.#database);
    if (businessName === null) return;
    const { items, failure } = await this.getStatus();
    if (failure && this.#getAgeMs(failure.failedAt) < RETRY_DELAY_MS) return;
    const [newest] = items;
    const isCurrent = newest && this.#getAgeMs(newest.createdAt) < BACKUP_INTERVAL_MS;
    if (failure || !isCurrent) await this.runBackup();
  }

  /** Joins the running backup, if any. Never rejects: `getStatus` reports a failure. */
  runBackup(): Promise<void> {
    this.#currentRun ??= this.#attemptBackup().finally(() => {
      this.#currentRun = null;
    });
    return this.#currentRun;
  }

  async #attemptBackup(): Promise<void> {
    const { signal } = this.#abortController;
    try {
      await this.store.createBackup(this.#clock.getTime(), signal);
      this.#failure = null;
    } catch (error) {
      if (signal.aborted) return;
      const cause = unwrapQueryError(error as Error);
      this.#failure = { failedAt: this.#clock.getTime(), reason: classifyFailure(cause) };
      this.#log.error(cause, "Backup failed");
    }
  }

  #getAgeMs(timestamp: string): number {
    return Date.parse(this.#clock.getTime()) - Date.parse(timestamp);
  }
}
