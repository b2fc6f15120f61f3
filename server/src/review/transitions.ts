import {
  closeSession,
  getSpan,
  listWarnings,
  reopenSession,
  validateSession,
  type AuditAction,
  type Command,
  type RouteBody,
  type SessionRecord,
} from "@fournil/domain";
import type { Transaction } from "../db/connection";
import { getSessionScope, type TimelineStore } from "../ledger/timeline-store";
import { applyLedgerWrite, type LedgerRequest, type LedgerWrite } from "../ledger/write";
import { sealSession } from "../seals/seal";

function createTransition(
  session: SessionRecord,
  action: AuditAction,
  command: Command,
  note?: string | null,
): LedgerWrite {
  const { id, sellerId, section } = session;
  return {
    scope: getSessionScope(session),
    createCommand: () => command,
    describe: (before, after) => {
      const span = getSpan(after, id);
      const { expected, collected, shortfall } = span.totals;
      const acceptedWarnings =
        action === "session_validated"
          ? listWarnings(after.ledger, span).map(({ code }) => code)
          : undefined;
      return {
        action,
        entityId: id,
        sessionId: id,
        before: { state: getSpan(before, id).session.state },
        after: {
          state: span.session.state,
          sellerId,
          section,
          expected,
          collected,
          shortfall,
          acceptedWarnings,
          note,
        },
      };
    },
  };
}

export function createValidation(
  session: SessionRecord,
  input: RouteBody<"validateSession">,
): LedgerWrite {
  return createTransition(
    session,
    "session_validated",
    validateSession(session.id, input),
    input.note,
  );
}

export function createReopening(session: SessionRecord): LedgerWrite {
  return createTransition(session, "session_reopened", reopenSession(session.id));
}

/** `transaction` must hold both sections' locks, since their sessions share one chain of seals. */
export async function closeAndSeal(
  transaction: Transaction,
  timelines: TimelineStore,
  request: LedgerRequest,
  session: SessionRecord,
): Promise<void> {
  const closing = createTransition(session, "session_closed", closeSession(session.id));
  await applyLedgerWrite(transaction, timelines, request, closing);
  await sealSession(transaction, session.id);
}
