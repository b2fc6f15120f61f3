import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Button, joinClasses, Text } from "@/components/ui";

interface ShelfOrderRowProps {
  name: string;
  priceText: string;
  /** The row's index in the selection, or -1. */
  selectionIndex: number;
  hasSelection: boolean;
  onToggle: () => void;
  onInsertBefore: () => void;
}

export function ShelfOrderRow({
  name,
  priceText,
  selectionIndex,
  hasSelection,
  onToggle,
  onInsertBefore,
}: ShelfOrderRowProps): ReactElement {
  const { t } = useTranslation("products");
  const isSelected = selectionIndex !== -1;

  return (
    <View className={joinClasses("flex-row items-center", isSelected && "bg-accent-tint")}>
      <Pressable
        role="checkbox"
        aria-checked={isSelected}
        onPress={onToggle}
        className="min-h-row flex-1 flex-row items-center gap-2.5 py-2 pl-3.5 active:opacity-70"
      >
        <View
          className={joinClasses(
            "min-h-8 min-w-8 items-center justify-center rounded-full border-2 px-1",
            isSelected ? "border-accent bg-accent" : "border-outline",
          )}
        >
          {isSelected && (
            <Text variant="caption" weight="bold" tone="inverse" tabular>
              {selectionIndex + 1}
            </Text>
          )}
        </View>
        <View className="flex-1">
          <Text weight="semibold">{name}</Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {priceText}
          </Text>
        </View>
      </Pressable>
      {hasSelection && !isSelected && (
        <Button
          variant="ghost"
          size="sm"
          label={t("order.insert")}
          accessibilityLabel={t("order.insertBefore", { name, price: priceText })}
          onPress={onInsertBefore}
        />
      )}
    </View>
  );
}
