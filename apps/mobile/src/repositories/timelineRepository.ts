import type { LogRecord, TimelineRecord, TimeRange } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";
import { NEWEST_FIRST, RECORD_COLUMNS } from "./recordRepository";

export type RecordKey = Pick<LogRecord, "loggedAt" | "createdAt" | "id">;

/** Selects the records that are older than, not newer than, or newer than `key`. */
export type TimelineCursor = { direction: "older" | "notNewer" | "newer"; key: RecordKey };

export type TimelineRequest = {
  topicIds: string[];
  /** Null starts at the newest record. */
  cursor: TimelineCursor | null;
  range?: TimeRange;
  limit: number;
};

const OPERATORS = { older: "<", notNewer: "<=", newer: ">" } as const;

/** The `limit` records nearest to the cursor, newest first. */
export function listTimelineRecords(
  executor: SqlExecutor,
  { topicIds, cursor, range, limit }: TimelineRequest,
): Promise<TimelineRecord[]> {
  const isAscending = cursor?.direction === "newer";
  const conditions = ["topic_id IN (SELECT value FROM json_each($topicIds))"];
  if (cursor) {
    conditions.push(
      `(logged_at, created_at, id) ${OPERATORS[cursor.direction]} ($loggedAt, $createdAt, $id)`,
    );
  }
  if (range) conditions.push("logged_at >= $start AND logged_at < $end");

  return executor.query<TimelineRecord>(
    `SELECT ${RECORD_COLUMNS}, logged_at - interval_ms AS previousLoggedAt
     FROM records WHERE rowid IN (
       SELECT rowid FROM records WHERE ${conditions.join(" AND ")}
       ORDER BY ${isAscending ? "logged_at, created_at, id" : NEWEST_FIRST} LIMIT $limit
     ) ORDER BY ${NEWEST_FIRST}`,
    {
      topicIds: JSON.stringify(topicIds),
      limit,
      ...(cursor && getRecordKey(cursor.key)),
      ...(range && { start: range.start, end: range.end }),
    },
  );
}

export function getRecordKey({ loggedAt, createdAt, id }: RecordKey): RecordKey {
  return { loggedAt, createdAt, id };
}
