import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui";

interface RowFigureProps {
  value: string;
  caption?: string;
}

/** The right-aligned number of a list row, with a line under it. */
export function RowFigure({ value, caption }: RowFigureProps): ReactElement {
  return (
    <View className="shrink">
      <Text weight="bold" align="right" tabular>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" tone="muted" align="right" tabular>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
