import type { MovementsResponse, QueuedWrite } from "@fournil/domain";

import type { OutboxEntry } from "@/stores/outboxStore";

/** Splits a provisional line id, "<write id>:<line number>". Any other id has no line number. */
function parseTargetId(write: QueuedWrite): { writeId: string; lineNumber?: number } | null {
  if (!("params" in write)) return null;
  const [writeId = "", lineNumber] = write.params.id.split(":");
  return lineNumber ? { writeId, lineNumber: Number(lineNumber) } : { writeId };
}

/** The ids of the writes that must be booked first: an opening, a movement or edited takings. */
export function listDependencyIds(write: QueuedWrite): string[] {
  const replacedId = write.route === "recordPayment" ? write.body.replaces : null;
  return [parseTargetId(write)?.writeId, replacedId].filter((id) => typeof id === "string");
}

/** The ids of the pending entries that depend, directly or not, on a refused one. */
export function listBlockedIds(entries: OutboxEntry[]): Set<string> {
  const refusedIds = new Set(
    entries.filter(({ status }) => status === "refused").map(({ id }) => id),
  );
  const blockedIds = new Set<string>();
  const isBlocking = (id: string): boolean => refusedIds.has(id) || blockedIds.has(id);
  for (const { id, status, write } of entries) {
    if (status === "pending" && listDependencyIds(write).some(isBlocking)) blockedIds.add(id);
  }
  return blockedIds;
}

/** The id that the server gave to the line of `booked` that `dependent` names provisionally. */
export function resolveLineId(
  dependent: QueuedWrite,
  booked: QueuedWrite,
  { movements }: MovementsResponse,
): string | undefined {
  const target = parseTargetId(dependent);
  if (target?.writeId !== booked.body.id || !target.lineNumber) return undefined;
  const lines = movements.filter((movement) => movement.type !== "assignment");
  // A reversal's only correctable line is the right quantity, which is booked last.
  if (booked.route !== "recordMovement") return lines.at(-1)?.id;
  const productId = booked.body.lines[target.lineNumber - 1]?.productId;
  return lines.find((line) => line.productId === productId)?.id;
}

export function replaceTargetId(write: QueuedWrite, id: string): QueuedWrite {
  return "params" in write ? { ...write, params: { id } } : write;
}
