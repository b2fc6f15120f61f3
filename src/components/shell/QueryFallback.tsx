import type { ReactElement } from "react";

import { ErrorState, LoadingState } from "@/components/ui";
import { isLinkError } from "@/hooks/api";
import { useErrorMessage } from "@/hooks/useErrorMessage";

interface QueryFallbackProps {
  query: { error: Error | null; refetch: () => unknown };
}

/** The loading, offline or error state of a query that has no data yet. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const { error } = query;
  const refetchQuery = (): void => void query.refetch();

  if (!error) return <LoadingState />;
  if (isLinkError(error)) return <ErrorState variant="offline" onRetry={refetchQuery} />;
  return <ErrorState description={getErrorMessage(error)} onRetry={refetchQuery} />;
}
