import { requireFound, type PriceChange, type Product } from "@fournil/domain";
import { desc, eq, getTableColumns } from "drizzle-orm";
import type { Queryable } from "../db/connection";
import { priceChanges, products } from "../db/schema";

const { createdAt: _createdAt, ...productColumns } = getTableColumns(products);

export function listProducts(database: Queryable): Promise<Product[]> {
  return database.select(productColumns).from(products).orderBy(products.shelfIndex, products.id);
}

export async function getProduct(database: Queryable, productId: string): Promise<Product> {
  const [product] = await database
    .select(productColumns)
    .from(products)
    .where(eq(products.id, productId));
  return requireFound(product, `Product ${productId}`);
}

export function listPriceChanges(database: Queryable, productId: string): Promise<PriceChange[]> {
  return database
    .select()
    .from(priceChanges)
    .where(eq(priceChanges.productId, productId))
    .orderBy(desc(priceChanges.createdAt));
}
