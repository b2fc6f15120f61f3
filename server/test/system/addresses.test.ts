import { expect, test } from "vitest";
import { listReachableHosts } from "../../src/system/addresses";

const lo = [{ address: "127.0.0.1", family: "IPv4", internal: true }];
const eth0 = [
  { address: "192.0.2.20", family: "IPv4", internal: false },
  { address: "fe80::1", family: "IPv6", internal: false },
];

test("a wildcard host is reached at each external IPv4 address", () => {
  expect(listReachableHosts("0.0.0.0", { lo, eth0 })).toEqual(["192.0.2.20"]);
});

test("a specific host is reached only at that address", () => {
  expect(listReachableHosts("127.0.0.1", { lo, eth0 })).toEqual(["127.0.0.1"]);
});

test("a computer with no network is reached on loopback", () => {
  expect(listReachableHosts("0.0.0.0", { lo })).toEqual(["127.0.0.1"]);
});
