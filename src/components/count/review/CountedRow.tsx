import type { CountedLine } from "@fournil/domain";
import type { ReactElement } from "react";

import { ListRow, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";

interface CountedRowProps {
  line: CountedLine;
  warning?: string;
  onPress?: () => void;
}

export function CountedRow({ line, warning, onPress }: CountedRowProps): ReactElement {
  const { formatMoney, formatQuantity } = useFormat();
  const price = formatMoney(line.product.unitPrice);
  return (
    <ListRow
      title={line.product.name}
      subtitle={warning ? `${price} · ${warning}` : price}
      subtitleTone={warning ? "warning" : "muted"}
      right={
        <Text variant="title" tone={warning ? "warning" : "ink"} tabular>
          {formatQuantity(line.qty)}
        </Text>
      }
      onPress={onPress}
      testID="review-line"
    />
  );
}
