import type { Movement, StockStep } from "@fournil/domain";
import ListChecks from "lucide-react-native/icons/list-checks";
import Store from "lucide-react-native/icons/store";
import Truck from "lucide-react-native/icons/truck";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PendingBadge } from "@/components/offline/PendingBadge";
import { Badge, ChipRow, IconTile, Text, type IconComponent, type Tone } from "@/components/ui";
import { useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";
import { useRecentTimeFormat } from "@/hooks/useRecentTimeFormat";
import { joinDetails } from "@/utils/joinDetails";

const STEP_STYLES: Record<StockStep["kind"], { icon: IconComponent; tone: Tone; sign: string }> = {
  incoming: { icon: Store, tone: "neutral", sign: "" },
  receipt: { icon: Truck, tone: "info", sign: "+" },
  return: { icon: Undo2, tone: "warning", sign: "−" },
  interim: { icon: ListChecks, tone: "good", sign: "" },
  outgoing: { icon: ListChecks, tone: "accent", sign: "" },
};

interface StockStepRowProps {
  step: StockStep;
  /** Undefined for a count. */
  movement: Movement | undefined;
  isPending: boolean;
  action?: ReactNode;
}

/** One event of a product, with the balance after it. */
export function StockStepRow({
  step,
  movement,
  isPending,
  action,
}: StockStepRowProps): ReactElement {
  const { t } = useTranslation(["seller", "common"]);
  const { formatQuantity } = useFormat();
  const formatRecentTime = useRecentTimeFormat();
  const { getStaffName } = useShop();
  const { icon, tone, sign } = STEP_STYLES[step.kind];
  const reason = movement?.batch.reason;
  const revealsSales = step.kind === "interim" || step.kind === "outgoing";
  const details = [
    formatRecentTime(step.occurredAt),
    getStaffName(step.createdBy),
    reason && t(`common:returnReasons.${reason}`),
    revealsSales &&
      t("history.soldSoFar", { count: step.soldSoFar, quantity: formatQuantity(step.soldSoFar) }),
    movement &&
      movement.qty !== step.qty &&
      t("history.partlyReturned", { quantity: formatQuantity(movement.qty) }),
  ];

  return (
    <View className="px-3.5 py-2.5" testID="history-step">
      <View className="flex-row items-center gap-2.5">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <Text weight="semibold">
            {`${t(`history.steps.${step.kind}`)} ${sign}${formatQuantity(step.qty)}`}
          </Text>
          <Text variant="caption" tone="muted">
            {joinDetails(...details)}
          </Text>
        </View>
        <Text variant="title" tabular testID="history-balance">
          {formatQuantity(step.balance)}
        </Text>
      </View>
      <View className="pl-[50px]">
        <ChipRow>
          {isPending && <PendingBadge />}
          {movement?.sourceId ? <Badge label={t("history.corrected")} /> : null}
          {action}
        </ChipRow>
      </View>
    </View>
  );
}
