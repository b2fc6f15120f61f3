import { createSearchMatcher, type Product } from "@fournil/domain";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CardList, EmptyState, ListRow, ScreenHeader, SearchField, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { getLineQty, type Sheet } from "@/services/count/sheet";
import { sizes } from "@/theme";

interface ProductSearchProps {
  sheet: Sheet;
  onSelect: (product: Product) => void;
  onClose: () => void;
}

/** Finds a line to jump to, among the folded products too. */
export function ProductSearch({ sheet, onSelect, onClose }: ProductSearchProps): ReactElement {
  const { t } = useTranslation("count");
  const { formatMoney, formatQuantity } = useFormat();
  const [query, setQuery] = useState("");
  useHardwareBack(onClose);
  const matchesQuery = createSearchMatcher(query);
  const results = [...sheet.products, ...sheet.foldedProducts].filter(({ name, unitPrice }) =>
    matchesQuery(`${name} ${unitPrice}`),
  );

  function renderResult({ item: product }: { item: Product }): ReactElement {
    const qty = getLineQty(sheet, product.id);
    return (
      <ListRow
        title={product.name}
        subtitle={formatMoney(product.unitPrice)}
        numberOfLines={1}
        right={qty !== null && <Text variant="title">{formatQuantity(qty)}</Text>}
        onPress={() => onSelect(product)}
        testID="count-search-result"
      />
    );
  }

  return (
    <>
      <ScreenHeader title={t("search.open")} onBack={onClose} />
      <View className="flex-1 gap-2.5 px-gutter">
        <SearchField
          label={t("search.label")}
          value={query}
          onChange={setQuery}
          onSubmitEditing={() => results[0] && onSelect(results[0])}
          autoFocus
        />
        <CardList
          data={results}
          renderItem={renderResult}
          keyExtractor={({ id }) => id}
          rowHeight={sizes.row}
          empty={
            <EmptyState
              icon={SearchX}
              title={t("search.emptyTitle")}
              description={t("search.emptyDescription")}
            />
          }
        />
      </View>
    </>
  );
}
