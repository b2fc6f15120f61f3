import { describe, expect, it } from "vitest";
import { canCloseInBatch, findRulingBlocker, getRulingCosts, RULINGS, sumCollected } from "../src";
import { expectRefusal, TestSection } from "./support/test-section";

/** Aïcha signs 15, Brice counts `incomingQty`, and both sessions have ended. */
function createDispute(incomingQty = 13) {
  const section = new TestSection();
  const outgoing = section.openSession("aicha", { baguette: 30 });
  const incoming = section.handOver(outgoing, "brice", { baguette: 15 }, { baguette: incomingQty });
  section.endSession(incoming, { baguette: 0 });
  return { section, outgoing, incoming };
}

describe("getRulingCosts", () => {
  describe.each([13, 17])("with an incoming count of %i", (incomingQty) => {
    it.each(RULINGS)("predicts how the ruling %s changes each expected amount", (ruling) => {
      const { section, outgoing, incoming } = createDispute(incomingQty);
      const getExpected = (id: string) => section.getSession(id).totals.expected;
      const costs = getRulingCosts(section.getSession(outgoing).disputes[0], ruling);
      const predicted = [
        getExpected(outgoing) + costs.outgoing,
        getExpected(incoming) + costs.incoming,
      ];

      section.ruleOnDispute(outgoing, ruling);

      expect([getExpected(outgoing), getExpected(incoming)]).toEqual(predicted);
    });
  });

  it("charges a loss to the shop alone", () => {
    const { section, outgoing } = createDispute();
    const [dispute] = section.getSession(outgoing).disputes;
    expect(getRulingCosts(dispute, "loss")).toEqual({ outgoing: 0, incoming: 0, shop: 300 });
  });
});

describe.each(["outgoing", "incoming"] as const)(
  "findRulingBlocker from the %s session",
  (side) => {
    function prepareRuling(currentRuling, validatedSide: "outgoing" | "incoming", ruling) {
      const { section, ...sessionIds } = createDispute();
      section.ruleOnDispute(sessionIds.outgoing, currentRuling);
      section.validateSession(sessionIds[validatedSide]);
      const session = section.getSession(sessionIds[side]);
      return {
        validatedId: sessionIds[validatedSide],
        blocker: findRulingBlocker(session, session.disputes[0], ruling),
        applyRuling: () => section.ruleOnDispute(session.id, ruling),
      };
    }

    it.each([
      ["loss", "outgoing", "incoming"],
      ["loss", "incoming", "outgoing"],
      ["incoming", "outgoing", "loss"],
      ["outgoing", "incoming", "incoming"],
    ] as const)(
      "after %s, the validated %s session blocks %s",
      (current, validatedSide, ruling) => {
        const { blocker, validatedId, applyRuling } = prepareRuling(current, validatedSide, ruling);
        expect(blocker.id).toBe(validatedId);
        expectRefusal(applyRuling, "session_validated");
      },
    );

    it.each([
      ["loss", "outgoing", "outgoing"],
      ["incoming", "incoming", "loss"],
      ["incoming", "outgoing", "incoming"],
    ] as const)(
      "after %s, the validated %s session allows %s",
      (current, validatedSide, ruling) => {
        const { blocker, applyRuling } = prepareRuling(current, validatedSide, ruling);
        expect(blocker).toBeUndefined();
        expect(applyRuling).not.toThrow();
      },
    );
  },
);

describe("canCloseInBatch", () => {
  const session = {
    state: "handed_over" as const,
    warningCodes: [],
    unruledDisputeCount: 0,
    unansweredQueryCount: 0,
  };

  it.each<[object, boolean]>([
    [{}, true],
    [{ state: "validated", warningCodes: ["count_error"] }, true],
    [{ warningCodes: ["count_error"] }, false],
    [{ unruledDisputeCount: 1 }, false],
    [{ state: "validated", unruledDisputeCount: 1 }, false],
    [{ unansweredQueryCount: 1 }, false],
    [{ state: "open" }, false],
    [{ state: "closed" }, false],
  ])("with %j returns %s", (overrides, expected) => {
    expect(canCloseInBatch({ ...session, ...overrides })).toBe(expected);
  });
});

it("sums the takings of several sessions by method", () => {
  expect(
    sumCollected([
      { collected: 700, collectedByMethod: { cash: 400, orange_money: 300, mtn_money: 0 } },
      { collected: 150, collectedByMethod: { cash: 100, orange_money: 0, mtn_money: 50 } },
    ]),
  ).toEqual({ collected: 850, collectedByMethod: { cash: 500, orange_money: 300, mtn_money: 50 } });
});
