import { DomainError } from "@fournil/domain";
import { useMemo, useState } from "react";

import type { FinishedCount } from "@/stores/serviceChangeStore";

interface MissingProducts {
  missingIds: string[];
  /** Adds the products of a `count_incomplete` refusal. Any other error is ignored. */
  recordRefusal: (error: unknown) => void;
}

/** The products that `count` must still name: `uncountedIds`, and those that the server asked for. */
export function useMissingProducts(count: FinishedCount, uncountedIds: string[]): MissingProducts {
  const [refusedIds, setRefusedIds] = useState<string[]>([]);
  const missingIds = useMemo(() => {
    const countedIds = new Set(count.counts.map((line) => line.productId));
    return [...uncountedIds, ...refusedIds].filter((id) => !countedIds.has(id));
  }, [count, refusedIds, uncountedIds]);

  function recordRefusal(error: unknown): void {
    if (error instanceof DomainError && error.code === "count_incomplete") {
      setRefusedIds(error.details.productIds ?? []);
    }
  }
  return { missingIds, recordRefusal };
}
