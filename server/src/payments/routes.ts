import {
  assertSessionAccess,
  getReferenceKey,
  normalizeReference,
  recordPayment,
  type Payment,
  type Timeline,
} from "@fournil/domain";
import type { FastifyInstance } from "fastify";
import { addRoute } from "../http/add-route";
import { getSessionScope } from "../ledger/timeline-store";
import { writeLedger } from "../ledger/write";
import { storeRefusal } from "../review/refused-entries";
import { getSessionRecord } from "../sessions/queries";
import { isReferenceUsed } from "./queries";

function findPayment(
  { ledger }: Timeline,
  paymentId: string | null | undefined,
): Payment | undefined {
  return ledger.payments.find(({ id }) => id === paymentId);
}

function summarizePayment(payment: Payment | undefined): Record<string, unknown> | null {
  return payment
    ? { method: payment.method, amount: payment.amount, reference: payment.reference }
    : null;
}

export function registerPaymentRoutes(app: FastifyInstance): void {
  const { database } = app;

  addRoute(app, "recordPayment", async (request) => {
    const { actor, params, body } = request;
    const session = await getSessionRecord(database, params.id);
    assertSessionAccess(actor, session);
    const timeline = await writeLedger(app, request, {
      scope: getSessionScope(session),
      createCommand: async (transaction) => {
        const isRepeatedReference = await isReferenceUsed(
          transaction,
          getReferenceKey(body),
          body.replaces,
        );
        return recordPayment(session.id, { ...body, isRepeatedReference });
      },
      describe: (_before, after) => ({
        action: body.replaces ? "payment_replaced" : "payment_recorded",
        entityId: body.id,
        sessionId: session.id,
        before: summarizePayment(findPayment(after, body.replaces)),
        after: summarizePayment(findPayment(after, body.id)),
      }),
    }).catch((error: unknown) =>
      storeRefusal(database, request, error, { type: "payment", lines: [], amount: body.amount }),
    );
    return {
      id: body.id,
      isRepeatedReference: findPayment(timeline, body.id)?.isRepeatedReference ?? false,
    };
  });

  addRoute(app, "checkReference", async ({ query }) => ({
    isRepeatedReference: await isReferenceUsed(
      database,
      normalizeReference(query.reference),
      query.replaces,
    ),
  }));
}
