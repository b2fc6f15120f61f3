import { indexBy, type Product, type Section } from "@fournil/domain";

export interface SheetProducts {
  products: Product[];
  foldedProducts: Product[];
}

/** The active products of `section`: `leadingIds` in their order, and the others folded. */
export function splitSheetProducts(
  allProducts: Product[],
  section: Section,
  leadingIds: string[],
): SheetProducts {
  const available = allProducts.filter((product) => product.active && product.section === section);
  const availableById = indexBy(available, ({ id }) => id);
  const leading = new Set(leadingIds.flatMap((id) => availableById.get(id) ?? []));
  if (leading.size === 0) return { products: available, foldedProducts: [] };
  return {
    products: [...leading],
    foldedProducts: available.filter((product) => !leading.has(product)),
  };
}
