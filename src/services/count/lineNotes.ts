import { measureDifference, suggestShelfQty, type Product, type StockLine } from "@fournil/domain";
import type { TFunction } from "i18next";

import type { LineNote } from "./sheet";

export interface NoteFormatters {
  t: TFunction<"count">;
  formatQuantity: (quantity: number) => string;
  formatMoney: (amount: number) => string;
}

/** Warns of a figure above `heldQty`. `isOwnStock` is false when counting for someone else. */
export function describeExcess(
  { t, formatQuantity }: NoteFormatters,
  { qty, heldQty }: { qty: number | null; heldQty: number },
  isOwnStock: boolean,
): LineNote | null {
  if (qty === null || qty <= Math.max(0, heldQty)) return null;
  const ownStockKey = heldQty > 0 ? "line.aboveOwnStock" : "line.noOwnStock";
  const key = isOwnStock ? ownStockKey : "line.aboveStock";
  return { severity: "warning", text: t(key, { qty: formatQuantity(heldQty) }) };
}

/** Says to leave waiting deliveries out, and offers the split when `qty` seems to include them. */
export function describeWaitingDeliveries(
  { t, formatQuantity }: NoteFormatters,
  stock: StockLine | undefined,
  qty: number | null,
): LineNote | null {
  if (!stock || stock.unassignedQty === 0) return null;
  const shelfQty = qty === null ? null : suggestShelfQty(stock, qty);
  if (shelfQty === null) {
    return { severity: "hint", text: t("line.leaveOut", { count: stock.unassignedQty }) };
  }
  const deliveredQty = formatQuantity(stock.unassignedQty);
  return {
    severity: "warning",
    text: t("line.includesDeliveries", { qty: deliveredQty }),
    suggestion: {
      text: t("line.split", { shelfQty: formatQuantity(shelfQty), deliveredQty }),
      label: t("line.acceptSplit", { qty: formatQuantity(shelfQty) }),
      qty: shelfQty,
    },
  };
}

/** "2 fewer, worth 200 FCFA" */
export function describeDifference(
  { t, formatQuantity, formatMoney }: NoteFormatters,
  product: Product,
  expectedQty: number,
  countedQty: number,
): string {
  const { direction, qty, amount } = measureDifference(product, expectedQty, countedQty);
  return t(`line.${direction}`, { qty: formatQuantity(qty), amount: formatMoney(amount) });
}
