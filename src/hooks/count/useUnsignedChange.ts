import type { Payment, WriteContent } from "@fournil/domain";
import { useMemo } from "react";

import {
  isIncomingBooked,
  listDraftPayments,
  saveDraftPayment,
} from "@/services/count/serviceChange";

import { convertToServerTime, useShop } from "../api";
import { useCountContext } from "./useCountContext";

interface UnsignedChange {
  incomingSellerName: string;
  /** When the incoming count was finished, on the server's clock. */
  startedAt: string;
  /** The incoming seller's takings, which exist only on this device. */
  payments: Payment[];
  savePayment: (content: WriteContent<"recordPayment">) => Promise<void>;
}

/**
 * The change of service whose incoming seller has counted and is serving, but has not signed. Null
 * for any user but its two sellers.
 */
export function useUnsignedChange(): UnsignedChange | null {
  const { context } = useCountContext();
  const { getStaffName } = useShop();

  return useMemo(() => {
    if (!context?.change) return null;
    const { account, timeline, change } = context;
    const { incoming, incomingSellerId } = change;
    if (!incoming || !incomingSellerId) return null;
    if (account.id !== incomingSellerId && account.id !== change.outgoingSellerId) return null;
    if (account.id === incomingSellerId && isIncomingBooked(timeline, change)) return null;
    return {
      incomingSellerName: getStaffName(incomingSellerId),
      startedAt: convertToServerTime(incoming.finishedAt),
      payments: listDraftPayments(change),
      savePayment: (content) => saveDraftPayment(change, content),
    };
  }, [context, getStaffName]);
}
