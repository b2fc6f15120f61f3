import { DomainError, type Ledger, type QueuedWrite, type Section } from "@fournil/domain";

import { useAccountStore } from "@/stores/accountStore";
import { isConflictingOpening } from "@/stores/outboxStore";
import { convertToServerTime } from "@/stores/serverStore";

import { createDomainError } from "./api/apiClient";
import type { AppServices } from "./appServices";
import type { SheetDraft } from "./count/sheetDraft";
import type { NewEntry, Outbox } from "./outbox/outbox";
import { queryKeys } from "./queries/apiQueries";
import { assertWriteAllowed, clampToNewestRecord, getOverlaidTimeline } from "./sectionTimeline";

const RESPONSE_TIMEOUT_MS = 4_000;

export interface QueueWriteInput {
  write: QueuedWrite;
  section: Section;
  /** When it happened, on the device's clock. Defaults to now. */
  recordedAt?: string;
  /**
   * While online, also waits for the server's response. A refusal is then thrown, for the form to
   * show, instead of staying in the outbox.
   */
  awaitResponse?: boolean;
  /** When it returns true, a refusal also stays in the outbox, since no form holds its values. */
  isFormClosed?: () => boolean;
  /**
   * The sheet that `write` was made from. It leaves storage as soon as `write` is stored, so that a
   * restart during the wait does not offer the same figures again. A refusal restores it.
   */
  draft?: SheetDraft | null;
}

export type QueueWriteResult = "accepted" | "pending";

async function waitForResponse(
  outbox: Outbox,
  { write, isFormClosed }: QueueWriteInput,
): Promise<QueueWriteResult> {
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, RESPONSE_TIMEOUT_MS);
    void outbox.waitUntilIdle().finally(() => {
      clearTimeout(timer);
      resolve();
    });
  });

  const entry = outbox.findEntry(write.body.id);
  if (!entry || entry.status === "accepted") return "accepted";
  if (!entry.refusal) return "pending";
  if (!isConflictingOpening(entry) && !isFormClosed?.()) await outbox.removeEntries([entry.id]);
  throw createDomainError(entry.refusal);
}

/** Checks a write against the cached ledger, and resolves once it is stored on the device. */
export async function queueWrite(
  services: AppServices,
  input: QueueWriteInput,
): Promise<QueueWriteResult> {
  const { account } = useAccountStore.getState();
  if (!account) throw new DomainError("unauthenticated", "queueWrite requires a signed-in user");

  const outbox = services.getOutbox();
  const { write, section, draft, recordedAt = new Date().toISOString() } = input;
  const actor = {
    id: account.id,
    name: account.name,
    role: account.role,
    section: account.section,
  };
  const entry: NewEntry = {
    write,
    section,
    actor,
    recordedAt,
    occurredAt: convertToServerTime(recordedAt),
  };

  const ledgerKey = queryKeys.forRequest("getLedger", { query: { section } });
  const ledger = services.queryClient.getQueryData<Ledger>(ledgerKey);
  if (ledger) {
    const { timeline } = getOverlaidTimeline(ledger, outbox.listEntries(), account.id);
    if (!input.recordedAt) entry.occurredAt = clampToNewestRecord(timeline, entry.occurredAt);
    assertWriteAllowed(timeline, entry);
  }

  await outbox.enqueue(entry);
  draft?.removeStoredCopy();
  try {
    return input.awaitResponse ? await waitForResponse(outbox, input) : "pending";
  } catch (error) {
    draft?.restoreStoredCopy();
    throw error;
  }
}
