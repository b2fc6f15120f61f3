import { useFocusEffect } from "expo-router";
import { useCallback, useMemo, useSyncExternalStore } from "react";

import { markNoticesSeen, useSeenNoticeStore } from "@/stores/seenNoticeStore";

import { useAccount } from "./api/useAccount";

function useHasHydrated(): boolean {
  const { onFinishHydration, hasHydrated } = useSeenNoticeStore.persist;
  return useSyncExternalStore(onFinishHydration, hasHydrated);
}

/** The keys that the signed-in user has seen. Undefined until they are read from storage. */
export function useSeenNoticeKeys(): ReadonlySet<string> | undefined {
  const { id } = useAccount();
  const keys = useSeenNoticeStore((state) => state.keysByUserId[id]);
  const hasHydrated = useHasHydrated();
  return useMemo(() => (hasHydrated ? new Set(keys) : undefined), [hasHydrated, keys]);
}

/** Marks `keys` as seen while the calling screen has the focus. */
export function useMarkNoticesSeen(keys: string[]): void {
  const { id } = useAccount();
  const hasHydrated = useHasHydrated();
  useFocusEffect(
    useCallback(() => {
      if (hasHydrated) markNoticesSeen(id, keys);
    }, [hasHydrated, id, keys]),
  );
}
