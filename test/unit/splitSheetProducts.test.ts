import type { Product } from "@fournil/domain";
import { expect, it } from "vitest";

import { splitSheetProducts } from "@/components/movements/form/splitSheetProducts";

function createProduct(id: string, overrides: Partial<Product> = {}): Product {
  return {
    id,
    name: id,
    section: "bakery",
    unitPrice: 100,
    active: true,
    shelfIndex: 0,
    ...overrides,
  };
}

const baguette = createProduct("baguette");
const loaf = createProduct("loaf");
const roll = createProduct("roll");
const PRODUCTS = [
  baguette,
  loaf,
  roll,
  createProduct("inactive", { active: false }),
  createProduct("croissant", { section: "pastry" }),
];

it("lists the leading products in their order and folds the others", () => {
  expect(splitSheetProducts(PRODUCTS, "bakery", ["roll", "baguette"])).toEqual({
    products: [roll, baguette],
    foldedProducts: [loaf],
  });
});

it("folds nothing when no leading product is available in the section", () => {
  expect(splitSheetProducts(PRODUCTS, "bakery", ["inactive", "croissant"])).toEqual({
    products: [baguette, loaf, roll],
    foldedProducts: [],
  });
});
