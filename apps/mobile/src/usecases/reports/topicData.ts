import {
  getBucketTotal,
  hasValueField,
  type TimelineRecord,
  type TimeRange,
  type Topic,
} from "@meantime/domain";

import type { SqlExecutor } from "../../db/database";
import { yieldToEventLoop } from "../../platform/eventLoop";
import { listTimelineRecords } from "../../repositories/timelineRepository";
import type { ProgressListener } from "../progress";
import { loadOverallStatistics, type OverallStatistics } from "../statistics/overallStatistics";
import { loadRangeSeries, type Series } from "../statistics/series";

const RECORDS_PER_QUERY = 2500;

/** One topic's records and figures, for a range or for its whole history. */
export type TopicData = {
  topic: Topic;
  /** Oldest first, scheduled records included. */
  records: TimelineRecord[];
  series: Series;
  statistics: OverallStatistics;
};

type TopicDataRequest = {
  topics: Topic[];
  /** A range is split into days. Without one, the whole history is split into months. */
  range?: TimeRange;
  /** The number of records that will be read, for `onProgress`. */
  recordCount: number;
  now: number;
  onProgress: ProgressListener;
};

async function loadRecords(
  executor: SqlExecutor,
  topicId: string,
  range: TimeRange | undefined,
  onChunkRead: (chunkLength: number) => void,
): Promise<TimelineRecord[]> {
  const records: TimelineRecord[] = [];
  let chunk: TimelineRecord[];
  do {
    const key = records.at(-1);
    chunk = await listTimelineRecords(executor, {
      topicIds: [topicId],
      cursor: key ? { direction: "older", key } : null,
      // The cursor replaces the range's end: SQLite would otherwise scan from there for each chunk.
      range: range && { start: range.start, end: key ? key.loggedAt + 1 : range.end },
      limit: RECORDS_PER_QUERY,
    });
    records.push(...chunk);
    onChunkRead(chunk.length);
    await yieldToEventLoop();
  } while (chunk.length === RECORDS_PER_QUERY);
  return records.reverse();
}

function getRecordedRange(records: TimelineRecord[]): TimeRange {
  return { start: records[0]?.loggedAt ?? 0, end: (records.at(-1)?.loggedAt ?? 0) + 1 };
}

export async function loadTopicData(
  executor: SqlExecutor,
  { topics, range, recordCount, now, onProgress }: TopicDataRequest,
): Promise<TopicData[]> {
  let readCount = 0;
  function reportChunk(chunkLength: number): void {
    readCount += chunkLength;
    onProgress(readCount < recordCount ? readCount / recordCount : 1);
  }

  const topicData: TopicData[] = [];
  for (const topic of topics) {
    const records = await loadRecords(executor, topic.id, range, reportChunk);
    const series = range
      ? await loadRangeSeries(executor, topic, range, "day", now)
      : await loadRangeSeries(executor, topic, getRecordedRange(records), "month", now);
    const statistics = await loadOverallStatistics(executor, topic.id, now, range);
    topicData.push({ topic, records, series, statistics });
  }
  return topicData;
}

/**
 * The sum or, for a cumulative topic, the change from its last value before the range; from its
 * first value when it has no earlier one. Null without values.
 */
export function getSumOrChange({ topic, series }: TopicData): number | null {
  const total = getBucketTotal(topic, series.total);
  return total ?? (hasValueField(topic) ? series.changeSinceFirst : null);
}

/** The time of the newest record that is not scheduled. */
export function getLastLoggedTime({ records, statistics }: TopicData): number | null {
  return records[statistics.recordCount - 1]?.loggedAt ?? null;
}
