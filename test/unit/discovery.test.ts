import { describe, expect, it, vi } from "vitest";

import {
  createProbe,
  DISCOVERY_BATCH_SIZE,
  findServer,
  listSubnetAddresses,
} from "@/services/link/discovery";

const ADDRESSES = Array.from({ length: 100 }, (_, index) => `http://127.0.0.${index + 1}:4780`);

function createMockProbe(serverIdsByIndex) {
  return vi.fn(async (address) => {
    const serverId = serverIdsByIndex[ADDRESSES.indexOf(address)];
    return serverId ? { address, serverId } : null;
  });
}

describe("findServer", () => {
  it("returns null when no address responds", async () => {
    expect(await findServer(ADDRESSES, createMockProbe({}))).toBeNull();
  });

  it("probes no further batch once a server has responded", async () => {
    const probe = createMockProbe({ 3: "shop" });
    expect(await findServer(ADDRESSES, probe)).toMatchObject({ address: ADDRESSES[3] });
    expect(probe).toHaveBeenCalledTimes(DISCOVERY_BATCH_SIZE);
  });

  it("skips a server with another serverId", async () => {
    const probe = createMockProbe({ 3: "neighbour", 70: "shop" });
    expect(await findServer(ADDRESSES, probe, "shop")).toMatchObject({ address: ADDRESSES[70] });
  });
});

describe("createProbe", () => {
  it("ignores another application's /status", async () => {
    const probe = createProbe({ sendRequest: async () => ({ status: "ok" }) }, 100);
    expect(await probe(ADDRESSES[0])).toBeNull();
  });
});

describe("listSubnetAddresses", () => {
  it("lists the other 253 hosts of the phone's subnet", () => {
    const addresses = listSubnetAddresses("192.168.1.1");
    expect(addresses).toHaveLength(253);
    expect([addresses[0], addresses.at(-1)]).toEqual([
      "http://192.168.1.2:4780",
      "http://192.168.1.254:4780",
    ]);
  });

  it("keeps the scheme and port of the last address", () => {
    expect(listSubnetAddresses("10.0.5.9", "https://10.0.4.2:8443")[0]).toBe(
      "https://10.0.5.1:8443",
    );
  });

  it.each(["0.0.0.0", "203.0.113.7", "172.32.0.1"])(
    "lists nothing for the non-private %s",
    (ipAddress) => {
      expect(listSubnetAddresses(ipAddress)).toEqual([]);
    },
  );
});
