import "dayjs/locale/fr";

import dayjs from "dayjs";

import type { Language } from "@/locales/language";

const DAY_TEMPLATES = {
  weekday: "ddd",
  short: "ddd D MMM",
  date: "D MMM YYYY",
  long: "dddd D MMMM",
  full: "dddd D MMMM YYYY",
  month: "MMMM YYYY",
};

export type DayStyle = keyof typeof DAY_TEMPLATES;

/** Formats a "YYYY-MM-DD" day or a "YYYY-MM" month. It does no time zone conversion. */
export function formatDay(day: string, language: Language, style: DayStyle = "short"): string {
  return dayjs(day).locale(language).format(DAY_TEMPLATES[style]);
}
