import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joinClasses, Notice, RowGroup, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";

import { useLimitsText } from "./useLimitsText";

export function ImportInstructions(): ReactElement {
  const { t } = useTranslation(["products", "common"]);
  const { currencyLabel, formatAmount } = useFormat();
  const limitsText = useLimitsText();
  const exampleRows = [
    [t("name"), t("import.priceHeader"), t("common:section")],
    ["Baguette", formatAmount(150), t("common:sections.bakery")],
    ["Croissant", formatAmount(450), t("common:sections.pastry")],
  ];

  return (
    <>
      <Text>{t("import.instructions", { currency: currencyLabel })}</Text>
      <RowGroup>
        {exampleRows.map((cells, rowIndex) => (
          <View
            key={rowIndex}
            className={joinClasses("flex-row gap-2 px-3 py-2.5", rowIndex === 0 && "bg-panel")}
          >
            {cells.map((cell, columnIndex) => (
              <Text
                key={cell}
                variant="label"
                weight={rowIndex === 0 ? "bold" : "medium"}
                className={columnIndex === 1 ? "w-1/6" : "flex-1"}
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </RowGroup>
      <Text variant="label" tone="muted">
        {t("import.headersHint")} {limitsText}
      </Text>
      <Notice>{t("import.previewHint")}</Notice>
    </>
  );
}
