import type { RouteName, RouteRequest, RouteResponse } from "@fournil/domain";
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { buildQueryOptions, queryKeys } from "@/services/queries/apiQueries";

import { useOptionalAccount } from "./useAccount";
import { useApi } from "./useServices";

type ApiQueryOptions<Name extends RouteName, Data = RouteResponse<Name>> = Omit<
  UseQueryOptions<RouteResponse<Name>, Error, Data>,
  "queryKey" | "queryFn" | "enabled"
> & { enabled?: boolean };

type Page<Item> = { items: Item[]; nextCursor: string | number | null };

type PagedRouteName = {
  [Name in RouteName]: RouteResponse<Name> extends Page<unknown> ? Name : never;
}[RouteName];

type PageItem<Name extends RouteName> = RouteResponse<Name> extends Page<infer Item> ? Item : never;

/** Reads a route, and follows live changes. `data` survives a failed refetch, so test it first. */
export function useApiQuery<Name extends RouteName, Data = RouteResponse<Name>>(
  name: Name,
  request: RouteRequest<Name>,
  { enabled = true, ...options }: ApiQueryOptions<Name, Data> = {},
): UseQueryResult<Data> {
  const api = useApi();
  const isSignedIn = useOptionalAccount() !== null;
  return useQuery({
    ...options,
    ...buildQueryOptions(api, name, request),
    enabled: enabled && isSignedIn,
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads a route with `cursor` and `nextCursor`. `data` has the items of every loaded page. */
export function useApiInfiniteQuery<Name extends PagedRouteName>(
  name: Name,
  request: RouteRequest<Name> & { query: object },
  { enabled = true }: { enabled?: boolean } = {},
): UseInfiniteQueryResult<PageItem<Name>[]> {
  const api = useApi();
  const isSignedIn = useOptionalAccount() !== null;
  return useInfiniteQuery({
    queryKey: queryKeys.forPages<Name>(name, request),
    queryFn: async ({ pageParam: cursor }) => {
      const pageRequest = { ...request, query: { ...request.query, cursor } };
      return (await api.sendRequest<Name>(name, pageRequest)) as Page<PageItem<Name>>;
    },
    initialPageParam: undefined as string | number | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    enabled: enabled && isSignedIn,
  });
}
