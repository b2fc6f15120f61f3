import { getNetworkStateAsync, NetworkStateType } from "expo-network";
import { Platform } from "react-native";

import { addressSource } from "@/services/link/addressSource";

jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  getIpAddressAsync: async () => "192.168.1.20",
  getNetworkStateAsync: jest.fn(),
}));

async function countCandidates(type: NetworkStateType) {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ type });
  return (await addressSource.listCandidates()).length;
}

it("lists the Wi-Fi's subnet when the system reports no route to the internet", async () => {
  expect(await countCandidates(NetworkStateType.NONE)).toBe(253);
});

it("lists the Wi-Fi's subnet on iOS only when mobile data is the default route", async () => {
  const expected = Platform.select({ ios: 253, android: 0 });
  expect(await countCandidates(NetworkStateType.CELLULAR)).toBe(expected);
});
