import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { getSelectedButtonProps } from "../controls/getSelectedButtonProps";
import { OptionalPressable } from "../controls/OptionalPressable";
import { joinClasses } from "../joinClasses";
import type { Tone } from "../tones";
import { Icon, IconTile, type IconComponent } from "./Icon";
import { RowText, type RowTextProps } from "./RowText";

interface ListRowProps extends RowTextProps {
  /** Drawn on a tinted square before the title. */
  icon?: IconComponent;
  iconTone?: Tone;
  left?: ReactNode;
  /** A badge or a figure. It must not contain a control when the row has `onPress`. */
  right?: ReactNode;
  onPress?: () => void;
  /** Defaults to true when the row has `onPress`. */
  chevron?: boolean;
  selected?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  icon,
  iconTone,
  left,
  right,
  onPress,
  chevron = onPress !== undefined,
  selected,
  accessibilityLabel,
  testID,
  ...textProps
}: ListRowProps): ReactElement {
  return (
    <OptionalPressable
      onPress={onPress}
      aria-label={accessibilityLabel}
      {...(onPress && getSelectedButtonProps(selected))}
      className={joinClasses(
        "min-h-row flex-row items-center gap-2.5 px-3.5 py-2",
        selected && "bg-accent-tint",
      )}
      testID={testID}
    >
      {left}
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <RowText {...textProps} />
      {right ? <View className="max-w-[50%] flex-row items-center gap-2">{right}</View> : null}
      {chevron && <Icon icon={ChevronRight} size="sm" />}
    </OptionalPressable>
  );
}
