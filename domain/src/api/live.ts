import type { Section } from "../constants";
import { canReadSection, type Actor } from "../permissions";

export const LIVE_PATH = "/live";
export const LIVE_HEARTBEAT_INTERVAL_MS = 3_000;
/** The WebSocket close code for a missing, expired or revoked token. */
export const LIVE_UNAUTHENTICATED_CODE = 4401;

/** Says what to fetch again. It carries no figure, so every read stays behind its route's roles. */
export type ChangeEvent =
  | { topic: "stock"; section: Section }
  | { topic: "session"; section: Section; sellerId: string }
  | { topic: "products" }
  | { topic: "shop" }
  | { topic: "admin" };

export type LiveServerMessage =
  | { type: "ready"; lastChangeAgeMs: number }
  | { type: "heartbeat" }
  | { type: "change"; events: ChangeEvent[] };

export function canReceiveEvent(actor: Actor, event: ChangeEvent): boolean {
  switch (event.topic) {
    case "stock":
      return canReadSection(actor, event.section);
    case "session":
      return actor.role === "admin" || actor.id === event.sellerId;
    case "admin":
      return actor.role === "admin";
    case "products":
    case "shop":
      return true;
  }
}
