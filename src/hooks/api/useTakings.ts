import { getReferenceKey, type WriteContent } from "@fournil/domain";

import { UnreachableError } from "@/services/api/apiClient";

import { useIsOnline } from "./useServer";
import { useApi } from "./useServices";

/**
 * Returns the function that asks whether any session has a payment's reference. It resolves with
 * false while the server is unreachable: the server flags a repeat when the payment arrives.
 */
export function useReferenceCheck(): (payment: WriteContent<"recordPayment">) => Promise<boolean> {
  const api = useApi();
  const isOnline = useIsOnline();

  return async (payment) => {
    const reference = getReferenceKey(payment);
    if (reference === null || !isOnline) return false;
    try {
      const query = { reference, replaces: payment.replaces ?? undefined };
      return (await api.sendRequest("checkReference", { query })).isRepeatedReference;
    } catch (error) {
      if (error instanceof UnreachableError) return false;
      throw error;
    }
  };
}
