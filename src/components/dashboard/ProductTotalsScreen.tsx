import { createSearchMatcher, indexBy, SECTIONS, sumBy } from "@fournil/domain";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePeriod } from "@/components/reports/filters/usePeriod";
import { TraceSplitView } from "@/components/reports/trace/TraceSplitView";
import { QueryFallback } from "@/components/shell/QueryFallback";
import {
  CardList,
  EmptyState,
  Screen,
  SearchField,
  SegmentedControl,
  StatTile,
} from "@/components/ui";
import { useProducts } from "@/hooks/api";
import { useProductTotals } from "@/hooks/api/useReports";
import { useFormat } from "@/hooks/useFormat";
import { joinDetails } from "@/utils/joinDetails";

import { hasFigure, METRIC_TONES, METRICS } from "./metrics";
import { ProductTotalsRow } from "./ProductTotalsRow";

/** One of the dashboard's totals by product, largest first. A product opens its trace. */
export function ProductTotalsScreen(): ReactElement {
  const { t } = useTranslation(["dashboard", "reports", "common"]);
  const { formatQuantity, formatMoney } = useFormat();
  const params = useLocalSearchParams<{ metric?: string; section?: string }>();
  const metric = METRICS.find((name) => name === params.metric) ?? "sold";
  const section = SECTIONS.find((name) => name === params.section);
  const selection = usePeriod({ kind: "today" });
  const query = useProductTotals({ ...selection.range, section });
  const { products } = useProducts();
  const [searchText, setSearchText] = useState("");

  const matchesSearch = createSearchMatcher(searchText);
  const totalsByProduct = indexBy(query.data ?? [], (totals) => totals.productId);
  const rows = products
    .flatMap((product) => {
      const totals = totalsByProduct.get(product.id);
      return totals && hasFigure(totals, metric) && matchesSearch(product.name)
        ? { product, totals }
        : [];
    })
    .sort((left, right) => right.totals[metric] - left.totals[metric]);

  function renderEmptyState(): ReactElement {
    if (!query.data) return <QueryFallback query={query} />;
    if (searchText) {
      return (
        <EmptyState
          title={t("reports:noMatch.title")}
          description={t("reports:noMatch.description")}
        />
      );
    }
    return (
      <EmptyState title={t(`products.empty.${metric}`)} description={t("products.emptyHint")} />
    );
  }

  const totalTile = (
    <View className="flex-row">
      <StatTile
        label={t("products.total", { count: rows.length })}
        value={formatQuantity(sumBy(rows, ({ totals }) => totals[metric]))}
        caption={
          metric === "sold" ? formatMoney(sumBy(rows, ({ totals }) => totals.soldValue)) : undefined
        }
        tone={METRIC_TONES[metric]}
      />
    </View>
  );

  return (
    <TraceSplitView
      selection={selection}
      renderList={({ selectedId, onSelect }) => (
        <Screen
          title={t("products.title")}
          subtitle={joinDetails(selection.rangeLabel, section && t(`common:sections.${section}`))}
          back
          scroll={false}
        >
          <SegmentedControl
            label={t("common:total")}
            options={METRICS.map((value) => ({ value, label: t(`common:${value}`) }))}
            value={metric}
            onChange={(value) => router.setParams({ metric: value })}
          />
          <SearchField value={searchText} onChange={setSearchText} />
          <CardList
            data={rows}
            keyExtractor={({ product }) => product.id}
            header={rows.length > 0 && totalTile}
            empty={renderEmptyState()}
            renderItem={({ item }) => (
              <ProductTotalsRow
                {...item}
                metric={metric}
                selected={item.product.id === selectedId}
                onPress={() => onSelect(item.product.id)}
              />
            )}
          />
        </Screen>
      )}
    />
  );
}
