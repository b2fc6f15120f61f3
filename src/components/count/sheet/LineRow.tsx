import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { joinClasses, Text } from "@/components/ui";
import { getSelectedButtonProps } from "@/components/ui/controls/getSelectedButtonProps";
import { useDraftValue, useLineValue } from "@/hooks/count/useDraftValue";
import { getLineQty, getMovedQty } from "@/services/count/sheet";
import { recordSale } from "@/services/count/sheetActions";

import type { LineProps } from "./lineContent";
import { LineIcon } from "./LineIcon";
import { LineLabel } from "./LineLabel";
import { LineValue } from "./LineValue";

interface LineRowProps extends LineProps {
  index: number;
  height: number;
  allowsSales: boolean;
}

function SoldOneButton({ sheet, product, t }: LineProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={t("line.soldOneOf", { product: product.name })}
      onPress={() => recordSale(sheet, product.id)}
      className="-ml-2 min-w-touch justify-center pr-1.5 active:opacity-50"
    >
      <Text
        variant="micro"
        weight="semibold"
        tone="muted"
        align="center"
        className="overflow-hidden rounded-card bg-panel px-1.5 py-1"
      >
        {t("line.soldOne")}
      </Text>
    </Pressable>
  );
}

export const LineRow = memo(function LineRow({
  index,
  height,
  allowsSales,
  ...line
}: LineRowProps): ReactElement {
  const { sheet, product } = line;
  const { draft } = sheet;
  const isActive = useDraftValue(draft, () => draft.state.cursorId === product.id);
  const canSell = useLineValue(
    draft,
    product.id,
    () =>
      allowsSales &&
      !isActive &&
      getMovedQty(sheet, product.id) === 0 &&
      (getLineQty(sheet, product.id) ?? 0) > 0,
  );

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
      <Pressable
        role="button"
        {...getSelectedButtonProps(isActive)}
        onPress={() => draft.moveCursor(product.id)}
        className="flex-1 flex-row items-center gap-2.5 px-3 active:opacity-60"
      >
        <LineIcon {...line} />
        <LineLabel {...line} />
        <LineValue {...line} isActive={isActive} />
      </Pressable>
      {canSell && <SoldOneButton {...line} />}
    </View>
  );
});
