import fc from "fast-check";
import { expect, it } from "vitest";
import { TestSection } from "./support/test-section";

const eventArbitrary = fc.record({
  type: fc.constantFrom(
    "sale",
    "sale",
    "delivery",
    "delivery",
    "return",
    "quickCount",
    "priceChange",
    "reconnection",
  ),
  productId: fc.constantFrom("baguette", "loaf"),
  qty: fc.integer({ min: 1, max: 40 }),
});

const shiftArbitrary = fc.record({
  events: fc.array(eventArbitrary, { maxLength: 14 }),
  gapEvents: fc.array(eventArbitrary, { maxLength: 4 }),
  endsInHandover: fc.boolean(),
  stolenInGapQty: fc.constantFrom(0, 0, 1, 3),
});

/** Knows the true shelf and cash. The clerk's movements reach the section only on reconnection. */
class ShopSimulation {
  section = new TestSection();
  shelf = { baguette: 0, loaf: 0 };
  waiting = { baguette: 0, loaf: 0 };
  sessionId: string | null = null;
  handoverId: string | null = null;
  cash = 0;
  clerkQueue: (() => void)[] = [];

  playShift({ events, gapEvents, endsInHandover, stolenInGapQty }, sellerId: string) {
    const { section, shelf, handoverId } = this;
    this.sessionId = handoverId
      ? section.confirmHandover(handoverId, sellerId, shelf)
      : section.openSession(sellerId, shelf);
    for (const productId of Object.keys(shelf)) shelf[productId] += this.waiting[productId];
    this.waiting = { baguette: 0, loaf: 0 };
    this.cash = 0;
    events.forEach((event) => this.playEvent(event));

    section.recordPayment(this.sessionId, this.cash);
    this.handoverId = endsInHandover ? section.signHandover(this.sessionId, shelf) : null;
    if (!endsInHandover) section.endSession(this.sessionId, shelf);
    this.sessionId = null;
    gapEvents.forEach((event) => this.playEvent(event));
    shelf.baguette = Math.max(0, shelf.baguette - stolenInGapQty);
  }

  playEvent({ type, productId, qty }) {
    const { section, shelf, sessionId } = this;
    const takenQty = Math.min(qty, shelf[productId]);
    section.advanceMinutes(5);
    const occurredAt = section.now;
    if (type === "sale" && sessionId) {
      shelf[productId] -= takenQty;
      this.cash += takenQty * section.timeline.productsById.get(productId).unitPrice;
    } else if (type === "delivery") {
      (sessionId ? shelf : this.waiting)[productId] += qty;
      this.clerkQueue.push(() => section.recordReceipt({ [productId]: qty }, { occurredAt }));
    } else if (type === "return" && takenQty > 0) {
      shelf[productId] -= takenQty;
      this.clerkQueue.push(() => section.recordReturn({ [productId]: takenQty }, { occurredAt }));
    } else if (type === "priceChange" || type === "quickCount") {
      if (type === "priceChange") section.setPrice(productId, qty * 25);
      if (sessionId) section.recordQuickCount(sessionId, { [productId]: shelf[productId] });
    } else if (type === "reconnection") {
      this.drainClerkQueue();
    }
  }

  drainClerkQueue() {
    for (const sendMovement of this.clerkQueue.splice(0)) sendMovement();
  }
}

it("never shows a shortfall or surplus for a seller who counts right and hands in what they took", () => {
  const property = fc.property(
    fc.array(shiftArbitrary, { minLength: 2, maxLength: 6 }),
    (shifts) => {
      const simulation = new ShopSimulation();
      shifts.forEach((shift, index) => simulation.playShift(shift, `seller-${index}`));
      simulation.drainClerkQueue();
      const differences = simulation.section.timeline.spans.map(
        ({ totals }) => totals.expected - totals.collected,
      );
      expect(differences).toEqual(shifts.map(() => 0));
    },
  );
  fc.assert(property, { seed: 20_270_302, numRuns: 500 });
});
