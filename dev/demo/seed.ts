import {
  addDays,
  DEFAULT_TIME_ZONE,
  getInstant,
  getShopTime,
  SECTIONS,
  type Section,
} from "@fournil/domain";
import { buildApp } from "../../server/src/app";
import { connectDatabase } from "../../server/src/db/connection";
import { migrateDatabase } from "../../server/src/db/migrate";
import { createRandomInteger } from "../support/random";
import { ShopDriver, type DriverUser } from "../support/shop-driver";
import { createInjectTransport } from "../support/transport";
import { CATALOGUE } from "./catalogue";
import { LOGINS } from "./logins";
import { SectionSimulator, type SimulatedProduct } from "./section-simulator";

const DAY_COUNT = 21;
const MIN_OPEN_SHIFT_MS = 10 * 60_000;

type Shift = { start: number; end: number; isMorning: boolean };
type Counter = {
  simulator: SectionSimulator;
  morningSeller: DriverUser;
  afternoonSeller: DriverUser;
};

const SELLER_LOGINS = {
  bakery: [LOGINS.aicha, LOGINS.brice],
  pastry: [LOGINS.mireille, LOGINS.didier],
} as const;
const drawInteger = createRandomInteger(2027);

/** Three weeks of shifts. The last one runs up to `now`, whatever the hour. */
function listShifts(now: number): Shift[] {
  const today = getShopTime(now, DEFAULT_TIME_ZONE).day;
  const days = Array.from({ length: DAY_COUNT + 1 }, (_, index) =>
    addDays(today, index - DAY_COUNT),
  );
  const getTime = (day: string, time: string): number =>
    Date.parse(getInstant(day, time, DEFAULT_TIME_ZONE));
  return days
    .flatMap((day) => [
      {
        start: getTime(day, `06:0${drawInteger(0, 9)}`),
        end: getTime(day, "13:55"),
        isMorning: true,
      },
      {
        start: getTime(day, `14:0${drawInteger(0, 9)}`),
        end: getTime(day, "21:00"),
        isMorning: false,
      },
    ])
    .filter((shift) => shift.start < now - MIN_OPEN_SHIFT_MS)
    .map((shift) => ({ ...shift, end: Math.min(shift.end, now) }));
}

async function createCounter(shop: ShopDriver, section: Section): Promise<Counter> {
  const products: SimulatedProduct[] = [];
  for (const [name, unitPrice, usualSalesPerShift] of CATALOGUE[section]) {
    products.push({
      ...(await shop.createProduct(name, section, unitPrice)),
      usualSalesPerShift,
      shelfQty: 0,
    });
  }
  return {
    simulator: new SectionSimulator(shop, section, products, drawInteger),
    morningSeller: await shop.createUser(SELLER_LOGINS[section][0]),
    afternoonSeller: await shop.createUser(SELLER_LOGINS[section][1]),
  };
}

/** Mostly nothing; sometimes a shortfall; rarely a small surplus. */
function drawMissingAmount(): number {
  return drawInteger(1, 5) === 1 ? drawInteger(-3, 25) * 100 : 0;
}

async function playShifts(
  shop: ShopDriver,
  shifts: Shift[],
  setTime: (time: number) => void,
): Promise<void> {
  await shop.setUpShop(LOGINS.owner, { businessName: "Boulangerie du Carrefour" });
  await shop.createUser(LOGINS.clerk);
  const counters: Counter[] = [];
  for (const section of SECTIONS) counters.push(await createCounter(shop, section));
  const users = [
    shop.admin,
    shop.clerk,
    ...counters.flatMap((counter) => [counter.morningSeller, counter.afternoonSeller]),
  ];

  for (const [index, shift] of shifts.entries()) {
    const isCurrent = index === shifts.length - 1;
    const isAwaitingReview = index === shifts.length - 2;
    /** Plays `step` in both sections, `percent` of the way through the shift. */
    const playAt = async (
      percent: number,
      step: (counter: Counter) => Promise<void>,
    ): Promise<void> => {
      setTime(shift.start + ((shift.end - shift.start) * percent) / 100);
      for (const counter of counters) await step(counter);
    };

    // Tokens expire within the three weeks.
    if (index === DAY_COUNT) await Promise.all(users.map((user) => shop.signIn(user)));
    await playAt(0, ({ simulator, morningSeller, afternoonSeller }) => {
      const missingQty = isCurrent && simulator.section === "bakery" ? 2 : 0;
      return simulator.startShift(shift.isMorning ? morningSeller : afternoonSeller, missingQty);
    });
    await playAt(2, ({ simulator }) => simulator.deliver(115));
    await playAt(55, async ({ simulator }) => {
      simulator.sell(55);
      if (isCurrent || drawInteger(1, 4) === 1) await simulator.returnProducts("damaged", 2, 3);
      await simulator.recordTakings(isCurrent ? 1_750 : 0);
      await simulator.recordQuickCount();
    });
    await playAt(65, ({ simulator }) => simulator.deliver(85, 1));
    if (isCurrent) return;

    await playAt(99, async ({ simulator }) => {
      simulator.sell(42);
      await simulator.recordTakings(
        isAwaitingReview && simulator.section === "bakery" ? 500 : drawMissingAmount(),
      );
      for (const session of simulator.endedSessions.splice(0)) {
        await shop.validateSession(session);
        await shop.closeSession(session);
      }
      if (shift.isMorning) return;
      await simulator.returnProducts(drawInteger(1, 6) === 1 ? "expired" : "unsold", 2);
      await simulator.endShift();
    });
  }
}

/** Fills the empty database at `databaseUrl` with the demo shop, through the server's own routes. */
export async function seedDemoShop(databaseUrl: string, now: number = Date.now()): Promise<void> {
  const shifts = listShifts(now);
  let time = (shifts[0]?.start ?? now) - 3_600_000;
  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database);
  const app = await buildApp({ database, systemClock: () => time });
  try {
    await playShifts(
      new ShopDriver(createInjectTransport(app)),
      shifts,
      (newTime) => (time = newTime),
    );
  } finally {
    await app.close();
    await database.$client.end();
  }
}
