import type { Product } from "@fournil/domain";
import { useMemo, useState } from "react";

import { applyOrder, moveIds, type MoveTarget } from "./shelfOrder";

interface ShelfOrderDraft {
  orderedProducts: Product[];
  isDirty: boolean;
  moveProducts: (productIds: string[], target: MoveTarget) => void;
  undoMove: () => void;
  clearDraft: () => void;
}

/** An unsaved order of `products`, with an undo history. */
export function useShelfOrderDraft(products: Product[]): ShelfOrderDraft {
  const [history, setHistory] = useState<string[][]>([]);
  const orderedProducts = useMemo(
    () => applyOrder(products, history.at(-1) ?? []),
    [products, history],
  );

  function moveProducts(productIds: string[], target: MoveTarget): void {
    const currentIds = orderedProducts.map(({ id }) => id);
    setHistory([...history, moveIds(currentIds, productIds, target)]);
  }

  return {
    orderedProducts,
    isDirty: history.length > 0,
    moveProducts,
    undoMove: () => setHistory(history.slice(0, -1)),
    clearDraft: () => setHistory([]),
  };
}
