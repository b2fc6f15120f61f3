import Inbox from "lucide-react-native/icons/inbox";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Button, type ButtonProps } from "../controls/Button";
import type { IconComponent } from "../display/Icon";
import { ResultMark } from "../display/ResultMark";
import { Text } from "../text/Text";
import type { Tone } from "../tones";

interface EmptyStateProps {
  title: string;
  description?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** The user's next step. */
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  title,
  description,
  icon = Inbox,
  tone = "neutral",
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-sm grow justify-center gap-2 self-center px-card py-8">
      <ResultMark icon={icon} tone={tone} size="md" />
      <Text variant="heading" align="center" className="mt-1">
        {title}
      </Text>
      {description ? (
        <Text variant="label" tone="muted" align="center">
          {description}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-3" />}
      {children}
    </View>
  );
}
