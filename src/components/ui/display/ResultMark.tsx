import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { joinClasses } from "../joinClasses";
import { TINT_CLASSES, type Tone } from "../tones";
import { Icon, type IconComponent } from "./Icon";

const SIZES = {
  md: { className: "h-16 w-16", iconSize: "xl" },
  lg: { className: "h-20 w-20", iconSize: "xxl" },
} as const;

interface ResultMarkProps {
  icon?: IconComponent;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

/** An icon on a tinted disc: a green tick by default. */
export function ResultMark({
  icon = Check,
  tone = "good",
  size = "lg",
}: ResultMarkProps): ReactElement {
  return (
    <View
      className={joinClasses(
        "items-center justify-center self-center rounded-full",
        SIZES[size].className,
        TINT_CLASSES[tone],
      )}
    >
      <Icon icon={icon} size={SIZES[size].iconSize} tone={tone} />
    </View>
  );
}
