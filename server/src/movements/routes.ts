import {
  addForgottenMovement,
  getMovement,
  getPeriodAt,
  getReviewingSession,
  getTimeRange,
  listBookedLines,
  queryDelivery,
  recordMovement,
  reverseMovement,
  type Timeline,
} from "@fournil/domain";
import type { FastifyInstance } from "fastify";
import { summarizeLines, type AuditChange } from "../audit/entries";
import { addRoute } from "../http/add-route";
import { getSessionScope } from "../ledger/timeline-store";
import { writeLedger } from "../ledger/write";
import { storeRefusal } from "../review/refused-entries";
import { getSessionRecord } from "../sessions/queries";
import { getSettings } from "../shop/queries";
import { getMovementScope, listMovements, listUsualProductIds } from "./queries";

function findSessionIdAt(timeline: Timeline, occurredAt: string): string | undefined {
  return getReviewingSession(getPeriodAt(timeline, occurredAt))?.id;
}

function describeLineChange(
  timeline: Timeline,
  lineId: string,
  change: { qty?: number | null; note?: string | null },
): Omit<AuditChange, "action"> {
  const { productId, qty, batch } = getMovement(timeline, lineId);
  return {
    entityId: lineId,
    sessionId: findSessionIdAt(timeline, batch.occurredAt),
    before: { type: batch.type, productId, qty },
    after: { type: batch.type, productId, qty: change.qty ?? 0, note: change.note },
  };
}

export function registerMovementRoutes(app: FastifyInstance): void {
  const { database } = app;

  addRoute(app, "listMovements", async ({ query: { day, section } }) => {
    const { timeZone } = await getSettings(database);
    return { items: await listMovements(app.timelines, getTimeRange(day, day, timeZone), section) };
  });

  addRoute(app, "listUsualProducts", async ({ query, now }) => ({
    productIds: await listUsualProductIds(database, query.section, now),
  }));

  addRoute(app, "recordMovement", async (request) => {
    const { id, type, section, reason, lines } = request.body;
    const timeline = await writeLedger(app, request, {
      scope: section,
      createCommand: () => recordMovement(request.body),
      describe: (_before, after, { occurredAt }) => ({
        action: type === "receipt" ? "receipt_recorded" : "return_recorded",
        entityId: id,
        sessionId: findSessionIdAt(after, occurredAt),
        after: { section, reason, occurredAt, ...summarizeLines(lines) },
      }),
    }).catch((error: unknown) =>
      storeRefusal(database, request, error, { type, lines, amount: null }),
    );
    return { movements: listBookedLines(timeline, id) };
  });

  addRoute(app, "reverseMovement", async (request) => {
    const { params, body } = request;
    const timeline = await writeLedger(app, request, {
      scope: await getMovementScope(database, params.id),
      createCommand: () => reverseMovement(params.id, body),
      describe: (before) => ({
        action: "movement_reversed",
        ...describeLineChange(before, params.id, body),
      }),
    });
    return { movements: listBookedLines(timeline, body.id) };
  });

  addRoute(app, "queryDelivery", async (request) => {
    const { params, body } = request;
    await writeLedger(app, request, {
      scope: await getMovementScope(database, params.id),
      createCommand: () => queryDelivery(params.id, body),
      describe: (before) => ({
        action: "delivery_queried",
        ...describeLineChange(before, params.id, body),
      }),
    });
    return { id: body.id };
  });

  addRoute(app, "addForgottenMovement", async (request) => {
    const { id, type, reason, note, lines } = request.body;
    const session = await getSessionRecord(database, request.params.id);
    const timeline = await writeLedger(app, request, {
      scope: getSessionScope(session),
      createCommand: () => addForgottenMovement(session.id, request.body),
      describe: () => ({
        action: "forgotten_movement_added",
        entityId: id,
        sessionId: session.id,
        after: { sellerId: session.sellerId, type, reason, note, ...summarizeLines(lines) },
      }),
    });
    return { movements: listBookedLines(timeline, id) };
  });
}
