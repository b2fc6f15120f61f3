import { randomUUID } from "node:crypto";
import { addMilliseconds, getLaterTimestamp, type Section } from "@fournil/domain";
import { sql } from "drizzle-orm";
import type { Transaction } from "../db/connection";
import { definePreparedQuery } from "../db/prepared";
import { sections } from "../db/schema";

export type SectionState = typeof sections.$inferSelect;

const selectSectionsForUpdate = definePreparedQuery("select_sections_for_update", (database) =>
  database
    .select()
    .from(sections)
    .where(sql`${sections.id} = any(${sql.placeholder("ids")})`)
    .orderBy(sections.id)
    .for("update"),
);

/** Locks in a fixed order, so that two transactions never wait for each other. */
export function lockSections(
  transaction: Transaction,
  ids: readonly Section[],
): Promise<SectionState[]> {
  return selectSectionsForUpdate(transaction, { ids });
}

/** The time of a write under `locks`: `now`, or later so that no two writes share an instant. */
export function getWriteTime(locks: SectionState[], now: string): string {
  return locks.map((lock) => addMilliseconds(lock.lastWriteAt, 1)).reduce(getLaterTimestamp, now);
}

export function createRevision(section: Section, writeTime: string): SectionState {
  return { id: section, revision: randomUUID(), lastWriteAt: writeTime };
}
