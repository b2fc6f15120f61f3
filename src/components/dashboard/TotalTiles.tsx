import type { Dashboard } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatTile, useIsWideLayout } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";

import { METRIC_TONES, type Metric } from "./metrics";

interface TotalTilesProps {
  totals: Dashboard["totals"];
  onPress: (metric: Metric) => void;
}

export function TotalTiles({ totals, onPress }: TotalTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatMoney } = useFormat();
  const isWide = useIsWideLayout();
  const pairClass = isWide ? "flex-1 flex-row gap-4" : "flex-row gap-2";

  function renderTile(metric: Metric, caption?: string): ReactElement {
    return (
      <StatTile
        label={t(metric)}
        value={formatQuantity(totals[metric])}
        caption={caption}
        tone={METRIC_TONES[metric]}
        onPress={() => onPress(metric)}
        testID={`total-${metric}`}
      />
    );
  }

  return (
    <View className={isWide ? "flex-row gap-4" : "gap-2"}>
      <View className={pairClass}>
        {renderTile("received")}
        {renderTile("returned")}
      </View>
      <View className={pairClass}>
        {renderTile("sold", formatMoney(totals.soldValue))}
        {renderTile("remaining")}
      </View>
    </View>
  );
}
