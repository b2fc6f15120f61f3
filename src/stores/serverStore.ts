import type { RouteResponse } from "@fournil/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { shallow } from "zustand/shallow";

import { createId } from "@/utils/createId";
import { STORAGE_FORMAT_VERSION } from "@/utils/storageKey";

const MAX_RECENT_USERNAMES = 4;
const CLOCK_JITTER_MS = 100;

/** "connecting" lasts until `/status` has confirmed which server is at the address. */
type LinkState = "connecting" | "online" | "offline";

export interface ServerInfo extends Omit<RouteResponse<"getStatus">, "time"> {
  address: string;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

interface ServerState {
  deviceId: string;
  server: ServerInfo | null;
  linkState: LinkState;
  /** True while a server with another `serverId` responds at the stored address. */
  hasServerMismatch: boolean;
  recentUsernames: string[];
}

export const useServerStore = create<ServerState>()(
  persist(
    (): ServerState => ({
      deviceId: createId(),
      server: null,
      linkState: "connecting",
      hasServerMismatch: false,
      recentUsernames: [],
    }),
    {
      name: "fournil.server",
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ deviceId, server, recentUsernames }) => ({
        deviceId,
        server,
        recentUsernames,
      }),
      skipHydration: true,
    },
  ),
);

export function setLinkState(linkState: LinkState): void {
  if (useServerStore.getState().linkState !== linkState) useServerStore.setState({ linkState });
}

function isUpToDate({ server, linkState }: ServerState, latest: ServerInfo): boolean {
  if (!server || linkState !== "online") return false;
  const { clockOffsetMs } = server;
  const isClockStable = Math.abs(latest.clockOffsetMs - clockOffsetMs) < CLOCK_JITTER_MS;
  return isClockStable && shallow(server, { ...latest, clockOffsetMs });
}

/** Every update is written to storage, so a status poll that brings nothing new is skipped. */
export function setConnectedServer(server: ServerInfo): void {
  if (isUpToDate(useServerStore.getState(), server)) return;
  useServerStore.setState((state) => ({
    server,
    linkState: "online",
    hasServerMismatch: false,
    recentUsernames: state.server?.serverId === server.serverId ? state.recentUsernames : [],
  }));
}

export function recordSignIn(username: string): void {
  useServerStore.setState(({ server, recentUsernames }) => {
    const otherUsernames = recentUsernames.filter((recent) => recent !== username);
    return {
      server: server && { ...server, hasUsers: true },
      recentUsernames: [username, ...otherUsernames].slice(0, MAX_RECENT_USERNAMES),
    };
  });
}

function getClockOffsetMs(): number {
  return useServerStore.getState().server?.clockOffsetMs ?? 0;
}

/** Converts an ISO 8601 timestamp from the device's clock to the server's. */
export function convertToServerTime(deviceTime: string): string {
  return new Date(Date.parse(deviceTime) + getClockOffsetMs()).toISOString();
}

export function convertToDeviceTime(serverTime: string): string {
  return new Date(Date.parse(serverTime) - getClockOffsetMs()).toISOString();
}

export function getServerNow(): string {
  return convertToServerTime(new Date().toISOString());
}
