import type { ProductTotals } from "@fournil/domain";

import type { Tone } from "@/components/ui";

export const METRICS = ["received", "returned", "sold", "remaining"] as const;

export type Metric = (typeof METRICS)[number];

export const METRIC_TONES: Record<Metric, Tone> = {
  received: "info",
  returned: "accent",
  sold: "good",
  remaining: "neutral",
};

export function hasFigure(totals: ProductTotals, metric: Metric): boolean {
  // A count error at another price can cancel the units sold and still leave a value.
  return totals[metric] !== 0 || (metric === "sold" && totals.soldValue !== 0);
}
