import {
  canReceiveEvent,
  LIVE_HEARTBEAT_INTERVAL_MS,
  LIVE_UNAUTHENTICATED_CODE,
  type Account,
  type ChangeEvent,
  type LiveServerMessage,
} from "@fournil/domain";

import type { LiveStream, LiveStreamHandlers } from "@/services/api/apiClient";

import type { StandInShop } from "./shop";

/** The server's side of one live stream. */
export function openShopStream(shop: StandInShop, handlers: LiveStreamHandlers): LiveStream {
  let account: Account | undefined;
  let isClosed = false;

  function deferCallback(callback: () => void): void {
    void Promise.resolve().then(() => isClosed || callback());
  }

  function sendMessage(message: LiveServerMessage): void {
    deferCallback(() => handlers.onMessage(message));
  }

  function forwardEvents(allEvents: ChangeEvent[]): void {
    const events = allEvents.filter((event) => account && canReceiveEvent(account, event));
    if (events.length > 0) sendMessage({ type: "change", events });
  }

  const timer = setInterval(() => sendMessage({ type: "heartbeat" }), LIVE_HEARTBEAT_INTERVAL_MS);
  shop.changeListeners.add(forwardEvents);
  deferCallback(handlers.onOpen);

  return {
    send(message) {
      if (message.type !== "authenticate") return;
      account = shop.accountsByToken.get(message.token);
      const lastChangeAgeMs = Date.parse(shop.getTime()) - Date.parse(shop.lastChangedAt);
      if (account) sendMessage({ type: "ready", lastChangeAgeMs });
      else deferCallback(() => handlers.onClose(LIVE_UNAUTHENTICATED_CODE));
    },
    close() {
      isClosed = true;
      clearInterval(timer);
      shop.changeListeners.delete(forwardEvents);
    },
  };
}
