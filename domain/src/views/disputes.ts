import { indexBy } from "../collections";
import { getMissingQty } from "../ledger/gap";
import { buildPriceSchedule, getSessionPrice, splitByPrice, sumTiers } from "../ledger/pricing";
import { fillRunningFigures } from "../ledger/steps";
import { findSpan } from "../ledger/timeline";
import type { Gap, Timeline } from "../ledger/types";
import type { DisputeView, Product, SessionRecord } from "../schemas";

type CountChange = { kind: "incoming" | "outgoing"; fromQty: number; toQty: number };

/** What `change` to one count of `product` adds to the expected amount of `session`. */
function computeCost(
  timeline: Timeline,
  session: SessionRecord,
  product: Product,
  change: CountChange,
): number {
  const { ledger } = timeline;
  const steps = findSpan(timeline, session.id)?.stepsByProduct.get(product.id);
  if (!steps || session.cutOffAt === null) {
    // Without the session's final sales, the price at its side of the gap applies.
    const isIncoming = change.kind === "incoming";
    const pricedAt = isIncoming ? session.openedAt : session.cutOffAt;
    const qty = isIncoming ? change.toQty - change.fromQty : change.fromQty - change.toQty;
    return sumTiers([{ qty, unitPrice: getSessionPrice(ledger, session, product, pricedAt) }]);
  }

  const computeExpected = (qty: number): number => {
    const changedSteps = steps.map((step) => ({
      ...step,
      qty: step.kind === change.kind ? qty : step.qty,
    }));
    fillRunningFigures(changedSteps);
    const schedule = buildPriceSchedule(ledger, session, product, changedSteps);
    return sumTiers(splitByPrice(schedule, changedSteps.at(-1)?.soldSoFar ?? 0));
  };
  return computeExpected(change.toQty) - computeExpected(change.fromQty);
}

/** The disputes across `gap`, in shelf order. */
export function buildDisputeViews(timeline: Timeline, gap: Gap | null): DisputeView[] {
  if (!gap?.previous || !gap.next) return [];
  const { previous, next } = gap;
  const disputesByProduct = indexBy(gap.disputes, (dispute) => dispute.productId);
  return timeline.ledger.products.flatMap((product) => {
    const dispute = disputesByProduct.get(product.id);
    if (!dispute) return [];
    const { outgoingQty, incomingQty } = dispute;
    const missingQty = getMissingQty(dispute);
    return {
      ...dispute,
      outgoingSellerId: previous.sellerId,
      incomingSellerId: next.sellerId,
      missingQty,
      outgoingCost: computeCost(timeline, previous, product, {
        kind: "outgoing",
        fromQty: outgoingQty,
        toQty: outgoingQty - missingQty,
      }),
      incomingCost: computeCost(timeline, next, product, {
        kind: "incoming",
        fromQty: incomingQty,
        toQty: incomingQty + missingQty,
      }),
    };
  });
}
