import type { SessionSummary } from "@fournil/domain";
import Scale from "lucide-react-native/icons/scale";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Truck from "lucide-react-native/icons/truck";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { BalanceBadge } from "@/components/session/BalanceBadge";
import { SessionStateBadge } from "@/components/session/SessionStateBadge";
import { Badge, joinClasses, Text } from "@/components/ui";
import { getSelectedButtonProps } from "@/components/ui/controls/getSelectedButtonProps";

import { useSessionLabels } from "../useSessionLabels";

interface SessionRowProps {
  session: SessionSummary;
  selected?: boolean;
  onPress: () => void;
}

export function SessionRow({ session, selected, onPress }: SessionRowProps): ReactElement {
  const { t } = useTranslation("review");
  const { title, subtitle } = useSessionLabels(session);
  const { state, disputeCount, unansweredQueryCount, warningCodes } = session;

  return (
    <Pressable
      role="button"
      {...getSelectedButtonProps(selected)}
      onPress={onPress}
      className={joinClasses("px-3.5 py-2.5 active:opacity-70", selected && "bg-accent-tint")}
      testID="session-row"
    >
      <Text weight="semibold">{title}</Text>
      <Text variant="caption" tone="muted">
        {subtitle}
      </Text>
      <View className="mt-1.5 flex-row flex-wrap gap-1.5">
        <SessionStateBadge session={session} />
        {state !== "open" && <BalanceBadge totals={session.totals} />}
        {disputeCount > 0 && (
          <Badge
            icon={Scale}
            tone={session.unruledDisputeCount > 0 ? "warning" : "neutral"}
            label={t("disputeCount", { count: disputeCount })}
          />
        )}
        {unansweredQueryCount > 0 && (
          <Badge
            icon={Truck}
            tone="warning"
            label={t("queryCount", { count: unansweredQueryCount })}
          />
        )}
        {warningCodes.length > 0 && (
          <Badge
            icon={TriangleAlert}
            tone={session.validatedAt ? "neutral" : "warning"}
            label={t("warningCount", { count: warningCodes.length })}
          />
        )}
      </View>
    </Pressable>
  );
}
