import { beforeEach, describe, expect, it } from "vitest";
import { addForgottenMovement, answerDeliveryQuery, queryDelivery } from "../src";
import { CLERK, createSeller, expectRefusal, TestSection } from "./support/test-section";

let section: TestSection;
beforeEach(() => {
  section = new TestSection();
});

function listAssignmentRecords() {
  return section.timeline.ledger.movementBatches
    .filter((batch) => batch.type === "assignment")
    .map(({ sessionId, isReversal, lines }) => [
      sessionId,
      isReversal ? -lines[0].qty : lines[0].qty,
    ]);
}

describe("deliveries", () => {
  it("are assigned to the open session", () => {
    const session = section.openSession("aicha", {});
    section.recordReceipt({ baguette: 50 });
    expect(listAssignmentRecords()).toEqual([[session, 50]]);
  });

  it("wait while nobody is on duty", () => {
    section.recordReceipt({ baguette: 10 });
    expect(section.getStockLine()).toMatchObject({ qty: 0, unassignedQty: 10 });
  });

  it("go once to the next session after waiting", () => {
    section.recordReceipt({ baguette: 10 });
    const session = section.openSession("aicha", {});
    section.handOver(session, "brice", { baguette: 4 });
    expect(listAssignmentRecords()).toEqual([[session, 10]]);
  });
});

describe("a late delivery", () => {
  let outgoing: string;
  beforeEach(() => {
    outgoing = section.openSession("aicha", { baguette: 10 });
    section.advanceMinutes(480);
    section.handOver(outgoing, "brice", { baguette: 90 });
    section.advanceMinutes(20);
  });

  it("goes to the seller who had it, with a warning", () => {
    section.recordReceipt({ baguette: 100 }, { minutesAgo: 30 });
    expect(section.getLine(outgoing)).toMatchObject({ assigned: 100, sold: 20 });
    expect(section.listWarningCodes(outgoing)).toEqual(["late_movement"]);
  });

  it("is refused by a closed session", () => {
    section.validateAndClose(outgoing);
    expectRefusal(
      () => section.recordReceipt({ baguette: 100 }, { minutesAgo: 30 }),
      "session_closed",
    );
  });
});

describe("returns", () => {
  it("cannot exceed the stock held", () => {
    section.openSession("aicha", { baguette: 20 });
    expectRefusal(() => section.recordReturn({ baguette: 25 }), "exceeds_stock");
  });

  it("must fit the stock at the time they happened", () => {
    section.openSession("aicha", { baguette: 5 });
    section.advanceMinutes(60);
    section.recordReceipt({ baguette: 100 });
    expectRefusal(
      () => section.recordReturn({ baguette: 10 }, { minutesAgo: 30 }),
      "exceeds_stock",
    );
  });

  it("must fit the stock since they happened", () => {
    section.openSession("aicha", { baguette: 20 });
    section.advanceMinutes(60);
    section.recordReturn({ baguette: 15 });
    expectRefusal(
      () => section.recordReturn({ baguette: 10 }, { minutesAgo: 30 }),
      "exceeds_stock",
    );
  });

  describe("in a gap with 5 left and 10 waiting", () => {
    beforeEach(() => {
      section.endSession(section.openSession("aicha", { baguette: 5 }), { baguette: 5 });
      section.recordReceipt({ baguette: 10 });
    });

    it("take from the shelf first, then from waiting deliveries", () => {
      section.recordReturn({ baguette: 8 });
      expect(section.getStockLine()).toMatchObject({ qty: 0, unassignedQty: 7 });
    });

    it("never take more than both", () => {
      expectRefusal(() => section.recordReturn({ baguette: 16 }), "exceeds_stock");
    });

    it("leave only the rest to be assigned", () => {
      section.recordReturn({ baguette: 8 });
      const session = section.openSession("brice", {});
      expect(listAssignmentRecords()).toEqual([[session, 7]]);
    });
  });
});

describe("reversing a receipt of 200", () => {
  let session: string;
  let lineId: string;
  beforeEach(() => {
    session = section.openSession("aicha", {});
    lineId = section.recordReceipt({ baguette: 200 });
  });

  it("reverses its assignment and assigns the right quantity", () => {
    section.reverseMovement(lineId, { by: CLERK, qty: 20 });
    expect(listAssignmentRecords()).toEqual([
      [session, 200],
      [session, -200],
      [session, 20],
    ]);
  });

  it("books the right quantity at the original's time", () => {
    const incoming = section.handOver(session, "brice", { baguette: 5 });
    section.reverseMovement(lineId, { qty: 20 });
    expect([section.getLine(session).assigned, section.getLine(incoming).assigned]).toEqual([
      20, 0,
    ]);
  });

  it("keeps the original in view", () => {
    section.reverseMovement(lineId, { qty: 20 });
    expect(section.getSession(session).movements).toMatchObject([
      { isCorrection: true, lines: [{ qty: 20, reversal: null }] },
      { isCorrection: false, lines: [{ qty: 200, reversal: { note: "typo", correctedQty: 20 } }] },
    ]);
  });

  it("works once", () => {
    section.reverseMovement(lineId);
    expectRefusal(() => section.reverseMovement(lineId), "already_reversed");
  });

  it("is for the administrator once the session has ended", () => {
    section.endSession(session, { baguette: 5 });
    expectRefusal(() => section.reverseMovement(lineId, { by: CLERK }), "forbidden");
  });

  it("is refused when more than the right quantity was returned", () => {
    section.recordReturn({ baguette: 50 });
    expectRefusal(() => section.reverseMovement(lineId, { qty: 20 }), "exceeds_stock");
  });
});

describe("a query that 180 came, not 200", () => {
  let session: string;
  let lineId: string;
  const sendQuery = (sellerId: string, id: string) =>
    section.execute(queryDelivery(lineId, { id, qty: 180 }), { by: createSeller(sellerId) });
  beforeEach(() => {
    session = section.openSession("aicha", {});
    lineId = section.recordReceipt({ baguette: 200 });
    sendQuery("aicha", "query");
  });

  it.each([
    ["upheld", 180],
    ["declined", 200],
  ] as const)("when %s leaves %i assigned", (answer, expected) => {
    section.execute(answerDeliveryQuery("query", { answer }));
    expect(section.getLine(session).assigned).toBe(expected);
  });

  it.each([0, 180, 190])(
    "gives 180 when upheld after the clerk corrected the line to %i",
    (qty) => {
      section.reverseMovement(lineId, { by: CLERK, qty });
      section.execute(answerDeliveryQuery("query", { answer: "upheld" }));
      expect(section.getLine(session).assigned).toBe(180);
    },
  );

  it("blocks validation until it is answered", () => {
    section.endSession(session, { baguette: 0 });
    expectRefusal(() => section.validateSession(session), "needs_review");
  });

  it("cannot be made twice", () => {
    expectRefusal(() => sendQuery("aicha", "second query"), "already_queried");
  });

  it("cannot be made by another seller", () => {
    expectRefusal(() => sendQuery("brice", "second query"), "forbidden");
  });
});

describe("a forgotten movement", () => {
  function addForgotten(session: string, type: "receipt" | "return", qty: number) {
    const lines = [{ productId: "baguette", qty }];
    section.execute(
      addForgottenMovement(session, {
        id: "forgotten",
        type,
        lines,
        reason: "damaged",
        note: "forgot",
      }),
    );
  }

  it("is added to a handed-over session", () => {
    const session = section.openSession("aicha", { baguette: 10 });
    section.endSession(session, { baguette: 40 });
    addForgotten(session, "receipt", 50);
    expect(section.getLine(session)).toMatchObject({ assigned: 50, sold: 20 });
  });

  it("can be a return of a product that a later quick count found sold out", () => {
    const session = section.openSession("aicha", { baguette: 10 });
    section.recordQuickCount(session, { baguette: 0 });
    section.endSession(session, {});
    addForgotten(session, "return", 4);
    expect(section.getLine(session)).toMatchObject({ returned: 4, sold: 6 });
  });

  it("is refused for an open session", () => {
    expectRefusal(
      () => addForgotten(section.openSession("aicha", {}), "receipt", 5),
      "wrong_state",
    );
  });
});
