import { MINUTE_MS, type TimeRange } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";
import { IN_RANGE } from "./statisticsRepository";

function selectExtremeInterval(extreme: "max" | "min"): string {
  return `(
    SELECT ${extreme}(interval_ms) FROM records INDEXED BY records_by_interval
    WHERE ${IN_RANGE} AND interval_ms IS NOT NULL AND logged_at - interval_ms >= $start
  )`;
}

type IntervalAggregate = { shortestMs: number; longestMs: number; totalMs: number };

/** Over the intervals whose two records are both in the range. Null with fewer than 2 records. */
export async function aggregateIntervals(
  executor: SqlExecutor,
  topicId: string,
  { start, end }: TimeRange,
): Promise<IntervalAggregate | null> {
  const [aggregate] = await executor.query<IntervalAggregate>(
    `SELECT ${selectExtremeInterval("min")} / ${MINUTE_MS} * ${MINUTE_MS} AS shortestMs,
       ${selectExtremeInterval("max")} AS longestMs,
       (SELECT max(logged_at) FROM records WHERE ${IN_RANGE})
         - (SELECT min(logged_at) FROM records WHERE ${IN_RANGE}) AS totalMs
     WHERE EXISTS (SELECT 1 FROM records WHERE ${IN_RANGE} LIMIT 1 OFFSET 1)`,
    { topicId, start, end },
  );
  return aggregate ?? null;
}
