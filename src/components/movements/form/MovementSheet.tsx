import type { Product, QuantityLine, Section } from "@fournil/domain";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CountSheet } from "@/components/count/CountSheet";
import { QueryFallback } from "@/components/shell/QueryFallback";
import { EmptyState, Screen } from "@/components/ui";
import { useProducts } from "@/hooks/api";
import type { LineNote } from "@/services/count/sheet";
import type { SheetDraft } from "@/services/count/sheetDraft";

import { splitSheetProducts } from "./splitSheetProducts";

export interface MovementSheetProps {
  draft: SheetDraft | null;
  section: Section;
  title: string;
  subtitle: string;
  /** The products to list first, memoized. Undefined while they load. */
  leadingIds: string[] | undefined;
  describeLine?: (product: Product, qty: number | null) => LineNote | null;
  onBack: () => void;
  /** Called with the lines above 0. */
  onFinish: (lines: QuantityLine[]) => void;
}

export function MovementSheet({
  draft,
  section,
  leadingIds,
  describeLine,
  onFinish,
  ...headerProps
}: MovementSheetProps): ReactElement {
  const { t } = useTranslation("clerk");
  const { products: allProducts, query } = useProducts();
  const { products, foldedProducts } = useMemo(
    () => splitSheetProducts(allProducts, section, leadingIds ?? []),
    [allProducts, leadingIds, section],
  );

  if (!draft || !leadingIds || !query.data) {
    return (
      <Screen {...headerProps}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (products.length === 0) {
    return (
      <Screen {...headerProps}>
        <EmptyState title={t("form.noProducts")} description={t("form.noProductsHint")} />
      </Screen>
    );
  }
  return (
    <CountSheet
      {...headerProps}
      draft={draft}
      products={products}
      foldedProducts={foldedProducts}
      foldedLabel={t("form.otherProducts", { count: foldedProducts.length })}
      describeLine={describeLine}
      allowsBlankLines
      zeroKey="skip"
      emptyError={t("form.noQuantity")}
      finishLabel={t("form.review")}
      onFinish={(lines) => onFinish(lines.filter(({ qty }) => qty > 0))}
    />
  );
}
