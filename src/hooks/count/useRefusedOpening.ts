import type { ErrorCode } from "@fournil/domain";

import type { FinishedCount } from "@/stores/serviceChangeStore";

import { useAccount, useOutboxEntries } from "../api";

export type RefusedOpening = FinishedCount & { productIds: string[] };

/** The signed-in seller's opening that waits in the outbox after a refusal with `code`. */
export function useRefusedOpening(code: ErrorCode): RefusedOpening | null {
  const account = useAccount();
  for (const { id, write, actor, refusal, recordedAt } of useOutboxEntries()) {
    if (write.route === "openSession" && actor.id === account.id && refusal?.code === code) {
      const { productIds = [] } = refusal;
      return { id, counts: write.body.counts, finishedAt: recordedAt, productIds };
    }
  }
  return null;
}
