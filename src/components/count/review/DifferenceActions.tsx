import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";

interface DifferenceActionsProps {
  qty: number;
  isConfirmed: boolean;
  onRecount: () => void;
  onConfirm: () => void;
}

export function DifferenceActions({
  qty,
  isConfirmed,
  onRecount,
  onConfirm,
}: DifferenceActionsProps): ReactElement {
  const { t } = useTranslation("count");
  const { formatQuantity } = useFormat();
  return (
    <View className="flex-row gap-2 px-3.5 pb-3">
      <Button
        label={t("review.recount")}
        variant="outline"
        size="sm"
        onPress={onRecount}
        className="flex-1"
      />
      <Button
        label={
          isConfirmed ? t("review.confirmed") : t("review.confirm", { qty: formatQuantity(qty) })
        }
        icon={isConfirmed ? Check : undefined}
        variant="dark"
        size="sm"
        disabled={isConfirmed}
        onPress={onConfirm}
        className="flex-1"
      />
    </View>
  );
}
