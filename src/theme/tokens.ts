// Read by both tailwind.config.js and the app: each key is also the suffix of a class name.

export const colors = {
  white: "#FFFFFF",
  ink: "#222222",
  muted: "#5B5F66",
  panel: "#F4F7FB",
  border: "#ECECEC",
  outline: "#C9CDD3",
  accent: "#C2410C",
  "accent-dark": "#9A3412",
  "accent-soft": "#FBD2BC",
  "accent-tint": "#FFF3EC",
  good: "#0A7029",
  "good-tint": "#E7F6EC",
  warning: "#854D0E",
  "warning-soft": "#EBC465",
  "warning-tint": "#FFF5D6",
  danger: "#B91C1C",
  "danger-tint": "#FDECEC",
  info: "#1D4ED8",
  "info-tint": "#E8F0FE",
} as const;

/** PostScript names, which iOS requires. app.json registers the same names on Android. */
export const fontFamilies = {
  medium: "Montserrat-Medium",
  semibold: "Montserrat-SemiBold",
  bold: "Montserrat-Bold",
} as const;

export const typeScale = {
  micro: { fontSize: 11, lineHeight: 15 },
  caption: { fontSize: 12, lineHeight: 17 },
  label: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 20 },
  heading: { fontSize: 17, lineHeight: 22 },
  title: { fontSize: 20, lineHeight: 25 },
  display: { fontSize: 30, lineHeight: 36 },
} as const;

export const radii = { card: 8, dialog: 12 } as const;

export const sizes = {
  gutter: 12,
  card: 16,
  touch: 44,
  control: 52,
  row: 56,
  tabs: 58,
} as const;

/** Minimum window width for the side rail and for lists beside their detail. */
export const WIDE_LAYOUT_MIN_WIDTH = 900;
