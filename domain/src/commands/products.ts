import { DomainError, requireFound, type ErrorCode } from "../errors";
import { listProductNames } from "../ledger/timeline";
import type { Timeline } from "../ledger/types";
import type { Product } from "../schemas";

export function getProduct(timeline: Timeline, productId: string): Product {
  return requireFound(timeline.productsById.get(productId), `Product ${productId}`);
}

export function isProductOnSale(timeline: Timeline, productId: string): boolean {
  const product = getProduct(timeline, productId);
  return product.active && product.section === timeline.ledger.section;
}

/** Throws `code`, naming the products, unless `productIds` is empty. */
export function rejectProducts(
  timeline: Timeline,
  productIds: string[],
  code: ErrorCode,
  problem: string,
): void {
  if (productIds.length === 0) return;
  const message = `${problem}: ${listProductNames(timeline, productIds)}`;
  throw new DomainError(code, message, { productIds });
}

export function assertProductsOnSale(timeline: Timeline, productIds: string[]): void {
  rejectProducts(
    timeline,
    productIds.filter((productId) => !isProductOnSale(timeline, productId)),
    "product_unavailable",
    `Inactive or not in section ${timeline.ledger.section}`,
  );
}
