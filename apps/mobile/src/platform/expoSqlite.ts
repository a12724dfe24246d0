import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection, SqlParameters } from "../db/database";

function toBindParameters(parameters: SqlParameters = {}): SqlParameters {
  return Object.fromEntries(Object.entries(parameters).map(([name, value]) => [`$${name}`, value]));
}

/** Call once per `fileName`: on Android, a second wrapper closes the shared handle when collected. */
export async function openExpoSqlite(fileName: string): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync(fileName);
  return {
    query: (sql, parameters) => sqlite.getAllAsync(sql, toBindParameters(parameters)),
    run: async (sql, parameters) => {
      await sqlite.runAsync(sql, toBindParameters(parameters));
    },
    runScript: (sql) => sqlite.execAsync(sql),
  };
}
