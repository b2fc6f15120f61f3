import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Icon, type IconComponent } from "../display/Icon";
import { joinClasses } from "../joinClasses";
import type { TextTone } from "../tones";
import { BUTTON_VARIANTS, type ButtonVariant } from "./buttonVariants";

const SIZE_CLASSES = { md: "h-touch w-touch", lg: "h-tabs w-tabs" };

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_CLASSES;
  tone?: TextTone;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "ghost",
  size = "md",
  tone,
  disabled,
  className,
  testID,
}: IconButtonProps): ReactElement {
  const defaultTone = variant === "ghost" ? "ink" : BUTTON_VARIANTS[variant].tone;

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={joinClasses(
        "items-center justify-center rounded-full active:opacity-50",
        SIZE_CLASSES[size],
        BUTTON_VARIANTS[variant].className,
        disabled && "opacity-30",
        className,
      )}
      testID={testID}
    >
      <Icon icon={icon} size="lg" tone={tone ?? defaultTone} />
    </Pressable>
  );
}
