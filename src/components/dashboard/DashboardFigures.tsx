import type { RangeQuery } from "@fournil/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { QueryFallback } from "@/components/shell/QueryFallback";
import { useIsWideLayout } from "@/components/ui";
import { useDashboard } from "@/hooks/api/useReports";

import type { Metric } from "./metrics";
import { ReturnsByReason } from "./ReturnsByReason";
import { SalesChart } from "./SalesChart";
import { SellerList } from "./SellerList";
import { TotalTiles } from "./TotalTiles";

export function DashboardFigures({ query }: { query: RangeQuery }): ReactElement {
  const isWide = useIsWideLayout();
  const dashboardQuery = useDashboard(query);
  if (!dashboardQuery.data) return <QueryFallback query={dashboardQuery} />;

  const { totals, days, sellers, returnedByReason } = dashboardQuery.data;
  const columnClass = isWide ? "flex-1 gap-2.5" : "gap-2.5";

  function openProducts(metric: Metric): void {
    router.push({ pathname: "/admin/totals", params: { ...query, metric } });
  }

  function openSessions(sellerId: string): void {
    router.navigate({
      pathname: "/admin/sessions",
      params: { ...query, sellerId },
    });
  }

  return (
    <>
      <TotalTiles totals={totals} onPress={openProducts} />
      <View className={isWide ? "flex-row items-start gap-4" : "gap-2.5"}>
        <View className={columnClass}>
          <SalesChart days={days} />
        </View>
        <View className={columnClass}>
          <SellerList sellers={sellers} onPress={openSessions} />
          {totals.returned > 0 && (
            <ReturnsByReason
              quantities={returnedByReason}
              onPress={() => openProducts("returned")}
            />
          )}
        </View>
      </View>
    </>
  );
}
