import { useRef, useState } from "react";

interface AsyncAction<Args extends unknown[]> {
  run: (...args: Args) => void;
  isPending: boolean;
  error: unknown;
}

/** Tracks `action`, and ignores calls made while it is pending, such as the second of a double tap. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
  onError?: (error: unknown) => void,
): AsyncAction<Args> {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function runAction(...args: Args): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
    } catch (failure) {
      setError(failure);
      onError?.(failure);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run: (...args) => void runAction(...args), isPending, error };
}
