import type { ReactElement, ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { Icon, type IconComponent } from "../display/Icon";
import { joinClasses } from "../joinClasses";
import { Text } from "../text/Text";
import { TINT_CLASSES, type Tone } from "../tones";
import { getSelectedButtonProps } from "./getSelectedButtonProps";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave undefined for a chip that is an action and not a filter. */
  selected?: boolean;
  icon?: IconComponent;
  tone?: Tone;
  accessibilityLabel?: string;
  testID?: string;
}

/** A small pill inside a 44 px touch target. */
export function Chip({
  label,
  onPress,
  selected,
  icon,
  tone = "neutral",
  accessibilityLabel,
  testID,
}: ChipProps): ReactElement {
  const currentTone = selected ? "accent" : tone;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      {...getSelectedButtonProps(selected)}
      onPress={() => onPress()}
      className="min-h-touch min-w-touch max-w-full justify-center active:opacity-60"
      testID={testID}
    >
      <View
        className={joinClasses(
          "flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1.5",
          TINT_CLASSES[currentTone],
          selected ? "border-accent" : "border-transparent",
        )}
      >
        {icon && <Icon icon={icon} size="xs" tone={currentTone} />}
        <Text
          variant="label"
          weight="semibold"
          tone={currentTone}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Scrolls horizontally on one line instead of wrapping. */
  scroll?: boolean;
}

export function ChipRow({ children, scroll = false }: ChipRowProps): ReactElement {
  if (!scroll) return <View className="flex-row flex-wrap items-center gap-x-2">{children}</View>;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2"
      >
        {children}
      </ScrollView>
    </View>
  );
}
