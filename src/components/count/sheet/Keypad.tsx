import Delete from "lucide-react-native/icons/delete";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Icon, Text, useIsCompactLayout } from "@/components/ui";
import { useDraftValue } from "@/hooks/count/useDraftValue";
import { formatExpression, isOperator } from "@/services/count/expression";
import { isOnLastLine, type Sheet } from "@/services/count/sheet";

import { SheetButton } from "./SheetButton";
import type { SheetCommands } from "./useSheetCommands";

const KEY_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  ["*", "0", "+"],
] as const;
const OPERATOR_NAMES = { "*": "times", "+": "plus" } as const;
const KEYPAD_HEIGHTS = { compact: 206, regular: 242 };
const REGULAR_MIN_WINDOW_HEIGHT = 700;
/** Keys have a fixed size, so their labels follow the system's text size only this far. */
const MAX_FONT_SCALE = 1.3;

/** The key beside the digits: "soldOut" and "none" enter 0, and "skip" blanks the line. */
export type ZeroKey = "soldOut" | "none" | "skip";

export interface KeypadProps {
  sheet: Sheet;
  commands: SheetCommands;
  zeroKey: ZeroKey;
  finishLabel: string;
}

interface KeyProps {
  name: string;
  label?: string;
  onPress: () => void;
  children: ReactNode;
}

function Key({ name, label, onPress, children }: KeyProps): ReactElement {
  return (
    <SheetButton
      aria-label={label}
      onPress={onPress}
      className="flex-1 items-center justify-center rounded-card border border-border bg-white active:bg-accent-soft"
      testID={`count-key-${name}`}
    >
      {children}
    </SheetButton>
  );
}

function NextKey({ sheet, commands, finishLabel }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const textVariant = useIsCompactLayout() ? "label" : "body";
  const isLast = useDraftValue(sheet.draft, () => isOnLastLine(sheet));
  return (
    <SheetButton
      onPress={commands.pressNext}
      className="flex-1 items-center justify-center rounded-card bg-accent active:bg-accent-dark"
      testID="count-key-next"
    >
      <Text
        variant={textVariant}
        weight="semibold"
        tone="inverse"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {isLast ? finishLabel : t("next")}
      </Text>
    </SheetButton>
  );
}

export const Keypad = memo(function Keypad(props: KeypadProps): ReactElement {
  const { commands, zeroKey } = props;
  const { t } = useTranslation("count");
  const isCompact = useWindowDimensions().height < REGULAR_MIN_WINDOW_HEIGHT;

  return (
    <View
      className="select-none flex-row gap-[6px]"
      style={{ height: isCompact ? KEYPAD_HEIGHTS.compact : KEYPAD_HEIGHTS.regular }}
    >
      <View className="flex-1 gap-[6px]">
        {KEY_ROWS.map((keys) => (
          <View key={keys[0]} className="flex-1 flex-row gap-[6px]">
            {keys.map((key) => (
              <Key
                key={key}
                name={isOperator(key) ? OPERATOR_NAMES[key] : key}
                label={isOperator(key) ? t(`keys.${OPERATOR_NAMES[key]}`) : undefined}
                onPress={() => commands.pressKey(key)}
              >
                <Text variant="title" weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {formatExpression(key)}
                </Text>
              </Key>
            ))}
          </View>
        ))}
      </View>
      <View className="w-[29%] gap-[6px]">
        <View className="flex-1 gap-[6px]">
          <Key
            name="backspace"
            label={t("keys.backspace")}
            onPress={() => commands.pressKey("backspace")}
          >
            <Icon icon={Delete} size="lg" />
          </Key>
          <Key name="zero" onPress={() => commands.submitQty(zeroKey === "skip" ? null : 0)}>
            <Text variant="label" weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t(`keys.${zeroKey}`)}
            </Text>
          </Key>
        </View>
        <NextKey {...props} />
      </View>
    </View>
  );
});
