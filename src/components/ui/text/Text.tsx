import type { ReactElement, ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";

import { joinClasses } from "../joinClasses";
import { FOREGROUNDS, type TextTone } from "../tones";

const WEIGHT_CLASSES = { medium: "font-medium", semibold: "font-semibold", bold: "font-bold" };

const ALIGN_CLASSES = { left: "text-left", center: "text-center", right: "text-right" };

const VARIANTS = {
  display: { className: "text-display", weight: "bold" },
  title: { className: "text-title", weight: "bold" },
  heading: { className: "text-heading", weight: "semibold" },
  body: { className: "text-body", weight: "medium" },
  label: { className: "text-label", weight: "medium" },
  caption: { className: "text-caption", weight: "medium" },
  micro: { className: "text-micro", weight: "medium" },
} as const;

export type TextVariant = keyof typeof VARIANTS;
export type TextAlign = keyof typeof ALIGN_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: keyof typeof WEIGHT_CLASSES;
  tone?: TextTone;
  align?: TextAlign;
  /** Gives every digit the same width, so that numbers align in columns. */
  tabular?: boolean;
  strikethrough?: boolean;
}

// NativeWind does not translate the `tabular-nums` class on Android or iOS.
export const textStyles = StyleSheet.create({ tabular: { fontVariant: ["tabular-nums"] } });

export function Text({
  variant = "body",
  weight = VARIANTS[variant].weight,
  tone = "ink",
  align,
  tabular,
  strikethrough,
  className,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      className={joinClasses(
        VARIANTS[variant].className,
        WEIGHT_CLASSES[weight],
        FOREGROUNDS[tone].className,
        align && ALIGN_CLASSES[align],
        strikethrough && "line-through",
        className,
      )}
      style={tabular ? [textStyles.tabular, style] : style}
      {...textProps}
    />
  );
}

/** A bold span inside a `Text`, which inherits its size and colour. */
export function Strong({ children }: { children?: ReactNode }): ReactElement {
  return <NativeText className="font-bold">{children}</NativeText>;
}
