import { DomainError } from "../errors";
import { listMovements } from "../ledger/movements";
import { getPeriodAt, getReviewingSession } from "../ledger/timeline";
import type { Movement, Timeline } from "../ledger/types";
import { assertAllowed, canCorrectMovement } from "../permissions";
import type { MovementBatch } from "../schemas";
import { assertWritable, getDeviceStamp, type Command, type CommandContext } from "./context";

type ReversalInput = { id: string; note: string | null; qty?: number | null };

/** The counter-movement of `movement`, and the right quantity if any, both at its original time. */
export function createReversalBatches(
  movement: Movement,
  input: ReversalInput,
  context: CommandContext,
): MovementBatch[] {
  const { id, productId, qty } = movement;
  const line = { id: context.createId(), productId, qty, reversesId: id, sourceId: null };
  const reversal = {
    ...deriveBatch(movement.batch, context),
    id: input.id,
    isReversal: true,
    note: input.note,
    lines: [line],
  };
  return [reversal, ...createCorrectionBatches(movement, input, context)];
}

/** Books `input.qty` in place of the reversed `movement`; nothing when it is 0 or absent. */
export function createCorrectionBatches(
  movement: Movement,
  { qty, note }: Omit<ReversalInput, "id">,
  context: CommandContext,
): MovementBatch[] {
  if (!qty) return [];
  const { id: sourceId, productId } = movement;
  const line = { id: context.createId(), productId, qty, reversesId: null, sourceId };
  return [{ ...deriveBatch(movement.batch, context), note, lines: [line] }];
}

/** A new batch by the current actor that happened when `original` did. */
export function deriveBatch(original: MovementBatch, context: CommandContext): MovementBatch {
  const { occurredAt } = original;
  return {
    ...original,
    ...getDeviceStamp(context),
    id: context.createId(),
    occurredAt,
    note: null,
  };
}

/** Finds a receipt or return line, whether or not it has been reversed. */
export function getMovement({ ledger }: Timeline, lineId: string): Movement {
  for (const batch of ledger.movementBatches) {
    const line = batch.lines.find(({ id }) => id === lineId);
    if (!line) continue;
    if (batch.type !== "assignment" && !batch.isReversal) return { ...line, batch };
    throw new DomainError("wrong_state", `Movement ${lineId} is not a receipt or return line`);
  }
  throw new DomainError("not_found", `Movement ${lineId} not found`);
}

export function assertNotReversed({ ledger }: Timeline, lineId: string): void {
  if (!listMovements(ledger).some(({ id }) => id === lineId)) {
    throw new DomainError("already_reversed", `Movement ${lineId} is already reversed`);
  }
}

export function reverseMovement(lineId: string, input: ReversalInput): Command {
  return (timeline, context) => {
    const movement = getMovement(timeline, lineId);
    const session = getReviewingSession(getPeriodAt(timeline, movement.batch.occurredAt));
    assertWritable(session);
    assertAllowed(
      canCorrectMovement(context.actor, session?.state ?? null),
      "Only an administrator corrects a movement of a session that has ended",
    );
    assertNotReversed(timeline, lineId);
    return {
      changes: { movementBatches: createReversalBatches(movement, input, context) },
      cause: { code: "movement_correction", note: input.note },
    };
  };
}
