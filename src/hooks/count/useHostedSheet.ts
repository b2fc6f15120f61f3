import { useLayoutEffect } from "react";

import { resetCountFlow, useCountFlowStore, type HostedSheet } from "@/stores/countFlowStore";

/** Keeps `activeSheet` active while the calling route is mounted, so that going back closes it. */
export function useHostedSheet(activeSheet: HostedSheet): void {
  useLayoutEffect(() => {
    useCountFlowStore.setState({ activeSheet });
    return resetCountFlow;
  }, [activeSheet]);
}
