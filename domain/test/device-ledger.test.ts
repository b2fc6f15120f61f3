import { beforeEach, describe, expect, it } from "vitest";
import {
  buildTimeline,
  computeStock,
  findOpenSpan,
  overlayPendingWrites,
  previewWrite,
  selectDeviceLedger,
} from "../src";
import { CLERK, createSeller, expectRefusal, TestSection } from "./support/test-section";

let section: TestSection;
beforeEach(() => {
  section = new TestSection();
});

let session: string;
beforeEach(() => {
  const outgoing = section.openSession("aicha", { baguette: 30 });
  section.recordPayment(outgoing, 2_250);
  session = section.handOver(outgoing, "brice", { baguette: 15 }, { baguette: 13 });
  section.ruleOnDispute(session, "outgoing");
  section.recordReceipt({ baguette: 50 }, { id: "booked receipt" });
  section.recordQuickCount(session, { baguette: 40 });
  section.recordPayment(session, 3_000);
});

const buildDeviceTimeline = (actor) =>
  buildTimeline(selectDeviceLedger(section.timeline.ledger, actor));

function createPendingMovement(id: string, type: "receipt" | "return", qty: number) {
  const body = {
    id,
    type,
    section: "bakery",
    reason: "unsold",
    lines: [{ productId: "baguette", qty }],
  } as const;
  return {
    write: { route: "recordMovement", body },
    actor: CLERK,
    occurredAt: section.now,
  } as const;
}

describe("a device's ledger", () => {
  it("gives the seller the same figures as the whole ledger", () => {
    const { lines, totals } = section.getSession(session);
    expect(findOpenSpan(buildDeviceTimeline(createSeller("brice")))).toMatchObject({
      lines,
      totals,
    });
  });

  it("holds none of the previous seller's takings", () => {
    expect(buildDeviceTimeline(createSeller("brice")).ledger.payments).toMatchObject([
      { amount: 3_000 },
    ]);
  });

  it.each([CLERK, createSeller("aicha")])("holds no takings for $id", (actor) => {
    expect(buildDeviceTimeline(actor).ledger.payments).toEqual([]);
  });
});

describe("pending writes", () => {
  const getStockQty = (pendingWrites) =>
    computeStock(overlayPendingWrites(buildDeviceTimeline(CLERK), pendingWrites)).lines[0].qty;

  it("show in the stock", () => {
    expect(
      getStockQty([
        createPendingMovement("a", "receipt", 10),
        createPendingMovement("b", "return", 45),
      ]),
    ).toBe(5);
  });

  it("count once when the server has already booked them", () => {
    expect(getStockQty([createPendingMovement("booked receipt", "receipt", 50)])).toBe(40);
  });

  it("are left out when the rules refuse them", () => {
    expect(
      getStockQty([
        createPendingMovement("a", "return", 41),
        createPendingMovement("b", "receipt", 1),
      ]),
    ).toBe(41);
  });

  it("can be checked before they are queued", () => {
    expectRefusal(
      () => previewWrite(buildDeviceTimeline(CLERK), createPendingMovement("a", "return", 41)),
      "exceeds_stock",
    );
  });
});
