import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { joinClasses } from "../joinClasses";
import { Text } from "../text/Text";

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  /** A translated message. It replaces `hint`. */
  error?: string;
  hint?: string;
  /** Layout classes only. */
  className?: string;
}

/** Renders a label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  error,
  hint,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={joinClasses("gap-1.5", className)}>
      {!hideLabel && <Text weight="semibold">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="label" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
