import { DomainError } from "@fournil/domain";

import { handleRejectedToken } from "@/stores/accountStore";
import {
  setConnectedServer,
  setLinkState,
  useServerStore,
  type ServerInfo,
} from "@/stores/serverStore";

import { isLinkError, UnreachableError, type ApiClient, type Connection } from "../api/apiClient";
import { createProbe, DISCOVERY_TIMEOUT_MS, findServer, type AddressSource } from "./discovery";

const STATUS_TIMEOUT_MS = 7_000;

/**
 * Maintains the link state. After any failure, nothing but `/status` is sent until the stored
 * `serverId` has responded again, so another server at the same address gets no token or write.
 */
export class ServerLink {
  private statusCheck: Promise<void> | null = null;

  constructor(
    private readonly client: ApiClient,
    private readonly addressSource: AddressSource,
  ) {}

  /** The first of `addresses` that has a server. */
  probeAddresses(addresses: string[]): Promise<ServerInfo | null> {
    return findServer(addresses, createProbe(this.client, STATUS_TIMEOUT_MS));
  }

  /** Searches the network for any server, or for the one with `serverId`. */
  async discoverServer(serverId?: string): Promise<ServerInfo | null> {
    const lastAddress = useServerStore.getState().server?.address;
    const addresses = await this.addressSource.listCandidates(lastAddress).catch(() => []);
    return findServer(addresses, createProbe(this.client, DISCOVERY_TIMEOUT_MS), serverId);
  }

  /** Follows the shop's server to a new address. */
  async rediscoverServer(): Promise<void> {
    const serverId = useServerStore.getState().server?.serverId;
    const found = serverId ? await this.discoverServer(serverId) : null;
    if (found && found.serverId === useServerStore.getState().server?.serverId) {
      setConnectedServer(found);
    }
  }

  /** Updates the link state and the clock offset. Concurrent calls share one request. */
  checkStatus(): Promise<void> {
    this.statusCheck ??= this.requestStatus().finally(() => {
      this.statusCheck = null;
    });
    return this.statusCheck;
  }

  /** Resolves once the link is known to be either online or offline. */
  async waitUntilVerified(): Promise<void> {
    if (useServerStore.getState().linkState === "connecting") await this.checkStatus();
  }

  /** Runs `call` against the verified server, and updates the stores from its failure. */
  async runCall<Result>(
    token: string | null,
    call: (connection: Connection) => Promise<Result>,
  ): Promise<Result> {
    await this.waitUntilVerified();
    const { server, linkState, deviceId } = useServerStore.getState();
    if (!server || linkState !== "online") throw new UnreachableError("The link is offline");
    try {
      return await call({ address: server.address, deviceId, token });
    } catch (error) {
      if (isLinkError(error)) setLinkState("offline");
      if (token && error instanceof DomainError && error.code === "unauthenticated") {
        handleRejectedToken(token);
      }
      throw error;
    }
  }

  private async requestStatus(): Promise<void> {
    const { server } = useServerStore.getState();
    if (!server) return;
    const found = await this.probeAddresses([server.address]);

    const current = useServerStore.getState();
    const isOutdated =
      current.server?.address !== server.address || current.server.serverId !== server.serverId;
    if (isOutdated) return;
    if (found?.serverId === server.serverId) {
      setConnectedServer(found);
      return;
    }
    setLinkState("offline");
    const hasServerMismatch = found !== null;
    if (hasServerMismatch !== current.hasServerMismatch)
      useServerStore.setState({ hasServerMismatch });
  }
}
