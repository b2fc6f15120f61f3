import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { PgTransactionConfig } from "drizzle-orm/pg-core";
import pg from "pg";

const CONNECTION_TIMEOUT_MS = 8_000;

type QueryBuilder = Omit<NodePgDatabase, "transaction">;

/** A pooled connection, inside a transaction. */
export type Transaction = QueryBuilder & { $client: pg.PoolClient };
export type Database = QueryBuilder & {
  $client: pg.Pool;
  transaction: <T>(
    run: (transaction: Transaction) => Promise<T>,
    config?: PgTransactionConfig,
  ) => Promise<T>;
};
export type Queryable = Database | Transaction;

export function connectDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A shop is idle for minutes at a time, and its next write should not wait for a connection.
    min: 2,
  });
  // An unhandled "error" event would end the process; the affected query rejects by itself.
  pool.on("error", () => undefined);
  pool.on("connect", (client) => client.on("error", () => undefined));

  // One Drizzle instance for each connection, which its prepared queries are bound to.
  const connections = new WeakMap<pg.PoolClient, NodePgDatabase & Transaction>();

  // Drizzle's own method never releases a pooled client whose BEGIN fails, so each restart of
  // PostgreSQL could shrink the pool until no request got a connection.
  const transaction: Database["transaction"] = async (run, config) => {
    const client = await pool.connect();
    const connection = connections.get(client) ?? drizzle(client);
    connections.set(client, connection);
    try {
      return await connection.transaction(() => run(connection), config);
    } finally {
      client.release();
    }
  };
  return Object.assign(drizzle(pool), { transaction });
}

/** Runs several queries on one snapshot of the database. */
export function readSnapshot<T>(
  database: Database,
  read: (snapshot: Transaction) => Promise<T>,
): Promise<T> {
  return database.transaction(read, { isolationLevel: "repeatable read", accessMode: "read only" });
}
