import { beforeEach, describe, expect, it } from "vitest";
import { cancelHandover, closeSession, reopenSession } from "../src";
import { createSeller, expectRefusal, TestSection } from "./support/test-section";

let section: TestSection;
beforeEach(() => {
  section = new TestSection();
});

describe("a session's result", () => {
  it("is 40 sold, 6,000 expected and 500 short in the worked example", () => {
    const session = section.openSession("aicha", { baguette: 10 });
    section.recordReceipt({ baguette: 50 });
    section.recordReturn({ baguette: 5 });
    section.recordPayment(session, 4_000);
    section.recordPayment(session, 1_000, { method: "orange_money" });
    section.recordPayment(session, 500, { method: "mtn_money" });
    section.endSession(session, { baguette: 15 });
    expect(section.getSession(session).totals).toMatchObject({
      soldQty: 40,
      expected: 6_000,
      collected: 5_500,
      shortfall: 500,
      surplus: 0,
      shortfallRate: 500 / 6_000,
    });
  });

  it("shows a surplus apart from the shortfall", () => {
    const session = section.openSession("aicha", { baguette: 10 });
    section.recordPayment(session, 1_700);
    section.endSession(session, { baguette: 0 });
    expect(section.getSession(session).totals).toMatchObject({ shortfall: 0, surplus: 200 });
  });

  it("keeps a negative quantity sold in the sum and flags it", () => {
    const session = section.openSession("aicha", { baguette: 10, loaf: 2 });
    section.handOver(session, "brice", { baguette: 12, loaf: 1 });
    expect(section.getLine(session)).toMatchObject({ sold: -2, countError: true });
    expect(section.getSession(session).totals.expected).toBe(700);
  });

  it("has a rate of 0 when expected is below 0", () => {
    const session = section.openSession("aicha", { baguette: 10 });
    section.endSession(session, { baguette: 12 });
    expect(section.getSession(session).totals).toMatchObject({ expected: -300, shortfallRate: 0 });
  });
});

describe("opening", () => {
  it("is refused while a session is open", () => {
    section.openSession("aicha", {});
    expectRefusal(() => section.openSession("brice", {}), "session_already_open");
  });

  it("is refused while a handover waits", () => {
    section.signHandover(section.openSession("aicha", {}), {});
    expectRefusal(() => section.openSession("brice", {}), "session_already_open");
  });

  it("is refused when it happened before the previous session ended", () => {
    const session = section.openSession("aicha", {});
    section.advanceMinutes(60);
    section.endSession(session, {});
    expectRefusal(
      () => section.openSession("brice", {}, { minutesAgo: 30 }),
      "session_already_open",
    );
  });

  it("takes the movements booked since it happened when it arrives late", () => {
    section.recordReceipt({ baguette: 40 });
    section.recordReturn({ baguette: 5 });
    const session = section.openSession("aicha", {}, { minutesAgo: 30 });
    expect(section.getLine(session)).toMatchObject({ assigned: 40, returned: 5, stock: 35 });
  });
});

describe("counts", () => {
  it("must name every product in stock", () => {
    const session = section.openSession("aicha", { baguette: 10, loaf: 3 });
    expect(() => section.endSession(session, { baguette: 2 })).toThrow(
      expect.objectContaining({ code: "count_incomplete", details: { productIds: ["loaf"] } }),
    );
  });

  it("need not name a product that is only waiting", () => {
    section.recordReceipt({ baguette: 10 });
    expect(section.getLine(section.openSession("aicha", {}))).toMatchObject({
      incoming: 0,
      stock: 10,
    });
  });

  it("give the stock and the expected amount so far", () => {
    const session = section.openSession("aicha", { baguette: 10 });
    section.recordReceipt({ baguette: 50 });
    section.recordQuickCount(session, { baguette: 22 });
    section.recordReceipt({ baguette: 30 });
    expect(section.getLine(session)).toMatchObject({ stock: 52, expected: 5_700, outgoing: null });
  });

  it("leave the final quantity sold to the outgoing count", () => {
    const session = section.openSession("aicha", { baguette: 60 });
    section.recordQuickCount(session, { baguette: 2 });
    section.endSession(session, { baguette: 20 });
    expect(section.getLine(session)).toMatchObject({ sold: 40, countError: false });
  });

  it("are refused once the outgoing count is signed", () => {
    const session = section.openSession("aicha", {});
    section.signHandover(session, {});
    expectRefusal(() => section.recordQuickCount(session, {}), "wrong_state");
  });
});

describe("a count signed after its cut-off", () => {
  let session: string;
  beforeEach(() => {
    session = section.openSession("aicha", { baguette: 50 });
    section.advanceMinutes(120);
    section.recordReceipt({ baguette: 100 }, { minutesAgo: 30 });
  });

  it("is stale for an end with no successor", () => {
    expectRefusal(
      () => section.endSession(session, { baguette: 20 }, { minutesAgo: 60 }),
      "count_stale",
    );
  });

  it("moves the later delivery to the incoming seller of a handover", () => {
    const handover = section.signHandover(session, { baguette: 20 }, { minutesAgo: 60 });
    const incoming = section.confirmHandover(
      handover,
      "brice",
      { baguette: 20 },
      { minutesAgo: 55 },
    );
    expect(section.getLine(session)).toMatchObject({ assigned: 0, sold: 30 });
    expect(section.getLine(incoming)).toMatchObject({ incoming: 20, assigned: 100 });
  });

  it("warns that the handover moved a movement", () => {
    section.signHandover(session, { baguette: 20 }, { minutesAgo: 60 });
    expect(section.listWarningCodes(session)).toEqual(["moved_movement"]);
  });
});

describe("a waiting handover", () => {
  let session: string;
  let handover: string;
  beforeEach(() => {
    session = section.openSession("aicha", { baguette: 30 });
    handover = section.signHandover(session, { baguette: 10 });
  });

  it("gives the outgoing seller their result while the session is still open", () => {
    expect(section.getSession(session)).toMatchObject({
      state: "open",
      totals: { expected: 3_000 },
    });
  });

  it("cannot be confirmed by the outgoing seller", () => {
    expectRefusal(
      () => section.confirmHandover(handover, "aicha", { baguette: 10 }),
      "same_seller",
    );
  });

  it("cannot be cancelled by another seller", () => {
    expectRefusal(
      () => section.execute(cancelHandover(handover), { by: createSeller("brice") }),
      "forbidden",
    );
  });

  it("gives the gap's deliveries back to the session when cancelled", () => {
    section.recordReceipt({ baguette: 40 });
    section.execute(cancelHandover(handover));
    expect(section.getLine(session)).toMatchObject({ assigned: 40, stock: 70, sold: 0 });
  });

  it("keeps its count on record when cancelled", () => {
    section.execute(cancelHandover(handover));
    expect(section.getSession(session).counts.at(-1)).toMatchObject({
      kind: "outgoing",
      isCancelled: true,
    });
  });
});

describe("states", () => {
  let session: string;
  beforeEach(() => {
    session = section.openSession("aicha", {});
  });

  it("refuse to validate an open session", () => {
    expectRefusal(() => section.validateSession(session), "wrong_state");
  });

  it("refuse to close a session that is not validated", () => {
    section.endSession(session, {});
    expectRefusal(() => section.execute(closeSession(session)), "wrong_state");
  });

  it("refuse a payment once validated", () => {
    section.endSession(session, {});
    section.validateSession(session);
    expect(() => section.recordPayment(session, 100)).toThrow("Session validated");
  });

  it("go back from validated to handed over", () => {
    section.endSession(session, {});
    section.validateSession(session);
    section.execute(reopenSession(session));
    expect(section.getSession(session)).toMatchObject({ state: "handed_over", validatedBy: null });
  });

  it("never go back from closed", () => {
    section.endSession(session, {});
    section.validateAndClose(session);
    expect(() => section.execute(reopenSession(session))).toThrow("Session closed");
  });
});
