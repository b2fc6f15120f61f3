import { PRICE_LIST_LIMITS } from "@fournil/domain";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The sentence that states a price list's size limits. */
export function useLimitsText(): string {
  const { t } = useTranslation("products");
  const { formatQuantity } = useFormat();
  return t("import.limits", {
    megabytes: formatQuantity(PRICE_LIST_LIMITS.fileBytes / BYTES_PER_MEGABYTE),
    rowCount: formatQuantity(PRICE_LIST_LIMITS.rowCount),
    columnCount: formatQuantity(PRICE_LIST_LIMITS.columnCount),
  });
}
