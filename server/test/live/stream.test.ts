import { once } from "node:events";
import { LIVE_PATH, LIVE_UNAUTHENTICATED_CODE } from "@fournil/domain";
import { buildApp } from "../../src/app";
import { expect } from "vitest";
import { test } from "../support/fixtures";

async function openStream(app, { token, deviceId }) {
  const socket = await app.injectWS(LIVE_PATH);
  const topics: string[] = [];
  socket.on("message", (data) =>
    topics.push(...(JSON.parse(data).events ?? []).map((event) => event.topic)),
  );
  const closeCode = once(socket, "close").then(([code]) => code);
  socket.send(JSON.stringify({ type: "authenticate", token, deviceId }));
  const firstMessage = once(socket, "message").then(([data]) => JSON.parse(data));
  await Promise.race([firstMessage, closeCode]);
  return { topics, closeCode, firstMessage };
}

/** Makes a change that everyone hears of, so that all earlier events have arrived when it does. */
async function collectTopics(shop, stream) {
  await shop.call(shop.admin, "updateSettings", { body: { businessName: "Renamed" } });
  await expect.poll(() => stream.topics.at(-1), { timeout: 20_000 }).toBe("shop");
  return stream.topics.filter((topic) => topic !== "shop" && topic !== "products");
}

test("closes a stream that has no valid token", async ({ app, staff }) => {
  const stream = await openStream(app, { ...staff.aicha, token: "wrong" });
  expect(await stream.closeCode).toBe(LIVE_UNAUTHENTICATED_CODE);
});

test("closes a stream when its user is deactivated", async ({ app, shop, staff }) => {
  const stream = await openStream(app, staff.aicha);
  await shop.call(staff.owner, "updateUser", {
    params: { id: staff.aicha.id },
    body: { active: false },
  });
  expect(await stream.closeCode).toBe(LIVE_UNAUTHENTICATED_CODE);
});

test("tells a seller nothing of the other section", async ({ app, shop, staff }) => {
  const stream = await openStream(app, staff.mireille);
  await shop.recordReceipt({ Baguette: 5 });
  expect(await collectTopics(shop, stream)).toEqual([]);
});

test("tells a clerk of stock but not of takings", async ({ app, shop, staff }) => {
  const stream = await openStream(app, staff.clerk);
  await shop.recordPayment(await shop.openSession(staff.aicha, {}), 500);
  expect(await collectTopics(shop, stream)).toEqual(["stock"]);
});

test("reports the age of a change that a new stream missed", async ({ app, shop, staff }) => {
  const earlierStream = await openStream(app, staff.clerk);
  const startTime = performance.now();
  await collectTopics(shop, earlierStream);
  const { lastChangeAgeMs } = await (await openStream(app, staff.aicha)).firstMessage;
  expect(lastChangeAgeMs).toBeLessThanOrEqual(performance.now() - startTime);
});

test("relays a change made by another server on the same database", async ({
  database,
  clock,
  shop,
  staff,
}) => {
  const otherApp = await buildApp({ database, systemClock: clock.readTime });
  await otherApp.ready();
  const stream = await openStream(otherApp, staff.aicha);
  await shop.recordReceipt({ Baguette: 5 });
  const topics = await collectTopics(shop, stream);
  await otherApp.close();
  expect(topics).toEqual(["stock"]);
});
