import type { ReactElement } from "react";
import { View } from "react-native";

import { joinClasses } from "../joinClasses";
import { Text } from "../text/Text";
import { TINT_CLASSES, type Tone } from "../tones";
import { Icon, type IconComponent } from "./Icon";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Layout classes only. Pass `self-start` inside a column. */
  className?: string;
  testID?: string;
}

export function Badge({
  label,
  tone = "neutral",
  icon,
  className,
  testID,
}: BadgeProps): ReactElement {
  return (
    <View
      className={joinClasses(
        "shrink flex-row items-center gap-1 rounded-2xl px-2.5 py-1",
        TINT_CLASSES[tone],
        className,
      )}
      testID={testID}
    >
      {icon && <Icon icon={icon} size="xs" tone={tone} />}
      <Text variant="caption" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
