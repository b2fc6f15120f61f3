import { DomainError, requireFound } from "../errors";
import { getSpan } from "../ledger/timeline";
import type { Timeline } from "../ledger/types";
import { assertAllowed, type Actor } from "../permissions";
import type { Handover, SessionRecord } from "../schemas";
import type { Command } from "./context";
import { createSessionCount, type CountInput } from "./counts";
import { createOpening, listProductsMovedAfter } from "./sessions";

function getHandover({ ledger }: Timeline, handoverId: string): Handover {
  return requireFound(
    ledger.handovers.find(({ id }) => id === handoverId),
    `Handover ${handoverId}`,
  );
}

function assertWaiting(handover: Handover): void {
  if (handover.cancelledAt !== null) throw new DomainError("wrong_state", "Handover is cancelled");
  if (handover.toSessionId !== null) throw new DomainError("wrong_state", "Handover is confirmed");
}

export function canCancelHandover(actor: Actor, handover: Handover): boolean {
  return actor.role === "admin" || actor.id === handover.signedBy;
}

export function signHandover(input: CountInput & { fromSessionId: string }): Command {
  return (timeline, context) => {
    const span = getSpan(timeline, input.fromSessionId);
    const count = createSessionCount(
      timeline,
      span.session,
      { ...input, kind: "outgoing" },
      context,
    );
    const handover: Handover = {
      id: input.id,
      fromSessionId: input.fromSessionId,
      toSessionId: null,
      signedBy: count.witnessId ?? span.session.sellerId,
      outgoingConfirmedAt: context.now,
      incomingConfirmedAt: null,
      cancelledAt: null,
      cancelledBy: null,
      movedProductIds: listProductsMovedAfter(span, count.occurredAt),
    };
    const session = { ...span.session, cutOffAt: count.occurredAt };
    return { changes: { sessions: [session], counts: [count], handovers: [handover] } };
  };
}

export function confirmHandover(
  handoverId: string,
  input: CountInput & { sellerId: string },
): Command {
  return (timeline, context) => {
    const handover = getHandover(timeline, handoverId);
    assertWaiting(handover);
    const outgoing = getSpan(timeline, handover.fromSessionId).session;
    if (outgoing.sellerId === input.sellerId) {
      throw new DomainError("same_seller", "sellerId must differ from the outgoing seller");
    }
    const { session, count } = createOpening(timeline, input.sellerId, input, context);
    const ended: SessionRecord = { ...outgoing, state: "handed_over", endedAt: session.openedAt };
    const confirmed = { ...handover, toSessionId: session.id, incomingConfirmedAt: context.now };
    return { changes: { sessions: [ended, session], counts: [count], handovers: [confirmed] } };
  };
}

export function cancelHandover(handoverId: string): Command {
  return (timeline, { actor, now }) => {
    const handover = getHandover(timeline, handoverId);
    assertAllowed(canCancelHandover(actor, handover), "The handover was signed by another user");
    assertWaiting(handover);
    const session = { ...getSpan(timeline, handover.fromSessionId).session, cutOffAt: null };
    const cancelled = { ...handover, cancelledAt: now, cancelledBy: actor.id };
    return { changes: { sessions: [session], handovers: [cancelled] } };
  };
}
