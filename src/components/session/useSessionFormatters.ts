import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useProducts, useShop } from "@/hooks/api";
import { useFormat, type Formatters } from "@/hooks/useFormat";

/** What the functions that describe a session need, on screen and on the slip. */
export interface SessionFormatters extends Formatters {
  t: TFunction<["session", "common"]>;
  getStaffName: (id: string | null | undefined) => string;
  getProductName: (id: string) => string;
  /** "+300 FCFA" or "−300 FCFA" */
  formatMoneyDelta: (amount: number) => string;
}

export function useSessionFormatters(): SessionFormatters {
  const { t } = useTranslation(["session", "common"]);
  const formatters = useFormat();
  const { getStaffName } = useShop();
  const { productsById } = useProducts();

  return useMemo(
    () => ({
      ...formatters,
      t,
      getStaffName,
      getProductName: (id) => productsById.get(id)?.name ?? "",
      formatMoneyDelta: (amount) =>
        `${amount < 0 ? "−" : "+"}${formatters.formatMoney(Math.abs(amount))}`,
    }),
    [formatters, getStaffName, productsById, t],
  );
}
