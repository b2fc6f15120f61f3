import type { QueuedWrite } from "@fournil/domain";
import { useTranslation } from "react-i18next";

import { useProducts } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

/** The kind of a write and its figures, in the user's language. */
export function useWriteDescription(write: QueuedWrite): { title: string; details: string } {
  const { t } = useTranslation(["offline", "common"]);
  const { formatMoney, formatQuantity } = useFormat();
  const { productsById } = useProducts();

  function describeDetails(): string {
    switch (write.route) {
      case "recordMovement":
        return write.body.lines
          .map(
            ({ productId, qty }) =>
              `${formatQuantity(qty)} ${productsById.get(productId)?.name ?? ""}`,
          )
          .join(", ");
      case "reverseMovement":
      case "queryDelivery":
        return t("entry.rightQuantity", { quantity: formatQuantity(write.body.qty ?? 0) });
      case "openSession":
      case "recordQuickCount":
        return t("entry.productCount", { count: write.body.counts.length });
      case "recordPayment":
        return `${formatMoney(write.body.amount)} · ${t(`common:paymentMethods.${write.body.method}`)}`;
    }
  }

  const kind = write.route === "recordMovement" ? write.body.type : write.route;
  return { title: t(`kinds.${kind}`), details: describeDetails() };
}
