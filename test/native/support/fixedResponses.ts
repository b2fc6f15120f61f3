import { buildTraceEntries, type RouteName, type RouteResponse } from "@fournil/domain";

import type { StandInDriver } from "./standInDriver";

export type FixedResponses = { [Name in RouteName]?: RouteResponse<Name> };

const QR_SVG = '<svg viewBox="0 0 3 3"><path stroke="#000000" d="M0 0.5h2"/></svg>';

/** Responses for the routes that the stand-in does not implement. */
export function buildFixedResponses(driver: StandInDriver): FixedResponses {
  const { shop, admin } = driver;
  const now = shop.getTime();
  const productId = driver.getProductId("Baguette");
  const traceEntries = buildTraceEntries(shop.timelines.bakery, productId);
  const totals = { received: 50, returned: 5, sold: 40, soldValue: 6_000 };

  return {
    listProductTotals: {
      items: [
        {
          ...totals,
          productId,
          remaining: 13,
          returnedByReason: { unsold: 5, damaged: 0, expired: 0 },
        },
      ],
    },
    listTraceEntries: { items: traceEntries, nextCursor: null },
    getTraceSummary: {
      ...totals,
      opening: 0,
      firstCount: 10,
      soldByEarlierSession: 0,
      soldAfterRange: 0,
      lost: 0,
      disputed: 2,
      closing: 13,
      lossCount: 1,
      largestLosses: traceEntries.filter((entry) => entry.kind === "dispute"),
    },
    listPriceChanges: {
      items: [
        {
          id: shop.createId(),
          productId,
          oldPrice: 125,
          newPrice: 150,
          createdBy: admin.id,
          createdAt: now,
        },
      ],
    },
    listAuditEntries: {
      items: [
        {
          id: 1,
          userId: admin.id,
          deviceId: null,
          action: "product_updated",
          entity: "product",
          entityId: productId,
          sessionId: null,
          at: now,
          before: { unitPrice: 125 },
          after: { unitPrice: 150 },
        },
      ],
      nextCursor: null,
    },
    getBackupStatus: {
      items: [{ fileName: "fournil.dump", createdAt: now, sizeBytes: 48_000 }],
      isRunning: false,
      isOverdue: false,
      failure: { failedAt: now, reason: "disk_full" },
    },
    getServerAddresses: {
      items: [{ url: "http://127.0.0.1:4780", isLoopback: true, qrSvg: QR_SVG }],
    },
  };
}
