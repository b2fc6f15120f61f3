import type { SessionLine } from "@fournil/domain";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useProductLabels } from "@/components/movements/useProductLabels";
import { joinClasses, Text } from "@/components/ui";
import { OptionalPressable } from "@/components/ui/controls/OptionalPressable";
import { useFormat } from "@/hooks/useFormat";

import { listLinePrices } from "./listLinePrices";

const COLUMNS = ["incoming", "assigned", "returned", "stock", "sold", "expected"] as const;
type Column = (typeof COLUMNS)[number];

/** A line with a larger quantity is written as labelled text, because its columns would touch. */
const MAX_COLUMN_QTY = 9_999;

// Where the name and the figures do not fit on one line, the figures wrap below the name.
const ROW_CLASSES = "flex-row flex-wrap items-center px-2.5";
const NAME_CLASSES = "shrink grow basis-44";
const FIGURES_CLASSES = "shrink grow basis-72 flex-row flex-wrap";
const COLUMN_CLASSES: Record<Column, string> = {
  incoming: "min-w-[14%]",
  assigned: "min-w-[14%] pl-1",
  returned: "min-w-[16%] pl-1",
  stock: "min-w-[14%] pl-1",
  sold: "min-w-[16%] pl-1",
  expected: "grow pl-1",
};

/** `isCounted` is true once the session has an outgoing count. */
function getHeadingKey(column: Column, isCounted: boolean): Column | "outgoing" {
  return column === "stock" && isCounted ? "outgoing" : column;
}

export function LineColumnHeadings({ isCounted }: { isCounted: boolean }): ReactElement {
  const { t } = useTranslation("review");
  return (
    <View className={joinClasses(ROW_CLASSES, "bg-panel py-1")} aria-hidden>
      <View className={NAME_CLASSES} />
      <View className={FIGURES_CLASSES}>
        {COLUMNS.map((column) => (
          <Text
            key={column}
            variant="micro"
            tone="muted"
            align="right"
            className={COLUMN_CLASSES[column]}
          >
            {t(`counts.columns.${getHeadingKey(column, isCounted)}`)}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface LineRowProps {
  line: SessionLine;
  onPress?: (line: SessionLine) => void;
}

export const LineRow = memo(function LineRow({ line, onPress }: LineRowProps): ReactElement {
  const { t } = useTranslation("review");
  const { formatAmount, formatMoney, formatQuantity } = useFormat();
  const name = useProductLabels().getProductName(line.productId);
  const prices = listLinePrices(line).map(formatMoney).join(" / ");
  const { signedIncoming, signedOutgoing } = line;

  const fitsColumns = COLUMNS.every(
    (column) => column === "expected" || Math.abs(line[column]) <= MAX_COLUMN_QTY,
  );
  // Quantities are not grouped: French groups with a space, which would read as a column gap.
  const formatCell = (column: Column): string =>
    column === "expected" ? formatAmount(line.expected) : String(line[column]);
  const remarks = [
    line.countError && t("counts.countError"),
    line.awaitsQuickCount && t("counts.noQuickCount"),
    signedIncoming !== line.incoming &&
      t("counts.signedIncoming", { qty: formatQuantity(signedIncoming) }),
    signedOutgoing !== null &&
      signedOutgoing !== line.stock &&
      t("counts.signedOutgoing", { qty: formatQuantity(signedOutgoing) }),
  ].filter(Boolean);
  const labelledCells = COLUMNS.map(
    (column) =>
      `${t(`counts.columns.${getHeadingKey(column, signedOutgoing !== null)}`)} ${formatCell(column)}`,
  );

  return (
    <OptionalPressable
      role={onPress ? "button" : "group"}
      accessible
      aria-label={[name, prices, ...labelledCells, ...remarks].join(", ")}
      onPress={onPress && (() => onPress(line))}
      className="min-h-touch justify-center py-1.5"
      testID="line-row"
    >
      <View className={ROW_CLASSES}>
        <Text variant="label" weight="semibold" className={NAME_CLASSES}>
          {name}{" "}
          <Text variant="micro" tone="muted">
            {prices}
          </Text>
        </Text>
        <View className={FIGURES_CLASSES}>
          {!fitsColumns && <Text variant="label">{labelledCells.join(" · ")}</Text>}
          {fitsColumns &&
            COLUMNS.map((column) => (
              <Text
                key={column}
                variant="label"
                weight={column === "sold" || column === "expected" ? "bold" : "medium"}
                align="right"
                tabular
                className={COLUMN_CLASSES[column]}
              >
                {formatCell(column)}
              </Text>
            ))}
        </View>
      </View>
      {remarks.length > 0 && (
        <Text variant="caption" tone="warning" className="px-2.5">
          {remarks.join(" · ")}
        </Text>
      )}
    </OptionalPressable>
  );
});
