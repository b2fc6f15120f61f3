import {
  computeOccurredAt,
  DomainError,
  requireFound,
  type Envelope,
  type RefusedEntry,
} from "@fournil/domain";
import { and, eq, notExists, type SQL } from "drizzle-orm";
import { summarizeLines } from "../audit/entries";
import type { Database, Queryable } from "../db/connection";
import { recordChange } from "../db/record-change";
import { acceptedWrites, refusedEntries } from "../db/schema";
import type { Caller } from "../http/add-route";

/** Stores a write that a validated or closed session refused, then rethrows `error` in any case. */
export async function storeRefusal(
  database: Database,
  request: Caller & { body: Envelope },
  error: unknown,
  content: Pick<RefusedEntry, "type" | "lines" | "amount">,
): Promise<never> {
  if (!(error instanceof DomainError) || !error.details.sessionId) throw error;
  const {
    code,
    details: { sessionId },
  } = error;
  const { body, actor, now } = request;
  const occurredAt = computeOccurredAt(body, now);
  await database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(refusedEntries)
      .values({
        ...content,
        id: body.id,
        sessionId,
        code,
        occurredAt,
        createdBy: actor.id,
        createdAt: now,
      })
      .onConflictDoNothing();
    if (rowCount === 0) return;
    const { type, amount, lines } = content;
    const after = { type, code, amount, occurredAt, ...summarizeLines(lines) };
    await recordChange(transaction, request, {
      audit: [{ action: "entry_refused", entityId: body.id, sessionId, after }],
      events: [{ topic: "admin" }],
    });
  });
  throw error;
}

/** The refused entries that match `filter`, less those that were sent again and accepted. */
export function listRefusedEntries(database: Queryable, filter: SQL): Promise<RefusedEntry[]> {
  const acceptance = database
    .select({ id: acceptedWrites.id })
    .from(acceptedWrites)
    .where(eq(acceptedWrites.id, refusedEntries.id));
  return database
    .select()
    .from(refusedEntries)
    .where(and(filter, notExists(acceptance)))
    .orderBy(refusedEntries.createdAt);
}

export async function dismissRefusedEntry(
  database: Database,
  caller: Caller,
  entryId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const [entry] = await transaction
      .update(refusedEntries)
      .set({ dismissedAt: caller.now })
      .where(eq(refusedEntries.id, entryId))
      .returning();
    const { sessionId } = requireFound(entry, `Refused entry ${entryId}`);
    await recordChange(transaction, caller, {
      audit: [{ action: "refused_entry_dismissed", entityId: entryId, sessionId }],
      events: [{ topic: "admin" }],
    });
  });
}
