import {
  computeStock,
  createSearchMatcher,
  getAvailableQty,
  type StockLine,
  type Timeline,
} from "@fournil/domain";
import Store from "lucide-react-native/icons/store";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QuantityRow } from "@/components/movements/QuantityRow";
import { UnassignedNotice } from "@/components/movements/UnassignedNotice";
import { useProductLabels } from "@/components/movements/useProductLabels";
import { CardList, EmptyState, SearchField, SectionHeading } from "@/components/ui";
import { useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

import { DutyCard } from "./DutyCard";

function StockRow({ line }: { line: StockLine }): ReactElement {
  const { t } = useTranslation("clerk");
  const { formatQuantity } = useFormat();
  const count = line.unassignedQty;
  return (
    <QuantityRow
      line={{ productId: line.productId, qty: getAvailableQty(line) }}
      detail={
        count > 0 ? t("shelves.unassignedQty", { count, qty: formatQuantity(count) }) : undefined
      }
      testID="stock-row"
    />
  );
}

export function StockList({ timeline }: { timeline: Timeline }): ReactElement {
  const { t } = useTranslation("clerk");
  const { getStaffName } = useShop();
  const { getProductName } = useProductLabels();
  const [searchText, setSearchText] = useState("");
  const { section, sellerId, lines } = useMemo(() => computeStock(timeline), [timeline]);
  const stockedLines = lines.filter((line) => getAvailableQty(line) !== 0);
  const matchesSearch = createSearchMatcher(searchText);
  const hasStock = stockedLines.length > 0;

  return (
    <CardList
      data={stockedLines.filter(({ productId }) => matchesSearch(getProductName(productId)))}
      keyExtractor={({ productId }) => productId}
      renderItem={({ item }) => <StockRow line={item} />}
      header={
        <>
          <DutyCard timeline={timeline} />
          <UnassignedNotice section={section} />
          <SectionHeading
            title={
              sellerId
                ? t("shelves.heldBy", { name: getStaffName(sellerId) })
                : t("shelves.onShelf")
            }
            detail={t("productCount", { count: stockedLines.length })}
          />
          {hasStock && <SearchField value={searchText} onChange={setSearchText} />}
        </>
      }
      empty={
        hasStock ? (
          <EmptyState title={t("noMatch")} />
        ) : (
          <EmptyState
            icon={Store}
            title={t("shelves.empty")}
            description={t("shelves.emptyHint")}
          />
        )
      }
    />
  );
}
