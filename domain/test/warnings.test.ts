import { beforeEach, describe, expect, it } from "vitest";
import { cancelHandover } from "../src";
import { ADMIN, CLERK, expectRefusal, TestSection } from "./support/test-section";

let section: TestSection;
beforeEach(() => {
  section = new TestSection();
});

let session: string;
const endSession = (options = {}) => section.endSession(session, { baguette: 10 }, options);
beforeEach(() => {
  session = section.openSession("aicha", { baguette: 20 });
});

describe("warnings", () => {
  it("are absent on an ordinary day", () => {
    section.reverseMovement(section.recordReceipt({ baguette: 200 }), { by: CLERK, qty: 20 });
    section.recordReturn({ baguette: 2 });
    section.recordQuickCount(session, { baguette: 15 });
    section.recordPayment(session, 4_200, { replaces: section.recordPayment(session, 420) });
    section.handOver(session, "brice", { baguette: 10 });
    expect(section.listWarningCodes(session)).toEqual([]);
  });

  it.each([
    ["reversed_return", () => section.reverseMovement(section.recordReturn({ baguette: 2 }))],
    [
      "cancelled_handover",
      () => section.execute(cancelHandover(section.signHandover(session, { baguette: 5 }))),
    ],
    [
      "repeated_reference",
      () => section.recordPayment(session, 500, { isRepeatedReference: true }),
    ],
    ["price_change_uncounted", () => section.setPrice("baguette", 175)],
  ])("include %s", (code, raiseWarning) => {
    raiseWarning();
    endSession();
    expect(section.listWarningCodes(session)).toEqual([code]);
  });

  it("include a witnessed count", () => {
    endSession({ witnessId: CLERK.id });
    expect(section.listWarningCodes(session)).toEqual(["witnessed_count"]);
  });

  it("include takings that the seller sent after signing", () => {
    endSession();
    section.recordPayment(session, 500);
    expect(section.listWarningCodes(session)).toEqual(["late_takings"]);
  });

  it("leave out takings that the administrator added", () => {
    endSession();
    section.recordPayment(session, 500, { by: ADMIN });
    expect(section.listWarningCodes(session)).toEqual([]);
  });
});

describe("validation", () => {
  it("needs warnings to be accepted", () => {
    endSession({ witnessId: CLERK.id });
    expectRefusal(() => section.validateSession(session, {}), "needs_review");
  });

  it("does not accept a warning that the administrator has not seen", () => {
    endSession({ witnessId: CLERK.id });
    section.recordPayment(session, 500);
    expectRefusal(
      () =>
        section.validateSession(session, {
          acceptWarnings: true,
          seenWarnings: ["witnessed_count"],
        }),
      "needs_review",
    );
  });

  it("is refused when the takings differ from those confirmed", () => {
    section.recordPayment(session, 1_500);
    endSession();
    expectRefusal(
      () => section.validateSession(session, { confirmedCollected: 1_000 }),
      "needs_review",
    );
  });

  it("is not held up by stock that nobody has recounted", () => {
    endSession();
    section.validateSession(session, {});
    expect(section.getSession(session)).toMatchObject({ state: "validated", uncheckedQty: 10 });
  });
});
