import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Card, Icon, Text, type IconComponent } from "@/components/ui";

interface DecisionCardProps {
  icon: IconComponent;
  title: string;
  /** A formatted amount beside the title. */
  amount?: string;
  /** Joined with spaces. Empty values are omitted. */
  sentences: (string | false | null)[];
  isDecided?: boolean;
  children?: ReactNode;
  testID: string;
}

export function DecisionCard({
  icon,
  title,
  amount,
  sentences,
  isDecided,
  children,
  testID,
}: DecisionCardProps): ReactElement {
  const tone = isDecided ? "neutral" : "warning";
  return (
    <Card tone={tone} padded={false} className="gap-1.5 p-3" testID={testID}>
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} tone={tone} />
        <Text weight="semibold" tone={tone} className="flex-1">
          {title}
        </Text>
        {amount ? (
          <Text weight="semibold" tone={tone} tabular>
            {amount}
          </Text>
        ) : null}
      </View>
      <Text variant="label" tone="muted">
        {sentences.filter(Boolean).join(" ")}
      </Text>
      {children}
    </Card>
  );
}
