import {
  findWaitingHandover,
  indexBy,
  type Handover,
  type Payment,
  type QuantityLine,
  type Timeline,
  type UnbookedCount,
  type WriteContent,
} from "@fournil/domain";

import { convertToServerTime } from "@/stores/serverStore";
import {
  findServiceChange,
  updateServiceChange,
  type FinishedCount,
  type ServiceChange,
} from "@/stores/serviceChangeStore";
import { createId } from "@/utils/createId";

/**
 * Names the latest session and the attempt to end it. Drafts are stored under it, so a new session
 * or a cancelled handover starts from blank sheets.
 */
export function getPeriodKey({ ledger }: Timeline): string {
  const sessionId = ledger.sessions.at(-1)?.id ?? ledger.section;
  const cancelledHandovers = ledger.handovers.filter(
    ({ fromSessionId, cancelledAt }) => fromSessionId === sessionId && cancelledAt !== null,
  );
  return `${sessionId}_${cancelledHandovers.length}`;
}

/** True once the server has opened the incoming session, even if its response was lost. */
export function isIncomingBooked({ ledger }: Timeline, { incoming }: ServiceChange): boolean {
  return ledger.sessions.some(({ id }) => id === incoming?.id);
}

/**
 * The change that ends the open session, blank if none is stored, or the one that started it while
 * this device has not yet passed to its seller. Null when nobody is on duty.
 */
export function getCurrentChange(
  timeline: Timeline,
  changes: ServiceChange[],
  serverId: string,
): ServiceChange | null {
  const session = timeline.ledger.sessions.at(-1);
  if (session?.state !== "open") return null;
  const periodKey = getPeriodKey(timeline);
  const stored = changes.find(
    (change) => change.periodKey === periodKey || change.incoming?.id === session.id,
  );
  return (
    stored ?? {
      periodKey,
      serverId,
      section: session.section,
      ending: "handover",
      outgoingSellerId: session.sellerId,
      outgoing: null,
      incomingSellerId: null,
      incoming: null,
      payments: [],
      queries: [],
      replacedOpeningId: null,
    }
  );
}

export function createFinishedCount(
  counts: QuantityLine[],
  finishedAt: string = new Date().toISOString(),
): FinishedCount {
  return { id: createId(), counts, finishedAt };
}

/** Adds or replaces `lines`. It keeps `finishedAt`, so no movement changes session. */
export function amendCount<Count extends FinishedCount>(
  count: Count,
  lines: QuantityLine[],
): Count {
  const linesByProduct = indexBy([...count.counts, ...lines], (line) => line.productId);
  return { ...count, counts: [...linesByProduct.values()] };
}

export function convertToUnbookedCount({ id, counts, finishedAt }: FinishedCount): UnbookedCount {
  return { id, counts, occurredAt: convertToServerTime(finishedAt) };
}

/** A seller who takes over counts once: it is both the outgoing count and their incoming one. */
export function buildTakeOver(sellerId: string, count: FinishedCount): Partial<ServiceChange> {
  return {
    ending: "handover",
    outgoing: { ...count, countedBy: sellerId },
    incomingSellerId: sellerId,
    incoming: createFinishedCount(count.counts, count.finishedAt),
  };
}

export function isTakeOver({ outgoing, incomingSellerId }: ServiceChange): boolean {
  return outgoing !== null && outgoing.countedBy === incomingSellerId;
}

/** The same `content.id` twice is one payment. */
export async function saveDraftPayment(
  change: ServiceChange,
  content: WriteContent<"recordPayment">,
): Promise<void> {
  const { payments } = findServiceChange(change.periodKey) ?? change;
  const otherPayments = payments.filter((payment) => payment.content.id !== content.id);
  const payment = { content, recordedAt: new Date().toISOString() };
  await updateServiceChange(change, { payments: [...otherPayments, payment] });
}

/** The draft takings of `change`, as the records that they will become. */
export function listDraftPayments({
  incoming,
  incomingSellerId,
  payments,
}: ServiceChange): Payment[] {
  if (!incoming || !incomingSellerId) return [];
  return payments.map(({ content, recordedAt }) => ({
    id: content.id,
    sessionId: incoming.id,
    method: content.method,
    amount: content.amount,
    reference: content.reference || null,
    replacesId: content.replaces ?? null,
    isRepeatedReference: false,
    occurredAt: convertToServerTime(recordedAt),
    createdAt: convertToServerTime(recordedAt),
    createdBy: incomingSellerId,
    deviceId: null,
    seq: null,
  }));
}

/** The handover of `change` once its outgoing count is signed, whether it waits or is confirmed. */
export function findSignedHandover(
  timeline: Timeline,
  change: ServiceChange,
): Handover | undefined {
  return (
    timeline.ledger.handovers.find(({ toSessionId }) => toSessionId === change.incoming?.id) ??
    findWaitingHandover(timeline)
  );
}
