import { type Bucket, getDayStart, type TimelineRecord, type TimeRange } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";
import { aggregateBuckets } from "../repositories/bucketRepository";
import {
  getRecordKey,
  listTimelineRecords,
  type RecordKey,
  type TimelineCursor,
} from "../repositories/timelineRepository";

const TIMELINE_PAGE_SIZE = 50;
const HALF_PAGE_SIZE = TIMELINE_PAGE_SIZE / 2;

/** A cursor, a key to centre the page on, or null for the newest records. */
export type TimelinePosition = TimelineCursor | { direction: "around"; key: RecordKey } | null;

/** The records to list: those of `topicIds`, optionally within `range`. */
export type TimelineScope = { topicIds: string[]; range?: TimeRange };

/** `buckets` cover the whole day, with one for each topic of the scope that has records on it. */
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
  const topicIdsByDay = new Map<number, Set<string>>();
  for (const { loggedAt, topicId } of records) {
    const start = getDayStart(loggedAt);
    topicIdsByDay.set(start, (topicIdsByDay.get(start) ?? new Set<string>()).add(topicId));
  }
  const requests = [...topicIdsByDay].flatMap(([start, dayTopicIds], index) => {
    // The first and last days can continue on other pages, with records of any topic.
    const isBoundaryDay = index === 0 || index === topicIdsByDay.size - 1;
    const end = getDayStart(start, 1);
    return [...(isBoundaryDay ? topicIds : dayTopicIds)].map((topicId) => ({
      topicId,
      start,
      end,
    }));
  });
  const buckets = await aggregateBuckets(executor, requests, now);
  return [...topicIdsByDay.keys()].map((start) => ({
    start,
    buckets: buckets.filter((bucket) => bucket.start === start),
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

/** The cursor of the page that has `key` in its middle; null when the newest page contains it. */
async function findCursorAround(
  executor: SqlExecutor,
  scope: TimelineScope,
  key: RecordKey,
): Promise<TimelineCursor | null> {
  const newerRecords = await listTimelineRecords(executor, {
    ...scope,
    cursor: { direction: "newer", key },
    limit: HALF_PAGE_SIZE,
  });
  return newerRecords.length === HALF_PAGE_SIZE ? createCursor("notNewer", newerRecords[0]) : null;
}

export async function loadTimelinePage(
  executor: SqlExecutor,
  scope: TimelineScope,
  position: TimelinePosition,
  now: number,
): Promise<TimelinePage> {
  const cursor =
    position?.direction === "around"
      ? await findCursorAround(executor, scope, position.key)
      : position;
  const records = await listTimelineRecords(executor, {
    ...scope,
    cursor,
    limit: TIMELINE_PAGE_SIZE,
  });
  const days = await loadDays(executor, scope.topicIds, records, now);
  return { records, days, ...getAdjacentCursors(records, cursor) };
}
