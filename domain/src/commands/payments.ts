import type { WriteContent } from "../api/route-types";
import { DomainError, requireFound } from "../errors";
import { applyChanges, filterBySession, markVoided } from "../ledger/changes";
import { getSpan } from "../ledger/timeline";
import { sumExcuses } from "../ledger/totals";
import type { Excuse, Payment } from "../schemas";
import {
  assertState,
  assertWritable,
  getAuthorship,
  getDeviceStamp,
  type Command,
} from "./context";

/** Two references are the same when they differ only in letter case, spaces or punctuation. */
export function normalizeReference(reference: string): string {
  return reference.replace(/[\s.\-_/]/g, "").toUpperCase();
}

/** The key under which a payment counts as a repeat, or null when it cannot be one. */
export function getReferenceKey(
  payment: Pick<WriteContent<"recordPayment">, "method" | "reference">,
): string | null {
  if (payment.method === "cash") return null;
  return normalizeReference(payment.reference ?? "") || null;
}

function assertReplaceable(entries: (Payment | Excuse)[], entryId: string): void {
  const entry = requireFound(
    markVoided(entries).find(({ id }) => id === entryId),
    `Entry ${entryId}`,
  );
  if (entry.isVoided)
    throw new DomainError("already_replaced", `Entry ${entryId} is already replaced`);
}

export function recordPayment(
  sessionId: string,
  input: WriteContent<"recordPayment"> & { isRepeatedReference?: boolean },
): Command {
  return (timeline, context) => {
    assertWritable(getSpan(timeline, sessionId).session);
    if (input.replaces) {
      assertReplaceable(filterBySession(timeline.ledger.payments, sessionId), input.replaces);
    }
    const payment: Payment = {
      ...getDeviceStamp(context),
      id: input.id,
      sessionId,
      method: input.method,
      amount: input.amount,
      reference: input.reference || null,
      isRepeatedReference: input.isRepeatedReference ?? false,
      replacesId: input.replaces ?? null,
    };
    return { changes: { payments: [payment] }, cause: { code: "payment" } };
  };
}

export function excuseShortfall(
  sessionId: string,
  input: WriteContent<"excuseShortfall">,
): Command {
  return (timeline, context) => {
    const { ledger } = timeline;
    const { session, totals } = getSpan(timeline, sessionId);
    assertState(session, "handed_over");
    if (input.replaces)
      assertReplaceable(filterBySession(ledger.excuses, sessionId), input.replaces);
    const excuse: Excuse = {
      ...getAuthorship(context),
      id: input.id,
      sessionId,
      amount: input.amount,
      reason: input.reason,
      note: input.note || null,
      replacesId: input.replaces ?? null,
    };
    const changes = { excuses: [excuse] };
    const excused = sumExcuses(applyChanges(ledger, changes), sessionId);
    if (excuse.amount > 0 && excused > totals.shortfall) {
      const message = `Excused total ${excused} exceeds the shortfall ${totals.shortfall}`;
      throw new DomainError("exceeds_shortfall", message, { field: "amount" });
    }
    return { changes, cause: { code: "excuse", note: excuse.note } };
  };
}
