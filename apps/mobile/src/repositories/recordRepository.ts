import { foldSearchText, type LogRecord, type TimeRange } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";

/** Selects a LogRecord from the `records` table. */
export const RECORD_COLUMNS = `records.id, records.topic_id AS topicId,
  records.logged_at AS loggedAt, records.value, records.note, records.created_at AS createdAt,
  records.updated_at AS updatedAt`;

export const NEWEST_FIRST = "logged_at DESC, created_at DESC, id DESC";

const RECENT_VALUE_SAMPLE_SIZE = 100;

export async function findRecord(executor: SqlExecutor, id: string): Promise<LogRecord | null> {
  const [record] = await executor.query<LogRecord>(
    `SELECT ${RECORD_COLUMNS} FROM records WHERE id = $id`,
    { id },
  );
  return record ?? null;
}

/** Inserts `records` in one statement. For a large import, pass a few thousand per call. */
export function insertRecords(executor: SqlExecutor, records: LogRecord[]): Promise<void> {
  const rows = records.map((record) => [
    record.id,
    record.topicId,
    record.loggedAt,
    record.value,
    record.note,
    record.note === null ? null : foldSearchText(record.note),
    record.createdAt,
    record.updatedAt,
  ]);
  return executor.run(
    `INSERT INTO records (id, topic_id, logged_at, value, note, search_text, created_at, updated_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7
     FROM json_each($rows)`,
    { rows: JSON.stringify(rows) },
  );
}

export function deleteRecordRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.run("DELETE FROM records WHERE id = $id", { id });
}

/** Includes scheduled records. */
export async function countTopicRecords(executor: SqlExecutor, topicId: string): Promise<number> {
  const [row] = await executor.query<{ recordCount: number }>(
    "SELECT record_count AS recordCount FROM topics WHERE id = $topicId",
    { topicId },
  );
  return row?.recordCount ?? 0;
}

/** The newest record at or before `time` of each of `topicIds` that has one. */
export function listLastRecords(
  executor: SqlExecutor,
  topicIds: string[],
  time: number,
): Promise<LogRecord[]> {
  return executor.query<LogRecord>(
    `SELECT ${RECORD_COLUMNS} FROM json_each($topicIds) AS topic
     JOIN records ON records.rowid = (
       SELECT rowid FROM records WHERE topic_id = topic.value AND logged_at <= $time
       ORDER BY ${NEWEST_FIRST} LIMIT 1
     )`,
    { topicIds: JSON.stringify(topicIds), time },
  );
}

/** The greatest `loggedAt` by topic id, scheduled records included; null without records. */
export async function getLatestLoggedTimes(
  executor: SqlExecutor,
  topicIds: string[],
): Promise<Map<string, number | null>> {
  const rows = await executor.query<{ topicId: string; loggedAt: number | null }>(
    `SELECT topic.value AS topicId,
       (SELECT max(logged_at) FROM records WHERE topic_id = topic.value) AS loggedAt
     FROM json_each($topicIds) AS topic`,
    { topicIds: JSON.stringify(topicIds) },
  );
  return new Map(rows.map((row) => [row.topicId, row.loggedAt]));
}

/** The `limit` most recently used distinct values of a topic, in ascending order. */
export async function listRecentValues(
  executor: SqlExecutor,
  topicId: string,
  limit: number,
): Promise<number[]> {
  const rows = await executor.query<{ value: number }>(
    `SELECT value FROM (
       SELECT value, logged_at FROM records WHERE topic_id = $topicId
       ORDER BY ${NEWEST_FIRST} LIMIT ${RECENT_VALUE_SAMPLE_SIZE}
     ) WHERE value IS NOT NULL GROUP BY value ORDER BY max(logged_at) DESC LIMIT $limit`,
    { topicId, limit },
  );
  return rows.map((row) => row.value).sort((left, right) => left - right);
}

export async function hasRecordInRange(executor: SqlExecutor, range: TimeRange): Promise<boolean> {
  const rows = await executor.query(
    `SELECT 1 FROM records
     WHERE topic_id IN (SELECT id FROM topics) AND logged_at >= $start AND logged_at < $end LIMIT 1`,
    range,
  );
  return rows.length > 0;
}
