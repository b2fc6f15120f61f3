import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Text } from "@/components/ui";

import type { MoveTarget } from "./shelfOrder";

interface SelectionActionsProps {
  selectedCount: number;
  onMove: (target: MoveTarget) => void;
  onClear: () => void;
}

export function SelectionActions({
  selectedCount,
  onMove,
  onClear,
}: SelectionActionsProps): ReactElement {
  const { t } = useTranslation("products");
  return (
    <View>
      <View className="flex-row items-center">
        <Text variant="label" weight="semibold" aria-live="polite" className="flex-1">
          {t("order.selectedCount", { count: selectedCount })}
        </Text>
        <Button variant="ghost" size="sm" label={t("order.clearSelection")} onPress={onClear} />
      </View>
      <View className="flex-row gap-2">
        <Button
          icon={ArrowUpToLine}
          label={t("order.moveToStart")}
          onPress={() => onMove("start")}
          className="flex-1"
        />
        <Button
          variant="dark"
          icon={ArrowDownToLine}
          label={t("order.moveToEnd")}
          onPress={() => onMove("end")}
          className="flex-1"
        />
      </View>
    </View>
  );
}
