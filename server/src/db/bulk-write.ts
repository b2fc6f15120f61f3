import { getTableColumns, getTableName, sql, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

type Row<Table extends PgTable> = Required<Table["$inferInsert"]>;

function listWritableColumns(table: PgTable): [key: string, column: PgColumn][] {
  return Object.entries(getTableColumns(table)).filter(([, column]) => !column.generatedIdentity);
}

/**
 * Inserts `rows` from one JSON parameter. Drizzle's `values()` binds each cell, which costs more
 * than the insert itself at a hundred rows and overflows the protocol's limit at some thousands.
 * Returns no statement when there are no rows.
 */
export function buildInsert<Table extends PgTable>(table: Table, rows: Row<Table>[]): SQL[] {
  if (rows.length === 0) return [];
  const columns = listWritableColumns(table);
  const names = columns.map(([, column]) => `"${column.name}"`).join(", ");
  const fields = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join(", ");
  const target = sql.raw(`"${getTableName(table)}" (${names})`);
  const source = sql`json_to_recordset(${JSON.stringify(rows)}) as source(${sql.raw(fields)})`;
  return [sql`insert into ${target} select * from ${source}`];
}

/** As `buildInsert`, but a row replaces the one that has its primary key. */
export function buildUpsert<Table extends PgTable>(table: Table, rows: Row<Table>[]): SQL[] {
  return buildInsert(table, rows).map((insert) => {
    const columns = listWritableColumns(table).map(([, column]) => column);
    const key = columns.filter((column) => column.primary).map(({ name }) => `"${name}"`);
    const updates = columns
      .filter((column) => !column.primary)
      .map(({ name }) => `"${name}" = excluded."${name}"`);
    return sql`${insert} ${sql.raw(`on conflict (${key.join(", ")}) do update set ${updates.join(", ")}`)}`;
  });
}
