import { createSearchMatcher, type Product } from "@fournil/domain";
import { useDeferredValue, useMemo } from "react";

/** The products whose name matches `searchText`. Filtering is deferred so that typing stays fluid. */
export function useProductSearch(products: Product[], searchText: string): Product[] {
  const deferredText = useDeferredValue(searchText);
  return useMemo(() => {
    const matchesSearch = createSearchMatcher(deferredText);
    return products.filter(({ name }) => matchesSearch(name));
  }, [products, deferredText]);
}
