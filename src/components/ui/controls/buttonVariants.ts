import type { TextTone } from "../tones";

export type ButtonVariant = "primary" | "dark" | "outline" | "success" | "danger" | "ghost";

interface ButtonAppearance {
  className: string;
  tone: TextTone;
}

export const BUTTON_VARIANTS: Record<ButtonVariant, ButtonAppearance> = {
  primary: { className: "bg-accent", tone: "inverse" },
  dark: { className: "bg-ink", tone: "inverse" },
  outline: { className: "border border-outline bg-white", tone: "ink" },
  success: { className: "bg-good", tone: "inverse" },
  danger: { className: "bg-danger", tone: "inverse" },
  ghost: { className: "", tone: "brand" },
};

export const DISABLED_BUTTON: ButtonAppearance = { className: "bg-panel", tone: "muted" };
