import type { SqlConnection } from "@meantime/mobile/src/db/database";
import Sqlite from "better-sqlite3";

/** Opens `filePath` with better-sqlite3, configured as expo-sqlite is on a phone. */
export function openNodeSqlite(filePath = ":memory:"): SqlConnection {
  const sqlite = new Sqlite(filePath);
  sqlite.pragma("foreign_keys = OFF");

  async function callSqlite<Result>(operation: () => Result): Promise<Result> {
    try {
      return operation();
    } catch (cause) {
      // Under Jest, the addon's errors belong to another realm and are not `instanceof Error`.
      throw new Error(String(cause), { cause });
    }
  }

  return {
    query: <Row>(sql: string, parameters = {}) =>
      callSqlite(() => sqlite.prepare<[object], Row>(sql).all(parameters)),
    run: (sql, parameters = {}) =>
      callSqlite(() => {
        sqlite.prepare(sql).run(parameters);
      }),
    runScript: (sql) =>
      callSqlite(() => {
        sqlite.exec(sql);
      }),
  };
}
