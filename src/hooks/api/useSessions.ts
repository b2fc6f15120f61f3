import type { RouteRequest, RouteResponse, SessionDetail, SessionSummary } from "@fournil/domain";
import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import { useApiInfiniteQuery, useApiQuery } from "./useApiQuery";

export type SessionFilters = Omit<RouteRequest<"listSessions">["query"], "cursor">;

export function useSession(
  id: string,
  options?: { enabled?: boolean },
): UseQueryResult<SessionDetail> {
  return useApiQuery("getSession", { params: { id } }, options);
}

/** Newest first. A seller gets only their own sessions. */
export function useSessionList(filters: SessionFilters): UseInfiniteQueryResult<SessionSummary[]> {
  return useApiInfiniteQuery("listSessions", { query: filters });
}

/** `month` is "YYYY-MM". */
export function useStatement(
  sellerId: string,
  month: string,
): UseQueryResult<RouteResponse<"getStatement">> {
  return useApiQuery("getStatement", { query: { sellerId, month } });
}
