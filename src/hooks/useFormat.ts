import {
  formatAmount,
  formatMoney,
  getCurrencyDecimals,
  getCurrencyLabel,
  getShopTime,
} from "@fournil/domain";
import dayjs from "dayjs";
import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { getLanguage } from "@/locales";
import { getServerNow } from "@/stores/serverStore";
import { formatDay, type DayStyle } from "@/utils/formatDay";
import { formatNumber, formatPercent } from "@/utils/formatNumber";

import { useShop } from "./api/useShop";

/** Amounts are in the currency's smallest unit, and timestamps are on the server's clock. */
export interface Formatters {
  currencyLabel: string;
  currencyDecimals: number;
  /** "42,500 FCFA" */
  formatMoney: (amount: number) => string;
  /** "42,500" */
  formatAmount: (amount: number) => string;
  formatQuantity: (quantity: number) => string;
  /** 0.006 is "0.6%". */
  formatPercent: (ratio: number) => string;
  /** "14:05" */
  formatTime: (timestamp: string) => string;
  /** "Thu 7 Jan", from a timestamp, a "YYYY-MM-DD" day or a "YYYY-MM" month. */
  formatDay: (dayOrTimestamp: string, style?: DayStyle) => string;
  /** "Thu 7 Jan, 14:05" */
  formatDayAndTime: (timestamp: string, style?: DayStyle) => string;
  /** "5 min ago" */
  formatAge: (timestamp: string, now?: string) => string;
}

function describeAge(t: TFunction<"offline">, timestamp: string, now: string): string {
  for (const unit of ["day", "hour", "minute"] as const) {
    const count = dayjs(now).diff(timestamp, unit);
    if (count > 0) return t(`age.${unit}`, { count });
  }
  return t("age.now");
}

/** Formatters for the shop's currency and time zone, in the user's language. */
export function useFormat(): Formatters {
  const { currency, timeZone } = useShop().settings;
  const { t } = useTranslation("offline");
  const language = getLanguage();

  return useMemo(() => {
    const formatTime: Formatters["formatTime"] = (timestamp) =>
      getShopTime(timestamp, timeZone).time;
    const formatShopDay: Formatters["formatDay"] = (value, style) =>
      formatDay(value.includes("T") ? getShopTime(value, timeZone).day : value, language, style);

    return {
      currencyLabel: getCurrencyLabel(currency),
      currencyDecimals: getCurrencyDecimals(currency),
      formatMoney: (amount) => formatMoney(amount, currency, language),
      formatAmount: (amount) => formatAmount(amount, currency, language),
      formatQuantity: (quantity) => formatNumber(quantity, language),
      formatPercent: (ratio) => formatPercent(ratio, language),
      formatTime,
      formatDay: formatShopDay,
      formatDayAndTime: (timestamp, style) =>
        `${formatShopDay(timestamp, style)}, ${formatTime(timestamp)}`,
      formatAge: (timestamp, now = getServerNow()) => describeAge(t, timestamp, now),
    };
  }, [currency, language, t, timeZone]);
}
