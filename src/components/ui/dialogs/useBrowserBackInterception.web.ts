import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { navigateBack } from "../navigation/navigateBack";

function interceptTraversal(event: NavigateEvent): void {
  if (event.navigationType !== "traverse" || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  navigateBack();
}

/**
 * Converts the browser's back button into a router back action. The router otherwise resets its
 * root state, which bypasses `usePreventRemove` in a nested stack. Requires the Navigation API.
 */
export function useBrowserBackInterception(isEnabled: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      window.navigation?.addEventListener("navigate", interceptTraversal);
      return () => window.navigation?.removeEventListener("navigate", interceptTraversal);
    }, [isEnabled]),
  );
}
