import { beforeEach, describe, expect, it } from "vitest";
import * as domain from "../src";
import { ADMIN, createSeller, TestSection } from "./support/test-section";

let section: TestSection;
let sessionId: string;
const getSpan = () => domain.getSpan(section.timeline, sessionId);

beforeEach(() => {
  section = new TestSection();
  sessionId = section.openSession("aicha", { baguette: 10, loaf: 4, roll: 0 });
});

describe("getDutyState", () => {
  const listKinds = () =>
    ["aicha", "brice"].map((sellerId) => domain.getDutyState(section.timeline, sellerId).kind);

  it("tells the seller on duty from their colleague", () => {
    expect(listKinds()).toEqual(["on_duty", "colleague_on_duty"]);
  });

  it("gives each seller their side of a waiting handover", () => {
    section.signHandover(sessionId, { baguette: 1, loaf: 1 });
    expect(listKinds()).toEqual(["outgoing_handover", "incoming_handover"]);
  });

  it("puts the seller back on duty after a cancelled handover", () => {
    const handoverId = section.signHandover(sessionId, { baguette: 1, loaf: 1 });
    section.execute(domain.cancelHandover(handoverId));
    expect(listKinds()).toEqual(["on_duty", "colleague_on_duty"]);
  });

  it("is vacant after an end with no successor", () => {
    section.endSession(sessionId, { baguette: 1, loaf: 1 });
    expect(listKinds()).toEqual(["vacant", "vacant"]);
  });
});

describe("listHeldProducts", () => {
  const listProducts = () => domain.listHeldProducts(getSpan(), section.now);

  it("keeps a sold-out product and omits one that was never held", () => {
    section.recordQuickCount(sessionId, { loaf: 0 });
    expect(listProducts().map(({ line }) => line.productId)).toEqual(["baguette", "loaf"]);
  });

  it("sums only the deliveries of the last hour as recent", () => {
    section.recordReceipt({ baguette: 100 });
    section.advanceMinutes(61);
    section.recordReceipt({ baguette: 30 });
    section.recordReceipt({ baguette: 20 });
    expect(listProducts()[0].recentlyDeliveredQty).toBe(50);
  });

  it("stops treating a delivery as recent once it is counted", () => {
    section.recordReceipt({ baguette: 30 });
    section.recordQuickCount(sessionId, { baguette: 25 });
    expect(listProducts()[0].recentlyDeliveredQty).toBe(0);
  });
});

describe("getCountCoverage", () => {
  it("has no time before the first quick count", () => {
    expect(domain.getCountCoverage(getSpan()).countedAt).toBeNull();
  });

  it("takes the time of the latest quick count", () => {
    section.recordQuickCount(sessionId, { loaf: 3 });
    section.recordQuickCount(sessionId, { baguette: 5 });
    expect(domain.getCountCoverage(getSpan()).countedAt).toBe(section.now);
  });

  it("counts the products in stock that no quick count has named", () => {
    section.recordQuickCount(sessionId, { baguette: 5 });
    expect(domain.getCountCoverage(getSpan()).uncountedProductCount).toBe(1);
  });
});

describe("listStockEvents", () => {
  const listEvents = () => domain.listStockEvents(section.timeline.ledger, getSpan());
  const listKinds = () => listEvents().map(({ kind }) => kind);

  it("lists receipts and returns, newest first", () => {
    section.recordReceipt({ baguette: 50 });
    section.recordReturn({ baguette: 5 });
    expect(listKinds()).toEqual(["return", "receipt"]);
  });

  it("omits the movements of the gap that were booked before the opening", () => {
    section.endSession(sessionId, { baguette: 5, loaf: 0 });
    section.recordReceipt({ baguette: 50 });
    section.recordReturn({ baguette: 5 });
    sessionId = section.openSession("brice", {});
    expect(listKinds()).toEqual([]);
  });

  it("lists a delivery of the gap that was booked after the opening", () => {
    section.endSession(sessionId, { baguette: 0, loaf: 0 });
    section.advanceMinutes(60);
    sessionId = section.openSession("brice", {});
    section.recordReceipt({ baguette: 50 }, { minutesAgo: 30 });
    expect(listKinds()).toEqual(["receipt"]);
  });

  it("reports a correction once, with both quantities", () => {
    section.reverseMovement(section.recordReceipt({ baguette: 200 }), { qty: 180 });
    expect(listEvents()).toMatchObject([
      { kind: "receipt" },
      { kind: "reversal", bookedQty: 200, correctedQty: 180 },
    ]);
  });

  it("reports an upheld query as an answer and not as a correction", () => {
    const lineId = section.recordReceipt({ baguette: 200 });
    section.execute(domain.queryDelivery(lineId, { id: "query", qty: 180 }), {
      by: createSeller("aicha"),
    });
    section.execute(domain.answerDeliveryQuery("query", { answer: "upheld" }));
    expect(listKinds()).toEqual(["receipt", "answer"]);
  });
});

describe("listSessionEvents, after a handover with one correction", () => {
  let incomingId: string;
  const listEvents = (id: string) => domain.listSessionEvents(section.getSession(id));
  const listKinds = (id: string) => listEvents(id).map(({ kind }) => kind);

  beforeEach(() => {
    const lineId = section.recordReceipt({ baguette: 200 });
    section.execute(domain.queryDelivery(lineId, { id: "query", qty: 180 }), {
      by: createSeller("aicha"),
    });
    incomingId = section.handOver(sessionId, "brice", { baguette: 15, loaf: 0 }, { baguette: 13 });
  });

  it("reports the correction to the outgoing seller only", () => {
    expect([sessionId, incomingId].map(listKinds)).toEqual([["correction"], []]);
  });

  it("reports a ruling once to each seller", () => {
    section.ruleOnDispute(sessionId, "incoming");
    expect([sessionId, incomingId].map(listKinds)).toEqual([["ruling"], ["ruling"]]);
  });

  it("gives a changed ruling a new id", () => {
    section.ruleOnDispute(sessionId, "loss");
    const [firstEvent] = listEvents(sessionId);
    section.ruleOnDispute(sessionId, "incoming");
    expect(listEvents(sessionId)[0].id).not.toBe(firstEvent.id);
  });

  it("reports the answer to a query of the ended session", () => {
    section.execute(domain.answerDeliveryQuery("query", { answer: "declined" }));
    expect(listKinds(sessionId)).toContain("answer");
  });

  it("reports a change of the result by an administrator", () => {
    section.recordPayment(sessionId, 500, { by: ADMIN });
    expect(listKinds(sessionId)).toContain("result_change");
  });

  it("omits a change of the result by the seller", () => {
    section.recordPayment(sessionId, 500);
    expect(listKinds(sessionId)).not.toContain("result_change");
  });
});
