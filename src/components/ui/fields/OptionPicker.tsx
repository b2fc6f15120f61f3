import { Picker, type PickerProps } from "@react-native-picker/picker";
import type { ReactElement } from "react";

import type { Option } from "../option";

const PLACEHOLDER_VALUE = "";

export interface OptionPickerProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder: string;
  disabled?: boolean;
}

/** The platform's picker, with typed options and a placeholder item while `value` is null. */
export function OptionPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  placeholder,
  disabled,
  ...styleProps
}: OptionPickerProps<Value> & Pick<PickerProps, "style" | "itemStyle">): ReactElement {
  function selectValue(selectedValue: string): void {
    const selectedOption = options.find((option) => option.value === selectedValue);
    if (selectedOption) onChange(selectedOption.value);
  }

  return (
    <Picker<string>
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={value ?? PLACEHOLDER_VALUE}
      onValueChange={selectValue}
      {...styleProps}
    >
      {value === null && <Picker.Item label={placeholder} value={PLACEHOLDER_VALUE} />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}
