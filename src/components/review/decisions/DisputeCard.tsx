import {
  isSessionWritable,
  RULINGS,
  type DisputeView,
  type Ruling,
  type SessionDetail,
} from "@fournil/domain";
import Check from "lucide-react-native/icons/check";
import Scale from "lucide-react-native/icons/scale";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { useProductLabels } from "@/components/movements/useProductLabels";
import { Button, Icon, joinClasses, Text, useIsCompactLayout } from "@/components/ui";
import { getSelectedButtonProps } from "@/components/ui/controls/getSelectedButtonProps";
import { useFormat } from "@/hooks/useFormat";

import { BothCountsDialog } from "./BothCountsDialog";
import { DecisionCard } from "./DecisionCard";
import { RulingDialog } from "./RulingDialog";
import { useDisputeLabels } from "./useDisputeLabels";

interface RulingButtonProps {
  label: string;
  cost: string;
  selected: boolean;
  /** Layout classes only. */
  className?: string;
  onPress: () => void;
}

function RulingButton({
  label,
  cost,
  selected,
  className,
  onPress,
}: RulingButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...getSelectedButtonProps(selected)}
      onPress={onPress}
      className={joinClasses(
        "min-h-control items-center justify-center rounded-card border px-1 py-1.5 active:opacity-70",
        selected ? "border-accent bg-accent-tint" : "border-outline",
        className,
      )}
    >
      {selected && <Icon icon={Check} size="xs" tone="accent" />}
      <Text variant="label" weight="semibold" align="center" className="max-w-full">
        {label}
      </Text>
      <Text variant="micro" tone="muted" align="center" className="max-w-full">
        {cost}
      </Text>
    </Pressable>
  );
}

interface DisputeCardProps {
  session: SessionDetail;
  dispute: DisputeView;
}

export function DisputeCard({ session, dispute }: DisputeCardProps): ReactElement {
  const { t } = useTranslation(["review", "clerk"]);
  const { formatMoney, formatQuantity } = useFormat();
  const { getProductName, formatPrice } = useProductLabels();
  const { values, summarizeCost } = useDisputeLabels(dispute);
  const isCompact = useIsCompactLayout();
  const [selectedRuling, setSelectedRuling] = useState<Ruling | null>(null);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { productId, ruling, note, gapReturnedQty } = dispute;
  const line = session.lines.find((candidate) => candidate.productId === productId);

  return (
    <DecisionCard
      icon={Scale}
      title={t("dispute.title", { product: getProductName(productId) })}
      amount={formatMoney(Math.abs(dispute.outgoingCost))}
      sentences={[
        t(dispute.sessionId === session.id ? "dispute.atStart" : "dispute.atEnd", {
          ...values,
          price: line ? formatMoney(line.unitPrice) : formatPrice(productId),
        }),
        gapReturnedQty > 0 &&
          t("dispute.returned", { count: gapReturnedQty, qty: formatQuantity(gapReturnedQty) }),
        ruling ? `${t(`ruling.titles.${ruling}`, values)}.` : t("dispute.question"),
        note && t("clerk:quote", { note }),
      ]}
      isDecided={ruling !== null}
      testID="dispute-card"
    >
      <View className={isCompact ? "gap-1.5" : "flex-row gap-1.5"}>
        {RULINGS.map((option) => (
          <RulingButton
            key={option}
            label={t(`dispute.options.${option}`, values)}
            cost={summarizeCost(option)}
            selected={option === ruling}
            className={isCompact ? undefined : "flex-1"}
            onPress={() => setSelectedRuling(option)}
          />
        ))}
      </View>
      {isSessionWritable(session.state) && (
        <Button
          label={t("bothWrong.title")}
          variant="ghost"
          size="sm"
          onPress={() => setIsCorrecting(true)}
          className="-mb-2.5 -mt-1"
        />
      )}
      {selectedRuling && (
        <RulingDialog
          session={session}
          dispute={dispute}
          ruling={selectedRuling}
          onClose={() => setSelectedRuling(null)}
        />
      )}
      {isCorrecting && (
        <BothCountsDialog
          session={session}
          dispute={dispute}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </DecisionCard>
  );
}
