import { expect, it } from "vitest";

import { parseServerAddress } from "@/services/link/serverAddress";

it.each([
  ["192.168.1.20:4780", "http://192.168.1.20:4780"],
  ["192.168.1.20", "http://192.168.1.20:4780"],
  [" 192. 168. 1. 20 : 8080 ", "http://192.168.1.20:8080"],
  ["192,168,1,20", "http://192.168.1.20:4780"],
  ["192.168.001.020", "http://192.168.1.20:4780"],
  ["Http://192.168.1.20:4780/app/sign-in?x=1", "http://192.168.1.20:4780"],
  ["http//192.168.1.20", "http://192.168.1.20:4780"],
  ["https://Fournil.local:8443/", "https://fournil.local:8443"],
  ["httpbox", "http://httpbox:4780"],
  ["[::1]:4780", "http://[::1]:4780"],
])("reads %j as %s", (text, expectedAddress) => {
  expect(parseServerAddress(text)[0]).toBe(expectedAddress);
});

it("also offers the scheme's own port when none is typed", () => {
  expect(parseServerAddress("https://shop")).toEqual(["https://shop:4780", "https://shop"]);
});

it.each([
  "",
  "   ",
  "http://",
  "192.168.1",
  "192.168.1.256",
  "shop:0",
  "shop:65536",
  "shop..local",
  "ftp://shop",
  "user@shop",
])("rejects %j", (text) => {
  expect(parseServerAddress(text)).toEqual([]);
});
