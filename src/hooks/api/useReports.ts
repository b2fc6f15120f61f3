import {
  mergeProductTotals,
  mergeTraceSummaries,
  splitRange,
  type Dashboard,
  type ExportQuery,
  type PendingDecisions,
  type ProductTotals,
  type RangeQuery,
  type TraceEntry,
  type TraceQuery,
  type TraceSummary,
} from "@fournil/domain";
import {
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { saveFile } from "@/services/files/saveFile";
import { queryKeys } from "@/services/queries/apiQueries";

import { useApiInfiniteQuery, useApiQuery } from "./useApiQuery";
import { useApi } from "./useServices";

/** Figures by product read every session, so a range of many years would exceed the timeout. */
const MAX_DAYS_PER_REQUEST = 366;

async function fetchByYear<Query extends RangeQuery, Part>(
  query: Query,
  fetchPart: (query: Query) => Promise<Part>,
): Promise<Part[]> {
  const parts: Part[] = [];
  for (const yearQuery of splitRange(query, MAX_DAYS_PER_REQUEST)) {
    parts.push(await fetchPart(yearQuery));
  }
  return parts;
}

export function useDashboard(query: RangeQuery): UseQueryResult<Dashboard> {
  return useApiQuery("getDashboard", { query });
}

export function useProductTotals(query: RangeQuery): UseQueryResult<ProductTotals[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.forPages("listProductTotals", { query }),
    queryFn: async () => {
      const parts = await fetchByYear(query, (yearQuery) =>
        api.sendRequest("listProductTotals", { query: yearQuery }),
      );
      return mergeProductTotals(parts.map((part) => part.items));
    },
  });
}

export function usePendingDecisions(): UseQueryResult<PendingDecisions> {
  return useApiQuery("getPendingDecisions", {});
}

export function useTraceSummary(query: TraceQuery): UseQueryResult<TraceSummary> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.forPages("getTraceSummary", { query }),
    queryFn: async () => {
      const parts = await fetchByYear(query, (yearQuery) =>
        api.sendRequest("getTraceSummary", { query: yearQuery }),
      );
      return parts.reduce(mergeTraceSummaries);
    },
  });
}

export function useTraceEntries(query: TraceQuery): UseInfiniteQueryResult<TraceEntry[]> {
  return useApiInfiniteQuery("listTraceEntries", { query });
}

/** Downloads the xlsx workbook of a range and saves it on the device. */
export function useWorkbookExport(): UseMutationResult<void, Error, ExportQuery> {
  const api = useApi();
  return useMutation({
    mutationFn: async (query) => {
      const file = await api.downloadFile("exportWorkbook", { query });
      await saveFile(file, file.fileName ?? "fournil.xlsx");
    },
  });
}
