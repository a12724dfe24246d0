import { randomBytes } from "node:crypto";

import postgres from "postgres";

/** Without a role in the URL, postgres.js uses PGUSER or the operating system's user name. */
export const LOCAL_POSTGRES_URL = "postgres://127.0.0.1:5432";

export type ThrowawayDatabase = { databaseUrl: string; dropDatabase(): Promise<void> };

/** Creates an empty database on the server of TEST_DATABASE_URL, by default the local one. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const adminUrl = process.env.TEST_DATABASE_URL || `${LOCAL_POSTGRES_URL}/postgres`;
  const databaseName = `meantime_test_${randomBytes(8).toString("hex")}`;
  await runSql(adminUrl, (sql) => sql`create database ${sql(databaseName)}`);
  return {
    databaseUrl: replaceDatabaseName(adminUrl, databaseName),
    async dropDatabase() {
      await runSql(adminUrl, (sql) => sql`drop database ${sql(databaseName)} with (force)`);
    },
  };
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await runSql(replaceDatabaseName(databaseUrl, "postgres"), async (sql) => {
    const rows = await sql`select 1 from pg_database where datname = ${databaseName}`;
    if (rows.length === 0) await sql`create database ${sql(databaseName)}`;
  });
}

/** Runs `query` on a connection of its own. */
export async function runSql<Result>(
  databaseUrl: string,
  query: (sql: postgres.Sql) => Promise<Result>,
): Promise<Result> {
  const sql = postgres(databaseUrl, { max: 1, connect_timeout: 5 });
  try {
    return await query(sql);
  } finally {
    await sql.end();
  }
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}
