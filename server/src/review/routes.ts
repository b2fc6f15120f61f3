import { SECTIONS } from "@fournil/domain";
import type { FastifyInstance } from "fastify";
import { verifyPin } from "../auth/pins";
import { addRoute } from "../http/add-route";
import { lockSections } from "../ledger/section-lock";
import { applyLedgerWrite, writeLedger } from "../ledger/write";
import { getSessionRecord } from "../sessions/queries";
import { dismissRefusedEntry } from "./refused-entries";
import { closeAndSeal, createReopening, createValidation } from "./transitions";

export function registerReviewRoutes(app: FastifyInstance): void {
  const { database, timelines } = app;

  addRoute(app, "validateSession", async (request) => {
    const session = await getSessionRecord(database, request.params.id);
    await writeLedger(app, request, createValidation(session, request.body));
    return { id: session.id };
  });

  addRoute(app, "reopenSession", async (request) => {
    const session = await getSessionRecord(database, request.params.id);
    await writeLedger(app, request, createReopening(session));
    return { id: session.id };
  });

  addRoute(app, "closeSession", async (request) => {
    const session = await getSessionRecord(database, request.params.id);
    await verifyPin(database, request.actor, request.body.pin, request);
    await database.transaction(async (transaction) => {
      await lockSections(transaction, SECTIONS);
      await closeAndSeal(transaction, timelines, request, session);
    });
    return { id: session.id };
  });

  addRoute(app, "closeSessions", async (request) => {
    await verifyPin(database, request.actor, request.body.pin, request);
    await database.transaction(async (transaction) => {
      await lockSections(transaction, SECTIONS);
      for (const { id, confirmedCollected } of request.body.sessions) {
        const session = await getSessionRecord(transaction, id);
        if (session.state !== "validated") {
          await applyLedgerWrite(
            transaction,
            timelines,
            request,
            createValidation(session, { confirmedCollected }),
          );
        }
        await closeAndSeal(transaction, timelines, request, session);
      }
    });
    return {};
  });

  addRoute(app, "dismissRefusedEntry", async (request) => {
    await dismissRefusedEntry(database, request, request.params.id);
    return { id: request.params.id };
  });
}
