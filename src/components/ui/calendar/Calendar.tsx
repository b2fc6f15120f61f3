import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { useLanguage } from "@/locales";
import { formatDay } from "@/utils/formatDay";

import { Text } from "../text/Text";
import { CalendarDay } from "./CalendarDay";
import { getMonth, isWithinLimits, listWeeks, type DayLimits, type DayRange } from "./calendarDays";
import { MonthNavigator } from "./MonthNavigator";

interface CalendarProps extends DayLimits {
  selection: DayRange;
  onSelect: (day: string) => void;
}

export function Calendar({ selection, onSelect, ...limits }: CalendarProps): ReactElement {
  const language = useLanguage();
  const [month, setMonth] = useState(getMonth(selection.to));
  const weeks = listWeeks(month);

  function renderDay(day: string): ReactElement {
    if (getMonth(day) !== month) return <View key={day} className="h-touch flex-1" />;
    return (
      <CalendarDay
        key={day}
        day={day}
        language={language}
        selection={selection}
        disabled={!isWithinLimits(day, limits)}
        onSelect={onSelect}
      />
    );
  }

  return (
    // The negative margin cancels the dialog's padding: seven 44 px columns need it at 320 px.
    <View className="-mx-card min-[360px]:-mx-2">
      <MonthNavigator month={month} onChange={setMonth} showYearButtons {...limits} />
      <View aria-hidden className="flex-row py-1">
        {weeks[0]?.map((day) => (
          <Text key={day} variant="caption" tone="muted" align="center" className="flex-1">
            {formatDay(day, language, "weekday")}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}
