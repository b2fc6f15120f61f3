import type { WriteContent } from "../api/route-types";
import { DomainError } from "../errors";
import { filterBySession } from "../ledger/changes";
import { getSpan, listSpanDisputes } from "../ledger/timeline";
import type { SessionSpan } from "../ledger/types";
import type { Ledger } from "../schemas";
import { listWarnings } from "../views/warnings";
import { assertState, type Command } from "./context";

type ValidationInput = WriteContent<"validateSession">;

function findReviewProblem(
  ledger: Ledger,
  span: SessionSpan,
  input: ValidationInput,
): string | null {
  if (listSpanDisputes(span).some(({ ruling }) => ruling === null))
    return "A dispute has no ruling";

  const queries = filterBySession(ledger.deliveryQueries, span.session.id);
  if (queries.some(({ answer }) => answer === null)) return "A delivery query has no answer";

  const unacceptedCodes = listWarnings(ledger, span)
    .map((warning) => warning.code)
    .filter((code) => !input.acceptWarnings || input.seenWarnings?.includes(code) === false);
  if (unacceptedCodes.length > 0) return `Warnings not accepted: ${unacceptedCodes.join(", ")}`;

  const { collected } = span.totals;
  if (input.confirmedCollected !== undefined && input.confirmedCollected !== collected) {
    return `confirmedCollected is ${input.confirmedCollected} but the takings are ${collected}`;
  }
  return null;
}

export function validateSession(sessionId: string, input: ValidationInput): Command {
  return (timeline, { actor, now }) => {
    const span = getSpan(timeline, sessionId);
    assertState(span.session, "handed_over");
    const problem = findReviewProblem(timeline.ledger, span, input);
    if (problem) throw new DomainError("needs_review", problem, { sessionId });
    const validation = { state: "validated", validatedAt: now, validatedBy: actor.id } as const;
    return { changes: { sessions: [{ ...span.session, ...validation }] } };
  };
}

export function reopenSession(sessionId: string): Command {
  return (timeline) => {
    const { session } = getSpan(timeline, sessionId);
    assertState(session, "validated");
    const reopening = { state: "handed_over", validatedAt: null, validatedBy: null } as const;
    return { changes: { sessions: [{ ...session, ...reopening }] } };
  };
}

export function closeSession(sessionId: string): Command {
  return (timeline, { actor, now }) => {
    const { session } = getSpan(timeline, sessionId);
    assertState(session, "validated");
    const closing = { state: "closed", closedAt: now, closedBy: actor.id } as const;
    return { changes: { sessions: [{ ...session, ...closing }] } };
  };
}
