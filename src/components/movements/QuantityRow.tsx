import type { QuantityLine } from "@fournil/domain";
import type { ReactElement, ReactNode } from "react";

import { ListRow, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { joinDetails } from "@/utils/joinDetails";

import { useProductLabels } from "./useProductLabels";

interface QuantityRowProps {
  /** `unitPrice` defaults to the product's current price. */
  line: QuantityLine & { unitPrice?: number };
  /** Text after the price. */
  detail?: string;
  badge?: ReactNode;
  strikethrough?: boolean;
  onPress?: () => void;
  testID?: string;
}

/** A product with its price and a quantity. */
export function QuantityRow({
  line,
  detail,
  badge,
  strikethrough,
  onPress,
  testID = "quantity-row",
}: QuantityRowProps): ReactElement {
  const { getProductName, formatPrice } = useProductLabels();
  const { formatQuantity, formatMoney } = useFormat();
  const price =
    line.unitPrice === undefined ? formatPrice(line.productId) : formatMoney(line.unitPrice);

  return (
    <ListRow
      title={getProductName(line.productId)}
      subtitle={joinDetails(price, detail)}
      strikethrough={strikethrough}
      onPress={onPress}
      testID={testID}
      right={
        <>
          {badge}
          <Text
            variant="title"
            tone={strikethrough ? "muted" : "ink"}
            strikethrough={strikethrough}
            tabular
          >
            {formatQuantity(line.qty)}
          </Text>
        </>
      }
    />
  );
}
