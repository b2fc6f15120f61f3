import AsyncStorage from "@react-native-async-storage/async-storage";
import { computeStock } from "@fournil/domain";

import { UnreachableError } from "@/services/api/apiClient";
import { AppServices } from "@/services/appServices";
import { queryKeys } from "@/services/queries/apiQueries";
import { queueWrite } from "@/services/queueWrite";
import { getOverlaidTimeline } from "@/services/sectionTimeline";
import { signOut, switchAccount, useAccountStore } from "@/stores/accountStore";
import { useOutboxStore } from "@/stores/outboxStore";
import { useServerStore } from "@/stores/serverStore";
import { promptForTime } from "@/stores/timePromptStore";

import { LOGINS } from "../../dev/demo/logins";
import { createStandIn } from "../../dev/stand-in/client";
import { StandInShop } from "../../dev/stand-in/shop";
import { buildReceipt, buildReturn } from "../unit/support/writes";
import { resetDevice } from "./support/resetDevice";

const FIRST_ADDRESS = "http://127.0.0.1:4780";
const SECOND_ADDRESS = "http://127.0.0.2:4780";
const LEDGER_KEY = queryKeys.forRequest("getLedger", { query: { section: "bakery" } });

let standIn;
let services;
let clientsByAddress;

/** Routes each call to the in-memory server at its address. */
const networkClient = {
  async sendRequest(connection, name, request) {
    const client = clientsByAddress[connection.address];
    if (!client) throw new UnreachableError("No host");
    return client.sendRequest(connection, name, request);
  },
  openLiveStream: (address, handlers) =>
    clientsByAddress[address].openLiveStream(address, handlers),
};

async function startApp() {
  useServerStore.setState({ linkState: "connecting" });
  services = new AppServices(networkClient, {
    presetAddress: FIRST_ADDRESS,
    listCandidates: async () => [FIRST_ADDRESS, SECOND_ADDRESS],
  });
  await services.start();
}

/** Drops the live stream, and leaves only `clients` on the network. */
async function replaceHosts(clients) {
  clientsByAddress = clients;
  standIn.switches.setState({ offline: true });
  await jest.advanceTimersByTimeAsync(0);
  standIn.switches.setState({ offline: false });
}

async function signInClerk() {
  switchAccount(await services.api.sendRequest("signIn", { body: LOGINS.clerk }));
  await jest.advanceTimersByTimeAsync(0);
}

function buildLines(qty) {
  return [{ productId: standIn.shop.listProducts()[0].id, qty }];
}

function queueReceipt(qty, options = {}) {
  return queueWrite(services, {
    write: buildReceipt(buildLines(qty)),
    section: "bakery",
    ...options,
  });
}

function bookReceiptElsewhere(qty) {
  const time = standIn.shop.getTime();
  const envelope = { deviceId: "other", seq: 1, recordedAt: time, sentAt: time };
  const body = { ...buildReceipt(buildLines(qty)).body, ...envelope };
  return standIn.client.sendRequest(useAccountStore.getState(), "recordMovement", { body });
}

function getWaitingQty(timeline) {
  return computeStock(timeline).lines[0]?.unassignedQty ?? 0;
}

function getDisplayedQty() {
  const ledger = services.queryClient.getQueryData(LEDGER_KEY);
  return getWaitingQty(getOverlaidTimeline(ledger, useOutboxStore.getState().entries, "").timeline);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await resetDevice();
  standIn = createStandIn();
  clientsByAddress = { [FIRST_ADDRESS]: standIn.client };
  await startApp();
  await signInClerk();
});

afterEach(() => services.stop());

describe("the link", () => {
  it("follows another device's write", async () => {
    await bookReceiptElsewhere(7);
    await jest.advanceTimersByTimeAsync(0);
    expect(getDisplayedQty()).toBe(7);
  });

  it("is offline within 10 seconds of the last heartbeat", async () => {
    const silentStream = { send() {}, close() {} };
    await replaceHosts({
      [FIRST_ADDRESS]: { ...standIn.client, openLiveStream: () => silentStream },
    });
    await jest.advanceTimersByTimeAsync(2_000);
    clientsByAddress[FIRST_ADDRESS].sendRequest = () => new Promise(() => {});
    expect(useServerStore.getState().linkState).toBe("online");
    await jest.advanceTimersByTimeAsync(10_000);
    expect(useServerStore.getState().linkState).toBe("offline");
  });

  it("catches up after reconnecting", async () => {
    await replaceHosts({});
    await bookReceiptElsewhere(7);
    await replaceHosts({ [FIRST_ADDRESS]: standIn.client });
    await jest.advanceTimersByTimeAsync(2_000);
    expect(getDisplayedQty()).toBe(7);
  });

  it("finds the server at its new address", async () => {
    await replaceHosts({ [SECOND_ADDRESS]: standIn.client });
    await queueReceipt(7);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getWaitingQty(standIn.shop.timelines.bakery)).toBe(7);
  });

  it("sends no token or write to another server at the same address", async () => {
    const { client } = createStandIn(new StandInShop("another-server"));
    const sendRequest = jest.spyOn(client, "sendRequest");
    const openLiveStream = jest.spyOn(client, "openLiveStream");
    await replaceHosts({ [FIRST_ADDRESS]: client });
    await queueReceipt(7);
    await jest.advanceTimersByTimeAsync(60_000);
    const calls = sendRequest.mock.calls.map(([{ token }, name]) => `${name} ${token}`);
    expect(new Set(calls)).toEqual(new Set(["getStatus undefined"]));
    expect(openLiveStream).not.toHaveBeenCalled();
  });

  it("signs out when the user switches to another server", async () => {
    await replaceHosts({
      [FIRST_ADDRESS]: createStandIn(new StandInShop("another-server")).client,
    });
    await queueReceipt(7);
    await services.connectToServer(await services.link.discoverServer());
    expect(useAccountStore.getState().token).toBeNull();
    expect(useOutboxStore.getState().entries).toEqual([]);
  });
});

describe("a sign-in", () => {
  it("fetches each query once", async () => {
    const sendRequest = jest.spyOn(standIn.client, "sendRequest");
    await signInClerk();
    expect(sendRequest.mock.calls.filter(([, name]) => name === "listProducts")).toHaveLength(1);
  });

  it("catches up on a change made before its live stream is ready", async () => {
    clientsByAddress[FIRST_ADDRESS] = {
      ...standIn.client,
      openLiveStream: (address, handlers) =>
        standIn.client.openLiveStream(address, {
          ...handlers,
          onOpen: () => setTimeout(handlers.onOpen, 500),
        }),
    };
    await signInClerk();
    await bookReceiptElsewhere(7);
    await jest.advanceTimersByTimeAsync(500);
    expect(getDisplayedQty()).toBe(7);
  });

  it("cancels the previous user's time prompt", async () => {
    const onResult = jest.fn();
    void promptForTime("Count", standIn.shop.getTime()).then(onResult);
    await signInClerk();
    expect(onResult).toHaveBeenCalledWith(null);
  });

  it("is not restored from the Keychain after a reinstallation", async () => {
    services.stop();
    useServerStore.setState({ server: null });
    clientsByAddress = {};
    await startApp();
    expect(useAccountStore.getState().account).toBeNull();
  });
});

describe("a queued write", () => {
  it("never leaves the displayed stock while it is being booked", async () => {
    await queueReceipt(7);
    const displayedQuantities = new Set();
    const recordQty = () => displayedQuantities.add(getDisplayedQty());
    const unsubscribers = [
      useOutboxStore.subscribe(recordQty),
      services.queryClient.getQueryCache().subscribe(recordQty),
    ];
    await jest.advanceTimersByTimeAsync(0);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    expect([...displayedQuantities]).toEqual([7]);
    expect(useOutboxStore.getState().entries).toEqual([]);
  });

  it("is checked against stock that includes pending writes", async () => {
    await replaceHosts({});
    await queueReceipt(7);
    const queueReturn = () =>
      queueWrite(services, { write: buildReturn(buildLines(4)), section: "bakery" });
    await queueReturn();
    await expect(queueReturn()).rejects.toMatchObject({ code: "exceeds_stock" });
  });

  it("throws the server's refusal to a caller that awaits it", async () => {
    standIn.switches.setState({ rejecting: true });
    await expect(queueReceipt(7, { awaitResponse: true })).rejects.toThrow("Session closed");
    expect(useOutboxStore.getState().entries).toEqual([]);
  });
});

describe("stored data", () => {
  it("is shown after a restart with the server off", async () => {
    await queueReceipt(7);
    await jest.advanceTimersByTimeAsync(0);
    await replaceHosts({});
    await queueReceipt(3);
    services.stop();
    await startApp();
    await jest.advanceTimersByTimeAsync(0);
    expect(getDisplayedQty()).toBe(10);
  });

  it("is removed at sign-out", async () => {
    signOut();
    await jest.advanceTimersByTimeAsync(0);
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes("query"))).toEqual([]);
    expect(services.queryClient.getQueryCache().getAll()).toEqual([]);
  });
});
