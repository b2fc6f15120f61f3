import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { OptionalPressable } from "../controls/OptionalPressable";
import { joinClasses } from "../joinClasses";
import { TINT_CLASSES, type Tone } from "../tones";

const OUTLINE_CLASSES: Record<Tone, string> = {
  neutral: "border border-border bg-white",
  accent: "border border-accent bg-white",
  good: "border border-good bg-white",
  warning: "border border-warning-soft bg-white",
  danger: "border border-danger bg-white",
  info: "border border-info bg-white",
};

const SOLID_CLASSES: Record<Tone, string> = {
  neutral: "bg-ink",
  accent: "bg-accent",
  good: "bg-good",
  warning: "bg-warning",
  danger: "bg-danger",
  info: "bg-info",
};

const VARIANT_CLASSES = { outline: OUTLINE_CLASSES, tinted: TINT_CLASSES, solid: SOLID_CLASSES };

interface CardProps {
  children: ReactNode;
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
  padded?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Layout classes only, such as `gap-2` or `flex-1`. */
  className?: string;
  testID?: string;
}

export function Card({
  variant = "outline",
  tone = "neutral",
  padded = true,
  accessibilityLabel,
  className,
  ...containerProps
}: CardProps): ReactElement {
  return (
    <OptionalPressable
      aria-label={accessibilityLabel}
      className={joinClasses(
        "rounded-card",
        VARIANT_CLASSES[variant][tone],
        padded ? "p-card" : "overflow-hidden",
        className,
      )}
      {...containerProps}
    />
  );
}

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={joinClasses("h-px bg-border", className)} />;
}

/** A card with a divider between its children, for a few rows. Long lists use `CardList`. */
export function RowGroup({
  children,
  testID,
}: Pick<CardProps, "children" | "testID">): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padded={false} testID={testID}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
