import type { DeliveryQuery, MovementView, Product } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PendingBadge } from "@/components/offline/PendingBadge";
import { describeAuthorship } from "@/components/session/describeLine";
import { useSessionFormatters } from "@/components/session/useSessionFormatters";
import { Badge, ChipRow, Text } from "@/components/ui";
import { joinDetails } from "@/utils/joinDetails";

import { DeliveryQueryStatus } from "./DeliveryQueryStatus";
import { QueryDeliveryChip } from "./QueryDeliveryChip";
import type { Delivery } from "./QueryDeliveryDialog";

export interface DeliveryItem {
  movement: MovementView;
  line: MovementView["lines"][number];
}

interface DeliveryRowProps extends DeliveryItem {
  product: Product | undefined;
  /** The queries on this line. */
  queries: DeliveryQuery[];
  pendingIds: ReadonlySet<string>;
  isNew: boolean;
  onQuery: (delivery: Delivery) => void;
}

/** One line of a receipt or a return, with its correction and its queries. */
export function DeliveryRow({
  movement,
  line,
  product,
  queries,
  pendingIds,
  isNew,
  onQuery,
}: DeliveryRowProps): ReactElement {
  const { t } = useTranslation(["seller", "common"]);
  const formatters = useSessionFormatters();
  const { formatMoney, formatQuantity, formatTime, getStaffName } = formatters;
  const { type, reason, occurredAt, createdBy, isCorrection } = movement;
  const { qty, reversal } = line;
  const productName = product?.name ?? "";
  const isPending = pendingIds.has(movement.id);
  const isReversed = reversal !== null;
  const hasOpenQuery = queries.some(({ answer }) => answer === null);
  const canQuery = type === "receipt" && !isReversed && !isPending && !hasOpenQuery;
  const details = [
    product && formatMoney(product.unitPrice),
    t(`history.steps.${type}`),
    reason && t(`common:returnReasons.${reason}`),
    formatTime(occurredAt),
    getStaffName(createdBy),
  ];

  return (
    <View className="gap-1 px-3.5 py-2.5" testID="delivery-row">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text weight="semibold">{productName}</Text>
          <Text variant="caption" tone="muted">
            {joinDetails(...details)}
          </Text>
        </View>
        <Text
          variant="title"
          tone={isReversed ? "muted" : "ink"}
          strikethrough={isReversed}
          tabular
        >
          {`${type === "return" ? "−" : "+"}${formatQuantity(qty)}`}
        </Text>
      </View>
      {reversal && (
        <Text variant="caption" tone="warning">
          {t("deliveries.reversed", {
            quantity: formatQuantity(reversal.correctedQty),
            author: describeAuthorship(formatters, reversal),
          })}
        </Text>
      )}
      {queries.map((query) => (
        <DeliveryQueryStatus key={query.id} query={query} isPending={pendingIds.has(query.id)} />
      ))}
      <ChipRow>
        {isNew && <Badge label={t("deliveries.new")} tone="info" />}
        {isPending && <PendingBadge />}
        {isCorrection && <Badge label={t("history.corrected")} />}
        {canQuery && (
          <QueryDeliveryChip
            delivery={{ lineId: line.id, productName, bookedQty: qty, occurredAt }}
            onPress={onQuery}
          />
        )}
      </ChipRow>
    </View>
  );
}
