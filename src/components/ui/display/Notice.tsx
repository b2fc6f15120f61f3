import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { Pressable } from "react-native";

import { OptionalPressable } from "../controls/OptionalPressable";
import { joinClasses } from "../joinClasses";
import { Strong, Text } from "../text/Text";
import { TINT_CLASSES, type Tone } from "../tones";
import { Icon, type IconComponent } from "./Icon";

const DEFAULT_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  accent: Info,
  info: Info,
  good: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconComponent;
  /** Bold text before the message. */
  lead?: string;
  /** The message: text, with `Strong` spans if needed. */
  children?: ReactNode;
  /** Makes the whole notice a button. Mutually exclusive with `action`. */
  onPress?: () => void;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

export function Notice({
  tone = "info",
  icon = DEFAULT_ICONS[tone],
  lead,
  children,
  onPress,
  action,
  testID,
}: NoticeProps): ReactElement {
  const liveRegionRole = tone === "danger" ? "alert" : "status";

  return (
    <OptionalPressable
      role={onPress ? "button" : liveRegionRole}
      aria-live="polite"
      onPress={onPress}
      className={joinClasses(
        "min-h-touch flex-row items-center gap-2.5 rounded-card px-3",
        TINT_CLASSES[tone],
      )}
      testID={testID}
    >
      <Icon icon={icon} tone={tone} />
      <Text variant="label" tone={tone} className="flex-1 py-2.5">
        {lead ? <Strong>{lead}</Strong> : null}
        {lead && children ? " " : null}
        {children}
      </Text>
      {onPress && <Icon icon={ChevronRight} size="sm" tone={tone} />}
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-touch min-w-touch max-w-[40%] justify-center active:opacity-60"
        >
          <Text variant="label" weight="bold" tone={tone} align="right" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </OptionalPressable>
  );
}
