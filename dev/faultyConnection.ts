import type { SqlConnection } from "@meantime/mobile/src/db/database";

/** While set, every statement whose SQL matches `pattern` rejects with `message`. */
export type SqlFaults = { fault: { pattern: RegExp; message: string } | null };

export const DISK_FULL_FAULT = { pattern: /INSERT/, message: "database or disk is full" };

export function injectSqlFaults(connection: SqlConnection, faults: SqlFaults): SqlConnection {
  async function checkStatement(sql: string): Promise<void> {
    if (faults.fault?.pattern.test(sql)) throw new Error(faults.fault.message);
  }
  return {
    query: (sql, parameters) => checkStatement(sql).then(() => connection.query(sql, parameters)),
    run: (sql, parameters) => checkStatement(sql).then(() => connection.run(sql, parameters)),
    runScript: (sql) => checkStatement(sql).then(() => connection.runScript(sql)),
  };
}
