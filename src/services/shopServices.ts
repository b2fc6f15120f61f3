import AsyncStorage from "@react-native-async-storage/async-storage";
import type { QueryClient } from "@tanstack/react-query";

import { signOut, useAccountStore } from "@/stores/accountStore";
import { useOutboxStore } from "@/stores/outboxStore";
import { useServerStore } from "@/stores/serverStore";
import { secureStorage } from "@/utils/secureStorage";

import { getActiveCredential, syncAccount } from "./accountSync";
import type { ApiClient } from "./api/apiClient";
import type { ShopApi } from "./api/shopApi";
import { superviseLink } from "./link/linkSupervisor";
import type { ServerLink } from "./link/serverLink";
import { Outbox } from "./outbox/outbox";
import { OfflineQueries } from "./queries/offlineQueries";
import { QueryRefresher } from "./queries/queryRefresher";

interface Dependencies {
  client: ApiClient;
  link: ServerLink;
  api: ShopApi;
  queryClient: QueryClient;
}

/** The services that belong to one `serverId`. */
export interface ShopServices {
  outbox: Outbox;
  refresher: QueryRefresher;
  stop: () => void;
}

function openOutbox(serverId: string, { client, link }: Dependencies): Promise<Outbox> {
  return Outbox.open(
    {
      serverId,
      storage: AsyncStorage,
      tokenStorage: secureStorage,
      clock: Date,
      client: {
        sendRequest: ({ token = null }, name, request) =>
          link.runCall(token, (connection) => client.sendRequest(connection, name, request)),
      },
      getConnection() {
        const { server, linkState, deviceId } = useServerStore.getState();
        if (server?.serverId !== serverId || linkState !== "online") return null;
        return { address: server.address, deviceId };
      },
      onChange: (entries) => useOutboxStore.setState({ entries }),
    },
    getActiveCredential(),
  );
}

/** Loads what the device has stored for `serverId`. It does not wait for the server. */
export async function startShopServices(
  serverId: string,
  dependencies: Dependencies,
): Promise<ShopServices> {
  const { client, link, api, queryClient } = dependencies;
  const stored = useAccountStore.getState();
  if (stored.token && stored.serverId !== serverId) signOut();

  const { account } = useAccountStore.getState();
  const offlineQueries = new OfflineQueries(queryClient, api, serverId);
  if (account) await offlineQueries.restoreData(account);
  const outbox = await openOutbox(serverId, dependencies);
  const refresher = new QueryRefresher(queryClient, outbox);

  const stopFunctions = [
    useOutboxStore.subscribe(({ entries }) => {
      if (entries.some(({ status }) => status === "accepted")) void refresher.refreshChanged([]);
    }),
    syncAccount({ api, outbox, queryClient, offlineQueries }),
    superviseLink({ client, link, outbox, refresher }),
  ];
  return { outbox, refresher, stop: () => stopFunctions.forEach((stop) => stop()) };
}
