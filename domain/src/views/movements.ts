import { compareByOccurrence, isCorrectionBatch, listAssignments } from "../ledger/movements";
import { getPeriodAt, getReviewingSession, isInPeriod } from "../ledger/timeline";
import type { Period, Timeline } from "../ledger/types";
import type {
  Ledger,
  MovementBatch,
  MovementsResponse,
  MovementView,
  SessionRecord,
} from "../schemas";

type Reversal = NonNullable<MovementView["lines"][number]["reversal"]>;

/** True when `batch` reached the server after the period in which it happened had ended. */
export function isLateBatch(batch: MovementBatch, period: Period): boolean {
  const periodEnd = period.kind === "gap" ? period.next?.openedAt : period.session.cutOffAt;
  return Boolean(periodEnd && batch.createdAt > periodEnd) && !isCorrectionBatch(batch);
}

/** The session that is charged or credited with `batch`. A return in a gap has none. */
function findChargedSession(batch: MovementBatch, period: Period): SessionRecord | null {
  return period.kind === "gap" && batch.type === "return" ? null : getReviewingSession(period);
}

function indexReversals(batches: MovementBatch[]): Map<string | null, Reversal> {
  const correctedQuantities = new Map(
    batches
      .filter(isCorrectionBatch)
      .flatMap(({ lines }) => lines.map((line) => [line.sourceId, line.qty])),
  );
  const reversals = new Map<string | null, Reversal>();
  for (const { id, isReversal, lines, note, createdBy, createdAt } of batches) {
    if (!isReversal) continue;
    for (const { reversesId } of lines) {
      const correctedQty = correctedQuantities.get(reversesId) ?? 0;
      reversals.set(reversesId, { id, note, createdBy, createdAt, correctedQty });
    }
  }
  return reversals;
}

/** The receipts and returns of `periods`, newest first. A reversed line stays, with its reversal. */
export function buildMovementViews(ledger: Ledger, periods: Period[]): MovementView[] {
  const batches = ledger.movementBatches.filter(({ type }) => type !== "assignment");
  const reversals = indexReversals(batches);
  const views: MovementView[] = [];
  for (const batch of batches) {
    const period = periods.find((candidate) => isInPeriod(candidate, batch.occurredAt));
    if (batch.isReversal || !period) continue;
    const { id, section, reason, note, occurredAt, createdAt, createdBy } = batch;
    const session = findChargedSession(batch, period);
    views.push({
      id,
      type: batch.type === "return" ? "return" : "receipt",
      section,
      reason,
      note,
      occurredAt,
      createdAt,
      createdBy,
      sessionId: session?.id ?? null,
      sellerId: session?.sellerId ?? null,
      sessionState: getReviewingSession(period)?.state ?? null,
      isInGap: period.kind === "gap",
      isLate: isLateBatch(batch, period),
      isCorrection: isCorrectionBatch(batch),
      lines: batch.lines.map((line) => ({
        id: line.id,
        productId: line.productId,
        qty: line.qty,
        reversal: reversals.get(line.id) ?? null,
      })),
    });
  }
  return views.sort((left, right) => compareByOccurrence(right, left));
}

/** The lines that the write `writeId` booked, then their assignments. */
export function listBookedLines(
  timeline: Timeline,
  writeId: string,
): MovementsResponse["movements"] {
  const batches = timeline.ledger.movementBatches;
  const written = batches.find(({ id }) => id === writeId);
  const reversedId = written?.lines[0]?.reversesId;
  const batch = reversedId
    ? batches.find((other) => isCorrectionBatch(other) && other.lines[0]?.sourceId === reversedId)
    : written;
  if (!batch) return [];

  const sessionId = findChargedSession(batch, getPeriodAt(timeline, batch.occurredAt))?.id ?? null;
  const lineIds = new Set<string | null>(batch.lines.map((line) => line.id));
  const assignments = listAssignments(timeline.ledger).filter(({ sourceId }) =>
    lineIds.has(sourceId),
  );
  return [
    ...batch.lines.map(({ id, productId, qty }) => ({
      id,
      type: batch.type,
      productId,
      qty,
      sessionId,
    })),
    ...assignments.map(({ id, productId, qty, batch: { type } }) => ({
      id,
      type,
      productId,
      qty,
      sessionId,
    })),
  ];
}
