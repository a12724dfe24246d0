import type { SqlExecutor } from "../db/database";
import type { AppServices } from "../platform/appServices";

/** Calls `load` with the current time. Logs a failure, since the error state does not show its cause. */
export async function runQuery<Data>(
  { database, clock, logError }: AppServices,
  load: (executor: SqlExecutor, now: number) => Promise<Data>,
): Promise<Data> {
  try {
    return await load(database, clock.getTime());
  } catch (error) {
    logError("Query failed", error);
    throw error;
  }
}
