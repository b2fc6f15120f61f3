import type {
  Dashboard,
  ExportQuery,
  PendingDecisions,
  ProductTotals,
  RangeQuery,
  TraceEntry,
  TraceQuery,
  TraceSummary,
} from "@fournil/domain";
import {
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { saveFile } from "@/services/files/saveFile";

import { useApiInfiniteQuery, useApiQuery } from "./useApiQuery";
import { useApi } from "./useServices";

export function useDashboard(query: RangeQuery): UseQueryResult<Dashboard> {
  return useApiQuery("getDashboard", { query });
}

export function useProductTotals(query: RangeQuery): UseQueryResult<{ items: ProductTotals[] }> {
  return useApiQuery("listProductTotals", { query });
}

export function usePendingDecisions(): UseQueryResult<PendingDecisions> {
  return useApiQuery("getPendingDecisions", {});
}

export function useTraceSummary(query: TraceQuery): UseQueryResult<TraceSummary> {
  return useApiQuery("getTraceSummary", { query });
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
