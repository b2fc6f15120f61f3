import type { Entry } from "./entry";

export interface DraftStorage {
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

interface DraftState {
  cursorId: string | null;
  /** True when the cursor reached its line blank, so that any figure there is still being typed. */
  wasLineBlank: boolean;
  /** When the first figure was entered, on the device's clock. Null for an untouched draft. */
  startedAt: string | null;
  /** When the cursor of a started draft last moved, on the device's clock. */
  updatedAt: string | null;
}

export interface StoredDraft {
  state: DraftState;
  entries: Map<string, Entry>;
}

type CursorOptions = Partial<Pick<SheetDraft, "isEditing" | "returnId">>;
type Listener = () => void;

/** The last key segment of a draft's state. Every other key of a draft ends in a product id. */
export const STATE_SEGMENT = "state";
export const EMPTY_STATE: DraftState = {
  cursorId: null,
  wasLineBlank: false,
  startedAt: null,
  updatedAt: null,
};

function notifyListeners(listeners: Set<Listener> | undefined): void {
  listeners?.forEach((listener) => listener());
}

/**
 * The figures and the cursor of one sheet. Each line has its own storage key and its own listeners,
 * so the cost of a key press does not depend on the number of products.
 */
export class SheetDraft {
  /** True once the cursor's line takes further digits, instead of being replaced by the next one. */
  isEditing: boolean;
  /** The line that the cursor jumped from, and that Next goes back to. */
  returnId: string | null = null;
  /** Incremented by `clear`, which invalidates everything derived from the entries. */
  generation = 0;
  state: DraftState;
  private readonly entries: Map<string, Entry>;
  private readonly listeners = new Set<Listener>();
  private readonly cursorLineListeners = new Set<Listener>();
  private readonly listenersByProduct = new Map<string, Set<Listener>>();

  constructor(
    private readonly storage: DraftStorage,
    private readonly storageKey: string,
    stored?: StoredDraft,
  ) {
    this.state = stored?.state ?? EMPTY_STATE;
    this.entries = stored?.entries ?? new Map();
    this.isEditing = this.state.wasLineBlank && this.entries.has(this.state.cursorId ?? "");
  }

  getEntry(productId: string): Entry | null {
    return this.entries.get(productId) ?? null;
  }

  /** `updateDerivedState` runs after the change and before any listener. */
  setEntry(productId: string, entry: Entry | null, updateDerivedState?: () => void): void {
    if (entry) this.entries.set(productId, entry);
    else this.entries.delete(productId);
    updateDerivedState?.();
    this.persistValue(productId, entry);
    notifyListeners(this.listenersByProduct.get(productId));
    if (productId === this.state.cursorId) notifyListeners(this.cursorLineListeners);
    if (entry && !this.state.startedAt) this.updateState({ startedAt: new Date().toISOString() });
  }

  moveCursor(productId: string, { isEditing = false, returnId = null }: CursorOptions = {}): void {
    this.returnId = returnId;
    this.isEditing = isEditing;
    const previousId = this.state.cursorId;
    this.updateState({ cursorId: productId, wasLineBlank: !this.entries.has(productId) });
    if (previousId) notifyListeners(this.listenersByProduct.get(previousId));
    notifyListeners(this.listenersByProduct.get(productId));
  }

  /** Keeps the figures in memory, from which `restoreStoredCopy` writes them again. */
  removeStoredCopy(): void {
    for (const segment of [STATE_SEGMENT, ...this.entries.keys()]) this.persistValue(segment, null);
  }

  restoreStoredCopy(): void {
    for (const [productId, entry] of this.entries) this.persistValue(productId, entry);
    this.persistValue(STATE_SEGMENT, this.state);
  }

  clear(): void {
    this.removeStoredCopy();
    this.entries.clear();
    this.state = EMPTY_STATE;
    this.isEditing = false;
    this.generation += 1;
    notifyListeners(this.listeners);
    this.listenersByProduct.forEach(notifyListeners);
  }

  /** Calls `listener` when the cursor moves, and when the draft is started or cleared. */
  subscribe = (listener: Listener): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Calls `listener` when the entry of `productId` changes, or the cursor enters or leaves it. */
  subscribeToLine(productId: string, listener: Listener): () => void {
    const lineListeners = this.listenersByProduct.get(productId) ?? new Set();
    this.listenersByProduct.set(productId, lineListeners);
    lineListeners.add(listener);
    return () => lineListeners.delete(listener);
  }

  /** Like `subscribe`, and also calls `listener` when the entry under the cursor changes. */
  subscribeToCursorLine = (listener: Listener): (() => void) => {
    this.cursorLineListeners.add(listener);
    const unsubscribe = this.subscribe(listener);
    return () => {
      this.cursorLineListeners.delete(listener);
      unsubscribe();
    };
  };

  private updateState(changes: Partial<DraftState>): void {
    this.state = { ...this.state, ...changes };
    if (this.state.startedAt) {
      this.state.updatedAt = new Date().toISOString();
      this.persistValue(STATE_SEGMENT, this.state);
    }
    notifyListeners(this.listeners);
  }

  private persistValue(segment: string, value: Entry | DraftState | null): void {
    const key = `${this.storageKey}.${segment}`;
    const write = value
      ? this.storage.setItem(key, JSON.stringify(value))
      : this.storage.removeItem(key);
    write.catch(console.error);
  }
}
