import type { CountDifference, QuantityLine } from "@fournil/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Notice } from "@/components/ui";
import { useNoteFormatters } from "@/hooks/count/useNoteFormatters";
import { describeWaitingDeliveries } from "@/services/count/lineNotes";

interface SplitOfferProps {
  difference: CountDifference;
  onAccept: (line: QuantityLine) => void;
}

/** Offers to take out of a figure a waiting delivery that the phone learned of after the count. */
export function SplitOffer({ difference, onAccept }: SplitOfferProps): ReactElement | null {
  const { product, stock, qty } = difference;
  const suggestion = describeWaitingDeliveries(useNoteFormatters(), stock, qty)?.suggestion;
  if (!suggestion) return null;
  const acceptSplit = (): void => onAccept({ productId: product.id, qty: suggestion.qty });

  return (
    <View className="px-3.5 pb-3">
      <Notice tone="warning" action={{ label: suggestion.label, onPress: acceptSplit }}>
        {suggestion.text}
      </Notice>
    </View>
  );
}
