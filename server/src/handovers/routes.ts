import {
  assertSectionAccess,
  cancelHandover,
  confirmHandover,
  getSpan,
  signHandover,
} from "@fournil/domain";
import type { FastifyInstance } from "fastify";
import { summarizeLines } from "../audit/entries";
import { verifyPin } from "../auth/pins";
import { issueToken } from "../auth/tokens";
import { addRoute } from "../http/add-route";
import { getSessionScope } from "../ledger/timeline-store";
import { writeLedger } from "../ledger/write";
import { getOwningSession, getSessionRecord } from "../sessions/queries";
import {
  assertEligibleSeller,
  describeOutgoingCount,
  verifyOutgoingSignature,
} from "../sessions/signatures";

export function registerHandoverRoutes(app: FastifyInstance): void {
  const { database } = app;

  addRoute(app, "signHandover", async (request) => {
    const session = await getSessionRecord(database, request.body.fromSessionId);
    await verifyOutgoingSignature(database, request, session);
    await writeLedger(app, request, {
      scope: getSessionScope(session),
      createCommand: () => signHandover(request.body),
      describe: () => ({ action: "handover_signed", ...describeOutgoingCount(request, session) }),
    });
    return { id: request.body.id };
  });

  addRoute(app, "confirmHandover", async (request) => {
    const { actor, params, body } = request;
    const outgoing = await getOwningSession(database, "Handover", params.id);
    const { section } = outgoing;
    assertSectionAccess(actor, section);
    // Checked first so that this call cannot be used to try the PIN of anyone but a colleague.
    await assertEligibleSeller(database, body.sellerId, section);
    const seller = await verifyPin(database, { id: body.sellerId }, body.pin, request);
    await writeLedger(
      app,
      { ...request, actor: seller },
      {
        scope: getSessionScope(outgoing),
        createCommand: async (transaction) => {
          await assertEligibleSeller(transaction, seller.id, section);
          return confirmHandover(params.id, body);
        },
        describe: (_before, after) => ({
          action: "handover_confirmed",
          entityId: params.id,
          sessionId: body.id,
          after: {
            section,
            sellerId: seller.id,
            outgoingSellerId: outgoing.sellerId,
            disputeCount: getSpan(after, body.id).gapBefore.disputes.length,
            ...summarizeLines(body.counts),
          },
        }),
      },
    );
    return issueToken(database, seller, request.now);
  });

  addRoute(app, "cancelHandover", async (request) => {
    const { id } = request.params;
    const session = await getOwningSession(database, "Handover", id);
    await writeLedger(app, request, {
      scope: getSessionScope(session),
      createCommand: () => cancelHandover(id),
      describe: () => ({
        action: "handover_cancelled",
        entityId: id,
        sessionId: session.id,
        after: { sellerId: session.sellerId },
      }),
    });
    return { id };
  });
}
