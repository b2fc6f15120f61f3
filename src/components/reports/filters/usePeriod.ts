import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { DayRange } from "@/components/ui";
import { useToday } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

import { getPeriodRange, parsePeriod, type ReportPeriod } from "./period";

export interface PeriodSelection {
  period: ReportPeriod;
  setPeriod: (period: ReportPeriod) => void;
  range: DayRange;
  /** "1 Jan 2027 to 7 Jan 2027" */
  rangeLabel: string;
}

/** A report's period. It starts from the route's `from` and `to`, or else from `defaultPeriod`. */
export function usePeriod(defaultPeriod: ReportPeriod): PeriodSelection {
  const { t } = useTranslation("ui");
  const { formatDay } = useFormat();
  const today = useToday();
  const params = useLocalSearchParams<{ from?: string; to?: string }>();
  const [period, setPeriod] = useState(() => parsePeriod(params, today) ?? defaultPeriod);

  const range = getPeriodRange(period, today);
  const from = formatDay(range.from, "date");
  const to = formatDay(range.to, "date");
  return {
    period,
    setPeriod,
    range,
    rangeLabel: from === to ? from : t("calendar.range", { from, to }),
  };
}
