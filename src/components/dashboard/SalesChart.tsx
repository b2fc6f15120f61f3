import type { Dashboard } from "@fournil/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import { Rect } from "react-native-svg";

import { Card, Text, useIsWideLayout } from "@/components/ui";
import { useToday } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";
import { colors, fontFamilies, typeScale } from "@/theme/tokens";

const CHART_HEIGHTS = { narrow: 140, wide: 320 };
/** A day without sales still gets a mark on the baseline. */
const MIN_BAR_HEIGHT = 2;

const CHART_THEME = {
  background: colors.white,
  plotBackground: colors.white,
  mutedText: colors.muted,
  typography: { fontFamily: fontFamilies.medium, axisLabelSize: typeScale.micro.fontSize },
};

export function SalesChart({ days }: { days: Dashboard["days"] }): ReactElement {
  const { t } = useTranslation("dashboard");
  const { formatDay, formatMoney } = useFormat();
  const height = useIsWideLayout() ? CHART_HEIGHTS.wide : CHART_HEIGHTS.narrow;
  const today = useToday();
  const [width, setWidth] = useState(0);
  const [pressedDate, setPressedDate] = useState<string>();
  const selectedDay = days.find(({ date }) => date === pressedDate) ?? days.at(-1);
  // An empty domain would put the baseline of a week without sales at mid-height.
  const maxValue = Math.max(1, ...days.map(({ soldValue }) => soldValue));
  const dayDescriptions = days.map(
    ({ date, soldValue }) => `${formatDay(date, "long")} ${formatMoney(soldValue)}`,
  );

  return (
    <Card padded={false} testID="sales-chart">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-3.5 pt-3">
        <Text role="heading" aria-level={2} weight="semibold">
          {t("chart.title")}
        </Text>
        {selectedDay && (
          <Text variant="caption" tone="muted">
            <Text weight="bold" tabular>
              {formatMoney(selectedDay.soldValue)}
            </Text>{" "}
            {selectedDay.date === today ? t("chart.today") : formatDay(selectedDay.date)}
          </Text>
        )}
      </View>
      <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <BarChart
            data={days}
            xKey="date"
            yKey="soldValue"
            width={width}
            height={height}
            theme={CHART_THEME}
            yDomain={{ includeZero: true, max: maxValue, nice: false }}
            barRadius={4}
            barWidthRatio={0.9}
            labelStrategy="show"
            showHorizontalGridLines={false}
            showYAxisLabels={false}
            // The chart reserves the width of the y labels even when it hides them.
            formatYLabel={() => ""}
            formatXLabel={(date) => formatDay(String(date), "weekday")}
            interaction={{ mode: "tap", onSelect: ({ raw }) => setPressedDate(raw?.date) }}
            tooltip={false}
            selectionAnimation={false}
            accessibilityLabel={dayDescriptions.join(", ")}
            renderBar={({ bar, radius }) => (
              <Rect
                x={bar.x}
                y={bar.y}
                width={bar.width}
                height={Math.max(bar.height, MIN_BAR_HEIGHT)}
                rx={radius}
                fill={bar.raw?.date === selectedDay?.date ? colors.accent : colors["accent-soft"]}
              />
            )}
          />
        )}
      </View>
    </Card>
  );
}
