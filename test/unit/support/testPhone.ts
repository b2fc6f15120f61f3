import { randomUUID } from "node:crypto";

import { UnreachableError } from "@/services/api/apiClient";
import { Outbox } from "@/services/outbox/outbox";

import { createMemoryStorage } from "../../../dev/support/memory-storage";

export function createManualClock() {
  let time = Date.parse("2027-01-07T05:00:00Z");
  return { now: () => time, advance: (milliseconds) => (time += milliseconds) };
}

/** What the network does with a request. `deliver` hands it to the server. */
export const NETWORK = {
  reliable: (deliver) => deliver(),
  dropRequest: () => Promise.reject(new UnreachableError("Request dropped")),
  dropResponse: (deliver) =>
    deliver().finally(() => Promise.reject(new UnreachableError("Response dropped"))),
  repeatRequest: (deliver) => deliver().then(deliver, deliver),
};

/** The real outbox on in-memory storage, with a network and a clock that the test controls. */
export class TestPhone {
  storage = createMemoryStorage();
  tokenStorage = createMemoryStorage();
  deviceId = randomUUID();
  isOnline = true;
  clockOffsetMs = 0;
  network = NETWORK.reliable;
  signedIn = null;
  outbox: Outbox;

  constructor(
    private standIn,
    private clock,
  ) {}

  getTime() {
    return this.clock.now() + this.clockOffsetMs;
  }

  /** Starts the app, or restarts it with only what is in storage. */
  async start(serverId = this.standIn.shop.serverId) {
    const sendRequest = (connection, name, request) =>
      this.network(() => this.standIn.client.sendRequest(connection, name, request), name);
    this.outbox = await Outbox.open(
      {
        serverId,
        storage: this.storage,
        tokenStorage: this.tokenStorage,
        client: { sendRequest },
        clock: { now: () => this.getTime() },
        getConnection: () => (this.isOnline ? { address: "", deviceId: this.deviceId } : null),
      },
      this.getCredential(),
    );
  }

  async signIn({ username, pin }) {
    this.signedIn = await this.standIn.client.sendRequest({}, "signIn", {
      body: { username, pin },
    });
    await this.outbox.setActiveCredential(this.getCredential());
    return this.signedIn;
  }

  async signOut() {
    this.signedIn = null;
    await this.outbox.setActiveCredential(null);
  }

  async enqueue(write) {
    const actor = this.signedIn.user;
    const recordedAt = new Date(this.getTime()).toISOString();
    const section = write.body.section ?? actor.section;
    await this.outbox.enqueue({ write, section, actor, recordedAt, occurredAt: recordedAt });
    return write.body.id;
  }

  listStatuses() {
    return this.outbox.listEntries().map((entry) => entry.status);
  }

  private getCredential() {
    return this.signedIn && { userId: this.signedIn.user.id, token: this.signedIn.token };
  }
}
