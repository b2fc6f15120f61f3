import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joinClasses } from "../joinClasses";
import { Field, type FieldProps } from "./Field";
import type { OptionPickerProps } from "./OptionPicker";
import { SelectControl } from "./SelectControl";

export interface SelectFieldProps<Value extends string>
  extends FieldProps, Omit<OptionPickerProps<Value>, "placeholder"> {
  placeholder?: string;
}

export function SelectField<Value extends string>({
  label,
  hideLabel,
  error,
  hint,
  className,
  placeholder,
  disabled,
  ...pickerProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation("ui");

  return (
    <Field label={label} hideLabel={hideLabel} error={error} hint={hint} className={className}>
      <View
        className={joinClasses(
          "rounded-card border",
          error ? "border-danger" : "border-outline",
          disabled ? "bg-panel" : "bg-white",
        )}
      >
        <SelectControl
          label={label}
          placeholder={placeholder ?? t("choose")}
          disabled={disabled}
          {...pickerProps}
        />
      </View>
    </Field>
  );
}
