import fc from "fast-check";
import { expect, it } from "vitest";
import * as domain from "../src";
import { TestSection } from "./support/test-section";

const PROPERTY_OPTIONS = { seed: 20_270_301, numRuns: 200 };
const PRODUCT_IDS = ["baguette", "loaf", "roll"];

/** Each action draws its target from the section's records by `index`, so many are refused. */
const ACTIONS = {
  open: (section, { counts, minutesAgo }) => section.openSession("aicha", counts, { minutesAgo }),
  receive: (section, { productId, qty, minutesAgo }) =>
    section.recordReceipt({ [productId]: qty + 1 }, { minutesAgo }),
  return: (section, { productId, qty, minutesAgo }) =>
    section.recordReturn({ [productId]: qty + 1 }, { minutesAgo }),
  count: (section, { productId, qty, latestId, minutesAgo }) =>
    section.recordQuickCount(latestId, { [productId]: qty }, { minutesAgo }),
  end: (section, { counts, latestId, minutesAgo }) =>
    section.endSession(latestId, counts, { minutesAgo }),
  sign: (section, { counts, latestId, minutesAgo }) =>
    section.signHandover(latestId, counts, { minutesAgo }),
  confirm: (section, { counts, handoverId, minutesAgo }) =>
    section.confirmHandover(handoverId, section.createId(), counts, { minutesAgo }),
  cancel: (section, { handoverId }) => section.execute(domain.cancelHandover(handoverId)),
  reverse: (section, { lineId, qty }) => section.reverseMovement(lineId, { qty }),
  rule: (section, { disputeId, qty }) =>
    section.execute(domain.ruleOnDispute(disputeId, { ruling: domain.RULINGS[qty % 3] })),
  correct: (section, { sessionId, productId, qty, index }) =>
    section.correctCount(sessionId, qty % 2 ? "incoming" : "outgoing", qty, {
      productId,
      includeNeighbour: index % 3 > 0,
    }),
  reprice: (section, { productId, qty }) => section.setPrice(productId, 25 * (qty + 1)),
  close: (section, { sessionId, qty }) => {
    for (const { id } of section.getSession(sessionId).disputes.filter(({ ruling }) => !ruling)) {
      section.execute(domain.ruleOnDispute(id, { ruling: domain.RULINGS[qty % 3] }));
    }
    section.validateAndClose(sessionId);
  },
};

const quantityArbitrary = fc.integer({ min: 0, max: 12 });
const dayArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(
      ...Object.keys(ACTIONS),
      "receive",
      "receive",
      "return",
      "confirm",
      "open",
    ),
    productId: fc.constantFrom(...PRODUCT_IDS),
    qty: quantityArbitrary,
    counts: fc.record({
      baguette: quantityArbitrary,
      loaf: quantityArbitrary,
      roll: quantityArbitrary,
    }),
    minutesAgo: fc.constantFrom(0, 0, 0, 15, 45, 125),
    index: fc.nat(1_000),
  }),
  { minLength: 40, maxLength: 80 },
);

/** Plays `steps`, skipping the refused ones, and calls `checkStep` after each. */
function playDay(steps, checkStep: (timeline: domain.Timeline) => void) {
  const section = new TestSection();
  for (const step of steps) {
    const { sessions, handovers, disputes, movementBatches } = section.timeline.ledger;
    const selectId = (records) => records[step.index % records.length]?.id;
    section.advanceMinutes(10);
    try {
      ACTIONS[step.action](section, {
        ...step,
        latestId: sessions.at(-1)?.id,
        handoverId: handovers.at(-1)?.id,
        sessionId: selectId(sessions),
        disputeId: selectId(disputes),
        lineId: selectId(movementBatches.flatMap((batch) => batch.lines)),
      });
    } catch (error) {
      if (!(error instanceof domain.DomainError)) throw error;
    }
    checkStep(section.timeline);
  }
}

function sumBookedQty(batches: domain.MovementBatch[]) {
  return domain.sumBy(
    batches,
    ({ isReversal, lines }) => (isReversal ? -1 : 1) * domain.sumBy(lines, (line) => line.qty),
  );
}

function assertAfterEachStep(checkStep: (timeline: domain.Timeline) => void) {
  fc.assert(
    fc.property(dayArbitrary, (steps) => playDay(steps, checkStep)),
    PROPERTY_OPTIONS,
  );
}

it("has every unit sold, returned, remaining, disputed or lost exactly once", () => {
  assertAfterEachStep((timeline) => {
    const { movementBatches, disputes } = timeline.ledger;
    const firstCountQty = domain.sumBy(timeline.spans[0]?.lines ?? [], (line) => line.incoming);
    const receivedQty = sumBookedQty(movementBatches.filter(({ type }) => type === "receipt"));
    const returnedQty = sumBookedQty(movementBatches.filter(({ type }) => type === "return"));
    const soldQty = domain.sumBy(timeline.spans, (span) => span.totals.soldQty);
    const remainingQty = domain.sumBy(domain.computeStock(timeline).lines, domain.getAvailableQty);
    const unsettled = disputes.filter(
      ({ ruling, resolvedAt }) => !resolvedAt && (ruling === null || ruling === "loss"),
    );
    expect(
      soldQty + returnedQty + remainingQty + domain.sumBy(unsettled, domain.getMissingQty),
    ).toBe(firstCountQty + receivedQty);
  });
});

it("has an assignment record for every unit that a session is charged with", () => {
  assertAfterEachStep(({ ledger, spans }) => {
    const recorded = spans.map(({ session }) =>
      sumBookedQty(ledger.movementBatches.filter(({ sessionId }) => sessionId === session.id)),
    );
    expect(recorded).toEqual(
      spans.map(({ lines }) => domain.sumBy(lines, (line) => line.assigned)),
    );
  });
});

it("never changes the totals of a closed session", () => {
  const property = fc.property(dayArbitrary, (steps) => {
    const totalsAtClosing = new Map();
    playDay(steps, ({ spans }) => {
      for (const { session, totals } of spans.filter((span) => span.session.state === "closed")) {
        if (!totalsAtClosing.has(session.id)) totalsAtClosing.set(session.id, totals);
        expect(totals).toEqual(totalsAtClosing.get(session.id));
      }
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
