import { createSearchMatcher } from "@fournil/domain";
import { useState, type ReactElement } from "react";

import { QueryFallback } from "@/components/shell/QueryFallback";
import { CardList, EmptyState, ListRow, Screen, SearchField } from "@/components/ui";
import { useProducts } from "@/hooks/api";
import { joinDetails } from "@/utils/joinDetails";

import { NoProductsState } from "../NoProductsState";
import { useReportFormatters } from "../useReportFormatters";
import type { ProductSelection } from "./TraceSplitView";

export function TraceProductList({ selectedId, onSelect }: ProductSelection): ReactElement {
  const { t, formatMoney } = useReportFormatters();
  const { products, query } = useProducts();
  const [searchText, setSearchText] = useState("");
  const matchesSearch = createSearchMatcher(searchText);

  function renderEmptyState(): ReactElement {
    if (!query.data) return <QueryFallback query={query} />;
    if (products.length === 0) return <NoProductsState />;
    return <EmptyState title={t("noMatch.title")} description={t("noMatch.description")} />;
  }

  return (
    <Screen title={t("trace.title")} subtitle={t("trace.chooseProduct")} back scroll={false}>
      <SearchField value={searchText} onChange={setSearchText} />
      <CardList
        data={products.filter((product) => matchesSearch(product.name))}
        keyExtractor={(product) => product.id}
        empty={renderEmptyState()}
        renderItem={({ item: product }) => (
          <ListRow
            title={product.name}
            subtitle={joinDetails(
              formatMoney(product.unitPrice),
              t(`common:sections.${product.section}`),
              !product.active && t("trace.inactive"),
            )}
            selected={product.id === selectedId}
            onPress={() => onSelect(product.id)}
          />
        )}
      />
    </Screen>
  );
}
