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

const TOPIC_ID = "request.value ->> 0";
const START = "request.value ->> 1";
const END = "request.value ->> 2";
const ELAPSED_END = `min(${END}, $now + 1)`;

// Grouping by rowid, the order in which json_each returns rows, spares SQLite a sort of the records.
const AGGREGATE_BUCKETS = `
  WITH totals AS (
    SELECT request.key AS position, ${TOPIC_ID} AS topicId, ${START} AS start, ${END} AS "end",
      ${ELAPSED_END} AS elapsedEnd, count(logged_at) AS recordCount,
      count(records.value) AS valueCount, total(records.value) AS sum
    FROM json_each($requests) AS request LEFT JOIN records
      ON topic_id = ${TOPIC_ID} AND logged_at >= ${START} AND logged_at < ${ELAPSED_END}
    GROUP BY request.rowid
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
