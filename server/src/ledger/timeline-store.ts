import {
  buildTimeline,
  requireFound,
  trimTimeline,
  type Section,
  type SessionRecord,
  type Timeline,
} from "@fournil/domain";
import { eq, sql } from "drizzle-orm";
import { readSnapshot, type Database, type Queryable, type Transaction } from "../db/connection";
import { definePreparedQuery } from "../db/prepared";
import { sections } from "../db/schema";
import { findOrdinalAt, loadLedger } from "./load";

const CACHED_SPAN_COUNT = 2;

/** The part of a section's timeline that a read or a command needs. */
export type TimelineScope = {
  section: Section;
  /** The scope runs from the session or gap at `from` to the one at `to`. Both default to now. */
  from?: string;
  to?: string;
  /** Also derive the session before and the one after, for a change that can reach them. */
  includeNeighbours?: boolean;
};

export function getSessionScope({ section, openedAt }: SessionRecord): TimelineScope {
  return { section, from: openedAt, to: openedAt };
}

export function getScopeAround(section: Section, timestamp: string): TimelineScope {
  return { section, from: timestamp, to: timestamp, includeNeighbours: true };
}

function coversScope(
  { ledger, spans }: Timeline,
  { from, includeNeighbours }: TimelineScope,
): boolean {
  if (ledger.includesFirstSession || from === undefined) return true;
  const oldestSpan = spans[includeNeighbours ? 1 : 0];
  return oldestSpan !== undefined && oldestSpan.session.openedAt <= from;
}

const selectRevision = definePreparedQuery("select_revision", (database) =>
  database
    .select({ revision: sections.revision })
    .from(sections)
    .where(eq(sections.id, sql.placeholder("section"))),
);

async function getRevision(database: Queryable, section: Section): Promise<string> {
  const [row] = await selectRevision(database, { section });
  return requireFound(row, `Section ${section}`).revision;
}

/**
 * Builds timelines, and keeps each section's latest sessions in memory. A cached timeline is used
 * only under the revision that it was built for, so other server processes can write too.
 */
export class TimelineStore {
  readonly #database: Database;
  readonly #cache = new Map<Section, { revision: string; timeline: Timeline }>();

  constructor(database: Database) {
    this.#database = database;
  }

  async read(scope: TimelineScope): Promise<Timeline> {
    const cached = this.#findCached(scope, await getRevision(this.#database, scope.section));
    if (cached) return cached;
    return readSnapshot(this.#database, async (snapshot) =>
      this.readAtRevision(snapshot, scope, await getRevision(snapshot, scope.section)),
    );
  }

  /** `transaction` must see exactly `revision`: it holds the section's lock or is a snapshot. */
  async readAtRevision(
    transaction: Transaction,
    scope: TimelineScope,
    revision: string,
  ): Promise<Timeline> {
    const cached = this.#findCached(scope, revision);
    if (cached) return cached;

    const { section, from, to } = scope;
    const margin = scope.includeNeighbours || from === undefined ? 1 : 0;
    const firstOrdinal = await findOrdinalAt(transaction, section, from);
    const lastOrdinal = to === from ? firstOrdinal : await findOrdinalAt(transaction, section, to);
    const timeline = buildTimeline(
      await loadLedger(transaction, section, firstOrdinal - margin, lastOrdinal + margin),
    );
    this.store(timeline, revision);
    return timeline;
  }

  /** Revisions are random, so one stored by a transaction that rolls back is never matched. */
  store(timeline: Timeline, revision: string): void {
    const { section, includesFirstSession, includesLatestSession } = timeline.ledger;
    if (
      includesLatestSession &&
      (includesFirstSession || timeline.spans.length >= CACHED_SPAN_COUNT)
    ) {
      this.#cache.set(section, { revision, timeline: trimTimeline(timeline, CACHED_SPAN_COUNT) });
    }
  }

  #findCached(scope: TimelineScope, revision: string): Timeline | null {
    const cached = this.#cache.get(scope.section);
    return cached?.revision === revision && coversScope(cached.timeline, scope)
      ? cached.timeline
      : null;
  }
}
