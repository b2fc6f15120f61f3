import { SECTIONS, type Section } from "@fournil/domain";
import { useState, type ReactElement } from "react";

import { QueryFallback } from "@/components/shell/QueryFallback";
import {
  CardList,
  ListRow,
  Notice,
  Screen,
  SectionHeading,
  SegmentedControl,
  Text,
} from "@/components/ui";
import { useProducts } from "@/hooks/api";

import { NoProductsState } from "../NoProductsState";
import { PrintActions, type PrintedContent } from "../PrintActions";
import { useReportFormatters } from "../useReportFormatters";
import { renderBlankSheet } from "./renderBlankSheet";

export function BlankSheetScreen(): ReactElement {
  const formatters = useReportFormatters();
  const { t, formatMoney } = formatters;
  const { products: allProducts, query } = useProducts();
  const [section, setSection] = useState<Section>("bakery");
  const products = allProducts.filter((product) => product.active && product.section === section);
  const hasProducts = products.length > 0;

  function renderContent(): PrintedContent {
    return {
      title: t("blankSheet.title"),
      subtitle: t(`common:sections.${section}`),
      body: renderBlankSheet(formatters, products),
    };
  }

  const header = (
    <>
      <Notice tone="neutral">{t("blankSheet.introduction")}</Notice>
      <SectionHeading
        title={t("blankSheet.productCount", { count: products.length })}
        detail={t("blankSheet.shelfOrder")}
      />
    </>
  );

  return (
    <Screen
      title={t("blankSheet.screenTitle")}
      back
      scroll={false}
      footer={hasProducts && <PrintActions renderContent={renderContent} />}
    >
      <SegmentedControl
        label={t("common:section")}
        options={SECTIONS.map((value) => ({ value, label: t(`common:sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      <CardList
        data={products}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            right={
              <Text tone="muted" tabular>
                {formatMoney(item.unitPrice)}
              </Text>
            }
          />
        )}
        header={hasProducts && header}
        empty={query.data ? <NoProductsState /> : <QueryFallback query={query} />}
      />
    </Screen>
  );
}
