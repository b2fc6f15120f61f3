import { beforeEach, describe, expect, it } from "vitest";
import { aggregateSessions, correctPrice, excuseShortfall } from "../src";
import { ADMIN, expectRefusal, TestSection } from "./support/test-section";

let section: TestSection;
beforeEach(() => {
  section = new TestSection();
});

describe("a price change from 150 to 175", () => {
  it("splits the sales at the next count", () => {
    const session = section.openSession("aicha", { baguette: 300 });
    section.setPrice("baguette", 175);
    section.recordQuickCount(session, { baguette: 100 });
    section.endSession(session, { baguette: 0 });
    expect(section.getLine(session)).toMatchObject({
      expected: 47_500,
      priceTiers: [
        { qty: 200, unitPrice: 150 },
        { qty: 100, unitPrice: 175 },
      ],
    });
  });

  it("prices what arrives afterwards at the new price", () => {
    const session = section.openSession("aicha", { baguette: 20 });
    section.setPrice("baguette", 175);
    section.recordReceipt({ baguette: 100 });
    section.endSession(session, { baguette: 0 });
    expect(section.getLine(session).expected).toBe(20_500);
  });

  it("gives the old price to no more units than are sold in the end", () => {
    const session = section.openSession("aicha", { baguette: 100 });
    section.setPrice("baguette", 175);
    section.recordQuickCount(session, { baguette: 10 });
    section.endSession(session, { baguette: 40 });
    expect(section.getLine(session).priceTiers).toEqual([{ qty: 60, unitPrice: 150 }]);
  });

  it("prices the whole next session when made in a gap", () => {
    section.endSession(section.openSession("aicha", { baguette: 20 }), { baguette: 10 });
    section.setPrice("baguette", 175);
    const session = section.openSession("brice", { baguette: 10 });
    section.endSession(session, { baguette: 0 });
    expect(section.getLine(session).expected).toBe(1_750);
  });

  it("leaves an ended session as it is", () => {
    const session = section.openSession("aicha", { baguette: 20 });
    section.endSession(session, { baguette: 10 });
    section.setPrice("baguette", 175);
    expect(section.getLine(session).expected).toBe(1_500);
  });

  it("awaits a quick count of a product in stock", () => {
    const session = section.openSession("aicha", { baguette: 20 });
    section.setPrice("baguette", 175);
    expect(section.getLine(session).awaitsQuickCount).toBe(true);
  });

  it("awaits no quick count of a product that was sold out", () => {
    const session = section.openSession("aicha", { baguette: 0 });
    section.setPrice("baguette", 175);
    expect(section.getLine(session).awaitsQuickCount).toBe(false);
  });
});

describe("a mistyped price", () => {
  it("is corrected on the session's line without touching its other prices", () => {
    const session = section.openSession("aicha", { baguette: 300 });
    section.setPrice("baguette", 1_750);
    section.recordQuickCount(session, { baguette: 100 });
    section.endSession(session, { baguette: 0 });
    section.execute(
      correctPrice(session, {
        id: "fix",
        productId: "baguette",
        previousPrice: 1_750,
        unitPrice: 175,
        note: "typo",
      }),
    );
    expect(section.getLine(session).expected).toBe(47_500);
  });
});

describe("an edited payment", () => {
  let session: string;
  let original: string;
  beforeEach(() => {
    session = section.openSession("aicha", {});
    original = section.recordPayment(session, 10_000);
    section.recordPayment(session, 1_000, { replaces: original });
  });

  it("counts once and keeps both entries visible", () => {
    expect(section.getSession(session)).toMatchObject({
      totals: { collected: 1_000 },
      payments: [
        { amount: 10_000, isVoided: true },
        { amount: 1_000, isVoided: false },
      ],
    });
  });

  it("cannot be replaced twice", () => {
    expectRefusal(
      () => section.recordPayment(session, 1_500, { replaces: original }),
      "already_replaced",
    );
  });
});

describe("excusing part of a shortfall of 1,500", () => {
  let session: string;
  const excuseAmount = (id: string, amount: number, replaces?: string) =>
    section.execute(excuseShortfall(session, { id, amount, reason: "credit_sale", replaces }));
  beforeEach(() => {
    session = section.openSession("aicha", { baguette: 10 });
    section.endSession(session, { baguette: 0 });
    excuseAmount("first", 1_000);
  });

  it("leaves the shortfall and shows what remains", () => {
    expect(section.getSession(session).totals).toMatchObject({
      shortfall: 1_500,
      excused: 1_000,
      remainingShortfall: 500,
    });
  });

  it("is refused above the shortfall", () => {
    expectRefusal(() => excuseAmount("second", 501), "exceeds_shortfall");
  });

  it("can be withdrawn", () => {
    excuseAmount("second", 0, "first");
    expect(section.getSession(session).totals.excused).toBe(0);
  });

  it("never exceeds a shortfall that later takings reduce", () => {
    section.recordPayment(session, 1_200, { by: ADMIN });
    expect(section.getSession(session).totals).toMatchObject({
      shortfall: 300,
      excused: 300,
      remainingShortfall: 0,
    });
  });
});

describe("totals over several sessions", () => {
  const createGroup = (state, expected, shortfall, surplus) => ({
    state,
    totals: { soldQty: 1, expected, shortfall, surplus, excused: 0 },
  });

  it("never net a shortfall against a surplus", () => {
    const totals = aggregateSessions([
      createGroup("closed", 1_500, 500, 0),
      createGroup("handed_over", 500, 0, 200),
    ]);
    expect(totals).toMatchObject({ shortfall: 500, surplus: 200, shortfallRate: 0.25 });
  });

  it("take only what is sold from an open session", () => {
    const totals = aggregateSessions([
      createGroup("closed", 1_000, 100, 0),
      createGroup("open", 9_000, 9_000, 0),
    ]);
    expect(totals).toMatchObject({ soldValue: 10_000, shortfall: 100, shortfallRate: 0.1 });
  });
});
