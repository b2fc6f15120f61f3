import type { StandInDriver } from "./standInDriver";

/** Aïcha's session has ended with a shortfall and a dispute, and Brice is on duty. */
export async function seedDay(driver: StandInDriver) {
  const { aicha, brice } = driver.staff;
  const endedSession = await driver.openSession(aicha, { Baguette: 10 }, { minutesAgo: 90 });
  await driver.recordReceipt({ Baguette: 50 }, { minutesAgo: 80 });
  await driver.recordReturn({ Baguette: 5 }, { minutesAgo: 70 });
  await driver.recordPayment(endedSession, 5_500, { minutesAgo: 60 });
  const handover = await driver.signHandover(endedSession, { Baguette: 15 }, { minutesAgo: 50 });
  const openSession = await driver.confirmHandover(
    handover,
    brice,
    { Baguette: 13 },
    { minutesAgo: 40 },
  );
  await driver.recordReceipt({ Baguette: 30 }, { minutesAgo: 30 });
  await driver.recordPayment(openSession, 900, { method: "mtn_money", minutesAgo: 20 });
  await driver.recordReceipt({ Croissant: 10 }, { section: "pastry", minutesAgo: 10 });

  const { movementBatches, counts } = driver.shop.timelines.bakery.ledger;
  return {
    endedSession,
    openSession,
    movementId: movementBatches[0].id,
    countId: counts[0].id,
    productId: driver.getProductId("Baguette"),
    sellerId: aicha.id,
  };
}

export type SeededDay = Awaited<ReturnType<typeof seedDay>>;
