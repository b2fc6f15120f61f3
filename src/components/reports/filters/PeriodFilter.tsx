import { LIMITS } from "@fournil/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getMonth, MonthNavigator, RangePickerDialog, SegmentedControl } from "@/components/ui";
import { useToday } from "@/hooks/api";

import { RELATIVE_PERIOD_KINDS, type ReportPeriod } from "./period";
import type { PeriodSelection } from "./usePeriod";

const PERIOD_KINDS = [...RELATIVE_PERIOD_KINDS, "month", "range"] as const;

export function PeriodFilter({ selection }: { selection: PeriodSelection }): ReactElement {
  const { period, setPeriod, range } = selection;
  const { t } = useTranslation("reports");
  const today = useToday();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectKind(kind: ReportPeriod["kind"]): void {
    if (kind === "range") setIsPickerVisible(true);
    else if (kind === "month") setPeriod({ kind, month: getMonth(today) });
    else setPeriod({ kind });
  }

  return (
    <View>
      <SegmentedControl
        label={t("period.label")}
        options={PERIOD_KINDS.map((kind) => ({ value: kind, label: t(`period.${kind}`) }))}
        value={period.kind}
        onChange={selectKind}
      />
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
