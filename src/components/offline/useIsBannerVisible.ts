import { useEffect, useState } from "react";

import { isUnsent, useOutboxStore } from "@/stores/outboxStore";
import { useServerStore } from "@/stores/serverStore";

/** An online write is usually booked sooner, and a banner for each one would shift the screen. */
const PENDING_DELAY_MS = 3_000;

export function useIsBannerVisible(): boolean {
  const isOffline = useServerStore(
    (state) => state.server !== null && state.linkState === "offline",
  );
  const hasRefusal = useOutboxStore((state) =>
    state.entries.some(({ status }) => status === "refused"),
  );
  const hasUnsent = useOutboxStore((state) => state.entries.some(isUnsent));
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    if (!hasUnsent) return;
    const timer = setTimeout(() => setIsDelayed(true), PENDING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsDelayed(false);
    };
  }, [hasUnsent]);

  return isOffline || hasRefusal || (hasUnsent && isDelayed);
}
