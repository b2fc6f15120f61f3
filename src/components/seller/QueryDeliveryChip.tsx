import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";

import type { Delivery } from "./QueryDeliveryDialog";

interface QueryDeliveryChipProps {
  delivery: Delivery;
  onPress: (delivery: Delivery) => void;
}

export function QueryDeliveryChip({ delivery, onPress }: QueryDeliveryChipProps): ReactElement {
  const { t } = useTranslation("seller");
  const { formatQuantity } = useFormat();

  return (
    <Chip
      label={t("query.action")}
      icon={Flag}
      accessibilityLabel={`${t("query.action")}, ${formatQuantity(delivery.bookedQty)} ${delivery.productName}`}
      onPress={() => onPress(delivery)}
    />
  );
}
