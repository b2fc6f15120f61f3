import {
  addMilliseconds,
  buildTimeline,
  DomainError,
  getLaterTimestamp,
  listRecordIds,
  overlayPendingWrites,
  previewWrite,
  type Ledger,
  type PendingWrite,
  type Timeline,
} from "@fournil/domain";

import { isUnsent, type OutboxEntry } from "@/stores/outboxStore";

interface OverlaidTimeline {
  timeline: Timeline;
  /** The ids of the writes that the server has not booked yet. */
  pendingIds: ReadonlySet<string>;
}

interface CacheEntry extends OverlaidTimeline {
  serverTimeline: Timeline;
  entries: OutboxEntry[];
}

const cacheByLedger = new WeakMap<Ledger, CacheEntry>();

function createCacheEntry(ledger: Ledger): CacheEntry {
  const timeline = buildTimeline(ledger);
  return { serverTimeline: timeline, timeline, entries: [], pendingIds: new Set() };
}

function updateCacheEntry(cached: CacheEntry, entries: OutboxEntry[]): CacheEntry {
  const isUnchanged =
    entries.length === cached.entries.length &&
    entries.every((entry, index) => entry === cached.entries[index]);
  if (isUnchanged) return cached;

  // During an outage entries are only appended, so only the new ones need overlaying.
  const isAppendOnly = cached.entries.every(
    ({ write, occurredAt }, index) =>
      write === entries[index]?.write && occurredAt === entries[index].occurredAt,
  );
  const { serverTimeline } = cached;
  const timeline = isAppendOnly
    ? overlayPendingWrites(cached.timeline, entries.slice(cached.entries.length))
    : overlayPendingWrites(serverTimeline, entries);
  const pendingIds = new Set(entries.filter(isUnsent).map(({ id }) => id));
  return { serverTimeline, timeline, entries, pendingIds };
}

/** `ledger` with the outbox laid over it. The result is memoized across all callers. */
export function getOverlaidTimeline(
  ledger: Ledger,
  outboxEntries: OutboxEntry[],
  userId: string,
): OverlaidTimeline {
  const entries = outboxEntries.filter(({ section, status, write, actor }) => {
    const isColleaguePayment = write.route === "recordPayment" && actor.id !== userId;
    return section === ledger.section && status !== "refused" && !isColleaguePayment;
  });
  const cacheEntry = updateCacheEntry(
    cacheByLedger.get(ledger) ?? createCacheEntry(ledger),
    entries,
  );
  cacheByLedger.set(ledger, cacheEntry);
  return cacheEntry;
}

/** `serverNow` is an estimate, but a write made now follows every record that is already known. */
export function clampToNewestRecord({ ledger }: Timeline, serverNow: string): string {
  return [...ledger.counts, ...ledger.movementBatches]
    .filter(({ occurredAt }) => occurredAt >= serverNow)
    .map(({ occurredAt }) => addMilliseconds(occurredAt, 1))
    .reduce(getLaterTimestamp, serverNow);
}

/** Throws the refusal that the server would return, as far as `timeline` can predict it. */
export function assertWriteAllowed(timeline: Timeline, pending: PendingWrite): void {
  if (listRecordIds(timeline.ledger).has(pending.write.body.id)) return;
  try {
    previewWrite(timeline, pending);
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    // The device's ledger omits older sessions, and a session that it shows open may have ended.
    const isInconclusive = error.code === "not_found" || error.code === "session_already_open";
    if (!isInconclusive) throw error;
  }
}
