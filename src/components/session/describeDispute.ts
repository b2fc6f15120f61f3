import {
  getDisputeCost,
  getDisputeSide,
  isRuledAgainst,
  type DisputeView,
  type SessionView,
} from "@fournil/domain";

import type { SessionFormatters } from "./useSessionFormatters";

/** "Baguette · 150 FCFA", at the price that the product had in `session`. */
export function describeSessionProduct(
  { getProductName, formatMoney }: SessionFormatters,
  session: Pick<SessionView, "lines">,
  productId: string,
): string {
  const line = session.lines.find((candidate) => candidate.productId === productId);
  const name = getProductName(productId);
  return line ? `${name} · ${formatMoney(line.unitPrice)}` : name;
}

export function describeDisputedCounts(
  formatters: SessionFormatters,
  dispute: DisputeView,
): string {
  const { t, formatQuantity, getStaffName } = formatters;
  const values = {
    outgoingName: getStaffName(dispute.outgoingSellerId),
    outgoingQty: formatQuantity(dispute.outgoingQty),
    returnedQty: formatQuantity(dispute.gapReturnedQty),
    incomingName: getStaffName(dispute.incomingSellerId),
    incomingQty: formatQuantity(dispute.incomingQty),
  };
  return dispute.gapReturnedQty > 0
    ? t("disputes.countsWithReturn", values)
    : t("disputes.counts", values);
}

export function describeRuling(
  { t, getStaffName }: SessionFormatters,
  dispute: DisputeView,
): string {
  switch (dispute.ruling) {
    case null:
      return t("disputes.unruled");
    case "loss":
      return t("disputes.loss");
    case "outgoing":
      return t("disputes.sellerWasRight", { name: getStaffName(dispute.outgoingSellerId) });
    case "incoming":
      return t("disputes.sellerWasRight", { name: getStaffName(dispute.incomingSellerId) });
  }
}

/** What the ruling did, or could do, to the expected amount of the session `sessionId`. */
export function describeDisputeEffect(
  { t, formatMoneyDelta }: SessionFormatters,
  dispute: DisputeView,
  sessionId: string,
): string {
  const side = getDisputeSide(dispute, sessionId);
  const amount = formatMoneyDelta(getDisputeCost(dispute, side));
  if (dispute.ruling === null) return t("disputes.possibleEffect", { amount });
  return isRuledAgainst(dispute, side) ? t("disputes.effect", { amount }) : t("disputes.noEffect");
}
