import { findNewestAuditTime } from "./audit/queries";
import type { Queryable } from "./db/connection";

/** Returns the system's time in milliseconds since the epoch. */
export type SystemClock = () => number;

/**
 * The server's time. With no internet the system clock can restart in the past; this clock then
 * runs on from the newest record, so that a new write is never filed before an old one.
 */
export class ServerClock {
  readonly #readSystemTime: SystemClock;
  /** Added to `performance.now()`, gives the newest record's time plus the time elapsed since. */
  #monotonicOffset = Number.NEGATIVE_INFINITY;

  constructor(readSystemTime: SystemClock) {
    this.#readSystemTime = readSystemTime;
  }

  getTime(): string {
    const time = Math.max(this.#readSystemTime(), performance.now() + this.#monotonicOffset);
    return new Date(time).toISOString();
  }

  observeRecord(createdAt: string): void {
    this.#monotonicOffset = Math.max(
      this.#monotonicOffset,
      Date.parse(createdAt) - performance.now(),
    );
  }
}

/** Every write has an audit entry, so the newest entry dates the newest record. */
export async function createServerClock(
  database: Queryable,
  readSystemTime: SystemClock,
): Promise<ServerClock> {
  const clock = new ServerClock(readSystemTime);
  const newestRecordTime = await findNewestAuditTime(database);
  if (newestRecordTime) clock.observeRecord(newestRecordTime);
  return clock;
}
