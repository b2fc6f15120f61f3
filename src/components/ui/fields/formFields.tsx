import type { ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import type { ToggleRowProps } from "../controls/CheckboxRow";
import { SwitchRow } from "../controls/SwitchRow";
import { Field } from "./Field";
import { LargeNumberField, type LargeNumberFieldProps } from "./LargeNumberField";
import { NumberField, type NumberFieldProps } from "./NumberField";
import { PinField } from "./PinField";
import { SelectField, type SelectFieldProps } from "./SelectField";
import { TextField, type TextFieldProps } from "./TextField";

// React Hook Form bindings. Each displays its error's `message` verbatim, so the form's resolver
// and every `setError` call must supply translated text.

type BoundProps<Props, Values extends FieldValues, Output> = Omit<
  Props,
  "value" | "onChange" | "onBlur" | "error" | "ref"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField {...props} {...field} value={field.value ?? ""} error={fieldState.error?.message} />
  );
}

export function FormPinField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <PinField {...props} {...field} value={field.value ?? ""} error={fieldState.error?.message} />
  );
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<NumberFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <NumberField
      {...props}
      {...field}
      value={field.value ?? null}
      error={fieldState.error?.message}
    />
  );
}

export function FormLargeNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<LargeNumberFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <LargeNumberField
      {...props}
      {...field}
      value={field.value ?? null}
      error={fieldState.error?.message}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SelectFieldProps<string>, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...props}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ToggleRowProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={props.label} hideLabel error={fieldState.error?.message}>
      <SwitchRow {...props} value={field.value ?? false} onChange={field.onChange} />
    </Field>
  );
}
