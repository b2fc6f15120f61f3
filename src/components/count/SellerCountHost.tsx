import { useEffect, useState, type ReactElement } from "react";

import { hasOpenSession, isSelling, useCountContext } from "@/hooks/count/useCountContext";
import { useRefusedOpening } from "@/hooks/count/useRefusedOpening";
import { closeHostedSheet } from "@/services/count/countNavigation";
import { useCountFlowStore } from "@/stores/countFlowStore";

import { ChangeDraftSender } from "../handover/ChangeDraftSender";
import { OutgoingSheet } from "../handover/OutgoingSheet";
import { OpeningSheet } from "./OpeningSheet";
import { QuickCountSheet } from "./QuickCountSheet";
import { SheetOverlay } from "./SheetOverlay";

/** Lets the home screen render before the hidden sheets do. */
const MOUNT_DELAY_MS = 600;

/** Mounts, hidden, the sheets that the seller can open next, so that opening one is instant. */
export function SellerCountHost(): ReactElement | null {
  const { context } = useCountContext();
  const isLoaded = context !== null;
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  const shouldMount = useCountFlowStore((state) => hasDelayElapsed || state.activeSheet !== null);
  const isReviewingOpening = useCountFlowStore((state) => state.openingCount !== null);
  const incompleteOpening = useRefusedOpening("count_incomplete");

  useEffect(() => {
    if (!isLoaded) return;
    const timer = setTimeout(() => setHasDelayElapsed(true), MOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  if (!context) return null;
  if (!hasOpenSession(context)) {
    if (!shouldMount || isReviewingOpening || incompleteOpening) return null;
    return (
      <SheetOverlay name="opening">
        <OpeningSheet context={context} />
      </SheetOverlay>
    );
  }

  const hasSheets = shouldMount && isSelling(context);
  return (
    <>
      <ChangeDraftSender context={context} />
      {hasSheets && (
        <SheetOverlay name="quick">
          <QuickCountSheet context={context} onClose={closeHostedSheet} />
        </SheetOverlay>
      )}
      {hasSheets && !context.change.outgoing && (
        <SheetOverlay name="outgoing">
          <OutgoingSheet context={context} onBack={closeHostedSheet} />
        </SheetOverlay>
      )}
    </>
  );
}
