import type { SqlExecutor } from "../db/database";
import { UPDATE_INTERVALS } from "../db/migrations";

export type DataCounts = { topicCount: number; recordCount: number };

export type RecordChunk = { json: string; recordCount: number; lastRowId: number };

const RECORDS_PER_CHUNK = 5000;

/** ISO 8601 in UTC, with milliseconds. strftime is several times slower than datetime. */
function formatTimestampSql(column: string): string {
  return `replace(datetime(${column} / 1000.0, 'unixepoch', 'subsec'), ' ', 'T') || 'Z'`;
}

export async function countData(executor: SqlExecutor): Promise<DataCounts> {
  const [counts] = await executor.query<DataCounts>(
    `SELECT (SELECT count(*) FROM topics) AS topicCount,
       (SELECT count(*) FROM records) AS recordCount`,
  );
  return counts ?? { topicCount: 0, recordCount: 0 };
}

/** The next records after `afterRowId` in the backup format, one per line; null at the end. */
export async function readRecordChunk(
  executor: SqlExecutor,
  afterRowId: number,
): Promise<RecordChunk | null> {
  const [chunk] = await executor.query<RecordChunk>(
    `SELECT count(*) AS recordCount, max(row_id) AS lastRowId,
       group_concat(json_object(
         'id', id, 'topicId', topic_id, 'loggedAt', ${formatTimestampSql("logged_at")},
         'value', value, 'note', note, 'createdAt', ${formatTimestampSql("created_at")},
         'updatedAt', ${formatTimestampSql("updated_at")}
       ), ',' || char(10)) AS json
     FROM (
       SELECT rowid AS row_id, * FROM records WHERE rowid > $afterRowId
       ORDER BY rowid LIMIT ${RECORDS_PER_CHUNK}
     ) HAVING count(*) > 0`,
    { afterRowId },
  );
  return chunk ?? null;
}

/**
 * Deletes all categories, topics and records, then runs `insertData`. `executor` must be a
 * transaction. Dropping `records` and indexing it afterwards is several times faster than deleting
 * and indexing row by row, and bypasses its triggers.
 */
export async function replaceAllData(
  executor: SqlExecutor,
  insertData: () => Promise<void>,
): Promise<void> {
  const schema = await executor.query<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_schema WHERE tbl_name = 'records' AND sql IS NOT NULL",
  );
  async function createSchemaObjects(isIncluded: (name: string) => boolean): Promise<void> {
    for (const { name, sql } of schema) if (isIncluded(name)) await executor.run(sql);
  }

  await executor.run("DROP TABLE records");
  await createSchemaObjects((name) => name === "records");
  await executor.run("DELETE FROM topics");
  await executor.run("DELETE FROM categories");
  await insertData();
  // UPDATE_INTERVALS reads this index, and would have to maintain records_by_interval.
  await createSchemaObjects((name) => name === "records_by_time");
  await executor.run(UPDATE_INTERVALS);
  await executor.run(
    "UPDATE topics SET record_count = (SELECT count(*) FROM records WHERE topic_id = topics.id)",
  );
  await createSchemaObjects((name) => name !== "records" && name !== "records_by_time");
}
