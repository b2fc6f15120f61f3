import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryFallback } from "@/components/shell/QueryFallback";
import { ListRow, RowGroup, SectionHeading, Text } from "@/components/ui";
import { useShop } from "@/hooks/api";
import { usePriceChanges } from "@/hooks/api/usePriceChanges";
import { useFormat } from "@/hooks/useFormat";

export function PriceHistory({ productId }: { productId: string }): ReactElement {
  const { t } = useTranslation("products");
  const { formatAmount, formatDayAndTime, formatMoney } = useFormat();
  const { getStaffName } = useShop();
  const query = usePriceChanges(productId);
  const priceChanges = query.data;

  return (
    <View className="mt-2 gap-2">
      <SectionHeading title={t("history.title")} />
      {!priceChanges && <QueryFallback query={query} />}
      {priceChanges?.length === 0 && (
        <Text variant="label" tone="muted">
          {t("history.empty")}
        </Text>
      )}
      {priceChanges && priceChanges.length > 0 && (
        <RowGroup testID="price-history">
          {priceChanges.map(({ id, oldPrice, newPrice, createdAt, createdBy }) => (
            <ListRow
              key={id}
              icon={newPrice > oldPrice ? TrendingUp : TrendingDown}
              iconTone="info"
              title={`${formatAmount(oldPrice)} → ${formatMoney(newPrice)}`}
              subtitle={`${formatDayAndTime(createdAt, "date")} · ${getStaffName(createdBy)}`}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}
