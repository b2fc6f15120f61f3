import { MILLISECONDS_PER_DAY } from "@fournil/domain";

import { buildStorageKey } from "@/utils/storageKey";

import {
  EMPTY_STATE,
  SheetDraft,
  STATE_SEGMENT,
  type DraftStorage,
  type StoredDraft,
} from "./sheetDraft";

const MAX_DRAFT_AGE_MS = 14 * MILLISECONDS_PER_DAY;

interface RepositoryStorage extends DraftStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
}

async function readDrafts(
  storage: RepositoryStorage,
  prefix: string,
): Promise<Map<string, StoredDraft>> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(`${prefix}.`));
  const drafts = new Map<string, StoredDraft>();
  for (const [key, value] of await storage.multiGet(keys)) {
    if (value === null) continue;
    const separatorIndex = key.lastIndexOf(".");
    const draftKey = key.slice(0, separatorIndex);
    const segment = key.slice(separatorIndex + 1);
    const draft = drafts.get(draftKey) ?? { state: EMPTY_STATE, entries: new Map() };
    if (segment === STATE_SEGMENT) draft.state = JSON.parse(value);
    else draft.entries.set(segment, JSON.parse(value));
    drafts.set(draftKey, draft);
  }
  return drafts;
}

/** A draft without `startedAt` is what an interrupted `clear` left behind. */
function isExpired({ state }: StoredDraft): boolean {
  return !state.startedAt || Date.now() - Date.parse(state.startedAt) > MAX_DRAFT_AGE_MS;
}

/** The sheet drafts that this device holds for one server. */
export class DraftRepository {
  private readonly drafts = new Map<string, SheetDraft>();

  private constructor(
    private readonly storage: RepositoryStorage,
    private readonly prefix: string,
  ) {}

  static async open(storage: RepositoryStorage, serverId: string): Promise<DraftRepository> {
    const repository = new DraftRepository(storage, buildStorageKey(serverId, "sheet"));
    for (const [key, stored] of await readDrafts(storage, repository.prefix)) {
      const draft = new SheetDraft(storage, key, stored);
      if (isExpired(stored)) draft.clear();
      else repository.drafts.set(key, draft);
    }
    return repository;
  }

  /** Returns the same instance for the same `keySegments`, empty if nothing was stored. */
  getDraft(keySegments: string[]): SheetDraft {
    const key = [this.prefix, ...keySegments].join(".");
    const draft = this.drafts.get(key) ?? new SheetDraft(this.storage, key);
    this.drafts.set(key, draft);
    return draft;
  }
}
