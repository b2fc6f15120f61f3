import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Text, type TextTone } from "@/components/ui";
import { useLineValue } from "@/hooks/count/useDraftValue";
import { getLineQty } from "@/services/count/sheet";

import { getLineFlag, type LineFlag, type LineProps } from "./lineContent";

const VALUE_TONES: Record<LineFlag, TextTone> = {
  hint: "ink",
  recount: "ink",
  warning: "warning",
  correction: "warning",
  error: "danger",
};

/** A line's figure, after the one that it replaces. Only this part re-renders on a digit. */
export const LineValue = memo(function LineValue({
  isActive,
  minWidth,
  ...line
}: LineProps & { isActive: boolean; minWidth: number }): ReactElement {
  const { sheet, product, format } = line;
  const enteredQty = useLineValue(sheet.draft, product.id, () => getLineQty(sheet, product.id));
  const flag = useLineValue(sheet.draft, product.id, () => getLineFlag(line));
  const isSelected = useLineValue(
    sheet.draft,
    product.id,
    () => isActive && !sheet.draft.isEditing,
  );
  const referenceQty = sheet.referenceQuantities?.get(product.id) ?? null;
  const countedQty = flag === "recount" ? null : enteredQty;
  const replacedQty = flag === "recount" ? enteredQty : referenceQty;
  const qty = countedQty ?? referenceQty;
  const placeholder = isActive ? "" : "–";

  return (
    <View className="flex-row items-center justify-end" style={{ minWidth }}>
      {replacedQty !== null && replacedQty !== qty && (
        <Text variant="heading" weight="medium" tone="muted" strikethrough className="mr-2">
          {format.formatQuantity(replacedQty)}
        </Text>
      )}
      <Text
        variant="title"
        tabular
        tone={countedQty === null && !isActive ? "muted" : VALUE_TONES[flag ?? "hint"]}
        aria-live={isActive ? "polite" : undefined}
        // The highlight shows that the next digit replaces the figure.
        className={isSelected && countedQty !== null ? "bg-accent-soft" : undefined}
        testID={isActive ? "count-active-value" : "count-value"}
      >
        {qty === null ? placeholder : format.formatQuantity(qty)}
      </Text>
      {isActive && referenceQty === null && <View className="ml-0.5 h-6 w-0.5 bg-accent" />}
    </View>
  );
});
