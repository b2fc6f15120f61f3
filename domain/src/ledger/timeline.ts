import { indexBy } from "../collections";
import { requireFound } from "../errors";
import type { Dispute, Handover, Ledger, PriceChange, SessionRecord } from "../schemas";
import { applyChanges, type LedgerChanges } from "./changes";
import { buildGap, isInGap } from "./gap";
import { listMovements } from "./movements";
import { buildSpan, isInSession } from "./span";
import { computeSessionTotals } from "./totals";
import type { Gap, Period, SessionSpan, Timeline } from "./types";

export function buildTimeline(ledger: Ledger): Timeline {
  const { sessions } = ledger;
  const movements = listMovements(ledger);

  const gaps: Gap[] = [];
  if (ledger.includesFirstSession)
    gaps.push(buildGap(ledger, movements, null, sessions[0] ?? null));
  sessions.forEach((session, index) => {
    const next = sessions[index + 1] ?? null;
    if (next || (ledger.includesLatestSession && session.cutOffAt !== null)) {
      gaps.push(buildGap(ledger, movements, session, next));
    }
  });

  const spans: SessionSpan[] = [];
  for (const session of sessions) {
    const gapBefore = gaps.find((gap) => gap.next === session);
    const gapAfter = gaps.find((gap) => gap.previous === session) ?? null;
    if (gapBefore && (gapAfter || ledger.includesLatestSession)) {
      spans.push(buildSpan(ledger, movements, session, { gapBefore, gapAfter }));
    }
  }
  return { ledger, productsById: indexBy(ledger.products, ({ id }) => id), gaps, spans };
}

/** True when `changes` holds a record that quantities or prices are derived from. */
export function affectsStock(changes: LedgerChanges): boolean {
  const { sessions, counts, disputes, corrections, movementBatches = [] } = changes;
  return (
    [sessions, counts, disputes, corrections].some((records) => records?.length) ||
    movementBatches.some((batch) => batch.type !== "assignment")
  );
}

/** True when `changes` only validates, reopens or closes ended sessions, which alters no figure. */
export function isReviewStep(
  timeline: Timeline,
  { sessions, ...otherChanges }: LedgerChanges,
): boolean {
  const hasEnded = ({ id }: SessionRecord): boolean =>
    Boolean(findSpan(timeline, id)?.session.endedAt);
  return (
    sessions !== undefined && sessions.every(hasEnded) && Object.keys(otherChanges).length === 0
  );
}

function replaceSessions(timeline: Timeline, ledger: Ledger): Timeline {
  const getCurrent = (session: SessionRecord): SessionRecord =>
    ledger.sessions.find(({ id }) => id === session.id) ?? session;
  const updateGap = (gap: Gap): Gap => ({
    ...gap,
    previous: gap.previous && getCurrent(gap.previous),
    next: gap.next && getCurrent(gap.next),
  });
  const spans = timeline.spans.map((span) => ({
    ...span,
    session: getCurrent(span.session),
    gapBefore: updateGap(span.gapBefore),
    gapAfter: span.gapAfter && updateGap(span.gapAfter),
  }));
  return { ...timeline, ledger, spans, gaps: timeline.gaps.map(updateGap) };
}

export function updateTimeline(timeline: Timeline, changes: LedgerChanges): Timeline {
  const ledger = applyChanges(timeline.ledger, changes);
  if (isReviewStep(timeline, changes)) return replaceSessions(timeline, ledger);
  if (affectsStock(changes)) return buildTimeline(ledger);
  const spans = timeline.spans.map((span) => ({
    ...span,
    totals: computeSessionTotals(ledger, span.session.id, span.lines),
  }));
  return { ...timeline, ledger, spans };
}

export function applyPriceChange({ ledger }: Timeline, change: PriceChange): Timeline {
  const products = ledger.products.map((product) =>
    product.id === change.productId ? { ...product, unitPrice: change.newPrice } : product,
  );
  return buildTimeline({ ...ledger, products, priceChanges: [...ledger.priceChanges, change] });
}

export function findSpan(timeline: Timeline, sessionId: string): SessionSpan | undefined {
  return timeline.spans.find((span) => span.session.id === sessionId);
}

export function getSpan(timeline: Timeline, sessionId: string): SessionSpan {
  return requireFound(findSpan(timeline, sessionId), `Session ${sessionId}`);
}

/** The open session. Its `cutOffAt` is set while its handover waits for the incoming seller. */
export function findOpenSpan(timeline: Timeline): SessionSpan | undefined {
  return timeline.spans.find((span) => span.session.state === "open");
}

export function findWaitingHandover({ ledger }: Timeline): Handover | undefined {
  return ledger.handovers.find(
    (handover) => handover.toSessionId === null && handover.cancelledAt === null,
  );
}

/** The disputes at either end of a session. */
export function listSpanDisputes({ gapBefore, gapAfter }: SessionSpan): Dispute[] {
  return [...gapBefore.disputes, ...(gapAfter?.disputes ?? [])];
}

export function isInPeriod(period: Period, timestamp: string): boolean {
  return period.kind === "gap"
    ? isInGap(period, timestamp)
    : isInSession(period.session, timestamp);
}

export function findPeriodAt(timeline: Timeline, timestamp: string): Period | undefined {
  return [...timeline.spans, ...timeline.gaps].find((period) => isInPeriod(period, timestamp));
}

export function getPeriodAt(timeline: Timeline, timestamp: string): Period {
  return requireFound(findPeriodAt(timeline, timestamp), `Session or gap at ${timestamp}`);
}

/** The session that reviews a period's movements: its own, or for a gap the next one. */
export function getReviewingSession(period: Period): SessionRecord | null {
  return period.kind === "gap" ? period.next : period.session;
}

export function listProductNames(timeline: Timeline, productIds: string[]): string {
  return productIds.map((id) => timeline.productsById.get(id)?.name ?? id).join(", ");
}
