import { randomUUID } from "node:crypto";
import { expect, onTestFinished, vi } from "vitest";

import { LOGINS } from "../../dev/demo/logins";
import { it } from "./support/outboxFixture";

async function signIn({ client, shop }, login) {
  const connection = await client.sendRequest({}, "signIn", { body: login });
  return (name, { body, ...request } = {}) => {
    const time = shop.getTime();
    const defaults = {
      id: randomUUID(),
      deviceId: "phone",
      seq: 1,
      recordedAt: time,
      sentAt: time,
    };
    return client.sendRequest(connection, name, {
      ...request,
      body: { ...defaults, pin: login.pin, ...body },
    });
  };
}

it("takes a session from its opening to the dashboard", async ({ standIn, clock, buildLines }) => {
  const callAsSeller = await signIn(standIn, LOGINS.aicha);
  const callAsOwner = await signIn(standIn, LOGINS.owner);
  const params = await callAsSeller("openSession", { body: { counts: buildLines(10) } });
  clock.advance(60_000);
  await callAsOwner("recordMovement", {
    body: { type: "receipt", section: "bakery", lines: buildLines(45) },
  });
  await callAsSeller("recordPayment", { params, body: { method: "cash", amount: 5_500 } });
  clock.advance(60_000);
  await callAsSeller("endSession", { params, body: { counts: buildLines(15) } });
  await callAsOwner("validateSession", { params });
  await callAsOwner("closeSession", { params });

  const query = { from: "2027-01-07", to: "2027-01-07" };
  expect(await callAsOwner("getSession", { params })).toMatchObject({ state: "closed" });
  expect(await callAsOwner("getDashboard", { query })).toMatchObject({
    totals: { received: 45, sold: 40, remaining: 15, soldValue: 6_000 },
    sellers: [{ shortfall: 500 }],
  });
});

it("names a route that it lacks", async ({ standIn }) => {
  const callAsOwner = await signIn(standIn, LOGINS.owner);
  await expect(callAsOwner("listAuditEntries")).rejects.toThrow("The stand-in has no GET /audit");
});

it("delays its responses while the slow switch is on", async ({ standIn }) => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  standIn.switches.setState({ slow: true });
  const onResponse = vi.fn();
  void standIn.client.sendRequest({}, "getStatus", {}).then(onResponse);
  await vi.advanceTimersByTimeAsync(4_000);
  expect(onResponse).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1_000);
  expect(onResponse).toHaveBeenCalled();
});
