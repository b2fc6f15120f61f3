import { test } from "vitest";

import { createStandIn } from "../../../dev/stand-in/client";
import { StandInShop } from "../../../dev/stand-in/shop";
import { createManualClock, TestPhone } from "./testPhone";

/** Provides an empty shop, and a phone that is offline with nobody signed in. */
export const it = test.extend({
  clock: ({}, provide) => provide(createManualClock()),
  shop: ({ clock }, provide) => provide(new StandInShop("shop", clock)),
  standIn: ({ shop }, provide) => provide(createStandIn(shop)),
  buildLines: ({ shop }, provide) =>
    provide((qty) => [{ productId: shop.listProducts()[0].id, qty }]),
  phone: async ({ standIn, clock }, provide) => {
    const phone = new TestPhone(standIn, clock);
    phone.isOnline = false;
    await phone.start();
    await provide(phone);
  },
});

export async function reconnectPhone(phone) {
  await phone.outbox.waitUntilIdle();
  phone.isOnline = true;
  await phone.outbox.drain();
}

export function listBatches(shop) {
  return shop.timelines.bakery.ledger.movementBatches;
}
