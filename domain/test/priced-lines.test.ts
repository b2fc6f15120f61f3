import { beforeEach, expect, it } from "vitest";
import { listPricedCountLines, listPricedMovements } from "../src";
import { TestSection } from "./support/test-section";

let section: TestSection;
let sessionId: string;

beforeEach(() => {
  section = new TestSection();
  sessionId = section.openSession("aicha", { baguette: 10 });
  section.recordReceipt({ baguette: 50 });
  section.setPrice("baguette", 175);
  section.recordReceipt({ baguette: 20 });
  section.endSession(sessionId, { baguette: 5 });
  section.setPrice("baguette", 200);
});

it("prices each movement line at the time of its movement", () => {
  expect(listPricedMovements(section.timeline)).toMatchObject([
    { lines: [{ qty: 20, unitPrice: 175 }] },
    { lines: [{ qty: 50, unitPrice: 150 }] },
  ]);
});

it("prices each count line at the time of its count", () => {
  const session = section.getSession(sessionId);

  expect(session.counts.flatMap((count) => listPricedCountLines(session, count))).toMatchObject([
    { qty: 10, unitPrice: 150 },
    { qty: 5, unitPrice: 175 },
  ]);
});
