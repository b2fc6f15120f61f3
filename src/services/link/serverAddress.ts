import { DEFAULT_PORT } from "@fournil/domain";

const MAX_PORT = 65_535;
const ADDRESS_PATTERN =
  /^(?:(https?)(?::\/*|\/\/))?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])\.?(?::(\d+))?(?:[/?#].*)?$/;

function isValidHost(host: string): boolean {
  if (!/^[\d.]+$/.test(host)) return !host.includes("..");
  const octets = host.split(".");
  return octets.length === 4 && octets.every((octet) => octet !== "" && Number(octet) <= 255);
}

/** A URL parser reads an octet with a leading zero as octal. */
function removeLeadingZeros(host: string): string {
  return /^[\d.]+$/.test(host) ? host.split(".").map(Number).join(".") : host;
}

/**
 * The origins that a typed address can mean, most likely first; empty when it is not an address.
 * Spaces, letter case and a path are ignored, and a comma from a French keypad counts as a dot.
 */
export function parseServerAddress(text: string): string[] {
  const normalizedText = text.replace(/\s/g, "").replace(/,/g, ".").toLowerCase();
  const [, scheme = "http", typedHost, port] = ADDRESS_PATTERN.exec(normalizedText) ?? [];
  if (!typedHost || !isValidHost(typedHost)) return [];
  if (port && (Number(port) < 1 || Number(port) > MAX_PORT)) return [];

  const host = removeLeadingZeros(typedHost);
  const portSuffixes = port ? [`:${Number(port)}`] : [`:${DEFAULT_PORT}`, ""];
  return portSuffixes.map((suffix) => `${scheme}://${host}${suffix}`);
}

/** An origin as people read and type it. */
export function formatServerAddress(address: string): string {
  return address.replace(/^http:\/\//, "");
}
