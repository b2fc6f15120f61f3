import { RETURN_REASONS, type Product, type ProductTotals } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowFigure } from "@/components/reports/RowFigure";
import { ListRow } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { joinDetails } from "@/utils/joinDetails";

import type { Metric } from "./metrics";

interface ProductTotalsRowProps {
  product: Product;
  totals: ProductTotals;
  metric: Metric;
  selected: boolean;
  onPress: () => void;
}

export function ProductTotalsRow({
  product,
  totals,
  metric,
  ...rowProps
}: ProductTotalsRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const { returnedByReason } = totals;
  const shownReasons =
    metric === "returned" ? RETURN_REASONS.filter((reason) => returnedByReason[reason] > 0) : [];
  const reasonDetails = shownReasons.map(
    (reason) => `${t(`returnReasons.${reason}`)}\u00a0${formatQuantity(returnedByReason[reason])}`,
  );

  return (
    <ListRow
      title={product.name}
      subtitle={joinDetails(formatMoney(product.unitPrice), ...reasonDetails)}
      right={
        <RowFigure
          value={formatQuantity(totals[metric])}
          caption={metric === "sold" ? formatMoney(totals.soldValue) : undefined}
        />
      }
      testID="product-total"
      {...rowProps}
    />
  );
}
