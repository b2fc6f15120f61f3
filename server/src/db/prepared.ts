import type { Queryable } from "./connection";

type Placeholders = Record<string, unknown>;
type PreparedQuery<Result> = { execute: (placeholders?: Placeholders) => Promise<Result> };

export type QueryRunner<Result> = (
  database: Queryable,
  placeholders?: Placeholders,
) => Promise<Result>;

const statementNamesByText = new Map<string, string>();

/**
 * Defines a query that is built and planned once for each connection. For the small queries of a
 * write, building and planning cost several times more than running.
 */
export function definePreparedQuery<Result>(
  name: string,
  buildQuery: (database: Queryable) => { prepare: (name: string) => PreparedQuery<Result> },
): QueryRunner<Result> {
  const queries = new WeakMap<Queryable, PreparedQuery<Result>>();
  return (database, placeholders) => {
    const query = queries.get(database) ?? buildQuery(database).prepare(name);
    queries.set(database, query);
    return query.execute(placeholders);
  };
}

/** The same for SQL text, which must come from a bounded set and so hold no value. */
export async function executePrepared<Row>(
  database: Queryable,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  const name = statementNamesByText.get(text) ?? `statement_${statementNamesByText.size}`;
  statementNamesByText.set(text, name);
  const { rows } = await database.$client.query({ name, text, values });
  return rows as Row[];
}
