import { indexBy, type Product } from "@fournil/domain";
import type { UseQueryResult } from "@tanstack/react-query";

import { useApiQuery } from "./useApiQuery";

const NO_PRODUCTS: Product[] = [];
const indexesByList = new WeakMap<Product[], Map<string, Product>>();

export interface ProductList {
  /** Every product of both sections, inactive ones too, in shelf order. Empty until loaded. */
  products: Product[];
  productsById: ReadonlyMap<string, Product>;
  query: UseQueryResult<{ items: Product[] }>;
}

function getProductIndex(products: Product[]): Map<string, Product> {
  const index = indexesByList.get(products) ?? indexBy(products, ({ id }) => id);
  indexesByList.set(products, index);
  return index;
}

export function useProducts(): ProductList {
  const query = useApiQuery("listProducts", {}, { refetchOnMount: false, retryOnMount: false });
  const products = query.data?.items ?? NO_PRODUCTS;
  return { products, productsById: getProductIndex(products), query };
}
