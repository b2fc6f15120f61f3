import { AppState } from "react-native";

import { handleRejectedToken, useAccountStore } from "@/stores/accountStore";
import { setLinkState, useServerStore } from "@/stores/serverStore";

import type { ApiClient } from "../api/apiClient";
import type { Outbox } from "../outbox/outbox";
import type { QueryRefresher } from "../queries/queryRefresher";
import { LiveConnection } from "./liveConnection";
import type { ServerLink } from "./serverLink";

const RETRY_INTERVAL_MS = 2_000;
const CLOCK_SYNC_INTERVAL_MS = 60_000;
const MIN_DISCOVERY_DELAY_MS = 5_000;
const MAX_DISCOVERY_DELAY_MS = 120_000;

interface SupervisorOptions {
  client: ApiClient;
  link: ServerLink;
  outbox: Outbox;
  refresher: QueryRefresher;
}

/** Keeps the live stream open and the outbox draining. Returns the function that stops it. */
export function superviseLink({ client, link, outbox, refresher }: SupervisorOptions): () => void {
  let isStopped = false;
  let discoveryTimer: ReturnType<typeof setTimeout> | undefined;
  /** When a sign-in emptied the query cache. Null once its first stream is ready or has failed. */
  let signInTime: number | null = null;

  const live = new LiveConnection(client, {
    onReady: async (lastChangeAgeMs) => {
      const isCacheCurrent =
        signInTime !== null && performance.now() - signInTime < lastChangeAgeMs;
      signInTime = null;
      await (isCacheCurrent ? outbox.waitUntilIdle() : refresher.refreshAll());
      live.sendAcknowledgement();
    },
    onChange: async (events) => {
      await refresher.refreshChanged(events);
      if (events.some(({ topic }) => topic === "stock")) live.sendAcknowledgement();
    },
    onClose: verifyServer,
    onHeartbeatTimeout: () => setLinkState("offline"),
    onTokenRejected: handleRejectedToken,
  });

  /** Makes calls wait until the server at the address has been identified again. */
  function verifyServer(): void {
    if (useServerStore.getState().linkState === "online") setLinkState("connecting");
    void link.checkStatus();
  }

  function resumeTraffic(): void {
    const { server, linkState, deviceId } = useServerStore.getState();
    const { token } = useAccountStore.getState();
    if (isStopped || !server || linkState !== "online") return;
    if (token && !live.isOpen) live.open(server.address, token, deviceId);
    void outbox.drain();
  }

  async function retryConnection(): Promise<void> {
    if (!live.isOpen) await link.checkStatus();
    resumeTraffic();
  }

  /** The router may have given the server a new address. Searches back off during an outage. */
  function scheduleDiscovery(delayMs: number): void {
    discoveryTimer = setTimeout(() => {
      void link.rediscoverServer();
      scheduleDiscovery(Math.min(delayMs * 3, MAX_DISCOVERY_DELAY_MS));
    }, delayMs);
  }

  const unsubscribeFromServer = useServerStore.subscribe(({ linkState }, previous) => {
    if (linkState === previous.linkState) return;
    signInTime = null;
    clearTimeout(discoveryTimer);
    if (linkState === "offline") {
      live.close();
      scheduleDiscovery(MIN_DISCOVERY_DELAY_MS);
    }
    if (linkState === "online" && previous.linkState === "offline") {
      resumeTraffic();
      void refresher.refreshAll();
    }
  });
  const unsubscribeFromAccount = useAccountStore.subscribe(({ token }, previous) => {
    if (token === previous.token) return;
    signInTime = performance.now();
    live.close();
    resumeTraffic();
  });
  // The phone may have joined another network while the app was suspended.
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") verifyServer();
  });
  const retryTimer = setInterval(retryConnection, RETRY_INTERVAL_MS);
  const clockSyncTimer = setInterval(() => link.checkStatus(), CLOCK_SYNC_INTERVAL_MS);
  if (useServerStore.getState().linkState !== "online") void retryConnection();

  return () => {
    isStopped = true;
    clearInterval(retryTimer);
    clearInterval(clockSyncTimer);
    clearTimeout(discoveryTimer);
    appStateSubscription.remove();
    unsubscribeFromServer();
    unsubscribeFromAccount();
    live.close();
  };
}
