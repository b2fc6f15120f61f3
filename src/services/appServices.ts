import { signOut, useAccountStore } from "@/stores/accountStore";
import { lockIfIdle, useIdleStore } from "@/stores/idleStore";
import {
  setConnectedServer,
  setLinkState,
  useServerStore,
  type ServerInfo,
} from "@/stores/serverStore";

import type { ApiClient } from "./api/apiClient";
import { createShopApi, type ShopApi } from "./api/shopApi";
import type { AddressSource } from "./link/discovery";
import { ServerLink } from "./link/serverLink";
import type { Outbox } from "./outbox/outbox";
import { createQueryClient } from "./queries/apiQueries";
import { startShopServices, type ShopServices } from "./shopServices";

/** The composition root of everything that runs outside React. */
export class AppServices {
  readonly queryClient = createQueryClient();
  readonly link: ServerLink;
  readonly api: ShopApi;
  private shopServices: ShopServices | null = null;

  constructor(
    readonly client: ApiClient,
    private readonly addressSource: AddressSource,
  ) {
    this.link = new ServerLink(client, addressSource);
    this.api = createShopApi(client, this.link);
  }

  /** Loads the stored state. Only the very first start waits for the network. */
  async start(): Promise<void> {
    const stores = [useServerStore, useAccountStore, useIdleStore];
    await Promise.all(stores.map((store) => store.persist.rehydrate()));
    lockIfIdle();
    const { server } = useServerStore.getState();
    const { presetAddress } = this.addressSource;
    if (server) {
      this.shopServices = await startShopServices(server.serverId, this);
      return;
    }
    // The iOS Keychain outlives an uninstallation, so it can hold an account with no stored server.
    if (useAccountStore.getState().token) signOut();
    const found = presetAddress ? await this.link.probeAddresses([presetAddress]) : null;
    if (found) await this.connectToServer(found);
  }

  stop(): void {
    this.shopServices?.stop();
  }

  /** Another `serverId` signs the user out. The previous server's outbox stays in storage. */
  async connectToServer(server: ServerInfo): Promise<void> {
    if (server.serverId !== useServerStore.getState().server?.serverId) {
      this.stop();
      setLinkState("offline");
      await this.shopServices?.outbox.waitUntilIdle();
      this.shopServices = await startShopServices(server.serverId, this);
    }
    setConnectedServer(server);
  }

  getOutbox(): Outbox {
    if (!this.shopServices) throw new Error("The outbox requires a connected server");
    return this.shopServices.outbox;
  }

  async refreshQueries(): Promise<void> {
    await this.shopServices?.refresher.refreshAll();
  }
}
