import {
  getAvailableQty,
  groupBy,
  indexBy,
  listUnique,
  sumBy,
  type ProductTotals,
  type RangeQuery,
} from "@fournil/domain";
import { and, eq, sql, sum } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import type { Queryable } from "../db/connection";
import { movementBatches, movements, sessionSales, sessionTotals } from "../db/schema";
import { getSettings } from "../shop/queries";
import { buildMovementTotals, type MovementSum } from "./movement-totals";
import {
  createReportScope,
  isMovementInScope,
  isSessionInScope,
  listRemainingStock,
  type ReportScope,
} from "./scope";

export type ProductSales = Pick<ProductTotals, "productId" | "sold" | "soldValue">;

export function sumMovementsByProduct(
  database: Queryable,
  scope: ReportScope,
  onlyProductId?: string,
): Promise<(MovementSum & { productId: string })[]> {
  const { productId, qty } = movements;
  const { reason, isReversal } = movementBatches;
  const netQty = sql`case when ${isReversal} then -${qty} else ${qty} end`;
  return database
    .select({ productId, reason, qty: sum(netQty).mapWith(Number) })
    .from(movementBatches)
    .innerJoin(movements, eq(movements.batchId, movementBatches.id))
    .where(and(isMovementInScope(scope), onlyProductId ? eq(productId, onlyProductId) : undefined))
    .groupBy(productId, reason);
}

export function sumSalesByProduct(
  database: Queryable,
  scope: ReportScope,
  onlyProductId?: string,
): Promise<ProductSales[]> {
  const { productIds, soldQuantities, soldValues } = sessionSales;
  const productId = sql<string>`line.product_id`;
  return database
    .select({
      productId,
      sold: sql`sum(line.sold)`.mapWith(Number),
      soldValue: sql`sum(line.sold_value)`.mapWith(Number),
    })
    .from(sessionTotals)
    .innerJoin(sessionSales, eq(sessionSales.sessionId, sessionTotals.sessionId))
    .crossJoinLateral(
      sql`unnest(${productIds}, ${soldQuantities}, ${soldValues}) line(product_id, sold, sold_value)`,
    )
    .where(and(isSessionInScope(scope), onlyProductId ? eq(productId, onlyProductId) : undefined))
    .groupBy(productId);
}

export async function listProductTotals(
  { database, timelines }: FastifyInstance,
  query: RangeQuery,
): Promise<ProductTotals[]> {
  const scope = createReportScope(query, (await getSettings(database)).timeZone);
  const [movementSums, sales, stockLines] = await Promise.all([
    sumMovementsByProduct(database, scope),
    sumSalesByProduct(database, scope),
    listRemainingStock(timelines, scope),
  ]);
  const movementsByProduct = groupBy(movementSums, (row) => row.productId);
  const salesByProduct = indexBy(sales, (row) => row.productId);
  const stockByProduct = groupBy(stockLines, (line) => line.productId);
  const productIds = [...movementSums, ...sales, ...stockLines].map((row) => row.productId);
  return listUnique(productIds).map((productId) => ({
    productId,
    ...buildMovementTotals(movementsByProduct.get(productId) ?? []),
    sold: salesByProduct.get(productId)?.sold ?? 0,
    soldValue: salesByProduct.get(productId)?.soldValue ?? 0,
    remaining: sumBy(stockByProduct.get(productId) ?? [], getAvailableQty),
  }));
}
