import pLimit from "p-limit";

import { MIGRATIONS } from "./migrations";

/** Values for `$name` placeholders, keyed without the `$`. */
export type SqlParameters = Record<string, string | number | null>;

export type SqlExecutor = {
  /** Runs one statement that returns rows. The caller's SQL determines `Row`. */
  query<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]>;
  /** Runs one statement that returns no rows. */
  run(sql: string, parameters?: SqlParameters): Promise<void>;
};

export type SqlConnection = SqlExecutor & {
  /** Runs several statements without parameters. */
  runScript(sql: string): Promise<void>;
};

export type Database = SqlExecutor & {
  /**
   * Runs `callback` atomically while other callers wait. It must use only the executor that it
   * receives: a call on the Database itself would wait for this transaction forever.
   */
  runTransaction<Result>(callback: (executor: SqlExecutor) => Promise<Result>): Promise<Result>;
};

/** A cache of up to 32 MB holds the indexes of 100,000 records; the default is 2 MB. */
const CONNECTION_PRAGMAS =
  "PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -32000";

export class NewerDatabaseError extends Error {}

async function runInTransaction<Result>(
  connection: SqlConnection,
  callback: (executor: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.runScript("BEGIN IMMEDIATE");
  try {
    const result = await callback(connection);
    await connection.runScript("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has rolled back already and ROLLBACK fails.
    await connection.runScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>("PRAGMA user_version");
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new NewerDatabaseError(
      `user_version ${version} is above the supported version ${migrations.length}`,
    );
  }
  for (const [index, sql] of migrations.slice(version).entries()) {
    await runInTransaction(connection, () =>
      connection.runScript(`${sql}; PRAGMA user_version = ${version + index + 1}`),
    );
  }
}

/**
 * One connection behind a queue. The first call opens and migrates it; when that fails, the call
 * rejects and the next one tries again.
 */
export function createDatabase(
  openConnection: () => Promise<SqlConnection>,
  migrations: readonly string[] = MIGRATIONS,
): Database {
  const runExclusively = pLimit(1);
  let connection: SqlConnection | undefined;
  let isMigrated = false;

  function enqueueOperation<Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return runExclusively(async () => {
      connection ??= await openConnection();
      if (!isMigrated) {
        await connection.runScript(CONNECTION_PRAGMAS);
        await applyMigrations(connection, migrations);
        isMigrated = true;
      }
      return operation(connection);
    });
  }

  return {
    query: (sql, parameters) => enqueueOperation(({ query }) => query(sql, parameters)),
    run: (sql, parameters) => enqueueOperation(({ run }) => run(sql, parameters)),
    runTransaction: (callback) =>
      enqueueOperation((openedConnection) => runInTransaction(openedConnection, callback)),
  };
}
