import { router } from "expo-router";

import { resetCountFlow, useCountFlowStore, type HostedSheet } from "@/stores/countFlowStore";
import type { SessionEnding } from "@/stores/serviceChangeStore";

const SHEET_PATHS = {
  opening: "/seller/opening",
  quick: "/seller/quick-count",
  outgoing: "/seller/handover",
} as const;

/** Long enough for the sheet to be painted before the router renders. */
const NAVIGATION_DELAY_MS = 200;

let navigationTimer: ReturnType<typeof setTimeout> | null = null;

/** Shows a mounted sheet at once. Its route follows beneath it, with the back button and next steps. */
function openHostedSheet(activeSheet: HostedSheet, ending: SessionEnding = "handover"): void {
  if (navigationTimer) return;
  useCountFlowStore.setState({ activeSheet, ending });
  navigationTimer = setTimeout(() => {
    navigationTimer = null;
    router.navigate(SHEET_PATHS[activeSheet]);
  }, NAVIGATION_DELAY_MS);
}

export function closeHostedSheet(): void {
  if (!useCountFlowStore.getState().activeSheet) return;
  if (navigationTimer) clearTimeout(navigationTimer);
  else router.dismissTo("/seller");
  navigationTimer = null;
  resetCountFlow();
}

export function startOpening(): void {
  openHostedSheet("opening");
}

/** Counts `productIds` only, or offers every product when they are omitted. */
export function startQuickCount(productIds?: string[]): void {
  if (!productIds) return openHostedSheet("quick");
  router.navigate({
    pathname: "/seller/count-products",
    params: { productIds: productIds.join(",") },
  });
}

export function startOutgoingCount(ending: SessionEnding): void {
  openHostedSheet("outgoing", ending);
}

export function startHandoverCheck(): void {
  router.navigate("/seller/check");
}

export function startTakeOver(): void {
  router.navigate("/seller/take-over");
}
