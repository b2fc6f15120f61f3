import type { QuantityLine } from "@fournil/domain";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useProducts } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

const MAX_LISTED_PRODUCTS = 3;

export interface ProductLabels {
  getProductName: (productId: string) => string;
  /** "150 FCFA" */
  formatPrice: (productId: string) => string;
  /** "Baguette (150 FCFA), Ficelle (100 FCFA)", truncated to MAX_LISTED_PRODUCTS. */
  describeProducts: (productIds: string[]) => string;
  /** "200 Baguette, 5 more". A name that several products share is followed by its price. */
  describeLines: (lines: QuantityLine[], maxLineCount?: number) => string;
}

export function useProductLabels(): ProductLabels {
  const { t } = useTranslation("clerk");
  const { products, productsById } = useProducts();
  const { formatMoney, formatQuantity } = useFormat();

  return useMemo(() => {
    const getProductName = (productId: string): string => productsById.get(productId)?.name ?? "";

    function formatPrice(productId: string): string {
      const product = productsById.get(productId);
      return product ? formatMoney(product.unitPrice) : "";
    }

    function describeProduct(productId: string): string {
      return `${getProductName(productId)} (${formatPrice(productId)})`;
    }

    function describeLine({ productId, qty }: QuantityLine): string {
      const name = getProductName(productId);
      const isShared = products.some(
        (other) => other.id !== productId && other.name.toLowerCase() === name.toLowerCase(),
      );
      return `${formatQuantity(qty)} ${isShared ? describeProduct(productId) : name}`;
    }

    function joinLabels(labels: string[], totalCount: number): string {
      const list = labels.join(", ");
      const count = totalCount - labels.length;
      return count > 0 ? t("truncatedList", { list, count }) : list;
    }

    return {
      getProductName,
      formatPrice,
      describeProducts: (productIds) =>
        joinLabels(
          productIds.slice(0, MAX_LISTED_PRODUCTS).map(describeProduct),
          productIds.length,
        ),
      describeLines: (lines, maxLineCount = 1) =>
        joinLabels(lines.slice(0, maxLineCount).map(describeLine), lines.length),
    };
  }, [formatMoney, formatQuantity, products, productsById, t]);
}
