import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";

const CONNECTION_TIMEOUT_MS = 8_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];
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

  // Drizzle's own method never releases a pooled client whose BEGIN fails, so each restart of
  // PostgreSQL could shrink the pool until no request got a connection.
  const transaction: Database["transaction"] = async (run, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client).transaction(run, config);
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
