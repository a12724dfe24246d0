import { MINUTE_MS, type TimeRange } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";

export type DatedValue = { value: number; loggedAt: number };

/** Every time zone's offset is a multiple of this, so no slot spans two local hours. */
const TIME_SLOT_MS = 15 * MINUTE_MS;

export const IN_RANGE = "topic_id = $topicId AND logged_at >= $start AND logged_at < $end";

/** Includes scheduled records. Null without records. */
export async function getFirstLoggedTime(
  executor: SqlExecutor,
  topicId: string,
): Promise<number | null> {
  const [row] = await executor.query<{ loggedAt: number | null }>(
    "SELECT min(logged_at) AS loggedAt FROM records WHERE topic_id = $topicId",
    { topicId },
  );
  return row?.loggedAt ?? null;
}

/** The value of the oldest record that has one. */
export async function getFirstValue(
  executor: SqlExecutor,
  topicId: string,
): Promise<number | null> {
  const [row] = await executor.query<{ value: number }>(
    `SELECT value FROM records INDEXED BY records_by_time
     WHERE topic_id = $topicId AND value IS NOT NULL ORDER BY logged_at, created_at, id LIMIT 1`,
    { topicId },
  );
  return row?.value ?? null;
}

export async function countRecordsInRange(
  executor: SqlExecutor,
  topicId: string,
  { start, end }: TimeRange,
): Promise<number> {
  const [row] = await executor.query<{ recordCount: number }>(
    `SELECT count(*) AS recordCount FROM records WHERE ${IN_RANGE}`,
    { topicId, start, end },
  );
  return row?.recordCount ?? 0;
}

/** The highest or lowest value in the range, at its latest occurrence. Null without values. */
export async function findExtremeValue(
  executor: SqlExecutor,
  topicId: string,
  { start, end }: TimeRange,
  extreme: "max" | "min",
): Promise<DatedValue | null> {
  const [row] = await executor.query<DatedValue>(
    `SELECT value, logged_at AS loggedAt FROM records INDEXED BY records_by_value
     WHERE ${IN_RANGE} AND value = (
       SELECT ${extreme}(value) FROM records INDEXED BY records_by_value
       WHERE ${IN_RANGE} AND value IS NOT NULL
     ) ORDER BY logged_at DESC LIMIT 1`,
    { topicId, start, end },
  );
  return row ?? null;
}

/** The ascending indexes of those `ranges` that contain a record. */
export async function listLoggedRangeIndexes(
  executor: SqlExecutor,
  topicId: string,
  ranges: TimeRange[],
): Promise<number[]> {
  // One flat JSON array each way is quicker than nested arrays or thousands of rows.
  const [row] = await executor.query<{ nextTimes: string }>(
    `SELECT json_group_array((
       SELECT logged_at FROM records WHERE topic_id = $topicId AND logged_at >= start.value
       ORDER BY logged_at LIMIT 1
     ) ORDER BY key) AS nextTimes FROM json_each($starts) AS start`,
    { topicId, starts: JSON.stringify(ranges.map((range) => range.start)) },
  );
  const nextTimes: (number | null)[] = JSON.parse(row?.nextTimes ?? "[]");
  const indexes: number[] = [];
  ranges.forEach(({ end }, index) => {
    if ((nextTimes[index] ?? end) < end) indexes.push(index);
  });
  return indexes;
}

/** The record count of each quarter of an hour that has records; `loggedAt` is a time within it. */
export function countRecordsByTimeSlot(
  executor: SqlExecutor,
  topicId: string,
  { start, end }: TimeRange,
): Promise<{ loggedAt: number; recordCount: number }[]> {
  return executor.query(
    `SELECT min(logged_at) AS loggedAt, count(*) AS recordCount FROM records
     WHERE ${IN_RANGE} GROUP BY logged_at / ${TIME_SLOT_MS}`,
    { topicId, start, end },
  );
}
