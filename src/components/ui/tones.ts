import { colors } from "@/theme";

/** A tinted background with its matching foreground. `danger` is for shortfalls and errors only. */
export type Tone = "neutral" | "accent" | "good" | "warning" | "danger" | "info";

/** A text or icon colour. `inverse` is white, and `brand` is the accent colour at full strength. */
export type TextTone = Tone | "ink" | "muted" | "inverse" | "brand";

export const TINT_CLASSES: Record<Tone, string> = {
  neutral: "bg-panel",
  accent: "bg-accent-tint",
  good: "bg-good-tint",
  warning: "bg-warning-tint",
  danger: "bg-danger-tint",
  info: "bg-info-tint",
};

export const FOREGROUNDS: Record<TextTone, { className: string; color: string }> = {
  ink: { className: "text-ink", color: colors.ink },
  muted: { className: "text-muted", color: colors.muted },
  inverse: { className: "text-white", color: colors.white },
  brand: { className: "text-accent", color: colors.accent },
  neutral: { className: "text-muted", color: colors.muted },
  accent: { className: "text-accent-dark", color: colors["accent-dark"] },
  good: { className: "text-good", color: colors.good },
  warning: { className: "text-warning", color: colors.warning },
  danger: { className: "text-danger", color: colors.danger },
  info: { className: "text-info", color: colors.info },
};
