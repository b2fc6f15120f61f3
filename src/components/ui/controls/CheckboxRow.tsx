import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "../display/Icon";
import { RowText } from "../display/RowText";
import { joinClasses } from "../joinClasses";

export interface ToggleRowProps {
  label: string;
  /** A second line. It states the reason when the row is disabled. */
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function CheckboxRow({
  label,
  description,
  value,
  onChange,
  disabled,
}: ToggleRowProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-touch flex-row items-center gap-3 py-1 active:opacity-70"
    >
      <View
        className={joinClasses(
          "h-6 w-6 items-center justify-center rounded-md border-2",
          value ? "border-accent bg-accent" : "border-muted bg-white",
          disabled && "opacity-40",
        )}
      >
        {value && <Icon icon={Check} size="sm" tone="inverse" />}
      </View>
      <RowText title={label} subtitle={description} />
    </Pressable>
  );
}
