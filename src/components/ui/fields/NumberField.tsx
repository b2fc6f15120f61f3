import type { ReactElement } from "react";

import { TextField, type TextFieldProps } from "./TextField";
import { useNumberInput, type NumberInputOptions } from "./useNumberInput";

export type NumberFieldProps = Omit<TextFieldProps, "value" | "onChange"> & NumberInputOptions;

export function NumberField({
  value,
  onChange,
  decimals,
  maxDigits,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const { text, changeText, inputMode } = useNumberInput({ value, onChange, decimals, maxDigits });
  return (
    <TextField
      autoComplete="off"
      inputMode={inputMode}
      {...fieldProps}
      value={text}
      onChange={changeText}
    />
  );
}
