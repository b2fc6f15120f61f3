import {
  answerDeliveryQuery,
  correctCount,
  correctPrice,
  excuseShortfall,
  requireFound,
  ruleOnDispute,
  type Timeline,
} from "@fournil/domain";
import type { FastifyInstance } from "fastify";
import { addRoute } from "../http/add-route";
import { getScopeAround, getSessionScope } from "../ledger/timeline-store";
import { writeLedger } from "../ledger/write";
import { getOwningSession, getSessionRecord } from "../sessions/queries";

function getRecord<T extends { id: string }>(records: T[], recordId: string): T {
  return requireFound(
    records.find(({ id }) => id === recordId),
    `Record ${recordId}`,
  );
}

function summarizeDispute({ ledger }: Timeline, disputeId: string): Record<string, unknown> {
  const { productId, outgoingQty, incomingQty, ruling, note } = getRecord(
    ledger.disputes,
    disputeId,
  );
  return { productId, outgoingQty, incomingQty, ruling, note };
}

export function registerCorrectionRoutes(app: FastifyInstance): void {
  const { database } = app;

  addRoute(app, "ruleOnDispute", async (request) => {
    const { id } = request.params;
    const session = await getOwningSession(database, "Dispute", id);
    await writeLedger(app, request, {
      scope: getScopeAround(session.section, session.openedAt),
      createCommand: () => ruleOnDispute(id, request.body),
      describe: (before, after) => ({
        action: "dispute_ruled",
        entityId: id,
        sessionId: session.id,
        before: summarizeDispute(before, id),
        after: summarizeDispute(after, id),
      }),
    });
    return { id };
  });

  addRoute(app, "answerDeliveryQuery", async (request) => {
    const { id } = request.params;
    const session = await getOwningSession(database, "Delivery query", id);
    await writeLedger(app, request, {
      scope: getScopeAround(session.section, session.openedAt),
      createCommand: () => answerDeliveryQuery(id, request.body),
      describe: ({ ledger }) => {
        const { productId, bookedQty, claimedQty } = getRecord(ledger.deliveryQueries, id);
        const after = {
          sellerId: session.sellerId,
          productId,
          bookedQty,
          claimedQty,
          ...request.body,
        };
        return { action: "delivery_query_answered", entityId: id, sessionId: session.id, after };
      },
    });
    return { id };
  });

  addRoute(app, "correctCount", async (request) => {
    const { id, ...fields } = request.body;
    const session = await getSessionRecord(database, request.params.id);
    await writeLedger(app, request, {
      scope: getScopeAround(session.section, session.openedAt),
      createCommand: () => correctCount(session.id, request.body),
      describe: (_before, { ledger }) => ({
        action: "count_corrected",
        entityId: id,
        sessionId: session.id,
        before: { qty: getRecord(ledger.corrections, id).previousValue },
        after: { sellerId: session.sellerId, ...fields },
      }),
    });
    return { id };
  });

  addRoute(app, "correctPrice", async (request) => {
    const { id, previousPrice, ...fields } = request.body;
    const session = await getSessionRecord(database, request.params.id);
    await writeLedger(app, request, {
      scope: getSessionScope(session),
      createCommand: () => correctPrice(session.id, request.body),
      describe: () => ({
        action: "price_corrected",
        entityId: id,
        sessionId: session.id,
        before: { unitPrice: previousPrice },
        after: { sellerId: session.sellerId, ...fields },
      }),
    });
    return { id };
  });

  addRoute(app, "excuseShortfall", async (request) => {
    const { id, replaces, ...fields } = request.body;
    const session = await getSessionRecord(database, request.params.id);
    await writeLedger(app, request, {
      scope: getSessionScope(session),
      createCommand: () => excuseShortfall(session.id, request.body),
      describe: ({ ledger }) => ({
        action: "shortfall_excused",
        entityId: id,
        sessionId: session.id,
        before: replaces ? { amount: getRecord(ledger.excuses, replaces).amount } : null,
        after: { sellerId: session.sellerId, ...fields },
      }),
    });
    return { id };
  });
}
