import { DEFAULT_PORT } from "@fournil/domain";

import type { ServerInfo } from "@/stores/serverStore";

import type { ApiClient } from "../api/apiClient";

/** With these two, the search of a /24 subnet ends within 12 seconds. */
export const DISCOVERY_TIMEOUT_MS = 1_500;
export const DISCOVERY_BATCH_SIZE = 32;

const PRIVATE_IPV4_PATTERN = /^(10\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168)\.\d+\.\d+$/;
const HOSTS_PER_SUBNET = 254;

type Probe = (address: string) => Promise<ServerInfo | null>;

/** A probe sends no token and no device id, since any host can be at the address. */
export function createProbe(client: Pick<ApiClient, "sendRequest">, timeoutMs: number): Probe {
  return async (address) => {
    const sentAt = Date.now();
    try {
      const status = await client.sendRequest({ address, timeoutMs }, "getStatus", {});
      const { serverId, hasUsers, businessName } = status;
      const clockOffsetMs = Date.parse(status.time) - sentAt;
      if (typeof serverId !== "string" || Number.isNaN(clockOffsetMs)) return null;
      return { address, serverId, hasUsers, businessName, clockOffsetMs };
    } catch {
      return null;
    }
  };
}

/** The first of `addresses` that has a server; with `serverId`, only that server. */
export async function findServer(
  addresses: string[],
  probe: Probe,
  serverId?: string,
): Promise<ServerInfo | null> {
  for (let index = 0; index < addresses.length; index += DISCOVERY_BATCH_SIZE) {
    const batch = addresses.slice(index, index + DISCOVERY_BATCH_SIZE);
    for (const pendingProbe of batch.map((address) => probe(address))) {
      const server = await pendingProbe;
      if (server && (serverId === undefined || server.serverId === serverId)) return server;
    }
  }
  return null;
}

/**
 * The origins of the other hosts in the /24 subnet of `ipAddress`, with the scheme and port of
 * `lastAddress`. Empty unless `ipAddress` is a private one.
 */
export function listSubnetAddresses(ipAddress: string, lastAddress?: string): string[] {
  if (!PRIVATE_IPV4_PATTERN.test(ipAddress)) return [];
  const prefix = ipAddress.replace(/\d+$/, "");
  const scheme = lastAddress?.startsWith("https:") ? "https" : "http";
  const portSuffix = lastAddress ? (/:\d+$/.exec(lastAddress)?.[0] ?? "") : `:${DEFAULT_PORT}`;
  return Array.from({ length: HOSTS_PER_SUBNET }, (_, index) => `${prefix}${index + 1}`)
    .filter((host) => host !== ipAddress)
    .map((host) => `${scheme}://${host}${portSuffix}`);
}

/** Where the app looks for its server. */
export interface AddressSource {
  /** An address that is connected to at first start without asking the user. */
  presetAddress: string | null;
  listCandidates: (lastAddress?: string) => Promise<string[]>;
}
