import { QueryObserver, type QueryClient } from "@tanstack/react-query";

import { useAccountStore } from "@/stores/accountStore";
import { cancelTimePrompt } from "@/stores/timePromptStore";

import type { ShopApi } from "./api/shopApi";
import type { Outbox } from "./outbox/outbox";
import type { Credential } from "./outbox/outboxStorage";
import { buildQueryOptions } from "./queries/apiQueries";
import type { OfflineQueries } from "./queries/offlineQueries";

interface AccountSyncOptions {
  api: ShopApi;
  outbox: Outbox;
  queryClient: QueryClient;
  offlineQueries: OfflineQueries;
}

export function getActiveCredential(): Credential | null {
  const { account, token } = useAccountStore.getState();
  return account && token ? { userId: account.id, token } : null;
}

/** Applies an administrator's change of the signed-in user's name, role or section. */
function observeOwnProfile(queryClient: QueryClient, api: ShopApi): () => void {
  const observer = new QueryObserver(queryClient, buildQueryOptions(api, "getShop", {}));
  return observer.subscribe(({ data: shop }) => {
    const { account } = useAccountStore.getState();
    const member = shop?.staff.find(({ id }) => id === account?.id);
    if (!account || !member) return;
    const { name, role, section } = member;
    if (name === account.name && role === account.role && section === account.section) return;
    useAccountStore.setState({ account: { ...account, name, role, section } });
  });
}

/** Keeps the outbox's token and the query cache on the signed-in user. Returns its stop function. */
export function syncAccount({
  api,
  outbox,
  queryClient,
  offlineQueries,
}: AccountSyncOptions): () => void {
  let unsubscribeFromProfile: (() => void) | undefined;

  function startObserving(): void {
    const { account } = useAccountStore.getState();
    if (!account) return;
    offlineQueries.startObserving(account);
    unsubscribeFromProfile = observeOwnProfile(queryClient, api);
  }

  function stopObserving(): void {
    offlineQueries.stopObserving();
    unsubscribeFromProfile?.();
  }

  const unsubscribeFromAccount = useAccountStore.subscribe(({ token }, previous) => {
    stopObserving();
    if (token !== previous.token) {
      void outbox.setActiveCredential(getActiveCredential());
      // A signature that waits on the prompt holds the previous user's PIN.
      cancelTimePrompt();
      queryClient.clear();
      if (previous.account) void offlineQueries.removeData(previous.account);
    }
    startObserving();
  });
  startObserving();

  return () => {
    unsubscribeFromAccount();
    stopObserving();
    queryClient.clear();
  };
}
