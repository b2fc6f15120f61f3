import type { PriceChange } from "@fournil/domain";
import type { UseQueryResult } from "@tanstack/react-query";

import { useApiQuery } from "./useApiQuery";

/** A product's price changes, newest first. */
export function usePriceChanges(id: string): UseQueryResult<PriceChange[]> {
  return useApiQuery("listPriceChanges", { params: { id } }, { select: ({ items }) => items });
}
