import { DomainError } from "./errors";
import type { NewProduct, Product, ProductFields, Stock } from "./schemas";
import { normalizeText } from "./text";

/** One name is sold at several prices, so only equal keys are duplicates. */
export function getProductKey({ name, section, unitPrice }: ProductFields): string {
  return `${section}:${unitPrice}:${normalizeText(name)}`;
}

export function assertProductUnique(product: NewProduct, allProducts: Product[]): void {
  const key = getProductKey(product);
  const samePrice = allProducts.filter(
    ({ id, unitPrice }) => id !== product.id && unitPrice === product.unitPrice,
  );
  if (samePrice.some((other) => getProductKey(other) === key)) {
    const message = `"${product.name}" at ${product.unitPrice} exists in section ${product.section}`;
    throw new DomainError("duplicate", message, { field: "name" });
  }
}

/** True when the change takes a product off its section's shelf, which requires it to have no stock. */
export function isProductWithdrawn(before: Product, after: Product): boolean {
  return (before.active && !after.active) || before.section !== after.section;
}

export function assertOutOfStock(product: Product, stock: Stock): void {
  const line = stock.lines.find(({ productId }) => productId === product.id);
  if (line && (line.qty > 0 || line.unassignedQty > 0)) {
    const message = `"${product.name}" is held, left on the shelf or waiting`;
    throw new DomainError("product_in_stock", message, { productIds: [product.id] });
  }
}
