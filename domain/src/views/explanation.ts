import { groupBy } from "../collections";
import type { Correction, DisputeView, PriceChange, SessionLine, SessionView } from "../schemas";

export type CountSide = "incoming" | "outgoing";

/** Something that a reader needs to know to get from the signed counts to a line's amount. */
export type LineRemark =
  | { kind: "correction"; correction: Correction }
  | { kind: "late_delivery"; signedQty: number; qty: number }
  | { kind: "ruling"; side: CountSide; previousQty: number; qty: number; dispute: DisputeView }
  | { kind: "unruled_dispute"; side: CountSide; dispute: DisputeView }
  | { kind: "price_change"; priceChange: PriceChange }
  | { kind: "count_error" };

export type ExplainedLine = { line: SessionLine; remarks: LineRemark[] };

/** Which count of the session `sessionId` the dispute is about. */
export function getDisputeSide(dispute: DisputeView, sessionId: string): CountSide {
  return dispute.sessionId === sessionId ? "incoming" : "outgoing";
}

/** What a ruling against `side` adds to that session's expected amount. */
export function getDisputeCost(dispute: DisputeView, side: CountSide): number {
  return side === "incoming" ? dispute.incomingCost : dispute.outgoingCost;
}

export function isRuledAgainst({ ruling }: DisputeView, side: CountSide): boolean {
  return ruling !== null && ruling !== "loss" && ruling !== side;
}

function listDisputeRemarks(
  sessionId: string,
  line: SessionLine,
  dispute: DisputeView,
): LineRemark[] {
  const side = getDisputeSide(dispute, sessionId);
  if (dispute.ruling === null) return [{ kind: "unruled_dispute", side, dispute }];
  if (!isRuledAgainst(dispute, side)) return [];
  const quantities =
    side === "incoming"
      ? { previousQty: dispute.incomingQty, qty: line.incoming }
      : { previousQty: dispute.outgoingQty, qty: line.stock };
  return [{ kind: "ruling", side, ...quantities, dispute }];
}

/** False for a product that was only ever counted as 0. */
export function hasQuantities(line: SessionLine): boolean {
  return [line.incoming, line.assigned, line.returned, line.stock].some((qty) => qty !== 0);
}

/** The lines that have a quantity or a remark: those with remarks first, each part in shelf order. */
export function explainSessionLines(session: SessionView): ExplainedLine[] {
  const correctionsByProduct = groupBy(session.corrections, ({ productId }) => productId);
  const disputesByProduct = groupBy(session.disputes, ({ productId }) => productId);
  const priceChangesByProduct = groupBy(session.priceChanges, ({ productId }) => productId);

  function listRemarks(line: SessionLine): LineRemark[] {
    const corrections = correctionsByProduct.get(line.productId) ?? [];
    const disputes = disputesByProduct.get(line.productId) ?? [];
    const remarks = corrections.map((correction): LineRemark => ({
      kind: "correction",
      correction,
    }));

    // Without a correction or a dispute, only a late delivery changes the incoming figure.
    const isIncomingReviewed =
      corrections.some(({ field }) => field === "incoming") ||
      disputes.some(({ sessionId }) => sessionId === session.id);
    if (line.incoming !== line.signedIncoming && !isIncomingReviewed) {
      remarks.push({ kind: "late_delivery", signedQty: line.signedIncoming, qty: line.incoming });
    }

    for (const dispute of disputes) remarks.push(...listDisputeRemarks(session.id, line, dispute));
    for (const priceChange of priceChangesByProduct.get(line.productId) ?? []) {
      remarks.push({ kind: "price_change", priceChange });
    }
    if (line.countError) remarks.push({ kind: "count_error" });
    return remarks;
  }

  const lines = session.lines.map((line) => ({ line, remarks: listRemarks(line) }));
  return [
    ...lines.filter(({ remarks }) => remarks.length > 0),
    ...lines.filter(({ line, remarks }) => remarks.length === 0 && hasQuantities(line)),
  ];
}
