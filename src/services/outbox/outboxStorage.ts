import type { OutboxEntry } from "@/stores/outboxStore";

import { buildStorageKey } from "../../utils/storageKey";

/** The part of AsyncStorage that the outbox uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export type TokenStorage = Pick<KeyValueStorage, "getItem" | "setItem">;

export interface Credential {
  userId: string;
  token: string;
}

/** One server's stored outbox. Each entry has its own key, so a change writes only that entry. */
export class OutboxStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly tokenStorage: TokenStorage,
    private readonly serverId: string,
  ) {}

  async loadEntries(): Promise<OutboxEntry[]> {
    const prefix = this.buildKey("entry", "");
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const values = await Promise.all(keys.map((key) => this.storage.getItem(key)));
    return values
      .flatMap((value): OutboxEntry[] => (value ? [JSON.parse(value)] : []))
      .sort((left, right) => left.seq - right.seq);
  }

  saveEntry(entry: OutboxEntry): Promise<void> {
    return this.storage.setItem(this.buildKey("entry", entry.id), JSON.stringify(entry));
  }

  removeEntry(id: string): Promise<void> {
    return this.storage.removeItem(this.buildKey("entry", id));
  }

  async loadLastSeq(): Promise<number> {
    return Number(await this.storage.getItem(this.buildKey("seq")));
  }

  saveLastSeq(seq: number): Promise<void> {
    return this.storage.setItem(this.buildKey("seq"), String(seq));
  }

  async loadCredentials(): Promise<Credential[]> {
    return JSON.parse((await this.tokenStorage.getItem(this.buildKey("credentials"))) ?? "[]");
  }

  saveCredentials(credentials: Credential[]): Promise<void> {
    return this.tokenStorage.setItem(this.buildKey("credentials"), JSON.stringify(credentials));
  }

  private buildKey(...segments: string[]): string {
    return buildStorageKey(this.serverId, "outbox", ...segments);
  }
}
