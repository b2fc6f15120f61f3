import { computeStock, getAvailableQty, type Product } from "@fournil/domain";
import { useCallback, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSectionTimeline } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";
import type { LineNote } from "@/services/count/sheet";

import { MovementSheet } from "./MovementSheet";
import type { TypedSheetProps } from "./ReceiptSheet";

/** Lists the products in stock first, and refuses a quantity above the stock on its line. */
export function ReturnSheet(props: TypedSheetProps): ReactElement {
  const { t } = useTranslation("clerk");
  const { formatQuantity } = useFormat();
  const { timeline } = useSectionTimeline(props.section);

  const { availableById, leadingIds } = useMemo(() => {
    const lines = (timeline ? computeStock(timeline).lines : []).filter(
      (line) => getAvailableQty(line) > 0,
    );
    return {
      availableById: new Map(lines.map((line) => [line.productId, getAvailableQty(line)])),
      leadingIds: lines.map(({ productId }) => productId),
    };
  }, [timeline]);

  const describeLine = useCallback(
    (product: Product, qty: number | null): LineNote => {
      const availableQty = availableById.get(product.id) ?? 0;
      const values = { qty: formatQuantity(availableQty) };
      return (qty ?? 0) > availableQty
        ? { severity: "error", text: t("form.exceedsStock", values) }
        : { severity: "hint", text: t("form.inStock", values) };
    },
    [availableById, formatQuantity, t],
  );

  return <MovementSheet {...props} leadingIds={leadingIds} describeLine={describeLine} />;
}
