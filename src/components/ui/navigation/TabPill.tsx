import type { ReactElement } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes } from "@/theme";

import { IconButton } from "../controls/IconButton";
import { Icon } from "../display/Icon";
import { joinClasses } from "../joinClasses";
import { Text } from "../text/Text";
import type { TabItem, TabListProps } from "./tabs";

const PILL_PADDING = 6;
const ACTION_WIDTH_WITH_GAP = sizes.tabs + 8;
const ICON_WIDTH_WITH_PADDING = 48;
const AVERAGE_CHARACTER_WIDTH = 9;

interface PillTabProps {
  tab: TabItem;
  isActive: boolean;
  /** The width left for the active tab when every other tab is at its minimum. */
  maxActiveWidth: number;
  onPress: () => void;
}

function PillTab({ tab, isActive, maxActiveWidth, onPress }: PillTabProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const labelWidth = tab.label.length * AVERAGE_CHARACTER_WIDTH * fontScale;
  const isLabelOnly = isActive && labelWidth + ICON_WIDTH_WITH_PADDING > maxActiveWidth;

  return (
    <Pressable
      role="tab"
      aria-label={tab.label}
      aria-selected={isActive}
      onPress={onPress}
      className={joinClasses(
        "min-w-touch grow flex-row items-center justify-center gap-2 rounded-full active:opacity-70",
        isLabelOnly ? "px-1" : "px-2.5",
        isActive && "shrink bg-white",
      )}
    >
      {!isLabelOnly && <Icon icon={tab.icon} tone={isActive ? "ink" : "inverse"} />}
      {isActive && (
        <Text
          variant={isLabelOnly ? "caption" : "label"}
          weight="semibold"
          align="center"
          numberOfLines={tab.label.includes(" ") ? 2 : 1}
          adjustsFontSizeToFit
          className="shrink"
        >
          {tab.label}
        </Text>
      )}
    </Pressable>
  );
}

/** The bottom tab bar. It takes its own height in the layout, so it never covers a screen. */
export function TabPill({ tabs, activeName, onSelect, action }: TabListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const pillWidth = width - 2 * sizes.gutter - (action ? ACTION_WIDTH_WITH_GAP : 0);
  const maxActiveWidth = pillWidth - 2 * PILL_PADDING - (tabs.length - 1) * sizes.touch;

  return (
    <View
      className="bg-white px-gutter pt-1.5"
      style={{ paddingBottom: insets.bottom + sizes.gutter }}
    >
      <View className="w-full max-w-lg flex-row gap-2 self-center">
        <View
          role="tablist"
          className="h-tabs flex-1 flex-row rounded-full bg-ink"
          style={{ padding: PILL_PADDING }}
        >
          {tabs.map((tab) => (
            <PillTab
              key={tab.name}
              tab={tab}
              isActive={tab.name === activeName}
              maxActiveWidth={maxActiveWidth}
              onPress={() => onSelect(tab.name)}
            />
          ))}
        </View>
        {action && <IconButton {...action} variant="primary" size="lg" />}
      </View>
    </View>
  );
}
