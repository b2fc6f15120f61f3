import { canReadSection, SECTIONS, type Account, type RouteName } from "@fournil/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { experimental_createQueryPersister as createQueryPersister } from "@tanstack/query-persist-client-core";
import { hashKey, QueryObserver, type QueryClient, type QueryKey } from "@tanstack/react-query";

import { buildStorageKey } from "@/utils/storageKey";

import type { ShopApi } from "../api/shopApi";
import { buildQueryOptions } from "./apiQueries";

type OfflineQuery = { queryKey: QueryKey; queryFn: () => Promise<unknown> };
type SectionRouteName = Extract<RouteName, "getLedger" | "listUsualProducts">;

const SECTION_ROUTES_BY_ROLE: Record<Account["role"], SectionRouteName[]> = {
  seller: ["getLedger"],
  clerk: ["getLedger", "listUsualProducts"],
  admin: [],
};

/** The queries that a user works from during an outage. No other query is persisted. */
export class OfflineQueries {
  private unsubscribers: (() => void)[] = [];

  constructor(
    private readonly queryClient: QueryClient,
    private readonly api: ShopApi,
    private readonly serverId: string,
  ) {}

  async restoreData(account: Account): Promise<void> {
    const persister = this.createPersister(account);
    const restorations = this.listQueries(account).map(async ({ queryKey }) => {
      const data = await persister.retrieveQuery(hashKey(queryKey));
      this.queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
    });
    await Promise.all(restorations);
  }

  /** Keeps the queries fetched and persisted, also while no screen shows them. */
  startObserving(account: Account): void {
    const persister = this.createPersister(account);
    this.unsubscribers = this.listQueries(account).map((options) => {
      const observer = new QueryObserver(this.queryClient, {
        ...options,
        notifyOnChangeProps: ["data"],
      });
      return observer.subscribe(({ data }) => {
        if (data !== undefined) void persister.persistQuery(observer.getCurrentQuery());
      });
    });
  }

  stopObserving(): void {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.unsubscribers = [];
  }

  async removeData(account: Account): Promise<void> {
    const prefix = this.buildPrefix(account);
    const keys = await AsyncStorage.getAllKeys();
    await Promise.all(
      keys.filter((key) => key.startsWith(prefix)).map((key) => AsyncStorage.removeItem(key)),
    );
  }

  private listQueries(account: Account): OfflineQuery[] {
    const sections = SECTIONS.filter((section) => canReadSection(account, section));
    return [
      buildQueryOptions(this.api, "getShop", {}),
      ...SECTION_ROUTES_BY_ROLE[account.role].flatMap((name) =>
        sections.map((section) => buildQueryOptions(this.api, name, { query: { section } })),
      ),
      buildQueryOptions(this.api, "listProducts", {}),
    ];
  }

  private createPersister(account: Account): ReturnType<typeof createQueryPersister> {
    return createQueryPersister({
      storage: AsyncStorage,
      prefix: this.buildPrefix(account),
      maxAge: Infinity,
    });
  }

  private buildPrefix(account: Account): string {
    return buildStorageKey(this.serverId, "query", account.id);
  }
}
