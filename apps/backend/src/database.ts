import { fileURLToPath } from "node:url";

import { DrizzleQueryError, sql } from "drizzle-orm";
import { drizzle, type PostgresJsDatabase } from "drizzle-orm/postgres-js";
import { migrate } from "drizzle-orm/postgres-js/migrator";
import postgres from "postgres";

/** The same relative path from src/ and from the bundle in dist/. */
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../drizzle", import.meta.url));
const CONNECT_TIMEOUT_SECONDS = 5;
const QUERY_TIMEOUT_SECONDS = 10;

export class DatabaseUnavailableError extends Error {
  constructor(error: unknown) {
    // DrizzleQueryError's message contains the query parameters, which include whole backups.
    super(String(error instanceof DrizzleQueryError ? error.cause : error));
  }
}

export type Database = {
  /** Runs `query` on the migrated database. Any failure is a `DatabaseUnavailableError`. */
  runQuery<Result>(query: (orm: PostgresJsDatabase) => Promise<Result>): Promise<Result>;
  checkConnection(): Promise<void>;
  close(): Promise<void>;
};

/** Migrates before the first query, and retries before each later one until that has succeeded. */
export function openDatabase(databaseUrl: string): Database {
  const pool = postgres(databaseUrl, {
    connect_timeout: CONNECT_TIMEOUT_SECONDS,
    query_timeout: QUERY_TIMEOUT_SECONDS,
  });
  const orm = drizzle(pool);
  let migration: Promise<void> | undefined;

  const runQuery: Database["runQuery"] = async (query) => {
    try {
      migration ??= migrateDatabase(databaseUrl).catch((error: unknown) => {
        migration = undefined;
        throw error;
      });
      await migration;
      return await query(orm);
    } catch (error) {
      throw new DatabaseUnavailableError(error);
    }
  };

  return {
    runQuery,
    async checkConnection() {
      await runQuery(() => orm.execute(sql`select 1`));
    },
    close: () => pool.end({ timeout: QUERY_TIMEOUT_SECONDS }),
  };
}

/** The advisory lock serialises instances that start together; disconnecting releases it. */
async function migrateDatabase(databaseUrl: string): Promise<void> {
  const connection = postgres(databaseUrl, {
    max: 1,
    connect_timeout: CONNECT_TIMEOUT_SECONDS,
    // Otherwise postgres.js prints the "already exists" notices among the JSON log lines.
    connection: { client_min_messages: "warning" },
  });
  try {
    await connection`select pg_advisory_lock(hashtext('meantime migrations'))`;
    await migrate(drizzle(connection), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await connection.end();
  }
}
