import { getTableColumns, getTableName } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Queryable } from "./connection";
import { executePrepared } from "./prepared";

type Row<Table extends PgTable> = Required<Table["$inferInsert"]>;

export type BulkWrite = { table: PgTable; rows: object[]; replacesExisting: boolean };

export function buildInsert<Table extends PgTable>(table: Table, rows: Row<Table>[]): BulkWrite {
  return { table, rows, replacesExisting: false };
}

/** A row replaces the one that has its primary key. */
export function buildUpsert<Table extends PgTable>(table: Table, rows: Row<Table>[]): BulkWrite {
  return { table, rows, replacesExisting: true };
}

function renderConflictClause(columns: PgColumn[]): string {
  const key = columns.filter((column) => column.primary).map(({ name }) => `"${name}"`);
  const updates = columns
    .filter((column) => !column.primary)
    .map(({ name }) => `"${name}" = excluded."${name}"`);
  return `on conflict (${key.join()}) do update set ${updates.join()}`;
}

/**
 * Reads the rows from one JSON parameter. Drizzle's `values()` binds each cell, which costs more
 * than the insert itself at a hundred rows and overflows the protocol's limit at some thousands.
 */
function renderWrite({ table, replacesExisting }: BulkWrite, parameterNumber: number): string {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([, column]) => !column.generatedIdentity,
  );
  const names = columns.map(([, column]) => `"${column.name}"`);
  const fields = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  return `insert into "${getTableName(table)}" (${names.join()})
    select * from json_to_recordset($${parameterNumber}) as source(${fields.join()})
    ${replacesExisting ? renderConflictClause(columns.map(([, column]) => column)) : ""}`;
}

/** Runs `allWrites` and then `finalQuery` as one statement, which saves a round trip for each. */
export async function executeBulkWrites(
  database: Queryable,
  allWrites: BulkWrite[],
  finalQuery: { text: string; values: unknown[] } = { text: "select", values: [] },
): Promise<void> {
  const writes = allWrites.filter((write) => write.rows.length > 0);
  if (writes.length === 0) return;
  const firstNumber = finalQuery.values.length + 1;
  const clauses = writes.map(
    (write, index) => `write_${index} as (${renderWrite(write, firstNumber + index)})`,
  );
  const values = [...finalQuery.values, ...writes.map((write) => JSON.stringify(write.rows))];
  await executePrepared(database, `with ${clauses.join()} ${finalQuery.text}`, values);
}
