import type { Verification } from "@fournil/domain";
import { useEffect, useRef, useState } from "react";

import { useApi } from "./useServices";

export interface SealVerification {
  /** The latest page received. It is the result once its `nextCursor` is null. */
  page: Verification | null;
  isRunning: boolean;
  error: Error | null;
  /** Continues an interrupted verification, or else starts from the first closed session. */
  runVerification: () => Promise<void>;
}

/** Not a query: a query would verify every page again on each live event. */
export function useSealVerification(): SealVerification {
  const api = useApi();
  const [page, setPage] = useState<Verification | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runVerification(): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    let cursor: number | null = page?.nextCursor ?? 0;
    if (cursor === 0) setPage(null);
    setError(null);
    setIsRunning(true);
    try {
      while (cursor !== null && !signal.aborted) {
        const nextPage: Verification = await api.sendRequest("verifySeals", { query: { cursor } });
        setPage(nextPage);
        cursor = nextPage.nextCursor;
      }
    } catch (failure) {
      setError(failure as Error);
    } finally {
      setIsRunning(false);
    }
  }

  return { page, isRunning, error, runVerification };
}
