import { SECTIONS, type Product, type Section } from "@fournil/domain";
import { router } from "expo-router";
import Croissant from "lucide-react-native/icons/croissant";
import FileUp from "lucide-react-native/icons/file-up";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NEW_RECORD_ID } from "@/components/admin/editor";
import type { SelectableListProps } from "@/components/admin/ListWithEditor";
import { useSectionOptions } from "@/components/admin/useSectionOptions";
import { QueryFallback } from "@/components/shell/QueryFallback";
import {
  Button,
  CardList,
  Chip,
  ChipRow,
  EmptyState,
  Screen,
  SearchField,
  SegmentedControl,
} from "@/components/ui";
import { useProducts } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

import { ProductRow } from "./ProductRow";
import { useProductSearch } from "./useProductSearch";

/** Active products first, then by section. The sort is stable, so shelf order is preserved. */
function compareProducts(left: Product, right: Product): number {
  if (left.active !== right.active) return left.active ? -1 : 1;
  return SECTIONS.indexOf(left.section) - SECTIONS.indexOf(right.section);
}

function openImport(): void {
  router.push("/admin/import");
}

export function ProductList({ selectedId, onSelect }: SelectableListProps): ReactElement {
  const { t } = useTranslation(["products", "common"]);
  const { formatMoney } = useFormat();
  const sectionOptions = useSectionOptions();
  const { products, query } = useProducts();
  const [section, setSection] = useState<Section | "all">("all");
  const [searchText, setSearchText] = useState("");
  const sectionProducts = useMemo(
    () =>
      products
        .filter((product) => section === "all" || product.section === section)
        .sort(compareProducts),
    [products, section],
  );
  const matchingProducts = useProductSearch(sectionProducts, searchText);
  const addProduct = (): void => onSelect(NEW_RECORD_ID);

  if (!query.data) {
    return (
      <Screen title={t("title")}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  if (products.length === 0) {
    return (
      <Screen title={t("title")}>
        <EmptyState
          icon={Croissant}
          tone="accent"
          title={t("empty.title")}
          description={t("empty.hint")}
          action={{ label: t("add"), icon: Plus, onPress: addProduct }}
        >
          <Button variant="outline" icon={FileUp} label={t("import.title")} onPress={openImport} />
        </EmptyState>
      </Screen>
    );
  }

  const header = (
    <>
      <SegmentedControl<Section | "all">
        label={t("common:section")}
        options={[{ value: "all", label: t("common:all") }, ...sectionOptions]}
        value={section}
        onChange={setSection}
      />
      <ChipRow>
        <Chip
          icon={ListOrdered}
          label={t("order.title")}
          onPress={() => router.push({ pathname: "/admin/shelf-order", params: { section } })}
        />
        <Chip icon={FileUp} label={t("import.shortTitle")} onPress={openImport} />
      </ChipRow>
    </>
  );

  return (
    <Screen
      title={t("title")}
      subtitle={t("activeCount", { count: sectionProducts.filter(({ active }) => active).length })}
      right={
        <Button
          size="sm"
          icon={Plus}
          label={t("common:add")}
          accessibilityLabel={t("add")}
          onPress={addProduct}
        />
      }
      scroll={false}
    >
      <SearchField label={t("search")} value={searchText} onChange={setSearchText} />
      <CardList
        data={matchingProducts}
        keyExtractor={({ id }) => id}
        renderItem={({ item: product }) => (
          <ProductRow
            product={product}
            priceText={formatMoney(product.unitPrice)}
            selected={product.id === selectedId || undefined}
            onPress={() => onSelect(product.id)}
          />
        )}
        header={header}
        empty={
          <EmptyState icon={Search} title={t("noMatch.title")} description={t("noMatch.hint")} />
        }
        testID="product-list"
      />
    </Screen>
  );
}
