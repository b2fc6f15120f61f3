import { PAYMENT_METHODS, type SessionTotals } from "@fournil/domain";

import type { Tone } from "@/components/ui";

import type { SessionFormatters } from "./useSessionFormatters";

export interface LabelledValue {
  label: string;
  value: string;
}

export interface BalanceDescription {
  label: string;
  detail: string;
  amount: number;
  tone: Tone;
}

/** The shortfall or the surplus of a signed session, or that there is neither. */
export function describeBalance(
  { t, formatPercent }: SessionFormatters,
  { shortfall, shortfallRate, surplus }: SessionTotals,
): BalanceDescription {
  if (shortfall > 0) {
    const detail = t("result.shortfallRate", { rate: formatPercent(shortfallRate) });
    return { label: t("common:shortfall"), detail, amount: shortfall, tone: "danger" };
  }
  if (surplus > 0) {
    const detail = t("result.surplusDetail");
    return { label: t("common:surplus"), detail, amount: surplus, tone: "info" };
  }
  const detail = t("result.balancedDetail");
  return { label: t("result.balanced"), detail, amount: 0, tone: "good" };
}

/** The payment methods with an amount above 0. */
export function describeMethodTotals(
  { t, formatAmount }: SessionFormatters,
  { collectedByMethod }: SessionTotals,
): LabelledValue[] {
  return PAYMENT_METHODS.filter((method) => collectedByMethod[method] > 0).map((method) => ({
    label: t(`common:paymentMethods.${method}`),
    value: formatAmount(collectedByMethod[method]),
  }));
}

export function describeExcusedTotals(
  { t, formatMoney }: SessionFormatters,
  { excused, remainingShortfall }: Pick<SessionTotals, "excused" | "remainingShortfall">,
): LabelledValue[] {
  if (excused === 0) return [];
  return [
    { label: t("result.excused"), value: formatMoney(excused) },
    { label: t("result.remainingShortfall"), value: formatMoney(remainingShortfall) },
  ];
}

export function describeItemCount({ t, formatQuantity }: SessionFormatters, count: number): string {
  return t("result.itemCount", { count, quantity: formatQuantity(count) });
}
