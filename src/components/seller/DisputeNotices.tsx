import { getDisputeSide } from "@fournil/domain";
import { router } from "expo-router";
import Scale from "lucide-react-native/icons/scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useShop } from "@/hooks/api";
import { useOwnSession, useRecentSessions } from "@/hooks/api/useOwnSession";
import { useFormat } from "@/hooks/useFormat";
import { getDisputeNoticeKey, useSeenNoticeKeys } from "@/hooks/useSeenNotices";

function SessionDisputeNotices({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation("seller");
  const { formatDay } = useFormat();
  const { getStaffName } = useShop();
  const { session } = useOwnSession(sessionId);
  const seenKeys = useSeenNoticeKeys();
  if (!session || !seenKeys) return null;

  const unseenDisputes = session.disputes.filter(
    (dispute) => !seenKeys.has(getDisputeNoticeKey(dispute)),
  );
  const rulingCount = unseenDisputes.filter(({ ruling }) => ruling !== null).length;
  // The seller raised the disputes on their incoming count, so only a ruling on those is news.
  const correctionCount = unseenDisputes.filter(
    (dispute) => dispute.ruling === null && getDisputeSide(dispute, sessionId) === "outgoing",
  ).length;
  const name = getStaffName(session.nextSession?.sellerId);
  const sessionLabel = t("notices.session", { day: formatDay(session.openedAt) });
  const openSession = (): void => router.push(`/seller/session/${sessionId}`);

  return (
    <>
      {correctionCount > 0 && (
        <Notice
          tone="warning"
          icon={Scale}
          lead={t("notices.corrections", { name, count: correctionCount })}
          onPress={openSession}
          testID="correction-notice"
        >
          {sessionLabel}
        </Notice>
      )}
      {rulingCount > 0 && (
        <Notice
          icon={Scale}
          lead={t("notices.rulings", { count: rulingCount })}
          onPress={openSession}
          testID="ruling-notice"
        >
          {sessionLabel}
        </Notice>
      )}
    </>
  );
}

/** Unseen corrections and rulings of recent sessions. The session's screen marks them as seen. */
export function DisputeNotices(): ReactElement {
  const disputedSessions = useRecentSessions().filter(({ disputeCount }) => disputeCount > 0);
  return (
    <>
      {disputedSessions.map(({ id }) => (
        <SessionDisputeNotices key={id} sessionId={id} />
      ))}
    </>
  );
}
