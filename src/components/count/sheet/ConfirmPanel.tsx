import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Figure, Text } from "@/components/ui";
import { useDraftValue } from "@/hooks/count/useDraftValue";
import { useFormat } from "@/hooks/useFormat";
import { getCursorLine, getLineNote, getQtyToConfirm, type Sheet } from "@/services/count/sheet";

interface ConfirmPanelProps {
  sheet: Sheet;
  onConfirm: () => void;
}

/** Asks whether the colleague's figure on the cursor's line is right. */
export function ConfirmPanel({ sheet, onConfirm }: ConfirmPanelProps): ReactElement | null {
  const { t } = useTranslation("count");
  const { formatMoney, formatQuantity } = useFormat();
  const product = useDraftValue(sheet.draft, () => getCursorLine(sheet));
  const qty = getQtyToConfirm(sheet);
  if (!product || qty === null) return null;
  const note = getLineNote(sheet, product);
  const hint = note?.severity === "hint" ? note.text : null;

  return (
    <View className="gap-1 py-1">
      <View aria-live="polite">
        <Text variant="heading" align="center">
          {`${product.name} · ${formatMoney(product.unitPrice)}`}
        </Text>
        <Figure value={formatQuantity(qty)} size="xxl" align="center" />
        <Text variant="label" tone={hint ? "info" : "muted"} align="center">
          {hint ?? t("check.question")}
        </Text>
      </View>
      <View className="mt-2 flex-row gap-2">
        <Button
          label={t("check.correct")}
          icon={Pencil}
          variant="outline"
          onPress={() =>
            sheet.draft.moveCursor(product.id, { isEditing: true, returnId: sheet.draft.returnId })
          }
          className="w-[44%]"
          testID="count-correct"
        />
        <Button
          label={t("check.confirm", { qty: formatQuantity(qty) })}
          icon={Check}
          variant="success"
          onPress={onConfirm}
          className="flex-1"
          testID="count-confirm"
        />
      </View>
    </View>
  );
}
