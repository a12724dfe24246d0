import type { SqlExecutor } from "../db/database";

/** The JSON value stored under `key`, or undefined. The caller validates it. */
export async function readSetting(executor: SqlExecutor, key: string): Promise<unknown> {
  const [row] = await executor.query<{ value: string }>(
    "SELECT value FROM settings WHERE key = $key",
    { key },
  );
  return row && JSON.parse(row.value);
}

export function writeSetting(executor: SqlExecutor, key: string, value: unknown): Promise<void> {
  return executor.run("INSERT OR REPLACE INTO settings (key, value) VALUES ($key, $value)", {
    key,
    value: JSON.stringify(value),
  });
}
