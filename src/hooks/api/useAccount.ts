import type { Account } from "@fournil/domain";

import { useAccountStore } from "@/stores/accountStore";

/** The signed-in user. Only for screens behind a role guard. */
export function useAccount(): Account {
  const account = useOptionalAccount();
  if (!account) throw new Error("useAccount requires a signed-in user");
  return account;
}

export function useOptionalAccount(): Account | null {
  return useAccountStore((state) => state.account);
}
