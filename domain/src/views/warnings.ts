import { listUnique } from "../collections";
import type { WarningCode } from "../constants";
import { filterBySession, markVoided } from "../ledger/changes";
import { isInPeriod } from "../ledger/timeline";
import type { SessionSpan } from "../ledger/types";
import type { Ledger, Warning } from "../schemas";
import { isLateBatch } from "./movements";

/** What the administrator must see and accept before validating a session. */
export function listWarnings(ledger: Ledger, span: SessionSpan): Warning[] {
  const { session, lines, outgoingCount } = span;
  const periods = [span.gapBefore, span];
  const handovers = ledger.handovers.filter((handover) => handover.fromSessionId === session.id);
  const payments = markVoided(filterBySession(ledger.payments, session.id));
  const lateMovements = periods.flatMap((period) =>
    period.movements.filter(({ batch }) => isLateBatch(batch, period)),
  );
  const reversedReturns = ledger.movementBatches
    .filter((batch) => batch.type === "return" && batch.isReversal)
    .filter((batch) => periods.some((period) => isInPeriod(period, batch.occurredAt)))
    .flatMap((batch) => batch.lines);
  const movedLines = handovers
    .filter((handover) => handover.cancelledAt === null)
    .flatMap((handover) => handover.movedProductIds.map((productId) => ({ productId })));
  const hasLateTakings = payments.some(
    ({ createdBy, createdAt }) =>
      createdBy === session.sellerId &&
      outgoingCount !== null &&
      createdAt > outgoingCount.createdAt,
  );

  const warnings: Warning[] = [];
  function addWarning(code: WarningCode, isRaised: boolean): void {
    if (isRaised) warnings.push({ code, productIds: [] });
  }
  function addProductWarning(code: WarningCode, affectedLines: { productId: string }[]): void {
    const productIds = listUnique(affectedLines.map((line) => line.productId));
    if (productIds.length > 0) warnings.push({ code, productIds });
  }

  addProductWarning(
    "count_error",
    lines.filter((line) => line.countError),
  );
  addProductWarning("late_movement", lateMovements);
  addProductWarning("reversed_return", reversedReturns);
  addWarning(
    "cancelled_handover",
    handovers.some((handover) => handover.cancelledAt !== null),
  );
  addWarning("witnessed_count", Boolean(outgoingCount?.witnessId));
  addProductWarning("moved_movement", movedLines);
  addWarning("late_takings", hasLateTakings);
  addWarning(
    "repeated_reference",
    payments.some((payment) => payment.isRepeatedReference && !payment.isVoided),
  );
  addProductWarning(
    "price_change_uncounted",
    lines.filter((line) => line.awaitsQuickCount),
  );
  return warnings;
}
