import { expect } from "vitest";
import * as domain from "../../src";

export const ADMIN = { id: "admin", role: "admin", section: null } as const;
export const CLERK = { id: "clerk", role: "clerk", section: null } as const;

export type Quantities = Record<string, number>;
type Options = { by?: domain.Actor; minutesAgo?: number; [field: string]: unknown };

const PRODUCTS = [
  { id: "baguette", name: "Baguette", unitPrice: 150 },
  { id: "loaf", name: "Loaf", unitPrice: 1_000 },
  { id: "roll", name: "Roll", unitPrice: 75 },
].map((product, shelfIndex) => ({
  ...product,
  section: "bakery" as const,
  active: true,
  shelfIndex,
}));

export function createSeller(id: string): domain.Actor {
  return { id, role: "seller", section: "bakery" };
}

function createLines(quantities: Quantities) {
  return Object.entries(quantities).map(([productId, qty]) => ({ productId, qty }));
}

export function expectRefusal(run: () => unknown, code: domain.ErrorCode) {
  expect(run).toThrow(expect.objectContaining({ code }));
}

/** One section in memory. Product ids are "baguette" (150), "loaf" (1,000) and "roll" (75). */
export class TestSection {
  timeline = domain.buildTimeline(domain.createEmptyLedger("bakery", PRODUCTS));
  now = "2027-03-01T06:00:00.000Z";
  #idCount = 0;

  createId = () => `id-${++this.#idCount}`;

  advanceMinutes(minutes: number) {
    this.now = domain.addMilliseconds(this.now, minutes * 60_000);
  }

  /** Runs `command` one second after the previous one. */
  execute(command: domain.Command, { by = ADMIN, minutesAgo = 0, occurredAt }: Options = {}) {
    this.now = domain.addMilliseconds(this.now, 1_000);
    const result = domain.executeCommand(this.timeline, command, {
      actor: by,
      now: this.now,
      occurredAt: (occurredAt as string) ?? domain.addMilliseconds(this.now, -minutesAgo * 60_000),
      deviceId: null,
      seq: null,
      createId: this.createId,
    });
    this.timeline = result.timeline;
    return result;
  }

  setPrice(productId: string, newPrice: number) {
    this.now = domain.addMilliseconds(this.now, 1_000);
    const oldPrice = this.timeline.productsById.get(productId).unitPrice;
    const change = {
      id: this.createId(),
      productId,
      oldPrice,
      newPrice,
      createdBy: ADMIN.id,
      createdAt: this.now,
    };
    this.timeline = domain.applyPriceChange(this.timeline, change);
  }

  openSession(sellerId: string, counts: Quantities, options: Options = {}) {
    const id = this.createId();
    this.execute(domain.openSession({ id, counts: createLines(counts) }), {
      by: createSeller(sellerId),
      ...options,
    });
    return id;
  }

  /** Returns the id of the first line. */
  recordReceipt(quantities: Quantities, options: Options = {}) {
    const input = {
      id: this.createId(),
      type: "receipt" as const,
      lines: createLines(quantities),
      ...options,
    };
    return this.execute(domain.recordMovement(input), { by: CLERK, ...options }).changes
      .movementBatches[0].lines[0].id;
  }

  recordReturn(quantities: Quantities, options: Options = {}) {
    return this.recordReceipt(quantities, { type: "return", reason: "unsold", ...options });
  }

  reverseMovement(lineId: string, options: Options = {}) {
    this.execute(
      domain.reverseMovement(lineId, { id: this.createId(), note: "typo", ...options }),
      options,
    );
  }

  recordQuickCount(sessionId: string, counts: Quantities, options: Options = {}) {
    const input = { id: this.createId(), counts: createLines(counts) };
    this.#executeAsSeller(sessionId, domain.recordQuickCount(sessionId, input), options);
  }

  recordPayment(sessionId: string, amount: number, options: Options = {}) {
    const input = { id: this.createId(), method: "cash" as const, amount, ...options };
    this.#executeAsSeller(sessionId, domain.recordPayment(sessionId, input), options);
    return input.id;
  }

  endSession(sessionId: string, counts: Quantities, options: Options = {}) {
    const input = { id: this.createId(), counts: createLines(counts), ...options };
    this.#executeAsSeller(sessionId, domain.endSession(sessionId, input), options);
  }

  signHandover(fromSessionId: string, counts: Quantities, options: Options = {}) {
    const input = { id: this.createId(), fromSessionId, counts: createLines(counts), ...options };
    this.#executeAsSeller(fromSessionId, domain.signHandover(input), options);
    return input.id;
  }

  confirmHandover(handoverId: string, sellerId: string, counts: Quantities, options: Options = {}) {
    const input = { id: this.createId(), sellerId, counts: createLines(counts) };
    this.execute(domain.confirmHandover(handoverId, input), {
      by: createSeller(sellerId),
      ...options,
    });
    return input.id;
  }

  handOver(sessionId: string, sellerId: string, counts: Quantities, incomingCounts = counts) {
    return this.confirmHandover(this.signHandover(sessionId, counts), sellerId, incomingCounts);
  }

  /** Rules on the first dispute of `sessionId`. */
  ruleOnDispute(sessionId: string, ruling: domain.Ruling, note?: string) {
    this.execute(domain.ruleOnDispute(this.getSession(sessionId).disputes[0].id, { ruling, note }));
  }

  correctCount(
    sessionId: string,
    kind: "incoming" | "outgoing",
    qty: number,
    options: Options = {},
  ) {
    const input = {
      id: this.createId(),
      productId: "baguette",
      kind,
      qty,
      note: "recounted",
      includeNeighbour: true,
      ...options,
    };
    this.execute(domain.correctCount(sessionId, input));
  }

  validateSession(
    sessionId: string,
    input: domain.WriteContent<"validateSession"> = { acceptWarnings: true },
  ) {
    this.execute(domain.validateSession(sessionId, input));
  }

  validateAndClose(sessionId: string) {
    this.validateSession(sessionId);
    this.execute(domain.closeSession(sessionId));
  }

  getSession(sessionId: string) {
    return domain.buildSessionView(this.timeline, domain.getSpan(this.timeline, sessionId));
  }

  getLine(sessionId: string, productId = "baguette") {
    return this.getSession(sessionId).lines.find((line) => line.productId === productId);
  }

  listWarningCodes(sessionId: string) {
    return this.getSession(sessionId).warnings.map((warning) => warning.code);
  }

  getStockLine(productId = "baguette") {
    return domain.computeStock(this.timeline).lines.find((line) => line.productId === productId);
  }

  #executeAsSeller(sessionId: string, command: domain.Command, options: Options) {
    const { sellerId } = domain.getSpan(this.timeline, sessionId).session;
    this.execute(command, { by: createSeller(sellerId), ...options });
  }
}
