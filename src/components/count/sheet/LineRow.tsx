import { memo, type ReactElement } from "react";
import { View, type ViewStyle } from "react-native";

import { joinClasses, Text } from "@/components/ui";
import { getSelectedButtonProps } from "@/components/ui/controls/getSelectedButtonProps";
import { useLineValue } from "@/hooks/count/useDraftValue";
import { getLineQty, getMovedQty } from "@/services/count/sheet";
import { recordSale } from "@/services/count/sheetActions";
import { sizes } from "@/theme";

import type { LineProps } from "./lineContent";
import { LineIcon } from "./LineIcon";
import { LineLabel } from "./LineLabel";
import { LineValue } from "./LineValue";
import { SheetButton } from "./SheetButton";

/** The width that "Sold one" leaves for the figure on its right, at 100% text size. */
const FIGURE_WIDTHS = { short: 50, long: 92 };
const MAX_SHORT_QTY = 999;
const SOLD_ONE_WIDTH = 46;

interface LineRowProps extends LineProps {
  index: number;
  height: number;
  fontScale: number;
  allowsSales: boolean;
}

/** Drawn over the row's own button, because one button cannot contain another. */
function SoldOneButton({
  sheet,
  product,
  t,
  style,
}: LineProps & { style: ViewStyle }): ReactElement {
  return (
    <SheetButton
      aria-label={t("line.soldOneOf", { product: product.name })}
      onPress={() => recordSale(sheet, product.id)}
      className="absolute inset-y-0 justify-center active:opacity-50"
      style={style}
    >
      <Text
        variant="micro"
        weight="semibold"
        tone="muted"
        align="center"
        className="overflow-hidden rounded-card bg-panel py-1"
      >
        {t("line.soldOne")}
      </Text>
    </SheetButton>
  );
}

export const LineRow = memo(function LineRow({
  index,
  height,
  fontScale,
  allowsSales,
  ...line
}: LineRowProps): ReactElement {
  const { sheet, product } = line;
  const { draft } = sheet;
  const isActive = useLineValue(draft, product.id, () => draft.state.cursorId === product.id);
  const sellableQty = useLineValue(draft, product.id, () => {
    const isBeingTyped = isActive && draft.isEditing;
    const canSell = allowsSales && !isBeingTyped && getMovedQty(sheet, product.id) === 0;
    return canSell ? (getLineQty(sheet, product.id) ?? 0) : 0;
  });
  const figureWidth = FIGURE_WIDTHS[sellableQty > MAX_SHORT_QTY ? "long" : "short"] * fontScale;
  const buttonWidth = SOLD_ONE_WIDTH * fontScale;

  return (
    <View
      className={joinClasses(
        "flex-row border-x border-b border-border",
        index === 0 && "rounded-t-card border-t",
        index === sheet.lines.length - 1 && "rounded-b-card",
      )}
      style={{ height }}
      testID="count-line"
    >
      {isActive && (
        <View className="absolute inset-0 rounded-card border-2 border-accent bg-accent-tint" />
      )}
      <SheetButton
        {...getSelectedButtonProps(isActive)}
        onPress={() => draft.moveCursor(product.id)}
        // Containment limits the layout after a digit to this line.
        className="absolute inset-0 flex-row items-center gap-2 px-gutter active:opacity-60 web:[contain:strict]"
      >
        <LineIcon {...line} />
        <LineLabel {...line} />
        <LineValue
          {...line}
          isActive={isActive}
          minWidth={sellableQty > 0 ? figureWidth + buttonWidth : 0}
        />
      </SheetButton>
      {sellableQty > 0 && (
        <SoldOneButton
          {...line}
          style={{ right: sizes.gutter + figureWidth, width: buttonWidth }}
        />
      )}
    </View>
  );
});
