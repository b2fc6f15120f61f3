import type { Correction, CountSide, DisputeView, LineRemark, SessionLine } from "@fournil/domain";

import type { SessionFormatters } from "./useSessionFormatters";

/** Joins `terms` so that a line can break between two of them, but not inside one. */
function joinTerms(terms: string[], separator: string): string {
  return terms.map((term) => term.replaceAll(" ", "\u00a0")).join(separator);
}

/** "10 found + 50 received − 5 returned − 15 left = 40 sold × 150" */
export function describeLineSum(formatters: SessionFormatters, line: SessionLine): string {
  const { t, formatAmount, formatQuantity } = formatters;
  const describeTerm = (
    term: "found" | "received" | "returned" | "left" | "sold",
    count: number,
  ): string => t(`sum.${term}`, { count, quantity: formatQuantity(count) });

  const terms = [describeTerm("found", line.incoming)];
  if (line.assigned > 0) terms.push(`+ ${describeTerm("received", line.assigned)}`);
  if (line.returned > 0) terms.push(`− ${describeTerm("returned", line.returned)}`);
  terms.push(`− ${describeTerm("left", line.stock)}`, `= ${describeTerm("sold", line.sold)}`);

  const [firstTier] = line.priceTiers;
  if (firstTier && line.priceTiers.length === 1) {
    return joinTerms([...terms, `× ${formatAmount(firstTier.unitPrice)}`], " ");
  }
  const tiers = line.priceTiers.map(
    ({ qty, unitPrice }) => `${formatQuantity(qty)} × ${formatAmount(unitPrice)}`,
  );
  return `${joinTerms(terms, " ")} (${joinTerms(tiers, " + ")})`;
}

/** "Pauline, Thu 7 Jan, 15:20: “Recounted together”" */
export function describeAuthorship(
  { t, getStaffName, formatDayAndTime }: SessionFormatters,
  record: { createdBy: string | null; createdAt: string; note?: string | null },
): string {
  const author = `${getStaffName(record.createdBy)}, ${formatDayAndTime(record.createdAt)}`;
  return record.note ? t("withNote", { text: author, note: record.note }) : author;
}

function describeCorrection(formatters: SessionFormatters, correction: Correction): string {
  const { field, previousValue, value } = correction;
  const formatValue = field === "price" ? formatters.formatMoney : formatters.formatQuantity;
  return formatters.t(`remarks.correction.${field}`, {
    from: formatValue(previousValue),
    to: formatValue(value),
    author: describeAuthorship(formatters, correction),
  });
}

/** The count on the other side of `dispute` from `side`, and who signed it. */
function getOpposingCount(
  dispute: DisputeView,
  side: CountSide,
): { sellerId: string; qty: number } {
  return side === "incoming"
    ? { sellerId: dispute.outgoingSellerId, qty: dispute.outgoingQty }
    : { sellerId: dispute.incomingSellerId, qty: dispute.incomingQty };
}

export function describeRemark(formatters: SessionFormatters, remark: LineRemark): string {
  const { t, formatMoney, formatQuantity, formatTime, getStaffName } = formatters;
  switch (remark.kind) {
    case "correction":
      return describeCorrection(formatters, remark.correction);
    case "late_delivery":
      return t("remarks.lateDelivery", {
        from: formatQuantity(remark.signedQty),
        to: formatQuantity(remark.qty),
      });
    case "ruling":
      return t(`remarks.ruling.${remark.side}`, {
        from: formatQuantity(remark.previousQty),
        to: formatQuantity(remark.qty),
        admin: getStaffName(remark.dispute.ruledBy),
        name: getStaffName(getOpposingCount(remark.dispute, remark.side).sellerId),
      });
    case "unruled_dispute": {
      const { sellerId, qty } = getOpposingCount(remark.dispute, remark.side);
      const values = { name: getStaffName(sellerId), quantity: formatQuantity(qty) };
      return t("remarks.unruledDispute", values);
    }
    case "price_change":
      return t("remarks.priceChange", {
        from: formatMoney(remark.priceChange.oldPrice),
        to: formatMoney(remark.priceChange.newPrice),
        time: formatTime(remark.priceChange.createdAt),
      });
    case "count_error":
      return t("remarks.countError");
  }
}
