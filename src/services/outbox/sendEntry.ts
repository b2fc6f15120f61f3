import {
  DomainError,
  isWriteAgePlausible,
  type ErrorBody,
  type QueuedRouteName,
  type RouteRequest,
} from "@fournil/domain";

import type { OutboxEntry } from "@/stores/outboxStore";

import { isInternalServerError, type ApiClient, type Connection } from "../api/apiClient";

export type OutboxClient = Pick<ApiClient, "sendRequest">;

export type SendResult =
  | { outcome: "accepted"; response: unknown }
  | { outcome: "refused"; refusal: ErrorBody }
  | { outcome: "undated" | "token_rejected" | "server_error" | "unreachable" };

function isServerResponding(client: OutboxClient, { address }: Connection): Promise<boolean> {
  return client.sendRequest({ address }, "getStatus", {}).then(
    () => true,
    () => false,
  );
}

function classifyRefusal(error: DomainError): SendResult {
  if (error.code === "unauthenticated") return { outcome: "token_rejected" };
  if (error.code === "rate_limited") return { outcome: "unreachable" };
  return { outcome: "refused", refusal: error.toBody() };
}

/** Sends `entry` once. `sentAt` is the current time on the device's clock. */
export async function sendEntry(
  client: OutboxClient,
  connection: Connection,
  entry: OutboxEntry,
  sentAt: string,
): Promise<SendResult> {
  const { seq, recordedAt } = entry;
  const envelope = { deviceId: connection.deviceId, seq, recordedAt, sentAt };
  // A negative age means that the clock was set back again after the confirmation.
  const isAgeConfirmed = entry.isTimeConfirmed && recordedAt <= sentAt;
  if (!isAgeConfirmed && !isWriteAgePlausible(envelope)) return { outcome: "undated" };

  const { route, ...parts } = entry.write;
  const request = {
    ...parts,
    body: { ...parts.body, ...envelope },
  } as RouteRequest<QueuedRouteName>;
  try {
    return { outcome: "accepted", response: await client.sendRequest(connection, route, request) };
  } catch (error) {
    if (error instanceof DomainError) return classifyRefusal(error);
    const isEntrySpecific =
      isInternalServerError(error) && (await isServerResponding(client, connection));
    return { outcome: isEntrySpecific ? "server_error" : "unreachable" };
  }
}

/** Resolves with false when the server could not be told, so that the token may still be valid. */
export function revokeToken(client: OutboxClient, connection: Connection): Promise<boolean> {
  return client.sendRequest(connection, "signOut", {}).then(
    () => true,
    (error) => error instanceof DomainError && error.code === "unauthenticated",
  );
}
