import {
  buildTimeline,
  CLEARED_PIN_LOCK,
  countWrongPin,
  createEmptyLedger,
  createPinError,
  DEFAULT_CURRENCY,
  DEFAULT_TIME_ZONE,
  getActiveLockEnd,
  getReferenceKey,
  getSpan,
  LIMITS,
  listRecordIds,
  markVoided,
  requireFound,
  SECTIONS,
  type Account,
  type ChangeEvent,
  type PinLock,
  type Product,
  type Section,
  type SessionRecord,
  type Settings,
  type SignInResponse,
  type Timeline,
  type User,
} from "@fournil/domain";

import { CATALOGUE } from "../demo/catalogue";
import { LOGINS } from "../demo/logins";

const PRODUCTS_PER_SECTION = 6;

type StoredUser = { account: Account; pin: string; lock: PinLock };

/** The in-memory state of a shop that has the demo's users, a few products and no session yet. */
export class StandInShop {
  readonly settings: Settings = {
    businessName: "Boulangerie du Carrefour",
    currency: DEFAULT_CURRENCY,
    timeZone: DEFAULT_TIME_ZONE,
    pinLength: LIMITS.minPinLength,
  };
  readonly timelines: Record<Section, Timeline>;
  readonly accountsByToken = new Map<string, Account>();
  /** The serialized content of each accepted write. */
  readonly contentsByWriteId = new Map<string, string>();
  readonly changeListeners = new Set<(events: ChangeEvent[]) => void>();
  lastChangedAt = new Date(0).toISOString();
  private readonly users: StoredUser[];
  private idCount = 0;

  constructor(
    readonly serverId = "stand-in",
    private readonly clock: { now: () => number } = Date,
  ) {
    this.users = Object.values(LOGINS).map(({ pin, ...login }) => ({
      account: { id: this.createId(), section: null, active: true, ...login },
      pin,
      lock: CLEARED_PIN_LOCK,
    }));
    this.timelines = {
      bakery: this.createTimeline("bakery"),
      pastry: this.createTimeline("pastry"),
    };
  }

  /** Sequential, so that users and products have the same ids in every instance. */
  createId(): string {
    return `00000000-0000-4000-8000-${String(++this.idCount).padStart(12, "0")}`;
  }

  getTime(): string {
    return new Date(this.clock.now()).toISOString();
  }

  listAccounts(): Account[] {
    return this.users.map((user) => user.account);
  }

  listUsers(): User[] {
    return this.users.map(({ account, lock }) => ({
      ...account,
      lockedUntil: getActiveLockEnd(lock, this.getTime()),
    }));
  }

  getAccount(id: string): Account {
    return requireFound(
      this.listAccounts().find((account) => account.id === id),
      `User ${id}`,
    );
  }

  listTimelines(section?: Section): Timeline[] {
    return (section ? [section] : SECTIONS).map((name) => this.timelines[name]);
  }

  listProducts(section?: Section): Product[] {
    return this.listTimelines(section).flatMap(({ ledger }) => ledger.products);
  }

  /** The section of the record or movement line `id`. */
  getSectionOf(id: string): Section {
    const timeline = this.listTimelines().find(
      ({ ledger }) =>
        listRecordIds(ledger).has(id) ||
        ledger.movementBatches.some(({ lines }) => lines.some((line) => line.id === id)),
    );
    return requireFound(timeline, `Record ${id}`).ledger.section;
  }

  getSession(id: string): SessionRecord {
    return getSpan(this.timelines[this.getSectionOf(id)], id).session;
  }

  hasReference(referenceKey: string | null, replacedId?: string | null): boolean {
    if (referenceKey === null) return false;
    return this.listTimelines()
      .flatMap(({ ledger }) => markVoided(ledger.payments))
      .filter(({ id, isVoided }) => !isVoided && id !== replacedId)
      .some((payment) => getReferenceKey(payment) === referenceKey);
  }

  verifyPin(username: string, pin: string): Account {
    const user = this.users.find(({ account }) => account.username === username);
    if (!user) throw createPinError(null);
    const lockedUntil = getActiveLockEnd(user.lock, this.getTime());
    if (lockedUntil) throw createPinError(lockedUntil);
    if (pin !== user.pin) {
      user.lock = countWrongPin(user.lock, this.getTime());
      throw createPinError(user.lock.lockedUntil);
    }
    user.lock = CLEARED_PIN_LOCK;
    return user.account;
  }

  issueToken(account: Account): SignInResponse {
    const token = `${this.createId()}.${this.clock.now()}`;
    this.accountsByToken.set(token, account);
    return { token, role: account.role, user: account };
  }

  private createTimeline(section: Section): Timeline {
    const products = CATALOGUE[section]
      .slice(0, PRODUCTS_PER_SECTION)
      .map(([name, unitPrice], shelfIndex) => ({
        id: this.createId(),
        name,
        section,
        unitPrice,
        active: true,
        shelfIndex,
      }));
    return buildTimeline(createEmptyLedger(section, products));
  }
}
