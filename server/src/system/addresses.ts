import { isIPv6, type AddressInfo } from "node:net";
import { networkInterfaces, type NetworkInterfaceInfo } from "node:os";
import { Server as TlsServer } from "node:tls";
import type { ServerAddress } from "@fournil/domain";
import type { FastifyInstance } from "fastify";

const WILDCARD_HOSTS = ["0.0.0.0", "::"];

/** The IP addresses that reach a socket bound to `boundHost`. */
export function listReachableHosts(
  boundHost: string,
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
): string[] {
  if (!WILDCARD_HOSTS.includes(boundHost)) return [boundHost];
  const externalHosts = Object.values(interfaces)
    .flatMap((assignments = []) => assignments)
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
  return externalHosts.length > 0 ? externalHosts : ["127.0.0.1"];
}

/** Reads the interfaces on each call, since a router can reassign them. Empty before `listen`. */
export function listServerAddresses({ server }: FastifyInstance): Omit<ServerAddress, "qrSvg">[] {
  if (!server.listening) return [];
  const { address, port } = server.address() as AddressInfo;
  const scheme = server instanceof TlsServer ? "https" : "http";
  return listReachableHosts(address, networkInterfaces()).map((host) => ({
    url: `${scheme}://${isIPv6(host) ? `[${host}]` : host}:${port}`,
    isLoopback: host.startsWith("127.") || host === "::1",
  }));
}
