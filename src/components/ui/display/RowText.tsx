import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../text/Text";
import type { TextTone } from "../tones";

export interface RowTextProps {
  title: string;
  subtitle?: ReactNode;
  subtitleTone?: TextTone;
  /** Strikes the title out, for a reversed or replaced entry. */
  strikethrough?: boolean;
  /** Line limit of both the title and the subtitle. Use 1 in rows of fixed height. */
  numberOfLines?: number;
  /** A badge or a chip below the subtitle. */
  below?: ReactNode;
}

export function RowText({
  title,
  subtitle,
  subtitleTone = "muted",
  strikethrough,
  numberOfLines,
  below,
}: RowTextProps): ReactElement {
  return (
    <View className="flex-1">
      <Text
        weight="semibold"
        tone={strikethrough ? "muted" : "ink"}
        strikethrough={strikethrough}
        numberOfLines={numberOfLines}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" tone={subtitleTone} numberOfLines={numberOfLines}>
          {subtitle}
        </Text>
      ) : null}
      {below ? <View className="mt-1 flex-row">{below}</View> : null}
    </View>
  );
}
