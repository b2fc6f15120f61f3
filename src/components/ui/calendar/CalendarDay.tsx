import dayjs from "dayjs";
import type { ReactElement } from "react";
import { Pressable } from "react-native";

import type { Language } from "@/locales";
import { formatDay } from "@/utils/formatDay";

import { getSelectedButtonProps } from "../controls/getSelectedButtonProps";
import { joinClasses } from "../joinClasses";
import { Text } from "../text/Text";
import type { DayRange } from "./calendarDays";

interface CalendarDayProps {
  day: string;
  language: Language;
  selection: DayRange;
  disabled: boolean;
  onSelect: (day: string) => void;
}

export function CalendarDay({
  day,
  language,
  selection,
  disabled,
  onSelect,
}: CalendarDayProps): ReactElement {
  const isEndpoint = day === selection.from || day === selection.to;
  const isBetweenEndpoints = selection.from < day && day < selection.to;

  return (
    <Pressable
      role="button"
      aria-label={formatDay(day, language, "full")}
      {...getSelectedButtonProps(isEndpoint || isBetweenEndpoints)}
      disabled={disabled}
      onPress={() => onSelect(day)}
      className={joinClasses(
        "h-touch flex-1 items-center justify-center active:opacity-50",
        isEndpoint && "rounded-card bg-accent",
        isBetweenEndpoints && "bg-accent-tint",
        disabled && "opacity-30",
      )}
    >
      <Text weight={isEndpoint ? "bold" : "medium"} tone={isEndpoint ? "inverse" : "ink"} tabular>
        {dayjs(day).date()}
      </Text>
    </Pressable>
  );
}
