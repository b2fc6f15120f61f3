import type { AddressSource } from "./discovery";

const presetAddress = process.env.EXPO_PUBLIC_SERVER_ADDRESS ?? window.location.origin;

/** The shop's server serves the web build, so a page never searches the network. */
export const addressSource: AddressSource = {
  presetAddress,
  listCandidates: async () => [presetAddress],
};
