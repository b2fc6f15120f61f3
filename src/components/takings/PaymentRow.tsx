import type { TakingsEntry } from "@fournil/domain";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PendingBadge } from "@/components/offline/PendingBadge";
import { Badge, IconButton, Text } from "@/components/ui";
import { useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";
import { useRecentTimeFormat } from "@/hooks/useRecentTimeFormat";
import { joinDetails } from "@/utils/joinDetails";

interface PaymentRowProps {
  payment: TakingsEntry;
  replacedPayments: TakingsEntry[];
  isPending: boolean;
  onEdit?: () => void;
}

interface PaymentVersionProps {
  payment: TakingsEntry;
  isReplaced?: boolean;
}

function PaymentVersion({ payment, isReplaced = false }: PaymentVersionProps): ReactElement {
  const { t } = useTranslation(["takings", "common"]);
  const { formatAmount } = useFormat();
  const formatRecentTime = useRecentTimeFormat();
  const { getStaffName } = useShop();
  const tone = isReplaced ? "muted" : "ink";
  const details = [
    isReplaced && t("list.replaced"),
    formatRecentTime(payment.occurredAt),
    getStaffName(payment.createdBy),
    payment.reference && t("list.reference", { reference: payment.reference }),
  ];

  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Text
          variant={isReplaced ? "label" : "body"}
          weight="semibold"
          tone={tone}
          strikethrough={isReplaced}
          className="flex-1"
        >
          {t(`common:paymentMethods.${payment.method}`)}
        </Text>
        <Text
          variant={isReplaced ? "body" : "heading"}
          weight={isReplaced ? "medium" : "bold"}
          tone={tone}
          strikethrough={isReplaced}
          tabular
          testID={isReplaced ? "replaced-amount" : "payment-amount"}
        >
          {formatAmount(payment.amount)}
        </Text>
      </View>
      <Text variant="caption" tone="muted">
        {joinDetails(...details)}
      </Text>
    </View>
  );
}

/** An entry of takings, above the earlier versions that it replaces. */
export function PaymentRow({
  payment,
  replacedPayments,
  isPending,
  onEdit,
}: PaymentRowProps): ReactElement {
  const { t } = useTranslation(["takings", "common"]);
  const { formatMoney } = useFormat();
  const editLabel = t("list.edit", {
    method: t(`common:paymentMethods.${payment.method}`),
    amount: formatMoney(payment.amount),
  });

  return (
    <View className="flex-row items-start gap-1 px-3.5 py-2.5" testID="payment-row">
      <View className="flex-1 gap-1.5">
        <PaymentVersion payment={payment} />
        {isPending && <PendingBadge className="self-start" />}
        {payment.isRepeatedReference && (
          <Badge label={t("list.repeatedReference")} tone="warning" className="self-start" />
        )}
        {replacedPayments.map((replaced) => (
          <PaymentVersion key={replaced.id} payment={replaced} isReplaced />
        ))}
      </View>
      {onEdit && (
        <IconButton
          icon={Pencil}
          tone="muted"
          label={editLabel}
          onPress={onEdit}
          className="-my-1 -mr-2.5"
        />
      )}
    </View>
  );
}
