import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../text/Text";
import type { TextTone } from "../tones";

interface KeyValueRowProps {
  label: string;
  value: string;
  tone?: TextTone;
  /** Sets both sides in bold, for a total. */
  strong?: boolean;
  testID?: string;
}

export function KeyValueRow({
  label,
  value,
  tone,
  strong,
  testID,
}: KeyValueRowProps): ReactElement {
  return (
    <View className="flex-row items-start gap-3 py-1" testID={testID}>
      <Text tone={tone} weight={strong ? "bold" : "medium"} className="flex-1">
        {label}
      </Text>
      <Text
        tone={tone}
        weight={strong ? "bold" : "semibold"}
        align="right"
        tabular
        className="max-w-[65%]"
      >
        {value}
      </Text>
    </View>
  );
}
