import { DomainError, ROUTES, type RouteName } from "@fournil/domain";
import { createStore, type StoreApi } from "zustand/vanilla";

import { UnreachableError, type ApiClient } from "@/services/api/apiClient";
import type { AddressSource } from "@/services/link/discovery";

import { createUnsupportedError, handleRequest } from "./handle-request";
import { openShopStream } from "./live-stream";
import { StandInShop } from "./shop";

const SLOW_RESPONSE_MS = 5_000;
const ABNORMAL_CLOSURE_CODE = 1006;
const ADDRESS = "http://stand-in.invalid";

export interface Switches {
  /** No call gets a response. */
  offline: boolean;
  /** Every call is handled at once, and its response is delayed by `SLOW_RESPONSE_MS`. */
  slow: boolean;
  /** Every write is refused with "Session closed". Signing in and out still works. */
  rejecting: boolean;
}

export interface StandIn {
  shop: StandInShop;
  client: ApiClient;
  addressSource: AddressSource;
  switches: StoreApi<Switches>;
}

function isShopWrite(name: RouteName): boolean {
  return ROUTES[name].method !== "GET" && !ROUTES[name].path.startsWith("/auth/");
}

/** An in-memory API behind the app's client interface. It opens no socket. */
export function createStandIn(shop = new StandInShop()): StandIn {
  const switches = createStore<Switches>(() => ({ offline: false, slow: false, rejecting: false }));

  const client: ApiClient = {
    async sendRequest({ token }, name, request) {
      const { offline, slow, rejecting } = switches.getState();
      if (offline) throw new UnreachableError("The stand-in's offline switch is on");
      try {
        if (rejecting && isShopWrite(name))
          throw new DomainError("session_closed", "Session closed");
        return handleRequest(shop, token ?? "", name, request);
      } finally {
        if (slow) await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
      }
    },
    uploadFile: (_connection, name) => Promise.reject(createUnsupportedError(name)),
    downloadFile: (_connection, name) => Promise.reject(createUnsupportedError(name)),
    openLiveStream(_address, handlers) {
      const stream = openShopStream(shop, handlers);
      const unsubscribe = switches.subscribe(({ offline }) => {
        if (offline) handlers.onClose(ABNORMAL_CLOSURE_CODE);
      });
      return {
        send: stream.send,
        close() {
          unsubscribe();
          stream.close();
        },
      };
    },
  };

  const addressSource = {
    presetAddress: ADDRESS,
    listCandidates: () => Promise.resolve([ADDRESS]),
  };
  return { shop, client, addressSource, switches };
}
