import { MINUTE_MS, type TimeRange } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";
import { IN_RANGE } from "./statisticsRepository";

// lag() over 100,000 records takes more than 100 ms, so both searches skip what cannot matter.

const FIRST_TIME = `(SELECT min(logged_at) FROM records WHERE ${IN_RANGE})`;
const LAST_TIME = `(SELECT max(logged_at) FROM records WHERE ${IN_RANGE})`;

/** Visits the intervals in order, and stops at one under a minute, since none shows as shorter. */
const SHORTEST_INTERVAL = `
  WITH RECURSIVE visited (gapStart, gapEnd) AS (
    SELECT NULL, ${FIRST_TIME}
    UNION ALL
    SELECT gapEnd, (
      SELECT logged_at FROM records
      WHERE topic_id = $topicId AND logged_at >= gapEnd AND logged_at < $end
      ORDER BY logged_at LIMIT 1 OFFSET 1
    )
    FROM visited WHERE gapEnd IS NOT NULL AND (gapStart IS NULL OR gapEnd - gapStart >= ${MINUTE_MS})
  )
  SELECT min(gapEnd - gapStart) / ${MINUTE_MS} * ${MINUTE_MS} FROM visited`;

const LONGEST_SO_FAR = "max(longest, gapEnd - gapStart)";

/**
 * Jumps to the last record within the longest interval so far: no interval inside that jump can be
 * longer. When there is no such record, the next interval is a new longest one.
 */
const LONGEST_INTERVAL = `
  WITH RECURSIVE visited (gapStart, gapEnd, longest) AS (
    SELECT ${FIRST_TIME}, ${FIRST_TIME}, 0
    UNION ALL
    SELECT gapEnd, coalesce(
      (SELECT max(logged_at) FROM records WHERE topic_id = $topicId
         AND logged_at > gapEnd AND logged_at <= min(gapEnd + ${LONGEST_SO_FAR}, $end - 1)),
      (SELECT min(logged_at) FROM records WHERE topic_id = $topicId
         AND logged_at > gapEnd AND logged_at < $end)
    ), ${LONGEST_SO_FAR}
    FROM visited WHERE gapEnd IS NOT NULL
  )
  SELECT max(longest) FROM visited`;

type IntervalAggregate = { shortestMs: number; longestMs: number; totalMs: number };

/** Over the intervals whose two records are both in the range. Null with fewer than 2 records. */
export async function aggregateIntervals(
  executor: SqlExecutor,
  topicId: string,
  { start, end }: TimeRange,
): Promise<IntervalAggregate | null> {
  const [aggregate] = await executor.query<IntervalAggregate>(
    `SELECT (${SHORTEST_INTERVAL}) AS shortestMs, (${LONGEST_INTERVAL}) AS longestMs,
       ${LAST_TIME} - ${FIRST_TIME} AS totalMs
     WHERE EXISTS (SELECT 1 FROM records WHERE ${IN_RANGE} LIMIT 1 OFFSET 1)`,
    { topicId, start, end },
  );
  return aggregate ?? null;
}
