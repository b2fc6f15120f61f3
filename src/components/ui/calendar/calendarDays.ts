import dayjs from "dayjs";

// A day is a "YYYY-MM-DD" string and a month is "YYYY-MM", so both compare as strings.

const DAY_FORMAT = "YYYY-MM-DD";
const MONTH_FORMAT = "YYYY-MM";
const DAYS_PER_WEEK = 7;
/** Enough for any month. A constant row count keeps the dialog's buttons in place. */
const WEEKS_PER_GRID = 6;

/** Both ends are inclusive. */
export interface DayRange {
  from: string;
  to: string;
}

export interface DayLimits {
  minDay?: string;
  maxDay?: string;
}

export function getMonth(day: string): string {
  return day.slice(0, MONTH_FORMAT.length);
}

/** Adds `monthCount` months, then clamps the result to the months of `minDay` and `maxDay`. */
export function addMonths(
  month: string,
  monthCount: number,
  { minDay, maxDay }: DayLimits,
): string {
  const targetMonth = dayjs(month).add(monthCount, "month").format(MONTH_FORMAT);
  if (minDay && targetMonth < getMonth(minDay)) return getMonth(minDay);
  if (maxDay && targetMonth > getMonth(maxDay)) return getMonth(maxDay);
  return targetMonth;
}

/** Lists the weeks, Monday first, that cover `month`. They include days of adjacent months. */
export function listWeeks(month: string): string[][] {
  const firstDay = dayjs(month);
  const daysSinceMonday = (firstDay.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const firstMonday = firstDay.subtract(daysSinceMonday, "day");

  return Array.from({ length: WEEKS_PER_GRID }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      firstMonday.add(weekIndex * DAYS_PER_WEEK + dayIndex, "day").format(DAY_FORMAT),
    ),
  );
}

export function isWithinLimits(day: string, { minDay = day, maxDay = day }: DayLimits): boolean {
  return minDay <= day && day <= maxDay;
}

/** Builds the range between two days given in either order. */
export function createRange(firstDay: string, secondDay: string): DayRange {
  return firstDay <= secondDay
    ? { from: firstDay, to: secondDay }
    : { from: secondDay, to: firstDay };
}

export function countDays({ from, to }: DayRange): number {
  return dayjs(to).diff(from, "day") + 1;
}
