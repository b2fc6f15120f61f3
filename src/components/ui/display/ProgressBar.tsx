import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../text/Text";

interface ProgressBarProps {
  value: number;
  max: number;
  /** Shown after the bar and used as its accessible name, such as "3 of 6". */
  label: string;
}

export function ProgressBar({ value, max, label }: ProgressBarProps): ReactElement {
  const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className="flex-row items-center gap-2.5"
    >
      <View className="h-1.5 flex-1 rounded-full bg-border">
        <View className="h-1.5 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="label" weight="semibold" tone="muted" tabular>
        {label}
      </Text>
    </View>
  );
}
