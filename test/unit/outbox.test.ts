import { computeStock } from "@fournil/domain";
import { beforeEach, describe, expect, vi } from "vitest";

import { UnreachableError } from "@/services/api/apiClient";

import { LOGINS } from "../../dev/demo/logins";
import { it, listBatches, reconnectPhone } from "./support/outboxFixture";
import { NETWORK } from "./support/testPhone";
import { buildCorrection, buildReceipt } from "./support/writes";

const HOUR_MS = 3_600_000;

beforeEach(async ({ phone }) => {
  await phone.signIn(LOGINS.clerk);
});

describe("storage", () => {
  it("replays entries in order after a restart", async ({ phone, shop, buildLines }) => {
    for (const qty of [3, 1, 2]) await phone.enqueue(buildReceipt(buildLines(qty)));
    await phone.start();
    await reconnectPhone(phone);
    expect(listBatches(shop).map(({ lines }) => lines[0].qty)).toEqual([3, 1, 2]);
  });

  it("rejects an entry that could not be stored", async ({ phone, buildLines }) => {
    vi.spyOn(phone.storage, "setItem").mockRejectedValue(new Error("Disk full"));
    await expect(phone.enqueue(buildReceipt(buildLines(1)))).rejects.toThrow("Disk full");
    expect(phone.listStatuses()).toEqual([]);
  });

  it("stores a repeated id once", async ({ phone, buildLines }) => {
    const receipt = buildReceipt(buildLines(1));
    await Promise.all([phone.enqueue(receipt), phone.enqueue(receipt)]);
    expect(phone.listStatuses()).toEqual(["pending"]);
  });

  it("does not load another server's entries", async ({ phone, buildLines }) => {
    await phone.enqueue(buildReceipt(buildLines(1)));
    await phone.start("another-server");
    expect(phone.listStatuses()).toEqual([]);
  });

  it("writes to storage once per drained entry", async ({ phone, buildLines }) => {
    for (let index = 0; index < 20; index++) await phone.enqueue(buildReceipt(buildLines(1)));
    const setItem = vi.spyOn(phone.storage, "setItem");
    await reconnectPhone(phone);
    expect(setItem).toHaveBeenCalledTimes(20);
  });

  it("sends the correction of a pending line to the line's real id", async ({
    phone,
    shop,
    buildLines,
  }) => {
    const receiptId = await phone.enqueue(buildReceipt(buildLines(500)));
    await phone.enqueue(buildCorrection(`${receiptId}:1`, 50));
    await reconnectPhone(phone);
    expect(computeStock(shop.timelines.bakery).lines[0].unassignedQty).toBe(50);
  });
});

describe("an unreachable server", () => {
  async function drainThreeTimes(phone) {
    for (let attempt = 0; attempt < 3; attempt++) await reconnectPhone(phone);
  }

  function failWrites(status) {
    return (deliver, name) =>
      name === "getStatus" ? deliver() : Promise.reject(new UnreachableError("Failed", status));
  }

  beforeEach(async ({ phone, buildLines }) => {
    await phone.enqueue(buildReceipt(buildLines(10)));
  });

  it("books an entry once when its response was lost", async ({ phone, shop }) => {
    phone.network = NETWORK.dropResponse;
    await reconnectPhone(phone);
    phone.network = NETWORK.reliable;
    await reconnectPhone(phone);
    expect(phone.listStatuses()).toEqual(["accepted"]);
    expect(listBatches(shop)).toHaveLength(1);
  });

  it("keeps retrying after a 503", async ({ phone }) => {
    phone.network = failWrites(503);
    await drainThreeTimes(phone);
    expect(phone.listStatuses()).toEqual(["pending"]);
  });

  it("refuses an entry after three 500s while /status responds", async ({ phone }) => {
    phone.network = failWrites(500);
    await drainThreeTimes(phone);
    expect(phone.outbox.listEntries()).toMatchObject([{ refusal: { code: "internal" } }]);
  });

  it("does not count a 500 while /status fails too", async ({ phone }) => {
    phone.network = () => Promise.reject(new UnreachableError("Failed", 500));
    await drainThreeTimes(phone);
    expect(phone.listStatuses()).toEqual(["pending"]);
  });
});

describe("the time of an entry", () => {
  it("is when it was recorded, whatever the phone's date", async ({
    phone,
    shop,
    clock,
    buildLines,
  }) => {
    phone.clockOffsetMs = -9_000 * HOUR_MS;
    const expectedTime = shop.getTime();
    await phone.enqueue(buildReceipt(buildLines(1)));
    clock.advance(2 * HOUR_MS);
    await reconnectPhone(phone);
    expect(listBatches(shop)[0].occurredAt).toBe(expectedTime);
  });

  it.for([-1, 25])(
    "is asked for when the age is %i hours",
    async (hours, { phone, buildLines }) => {
      await phone.enqueue(buildReceipt(buildLines(1)));
      phone.clockOffsetMs = hours * HOUR_MS;
      await phone.enqueue(buildReceipt(buildLines(2)));
      await reconnectPhone(phone);
      expect(phone.listStatuses()).toEqual(["undated", "pending"]);
    },
  );

  it("is sent as its author confirmed it", async ({ phone, shop, clock, buildLines }) => {
    const id = await phone.enqueue(buildReceipt(buildLines(1)));
    const confirmedTime = new Date(clock.advance(HOUR_MS)).toISOString();
    clock.advance(30 * HOUR_MS);
    await reconnectPhone(phone);
    await phone.outbox.confirmEntryTime(id, {
      recordedAt: confirmedTime,
      occurredAt: confirmedTime,
    });
    await phone.outbox.waitUntilIdle();
    expect(listBatches(shop)[0].occurredAt).toBe(confirmedTime);
  });
});
