import { formatShortSeal, isSessionWritable, listSessionEvents } from "@fournil/domain";
import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExplanationLink } from "@/components/session/ExplanationLink";
import { SessionResult } from "@/components/session/SessionResult";
import { SessionStateBadge } from "@/components/session/SessionStateBadge";
import { SlipButton } from "@/components/session/SlipButton";
import { useSessionPeriod } from "@/components/session/useSessionPeriod";
import { QueryFallback } from "@/components/shell/QueryFallback";
import { PaymentList } from "@/components/takings/PaymentList";
import { Button, Notice, Screen, SectionHeading } from "@/components/ui";
import { useOutboxEntries, useShop } from "@/hooks/api";
import { useOwnSession } from "@/hooks/api/useOwnSession";
import { useFormat } from "@/hooks/useFormat";
import { useMarkNoticesSeen } from "@/hooks/useSeenNotices";
import { isUnsent } from "@/stores/outboxStore";

import { DeliveryQueryList } from "./DeliveryQueryList";
import { DisputeList } from "./DisputeList";
import { openTakingsForm } from "./sellerNavigation";

interface SessionScreenProps {
  sessionId: string;
  /** Puts the disputes and delivery queries above the result, for a notice that announces one. */
  showDecisionsFirst: boolean;
}

/** The figures of an ended session come from the server, so they omit what is still queued. */
function UnsentTakingsNotice({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation("seller");
  const count = useOutboxEntries()
    .filter(isUnsent)
    .filter(({ write }) => write.route === "recordPayment" && write.params.id === sessionId).length;
  if (count === 0) return null;

  return (
    <Notice tone="warning" onPress={() => router.push("/outbox")}>
      {t("session.unsent", { count })}
    </Notice>
  );
}

export function SessionScreen({ sessionId, showDecisionsFirst }: SessionScreenProps): ReactElement {
  const { t } = useTranslation(["seller", "takings"]);
  const { formatDay, formatDayAndTime } = useFormat();
  const { getStaffName } = useShop();
  const formatPeriod = useSessionPeriod();
  const { session, pendingIds, query } = useOwnSession(sessionId);
  const noticeKeys = useMemo(
    () => (session ? listSessionEvents(session).map(({ id }) => id) : []),
    [session],
  );
  useMarkNoticesSeen(noticeKeys);

  if (!session) {
    return (
      <Screen title={t("session.title")} back>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const { state, closedAt, closedBy, resultChanges } = session;
  const seal = "seal" in session ? session.seal : null;
  const openExplanation = (): void => router.push(`/seller/explanation/${sessionId}`);
  const decisions = (
    <>
      <DisputeList session={session} />
      <DeliveryQueryList session={session} pendingIds={pendingIds} />
    </>
  );

  return (
    <Screen
      title={formatDay(session.openedAt)}
      subtitle={formatPeriod(session)}
      back
      right={<SessionStateBadge session={session} />}
      testID="seller-session"
    >
      {showDecisionsFirst && decisions}
      <SessionResult session={session} />
      {resultChanges.length > 0 && (
        <Notice tone="warning" onPress={openExplanation}>
          {t("session.changed", { count: resultChanges.length })}
        </Notice>
      )}
      <ExplanationLink onPress={openExplanation} />
      {session.cutOffAt !== null && <SlipButton session={session} />}
      {!showDecisionsFirst && decisions}
      <SectionHeading title={t("takings:title")} />
      {state !== "open" && <UnsentTakingsNotice sessionId={sessionId} />}
      <PaymentList
        payments={session.payments}
        pendingIds={pendingIds}
        showTotals={false}
        onEdit={({ id }) => openTakingsForm({ sessionId, paymentId: id })}
      />
      {isSessionWritable(state) && (
        <Button
          label={t("takings:list.add")}
          icon={Plus}
          variant="outline"
          onPress={() => openTakingsForm({ sessionId })}
        />
      )}
      {closedAt !== null && seal !== null && (
        <Notice tone="neutral" icon={Lock}>
          {t("session.closed", {
            name: getStaffName(closedBy),
            time: formatDayAndTime(closedAt),
            seal: formatShortSeal(seal),
          })}
        </Notice>
      )}
    </Screen>
  );
}
