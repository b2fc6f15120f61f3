import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../text/Text";

interface SectionHeadingProps {
  title: string;
  /** A muted summary after the title, such as a count or a total. */
  detail?: string;
  right?: ReactNode;
}

export function SectionHeading({ title, detail, right }: SectionHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={2} variant="heading" className="shrink">
          {title}
        </Text>
        {detail ? (
          <Text variant="label" tone="muted" className="shrink">
            {detail}
          </Text>
        ) : null}
      </View>
      {right}
    </View>
  );
}
