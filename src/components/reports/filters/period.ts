import { addDays, countDays, getMonthDays, LIMITS } from "@fournil/domain";

import type { DayRange } from "@/components/ui";

export const RELATIVE_PERIOD_KINDS = ["today", "yesterday", "week"] as const;

const DAYS_PER_WEEK = 7;

/** A relative period moves with the shop's day, also on a screen left open overnight. */
export type ReportPeriod =
  | { kind: (typeof RELATIVE_PERIOD_KINDS)[number] }
  | { kind: "month"; month: string }
  | { kind: "range"; range: DayRange };

export function getPeriodRange(period: ReportPeriod, today: string): DayRange {
  switch (period.kind) {
    case "today":
      return { from: today, to: today };
    case "yesterday":
      return { from: addDays(today, -1), to: addDays(today, -1) };
    case "week":
      return { from: addDays(today, 1 - DAYS_PER_WEEK), to: today };
    case "month": {
      const { from, to } = getMonthDays(period.month);
      return { from, to: today.startsWith(period.month) ? today : to };
    }
    case "range":
      return period.range;
  }
}

function isDay(text: string | undefined): text is string {
  return text !== undefined && /^2\d{3}-\d\d-\d\d$/.test(text) && addDays(text, 0) === text;
}

/** The period of a route's `from` and `to` parameters, or null unless they form a range. */
export function parsePeriod({ from, to }: Partial<DayRange>, today: string): ReportPeriod | null {
  if (!isDay(from) || !isDay(to) || from > to) return null;
  if (countDays(from, to) > LIMITS.rangeDays) return null;
  const kind = RELATIVE_PERIOD_KINDS.find((candidate) => {
    const range = getPeriodRange({ kind: candidate }, today);
    return range.from === from && range.to === to;
  });
  return kind ? { kind } : { kind: "range", range: { from, to } };
}
