import pg from "pg";
import type { Database } from "../db/connection";
import { NOTIFICATION_CHANNEL, type Notification } from "./notification";

const RECONNECT_DELAY_MS = 500;

type Handlers = {
  onNotification: (notification: Notification) => void;
  onConnect: () => void;
  onDisconnect: () => void;
};

/** Hears of the changes that any server process commits, on a connection of its own. */
export class ChangeListener {
  isListening = false;
  readonly #database: Database;
  readonly #handlers: Handlers;
  #client: pg.Client | null = null;
  #reconnectTimer: NodeJS.Timeout | undefined;

  constructor(database: Database, handlers: Handlers) {
    this.#database = database;
    this.#handlers = handlers;
  }

  async start(): Promise<void> {
    const client = new pg.Client(this.#database.$client.options);
    this.#client = client;
    client.on("error", () => this.#reconnect(client));
    client.on("end", () => this.#reconnect(client));
    client.on("notification", ({ payload }) => {
      if (payload) this.#handlers.onNotification(JSON.parse(payload) as Notification);
    });
    try {
      await client.connect();
      await client.query(`listen ${NOTIFICATION_CHANNEL}`);
      this.isListening = true;
      this.#handlers.onConnect();
    } catch {
      this.#reconnect(client);
    }
  }

  async stop(): Promise<void> {
    const client = this.#client;
    this.#client = null;
    clearTimeout(this.#reconnectTimer);
    await client?.end();
  }

  #reconnect(failedClient: pg.Client): void {
    if (failedClient !== this.#client) return;
    this.#client = null;
    this.isListening = false;
    void failedClient.end();
    this.#handlers.onDisconnect();
    this.#reconnectTimer = setTimeout(() => void this.start(), RECONNECT_DELAY_MS);
  }
}
