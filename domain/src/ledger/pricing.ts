import { sumBy } from "../collections";
import type { Ledger, PriceChange, PriceTier, Product, SessionRecord } from "../schemas";
import { findStepAt, isCountStep } from "./steps";
import type { StockStep } from "./types";

/** One product's prices in one session. */
export type PriceSchedule = {
  /** Each earlier price applies until the session's sales reach `untilSoldQty`. */
  earlierPrices: { unitPrice: number; untilSoldQty: number }[];
  latestPrice: number;
  awaitsQuickCount: boolean;
};

export function isChangeInSession(change: PriceChange, session: SessionRecord): boolean {
  const { openedAt, cutOffAt } = session;
  return change.createdAt > openedAt && (cutOffAt === null || change.createdAt <= cutOffAt);
}

/** The price of `product` in `session` at `timestamp` (now if null), after price corrections. */
export function getSessionPrice(
  ledger: Pick<Ledger, "priceChanges" | "corrections">,
  session: SessionRecord,
  product: Pick<Product, "id" | "unitPrice">,
  timestamp: string | null,
): number {
  const nextChange = ledger.priceChanges.find(
    (change) =>
      change.productId === product.id && timestamp !== null && change.createdAt > timestamp,
  );
  return applyPriceCorrections(ledger, session, product, nextChange?.oldPrice ?? product.unitPrice);
}

function applyPriceCorrections(
  ledger: Pick<Ledger, "corrections">,
  session: SessionRecord,
  product: Pick<Product, "id">,
  listedPrice: number,
): number {
  let price = listedPrice;
  for (const { field, sessionId, productId, previousValue, value } of ledger.corrections) {
    const isForLine = field === "price" && sessionId === session.id && productId === product.id;
    if (isForLine && previousValue === price) price = value;
  }
  return price;
}

/**
 * Counts cannot tell when a unit was sold. What was sold by the first count after a price change
 * keeps the old price, up to the units that the seller had been given by the change.
 */
export function buildPriceSchedule(
  ledger: Ledger,
  session: SessionRecord,
  product: Product,
  steps: StockStep[],
): PriceSchedule {
  const schedule: PriceSchedule = {
    earlierPrices: [],
    latestPrice: getSessionPrice(ledger, session, product, session.cutOffAt),
    awaitsQuickCount: false,
  };
  for (const change of ledger.priceChanges) {
    if (change.productId !== product.id || !isChangeInSession(change, session)) continue;
    const { balance = 0, soldSoFar = 0 } = findStepAt(steps, change.createdAt) ?? {};
    const givenQty = balance + soldSoFar;
    const nextCount = steps.find((step) => isCountStep(step) && step.occurredAt > change.createdAt);
    schedule.earlierPrices.push({
      unitPrice: applyPriceCorrections(ledger, session, product, change.oldPrice),
      untilSoldQty: Math.min(givenQty, nextCount?.soldSoFar ?? givenQty),
    });
    if (balance > 0 && nextCount?.kind !== "interim") schedule.awaitsQuickCount = true;
  }
  return schedule;
}

/** Splits `soldQty` by price. A negative quantity takes the latest price. */
export function splitByPrice(schedule: PriceSchedule, soldQty: number): PriceTier[] {
  const tiers: PriceTier[] = [];
  let pricedQty = 0;
  for (const { unitPrice, untilSoldQty } of schedule.earlierPrices) {
    const qty = Math.min(untilSoldQty, soldQty) - pricedQty;
    if (qty <= 0) continue;
    tiers.push({ qty, unitPrice });
    pricedQty += qty;
  }
  if (soldQty !== pricedQty || tiers.length === 0) {
    tiers.push({ qty: soldQty - pricedQty, unitPrice: schedule.latestPrice });
  }
  return tiers;
}

export function sumTiers(tiers: PriceTier[]): number {
  return sumBy(tiers, ({ qty, unitPrice }) => qty * unitPrice);
}
