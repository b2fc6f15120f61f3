import type { WriteContent } from "../api/route-types";
import { DomainError, requireFound } from "../errors";
import { isCorrectionBatch, listMovements } from "../ledger/movements";
import { getPeriodAt, getReviewingSession } from "../ledger/timeline";
import type { Movement, Timeline } from "../ledger/types";
import { assertAllowed } from "../permissions";
import type { DeliveryQuery, MovementBatch } from "../schemas";
import { assertWritable, getAuthorship, type Command, type CommandContext } from "./context";
import {
  assertNotReversed,
  createCorrectionBatches,
  createReversalBatches,
  getMovement,
} from "./reversals";

export function queryDelivery(lineId: string, input: WriteContent<"queryDelivery">): Command {
  return (timeline, context) => {
    const { batch, productId, qty } = getMovement(timeline, lineId);
    if (batch.type !== "receipt") {
      throw new DomainError("wrong_state", `Movement ${lineId} is not a receipt line`);
    }
    const session = getReviewingSession(getPeriodAt(timeline, batch.occurredAt));
    assertAllowed(
      session !== null && session.sellerId === context.actor.id,
      "The delivery is not assigned to the caller",
    );
    assertWritable(session);
    assertNotReversed(timeline, lineId);
    if (input.qty === qty) {
      throw new DomainError("invalid", `qty must differ from the booked ${qty}`, { field: "qty" });
    }
    if (
      timeline.ledger.deliveryQueries.some(
        ({ movementId, answer }) => movementId === lineId && !answer,
      )
    ) {
      throw new DomainError("already_queried", `Movement ${lineId} has an unanswered query`);
    }
    const query: DeliveryQuery = {
      ...getAuthorship(context),
      id: input.id,
      sessionId: session.id,
      movementId: lineId,
      productId,
      bookedQty: qty,
      claimedQty: input.qty,
      note: input.note || null,
      answer: null,
      answerNote: null,
      answeredBy: null,
      answeredAt: null,
    };
    return { changes: { deliveryQueries: [query] } };
  };
}

/** Follows the corrections of a line to the newest one. */
function getNewestVersion(timeline: Timeline, lineId: string): Movement {
  const correction = timeline.ledger.movementBatches
    .filter(isCorrectionBatch)
    .flatMap((batch) => batch.lines)
    .find((line) => line.sourceId === lineId);
  return correction ? getNewestVersion(timeline, correction.id) : getMovement(timeline, lineId);
}

/** Brings the queried line to the claimed quantity, whatever a clerk has done to it meanwhile. */
function createUpholdingBatches(
  timeline: Timeline,
  query: DeliveryQuery,
  context: CommandContext,
): MovementBatch[] {
  const movement = getNewestVersion(timeline, query.movementId);
  const correction = { qty: query.claimedQty, note: query.answerNote ?? query.note };
  const isReversed = !listMovements(timeline.ledger).some(({ id }) => id === movement.id);
  if (isReversed) return createCorrectionBatches(movement, correction, context);
  if (movement.qty === query.claimedQty) return [];
  return createReversalBatches(movement, { ...correction, id: context.createId() }, context);
}

export function answerDeliveryQuery(
  queryId: string,
  input: WriteContent<"answerDeliveryQuery">,
): Command {
  return (timeline, context) => {
    const query = requireFound(
      timeline.ledger.deliveryQueries.find(({ id }) => id === queryId),
      `Delivery query ${queryId}`,
    );
    if (query.answer) throw new DomainError("wrong_state", `Delivery query is ${query.answer}`);
    const answered: DeliveryQuery = {
      ...query,
      answer: input.answer,
      answerNote: input.note || null,
      answeredBy: context.actor.id,
      answeredAt: context.now,
    };
    const movementBatches =
      input.answer === "upheld" ? createUpholdingBatches(timeline, answered, context) : [];
    return {
      changes: { deliveryQueries: [answered], movementBatches },
      cause: { code: "movement_correction", note: answered.answerNote ?? query.note },
    };
  };
}
