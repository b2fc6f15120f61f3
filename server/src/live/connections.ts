import {
  canReceiveEvent,
  LIVE_UNAUTHENTICATED_CODE,
  type ChangeEvent,
  type LiveServerMessage,
} from "@fournil/domain";
import type { WebSocket } from "ws";
import { verifyToken, type Credentials } from "../auth/tokens";
import type { ServerClock } from "../clock";
import { buildUpsert, executeBulkWrites } from "../db/bulk-write";
import type { Database } from "../db/connection";
import { devices } from "../db/schema";

export const TRY_AGAIN_LATER_CODE = 1013;

type Connection = { token: string; deviceId: string; credentials: Credentials };

function sendMessage(socket: WebSocket, message: LiveServerMessage): void {
  socket.send(JSON.stringify(message));
}

/** The authenticated WebSockets of this process. */
export class LiveConnections {
  readonly #connections = new Map<WebSocket, Connection>();
  readonly #unsavedLastSeen = new Map<string, string>();
  readonly #database: Database;
  readonly #clock: ServerClock;
  #lastChangeTime = performance.now();

  constructor(database: Database, clock: ServerClock) {
    this.#database = database;
    this.#clock = clock;
  }

  async authenticate(socket: WebSocket, token: string, deviceId: string): Promise<void> {
    const credentials = await verifyToken(this.#database, token, this.#clock.getTime());
    if (!credentials) return this.#close(socket, LIVE_UNAUTHENTICATED_CODE);
    if (socket.readyState !== socket.OPEN) return;
    this.#connections.set(socket, { token, deviceId, credentials });
    socket.once("close", () => this.#connections.delete(socket));
    this.markSeen(socket);
    const lastChangeAgeMs = Math.floor(performance.now() - this.#lastChangeTime);
    sendMessage(socket, { type: "ready", lastChangeAgeMs });
  }

  /** Records that data read before now may be stale. */
  markChanged(): void {
    this.#lastChangeTime = performance.now();
  }

  isAuthenticated(socket: WebSocket): boolean {
    return this.#connections.has(socket);
  }

  markSeen(socket: WebSocket): void {
    const connection = this.#connections.get(socket);
    if (connection) this.#unsavedLastSeen.set(connection.deviceId, this.#clock.getTime());
  }

  async saveLastSeen(): Promise<void> {
    const rows = [...this.#unsavedLastSeen].map(([id, lastSeenAt]) => ({ id, lastSeenAt }));
    this.#unsavedLastSeen.clear();
    await executeBulkWrites(this.#database, [buildUpsert(devices, rows)]);
  }

  /** Closes the connections whose token was revoked, and updates the role of the others. */
  async refreshCredentials(): Promise<void> {
    for (const [socket, connection] of this.#connections) {
      const credentials = await verifyToken(
        this.#database,
        connection.token,
        this.#clock.getTime(),
      );
      if (credentials) connection.credentials = credentials;
      else this.#close(socket, LIVE_UNAUTHENTICATED_CODE);
    }
  }

  broadcast(allEvents: ChangeEvent[]): void {
    if (allEvents.length > 0) this.markChanged();
    for (const [socket, { credentials }] of this.#connections) {
      const events = allEvents.filter((event) => canReceiveEvent(credentials.actor, event));
      if (events.length > 0) sendMessage(socket, { type: "change", events });
    }
  }

  sendHeartbeats(): void {
    const now = this.#clock.getTime();
    for (const [socket, { credentials }] of this.#connections) {
      if (credentials.expiresAt > now) sendMessage(socket, { type: "heartbeat" });
      else this.#close(socket, LIVE_UNAUTHENTICATED_CODE);
    }
  }

  /** Makes every device reconnect, which is when it catches up on what it may have missed. */
  closeAll(): void {
    for (const socket of this.#connections.keys()) this.#close(socket, TRY_AGAIN_LATER_CODE);
  }

  #close(socket: WebSocket, code: number): void {
    this.#connections.delete(socket);
    socket.close(code);
  }
}
