import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

export const MILLISECONDS_PER_DAY = 86_400_000;

/** A half-open interval of ISO 8601 UTC timestamps: `start` is included and `end` is not. */
export type TimeRange = { start: string; end: string };

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/**
 * The shop's day ("YYYY-MM-DD") and time ("HH:mm") at `instant`. Day.js's timezone plugin is
 * avoided: it formats the zone's name too, and Hermes on iOS labels the 1 of "GMT+1" as a time field.
 */
export function getShopTime(
  instant: string | number,
  timeZone: string,
): { day: string; time: string } {
  const parts = getFormatter(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function parseAsUtc({ day, time }: { day: string; time: string }): number {
  return Date.parse(`${day}T${time}:00Z`);
}

function getUtcOffsetMs(instant: number, timeZone: string): number {
  return parseAsUtc(getShopTime(instant, timeZone)) - instant;
}

/**
 * The inverse of `getShopTime`, as an ISO 8601 UTC timestamp. Around a daylight saving transition,
 * a repeated time is its first occurrence and a skipped time moves forward.
 */
export function getInstant(day: string, time: string, timeZone: string): string {
  const localTime = parseAsUtc({ day, time });
  const previousOffset = getUtcOffsetMs(localTime - MILLISECONDS_PER_DAY, timeZone);
  const offset = getUtcOffsetMs(localTime - previousOffset, timeZone);
  const isSkipped = getUtcOffsetMs(localTime - offset, timeZone) !== offset;
  return new Date(localTime - (isSkipped ? previousOffset : offset)).toISOString();
}

export function addDays(day: string, dayCount: number): string {
  return dayjs.utc(day).add(dayCount, "day").format("YYYY-MM-DD");
}

/** The number of days from `firstDay` to `lastDay`, both included. */
export function countDays(firstDay: string, lastDay: string): number {
  return dayjs.utc(lastDay).diff(dayjs.utc(firstDay), "day") + 1;
}

export function getTimeRange(firstDay: string, lastDay: string, timeZone: string): TimeRange {
  return {
    start: getInstant(firstDay, "00:00", timeZone),
    end: getInstant(addDays(lastDay, 1), "00:00", timeZone),
  };
}

/** The first and last day of `month` ("YYYY-MM"). */
export function getMonthDays(month: string): { from: string; to: string } {
  const from = `${month}-01`;
  return { from, to: dayjs.utc(from).endOf("month").format("YYYY-MM-DD") };
}

export function addMilliseconds(timestamp: string, milliseconds: number): string {
  return new Date(Date.parse(timestamp) + milliseconds).toISOString();
}

export function getLaterTimestamp(left: string, right: string): string {
  return left > right ? left : right;
}
