import type { Ledger, Section, Timeline } from "@fournil/domain";
import type { UseQueryResult } from "@tanstack/react-query";

import { getOverlaidTimeline } from "@/services/sectionTimeline";
import { useOutboxStore } from "@/stores/outboxStore";

import { useAccount } from "./useAccount";
import { useApiQuery } from "./useApiQuery";

const NO_IDS: ReadonlySet<string> = new Set();

export interface SectionTimeline {
  /** Undefined until the ledger has loaded: render `<QueryFallback query={query} />` meanwhile. */
  timeline: Timeline | undefined;
  /** The ids of the sessions, counts, payments and movement batches that are not booked yet. */
  pendingIds: ReadonlySet<string>;
  query: UseQueryResult<Ledger>;
}

/** The server's last ledger of `section`, with this device's pending writes laid over it. */
export function useSectionTimeline(section: Section): SectionTimeline {
  const query = useApiQuery("getLedger", { query: { section } });
  const entries = useOutboxStore((state) => state.entries);
  const account = useAccount();
  if (!query.data) return { timeline: undefined, pendingIds: NO_IDS, query };
  const { timeline, pendingIds } = getOverlaidTimeline(query.data, entries, account.id);
  return { timeline, pendingIds, query };
}
