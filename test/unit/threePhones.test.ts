import { randomUUID } from "node:crypto";
import { setImmediate as flushMicrotasks } from "node:timers/promises";
import { beforeAll, expect, it } from "vitest";

import { listBlockedIds } from "@/services/outbox/dependencies";

import { LOGINS } from "../../dev/demo/logins";
import { createStandIn } from "../../dev/stand-in/client";
import { StandInShop } from "../../dev/stand-in/shop";
import { createRandomInteger } from "../../dev/support/random";
import { planShopDay } from "./support/shopDay";
import { createManualClock, NETWORK, TestPhone } from "./support/testPhone";

const MIX_COUNT = 500;
const STEP_INTERVAL_MS = 20 * 60_000;
const MAX_CLOCK_OFFSET_MINUTES = 1_000_000;
const FIRST_USERS = { clerk: LOGINS.clerk, bakery: LOGINS.aicha, pastry: LOGINS.mireille };

/** The phone loses power after the server has handled a request, so its outbox never resumes. */
function restartBeforeResponse(phone) {
  return (deliver) =>
    deliver().finally(async () => {
      await phone.start();
      await new Promise(() => {});
    });
}

function createFaultInjector(getRandomInteger) {
  return {
    preparePhone(phone) {
      const behaviours = [
        NETWORK.reliable,
        ...Object.values(NETWORK),
        restartBeforeResponse(phone),
      ];
      phone.network = (deliver) => behaviours[getRandomInteger(0, behaviours.length - 1)](deliver);
      phone.clockOffsetMs =
        getRandomInteger(-MAX_CLOCK_OFFSET_MINUTES, MAX_CLOCK_OFFSET_MINUTES) * 60_000;
      phone.isOnline = getRandomInteger(0, 1) === 1;
    },
    async injectFault(phone) {
      if (getRandomInteger(1, 6) === 1) phone.isOnline = !phone.isOnline;
      if (getRandomInteger(1, 8) === 1) await phone.start();
    },
  };
}

async function drainReliably(phone) {
  const { network, isOnline } = phone;
  Object.assign(phone, { network: NETWORK.reliable, isOnline: true });
  await phone.outbox.drain();
  Object.assign(phone, { network, isOnline });
}

/** Signing needs the server, and the app sends that phone's outbox first. */
async function performHandover({ client, shop }, phone, { fromSessionId, toSessionId, counts }) {
  await drainReliably(phone);
  const fields = {
    deviceId: phone.deviceId,
    seq: 0,
    recordedAt: shop.getTime(),
    sentAt: shop.getTime(),
    counts,
  };
  const { id } = await client.sendRequest(phone.signedIn, "signHandover", {
    body: { ...fields, id: randomUUID(), fromSessionId, pin: LOGINS.aicha.pin },
  });
  const brice = await phone.signIn(LOGINS.brice);
  await client.sendRequest(brice, "confirmHandover", {
    params: { id },
    body: { ...fields, id: toSessionId, sellerId: brice.user.id, pin: LOGINS.brice.pin },
  });
}

async function playDay(steps, faults?) {
  const clock = createManualClock();
  const standIn = createStandIn(new StandInShop("shop", clock));
  const phones = new Map();
  for (const [name, login] of Object.entries(FIRST_USERS)) {
    const phone = new TestPhone(standIn, clock);
    await phone.start();
    await phone.signIn(login);
    faults?.preparePhone(phone);
    phones.set(name, phone);
  }

  for (const step of steps) {
    clock.advance(STEP_INTERVAL_MS);
    for (const phone of phones.values()) {
      await faults?.injectFault(phone);
      void phone.outbox.drain();
    }
    await flushMicrotasks();
    if (step.write) await phones.get(step.phone).enqueue(step.write);
    else await performHandover(standIn, phones.get(step.phone), step.handover);
    await flushMicrotasks();
  }
  for (const phone of phones.values()) await drainReliably(phone);

  const entries = [...phones.values()].flatMap((phone) => phone.outbox.listEntries());
  return summarizeDay(standIn.shop.listTimelines(), entries);
}

function summarizeDay(timelines, entries) {
  const refusedIds = entries.filter(({ refusal }) => refusal).map(({ id }) => id);
  return {
    refusedOrBlockedIds: [...refusedIds, ...listBlockedIds(entries)],
    bookedIds: timelines
      .flatMap(({ ledger }) => [...ledger.counts, ...ledger.movementBatches, ...ledger.payments])
      .filter(({ seq, type }) => seq > 0 && type !== "assignment")
      .map(({ id }) => id),
    figures: timelines.flatMap(({ spans }) =>
      spans.map(({ session, lines, totals, gapBefore }) => ({
        session,
        lines,
        totals,
        disputeCount: gapBefore.disputes.length,
      })),
    ),
  };
}

const mixes = [];

beforeAll(async () => {
  for (let seed = 1; seed <= MIX_COUNT; seed++) {
    const getRandomInteger = createRandomInteger(seed);
    const steps = planShopDay(new StandInShop(), getRandomInteger);
    const writeIds = steps.flatMap(({ write }) => write?.body.id ?? []);
    const actual = await playDay(steps, createFaultInjector(getRandomInteger));
    mixes.push({ seed, writeIds, actual, faultFree: await playDay(steps) });
  }
});

it("books every entry once, or lists it as refused", () => {
  for (const { seed, writeIds, actual } of mixes) {
    const accountedIds = [...actual.bookedIds, ...actual.refusedOrBlockedIds];
    expect(accountedIds.sort(), `seed ${seed}`).toEqual(writeIds.sort());
  }
});

it("gives the figures of the fault-free day when nothing stays refused", () => {
  const comparableMixes = mixes.filter(({ actual }) => actual.refusedOrBlockedIds.length === 0);
  expect(comparableMixes.length).toBeGreaterThan(MIX_COUNT / 2);
  for (const { seed, actual, faultFree } of comparableMixes) {
    expect(actual.figures, `seed ${seed}`).toEqual(faultFree.figures);
  }
});

it("refuses nothing on a fault-free day", () => {
  expect(mixes.flatMap(({ faultFree }) => faultFree.refusedOrBlockedIds)).toEqual([]);
});
