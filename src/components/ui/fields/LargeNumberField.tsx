import { useState, type ReactElement } from "react";
import { TextInput, View } from "react-native";

import { colors } from "@/theme";

import { joinClasses } from "../joinClasses";
import { estimateWidthInEms } from "../text/estimateWidthInEms";
import { Text, textStyles } from "../text/Text";
import { Field } from "./Field";
import type { NumberFieldProps } from "./NumberField";
import { useNumberInput } from "./useNumberInput";

const MAX_FONT_SIZE = 40;
/** The input's width in a 320 px window. */
const MIN_INPUT_WIDTH = 260;

export type LargeNumberFieldProps = Omit<
  NumberFieldProps,
  "hideLabel" | "icon" | "right" | "size" | "align" | "onFocus"
>;

/** A `NumberField` drawn as a large centred figure, for the main value of a screen. */
export function LargeNumberField({
  label,
  error,
  hint,
  className,
  suffix,
  value,
  onChange,
  decimals,
  maxDigits,
  onBlur,
  ...inputProps
}: LargeNumberFieldProps): ReactElement {
  const { text, changeText, inputMode } = useNumberInput({ value, onChange, decimals, maxDigits });
  const [isFocused, setIsFocused] = useState(false);
  const fontSize = Math.min(MAX_FONT_SIZE, MIN_INPUT_WIDTH / estimateWidthInEms(text));
  const focusBorderClass = isFocused ? "border-accent" : "border-panel";

  return (
    <Field label={label} hideLabel error={error} hint={hint} className={className}>
      <View
        className={joinClasses(
          "rounded-card border-2 bg-panel p-3",
          error ? "border-danger" : focusBorderClass,
        )}
      >
        <Text variant="label" tone="muted" align="center">
          {label}
        </Text>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          autoComplete="off"
          inputMode={inputMode}
          allowFontScaling={false}
          placeholder="0"
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          {...inputProps}
          value={text}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className="h-control w-full p-0 font-bold text-ink web:outline-none"
          style={[textStyles.tabular, { fontSize, textAlign: "center" }]}
        />
        {suffix ? (
          <Text tone="muted" align="center">
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}
