export interface PersistedStore {
  persist: { getOptions: () => { name?: string }; rehydrate: () => unknown };
}

/** A phone runs one copy of the app, so only the web has other tabs. */
export function syncAcrossTabs(_store: PersistedStore): void {}
