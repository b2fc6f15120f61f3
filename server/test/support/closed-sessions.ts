import { randomUUID } from "node:crypto";
import { drizzle } from "drizzle-orm/node-postgres";
import { test as base } from "vitest";
import { createScratchDatabase } from "../../../dev/support/databases";
import { ShopDriver, type DriverSession } from "../../../dev/support/shop-driver";
import { seedSmallShop, type SmallShopStaff } from "../../../dev/support/small-shop";
import { createInjectTransport } from "../../../dev/support/transport";
import { buildApp } from "../../src/app";
import { connectDatabase, type Database, type Transaction } from "../../src/db/connection";
import { migrateDatabase } from "../../src/db/migrate";

/** SQL for the id of the bakery's session with `ordinal`. */
export function selectSessionId(ordinal: number) {
  return `(select id from sessions where section = 'bakery' and ordinal = ${ordinal})`;
}

async function recordQueriedDelivery(shop: ShopDriver, { seller }: DriverSession) {
  const { movements } = await shop.recordReceipt({ Baguette: 50 });
  const { id } = await shop.call(seller, "queryDelivery", {
    params: { id: movements[0].id },
    body: { ...shop.createEnvelope(seller), qty: 48 },
  });
  await shop.call(shop.admin, "answerDeliveryQuery", {
    params: { id },
    body: { answer: "upheld" },
  });
}

/** Closes three bakery sessions in order. The second, Brice's, has a record of every type. */
export async function seedClosedSessions(shop: ShopDriver, { aicha, brice }: SmallShopStaff) {
  const first = await shop.openSession(aicha, { Baguette: 10 });
  const handover = await shop.signHandover(first, { Baguette: 8 });
  await shop.recordReceipt({ Ficelle: 7 });

  const second = await shop.confirmHandover(handover, brice, { Baguette: 8 });
  await recordQueriedDelivery(shop, second);
  await shop.recordReturn({ Baguette: 5 });
  await shop.recordPayment(second, 4_000);
  const third = await shop.handOver(second, aicha, { Baguette: 11, Ficelle: 0 });
  const params = { id: second.id };
  const productId = shop.getProductId("Baguette");
  await shop.call(shop.admin, "correctPrice", {
    params,
    body: { id: randomUUID(), productId, previousPrice: 150, unitPrice: 175, note: "Prix erroné" },
  });
  await shop.call(shop.admin, "excuseShortfall", {
    params,
    body: { id: randomUUID(), amount: 500, reason: "credit_sale" },
  });
  await shop.endSession(third, { Baguette: 6 });

  for (const session of [first, second, third]) {
    await shop.validateSession(session);
    await shop.closeSession(session);
  }
  return { first, second, third };
}

type Fixtures = {
  history: Awaited<ReturnType<typeof seedClosedSessions>> & { database: Database };
  transaction: Transaction;
};

/** The tests of a file share one seeded database, each in a transaction that is rolled back. */
export const closedSessionsTest = base.extend<Fixtures>({
  history: [
    async ({}, provide) => {
      const scratchDatabase = await createScratchDatabase();
      const database = connectDatabase(scratchDatabase.url);
      await migrateDatabase(database);
      const app = await buildApp({ database, systemClock: Date.now });
      const shop = new ShopDriver(createInjectTransport(app));
      const sessions = await seedClosedSessions(shop, await seedSmallShop(shop));
      await app.close();
      await provide({ database, ...sessions });
      await database.$client.end();
      await scratchDatabase.drop();
    },
    { scope: "file" },
  ],
  transaction: async ({ history }, provide) => {
    const client = await history.database.$client.connect();
    await client.query("begin");
    await provide(drizzle(client) as unknown as Transaction);
    await client.query("rollback");
    client.release();
  },
});
