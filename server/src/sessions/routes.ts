import {
  assertAllowed,
  assertSessionAccess,
  endSession,
  openSession,
  recordQuickCount,
} from "@fournil/domain";
import type { FastifyInstance } from "fastify";
import { summarizeLines } from "../audit/entries";
import { addRoute } from "../http/add-route";
import { getSessionScope } from "../ledger/timeline-store";
import { writeLedger } from "../ledger/write";
import { getSessionDetail } from "./detail";
import { getSessionRecord } from "./queries";
import { assertEligibleSeller, describeOutgoingCount, verifyOutgoingSignature } from "./signatures";
import { buildStatement, listSessions } from "./summaries";

export function registerSessionRoutes(app: FastifyInstance): void {
  const { database } = app;

  addRoute(app, "listSessions", ({ actor, query }) => {
    const sellerId = query.sellerId ?? (actor.role === "seller" ? actor.id : undefined);
    if (sellerId) assertSessionAccess(actor, { sellerId });
    return listSessions(database, { ...query, sellerId });
  });

  addRoute(app, "getStatement", ({ actor, query }) => {
    assertSessionAccess(actor, query);
    return buildStatement(database, query.sellerId, query.month);
  });

  addRoute(app, "getSession", async ({ actor, params }) => {
    const session = await getSessionRecord(database, params.id);
    assertSessionAccess(actor, session);
    return getSessionDetail(app, session);
  });

  addRoute(app, "openSession", async (request) => {
    const { id: sellerId, section } = request.actor;
    assertAllowed(section !== null, "The caller has no section");
    // With sellerId in the content, another seller's use of the same id is not taken for a repeat.
    const body = { ...request.body, sellerId };
    await writeLedger(
      app,
      { ...request, body },
      {
        scope: { section },
        createCommand: async (transaction) => {
          await assertEligibleSeller(transaction, sellerId, section);
          return openSession(body);
        },
        describe: () => ({
          action: "session_opened",
          entityId: body.id,
          sessionId: body.id,
          after: { section, sellerId, ...summarizeLines(body.counts) },
        }),
      },
    );
    return { id: body.id };
  });

  addRoute(app, "recordQuickCount", async (request) => {
    const { actor, params, body } = request;
    const session = await getSessionRecord(database, params.id);
    assertSessionAccess(actor, session);
    await writeLedger(app, request, {
      scope: getSessionScope(session),
      createCommand: () => recordQuickCount(session.id, body),
      describe: () => ({
        action: "quick_count_recorded",
        entityId: body.id,
        sessionId: session.id,
        after: summarizeLines(body.counts),
      }),
    });
    return { id: body.id };
  });

  addRoute(app, "endSession", async (request) => {
    const session = await getSessionRecord(database, request.params.id);
    await verifyOutgoingSignature(database, request, session);
    await writeLedger(app, request, {
      scope: getSessionScope(session),
      createCommand: () => endSession(session.id, request.body),
      describe: () => ({ action: "session_ended", ...describeOutgoingCount(request, session) }),
    });
    return { id: request.body.id };
  });
}
