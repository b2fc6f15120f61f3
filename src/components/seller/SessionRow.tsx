import type { SessionRecord, SessionSummary } from "@fournil/domain";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { BalanceBadge } from "@/components/session/BalanceBadge";
import { SessionStateBadge } from "@/components/session/SessionStateBadge";
import { useSessionPeriod } from "@/components/session/useSessionPeriod";
import { useSessionFormatters } from "@/components/session/useSessionFormatters";
import { Badge, Icon, Text } from "@/components/ui";

interface SessionRowProps {
  session: SessionRecord & Pick<SessionSummary, "totals"> & Partial<SessionSummary>;
}

function SessionBadges({ session }: SessionRowProps): ReactElement {
  const { t } = useTranslation("seller");
  const formatters = useSessionFormatters();
  const { totals, disputeCount = 0, unruledDisputeCount = 0, unansweredQueryCount = 0 } = session;
  const ruledCount = disputeCount - unruledDisputeCount;

  return (
    <View className="mt-1.5 flex-row flex-wrap gap-1.5">
      <SessionStateBadge session={session} />
      {session.cutOffAt !== null && <BalanceBadge totals={totals} />}
      {totals.excused > 0 && (
        <Badge label={t("sessions.excused", { amount: formatters.formatMoney(totals.excused) })} />
      )}
      {unruledDisputeCount > 0 && (
        <Badge label={t("sessions.unruled", { count: unruledDisputeCount })} tone="warning" />
      )}
      {ruledCount > 0 && <Badge label={t("sessions.ruled", { count: ruledCount })} />}
      {unansweredQueryCount > 0 && (
        <Badge label={t("sessions.unanswered", { count: unansweredQueryCount })} tone="warning" />
      )}
    </View>
  );
}

export function SessionRow({ session }: SessionRowProps): ReactElement {
  const { t, formatDay, formatMoney } = useSessionFormatters();
  const formatPeriod = useSessionPeriod();
  const soldLabel = session.cutOffAt === null ? t("result.soldSoFar") : t("common:sold");

  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/seller/session/${session.id}`)}
      className="flex-row items-center gap-2 px-3.5 py-3 active:bg-panel"
      testID="session-row"
    >
      <View className="flex-1">
        <Text weight="semibold">{`${formatDay(session.openedAt)} · ${formatPeriod(session)}`}</Text>
        <Text variant="label" tone="muted">
          {`${soldLabel} ${formatMoney(session.totals.expected)}`}
        </Text>
        <SessionBadges session={session} />
      </View>
      <Icon icon={ChevronRight} size="sm" />
    </Pressable>
  );
}
