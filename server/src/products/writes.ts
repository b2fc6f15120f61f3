import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import {
  applyPriceChange,
  assertOutOfStock,
  assertProductUnique,
  computeStock,
  indexBy,
  isProductWithdrawn,
  listUnique,
  requireFound,
  SECTIONS,
  type NewProduct,
  type Product,
} from "@fournil/domain";
import { eq, sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import type { AuditChange } from "../audit/entries";
import { claimWrite } from "../db/accepted-writes";
import { buildInsert, buildUpsert, executeBulkWrites } from "../db/bulk-write";
import type { Database, Transaction } from "../db/connection";
import { recordChange } from "../db/record-change";
import { priceChanges, products, sections } from "../db/schema";
import type { ApiRequest, Caller } from "../http/add-route";
import {
  createRevision,
  getWriteTime,
  lockSections,
  type SectionState,
} from "../ledger/section-lock";
import { buildFigureWrites } from "../ledger/rows";
import { listProducts } from "./queries";

export type CatalogueContext = {
  transaction: Transaction;
  locks: SectionState[];
  allProducts: Product[];
  now: string;
};

/**
 * Products are part of both sections' ledgers, so `edit` runs under both locks and renews both
 * revisions. It returns the audit entries of its changes, or none when it changed nothing.
 */
export function editCatalogue(
  database: Database,
  caller: Caller,
  edit: (context: CatalogueContext) => Promise<AuditChange[]>,
): Promise<AuditChange[]> {
  return database.transaction(async (transaction) => {
    const locks = await lockSections(transaction, SECTIONS);
    const now = getWriteTime(locks, caller.now);
    const audit = await edit({
      transaction,
      locks,
      allProducts: await listProducts(transaction),
      now,
    });
    if (audit.length === 0) return audit;
    const revisions = SECTIONS.map((section) => createRevision(section, now));
    await recordChange(
      transaction,
      { ...caller, now },
      { writes: [buildUpsert(sections, revisions)], audit, events: [{ topic: "products" }] },
    );
    return audit;
  });
}

/** Adds `newProducts` at the end of the shelf. */
export async function insertProducts(
  context: CatalogueContext,
  newProducts: NewProduct[],
): Promise<AuditChange[]> {
  const firstIndex = (context.allProducts.at(-1)?.shelfIndex ?? -1) + 1;
  const rows = newProducts.map((product, index) => ({
    ...product,
    shelfIndex: firstIndex + index,
    createdAt: context.now,
  }));
  await executeBulkWrites(context.transaction, [buildInsert(products, rows)]);
  return newProducts.map((product) => ({
    action: "product_created",
    entityId: product.id,
    after: product,
  }));
}

export async function createProduct(
  database: Database,
  request: ApiRequest<"createProduct">,
): Promise<void> {
  await editCatalogue(database, request, async (context) => {
    if ((await claimWrite(context.transaction, request, context.now)).isRepeat) return [];
    assertProductUnique(request.body, context.allProducts);
    return insertProducts(context, [request.body]);
  });
}

export async function updateProduct(
  app: FastifyInstance,
  request: ApiRequest<"updateProduct">,
): Promise<void> {
  const productId = request.params.id;
  await editCatalogue(app.database, request, async ({ transaction, locks, allProducts, now }) => {
    const before = requireFound(
      allProducts.find(({ id }) => id === productId),
      `Product ${productId}`,
    );
    const after = { ...before, ...request.body };
    if (isDeepStrictEqual(before, after)) return [];
    assertProductUnique(after, allProducts);
    const { section } = before;
    const { revision } = requireFound(
      locks.find(({ id }) => id === section),
      `Section ${section}`,
    );
    const timeline = await app.timelines.readAtRevision(transaction, { section }, revision);
    if (isProductWithdrawn(before, after)) assertOutOfStock(before, computeStock(timeline));

    await transaction.update(products).set(request.body).where(eq(products.id, productId));
    if (after.unitPrice !== before.unitPrice) {
      const change = {
        id: randomUUID(),
        productId,
        oldPrice: before.unitPrice,
        newPrice: after.unitPrice,
        createdBy: request.actor.id,
        createdAt: now,
      };
      const figureWrites = buildFigureWrites(timeline, applyPriceChange(timeline, change));
      await executeBulkWrites(transaction, [buildInsert(priceChanges, [change]), ...figureWrites]);
    }
    return [{ action: "product_updated", entityId: productId, before, after }];
  });
}

/** The listed products swap shelf indexes among themselves, so all others keep theirs. */
export async function reorderProducts(
  database: Database,
  request: ApiRequest<"reorderProducts">,
): Promise<void> {
  await editCatalogue(database, request, async ({ transaction, allProducts }) => {
    const productsById = indexBy(allProducts, ({ id }) => id);
    const ids = listUnique(request.body.productIds);
    const shelfIndexes = ids
      .map((id) => requireFound(productsById.get(id), `Product ${id}`).shelfIndex)
      .sort((left, right) => left - right);
    await transaction.execute(sql`
      update products set shelf_index = reordered.shelf_index
      from unnest(${sql.param(ids)}::uuid[], ${sql.param(shelfIndexes)}::int[]) as reordered(id, shelf_index)
      where products.id = reordered.id and products.shelf_index <> reordered.shelf_index`);
    return [{ action: "products_reordered", after: { productCount: ids.length } }];
  });
}
