import { addDays } from "../calendar";
import { groupBy, sumBy } from "../collections";
import { RETURN_REASONS } from "../constants";
import type { ProductTotals, TraceSummary } from "../schemas";
import { selectLargestLosses } from "./trace";

/** Splits `query` into consecutive ranges of at most `maxDayCount` days, oldest first. */
export function splitRange<Query extends { from: string; to: string }>(
  query: Query,
  maxDayCount: number,
): Query[] {
  const queries: Query[] = [];
  for (let from = query.from; from <= query.to; from = addDays(from, maxDayCount)) {
    const lastDay = addDays(from, maxDayCount - 1);
    queries.push({ ...query, from, to: lastDay < query.to ? lastDay : query.to });
  }
  return queries;
}

function sumFields<Field extends string>(
  items: Record<NoInfer<Field>, number>[],
  fields: readonly Field[],
): Record<Field, number> {
  const sums = fields.map((field) => [field, sumBy(items, (item) => item[field])]);
  return Object.fromEntries(sums) as Record<Field, number>;
}

/** `parts` are the totals of consecutive ranges, oldest first. */
export function mergeProductTotals(parts: ProductTotals[][]): ProductTotals[] {
  const remainingByProduct = new Map(parts.at(-1)?.map((item) => [item.productId, item.remaining]));
  return [...groupBy(parts.flat(), (item) => item.productId)].map(([productId, items]) => ({
    productId,
    ...sumFields(items, ["received", "returned", "sold", "soldValue"]),
    returnedByReason: sumFields(
      items.map((item) => item.returnedByReason),
      RETURN_REASONS,
    ),
    remaining: remainingByProduct.get(productId) ?? 0,
  }));
}

/** `later` must cover the range that follows that of `earlier`. */
export function mergeTraceSummaries(earlier: TraceSummary, later: TraceSummary): TraceSummary {
  return {
    opening: earlier.opening,
    soldByEarlierSession: earlier.soldByEarlierSession,
    ...sumFields(
      [earlier, later],
      ["firstCount", "received", "returned", "sold", "soldValue", "lost", "disputed", "lossCount"],
    ),
    soldAfterRange: later.soldAfterRange,
    closing: later.closing,
    largestLosses: selectLargestLosses([...earlier.largestLosses, ...later.largestLosses]),
  };
}
