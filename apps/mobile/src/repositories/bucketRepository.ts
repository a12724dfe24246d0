import type { Bucket, TimeRange } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";
import { NEWEST_FIRST } from "./recordRepository";

export type BucketRequest = TimeRange & { topicId: string };

function selectLastValueBefore(timeExpression: string): string {
  return `CASE WHEN valueCount > 0 THEN (
    SELECT value FROM records INDEXED BY records_by_time
    WHERE topic_id = topicId AND logged_at < ${timeExpression} AND value IS NOT NULL
    ORDER BY ${NEWEST_FIRST} LIMIT 1
  ) END`;
}

const AGGREGATE_BUCKETS = `
  WITH request AS (
    SELECT key AS position, value ->> 0 AS topicId, value ->> 1 AS start, value ->> 2 AS "end",
      min(value ->> 2, $now + 1) AS elapsedEnd
    FROM json_each($requests)
  ),
  totals AS (
    SELECT request.*, count(logged_at) AS recordCount, count(value) AS valueCount,
      total(value) AS sum
    FROM request LEFT JOIN records
      ON topic_id = topicId AND logged_at >= start AND logged_at < elapsedEnd
    GROUP BY position
  )
  SELECT start, "end", recordCount, valueCount, sum,
    (SELECT count(*) FROM records
     WHERE topic_id = topicId AND logged_at >= max(start, elapsedEnd) AND logged_at < "end"
    ) AS scheduledCount,
    ${selectLastValueBefore("elapsedEnd")} AS lastValue,
    ${selectLastValueBefore("start")} AS previousValue
  FROM totals ORDER BY position`;

/** One bucket per request, in the same order. Every total and chart derives from this query. */
export function aggregateBuckets(
  executor: SqlExecutor,
  requests: BucketRequest[],
  now: number,
): Promise<Bucket[]> {
  return executor.query<Bucket>(AGGREGATE_BUCKETS, {
    requests: JSON.stringify(requests.map(({ topicId, start, end }) => [topicId, start, end])),
    now,
  });
}

export function aggregateTopicBuckets(
  executor: SqlExecutor,
  topicId: string,
  ranges: TimeRange[],
  now: number,
): Promise<Bucket[]> {
  return aggregateBuckets(
    executor,
    ranges.map(({ start, end }) => ({ topicId, start, end })),
    now,
  );
}
