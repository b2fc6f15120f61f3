const MAX_SKEW_MINUTES = 5;

export type ClockSkew = {
  direction: "ahead" | "behind";
  unit: "minute" | "hour" | "day";
  count: number;
};

/** Rounds `offsetMs`, the server's clock minus a device's. Null when it is within five minutes. */
export function findClockSkew(offsetMs: number): ClockSkew | null {
  const minutes = Math.abs(offsetMs) / 60_000;
  if (minutes <= MAX_SKEW_MINUTES) return null;

  const direction = offsetMs > 0 ? "ahead" : "behind";
  const hours = minutes / 60;
  if (hours < 2) return { direction, unit: "minute", count: Math.round(minutes) };
  if (hours < 48) return { direction, unit: "hour", count: Math.round(hours) };
  return { direction, unit: "day", count: Math.round(hours / 24) };
}
