import { RETURN_REASONS, type Dashboard } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionHeading, StatTile } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";

interface ReturnsByReasonProps {
  quantities: Dashboard["returnedByReason"];
  onPress: () => void;
}

export function ReturnsByReason({ quantities, onPress }: ReturnsByReasonProps): ReactElement {
  const { t } = useTranslation(["dashboard", "common"]);
  const { formatQuantity } = useFormat();

  return (
    <>
      <SectionHeading title={t("returnsByReason")} />
      <View className="flex-row gap-2">
        {RETURN_REASONS.map((reason) => (
          <StatTile
            key={reason}
            label={t(`common:returnReasons.${reason}`)}
            value={formatQuantity(quantities[reason])}
            onPress={onPress}
            testID={`returned-${reason}`}
          />
        ))}
      </View>
    </>
  );
}
