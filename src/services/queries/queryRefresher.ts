import type { ChangeEvent, RouteName, Section } from "@fournil/domain";
import type { QueryClient, QueryKey } from "@tanstack/react-query";

import { useServerStore } from "@/stores/serverStore";

import type { Outbox } from "../outbox/outbox";

type QueryMatcher = (queryKey: QueryKey) => boolean;

/** Routes that one topic alone can change. Every other route is refetched on any event. */
const TOPIC_BY_ROUTE: Partial<Record<RouteName, ChangeEvent["topic"]>> = {
  getShop: "shop",
  listProducts: "products",
};

function isAffected(queryKey: QueryKey, event: ChangeEvent): boolean {
  const [name, request] = queryKey as [RouteName, { query?: { section?: Section } }?];
  const topic = TOPIC_BY_ROUTE[name];
  if (topic) return event.topic === topic;
  return name !== "getLedger" || !("section" in event) || request?.query?.section === event.section;
}

/** Refetches active queries, one batch at a time, so a burst of changes costs one more refetch. */
export class QueryRefresher {
  private matchers: QueryMatcher[] = [];
  private lastBatch: Promise<void> = Promise.resolve();

  constructor(
    private readonly queryClient: QueryClient,
    private readonly outbox: Outbox,
  ) {}

  refreshAll(): Promise<void> {
    return this.scheduleBatch(() => true);
  }

  refreshChanged(events: ChangeEvent[]): Promise<void> {
    return this.scheduleBatch((queryKey) => events.some((event) => isAffected(queryKey, event)));
  }

  private scheduleBatch(matcher: QueryMatcher): Promise<void> {
    const isBatchScheduled = this.matchers.length > 0;
    this.matchers.push(matcher);
    if (!isBatchScheduled) {
      const prerequisites = [this.lastBatch, this.outbox.waitUntilIdle()];
      this.lastBatch = Promise.allSettled(prerequisites).then(() => this.runBatch());
    }
    return this.lastBatch;
  }

  private async runBatch(): Promise<void> {
    // A response in flight may predate the change, and invalidation does not restart a first fetch.
    await this.queryClient.refetchQueries({ fetchStatus: "fetching" }, { cancelRefetch: false });

    const matchers = this.matchers;
    this.matchers = [];
    if (useServerStore.getState().linkState === "offline") return;
    const acceptedEntries = this.outbox.listEntries().filter(({ status }) => status === "accepted");
    for (const section of new Set(acceptedEntries.map((entry) => entry.section))) {
      matchers.push((queryKey) => isAffected(queryKey, { topic: "stock", section }));
    }
    await this.queryClient.invalidateQueries({
      predicate: ({ queryKey }) => matchers.some((matches) => matches(queryKey)),
    });

    // Accepted entries stay overlaid until the ledger contains them, so no figure flickers.
    if (useServerStore.getState().linkState !== "offline") {
      await this.outbox.removeEntries(acceptedEntries.map(({ id }) => id));
    }
  }
}
