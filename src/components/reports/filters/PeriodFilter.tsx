import { LIMITS } from "@fournil/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ChipRow, getMonth, MonthNavigator, RangePickerDialog } from "@/components/ui";
import { useToday } from "@/hooks/api";

import { RELATIVE_PERIOD_KINDS } from "./period";
import type { PeriodSelection } from "./usePeriod";

export function PeriodFilter({ selection }: { selection: PeriodSelection }): ReactElement {
  const { period, setPeriod, range } = selection;
  const { t } = useTranslation("reports");
  const today = useToday();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <View role="group" aria-label={t("period.label")} className="max-w-xl">
      <ChipRow>
        {RELATIVE_PERIOD_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`period.${kind}`)}
            selected={period.kind === kind}
            onPress={() => setPeriod({ kind })}
          />
        ))}
        <Chip
          label={t("period.month")}
          selected={period.kind === "month"}
          onPress={() => setPeriod({ kind: "month", month: getMonth(today) })}
        />
        <Chip
          label={t("period.range")}
          selected={period.kind === "range"}
          onPress={() => setIsPickerVisible(true)}
        />
      </ChipRow>
      {period.kind === "month" && (
        <MonthNavigator
          month={period.month}
          maxDay={today}
          onChange={(month) => setPeriod({ kind: "month", month })}
        />
      )}
      <RangePickerDialog
        visible={isPickerVisible}
        value={range}
        maxDay={today}
        maxDayCount={LIMITS.rangeDays}
        onChange={(selectedRange) => setPeriod({ kind: "range", range: selectedRange })}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}
