import type { Actor, ErrorBody, QueuedWrite, Section } from "@fournil/domain";
import { create } from "zustand";

/**
 * - `pending`: the server has not responded yet.
 * - `undated`: its age is implausible, so its author must say when it happened.
 * - `refused`: kept until it is retried or dismissed.
 * - `accepted`: booked, and kept until the cached ledger contains it.
 */
type OutboxStatus = "pending" | "undated" | "refused" | "accepted";

export interface OutboxEntry {
  /** The id in the write's body. */
  id: string;
  seq: number;
  write: QueuedWrite;
  section: Section;
  actor: Actor & { name: string };
  /** When it happened, on the device's clock. */
  recordedAt: string;
  /** An estimate of the same instant on the server's clock, for display only. */
  occurredAt: string;
  isTimeConfirmed: boolean;
  status: OutboxStatus;
  refusal: ErrorBody | null;
  serverErrorCount: number;
}

/** A read-only copy of the outbox, oldest entry first, with the entries of every author. */
export const useOutboxStore = create<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));

export function isUnsent(entry: OutboxEntry): boolean {
  return entry.status === "pending" || entry.status === "undated";
}

/** An opening that met a session still open. Its count can serve for a witnessed handover. */
export function isConflictingOpening(entry: OutboxEntry): boolean {
  return entry.write.route === "openSession" && entry.refusal?.code === "session_already_open";
}
