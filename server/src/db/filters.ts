import type { TimeRange } from "@fournil/domain";
import { sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

type Page<Item extends { id: unknown }> = { items: Item[]; nextCursor: Item["id"] | null };

/** Selects the rows that follow the row `cursor` in descending order of time, then id. */
export function isAfterCursor(
  time: PgColumn,
  id: PgColumn,
  cursor: string | number | undefined,
): SQL | undefined {
  if (cursor === undefined) return undefined;
  return sql`(${time}, ${id}) < (select ${time}, ${id} from ${id.table} where ${id} = ${cursor})`;
}

/** `rows` must have been fetched with `limit + 1`; the extra row shows that another page exists. */
export function buildPage<Item extends { id: unknown }>(rows: Item[], limit: number): Page<Item> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

export function isWithin(time: PgColumn, { start, end }: TimeRange): SQL {
  return sql`(${time} >= ${start} and ${time} < ${end})`;
}
