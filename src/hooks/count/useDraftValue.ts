import { useCallback, useSyncExternalStore } from "react";

import type { SheetDraft } from "@/services/count/sheetDraft";

/** Reads a value that depends on the cursor or state of `draft`. It must compare with `Object.is`. */
export function useDraftValue<Value>(draft: SheetDraft, getValue: () => Value): Value {
  return useSyncExternalStore(draft.subscribe, getValue);
}

/** Reads a value that depends on the entry of `productId`, or on the cursor being there. */
export function useLineValue<Value>(
  draft: SheetDraft,
  productId: string,
  getValue: () => Value,
): Value {
  const subscribe = useCallback(
    (listener: () => void) => draft.subscribeToLine(productId, listener),
    [draft, productId],
  );
  return useSyncExternalStore(subscribe, getValue);
}

/** Like `useDraftValue`, for a value that also depends on the entry under the cursor. */
export function useCursorLineValue<Value>(draft: SheetDraft, getValue: () => Value): Value {
  return useSyncExternalStore(draft.subscribeToCursorLine, getValue);
}
