import {
  computeStockValue,
  createSearchMatcher,
  listHeldProducts,
  type HeldProduct,
} from "@fournil/domain";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  CardList,
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  SearchField,
  SectionHeading,
} from "@/components/ui";
import { useServerNow } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";
import { useRecentTimeFormat } from "@/hooks/useRecentTimeFormat";
import { sizes } from "@/theme";

import type { OpenSessionProps } from "./OpenSessionGate";
import { StockRow } from "./StockRow";

const STOCK_FILTERS = ["all", "inStock", "soldOut", "justDelivered"] as const;
type StockFilter = (typeof STOCK_FILTERS)[number];

const FILTER_PREDICATES: Record<StockFilter, (product: HeldProduct) => boolean> = {
  all: () => true,
  inStock: ({ line }) => line.stock > 0,
  soldOut: ({ line }) => line.stock === 0,
  justDelivered: ({ recentlyDeliveredQty }) => recentlyDeliveredQty > 0,
};

/** The rows that fit under the header on a tall phone. */
const INITIAL_ROW_COUNT = 7;
const WINDOW_SIZE = 3;
const CLOCK_INTERVAL_MS = 5 * 60_000;

interface StockListProps extends OpenSessionProps {
  /** Scrolls with the list. It is hidden during a search, so that results fit above the keyboard. */
  header: ReactNode;
  footer: ReactNode;
}

export function StockList({
  timeline,
  span,
  pendingIds,
  header,
  footer,
}: StockListProps): ReactElement {
  const { t } = useTranslation(["seller", "common"]);
  const { formatMoney, formatQuantity } = useFormat();
  const formatRecentTime = useRecentTimeFormat();
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const [filter, setFilter] = useState<StockFilter>("all");
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const { productsById } = timeline;

  const products = useMemo(() => listHeldProducts(span, now), [now, span]);
  const matchingProducts = useMemo(() => {
    const matchesSearch = createSearchMatcher(searchText ?? "");
    return products
      .filter(FILTER_PREDICATES[filter])
      .filter(({ line }) => matchesSearch(productsById.get(line.productId)?.name ?? ""));
  }, [filter, products, productsById, searchText]);

  function renderRow({ line, recentlyDeliveredQty }: HeldProduct): ReactElement {
    const { productId, unitPrice, countedAt, stock } = line;
    const steps = span.stepsByProduct.get(productId) ?? [];
    const isPending = steps.some(({ writeId }) => pendingIds.has(writeId));
    return (
      <StockRow
        productId={productId}
        name={productsById.get(productId)?.name ?? ""}
        details={t("stock.details", {
          price: formatMoney(unitPrice),
          time: formatRecentTime(countedAt),
        })}
        quantity={formatQuantity(stock)}
        soldOutLabel={stock === 0 ? t("stock.soldOut") : undefined}
        deliveryLabel={
          recentlyDeliveredQty > 0 ? `+${formatQuantity(recentlyDeliveredQty)}` : undefined
        }
        pendingLabel={isPending ? t("common:pending") : undefined}
      />
    );
  }

  const controls = (
    <View className="-my-1.5">
      <SectionHeading
        title={t("stock.title")}
        detail={t("stock.total", {
          count: products.length,
          quantity: formatQuantity(products.length),
          value: formatMoney(computeStockValue(span.lines)),
        })}
        right={
          <IconButton
            icon={isSearching ? X : Search}
            label={isSearching ? t("stock.closeSearch") : t("stock.search")}
            onPress={() => setSearchText(isSearching ? null : "")}
          />
        }
      />
      {isSearching && <SearchField value={searchText} onChange={setSearchText} autoFocus />}
      <ChipRow scroll>
        {STOCK_FILTERS.map((value) => (
          <Chip
            key={value}
            label={t(`stock.filters.${value}`)}
            selected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </ChipRow>
    </View>
  );

  const emptyState = searchText ? (
    <EmptyState icon={Search} title={t("stock.noMatch")} description={t("stock.noMatchHint")} />
  ) : (
    <EmptyState
      title={t(`stock.empty.${filter}`)}
      description={filter === "soldOut" ? undefined : t("stock.emptyHint")}
    />
  );

  return (
    <CardList
      data={matchingProducts}
      keyExtractor={({ line }) => line.productId}
      renderItem={({ item }) => renderRow(item)}
      rowHeight={sizes.row}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      header={
        <>
          {!isSearching && header}
          {controls}
        </>
      }
      footer={!isSearching && footer}
      empty={emptyState}
      testID="stock-list"
    />
  );
}
