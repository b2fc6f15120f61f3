import { router, useLocalSearchParams } from "expo-router";
import SearchIcon from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, SplitView, useIsWideLayout } from "@/components/ui";
import { useProducts } from "@/hooks/api";

import type { PeriodSelection } from "../filters/usePeriod";
import { ProductTrace } from "./ProductTrace";

export interface ProductSelection {
  selectedId: string | undefined;
  onSelect: (productId: string) => void;
}

interface TraceSplitViewProps {
  selection: PeriodSelection;
  renderList: (productSelection: ProductSelection) => ReactElement;
}

/** A list of products and the trace of the route's `productId`: side by side, or one at a time. */
export function TraceSplitView({ selection, renderList }: TraceSplitViewProps): ReactElement {
  const { t } = useTranslation("reports");
  const isWide = useIsWideLayout();
  const params = useLocalSearchParams<{ productId?: string }>();
  const product = useProducts().productsById.get(params.productId ?? "");

  function selectProduct(productId: string): void {
    if (isWide) router.setParams({ productId });
    else router.push({ pathname: "/admin/trace", params: { productId, ...selection.range } });
  }

  const trace = product && (
    <ProductTrace key={product.id} product={product} selection={selection} back={!isWide} />
  );
  if (trace && !isWide) return trace;

  return (
    <SplitView
      list={renderList({ selectedId: product?.id, onSelect: selectProduct })}
      detail={
        trace ?? (
          <EmptyState
            icon={SearchIcon}
            title={t("trace.chooseProduct")}
            description={t("trace.introduction")}
          />
        )
      }
    />
  );
}
