import { addMilliseconds } from "../calendar";
import { sumBy } from "../collections";
import { isCountStep } from "../ledger/steps";
import { findOpenSpan, findWaitingHandover } from "../ledger/timeline";
import type { Movement, SessionSpan, StockStep, Timeline } from "../ledger/types";
import type { Handover, SessionLine } from "../schemas";
import { hasQuantities } from "./explanation";

const RECENT_DELIVERY_MS = 60 * 60_000;

export type DutyState =
  | { kind: "vacant" }
  | { kind: "on_duty"; span: SessionSpan }
  | { kind: "colleague_on_duty"; span: SessionSpan }
  | { kind: "outgoing_handover" | "incoming_handover"; span: SessionSpan; handover: Handover };

export type HeldProduct = {
  line: SessionLine;
  /** Units booked in the last hour that no count has included yet. */
  recentlyDeliveredQty: number;
};

/** What the expected amount of an open session rests on. */
export type CountCoverage = {
  /** The latest quick count, or null before the first. */
  countedAt: string | null;
  /** Products in stock that no quick count has named, so that none of their sales is known. */
  uncountedProductCount: number;
};

/** The section's state from the point of view of the seller `sellerId`. */
export function getDutyState(timeline: Timeline, sellerId: string): DutyState {
  const span = findOpenSpan(timeline);
  if (!span) return { kind: "vacant" };
  const isOwnSession = span.session.sellerId === sellerId;
  const handover = findWaitingHandover(timeline);
  if (!handover) return { kind: isOwnSession ? "on_duty" : "colleague_on_duty", span };
  return { kind: isOwnSession ? "outgoing_handover" : "incoming_handover", span, handover };
}

function sumRecentDeliveries(steps: StockStep[], since: string): number {
  const uncountedSteps = steps.slice(steps.findLastIndex(isCountStep) + 1);
  return sumBy(uncountedSteps, ({ kind, createdAt, qty }) =>
    kind === "receipt" && createdAt >= since ? qty : 0,
  );
}

/** The products that the session has had any of, in shelf order. */
export function listHeldProducts(span: SessionSpan, now: string): HeldProduct[] {
  const since = addMilliseconds(now, -RECENT_DELIVERY_MS);
  return span.lines.filter(hasQuantities).map((line) => ({
    line,
    recentlyDeliveredQty: sumRecentDeliveries(span.stepsByProduct.get(line.productId) ?? [], since),
  }));
}

export function getCountCoverage({ lines, stepsByProduct }: SessionSpan): CountCoverage {
  const coverage: CountCoverage = { countedAt: null, uncountedProductCount: 0 };
  for (const { productId, stock, countedAt } of lines) {
    const hasQuickCount = stepsByProduct.get(productId)?.some(({ kind }) => kind === "interim");
    if (hasQuickCount && countedAt > (coverage.countedAt ?? "")) coverage.countedAt = countedAt;
    if (!hasQuickCount && stock > 0) coverage.uncountedProductCount += 1;
  }
  return coverage;
}

/** The line that a receipt or return step stands for, with the quantity that was booked. */
export function findStepMovement(span: SessionSpan, step: StockStep): Movement | undefined {
  const isMatch = ({ id }: Movement): boolean => id === step.recordId;
  return span.movements.find(isMatch) ?? span.gapBefore.movements.find(isMatch);
}
