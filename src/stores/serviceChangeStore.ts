import type { QuantityLine, Section, WriteContent } from "@fournil/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { STORAGE_FORMAT_VERSION } from "@/utils/storageKey";

import { syncAcrossTabs } from "./syncAcrossTabs";

export type SessionEnding = "handover" | "closing";

/** A count that no longer changes. Every attempt to send it uses the same `id`. */
export interface FinishedCount {
  id: string;
  counts: QuantityLine[];
  /** On the device's clock. */
  finishedAt: string;
}

export interface OutgoingCount extends FinishedCount {
  countedBy: string;
}

interface DraftPayment {
  content: WriteContent<"recordPayment">;
  /** On the device's clock. */
  recordedAt: string;
}

export interface DraftQuery {
  movementId: string;
  content: WriteContent<"queryDelivery">;
}

/** What this device holds of one session's ending, until the server has booked all of it. */
export interface ServiceChange {
  /** See `getPeriodKey`. */
  periodKey: string;
  serverId: string;
  section: Section;
  ending: SessionEnding;
  outgoingSellerId: string;
  /** Null while it is being counted, or when it was signed on another device. */
  outgoing: OutgoingCount | null;
  incomingSellerId: string | null;
  /** Its `id` is also the id of the incoming session. */
  incoming: FinishedCount | null;
  /** The incoming seller's writes, which wait for their session to exist. */
  payments: DraftPayment[];
  queries: DraftQuery[];
  /** The refused opening in the outbox whose count this change uses. */
  replacedOpeningId: string | null;
}

interface ServiceChangeState {
  changes: ServiceChange[];
  isHydrated: boolean;
}

/** Shared by the users of this device, since two sellers and a witness act on one change. */
export const useServiceChangeStore = create<ServiceChangeState>()(
  persist((): ServiceChangeState => ({ changes: [], isHydrated: false }), {
    name: "fournil.serviceChanges",
    version: STORAGE_FORMAT_VERSION,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ changes }) => ({ changes }),
    merge: (stored, initial) => ({ ...initial, ...(stored as object), isHydrated: true }),
  }),
);
syncAcrossTabs(useServiceChangeStore);

export function findServiceChange(periodKey: string): ServiceChange | undefined {
  return useServiceChangeStore.getState().changes.find((change) => change.periodKey === periodKey);
}

/**
 * Stores `fields` over the latest version of `change`. The section's earlier changes are dropped,
 * unless they still hold takings.
 */
export async function updateServiceChange(
  change: ServiceChange,
  fields: Partial<ServiceChange>,
): Promise<void> {
  const updated = { ...(findServiceChange(change.periodKey) ?? change), ...fields };
  const isKept = ({ periodKey, serverId, section, payments }: ServiceChange): boolean =>
    periodKey !== change.periodKey &&
    (serverId !== change.serverId || section !== change.section || payments.length > 0);
  await useServiceChangeStore.setState(({ changes }) => ({
    changes: [...changes.filter(isKept), updated],
  }));
}

export async function removeServiceChange({ periodKey }: ServiceChange): Promise<void> {
  await useServiceChangeStore.setState(({ changes }) => ({
    changes: changes.filter((change) => change.periodKey !== periodKey),
  }));
}
