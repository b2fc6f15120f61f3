import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Badge, Text } from "@/components/ui";

/** Only strings, so that `memo` skips every row whose text is unchanged. */
export interface StockRowProps {
  productId: string;
  name: string;
  details: string;
  quantity: string;
  soldOutLabel?: string;
  deliveryLabel?: string;
  pendingLabel?: string;
}

export const StockRow = memo(function StockRow({
  productId,
  name,
  details,
  quantity,
  soldOutLabel,
  deliveryLabel,
  pendingLabel,
}: StockRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/seller/product/${productId}`)}
      className="flex-1 flex-row items-center gap-2 px-3.5 active:bg-panel"
      testID="stock-row"
    >
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text weight="semibold" numberOfLines={1} className="shrink">
            {name}
          </Text>
          {deliveryLabel ? (
            <View className="rounded-2xl bg-info-tint px-2">
              <Text variant="caption" weight="semibold" tone="info">
                {deliveryLabel}
              </Text>
            </View>
          ) : null}
          {pendingLabel ? (
            <View className="rounded-2xl bg-panel px-2">
              <Text variant="caption" weight="semibold" tone="neutral">
                {pendingLabel}
              </Text>
            </View>
          ) : null}
        </View>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {details}
        </Text>
      </View>
      {soldOutLabel ? (
        <Badge label={soldOutLabel} testID="stock-quantity" />
      ) : (
        <Text variant="title" tabular testID="stock-quantity">
          {quantity}
        </Text>
      )}
    </Pressable>
  );
});
