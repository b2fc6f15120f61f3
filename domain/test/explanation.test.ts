import { beforeEach, describe, expect, it } from "vitest";
import { explainSessionLines } from "../src";
import { TestSection } from "./support/test-section";

let section: TestSection;
let outgoingId: string;
const explainLines = (sessionId: string) => explainSessionLines(section.getSession(sessionId));
const listRemarks = (sessionId: string) =>
  explainLines(sessionId).flatMap(({ remarks }) => remarks);

beforeEach(() => {
  section = new TestSection();
  outgoingId = section.openSession("aicha", { baguette: 30, roll: 0 });
});

describe("a count of 15 that the incoming seller corrects to 13", () => {
  let incomingId: string;
  beforeEach(() => {
    incomingId = section.handOver(outgoingId, "brice", { baguette: 15 }, { baguette: 13 });
  });

  it("is an unruled dispute on both sides", () => {
    expect([outgoingId, incomingId].map(listRemarks)).toMatchObject([
      [{ kind: "unruled_dispute", side: "outgoing" }],
      [{ kind: "unruled_dispute", side: "incoming" }],
    ]);
  });

  it.each([
    ["incoming", [[{ kind: "ruling", previousQty: 15, qty: 13 }], []]],
    ["outgoing", [[], [{ kind: "ruling", previousQty: 13, qty: 15 }]]],
    ["loss", [[], []]],
  ] as const)("remarks on the ruling %s only where it changes a figure", (ruling, expected) => {
    section.ruleOnDispute(outgoingId, ruling);
    expect([outgoingId, incomingId].map(listRemarks)).toMatchObject(expected);
  });

  it("attributes a corrected incoming count to the correction alone", () => {
    section.correctCount(incomingId, "incoming", 14);
    expect(listRemarks(incomingId)).toMatchObject([
      { kind: "correction", correction: { previousValue: 13, value: 14 } },
    ]);
  });
});

it("remarks on a late delivery that the incoming count included", () => {
  section.endSession(outgoingId, { baguette: 5 });
  section.advanceMinutes(60);
  const incomingId = section.openSession("brice", { baguette: 15 });
  section.recordReceipt({ baguette: 10 }, { minutesAgo: 30 });
  expect(listRemarks(incomingId)).toEqual([{ kind: "late_delivery", signedQty: 15, qty: 5 }]);
});

it("remarks on a negative quantity sold", () => {
  section.endSession(outgoingId, { baguette: 31 });
  expect(listRemarks(outgoingId)).toEqual([{ kind: "count_error" }]);
});

it("puts the lines with remarks first", () => {
  section.recordReceipt({ loaf: 5 });
  section.setPrice("loaf", 1_100);
  expect(explainLines(outgoingId).map(({ line }) => line.productId)).toEqual(["loaf", "baguette"]);
});

it("omits a product that was only counted as 0", () => {
  expect(explainLines(outgoingId).map(({ line }) => line.productId)).toEqual(["baguette"]);
});
