import { describe, expect } from "vitest";

import { listBlockedIds } from "@/services/outbox/dependencies";

import { LOGINS } from "../../dev/demo/logins";
import { it, reconnectPhone } from "./support/outboxFixture";
import { buildOpening, buildPayment, buildReceipt, buildReturn } from "./support/writes";

describe("a refused return", () => {
  async function sendReturnThenReceipt(phone, buildLines) {
    await phone.signIn(LOGINS.clerk);
    const returnId = await phone.enqueue(buildReturn(buildLines(5)));
    await phone.enqueue(buildReceipt(buildLines(1)));
    await reconnectPhone(phone);
    return returnId;
  }

  it("does not block the next entry", async ({ phone, buildLines }) => {
    await sendReturnThenReceipt(phone, buildLines);
    expect(phone.listStatuses()).toEqual(["refused", "accepted"]);
  });

  it("keeps the server's reason across a restart", async ({ phone, buildLines }) => {
    const returnId = await sendReturnThenReceipt(phone, buildLines);
    await phone.start();
    expect(phone.outbox.findEntry(returnId).refusal.code).toBe("exceeds_stock");
  });

  it("stays dismissed across a restart", async ({ phone, buildLines }) => {
    const returnId = await sendReturnThenReceipt(phone, buildLines);
    await phone.outbox.removeEntries([returnId]);
    await phone.start();
    expect(phone.outbox.findEntry(returnId)).toBeUndefined();
  });
});

describe("a refused opening", () => {
  async function sendOpeningAndTakings(phone, { switches }) {
    await phone.signIn(LOGINS.aicha);
    const openingId = await phone.enqueue(buildOpening());
    const paymentId = await phone.enqueue(buildPayment(openingId, 900));
    const editId = await phone.enqueue(buildPayment(openingId, 9_000, paymentId));
    switches.setState({ rejecting: true });
    await reconnectPhone(phone);
    switches.setState({ rejecting: false });
    return { openingId, paymentId, editId };
  }

  it("blocks the takings of its session", async ({ phone, standIn }) => {
    const { paymentId, editId } = await sendOpeningAndTakings(phone, standIn);
    expect(phone.listStatuses()).toEqual(["refused", "pending", "pending"]);
    expect([...listBlockedIds(phone.outbox.listEntries())]).toEqual([paymentId, editId]);
  });

  it("releases the takings when a retry succeeds", async ({ phone, standIn, shop }) => {
    const { openingId } = await sendOpeningAndTakings(phone, standIn);
    await phone.outbox.retryEntry(openingId);
    await phone.outbox.waitUntilIdle();
    expect(shop.timelines.bakery.spans[0].totals.collected).toBe(9_000);
  });

  it("releases the takings to the session that replaces it", async ({ phone, standIn, shop }) => {
    const { openingId } = await sendOpeningAndTakings(phone, standIn);
    phone.isOnline = false;
    const sessionId = await phone.enqueue(buildOpening());
    await phone.outbox.replaceOpening(openingId, sessionId);
    await phone.signOut();
    await reconnectPhone(phone);
    expect(shop.timelines.bakery.spans).toMatchObject([
      { session: { id: sessionId }, totals: { collected: 9_000 } },
    ]);
  });
});
