import type { WriteContent } from "../api/route-types";
import { addMilliseconds } from "../calendar";
import { listUnique } from "../collections";
import { DomainError } from "../errors";
import { findStepAt } from "../ledger/steps";
import { getPeriodAt, getReviewingSession, getSpan } from "../ledger/timeline";
import type { SessionSpan } from "../ledger/types";
import type { MovementBatch, QuantityLine } from "../schemas";
import { assertState, assertWritable, getDeviceStamp, type Command } from "./context";
import { assertProductsOnSale } from "./products";

type MovementInput = Omit<WriteContent<"recordMovement">, "section"> & { note?: string };

export function recordMovement(input: MovementInput): Command {
  return (timeline, context) => {
    if (input.type === "return" && !input.reason) {
      throw new DomainError("invalid", "reason is required for a return", { field: "reason" });
    }
    assertWritable(getReviewingSession(getPeriodAt(timeline, context.occurredAt)));
    assertProductsOnSale(
      timeline,
      input.lines.map((line) => line.productId),
    );
    const batch: MovementBatch = {
      ...getDeviceStamp(context),
      id: input.id,
      type: input.type,
      section: timeline.ledger.section,
      isReversal: false,
      sessionId: null,
      reason: input.type === "return" ? (input.reason ?? null) : null,
      note: input.note ?? null,
      lines: input.lines.map(({ productId, qty }) => ({
        id: context.createId(),
        productId,
        qty,
        reversesId: null,
        sourceId: null,
      })),
    };
    return {
      changes: { movementBatches: [batch] },
      cause: { code: "late_movement", note: input.note },
    };
  };
}

/**
 * Nobody knows when a forgotten return happened. It is dated at the last moment at which the stock
 * covered it, since a later quick count already lacks the returned units.
 */
function findLatestCoveredTime(span: SessionSpan, lines: QuantityLine[], cutOffAt: string): string {
  const quickCountTimes = lines
    .flatMap(({ productId }) => span.stepsByProduct.get(productId) ?? [])
    .filter((step) => step.kind === "interim")
    .map((step) => addMilliseconds(step.occurredAt, -1));
  const lastMoment = addMilliseconds(cutOffAt, -1);
  const isCovered = (timestamp: string): boolean =>
    lines.every(({ productId, qty }) => {
      const step = findStepAt(span.stepsByProduct.get(productId) ?? [], timestamp);
      return step !== undefined && step.balance >= qty;
    });
  return (
    listUnique([...quickCountTimes, lastMoment])
      .sort()
      .findLast(isCovered) ?? lastMoment
  );
}

export function addForgottenMovement(sessionId: string, input: MovementInput): Command {
  return (timeline, context) => {
    const span = getSpan(timeline, sessionId);
    assertState(span.session, "handed_over");
    const { openedAt, cutOffAt } = span.session;
    const occurredAt =
      input.type === "return" && cutOffAt
        ? findLatestCoveredTime(span, input.lines, cutOffAt)
        : openedAt;
    return recordMovement(input)(timeline, { ...context, occurredAt });
  };
}
