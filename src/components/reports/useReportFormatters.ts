import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { useShop, type ShopDetails } from "@/hooks/api/useShop";
import { useFormat, type Formatters } from "@/hooks/useFormat";

/** What a function outside React needs to format a report's text. */
export interface ReportFormatters extends Formatters, Pick<ShopDetails, "getStaffName"> {
  t: TFunction<["reports", "common"]>;
}

export function useReportFormatters(): ReportFormatters {
  const { t } = useTranslation(["reports", "common"]);
  const { getStaffName } = useShop();
  return { ...useFormat(), t, getStaffName };
}
