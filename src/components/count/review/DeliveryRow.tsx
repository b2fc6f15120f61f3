import type { WaitingDelivery } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ListRow, Text, useIsCompactLayout } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";

interface DeliveryRowProps {
  delivery: WaitingDelivery;
  /** The quantity that the seller says came, once they have queried the delivery. */
  claimedQty?: number;
  onQuery: () => void;
}

export function DeliveryRow({ delivery, claimedQty, onQuery }: DeliveryRowProps): ReactElement {
  const { t } = useTranslation("count");
  const { formatMoney, formatQuantity, formatTime } = useFormat();
  const isCompact = useIsCompactLayout();
  const { product, qty, bookedQty, batch } = delivery;
  const detail =
    claimedQty === undefined
      ? formatTime(batch.occurredAt)
      : t("review.queried", {
          claimedQty: formatQuantity(claimedQty),
          bookedQty: formatQuantity(bookedQty),
        });

  const queryChip = (
    <Chip
      label={t("review.query")}
      accessibilityLabel={t("review.queryOf", { product: product.name })}
      onPress={onQuery}
    />
  );

  return (
    <ListRow
      title={product.name}
      subtitle={`${formatMoney(product.unitPrice)} · ${detail}`}
      subtitleTone={claimedQty === undefined ? "muted" : "warning"}
      right={
        <>
          <Text variant="heading" tone="info" tabular>{`+${formatQuantity(qty)}`}</Text>
          {!isCompact && queryChip}
        </>
      }
      below={isCompact && queryChip}
      testID="review-delivery"
    />
  );
}
