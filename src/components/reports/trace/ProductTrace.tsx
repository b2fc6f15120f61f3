import type { Product, TraceEntry } from "@fournil/domain";
import type { ReactElement } from "react";
import type { ListRenderItemInfo } from "react-native";

import { QueryFallback } from "@/components/shell/QueryFallback";
import { CardList, EmptyState, Screen, SectionHeading } from "@/components/ui";
import { useTraceEntries, useTraceSummary } from "@/hooks/api/useReports";
import { joinDetails } from "@/utils/joinDetails";

import { PeriodFilter } from "../filters/PeriodFilter";
import type { PeriodSelection } from "../filters/usePeriod";
import { useReportFormatters } from "../useReportFormatters";
import { TraceEntryRow } from "./TraceEntryRow";
import { TraceLosses } from "./TraceLosses";
import { TraceReconciliation } from "./TraceReconciliation";

interface ProductTraceProps {
  product: Product;
  selection: PeriodSelection;
  back: boolean;
}

function renderEntry({ item }: ListRenderItemInfo<TraceEntry>): ReactElement {
  return <TraceEntryRow entry={item} />;
}

export function ProductTrace({ product, selection, back }: ProductTraceProps): ReactElement {
  const { t, formatMoney } = useReportFormatters();
  const query = { productId: product.id, ...selection.range };
  const summaryQuery = useTraceSummary(query);
  const entriesQuery = useTraceEntries(query);
  const summary = summaryQuery.data;

  function renderEmptyState(): ReactElement {
    if (!summary) return <QueryFallback query={summaryQuery} />;
    if (!entriesQuery.data) return <QueryFallback query={entriesQuery} />;
    return <EmptyState title={t("trace.empty")} description={t("period.chooseAnother")} />;
  }

  const header = (
    <>
      <PeriodFilter selection={selection} />
      {summary && (
        <>
          <TraceReconciliation summary={summary} />
          <TraceLosses summary={summary} />
          <SectionHeading title={t("trace.entries")} detail={t("trace.balance")} />
        </>
      )}
    </>
  );

  return (
    <Screen
      title={product.name}
      subtitle={joinDetails(formatMoney(product.unitPrice), selection.rangeLabel)}
      back={back}
      scroll={false}
    >
      <CardList
        data={(summary && entriesQuery.data) ?? []}
        keyExtractor={(entry) => entry.id}
        renderItem={renderEntry}
        header={header}
        empty={renderEmptyState()}
        footer={
          entriesQuery.isFetchNextPageError && (
            <QueryFallback
              query={{ error: entriesQuery.error, refetch: entriesQuery.fetchNextPage }}
            />
          )
        }
        loadingMore={entriesQuery.isFetchingNextPage}
        onEndReached={() => {
          if (
            entriesQuery.hasNextPage &&
            !entriesQuery.isFetchingNextPage &&
            !entriesQuery.isError
          ) {
            void entriesQuery.fetchNextPage();
          }
        }}
      />
    </Screen>
  );
}
