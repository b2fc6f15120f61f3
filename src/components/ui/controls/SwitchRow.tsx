import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { RowText } from "../display/RowText";
import { joinClasses } from "../joinClasses";
import type { ToggleRowProps } from "./CheckboxRow";

/** The whole row is the switch, since a native `Switch` alone is under the 44 px touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
}: ToggleRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-touch flex-row items-center gap-3 py-1 active:opacity-70"
    >
      <RowText title={label} subtitle={description} />
      <View
        className={joinClasses(
          "w-control rounded-full p-1",
          value ? "items-end bg-accent" : "items-start bg-muted",
          disabled && "opacity-40",
        )}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Pressable>
  );
}
