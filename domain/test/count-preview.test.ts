import { beforeEach, describe, expect, it } from "vitest";
import { getSpan, previewIncomingCount, previewOutgoingCount, suggestShelfQty } from "../src";
import { TestSection, type Quantities } from "./support/test-section";

let section: TestSection;
let sessionId: string;

/** A count finished now. The clock then moves on by a minute. */
function finishCount(quantities: Quantities) {
  section.advanceMinutes(1);
  const counts = Object.entries(quantities).map(([productId, qty]) => ({ productId, qty }));
  const count = { id: section.createId(), counts, occurredAt: section.now };
  section.advanceMinutes(1);
  return count;
}

function previewOutgoing(count: ReturnType<typeof finishCount>) {
  return previewOutgoingCount(
    section.timeline,
    getSpan(section.timeline, sessionId).session,
    count,
  );
}

beforeEach(() => {
  section = new TestSection();
  sessionId = section.openSession("aicha", { baguette: 20 });
  section.advanceMinutes(60);
});

describe("previewOutgoingCount", () => {
  it("leaves a later delivery out of the held stock", () => {
    const count = finishCount({ baguette: 15 });
    section.recordReceipt({ baguette: 100 });
    expect(previewOutgoing(count)).toMatchObject({
      lines: [{ qty: 15, heldQty: 20 }],
      laterMovements: [{ qty: 100 }],
    });
  });

  it("lists a product whose earlier delivery was reported late as uncounted", () => {
    const count = finishCount({ baguette: 15 });
    section.recordReceipt({ loaf: 6 }, { minutesAgo: 30 });
    expect(previewOutgoing(count).uncountedIds).toEqual(["loaf"]);
  });
});

describe("previewIncomingCount", () => {
  it("finds a difference from an outgoing count that is not signed yet", () => {
    const { timeline } = previewOutgoing(finishCount({ baguette: 15 }));
    const preview = previewIncomingCount(timeline, "brice", finishCount({ baguette: 13 }));
    expect(preview.differences).toMatchObject([{ qty: 13, stock: { qty: 15 } }]);
  });

  it("finds no difference where a return in the gap explains it", () => {
    section.endSession(sessionId, { baguette: 20 });
    section.recordReturn({ baguette: 12 });
    const count = finishCount({ baguette: 8 });
    expect(previewIncomingCount(section.timeline, "brice", count).differences).toEqual([]);
  });

  it("lists only the deliveries from before the count was finished", () => {
    section.endSession(sessionId, { baguette: 5 });
    section.recordReceipt({ baguette: 10 });
    const count = finishCount({ baguette: 5 });
    section.recordReceipt({ baguette: 30 });
    expect(previewIncomingCount(section.timeline, "brice", count).deliveries).toMatchObject([
      { qty: 10 },
    ]);
  });
});

describe("suggestShelfQty, with 5 left and 10 delivered", () => {
  it.each([
    [15, 5],
    [13, 3],
    [5, null],
    [7, null],
    [0, null],
  ])("answers a count of %i with %s", (countedQty, expectedQty) => {
    const stock = { productId: "baguette", qty: 5, unassignedQty: 10 };
    expect(suggestShelfQty(stock, countedQty)).toBe(expectedQty);
  });
});
