import {
  computeStock,
  findOpenSpan,
  getAvailableQty,
  indexBy,
  isProductOnSale,
  type QuantityLine,
  type SessionLine,
  type Timeline,
} from "@fournil/domain";

import {
  describeDifference,
  describeExcess,
  describeWaitingDeliveries,
  type NoteFormatters,
} from "./lineNotes";
import type { SheetRules } from "./sheet";

type SheetProducts = Pick<SheetRules, "products" | "foldedProducts">;

/** Lists the products of `lines` in shelf order, and folds the section's other products away. */
function splitProducts(timeline: Timeline, lines: { productId: string }[]): SheetProducts {
  const ids = new Set(lines.map((line) => line.productId));
  const { products } = timeline.ledger;
  return {
    products: products.filter(({ id }) => ids.has(id)),
    foldedProducts: products.filter(({ id }) => !ids.has(id) && isProductOnSale(timeline, id)),
  };
}

/** Lists `productIds` in shelf order, and nothing else. */
export function selectProducts({ ledger }: Timeline, productIds: string[]): SheetProducts {
  const ids = new Set(productIds);
  return { products: ledger.products.filter(({ id }) => ids.has(id)), foldedProducts: [] };
}

function mapQuantities(lines: QuantityLine[]): Map<string, number> {
  return new Map(lines.map(({ productId, qty }) => [productId, qty]));
}

/** The baselines of a count within a session: each product's receipts less its returns. */
export function getSessionBaselines(lines: SessionLine[]): Map<string, number> {
  return new Map(lines.map((line) => [line.productId, line.assigned - line.returned]));
}

/** An outgoing or quick count of the session whose lines are `lines`. */
export function buildHeldStockRules(
  formatters: NoteFormatters,
  timeline: Timeline,
  lines: SessionLine[],
  isOwnStock: boolean,
): SheetRules {
  const linesByProduct = indexBy(lines, (line) => line.productId);
  const heldLines = lines.filter((line) => line.stock > 0);
  return {
    ...splitProducts(timeline, heldLines),
    baselines: getSessionBaselines(lines),
    describeLine: ({ id }, qty) =>
      describeExcess(formatters, { qty, heldQty: linesByProduct.get(id)?.stock ?? 0 }, isOwnStock),
  };
}

/** An opening after a gap. A section's first one lists every product, and none is required. */
export function buildOpeningRules(formatters: NoteFormatters, timeline: Timeline): SheetRules {
  const stock = computeStock(timeline).lines;
  const stockByProduct = indexBy(stock, (line) => line.productId);
  const isFirstCount = timeline.ledger.sessions.length === 0;
  const productsOnSale = timeline.ledger.products.filter(({ id }) => isProductOnSale(timeline, id));
  const stockedLines = stock.filter((line) => getAvailableQty(line) > 0);
  return {
    ...(isFirstCount
      ? { products: productsOnSale, foldedProducts: [] }
      : splitProducts(timeline, stockedLines)),
    allowsBlankLines: isFirstCount,
    baselines: mapQuantities(stock),
    describeLine: ({ id }, qty) =>
      describeWaitingDeliveries(formatters, stockByProduct.get(id), qty),
  };
}

/** The check of the outgoing count of a handover that waits in `timeline`. */
export function buildCheckRules(formatters: NoteFormatters, timeline: Timeline): SheetRules {
  const stock = computeStock(timeline).lines;
  const stockByProduct = indexBy(stock, (line) => line.productId);
  const signedQuantities = mapQuantities(findOpenSpan(timeline)?.outgoingCount?.lines ?? []);
  const checkedLines = stock.filter(({ productId }) => signedQuantities.has(productId));
  return {
    ...splitProducts(timeline, checkedLines),
    baselines: mapQuantities(stock),
    referenceQuantities: mapQuantities(checkedLines),
    describeLine(product, qty) {
      const stockLine = stockByProduct.get(product.id);
      const expectedQty = stockLine?.qty ?? 0;
      const deliveryNote = describeWaitingDeliveries(formatters, stockLine, qty);
      if (qty === null || qty === expectedQty || deliveryNote?.suggestion) return deliveryNote;
      const text = describeDifference(formatters, product, expectedQty, qty);
      return { severity: "correction", text };
    },
  };
}
