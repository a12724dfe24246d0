import { type Bucket, getDayStart, type TimelineRecord, type TimeRange } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";
import { aggregateBuckets } from "../repositories/bucketRepository";
import {
  getRecordKey,
  listTimelineRecords,
  type RecordKey,
  type TimelineCursor,
} from "../repositories/timelineRepository";

export const TIMELINE_PAGE_SIZE = 50;

/** The records to list: those of `topicIds`, optionally within `range`. */
export type TimelineScope = { topicIds: string[]; range?: TimeRange };

/** `buckets` has one entry per topic of the scope, and covers the whole day. */
export type TimelineDay = { start: number; buckets: Bucket[] };

export type TimelinePage = {
  /** Newest first. */
  records: TimelineRecord[];
  days: TimelineDay[];
  /** Null when no older page exists. */
  olderCursor: TimelineCursor | null;
  /** Null when the page is known to start at the newest record. */
  newerCursor: TimelineCursor | null;
};

async function loadDays(
  executor: SqlExecutor,
  topicIds: string[],
  records: TimelineRecord[],
  now: number,
): Promise<TimelineDay[]> {
  const dayStarts = [...new Set(records.map((record) => getDayStart(record.loggedAt)))];
  const requests = dayStarts.flatMap((start) => {
    const end = getDayStart(start, 1);
    return topicIds.map((topicId) => ({ topicId, start, end }));
  });
  const buckets = await aggregateBuckets(executor, requests, now);
  return dayStarts.map((start, index) => ({
    start,
    buckets: buckets.slice(index * topicIds.length, (index + 1) * topicIds.length),
  }));
}

function createCursor(
  direction: TimelineCursor["direction"],
  key: RecordKey | undefined,
): TimelineCursor | null {
  return key ? { direction, key: getRecordKey(key) } : null;
}

function getAdjacentCursors(
  records: TimelineRecord[],
  cursor: TimelineCursor | null,
): Pick<TimelinePage, "olderCursor" | "newerCursor"> {
  const isFull = records.length === TIMELINE_PAGE_SIZE;
  const newer = createCursor("newer", records[0] ?? cursor?.key);
  if (cursor?.direction === "newer") {
    return {
      olderCursor: createCursor("notNewer", cursor.key),
      newerCursor: isFull ? newer : null,
    };
  }
  return {
    olderCursor: isFull ? createCursor("older", records.at(-1)) : null,
    newerCursor: cursor && newer,
  };
}

export async function loadTimelinePage(
  executor: SqlExecutor,
  scope: TimelineScope,
  cursor: TimelineCursor | null,
  now: number,
): Promise<TimelinePage> {
  const records = await listTimelineRecords(executor, {
    ...scope,
    cursor,
    limit: TIMELINE_PAGE_SIZE,
  });
  const days = await loadDays(executor, scope.topicIds, records, now);
  return { records, days, ...getAdjacentCursors(records, cursor) };
}
