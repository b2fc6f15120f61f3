import {
  PRICE_LIST_COLUMNS,
  type PriceListColumn,
  type PriceListOptions,
  type PriceListPreview,
} from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joinClasses, SelectField, useIsWideLayout } from "@/components/ui";

const NO_COLUMN = "none";

export interface PreviewProps {
  preview: PriceListPreview;
  options: PriceListOptions;
  onOptionsChange: (options: PriceListOptions) => void;
}

export function ColumnFields({ preview, options, onOptionsChange }: PreviewProps): ReactElement {
  const { t } = useTranslation("products");
  const isWide = useIsWideLayout();
  const columnOptions = preview.columns.map(({ index, header, sample }) => {
    const title = header || t("import.columnNumber", { number: String(index + 1) });
    return { value: String(index), label: sample ? `${title} (${sample})` : title };
  });
  const optionalColumnOptions = [
    { value: NO_COLUMN, label: t("import.noColumn") },
    ...columnOptions,
  ];

  function renderField(column: PriceListColumn): ReactElement {
    const isOptional = column === "sectionColumn";
    const selectedValue = options[column] ?? preview[column] ?? (isOptional ? NO_COLUMN : null);
    return (
      <SelectField
        key={column}
        label={t(`import.columns.${column}`)}
        options={isOptional ? optionalColumnOptions : columnOptions}
        value={selectedValue === null ? null : String(selectedValue)}
        onChange={(value) =>
          onOptionsChange({ ...options, [column]: value === NO_COLUMN ? value : Number(value) })
        }
        className={isWide ? "flex-1" : undefined}
      />
    );
  }

  return (
    <View className={joinClasses("gap-2.5", isWide && "flex-row")}>
      {PRICE_LIST_COLUMNS.map(renderField)}
    </View>
  );
}
