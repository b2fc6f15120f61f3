import { useEffect, useEffectEvent } from "react";

import { showToast } from "@/components/ui";
import type { OpenSessionContext } from "@/hooks/count/useCountContext";
import { useQueueDrafts } from "@/hooks/count/useQueueDrafts";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { isIncomingBooked } from "@/services/count/serviceChange";

/**
 * Queues the incoming seller's draft takings and queries once they are signed in and their session
 * exists. It follows stored state and not the signature, so a crash in between loses nothing.
 */
export function ChangeDraftSender({ context }: { context: OpenSessionContext }): null {
  const { account, timeline, span, change } = context;
  const { queueChangeDrafts } = useQueueDrafts();
  const getErrorMessage = useErrorMessage();
  const isReady = account.id === change.incomingSellerId && isIncomingBooked(timeline, change);

  const sendDrafts = useEffectEvent(() => {
    queueChangeDrafts(change, span.session.id).catch((error) =>
      showToast(getErrorMessage(error), "error"),
    );
  });

  useEffect(() => {
    if (isReady) sendDrafts();
  }, [isReady]);
  return null;
}
