import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { joinClasses } from "../joinClasses";
import { FOREGROUNDS, TINT_CLASSES, type TextTone, type Tone } from "../tones";

const ICON_SIZES = { xs: 14, sm: 18, md: 20, lg: 24, xl: 32, xxl: 44 };
const ICON_STYLE = { flexShrink: 0 };

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: keyof typeof ICON_SIZES;
  tone?: TextTone;
}

/** A decorative icon. The control or text beside it provides the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = "md",
  tone = "ink",
}: IconProps): ReactElement {
  return (
    <Glyph size={ICON_SIZES[size]} color={FOREGROUNDS[tone].color} style={ICON_STYLE} aria-hidden />
  );
});

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
}

/** An icon on a tinted square. */
export function IconTile({ icon, tone = "neutral" }: IconTileProps): ReactElement {
  return (
    <View
      className={joinClasses(
        "h-10 w-10 items-center justify-center rounded-card",
        TINT_CLASSES[tone],
      )}
    >
      <Icon icon={icon} tone={tone} />
    </View>
  );
}
