import type { PersistedStore } from "./syncAcrossTabs";

/** Reloads `store` when another tab saves it, so that this tab's next save does not undo that one. */
export function syncAcrossTabs(store: PersistedStore): void {
  window.addEventListener("storage", ({ key }) => {
    if (key === store.persist.getOptions().name) store.persist.rehydrate();
  });
}
