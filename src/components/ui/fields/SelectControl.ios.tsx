import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactElement } from "react";
import { Keyboard, Pressable, StyleSheet } from "react-native";

import { colors, fontFamilies, typeScale } from "@/theme";

import { Icon } from "../display/Icon";
import { Text } from "../text/Text";
import { OptionPicker, type OptionPickerProps } from "./OptionPicker";

const styles = StyleSheet.create({
  item: {
    color: colors.ink,
    fontFamily: fontFamilies.medium,
    fontSize: typeScale.heading.fontSize,
  },
});

/** On iOS the picker is an always-open wheel, so a button expands and collapses it. */
export function SelectControl<Value extends string>(props: OptionPickerProps<Value>): ReactElement {
  const { label, options, value, placeholder, disabled } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={selectedLabel ?? placeholder}
        aria-expanded={isExpanded}
        disabled={disabled}
        onPress={toggleWheel}
        className="min-h-control flex-row items-center gap-2 px-3.5 active:opacity-70"
      >
        <Text tone={selectedLabel ? "ink" : "muted"} className="flex-1">
          {selectedLabel ?? placeholder}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Pressable>
      {isExpanded && <OptionPicker {...props} itemStyle={styles.item} />}
    </>
  );
}
