import { addMilliseconds, getLaterTimestamp } from "../calendar";
import { listUnique } from "../collections";
import { DomainError } from "../errors";
import { getSpan } from "../ledger/timeline";
import type { SessionSpan, Timeline } from "../ledger/types";
import type { Count, SessionRecord } from "../schemas";
import type { Command, CommandContext } from "./context";
import { createCount, createSessionCount, type CountInput } from "./counts";
import { rejectProducts } from "./products";

/** A request times out after 10 s, which bounds the error in a write's `occurredAt`. */
const MAX_LATENCY_MS = 10_000;

/** The section's next session, which starts when its incoming count was finished. */
export function createNextSession(
  { ledger }: Timeline,
  sellerId: string,
  { id, occurredAt }: Pick<Count, "id" | "occurredAt">,
): SessionRecord {
  const previous = ledger.sessions.at(-1);
  const earliestStart = previous?.cutOffAt ? addMilliseconds(previous.cutOffAt, 1) : occurredAt;
  return {
    id,
    sellerId,
    section: ledger.section,
    ordinal: (previous?.ordinal ?? 0) + 1,
    state: "open",
    openedAt: getLaterTimestamp(occurredAt, earliestStart),
    cutOffAt: null,
    endedAt: null,
    validatedAt: null,
    validatedBy: null,
    closedAt: null,
    closedBy: null,
  };
}

export function createOpening(
  timeline: Timeline,
  sellerId: string,
  input: CountInput,
  context: CommandContext,
): { session: SessionRecord; count: Count } {
  const session = createNextSession(timeline, sellerId, { ...context, id: input.id });
  const target = { sessionId: session.id, kind: "incoming", occurredAt: session.openedAt } as const;
  const count = { ...createCount(timeline, input, target, context), createdBy: sellerId };
  return { session, count };
}

export function listProductsMovedAfter(span: SessionSpan, cutOffAt: string): string[] {
  const movements = span.movements.filter(({ batch }) => batch.occurredAt > cutOffAt);
  return listUnique(movements.map((movement) => movement.productId));
}

export function openSession(input: CountInput): Command {
  return (timeline, context) => {
    const previous = timeline.ledger.sessions.at(-1);
    const latestCutOffAt = addMilliseconds(context.occurredAt, MAX_LATENCY_MS);
    if (previous && (previous.state === "open" || (previous.cutOffAt ?? "") > latestCutOffAt)) {
      const message = `Section ${previous.section} had an open session at ${context.occurredAt}`;
      throw new DomainError("session_already_open", message);
    }
    const { session, count } = createOpening(timeline, context.actor.id, input, context);
    return { changes: { sessions: [session], counts: [count] } };
  };
}

export function endSession(sessionId: string, input: CountInput): Command {
  return (timeline, context) => {
    const span = getSpan(timeline, sessionId);
    const count = createSessionCount(
      timeline,
      span.session,
      { ...input, kind: "outgoing" },
      context,
    );
    const cutOffAt = count.occurredAt;
    // With no successor to sign for them, later movements must not slide to the next seller.
    const staleIds = listProductsMovedAfter(span, cutOffAt);
    rejectProducts(
      timeline,
      staleIds,
      "count_stale",
      "Products moved after the count was finished",
    );
    const session: SessionRecord = {
      ...span.session,
      state: "handed_over",
      cutOffAt,
      endedAt: cutOffAt,
    };
    return { changes: { sessions: [session], counts: [count] } };
  };
}
