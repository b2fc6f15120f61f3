import { getShopTime } from "@fournil/domain";
import { useCallback, useEffect, useState, useSyncExternalStore } from "react";

import { getServerNow, useServerStore } from "@/stores/serverStore";

import { useShop } from "./useShop";

const DEFAULT_INTERVAL_MS = 30_000;

export function useIsOnline(): boolean {
  return useServerStore((state) => state.linkState !== "offline");
}

/** For `buildStorageKey`. Only for screens that are shown once a server is connected. */
export function useServerId(): string {
  const serverId = useServerStore((state) => state.server?.serverId);
  if (!serverId) throw new Error("useServerId requires a connected server");
  return serverId;
}

/** The time on the server's clock, as an ISO 8601 timestamp that updates every `intervalMs`. */
export function useServerNow(intervalMs: number = DEFAULT_INTERVAL_MS): string {
  const [now, setNow] = useState(getServerNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, DEFAULT_INTERVAL_MS);
  const unsubscribe = useServerStore.subscribe(onTick);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** The shop's current day, as "YYYY-MM-DD". */
export function useToday(): string {
  const { timeZone } = useShop().settings;
  const getToday = useCallback(() => getShopTime(getServerNow(), timeZone).day, [timeZone]);
  return useSyncExternalStore(subscribeToClock, getToday);
}
