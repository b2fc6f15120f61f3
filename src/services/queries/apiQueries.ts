import type { RouteName, RouteRequest, RouteResponse } from "@fournil/domain";
import { QueryClient, type QueryKey } from "@tanstack/react-query";

import { useServerStore } from "@/stores/serverStore";

import type { ShopApi } from "../api/shopApi";

const STALE_TIME_MS = 60_000;

export const queryKeys = {
  /** Matches every query of a route. */
  forRoute: (name: RouteName): QueryKey => [name],
  forRequest: <Name extends RouteName>(name: Name, request: RouteRequest<Name>): QueryKey => [
    name,
    request,
  ],
  forPages: <Name extends RouteName>(name: Name, request: RouteRequest<Name>): QueryKey => [
    name,
    request,
    "pages",
  ],
};

export function buildQueryOptions<Name extends RouteName>(
  api: ShopApi,
  name: Name,
  request: RouteRequest<Name>,
): { queryKey: QueryKey; queryFn: () => Promise<RouteResponse<Name>> } {
  return {
    queryKey: queryKeys.forRequest(name, request),
    queryFn: () => api.sendRequest(name, request),
  };
}

/**
 * The shop has no internet, so React Query's own connectivity detection is off: calls fail at once
 * while the link is down, and the link's supervisor refetches when it is back.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: STALE_TIME_MS,
        refetchOnWindowFocus: false,
        refetchOnMount: () => useServerStore.getState().linkState !== "offline",
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
