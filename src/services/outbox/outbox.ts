import type { ErrorBody, MovementsResponse, QueuedWrite } from "@fournil/domain";

import type { OutboxEntry } from "@/stores/outboxStore";

import type { Connection } from "../api/apiClient";
import { AuthorTokens } from "./authorTokens";
import { listDependencyIds, replaceTargetId, resolveLineId } from "./dependencies";
import {
  OutboxStorage,
  type Credential,
  type KeyValueStorage,
  type TokenStorage,
} from "./outboxStorage";
import { revokeToken, sendEntry, type OutboxClient, type SendResult } from "./sendEntry";

const MAX_SERVER_ERROR_COUNT = 3;
const SERVER_ERROR_REFUSAL: ErrorBody = { code: "internal", message: "Internal server error" };
/** A long drain reports its progress once per this many changes. */
const CHANGES_PER_NOTIFICATION = 50;

interface OutboxOptions {
  serverId: string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  client: OutboxClient;
  /** The device's clock, in milliseconds since the epoch. */
  clock: { now: () => number };
  /** Returns null unless the server with `serverId` is known to be reachable. */
  getConnection: () => { address: string; deviceId: string } | null;
  onChange?: (entries: OutboxEntry[]) => void;
}

export type NewEntry = Pick<
  OutboxEntry,
  "write" | "section" | "actor" | "recordedAt" | "occurredAt"
>;

/** Stores writes on the device, and sends them in order, each with its author's token. */
export class Outbox {
  private activeDrain: Promise<void> | null = null;
  private isDrainRequested = false;
  private unnotifiedChangeCount = 0;

  private constructor(
    private readonly options: OutboxOptions,
    private readonly storage: OutboxStorage,
    private readonly tokens: AuthorTokens,
    private readonly entries: Map<string, OutboxEntry>,
    private lastSeq: number,
  ) {}

  /** Loads the stored outbox. `credential` is the signed-in user's, which is never revoked. */
  static async open(options: OutboxOptions, credential: Credential | null): Promise<Outbox> {
    const storage = new OutboxStorage(options.storage, options.tokenStorage, options.serverId);
    const [entries, storedSeq, credentials] = await Promise.all([
      storage.loadEntries(),
      storage.loadLastSeq(),
      storage.loadCredentials(),
    ]);
    const tokens = new AuthorTokens(storage, credentials);
    await tokens.setActiveCredential(credential);
    options.onChange?.(entries);
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    const lastSeq = Math.max(storedSeq, entries.at(-1)?.seq ?? 0);
    return new Outbox(options, storage, tokens, entriesById, lastSeq);
  }

  listEntries(): OutboxEntry[] {
    return [...this.entries.values()];
  }

  findEntry(id: string): OutboxEntry | undefined {
    return this.entries.get(id);
  }

  /** Pass null at sign-out. The previous token is revoked at the end of the next full drain. */
  setActiveCredential(credential: Credential | null): Promise<void> {
    return this.tokens.setActiveCredential(credential);
  }

  async allocateSeq(): Promise<number> {
    const seq = ++this.lastSeq;
    await this.storage.saveLastSeq(seq);
    return seq;
  }

  /** Resolves once the entry is stored. A repeated id is ignored, unless it was refused. */
  async enqueue(newEntry: NewEntry): Promise<void> {
    const { id } = newEntry.write.body;
    const existing = this.entries.get(id);
    if (existing && existing.status !== "refused") return;
    const entry: OutboxEntry = {
      ...newEntry,
      id,
      seq: await this.allocateSeq(),
      status: "pending",
      refusal: null,
      isTimeConfirmed: false,
      serverErrorCount: 0,
    };
    await this.storage.saveEntry(entry);
    // Deleting first moves a replaced entry to the end of the map's order.
    this.entries.delete(id);
    this.entries.set(id, entry);
    this.notifyAndDrain();
  }

  async retryEntry(id: string): Promise<void> {
    await this.updateEntry(id, { status: "pending", refusal: null, serverErrorCount: 0 });
    this.notifyAndDrain();
  }

  async confirmEntryTime(
    id: string,
    times: Pick<NewEntry, "recordedAt" | "occurredAt">,
  ): Promise<void> {
    await this.updateEntry(id, { ...times, status: "pending", isTimeConfirmed: true });
    this.notifyAndDrain();
  }

  async removeEntries(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await Promise.all(ids.map((id) => this.storage.removeEntry(id)));
    for (const id of ids) this.entries.delete(id);
    this.notifyAndDrain();
  }

  /** Removes the refused opening `openingId`, and sends the entries it blocked to `sessionId`. */
  async replaceOpening(openingId: string, sessionId: string): Promise<void> {
    await this.retargetEntries((write) =>
      "params" in write && write.params.id === openingId ? sessionId : undefined,
    );
    await this.removeEntries([openingId]);
  }

  /** Sends every entry that can be sent. It stops when the server is unreachable: call it again. */
  drain(): Promise<void> {
    this.isDrainRequested = true;
    this.activeDrain ??= this.runDrain();
    return this.activeDrain;
  }

  async waitUntilIdle(): Promise<void> {
    await this.activeDrain;
  }

  private async runDrain(): Promise<void> {
    try {
      while (this.isDrainRequested) {
        this.isDrainRequested = false;
        const signedOutTokens = this.tokens.listSignedOutTokens();
        if (!(await this.sendPendingEntries())) return;
        if (!this.isDrainRequested) await this.revokeTokens(signedOutTokens);
      }
    } finally {
      this.activeDrain = null;
      if (this.unnotifiedChangeCount > 0) this.notifyChange();
    }
  }

  /** Resolves with false when it stopped at an entry that must be sent again. */
  private async sendPendingEntries(): Promise<boolean> {
    // Once an author's entry is skipped, so are their later ones, which keeps them in order.
    const skippedAuthorIds = new Set<string>();
    for (const entry of this.entries.values()) {
      const authorId = entry.actor.id;
      const token = this.tokens.findToken(authorId);
      if (!token || entry.status === "undated") skippedAuthorIds.add(authorId);
      if (!token || skippedAuthorIds.has(authorId) || !this.isSendable(entry)) continue;

      const connection = this.buildConnection(token);
      if (!connection) return false;
      const sentAt = new Date(this.options.clock.now()).toISOString();
      const result = await sendEntry(this.options.client, connection, entry, sentAt);
      await this.applyResult(entry, result, token);

      if (result.outcome === "undated" || result.outcome === "token_rejected") {
        skippedAuthorIds.add(authorId);
      } else if (this.entries.get(entry.id)?.status === "pending") {
        return false;
      }
    }
    return true;
  }

  private isSendable(entry: OutboxEntry): boolean {
    const isBooked = (id: string): boolean =>
      (this.entries.get(id)?.status ?? "accepted") === "accepted";
    return entry.status === "pending" && listDependencyIds(entry.write).every(isBooked);
  }

  private async applyResult(entry: OutboxEntry, result: SendResult, token: string): Promise<void> {
    switch (result.outcome) {
      case "accepted":
        return this.acceptEntry(entry, result.response);
      case "refused":
        return this.updateEntry(entry.id, { status: "refused", refusal: result.refusal });
      case "undated":
        return this.updateEntry(entry.id, { status: "undated" });
      case "token_rejected":
        return this.tokens.removeToken(token);
      case "server_error":
        return this.countServerError(entry);
      case "unreachable":
        return;
    }
  }

  private async acceptEntry({ id, write }: OutboxEntry, response: unknown): Promise<void> {
    if (write.route === "recordMovement" || write.route === "reverseMovement") {
      await this.retargetEntries((dependent) =>
        resolveLineId(dependent, write, response as MovementsResponse),
      );
    }
    // An opening that replaces a refused one is queued after the entries that wait for it.
    if (write.route === "openSession") this.isDrainRequested = true;
    await this.updateEntry(id, { status: "accepted" });
  }

  private countServerError(entry: OutboxEntry): Promise<void> {
    const serverErrorCount = entry.serverErrorCount + 1;
    return serverErrorCount < MAX_SERVER_ERROR_COUNT
      ? this.updateEntry(entry.id, { serverErrorCount })
      : this.updateEntry(entry.id, { status: "refused", refusal: SERVER_ERROR_REFUSAL });
  }

  /** Replaces the `params.id` of each entry for which `findTargetId` returns an id. */
  private async retargetEntries(
    findTargetId: (write: QueuedWrite) => string | undefined,
  ): Promise<void> {
    for (const { id, write } of this.entries.values()) {
      const targetId = findTargetId(write);
      if (targetId) await this.updateEntry(id, { write: replaceTargetId(write, targetId) });
    }
  }

  private async revokeTokens(tokens: string[]): Promise<void> {
    for (const token of tokens) {
      const connection = this.buildConnection(token);
      if (!connection || !(await revokeToken(this.options.client, connection))) return;
      await this.tokens.removeToken(token);
    }
  }

  private buildConnection(token: string): Connection | null {
    const connection = this.options.getConnection();
    return connection && { ...connection, token };
  }

  private async updateEntry(id: string, changes: Partial<OutboxEntry>): Promise<void> {
    const entry = this.entries.get(id);
    if (!entry) return;
    const updatedEntry = { ...entry, ...changes };
    this.entries.set(id, updatedEntry);
    if (++this.unnotifiedChangeCount >= CHANGES_PER_NOTIFICATION) this.notifyChange();
    await this.storage.saveEntry(updatedEntry);
  }

  private notifyAndDrain(): void {
    this.notifyChange();
    void this.drain();
  }

  private notifyChange(): void {
    this.unnotifiedChangeCount = 0;
    this.options.onChange?.(this.listEntries());
  }
}
