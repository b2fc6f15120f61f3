import type { WriteContent } from "../api/route-types";
import { sumBy } from "../collections";
import { getReferenceKey } from "../commands/payments";
import { markVoided } from "../ledger/changes";
import type { Payment, SessionLine } from "../schemas";
import { computeStockValue } from "./stock";

/** The fields of a payment that a device knows before the server has booked it. */
export type TakingsEntry = Pick<
  Payment,
  "id" | "method" | "amount" | "reference" | "replacesId" | "occurredAt" | "createdBy"
> &
  Partial<Pick<Payment, "isRepeatedReference">>;

type PaymentInput = Omit<WriteContent<"recordPayment">, "id">;

const DENOMINATIONS_BY_CURRENCY: Record<string, number[]> = {
  XAF: [10_000, 5_000, 2_000, 1_000, 500, 200, 100, 50, 25, 10, 5, 2, 1],
  XOF: [10_000, 5_000, 2_000, 1_000, 500, 250, 200, 100, 50, 25, 10, 5, 1],
};

/** The notes and coins of `currency`, largest first. Empty when they are not known. */
export function listDenominations(currency: string): number[] {
  return DENOMINATIONS_BY_CURRENCY[currency] ?? [];
}

export function sumDenominations(countsByDenomination: ReadonlyMap<number, number | null>): number {
  return sumBy(countsByDenomination, ([denomination, count]) => denomination * (count ?? 0));
}

/** The expected amount if the whole current stock were sold too. */
export function computeSellableValue(lines: SessionLine[]): number {
  return sumBy(lines, (line) => line.expected) + computeStockValue(lines);
}

/** The entries that no later entry replaces. */
export function listCurrentPayments<Entry extends TakingsEntry>(payments: Entry[]): Entry[] {
  return markVoided(payments).filter(({ isVoided }) => !isVoided);
}

/** The entries that `payment` replaces, directly or not, newest first. */
export function listReplacedPayments(
  payments: TakingsEntry[],
  payment: TakingsEntry,
): TakingsEntry[] {
  const replaced = payments.find(({ id }) => id === payment.replacesId);
  return replaced ? [replaced, ...listReplacedPayments(payments, replaced)] : [];
}

export function sumPayments(payments: TakingsEntry[]): number {
  return sumBy(listCurrentPayments(payments), ({ amount }) => amount);
}

function listOtherPayments(
  payments: TakingsEntry[],
  { replaces }: Pick<PaymentInput, "replaces">,
): TakingsEntry[] {
  return listCurrentPayments(payments).filter(({ id }) => id !== replaces);
}

export function computeCollectedAfter(
  payments: TakingsEntry[],
  input: Pick<PaymentInput, "amount" | "replaces">,
): number {
  return sumBy(listOtherPayments(payments, input), ({ amount }) => amount) + input.amount;
}

/** True when `input` leaves the takings above `sellableValue`, unless it cancels an entry. */
export function exceedsSellableValue(
  payments: TakingsEntry[],
  input: PaymentInput,
  sellableValue: number,
): boolean {
  return input.amount > 0 && computeCollectedAfter(payments, input) > sellableValue;
}

export function repeatsReference(payments: TakingsEntry[], input: PaymentInput): boolean {
  const key = getReferenceKey(input);
  return (
    key !== null &&
    listOtherPayments(payments, input).some((payment) => getReferenceKey(payment) === key)
  );
}
