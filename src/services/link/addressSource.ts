import { getIpAddressAsync, getNetworkStateAsync, NetworkStateType } from "expo-network";

import { listSubnetAddresses, type AddressSource } from "./discovery";

export const addressSource: AddressSource = {
  presetAddress: process.env.EXPO_PUBLIC_SERVER_ADDRESS ?? null,

  async listCandidates(lastAddress) {
    // A carrier also assigns private addresses, and its subnet is not the shop's.
    const { type } = await getNetworkStateAsync();
    if (type === NetworkStateType.CELLULAR || type === NetworkStateType.NONE) return [];
    return listSubnetAddresses(await getIpAddressAsync(), lastAddress);
  },
};
