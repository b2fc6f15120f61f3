import type { WriteContent } from "../api/route-types";
import { sumBy } from "../collections";
import { DomainError, requireFound } from "../errors";
import { getCountQuantities } from "../ledger/counts";
import { getSpan } from "../ledger/timeline";
import type { Gap } from "../ledger/types";
import type { Correction, SessionRecord } from "../schemas";
import { assertWritable, getAuthorship, type Command } from "./context";
import { assertProductsOnSale } from "./products";

type CountCorrectionInput = WriteContent<"correctCount">;

export function ruleOnDispute(disputeId: string, input: WriteContent<"ruleOnDispute">): Command {
  return ({ gaps }, { actor, now }) => {
    const dispute = requireFound(
      gaps.flatMap((gap) => gap.disputes).find(({ id }) => id === disputeId),
      `Dispute ${disputeId}`,
    );
    const note = input.note || null;
    const ruled = { ...dispute, ruling: input.ruling, note, ruledBy: actor.id, ruledAt: now };
    return { changes: { disputes: [ruled] }, cause: { code: "ruling", note } };
  };
}

/** The figure on the other side of `gap` that agrees with the corrected one. */
function computeNeighbourQty(gap: Gap, { productId, kind, qty }: CountCorrectionInput): number {
  const returnedQty = sumBy(gap.movements, (movement) =>
    movement.productId === productId && movement.batch.type === "return" ? movement.qty : 0,
  );
  if (kind === "outgoing") return Math.max(0, qty - returnedQty);
  // With nothing found, part of the returns can have come from waiting deliveries.
  if (qty === 0) return Math.min(gap.lines.get(productId)?.outgoingQty ?? 0, returnedQty);
  return qty + returnedQty;
}

export function correctCount(sessionId: string, input: CountCorrectionInput): Command {
  return (timeline, context) => {
    const { productId, kind, note } = input;
    const span = getSpan(timeline, sessionId);
    assertWritable(span.session);
    const gap = kind === "incoming" ? span.gapBefore : span.gapAfter;
    if (!gap) throw new DomainError("wrong_state", "The session has no outgoing count");
    if (!span.stepsByProduct.has(productId)) assertProductsOnSale(timeline, [productId]);

    function createCorrection(
      id: string,
      session: SessionRecord,
      field: CountCorrectionInput["kind"],
      value: number,
    ): Correction {
      const previousValue =
        getCountQuantities(timeline.ledger, session.id, field).get(productId) ?? 0;
      return {
        ...getAuthorship(context),
        id,
        sessionId: session.id,
        productId,
        field,
        previousValue,
        value,
        note,
      };
    }

    const corrections = [createCorrection(input.id, span.session, kind, input.qty)];
    const neighbour = kind === "incoming" ? gap.previous : gap.next;
    if (neighbour && input.includeNeighbour) {
      const field = kind === "incoming" ? "outgoing" : "incoming";
      const correction = createCorrection(
        context.createId(),
        neighbour,
        field,
        computeNeighbourQty(gap, input),
      );
      if (correction.value !== correction.previousValue) {
        assertWritable(neighbour);
        corrections.push(correction);
      }
    }
    return { changes: { corrections }, cause: { code: "count_correction", note } };
  };
}

export function correctPrice(sessionId: string, input: WriteContent<"correctPrice">): Command {
  return (timeline, context) => {
    const { id, productId, previousPrice, unitPrice, note } = input;
    const span = getSpan(timeline, sessionId);
    assertWritable(span.session);
    const line = requireFound(
      span.lines.find((candidate) => candidate.productId === productId),
      `Line of product ${productId}`,
    );
    if (![line, ...line.priceTiers].some((priced) => priced.unitPrice === previousPrice)) {
      throw new DomainError("wrong_state", `previousPrice ${previousPrice} is not on the line`);
    }
    const correction: Correction = {
      ...getAuthorship(context),
      id,
      sessionId,
      productId,
      field: "price",
      previousValue: previousPrice,
      value: unitPrice,
      note,
    };
    return { changes: { corrections: [correction] }, cause: { code: "price_correction", note } };
  };
}
