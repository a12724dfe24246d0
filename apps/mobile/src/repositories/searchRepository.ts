import type { LogRecord, SearchQuery } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";
import { NEWEST_FIRST, RECORD_COLUMNS } from "./recordRepository";

// Each branch stops at the limit on its own index. Unlike LIKE, instr has no wildcards.
const SEARCH_RECORDS = `
  SELECT ${RECORD_COLUMNS} FROM records WHERE rowid IN (
    SELECT * FROM (
      SELECT rowid FROM records
      WHERE search_text IS NOT NULL AND instr(search_text, $foldedText) > 0
      ORDER BY logged_at DESC LIMIT $limit
    )
    UNION ALL
    SELECT * FROM (
      SELECT rowid FROM records
      WHERE topic_id IN (SELECT id FROM topics) AND value = $value
      ORDER BY logged_at DESC LIMIT $limit
    )
  ) ORDER BY ${NEWEST_FIRST} LIMIT $limit`;

/** The `limit` newest records whose note or value matches `query`. */
export function searchRecords(
  executor: SqlExecutor,
  query: SearchQuery,
  limit: number,
): Promise<LogRecord[]> {
  return executor.query<LogRecord>(SEARCH_RECORDS, { ...query, limit });
}
