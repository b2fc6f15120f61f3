import { randomUUID } from "node:crypto";

import { buildOpening, buildPayment, buildQuickCount, buildReceipt, buildReturn } from "./writes";

const WRITES_PER_SHIFT = 10;

/**
 * A random day that breaks no rule: both sections open, and the bakery has one handover. Each
 * step names the phone that performs it: the clerk's, or that of a section's sellers.
 */
export function planShopDay(shop, getRandomInteger) {
  const pickRandom = (items) => items[getRandomInteger(0, items.length - 1)];
  const shelves = ["bakery", "pastry"].map((section) => ({
    section,
    lines: shop
      .listProducts(section)
      .slice(0, 2)
      .map(({ id }) => ({ productId: id, qty: getRandomInteger(0, 20) })),
    sessionId: "",
    lastPaymentId: undefined,
  }));

  function planOpening(shelf) {
    const write = buildOpening(structuredClone(shelf.lines));
    shelf.sessionId = write.body.id;
    return { phone: shelf.section, write };
  }

  function planReceipt({ section, lines }) {
    const line = pickRandom(lines);
    const qty = getRandomInteger(1, 100);
    line.qty += qty;
    return { phone: "clerk", write: buildReceipt([{ ...line, qty }], section) };
  }

  function planReturn(shelf) {
    const line = pickRandom(shelf.lines);
    if (line.qty === 0) return planReceipt(shelf);
    const qty = getRandomInteger(1, line.qty);
    line.qty -= qty;
    return { phone: "clerk", write: buildReturn([{ ...line, qty }], shelf.section) };
  }

  function planQuickCount({ section, lines, sessionId }) {
    const line = pickRandom(lines);
    line.qty = getRandomInteger(0, line.qty);
    return { phone: section, write: buildQuickCount(sessionId, [{ ...line }]) };
  }

  function planPayment(shelf) {
    const replacedId = pickRandom([shelf.lastPaymentId, undefined]);
    const write = buildPayment(shelf.sessionId, getRandomInteger(1, 200) * 25, replacedId);
    shelf.lastPaymentId = write.body.id;
    return { phone: shelf.section, write };
  }

  function planHandover(shelf) {
    const handover = {
      fromSessionId: shelf.sessionId,
      toSessionId: randomUUID(),
      counts: structuredClone(shelf.lines),
    };
    shelf.sessionId = handover.toSessionId;
    shelf.lastPaymentId = undefined;
    return { phone: shelf.section, handover };
  }

  function planShift() {
    const planners = [planReceipt, planReturn, planQuickCount, planPayment];
    return Array.from({ length: WRITES_PER_SHIFT }, () =>
      pickRandom(planners)(pickRandom(shelves)),
    );
  }

  return [...shelves.map(planOpening), ...planShift(), planHandover(shelves[0]), ...planShift()];
}
