import { indexBy } from "../collections";
import type { CommandContext } from "../commands/context";
import { filterBySession } from "../ledger/changes";
import { haveSameFigures } from "../ledger/gap";
import type { Timeline } from "../ledger/types";
import type { Dispute } from "../schemas";

/**
 * Returns the dispute records that must change to match the counts: a new one for each difference,
 * an unruled one where the figures have changed, and a resolved one where they now agree.
 */
export function reconcileDisputes(timeline: Timeline, context: CommandContext): Dispute[] {
  const changed: Dispute[] = [];
  for (const { previous, next, lines, disputes } of timeline.gaps) {
    if (!previous || !next) continue;
    for (const dispute of disputes) {
      if (!lines.get(dispute.productId)?.isDisputed)
        changed.push({ ...dispute, resolvedAt: context.now });
    }

    const stored = indexBy(
      filterBySession(timeline.ledger.disputes, next.id),
      ({ productId }) => productId,
    );
    for (const line of lines.values()) {
      if (!line.isDisputed) continue;
      const existing = stored.get(line.productId);
      if (existing?.resolvedAt === null && haveSameFigures(existing, line)) continue;
      changed.push({
        id: existing?.id ?? context.createId(),
        sessionId: next.id,
        previousSessionId: previous.id,
        productId: line.productId,
        outgoingQty: line.outgoingQty,
        gapReturnedQty: line.gapReturnedQty,
        incomingQty: line.incomingQty,
        createdAt: existing?.createdAt ?? context.now,
        ruling: null,
        note: null,
        ruledBy: null,
        ruledAt: null,
        resolvedAt: null,
      });
    }
  }
  return changed;
}
