import { getAuthorship, type CommandContext, type Decision } from "../commands/context";
import { findSpan } from "../ledger/timeline";
import type { Timeline } from "../ledger/types";
import type { ResultChange } from "../schemas";
import { listChangedProductIds } from "./invariants";

/** Records who changed the result of a session whose outgoing count was signed, why and how much. */
export function listResultChanges(
  { cause }: Decision,
  before: Timeline,
  after: Timeline,
  context: CommandContext,
): ResultChange[] {
  if (!cause) return [];
  return before.spans.flatMap((spanBefore) => {
    const spanAfter = findSpan(after, spanBefore.session.id);
    if (!spanBefore.outgoingCount || !spanAfter) return [];
    const productIds = listChangedProductIds(spanBefore, spanAfter);
    const collectedDelta = spanAfter.totals.collected - spanBefore.totals.collected;
    const excusedDelta = spanAfter.totals.excused - spanBefore.totals.excused;
    if (productIds.length === 0 && collectedDelta === 0 && excusedDelta === 0) return [];
    return {
      ...getAuthorship(context),
      id: context.createId(),
      sessionId: spanAfter.session.id,
      cause: cause.code,
      note: cause.note ?? null,
      productIds,
      expectedDelta: spanAfter.totals.expected - spanBefore.totals.expected,
      collectedDelta,
      excusedDelta,
    };
  });
}
