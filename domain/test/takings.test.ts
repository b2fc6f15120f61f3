import { beforeEach, describe, expect, it } from "vitest";
import * as domain from "../src";
import { TestSection } from "./support/test-section";

let section: TestSection;
let sessionId: string;
const listPayments = () => section.getSession(sessionId).payments;

beforeEach(() => {
  section = new TestSection();
  sessionId = section.openSession("aicha", { baguette: 40 });
});

it("counts an edited entry once in the total after saving", () => {
  const replaces = section.recordPayment(sessionId, 4_000);
  section.recordPayment(sessionId, 1_000);
  expect(domain.computeCollectedAfter(listPayments(), { amount: 400, replaces })).toBe(1_400);
});

it("lists every earlier version of an entry, newest first", () => {
  const firstId = section.recordPayment(sessionId, 100);
  const secondId = section.recordPayment(sessionId, 200, { replaces: firstId });
  section.recordPayment(sessionId, 300, { replaces: secondId });
  const [current] = domain.listCurrentPayments(listPayments());
  const versions = domain.listReplacedPayments(listPayments(), current);
  expect(versions.map(({ amount }) => amount)).toEqual([200, 100]);
});

it("values what is sold and what is held, but not what was returned, as sellable", () => {
  section.recordReturn({ baguette: 10 });
  section.recordQuickCount(sessionId, { baguette: 12 });
  expect(domain.computeSellableValue(section.getSession(sessionId).lines)).toBe(4_500);
});

describe("exceedsSellableValue", () => {
  it.each([
    [2_000, false],
    [2_001, true],
  ])("with 4,000 of 6,000 collected, an entry of %d gives %s", (amount, expected) => {
    section.recordPayment(sessionId, 4_000);
    const input = { method: "cash", amount } as const;
    expect(domain.exceedsSellableValue(listPayments(), input, 6_000)).toBe(expected);
  });

  it("is true for an edit that lowers an amount but leaves it too high", () => {
    const replaces = section.recordPayment(sessionId, 900_000);
    const input = { method: "cash", amount: 90_000, replaces } as const;
    expect(domain.exceedsSellableValue(listPayments(), input, 6_000)).toBe(true);
  });

  it("is false for an edit to 0", () => {
    section.recordPayment(sessionId, 7_000);
    const replaces = section.recordPayment(sessionId, 7_000);
    const input = { method: "cash", amount: 0, replaces } as const;
    expect(domain.exceedsSellableValue(listPayments(), input, 6_000)).toBe(false);
  });
});

describe("repeatsReference", () => {
  const input = { method: "orange_money", amount: 500, reference: "pp 2701.a1" } as const;
  let paymentId: string;
  beforeEach(() => {
    paymentId = section.recordPayment(sessionId, 500, { ...input, reference: "PP2701A1" });
  });

  it("ignores letter case, spaces and punctuation", () => {
    expect(domain.repeatsReference(listPayments(), input)).toBe(true);
  });

  it("ignores the entry that is being edited", () => {
    expect(domain.repeatsReference(listPayments(), { ...input, replaces: paymentId })).toBe(false);
  });

  it("does not match two entries without a reference", () => {
    section.recordPayment(sessionId, 500, { method: "orange_money" });
    expect(domain.repeatsReference(listPayments(), { ...input, reference: "" })).toBe(false);
  });
});

describe("notes and coins", () => {
  it("sums the counts, and treats a blank one as 0", () => {
    const counts = new Map([
      [10_000, 2],
      [500, null],
      [25, 3],
    ]);
    expect(domain.sumDenominations(counts)).toBe(20_075);
  });

  it("has the 250 coin for XOF only", () => {
    const currencies = ["XAF", "XOF"];
    expect(currencies.filter((code) => domain.listDenominations(code).includes(250))).toEqual([
      "XOF",
    ]);
  });

  it("has none for another currency", () => {
    expect(domain.listDenominations("EUR")).toEqual([]);
  });
});
