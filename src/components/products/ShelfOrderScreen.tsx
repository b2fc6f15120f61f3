import { SECTIONS, type Section } from "@fournil/domain";
import { useLocalSearchParams } from "expo-router";
import ArrowDownAZ from "lucide-react-native/icons/arrow-down-a-z";
import ArrowDownWideNarrow from "lucide-react-native/icons/arrow-down-wide-narrow";
import Search from "lucide-react-native/icons/search";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SaveButton } from "@/components/admin/SaveButton";
import { useSectionOptions } from "@/components/admin/useSectionOptions";
import { QueryFallback } from "@/components/shell/QueryFallback";
import {
  CardList,
  Chip,
  ChipRow,
  DiscardGuard,
  EmptyState,
  IconButton,
  navigateBack,
  Screen,
  SearchField,
  SegmentedControl,
  showToast,
  Text,
} from "@/components/ui";
import { useApiMutation, useProducts } from "@/hooks/api";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormat } from "@/hooks/useFormat";

import { SelectionActions } from "./SelectionActions";
import { listSortedIds, type MoveTarget, type SortKey } from "./shelfOrder";
import { ShelfOrderRow } from "./ShelfOrderRow";
import { useProductSearch } from "./useProductSearch";
import { useShelfOrderDraft } from "./useShelfOrderDraft";

/** Products are selected in sequence and moved together, so a whole shelf takes one press each. */
export function ShelfOrderScreen(): ReactElement {
  const { t } = useTranslation(["products", "common", "settings"]);
  const params = useLocalSearchParams<{ section?: string }>();
  const { formatMoney } = useFormat();
  const getErrorMessage = useErrorMessage();
  const sectionOptions = useSectionOptions();
  const { products, query } = useProducts();
  const reorderProducts = useApiMutation("reorderProducts");
  const { orderedProducts, isDirty, moveProducts, undoMove, clearDraft } =
    useShelfOrderDraft(products);
  const [section, setSection] = useState(
    SECTIONS.find((value) => value === params.section) ?? products[0]?.section ?? SECTIONS[0],
  );
  const [searchText, setSearchText] = useState("");
  const [selections, setSelections] = useState<Record<Section, string[]>>({
    bakery: [],
    pastry: [],
  });
  const selectedIds = selections[section];
  const sectionProducts = useMemo(
    () => orderedProducts.filter((product) => product.active && product.section === section),
    [orderedProducts, section],
  );
  const matchingProducts = useProductSearch(sectionProducts, searchText);
  const hasSelection = selectedIds.length > 0;

  function setSelectedIds(productIds: string[]): void {
    setSelections({ ...selections, [section]: productIds });
  }

  function toggleSelection(productId: string): void {
    const otherIds = selectedIds.filter((id) => id !== productId);
    setSelectedIds(selectedIds.includes(productId) ? otherIds : [...otherIds, productId]);
  }

  function moveSelection(target: MoveTarget): void {
    moveProducts(selectedIds, target);
    setSelectedIds([]);
    setSearchText("");
  }

  function sortSection(sortKey: SortKey): void {
    moveProducts(listSortedIds(sectionProducts, sortKey), "start");
  }

  function saveOrder(): void {
    const productIds = SECTIONS.flatMap((value) =>
      orderedProducts.filter((product) => product.section === value),
    ).map(({ id }) => id);
    reorderProducts.mutate(
      { body: { productIds } },
      {
        onSuccess: () => {
          clearDraft();
          showToast(t("order.saved"));
          navigateBack();
        },
        onError: (error) => showToast(getErrorMessage(error), "error"),
      },
    );
  }

  const header = (
    <>
      <SegmentedControl
        label={t("common:section")}
        options={sectionOptions}
        value={section}
        onChange={setSection}
      />
      <Text variant="label" tone="muted">
        {t("order.instructions")}
      </Text>
      <ChipRow>
        <Chip
          icon={ArrowDownAZ}
          label={t("order.sortByName")}
          onPress={() => sortSection("name")}
        />
        <Chip
          icon={ArrowDownWideNarrow}
          label={t("order.sortByPrice")}
          onPress={() => sortSection("price")}
        />
      </ChipRow>
    </>
  );

  const footer = hasSelection ? (
    <SelectionActions
      selectedCount={selectedIds.length}
      onMove={moveSelection}
      onClear={() => setSelectedIds([])}
    />
  ) : (
    <SaveButton
      loading={reorderProducts.isPending}
      disabledReason={isDirty ? undefined : t("settings:unchanged")}
      onPress={saveOrder}
    />
  );

  return (
    <Screen
      title={t("order.title")}
      subtitle={t("order.subtitle")}
      back
      right={isDirty && <IconButton icon={Undo2} label={t("order.undo")} onPress={undoMove} />}
      footer={footer}
      scroll={false}
    >
      <SearchField label={t("search")} value={searchText} onChange={setSearchText} />
      <CardList
        data={matchingProducts}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, name, unitPrice } }) => (
          <ShelfOrderRow
            name={name}
            priceText={formatMoney(unitPrice)}
            selectionIndex={selectedIds.indexOf(id)}
            hasSelection={hasSelection}
            onToggle={() => toggleSelection(id)}
            onInsertBefore={() => moveSelection({ beforeId: id })}
          />
        )}
        header={header}
        empty={
          query.data ? (
            <EmptyState icon={Search} title={t("noMatch.title")} description={t("noMatch.hint")} />
          ) : (
            <QueryFallback query={query} />
          )
        }
        testID="shelf-order-list"
      />
      <DiscardGuard dirty={isDirty || SECTIONS.some((value) => selections[value].length > 0)} />
    </Screen>
  );
}
