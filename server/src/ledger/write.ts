import {
  computeOccurredAt,
  executeCommand,
  listChangeEvents,
  requireFound,
  type Command,
  type CommandContext,
  type Section,
  type Timeline,
} from "@fournil/domain";
import type { FastifyInstance } from "fastify";
import { v7 as createTimeOrderedId } from "uuid";
import type { AuditChange } from "../audit/entries";
import { claimWrite, type WriteClaim } from "../db/accepted-writes";
import { buildUpsert } from "../db/bulk-write";
import type { Transaction } from "../db/connection";
import { recordChange } from "../db/record-change";
import { devices, sections } from "../db/schema";
import type { Caller } from "../http/add-route";
import { createRevision, getWriteTime, lockSections } from "./section-lock";
import { buildFigureWrites, buildRecordWrites } from "./rows";
import { getScopeAround, type TimelineScope, type TimelineStore } from "./timeline-store";

export type LedgerRequest = Caller & {
  routeName: string;
  params?: object;
  body?: {
    id?: string;
    seq?: number;
    recordedAt?: string;
    sentAt?: string;
    [key: string]: unknown;
  };
};

export type LedgerWrite = {
  /** A section alone stands for the sessions around the time at which the request happened. */
  scope: TimelineScope | Section;
  /** Runs under the section's lock, and not at all for a repeat. */
  createCommand: (transaction: Transaction) => Command | Promise<Command>;
  describe: (before: Timeline, after: Timeline, context: CommandContext) => AuditChange;
};

async function claimRequest(
  transaction: Transaction,
  request: LedgerRequest,
  now: string,
): Promise<WriteClaim> {
  const { id, recordedAt, sentAt } = request.body ?? {};
  const occurredAt = recordedAt && sentAt ? computeOccurredAt({ recordedAt, sentAt }, now) : now;
  if (id === undefined) return { isRepeat: false, occurredAt };
  return claimWrite(transaction, { ...request, body: { ...request.body, id } }, occurredAt);
}

/** Locks the section, asks the domain, writes the records and the audit entry, and notifies. */
export async function applyLedgerWrite(
  transaction: Transaction,
  timelines: TimelineStore,
  request: LedgerRequest,
  write: LedgerWrite,
): Promise<Timeline> {
  const section = typeof write.scope === "string" ? write.scope : write.scope.section;
  const locks = await lockSections(transaction, [section]);
  const { revision } = requireFound(locks[0], `Section ${section}`);
  const now = getWriteTime(locks, request.now);
  const { isRepeat, occurredAt } = await claimRequest(transaction, request, now);
  const scope = typeof write.scope === "string" ? getScopeAround(section, occurredAt) : write.scope;
  const before = await timelines.readAtRevision(transaction, scope, revision);
  if (isRepeat) return before;

  const { actor, deviceId } = request;
  const context = {
    actor,
    now,
    occurredAt,
    deviceId,
    seq: request.body?.seq ?? null,
    // Time-ordered ids append to an index, so inserts do not slow down as the tables grow.
    createId: () => createTimeOrderedId(),
  };
  const result = executeCommand(before, await write.createCommand(transaction), context);
  const nextState = createRevision(section, now);
  await recordChange(transaction, context, {
    writes: [
      ...buildRecordWrites(result.changes),
      ...buildFigureWrites(before, result.timeline),
      buildUpsert(sections, [nextState]),
      buildUpsert(devices, deviceId ? [{ id: deviceId, lastSeenAt: now }] : []),
    ],
    audit: [write.describe(before, result.timeline, context)],
    events: listChangeEvents(result),
  });
  timelines.store(result.timeline, nextState.revision);
  return result.timeline;
}

/** Runs one ledger write in a transaction of its own, and returns the timeline after it. */
export function writeLedger(
  app: FastifyInstance,
  request: LedgerRequest,
  write: LedgerWrite,
): Promise<Timeline> {
  return app.database.transaction((transaction) =>
    applyLedgerWrite(transaction, app.timelines, request, write),
  );
}
