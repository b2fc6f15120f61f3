import { compareStrings, sumBy } from "../collections";
import { getSignedQuantities } from "../ledger/counts";
import { getMissingQty } from "../ledger/gap";
import { compareByOccurrence } from "../ledger/movements";
import { findStepAt } from "../ledger/steps";
import { findSpan, getPeriodAt } from "../ledger/timeline";
import type { Gap, Period, SessionSpan, Timeline } from "../ledger/types";
import type {
  Count,
  Ledger,
  TraceCountEntry,
  TraceDispute,
  TraceEntry,
  TraceSummary,
} from "../schemas";
import { buildMovementViews } from "./movements";
import { computeStock, getAvailableQty } from "./stock";

const LISTED_LOSS_COUNT = 5;

/** opening + Σ(sign × term) = closing */
export const TRACE_TERMS = [
  { name: "firstCount", sign: 1 },
  { name: "received", sign: 1 },
  { name: "returned", sign: -1 },
  { name: "soldByEarlierSession", sign: -1 },
  { name: "sold", sign: -1 },
  { name: "soldAfterRange", sign: 1 },
  { name: "lost", sign: -1 },
  { name: "disputed", sign: -1 },
] as const satisfies { name: keyof TraceSummary; sign: number }[];

export type ProductPosition = {
  /** Units held, left on the shelf or waiting. */
  qty: number;
  /** The sales of the session on duty that only a later count revealed. */
  soldLaterQty: number;
};

/** An entry whose `balance` is not set yet, with the times that order it within its period. */
type TimedEntry = { entry: TraceEntry; occurredAt: string; createdAt: string };

export function computeProductPosition(
  timeline: Timeline,
  productId: string,
  timestamp: string,
): ProductPosition {
  const { lines } = computeStock(timeline, timestamp);
  const qty = sumBy(lines, (line) => (line.productId === productId ? getAvailableQty(line) : 0));
  const period = getPeriodAt(timeline, timestamp);
  if (period.kind === "gap") return { qty, soldLaterQty: 0 };

  const steps = period.stepsByProduct.get(productId) ?? [];
  const soldQty = steps.at(-1)?.soldSoFar ?? 0;
  return { qty, soldLaterQty: soldQty - (findStepAt(steps, timestamp)?.soldSoFar ?? 0) };
}

/** The losses that a summary lists: the largest first, then the newest. */
export function selectLargestLosses(losses: TraceDispute[]): TraceDispute[] {
  return [...losses]
    .sort(
      (left, right) =>
        right.missingQty - left.missingQty || compareStrings(right.occurredAt, left.occurredAt),
    )
    .slice(0, LISTED_LOSS_COUNT);
}

function listMovementEntries(ledger: Ledger, period: Period, productId: string): TimedEntry[] {
  const entries: TimedEntry[] = [];
  for (const view of buildMovementViews(ledger, [period]).reverse()) {
    const line = view.lines.find((candidate) => candidate.productId === productId);
    if (!line) continue;
    const { occurredAt, createdAt } = view;
    const signedQty = view.type === "receipt" ? line.qty : -line.qty;
    const entry: TraceEntry = {
      kind: "movement",
      type: view.type,
      id: line.id,
      occurredAt,
      sessionId: view.sessionId,
      sellerId: view.sellerId,
      createdBy: view.createdBy,
      qty: line.qty,
      reason: view.reason,
      note: view.note,
      isLate: view.isLate,
      isCorrection: view.isCorrection,
      reversal: line.reversal,
      change: line.reversal ? 0 : signedQty,
      balance: 0,
    };
    entries.push({ entry, occurredAt, createdAt });
  }
  return entries;
}

/** What the next session starts on, less what the shelf held, after any ruling. */
function computeCountDifference(gap: Gap, productId: string): number {
  const line = gap.lines.get(productId);
  return line ? line.ruledIncomingQty - (line.ruledOutgoingQty - line.gapReturnedQty) : 0;
}

function listGapEntries(ledger: Ledger, gap: Gap, productId: string): TraceEntry[] {
  const entries = listMovementEntries(ledger, gap, productId).map(({ entry }) => entry);
  const dispute = gap.disputes.find((candidate) => candidate.productId === productId);
  if (dispute && gap.previous && gap.next) {
    entries.push({
      kind: "dispute",
      id: dispute.id,
      occurredAt: gap.next.openedAt,
      sessionId: dispute.sessionId,
      outgoingSellerId: gap.previous.sellerId,
      incomingSellerId: gap.next.sellerId,
      incomingQty: dispute.incomingQty,
      missingQty: getMissingQty(dispute),
      ruling: dispute.ruling,
      ruledBy: dispute.ruledBy,
      note: dispute.note,
      change: computeCountDifference(gap, productId),
      balance: 0,
    });
  }
  return entries;
}

function findCorrection(
  ledger: Ledger,
  count: Count,
  productId: string,
): TraceCountEntry["correction"] {
  const correction = ledger.corrections.findLast(
    (candidate) =>
      candidate.sessionId === count.sessionId &&
      candidate.productId === productId &&
      candidate.field === count.kind,
  );
  return correction ? { createdBy: correction.createdBy, note: correction.note } : null;
}

function findResult(span: SessionSpan, productId: string): TraceCountEntry["result"] {
  const line = span.lines.find((candidate) => candidate.productId === productId);
  if (!line || span.session.state === "open") return null;
  return { sold: line.sold, soldValue: line.expected, sessionShortfall: span.totals.shortfall };
}

function listCountEntries(ledger: Ledger, span: SessionSpan, productId: string): TimedEntry[] {
  const { session, gapBefore } = span;
  // Any other difference at an incoming count belongs to the dispute before it.
  const firstCountQty = gapBefore.previous ? 0 : computeCountDifference(gapBefore, productId);
  const entries: TimedEntry[] = [];
  let previousSoldQty = 0;
  for (const step of span.stepsByProduct.get(productId) ?? []) {
    const count = ledger.counts.find(({ id }) => id === step.recordId);
    if (!count) continue;
    const { occurredAt, createdAt } = count;
    const entry: TraceEntry = {
      kind: "count",
      type: count.kind,
      id: count.id,
      occurredAt,
      sessionId: session.id,
      sellerId: session.sellerId,
      witnessId: count.witnessId,
      qty: step.qty,
      signedQty: getSignedQuantities(count).get(productId) ?? 0,
      correction: findCorrection(ledger, count, productId),
      result: count.kind === "outgoing" ? findResult(span, productId) : null,
      change: count.kind === "incoming" ? firstCountQty : previousSoldQty - step.soldSoFar,
      balance: 0,
    };
    entries.push({ entry, occurredAt, createdAt });
    previousSoldQty = step.soldSoFar;
  }
  return entries;
}

function listSessionEntries(ledger: Ledger, span: SessionSpan, productId: string): TraceEntry[] {
  return [
    ...listCountEntries(ledger, span, productId),
    ...listMovementEntries(ledger, span, productId),
  ]
    .sort(compareByOccurrence)
    .map(({ entry }) => entry);
}

/** Every movement, count and dispute of a product, oldest first, with its running balance. */
export function buildTraceEntries(timeline: Timeline, productId: string): TraceEntry[] {
  const { ledger, gaps } = timeline;
  const entries = gaps.flatMap((gap) => {
    const span = gap.next && findSpan(timeline, gap.next.id);
    const sessionEntries = span ? listSessionEntries(ledger, span, productId) : [];
    return [...listGapEntries(ledger, gap, productId), ...sessionEntries];
  });

  let balance = gaps[0]?.lines.get(productId)?.ruledOutgoingQty ?? 0;
  for (const entry of entries) {
    balance += entry.change;
    entry.balance = balance;
  }
  return entries;
}
