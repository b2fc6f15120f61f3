import type { Product, Section } from "@fournil/domain";
import type { RandomInteger } from "../support/random";
import type { DriverSession, DriverUser, Quantities, ShopDriver } from "../support/shop-driver";

export type SimulatedProduct = Product & { usualSalesPerShift: number; shelfQty: number };

/** Plays one section's counter: it knows the true shelf and cash, and tells the server only what staff would. */
export class SectionSimulator {
  readonly endedSessions: DriverSession[] = [];
  #session: DriverSession | null = null;
  #unrecordedTakings = 0;

  constructor(
    private readonly shop: ShopDriver,
    readonly section: Section,
    private readonly products: SimulatedProduct[],
    private readonly drawInteger: RandomInteger,
  ) {}

  /** Opens the section, or hands it over. `missingQty` units of one product vanish between the counts. */
  async startShift(seller: DriverUser, missingQty = 0): Promise<void> {
    const outgoing = this.#session;
    const outgoingCounts = this.#countShelf();
    const miscounted = this.products.findLast((product) => product.shelfQty > 5 * missingQty);
    if (miscounted) miscounted.shelfQty -= missingQty;
    this.#session = outgoing
      ? await this.shop.handOver(outgoing, seller, outgoingCounts, {
          ...outgoingCounts,
          ...this.#countShelf(),
        })
      : await this.shop.openSession(seller, this.#countShelf());
    if (outgoing) this.endedSessions.push(outgoing);
  }

  async endShift(): Promise<void> {
    const session = this.#getSession();
    await this.shop.endSession(session, this.#countShelf());
    this.endedSessions.push(session);
    this.#session = null;
  }

  /** Fills the shelf up to `percent` of a usual shift's sales, for the first `productCount` products. */
  async deliver(percent: number, productCount = this.products.length): Promise<void> {
    const quantities: Quantities = {};
    for (const product of this.products.slice(0, productCount)) {
      const traySize = product.usualSalesPerShift >= 30 ? 10 : 1;
      const lackingQty = (product.usualSalesPerShift * percent) / 100 - product.shelfQty;
      const qty = Math.ceil(lackingQty / traySize) * traySize;
      if (qty <= 0) continue;
      quantities[product.id] = qty;
      product.shelfQty += qty;
    }
    if (Object.keys(quantities).length > 0)
      await this.shop.recordReceipt(quantities, { section: this.section });
  }

  /** Sells about `percent` of a usual shift's sales. */
  sell(percent: number): void {
    const footfall = this.drawInteger(80, 120) / 100;
    for (const product of this.products) {
      const demand =
        (product.usualSalesPerShift * footfall * percent * this.drawInteger(75, 125)) / 10_000;
      const qty = Math.min(product.shelfQty, Math.round(demand));
      product.shelfQty -= qty;
      this.#unrecordedTakings += qty * product.unitPrice;
    }
  }

  /** Returns up to `maxQty` of each of the first `productCount` products in stock. */
  async returnProducts(
    reason: "unsold" | "damaged" | "expired",
    productCount: number,
    maxQty = Infinity,
  ): Promise<void> {
    const quantities: Quantities = {};
    for (const product of this.products
      .filter(({ shelfQty }) => shelfQty > 0)
      .slice(0, productCount)) {
      const qty = Math.min(product.shelfQty, maxQty);
      quantities[product.id] = qty;
      product.shelfQty -= qty;
    }
    if (Object.keys(quantities).length > 0)
      await this.shop.recordReturn(quantities, { section: this.section, reason });
  }

  async recordQuickCount(): Promise<void> {
    await this.shop.recordQuickCount(this.#getSession(), this.#countShelf());
  }

  /** Hands in what was taken since the last time, less `missingAmount`. */
  async recordTakings(missingAmount = 0): Promise<void> {
    const session = this.#getSession();
    const method = this.drawInteger(0, 1) ? "orange_money" : "mtn_money";
    const mobileAmount =
      Math.floor((this.#unrecordedTakings * this.drawInteger(10, 25)) / 10_000) * 100;
    const reference = `${method === "orange_money" ? "MP" : "MM"}${this.drawInteger(100_000_000, 999_999_999)}`;
    await this.shop.recordPayment(session, mobileAmount, { method, reference });
    await this.shop.recordPayment(session, this.#unrecordedTakings - mobileAmount - missingAmount);
    this.#unrecordedTakings = 0;
  }

  #countShelf(): Quantities {
    const stocked = this.products.filter((product) => product.usualSalesPerShift > 0);
    return Object.fromEntries(stocked.map((product) => [product.id, product.shelfQty]));
  }

  #getSession(): DriverSession {
    if (!this.#session) throw new Error(`Section ${this.section} has no open session`);
    return this.#session;
  }
}
