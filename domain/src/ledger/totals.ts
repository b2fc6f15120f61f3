import { sumBy } from "../collections";
import type { PaymentMethod, SessionState } from "../constants";
import type { AggregateTotals, Ledger, SessionLine, SessionTotals } from "../schemas";
import { filterBySession, markVoided } from "./changes";

function computeShortfallRate(shortfall: number, expected: number): number {
  return expected > 0 ? shortfall / expected : 0;
}

export function sumByMethod(
  payments: { method: PaymentMethod; amount: number; isVoided?: boolean }[],
): Record<PaymentMethod, number> {
  const amounts = { cash: 0, orange_money: 0, mtn_money: 0 };
  for (const { method, amount, isVoided } of payments) if (!isVoided) amounts[method] += amount;
  return amounts;
}

export function sumExcuses(ledger: Ledger, sessionId: string): number {
  const excuses = markVoided(filterBySession(ledger.excuses, sessionId));
  return sumBy(excuses, ({ amount, isVoided }) => (isVoided ? 0 : amount));
}

export function computeSessionTotals(
  ledger: Ledger,
  sessionId: string,
  lines: SessionLine[],
): SessionTotals {
  const collectedByMethod = sumByMethod(markVoided(filterBySession(ledger.payments, sessionId)));
  const collected = sumBy(Object.values(collectedByMethod), (amount) => amount);
  const expected = sumBy(lines, (line) => line.expected);
  const shortfall = Math.max(0, expected - collected);
  // Takings or a ruling can shrink the shortfall after part of it was excused.
  const excused = Math.min(shortfall, sumExcuses(ledger, sessionId));
  return {
    soldQty: sumBy(lines, (line) => line.sold),
    expected,
    collected,
    collectedByMethod,
    shortfall,
    surplus: Math.max(0, collected - expected),
    shortfallRate: computeShortfallRate(shortfall, expected),
    excused,
    remainingShortfall: shortfall - excused,
  };
}

/** The totals of one session, or the sums over `sessionCount` sessions of one state. */
export type SessionGroup = {
  state: SessionState;
  sessionCount?: number;
  totals: Pick<SessionTotals, "soldQty" | "expected" | "shortfall" | "surplus" | "excused">;
};

/** Shortfalls and surpluses are summed apart, and an open session adds only to what is sold. */
export function aggregateSessions(groups: SessionGroup[]): AggregateTotals {
  const ended = groups.filter(({ state }) => state !== "open").map((group) => group.totals);
  const shortfall = sumBy(ended, (totals) => totals.shortfall);
  const excused = sumBy(ended, (totals) => totals.excused);
  const endedExpected = sumBy(ended, (totals) => totals.expected);
  return {
    sessionCount: sumBy(groups, (group) => group.sessionCount ?? 1),
    soldQty: sumBy(groups, (group) => group.totals.soldQty),
    soldValue: sumBy(groups, (group) => group.totals.expected),
    shortfall,
    surplus: sumBy(ended, (totals) => totals.surplus),
    shortfallRate: computeShortfallRate(shortfall, endedExpected),
    excused,
    remainingShortfall: shortfall - excused,
  };
}
