import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { colors } from "@/theme";

import { Icon, type IconComponent } from "../display/Icon";
import { joinClasses } from "../joinClasses";
import { Text, type TextAlign } from "../text/Text";
import { Field, type FieldProps } from "./Field";

const HEIGHT_CLASSES = { sm: "min-h-touch py-0", md: "min-h-12 py-0" };

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, "onChange" | "onChangeText" | "style"> {
  value: string;
  onChange: (value: string) => void;
  icon?: IconComponent;
  /** A unit after the text, such as a currency. */
  suffix?: string;
  right?: ReactNode;
  size?: keyof typeof HEIGHT_CLASSES;
  align?: TextAlign;
  ref?: Ref<TextInput>;
}

function getBorderColorClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return "border-danger";
  return isFocused ? "border-accent" : "border-outline";
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  className,
  onChange,
  icon,
  suffix,
  right,
  size = "md",
  align = "left",
  multiline,
  editable = true,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);

  return (
    <Field label={label} hideLabel={hideLabel} error={error} hint={hint} className={className}>
      <View
        className={joinClasses(
          "flex-row items-center gap-2.5 rounded-card",
          // The padding offsets the wider border, so the text does not move on focus.
          isFocused ? "border-2 px-3" : "border px-[13px] py-px",
          getBorderColorClass(hasError, isFocused),
          editable ? "bg-white" : "bg-panel",
        )}
      >
        {icon && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={hasError}
          accessibilityHint={error ?? hint}
          multiline={multiline}
          editable={editable}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          textAlignVertical={multiline ? "top" : "center"}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          // No line height: iOS misaligns a single-line input that has one.
          className={joinClasses(
            "min-w-0 flex-1 px-0 font-medium text-[16px] text-ink web:outline-none",
            multiline ? "min-h-24 py-3.5" : HEIGHT_CLASSES[size],
            inputProps.secureTextEntry && "tracking-[8px]",
          )}
          style={{ textAlign: align }}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="label" tone="muted">
            {suffix}
          </Text>
        ) : null}
        {right ? <View className="-mr-3">{right}</View> : null}
      </View>
    </Field>
  );
}
