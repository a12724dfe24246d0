import Sqlite from "better-sqlite3";

const connections = new Map();

/** The native module binds only keys that include the placeholder's `$`; better-sqlite3 omits it. */
function toNamedParameters(bindParams) {
  return Object.fromEntries(
    Object.entries(bindParams)
      .filter(([key]) => key.startsWith("$"))
      .map(([key, value]) => [key.slice(1), value]),
  );
}

/** In memory. As on a phone, wrappers with the same `databasePath` share one connection. */
class NativeDatabase {
  constructor(databasePath) {
    if (!connections.has(databasePath)) connections.set(databasePath, new Sqlite(":memory:"));
    this.connection = connections.get(databasePath);
  }

  async initAsync() {}

  async execAsync(sql) {
    this.connection.exec(sql);
  }

  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.connection.prepare(sql);
  }
}

class NativeStatement {
  /** Returns the first row; `getAllAsync` returns the others. */
  async runAsync(_database, bindParams) {
    const parameters = toNamedParameters(bindParams);
    if (!this.statement.reader) {
      const { lastInsertRowid, changes } = this.statement.run(parameters);
      return { lastInsertRowId: lastInsertRowid, changes, firstRowValues: [] };
    }
    const [firstRowValues = [], ...remainingRows] = this.statement.raw().all(parameters);
    this.remainingRows = remainingRows;
    return { lastInsertRowId: 0, changes: 0, firstRowValues };
  }

  async getAllAsync() {
    return this.remainingRows;
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name);
  }

  async finalizeAsync() {}
}

/** The part of expo-sqlite's native module that the app calls, backed by better-sqlite3. */
export const expoSqliteModule = {
  defaultDatabaseDirectory: "/databases",
  ensureDatabasePathExistsAsync: async () => {},
  NativeDatabase,
  NativeStatement,
};
