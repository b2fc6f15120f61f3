import type { RouteRequest, WriteContent } from "../api/route-types";
import type { Command, CommandContext } from "../commands/context";
import { recordQuickCount } from "../commands/counts";
import { queryDelivery } from "../commands/delivery-queries";
import { recordMovement } from "../commands/movements";
import { recordPayment } from "../commands/payments";
import { reverseMovement } from "../commands/reversals";
import { openSession } from "../commands/sessions";
import { DomainError } from "../errors";
import { listRecordIds } from "../ledger/changes";
import type { Timeline } from "../ledger/types";
import { executeCommand } from "./execute";

export type QueuedRouteName =
  | "recordMovement"
  | "reverseMovement"
  | "queryDelivery"
  | "openSession"
  | "recordQuickCount"
  | "recordPayment";

/** A write that needs no PIN, so that a device can store it and send it later. */
export type QueuedWrite = {
  [Name in QueuedRouteName]: { route: Name; body: WriteContent<Name> } & Omit<
    RouteRequest<Name>,
    "body"
  >;
}[QueuedRouteName];

export type PendingWrite = { write: QueuedWrite } & Pick<CommandContext, "actor" | "occurredAt">;

export function createCommand(write: QueuedWrite): Command {
  switch (write.route) {
    case "recordMovement":
      return recordMovement(write.body);
    case "reverseMovement":
      return reverseMovement(write.params.id, write.body);
    case "queryDelivery":
      return queryDelivery(write.params.id, write.body);
    case "openSession":
      return openSession(write.body);
    case "recordQuickCount":
      return recordQuickCount(write.params.id, write.body);
    case "recordPayment":
      return recordPayment(write.params.id, write.body);
  }
}

/**
 * Predicts the timeline after the server accepts `pending`, or throws the DomainError that it would
 * answer. The ids of records that the server creates, such as movement lines, are provisional.
 */
export function previewWrite(timeline: Timeline, pending: PendingWrite): Timeline {
  const { write, actor, occurredAt } = pending;
  let idCount = 0;
  const createId = (): string => `${write.body.id}:${++idCount}`;
  const context = { actor, occurredAt, now: occurredAt, deviceId: null, seq: null, createId };
  return executeCommand(timeline, createCommand(write), context).timeline;
}

/** Lays a section's unsent writes over its timeline, leaving out those booked already or refused. */
export function overlayPendingWrites(timeline: Timeline, pendingWrites: PendingWrite[]): Timeline {
  const bookedIds = listRecordIds(timeline.ledger);
  let result = timeline;
  for (const pending of pendingWrites) {
    if (bookedIds.has(pending.write.body.id)) continue;
    try {
      result = previewWrite(result, pending);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
    }
  }
  return result;
}
