import type { ReactElement } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";

import { Icon, type IconComponent } from "../display/Icon";
import { joinClasses } from "../joinClasses";
import { Text } from "../text/Text";
import { FOREGROUNDS } from "../tones";
import { BUTTON_VARIANTS, DISABLED_BUTTON, type ButtonVariant } from "./buttonVariants";

const SIZES = {
  sm: { className: "min-h-touch px-2.5", textVariant: "label" },
  md: { className: "min-h-control px-3", textVariant: "body" },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** Disables the button and shows this text above it. */
  disabledReason?: string;
  /** Disables the button when the screen already shows the reason. */
  disabled?: boolean;
  accessibilityLabel?: string;
  /** Layout classes only, such as `flex-1`. */
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "md",
  icon,
  loading = false,
  disabledReason,
  disabled = false,
  accessibilityLabel,
  className,
  testID,
}: ButtonProps): ReactElement {
  const isDisabled = disabled || Boolean(disabledReason);
  const appearance = isDisabled ? DISABLED_BUTTON : BUTTON_VARIANTS[variant];

  return (
    <View className={className}>
      {disabledReason ? (
        <Text variant="caption" tone="muted" align="center" className="mb-2">
          {disabledReason}
        </Text>
      ) : null}
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-busy={loading}
        accessibilityHint={disabledReason}
        disabled={isDisabled || loading}
        onPress={() => onPress()}
        className={joinClasses(
          "min-w-touch flex-row items-center justify-center gap-2 rounded-card py-1 active:opacity-70",
          SIZES[size].className,
          appearance.className,
        )}
        testID={testID}
      >
        {loading && <ActivityIndicator color={FOREGROUNDS[appearance.tone].color} aria-hidden />}
        {!loading && icon && <Icon icon={icon} size={size} tone={appearance.tone} />}
        <Text
          variant={SIZES[size].textVariant}
          weight="semibold"
          tone={appearance.tone}
          align="center"
          className="shrink"
        >
          {label}
        </Text>
      </Pressable>
    </View>
  );
}
