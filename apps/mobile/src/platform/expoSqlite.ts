import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";

import type { SqlConnection, SqlParameters } from "../db/database";

function toBindParameters(parameters: SqlParameters = {}): SqlParameters {
  return Object.fromEntries(Object.entries(parameters).map(([name, value]) => [`$${name}`, value]));
}

/** Call once per `fileName`: on Android, a second wrapper closes the shared handle when collected. */
export async function openExpoSqlite(fileName: string): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync(fileName);
  // Queries take their values as parameters, so their number is small. Writes are not kept, because
  // a statement holds its last parameters, which for a restore are megabytes.
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function query<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]> {
    const statement = statementsBySql.get(sql) ?? (await sqlite.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    try {
      const result = await statement.executeAsync<Row>(toBindParameters(parameters));
      return await result.getAllAsync();
    } catch (error) {
      // A cursor that stayed open would lock its table. Finalising reports the same error again.
      statementsBySql.delete(sql);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    query,
    run: async (sql, parameters) => {
      await sqlite.runAsync(sql, toBindParameters(parameters));
    },
    runScript: (sql) => sqlite.execAsync(sql),
  };
}
