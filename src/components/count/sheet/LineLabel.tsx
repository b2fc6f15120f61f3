import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Text, type TextTone } from "@/components/ui";
import { useLineValue } from "@/hooks/count/useDraftValue";

import { getLineCaption, getLineFlag, type LineFlag, type LineProps } from "./lineContent";

const CAPTION_TONES: Record<LineFlag, TextTone> = {
  hint: "info",
  recount: "info",
  warning: "warning",
  correction: "warning",
  error: "danger",
};

export const LineLabel = memo(function LineLabel(line: LineProps): ReactElement {
  const { sheet, product, format } = line;
  const caption = useLineValue(sheet.draft, product.id, () => getLineCaption(line));
  const flag = useLineValue(sheet.draft, product.id, () => getLineFlag(line));
  const isPriceOnly = caption === format.formatMoney(product.unitPrice);

  return (
    <View className="flex-1">
      <Text weight="semibold" numberOfLines={isPriceOnly ? 2 : 1}>
        {product.name}
      </Text>
      <Text
        variant="caption"
        tone={flag ? CAPTION_TONES[flag] : "muted"}
        numberOfLines={isPriceOnly ? 1 : 2}
      >
        {caption}
      </Text>
    </View>
  );
});
