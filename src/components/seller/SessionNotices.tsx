import { groupBy, listSessionEvents, type SessionEvent } from "@fournil/domain";
import { router } from "expo-router";
import Scale from "lucide-react-native/icons/scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice, type Tone } from "@/components/ui";
import { useShop } from "@/hooks/api";
import { useOwnSession, useRecentSessions } from "@/hooks/api/useOwnSession";
import { useFormat } from "@/hooks/useFormat";
import { useSeenNoticeKeys } from "@/hooks/useSeenNotices";

const EVENT_TONES: Record<SessionEvent["kind"], Tone> = {
  correction: "warning",
  ruling: "info",
  answer: "info",
  result_change: "warning",
};

function SessionEventNotices({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation("seller");
  const { formatDay } = useFormat();
  const { getStaffName } = useShop();
  const { session } = useOwnSession(sessionId);
  const seenKeys = useSeenNoticeKeys();
  if (!session || !seenKeys) return null;

  const unseenEvents = listSessionEvents(session).filter(({ id }) => !seenKeys.has(id));
  const name = getStaffName(session.nextSession?.sellerId);

  function openSession(kind: SessionEvent["kind"]): void {
    const search = kind === "result_change" ? "" : "?focus=decisions";
    router.push(`/seller/session/${sessionId}${search}`);
  }

  return (
    <>
      {[...groupBy(unseenEvents, ({ kind }) => kind)].map(([kind, events]) => (
        <Notice
          key={kind}
          tone={EVENT_TONES[kind]}
          icon={Scale}
          lead={t(`notices.sessionEvents.${kind}`, { name, count: events.length })}
          onPress={() => openSession(kind)}
          testID="session-notice"
        >
          {t("notices.session", { day: formatDay(session.openedAt) })}
        </Notice>
      ))}
    </>
  );
}

/**
 * The unseen events of the last ended session and of recent disputed ones. A session's screen marks
 * them as seen.
 */
export function SessionNotices(): ReactElement {
  const sessions = useRecentSessions();
  const lastEnded = sessions.find(({ state }) => state !== "open");
  return (
    <>
      {sessions
        .filter((session) => session === lastEnded || session.disputeCount > 0)
        .map(({ id }) => (
          <SessionEventNotices key={id} sessionId={id} />
        ))}
    </>
  );
}
