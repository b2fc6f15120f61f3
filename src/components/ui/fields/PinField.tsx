import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useMaskedInputProps } from "react-native-mask-input";

import { TextField, type TextFieldProps } from "./TextField";

export const PIN_LENGTH = { min: 4, max: 6 };

const PIN_MASK = Array.from({ length: PIN_LENGTH.max }, () => /\d/);

export function PinField({ value, onChange, ...fieldProps }: TextFieldProps): ReactElement {
  const maskedInput = useMaskedInputProps({
    value,
    mask: PIN_MASK,
    onChangeText: (digits) => onChange(digits),
  });

  return (
    <TextField
      icon={Lock}
      secureTextEntry
      inputMode="numeric"
      // Phones are shared, so no password manager may store or offer a PIN.
      autoComplete="off"
      importantForAutofill="no"
      autoCorrect={false}
      {...fieldProps}
      value={maskedInput.value}
      onChange={maskedInput.onChangeText}
    />
  );
}
