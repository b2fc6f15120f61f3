import { computeStock, type PendingDecisions, type PendingItems } from "@fournil/domain";

import type { CallContext } from "./route-handlers";
import { listSessionSummaries } from "./session-summaries";

function countItems([oldest, ...others]: { sessionId: string }[]): PendingItems {
  return oldest ? { sessionId: oldest.sessionId, count: others.length + 1 } : null;
}

/** The stand-in keeps no refused entries and changes no prices, so those two are always empty. */
export function buildPendingDecisions(context: CallContext): PendingDecisions {
  const timelines = context.shop.listTimelines();
  const disputes = timelines.flatMap(({ gaps }) => gaps.flatMap((gap) => gap.disputes));
  const queries = timelines.flatMap(({ ledger }) => ledger.deliveryQueries);
  const unassignedStock = timelines.map((timeline) => ({
    section: timeline.ledger.section,
    lines: computeStock(timeline).lines.flatMap(({ productId, unassignedQty: qty }) =>
      qty > 0 ? { productId, qty } : [],
    ),
  }));

  return {
    disputes: countItems(disputes.filter(({ ruling }) => ruling === null)),
    deliveryQueries: countItems(queries.filter(({ answer }) => answer === null)),
    refusedEntries: null,
    handedOverSessionCount: listSessionSummaries(context, { state: "handed_over" }).length,
    validatedSessionCount: listSessionSummaries(context, { state: "validated" }).length,
    unassignedStock: unassignedStock.filter(({ lines }) => lines.length > 0),
    awaitedQuickCounts: [],
    lockedUsers: context.shop
      .listUsers()
      .flatMap(({ id, lockedUntil }) => (lockedUntil ? { id, lockedUntil } : [])),
  };
}
