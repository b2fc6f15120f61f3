import { randomUUID } from "node:crypto";
import pg from "pg";

const DEFAULT_POSTGRES_URL = "postgres://postgres@127.0.0.1:5432/postgres";

/** A PostgreSQL server, and a role that may create databases on it. */
const POSTGRES_URL = process.env.POSTGRES_URL ?? DEFAULT_POSTGRES_URL;

export type ScratchDatabase = { name: string; url: string; drop: () => Promise<void> };

export async function runSql(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}).\n` +
        "Start it, or set POSTGRES_URL to a server where you may create databases, for example\n" +
        "  POSTGRES_URL=postgres://user:password@127.0.0.1:5432/postgres",
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export function getDatabaseUrl(name: string): string {
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return url.href;
}

export async function hasDatabase(name: string): Promise<boolean> {
  const { rowCount } = await runSql(POSTGRES_URL, "select from pg_database where datname = $1", [
    name,
  ]);
  return rowCount === 1;
}

export async function createDatabase(name: string, templateName = "template1"): Promise<void> {
  await runSql(
    POSTGRES_URL,
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`,
  );
}

export async function renameDatabase(name: string, newName: string): Promise<void> {
  await runSql(
    POSTGRES_URL,
    `alter database ${pg.escapeIdentifier(name)} rename to ${pg.escapeIdentifier(newName)}`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runSql(POSTGRES_URL, `drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

export async function createScratchDatabase(templateName?: string): Promise<ScratchDatabase> {
  const name = `fournil_scratch_${randomUUID().replaceAll("-", "")}`;
  await createDatabase(name, templateName);
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
