import { useMemo, useState } from "react";

import { useDraftValue } from "@/hooks/count/useDraftValue";
import { createSheet, type Sheet, type SheetRules } from "@/services/count/sheet";
import type { SheetDraft } from "@/services/count/sheetDraft";

interface FoldableSheet {
  sheet: Sheet;
  isUnfolded: boolean;
  toggleFolding: () => void;
}

/** Builds the sheet, and rebuilds it only when its rules or its listed lines change. */
export function useSheet(draft: SheetDraft, rules: SheetRules): FoldableSheet {
  const { products, foldedProducts, allowsBlankLines, describeLine } = rules;
  const { baselines, referenceQuantities } = rules;
  const [isUnfolded, setIsUnfolded] = useState(false);
  const foldedIds = useMemo(() => new Set(foldedProducts.map(({ id }) => id)), [foldedProducts]);

  // A folded product is listed while the cursor is on it, and clearing the draft resets the progress.
  const revision = useDraftValue(draft, () => {
    const cursorId = draft.state.cursorId ?? "";
    return `${draft.generation}:${!isUnfolded && foldedIds.has(cursorId) ? cursorId : ""}`;
  });

  const sheet = useMemo(
    () =>
      createSheet(
        draft,
        {
          products,
          foldedProducts,
          allowsBlankLines,
          describeLine,
          baselines,
          referenceQuantities,
        },
        isUnfolded,
      ),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `revision` tracks the mutable `draft`
    [
      draft,
      revision,
      isUnfolded,
      products,
      foldedProducts,
      allowsBlankLines,
      describeLine,
      baselines,
      referenceQuantities,
    ],
  );
  return { sheet, isUnfolded, toggleFolding: () => setIsUnfolded(!isUnfolded) };
}
