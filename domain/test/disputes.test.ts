import { beforeEach, describe, expect, it } from "vitest";
import { expectRefusal, TestSection } from "./support/test-section";

let section: TestSection;
beforeEach(() => {
  section = new TestSection();
});

describe("outgoing says 15 and incoming says 13", () => {
  let outgoing: string;
  let incoming: string;
  const getBothFigures = () => [
    section.getLine(outgoing).outgoing,
    section.getLine(incoming).incoming,
  ];
  beforeEach(() => {
    outgoing = section.openSession("aicha", { baguette: 30 });
    incoming = section.handOver(outgoing, "brice", { baguette: 15 }, { baguette: 13 });
  });

  it("leaves each seller on their own figure until a ruling", () => {
    expect(getBothFigures()).toEqual([15, 13]);
  });

  it("shows the dispute on both sessions with its cost to each seller", () => {
    const expected = [{ missingQty: 2, outgoingCost: 300, incomingCost: 300, ruling: null }];
    expect(section.getSession(outgoing).disputes).toMatchObject(expected);
    expect(section.getSession(incoming).disputes).toMatchObject(expected);
  });

  it.each([
    ["outgoing", [15, 15]],
    ["incoming", [13, 13]],
    ["loss", [15, 13]],
  ] as const)("applies the ruling %s", (ruling, expected) => {
    section.ruleOnDispute(outgoing, ruling);
    expect(getBothFigures()).toEqual(expected);
  });

  it("keeps the signed figure beside the ruled one", () => {
    section.ruleOnDispute(outgoing, "incoming");
    expect(section.getLine(outgoing)).toMatchObject({ signedOutgoing: 15, outgoing: 13 });
  });

  it("records who changed the signed result, why and by how much", () => {
    section.ruleOnDispute(outgoing, "incoming", "Recounted together");
    expect(section.getSession(outgoing).resultChanges).toMatchObject([
      {
        cause: "ruling",
        createdBy: "admin",
        note: "Recounted together",
        expectedDelta: 300,
        productIds: ["baguette"],
      },
    ]);
  });

  it("blocks validation until there is a ruling", () => {
    expectRefusal(() => section.validateSession(outgoing), "needs_review");
  });

  it("refuses a ruling that would alter a closed session", () => {
    section.ruleOnDispute(outgoing, "loss");
    section.validateAndClose(outgoing);
    expectRefusal(() => section.ruleOnDispute(outgoing, "incoming"), "session_closed");
  });

  it("accepts a ruling that leaves the closed session as it is", () => {
    section.ruleOnDispute(outgoing, "loss");
    section.validateAndClose(outgoing);
    section.ruleOnDispute(outgoing, "outgoing");
    expect(getBothFigures()).toEqual([15, 15]);
  });

  it("is settled by correcting both counts", () => {
    section.correctCount(outgoing, "outgoing", 14);
    expect(getBothFigures()).toEqual([14, 14]);
    expect(section.getSession(outgoing).disputes).toEqual([]);
  });

  it("needs a new ruling after one side is corrected", () => {
    section.ruleOnDispute(outgoing, "outgoing");
    section.correctCount(incoming, "incoming", 14, { includeNeighbour: false });
    expect(section.getSession(incoming).disputes).toMatchObject([{ missingQty: 1, ruling: null }]);
  });

  it("refuses a correction that would reach a validated neighbour", () => {
    section.ruleOnDispute(outgoing, "loss");
    section.validateSession(outgoing);
    expectRefusal(() => section.correctCount(incoming, "incoming", 14), "session_validated");
  });
});

describe("opening after a gap", () => {
  let previous: string;
  beforeEach(() => {
    previous = section.openSession("aicha", { baguette: 20 });
    section.endSession(previous, { baguette: 20 });
    section.advanceMinutes(600);
  });

  it("has nothing to differ from in the section's first count", () => {
    expect(section.getSession(previous).disputes).toEqual([]);
  });

  it("raises a dispute even when the previous session is closed", () => {
    section.validateAndClose(previous);
    section.openSession("brice", { baguette: 17 });
    expect(section.getSession(previous).disputes).toMatchObject([{ missingQty: 3 }]);
  });

  it("raises a dispute for a product that the outgoing count missed", () => {
    const session = section.openSession("brice", { baguette: 20, loaf: 2 });
    expect(section.getSession(session).disputes).toMatchObject([
      { productId: "loaf", missingQty: -2, outgoingCost: -2_000 },
    ]);
  });

  it("allows for the gap's returns", () => {
    section.recordReturn({ baguette: 12 });
    expect(section.getSession(section.openSession("brice", { baguette: 8 })).disputes).toEqual([]);
  });

  it("adds the gap's returns back when the incoming count was right", () => {
    section.recordReturn({ baguette: 12 });
    section.ruleOnDispute(section.openSession("brice", { baguette: 5 }), "incoming");
    expect(section.getLine(previous).outgoing).toBe(17);
  });

  it("drops a dispute that a late return explains", () => {
    const session = section.openSession("brice", { baguette: 8 });
    section.recordReturn({ baguette: 12 }, { minutesAgo: 60 });
    expect(section.getSession(session).disputes).toEqual([]);
  });

  it("drops a dispute that a late delivery explains, and charges the delivery once", () => {
    const session = section.openSession("brice", { baguette: 30 });
    section.recordReceipt({ baguette: 10 }, { minutesAgo: 60 });
    expect(section.getSession(session).disputes).toEqual([]);
    expect(section.getLine(session)).toMatchObject({
      signedIncoming: 30,
      incoming: 20,
      assigned: 10,
      stock: 30,
    });
  });

  it("keeps the dispute when the count included a delivery that the seller was shown", () => {
    section.recordReceipt({ baguette: 10 });
    const session = section.openSession("brice", { baguette: 30 });
    expect(section.getSession(session).disputes).toMatchObject([{ missingQty: -10 }]);
  });
});
