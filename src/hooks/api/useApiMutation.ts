import { ROUTES, type RouteName, type RouteRequest, type RouteResponse } from "@fournil/domain";
import { useCallback, useState } from "react";

import { useServices } from "./useServices";

interface MutationCallbacks<Name extends RouteName> {
  onSuccess?: (response: RouteResponse<Name>) => void;
  onError?: (error: Error) => void;
}

interface ApiMutation<Name extends RouteName> {
  /** Resolves once the queries on screen have been refetched. */
  mutateAsync: (request: RouteRequest<Name>) => Promise<RouteResponse<Name>>;
  /** Like `mutateAsync`, but reports a failure only through `error` and `onError`. */
  mutate: (request: RouteRequest<Name>, callbacks?: MutationCallbacks<Name>) => void;
  isPending: boolean;
  error: Error | null;
  reset: () => void;
}

/**
 * A write that needs the server: offline, it fails at once. It does not use React Query's
 * `useMutation`, whose cache would retain the request and any PIN in it.
 */
export function useApiMutation<Name extends RouteName>(name: Name): ApiMutation<Name> {
  const services = useServices();
  const [pendingCount, setPendingCount] = useState(0);
  const [error, setError] = useState<Error | null>(null);

  const mutateAsync = useCallback<ApiMutation<Name>["mutateAsync"]>(
    async (request) => {
      setError(null);
      setPendingCount((count) => count + 1);
      try {
        const response = await services.api.sendRequest(name, request);
        if (ROUTES[name].roles !== "public") await services.refreshQueries();
        return response;
      } catch (failure) {
        setError(failure as Error);
        throw failure;
      } finally {
        setPendingCount((count) => count - 1);
      }
    },
    [name, services],
  );

  const mutate = useCallback<ApiMutation<Name>["mutate"]>(
    (request, { onSuccess, onError } = {}) => {
      mutateAsync(request).then(onSuccess, (failure) => onError?.(failure));
    },
    [mutateAsync],
  );

  const reset = useCallback(() => setError(null), []);
  return { mutate, mutateAsync, isPending: pendingCount > 0, error, reset };
}
