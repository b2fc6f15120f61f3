import type { ReactElement } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { joinClasses } from "../joinClasses";
import type { Option } from "../option";
import { Text, type TextVariant } from "../text/Text";

const LABEL_MIN_SEGMENT_WIDTH = 100;
const CAPTION_MIN_SEGMENT_WIDTH = 88;

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

function getTextVariant(segmentWidth: number): TextVariant {
  if (segmentWidth >= LABEL_MIN_SEGMENT_WIDTH) return "label";
  return segmentWidth >= CAPTION_MIN_SEGMENT_WIDTH ? "caption" : "micro";
}

/** A radio group. Segments wrap onto a second line instead of truncating their labels. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const textVariant = getTextVariant(width / fontScale / options.length);

  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-card bg-panel">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            // The border insets the fill while the touch target keeps its full height.
            className={joinClasses(
              "min-h-touch grow items-center justify-center rounded-card border-2 border-panel px-0.5 active:opacity-70",
              options.length <= 3 ? "min-w-[28%]" : "min-w-touch",
              isSelected && "bg-accent",
            )}
          >
            <Text variant={textVariant} weight="semibold" tone={isSelected ? "inverse" : "muted"}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
