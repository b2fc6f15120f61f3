import {
  buildSessionView,
  getSpan,
  listSpanDisputes,
  listUnique,
  requireFound,
  type SessionDetail,
  type SessionRecord,
  type SessionSpan,
  type Timeline,
} from "@fournil/domain";
import { and, eq, inArray, lt } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import type { Queryable } from "../db/connection";
import { devices, refusedEntries, sessionLines, sessionSeals, sessionTotals } from "../db/schema";
import { getSessionScope, type TimelineStore } from "../ledger/timeline-store";
import { listRefusedEntries } from "../review/refused-entries";
import { totalsColumns } from "./summaries";

type FrozenFigures = Pick<SessionDetail, "lines" | "totals" | "seal">;

/** Who booked movements in the session from a device that may still hold more of them. */
async function listUnsyncedUserIds(database: Queryable, span: SessionSpan): Promise<string[]> {
  const { cutOffAt, state } = span.session;
  const batches = listUnique(span.movements.map((movement) => movement.batch));
  const deviceIds = listUnique(batches.flatMap((batch) => batch.deviceId ?? []));
  if (cutOffAt === null || state === "closed" || deviceIds.length === 0) return [];
  const silentDevices = await database
    .select({ id: devices.id })
    .from(devices)
    .where(and(inArray(devices.id, deviceIds), lt(devices.lastSeenAt, cutOffAt)));
  const silentBatches = batches.filter((batch) =>
    silentDevices.some(({ id }) => id === batch.deviceId),
  );
  return listUnique(silentBatches.map((batch) => batch.createdBy));
}

async function getFrozenFigures(database: Queryable, sessionId: string): Promise<FrozenFigures> {
  const [figures] = await database
    .select({ lines: sessionLines.lines, totals: totalsColumns, seal: sessionSeals.seal })
    .from(sessionTotals)
    .innerJoin(sessionLines, eq(sessionLines.sessionId, sessionTotals.sessionId))
    .leftJoin(sessionSeals, eq(sessionSeals.sessionId, sessionTotals.sessionId))
    .where(eq(sessionTotals.sessionId, sessionId));
  return requireFound(figures, `Figures of session ${sessionId}`);
}

/** A dispute's exact cost to the other seller needs that seller's session derived too. */
async function readSessionTimeline(
  timelines: TimelineStore,
  session: SessionRecord,
): Promise<Timeline> {
  const scope = getSessionScope(session);
  const timeline = await timelines.read(scope);
  const hasDisputes = listSpanDisputes(getSpan(timeline, session.id)).length > 0;
  return hasDisputes ? timelines.read({ ...scope, includeNeighbours: true }) : timeline;
}

export async function getSessionDetail(
  app: FastifyInstance,
  session: SessionRecord,
): Promise<SessionDetail> {
  const { database, timelines } = app;
  const timeline = await readSessionTimeline(timelines, session);
  const span = getSpan(timeline, session.id);
  const [refused, unsyncedUserIds, frozenFigures] = await Promise.all([
    listRefusedEntries(database, eq(refusedEntries.sessionId, session.id)),
    listUnsyncedUserIds(database, span),
    span.session.state === "closed" ? getFrozenFigures(database, session.id) : { seal: null },
  ]);
  return {
    ...buildSessionView(timeline, span),
    ...frozenFigures,
    refusedEntries: refused,
    unsyncedUserIds,
  };
}
