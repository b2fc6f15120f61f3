import { DomainError, type RouteBody } from "@fournil/domain";

import type { FinishedCount } from "@/stores/serviceChangeStore";

import { useBuildEnvelope } from "../api";
import { useServices } from "../api/useServices";
import { useErrorMessage } from "../useErrorMessage";
import { useAsyncAction } from "./useAsyncAction";

export type SignedCountBody = Omit<RouteBody<"endSession">, "witnessId">;

interface SignatureOptions {
  count: FinishedCount;
  sendCount: (body: SignedCountBody) => Promise<void>;
  onRefusal: (error: unknown) => void;
}

/** The props of a `PinDialog` that signs `count`. Every attempt sends the same id and time. */
export function useSignature({ count, sendCount, onRefusal }: SignatureOptions): {
  onSubmit: (pin: string) => void;
  busy: boolean;
  error: string | undefined;
} {
  const services = useServices();
  const buildEnvelope = useBuildEnvelope();
  const getErrorMessage = useErrorMessage();

  async function signCount(pin: string): Promise<void> {
    const envelope = await buildEnvelope(count.finishedAt);
    if (envelope) await sendCount({ ...envelope, id: count.id, counts: count.counts, pin });
  }

  function handleError(error: unknown): void {
    if (!(error instanceof DomainError)) return;
    // A refusal such as `count_stale` means that the cached ledger, which the review shows, is behind.
    void services.refreshQueries();
    onRefusal(error);
  }

  const { run, isPending, error } = useAsyncAction(signCount, handleError);
  return { onSubmit: run, busy: isPending, error: error ? getErrorMessage(error) : undefined };
}
