import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { STORAGE_FORMAT_VERSION } from "@/utils/storageKey";

export const IDLE_TIMEOUT_MS = 10 * 60_000;
/** Activity is stored, and idleness checked, once per this interval. */
export const IDLE_RESOLUTION_MS = 5_000;

interface IdleState {
  /** On the device's clock, in milliseconds since the epoch. */
  lastActiveAt: number;
  isLocked: boolean;
}

/** Persisted, so that neither a reload nor a restart lifts the lock or resets the idle time. */
export const useIdleStore = create<IdleState>()(
  persist((): IdleState => ({ lastActiveAt: 0, isLocked: false }), {
    name: "fournil.idle",
    version: STORAGE_FORMAT_VERSION,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function getIdleMs(): number {
  return Date.now() - useIdleStore.getState().lastActiveAt;
}

/** A clock that was set back also locks, since it would otherwise postpone the timeout. */
export function lockIfIdle(): void {
  const idleMs = getIdleMs();
  const isIdle = idleMs >= IDLE_TIMEOUT_MS || idleMs < -IDLE_RESOLUTION_MS;
  if (isIdle && !useIdleStore.getState().isLocked) useIdleStore.setState({ isLocked: true });
}

export function recordActivity(): void {
  lockIfIdle();
  if (getIdleMs() >= IDLE_RESOLUTION_MS) useIdleStore.setState({ lastActiveAt: Date.now() });
}

/** Call it only after the server has accepted the user's PIN. */
export function clearIdleLock(): void {
  useIdleStore.setState({ lastActiveAt: Date.now(), isLocked: false });
}
