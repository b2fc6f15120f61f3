import { useCallback, useMemo } from "react";

import { queueWrite, type QueueWriteInput, type QueueWriteResult } from "@/services/queueWrite";
import { useOutboxStore, type OutboxEntry } from "@/stores/outboxStore";
import { convertToDeviceTime } from "@/stores/serverStore";

import { useServices } from "./useServices";

interface OutboxActions {
  retryEntry: (id: string) => Promise<void>;
  dismissEntry: (id: string) => Promise<void>;
  /** `occurredAt` is on the server's clock. */
  confirmEntryTime: (id: string, occurredAt: string) => Promise<void>;
  /** Dismisses the refused opening `openingId`, and sends the entries it blocked to `sessionId`. */
  replaceOpening: (openingId: string, sessionId: string) => Promise<void>;
}

/**
 * Returns the function that stores a write as whoever is signed in when it is called. It rejects
 * with a DomainError when the cached ledger already shows that the server would refuse.
 */
export function useQueueWrite(): (input: QueueWriteInput) => Promise<QueueWriteResult> {
  const services = useServices();
  return useCallback((input) => queueWrite(services, input), [services]);
}

/** The pending, undated and refused entries of every user of this device, oldest first. */
export function useOutboxEntries(): OutboxEntry[] {
  const entries = useOutboxStore((state) => state.entries);
  return useMemo(() => entries.filter(({ status }) => status !== "accepted"), [entries]);
}

export function useOutboxActions(): OutboxActions {
  const services = useServices();
  return useMemo(
    () => ({
      retryEntry: (id) => services.getOutbox().retryEntry(id),
      dismissEntry: (id) => services.getOutbox().removeEntries([id]),
      confirmEntryTime: (id, occurredAt) =>
        services
          .getOutbox()
          .confirmEntryTime(id, { occurredAt, recordedAt: convertToDeviceTime(occurredAt) }),
      replaceOpening: (openingId, sessionId) =>
        services.getOutbox().replaceOpening(openingId, sessionId),
    }),
    [services],
  );
}
