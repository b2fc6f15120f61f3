import {
  computeOccurredAt,
  DomainError,
  executeCommand,
  listChangeEvents,
  type Command,
  type Envelope,
  type Section,
  type Timeline,
} from "@fournil/domain";

import type { CallContext } from "./route-handlers";

export type WriteRequest = { params?: { id: string }; body?: object };

/** Runs `command` on a section, unless the request's id was already accepted with the same content. */
export function runCommand(
  { shop, getActor }: CallContext,
  section: Section,
  request: WriteRequest,
  command: Command,
): Timeline {
  const body: Partial<Envelope> & { pin?: string } = request.body ?? {};
  const { id, deviceId = null, seq = null, recordedAt, sentAt, pin, ...fields } = body;
  const content = JSON.stringify([request.params, fields]);
  const acceptedContent = id && shop.contentsByWriteId.get(id);
  if (acceptedContent === content) return shop.timelines[section];
  if (acceptedContent) throw new DomainError("duplicate", `id ${id} has other content`);

  const now = shop.getTime();
  const occurredAt = recordedAt && sentAt ? computeOccurredAt({ recordedAt, sentAt }, now) : now;
  const result = executeCommand(shop.timelines[section], command, {
    actor: getActor(),
    now,
    occurredAt,
    deviceId,
    seq,
    createId: () => shop.createId(),
  });
  shop.timelines[section] = result.timeline;
  shop.lastChangedAt = now;
  if (id) shop.contentsByWriteId.set(id, content);
  for (const listener of shop.changeListeners) listener(listChangeEvents(result));
  return result.timeline;
}
