import type { Account, SignInResponse } from "@fournil/domain";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { secureStorage } from "@/utils/secureStorage";
import { STORAGE_FORMAT_VERSION } from "@/utils/storageKey";

import { clearIdleLock } from "./idleStore";
import { recordSignIn, useServerStore } from "./serverStore";

interface AccountState {
  account: Account | null;
  token: string | null;
  /** The server that issued `token`. */
  serverId: string | null;
  /** True when the last sign-in ended because the server rejected its token. */
  wasTokenRejected: boolean;
}

const SIGNED_OUT: AccountState = {
  account: null,
  token: null,
  serverId: null,
  wasTokenRejected: false,
};

export const useAccountStore = create<AccountState>()(
  persist(() => SIGNED_OUT, {
    name: "fournil.account",
    version: STORAGE_FORMAT_VERSION,
    storage: createJSONStorage(() => secureStorage),
    skipHydration: true,
  }),
);

/** Signs `user` in. The previous user's screens, navigation history and cached data are dropped. */
export function switchAccount({ user, token }: SignInResponse): void {
  const serverId = useServerStore.getState().server?.serverId ?? null;
  recordSignIn(user.username);
  clearIdleLock();
  useAccountStore.setState({ account: user, token, serverId, wasTokenRejected: false });
}

/** Works offline: the outbox keeps the token for the user's pending writes, then revokes it. */
export function signOut(): void {
  useAccountStore.setState(SIGNED_OUT);
}

export function handleRejectedToken(token: string): void {
  if (useAccountStore.getState().token !== token) return;
  useAccountStore.setState({ ...SIGNED_OUT, wasTokenRejected: true });
}
