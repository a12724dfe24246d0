import type { LogRecord, Topic } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";
import { findRecord, listLastRecords, listRecentValues } from "../repositories/recordRepository";
import { findTopic } from "../repositories/topicRepository";

const RECENT_VALUE_COUNT = 4;

export type RecordEditorData = {
  topic: Topic;
  /** Null when adding, or when `recordId` is not a record of the topic. */
  record: LogRecord | null;
  lastRecord: LogRecord | null;
  recentValues: number[];
};

/** Null when the topic does not exist. */
export async function loadRecordEditorData(
  executor: SqlExecutor,
  topicId: string,
  recordId: string | undefined,
  now: number,
): Promise<RecordEditorData | null> {
  const topic = await findTopic(executor, topicId);
  if (!topic) return null;
  const record = recordId ? await findRecord(executor, recordId) : null;
  const [lastRecord = null] = await listLastRecords(executor, [topicId], now);
  // A new reading starts from the last one; older ones are not used again.
  const recentValueCount = topic.cumulative ? 1 : RECENT_VALUE_COUNT;
  return {
    topic,
    record: record?.topicId === topicId ? record : null,
    lastRecord,
    recentValues: await listRecentValues(executor, topicId, recentValueCount),
  };
}
