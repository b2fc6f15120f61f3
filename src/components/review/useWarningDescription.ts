import type { Warning } from "@fournil/domain";
import { useTranslation } from "react-i18next";

import { useProductLabels } from "@/components/movements/useProductLabels";

/** Returns the function that explains a warning and names its products. */
export function useWarningDescription(): (warning: Warning) => string {
  const { t } = useTranslation("review");
  const { describeProducts } = useProductLabels();
  return ({ code, productIds }) =>
    t(`warnings.${code}.description`, { products: describeProducts(productIds) });
}
