import { LIMITS, normalizeText, type PriceListProblem, type ProductFields } from "@fournil/domain";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProductRow } from "@/components/products/ProductRow";
import { CardList, ListRow, Notice, SegmentedControl } from "@/components/ui";
import { useProducts } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

import type { PreviewProps } from "./ColumnFields";
import { ImportOptions } from "./ImportOptions";

const TABS = ["products", "problems", "duplicates"] as const;

type Tab = (typeof TABS)[number];
type PreviewItem = ProductFields | PriceListProblem;

function isDuplicate({ code }: PriceListProblem): boolean {
  return code === "product_exists" || code === "repeated_row";
}

function getNameKey({ section, name }: ProductFields): string {
  return `${section}:${normalizeText(name)}`;
}

export function ImportPreview(props: PreviewProps): ReactElement {
  const { products, problems } = props.preview;
  const { t } = useTranslation("products");
  const { formatMoney, formatQuantity } = useFormat();
  const existingProducts = useProducts().products;
  const existingNameKeys = useMemo(
    () => new Set(existingProducts.map(getNameKey)),
    [existingProducts],
  );
  const [selectedTab, setSelectedTab] = useState<Tab>("products");
  const itemsByTab: Record<Tab, PreviewItem[]> = {
    products,
    problems: problems.filter(
      (problem) => !isDuplicate(problem) && problem.code !== "columns_unknown",
    ),
    duplicates: problems.filter(isDuplicate),
  };
  const nonEmptyTabs = TABS.filter((tab) => itemsByTab[tab].length > 0);
  const activeTab = nonEmptyTabs.includes(selectedTab) ? selectedTab : nonEmptyTabs[0];
  const problemCount = itemsByTab.problems.length;

  function renderItem({ item }: { item: PreviewItem }): ReactElement {
    if ("unitPrice" in item) {
      const warning = existingNameKeys.has(getNameKey(item)) ? t("import.otherPrice") : undefined;
      return (
        <ProductRow product={item} priceText={formatMoney(item.unitPrice)} warning={warning} />
      );
    }
    const description = t(`import.problems.${item.code}`, {
      value: item.value,
      maxLength: formatQuantity(LIMITS.nameLength),
      maxPrice: formatMoney(LIMITS.unitPrice),
    });
    return (
      <ListRow
        title={t("import.row", { number: String(item.row) })}
        subtitle={description}
        testID="import-problem"
      />
    );
  }

  const header = (
    <>
      <ImportOptions {...props} />
      {problemCount > 0 && (
        <Notice
          tone="warning"
          onPress={activeTab === "problems" ? undefined : () => setSelectedTab("problems")}
        >
          {t("import.problemCount", { count: problemCount })}
        </Notice>
      )}
      {activeTab && (
        <SegmentedControl
          label={t("import.rows")}
          options={nonEmptyTabs.map((value) => ({
            value,
            label: t(`import.tabs.${value}`, { count: itemsByTab[value].length }),
          }))}
          value={activeTab}
          onChange={setSelectedTab}
        />
      )}
    </>
  );

  return (
    <CardList
      data={activeTab ? itemsByTab[activeTab] : []}
      keyExtractor={(_item, index) => `${activeTab}:${index}`}
      renderItem={renderItem}
      header={header}
      testID="import-preview"
    />
  );
}
