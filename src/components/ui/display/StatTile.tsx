import type { ReactElement } from "react";

import { OptionalPressable } from "../controls/OptionalPressable";
import { joinClasses } from "../joinClasses";
import { Figure } from "../text/Figure";
import { Text } from "../text/Text";
import { TINT_CLASSES, type Tone } from "../tones";

interface StatTileProps {
  label: string;
  /** The number, already formatted. */
  value: string;
  /** A line under the number, such as its currency. */
  caption?: string;
  tone?: Tone;
  onPress?: () => void;
  testID?: string;
}

/** A labelled figure. Tiles share the width of a `flex-row` parent equally. */
export function StatTile({
  label,
  value,
  caption,
  tone = "neutral",
  onPress,
  testID,
}: StatTileProps): ReactElement {
  return (
    <OptionalPressable
      onPress={onPress}
      className={joinClasses("flex-1 rounded-card px-3 py-2.5", TINT_CLASSES[tone])}
      testID={testID}
    >
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
      <Figure value={value} tone={tone} />
      {caption ? (
        <Text variant="micro" tone={tone}>
          {caption}
        </Text>
      ) : null}
    </OptionalPressable>
  );
}
