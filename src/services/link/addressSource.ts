import { getIpAddressAsync, getNetworkStateAsync, NetworkStateType } from "expo-network";
import { Platform } from "react-native";

import { listSubnetAddresses, type AddressSource } from "./discovery";

export const addressSource: AddressSource = {
  presetAddress: process.env.EXPO_PUBLIC_SERVER_ADDRESS ?? null,

  async listCandidates(lastAddress) {
    // `type` describes the route to the internet, which the shop's Wi-Fi does not have. iOS reaches
    // the Wi-Fi's subnet regardless, but Android would send every probe to the carrier.
    const { type } = await getNetworkStateAsync();
    if (Platform.OS === "android" && type === NetworkStateType.CELLULAR) return [];
    return listSubnetAddresses(await getIpAddressAsync(), lastAddress);
  },
};
