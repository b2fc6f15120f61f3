import { expect, onTestFinished, vi } from "vitest";
import { createInjectTransport } from "../../../dev/support/transport";
import { buildApp } from "../../src/app";
import { ServerClock } from "../../src/clock";
import { test } from "../support/fixtures";

test("after a restart in the past, a write goes to the seller on duty", async ({
  shop,
  staff,
  clock,
  database,
}) => {
  const morning = await shop.openSession(staff.aicha, {});
  clock.setTime("14:00");
  const afternoon = await shop.handOver(morning, staff.brice, {});

  clock.setTime("09:00");
  const restartedApp = await buildApp({ database, systemClock: clock.readTime });
  onTestFinished(() => restartedApp.close());
  shop.transport = createInjectTransport(restartedApp);
  await shop.recordReceipt({ Baguette: 50 });

  expect((await shop.getSession(afternoon)).lines).toMatchObject([{ assigned: 50 }]);
  expect((await shop.call(null, "getStatus")).time).toMatch(/^2027-03-01T13:0/);
});

test("a clock behind the newest record advances from that record", () => {
  vi.useFakeTimers({ toFake: ["performance"] });
  onTestFinished(() => void vi.useRealTimers());
  const clock = new ServerClock(() => 0);
  clock.observeRecord("2027-03-01T13:00:00.000Z");

  vi.advanceTimersByTime(90_000);

  expect(clock.getTime()).toBe("2027-03-01T13:01:30.000Z");
});

test("a clock ahead of the newest record is the system's", () => {
  const clock = new ServerClock(() => Date.parse("2027-03-02T08:00:00.000Z"));
  clock.observeRecord("2027-03-01T13:00:00.000Z");

  expect(clock.getTime()).toBe("2027-03-02T08:00:00.000Z");
});
