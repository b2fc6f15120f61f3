import type { AuditEntity, AuditEntry } from "@fournil/domain";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";

import { useApiInfiniteQuery } from "./useApiQuery";

export interface AuditFilter {
  userId?: string;
  sessionId?: string;
  day?: string;
  entity?: AuditEntity;
}

/** The audit entries that match `filter`, newest first. */
export function useAuditEntries(filter: AuditFilter): UseInfiniteQueryResult<AuditEntry[]> {
  return useApiInfiniteQuery("listAuditEntries", { query: filter });
}
