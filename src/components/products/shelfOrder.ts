import { compareStrings, normalizeText, type Product } from "@fournil/domain";

export type MoveTarget = "start" | "end" | { beforeId: string };
export type SortKey = "name" | "price";

function getInsertionIndex(ids: string[], target: MoveTarget): number {
  if (target === "start") return 0;
  return target === "end" ? ids.length : ids.indexOf(target.beforeId);
}

/** Moves `movedIds`, in their own order, to `target`. The other ids keep their relative order. */
export function moveIds(ids: string[], movedIds: string[], target: MoveTarget): string[] {
  const movedIdSet = new Set(movedIds);
  const otherIds = ids.filter((id) => !movedIdSet.has(id));
  const index = getInsertionIndex(otherIds, target);
  return [...otherIds.slice(0, index), ...movedIds, ...otherIds.slice(index)];
}

/** Orders `products` by `ids`. A product that `ids` lacks goes last. */
export function applyOrder(products: Product[], ids: string[]): Product[] {
  const indexesById = new Map(ids.map((id, index) => [id, index]));
  const getIndex = ({ id }: Product): number => indexesById.get(id) ?? ids.length;
  return [...products].sort((left, right) => getIndex(left) - getIndex(right));
}

/** Names ascend, ignoring case and accents. Prices descend. */
export function listSortedIds(products: Product[], sortKey: SortKey): string[] {
  return products
    .map((product) => ({ ...product, name: normalizeText(product.name) }))
    .sort((left, right) =>
      sortKey === "name" ? compareStrings(left.name, right.name) : right.unitPrice - left.unitPrice,
    )
    .map(({ id }) => id);
}
