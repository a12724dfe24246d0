import {
  getDayStart,
  getLoggedDayFigures,
  type IntervalFigures,
  type LoggedDayFigures,
  splitRange,
  type TimeRange,
} from "@meantime/domain";

import type { SqlExecutor } from "../../db/database";
import { aggregateIntervals } from "../../repositories/intervalRepository";
import { countTopicRecords } from "../../repositories/recordRepository";
import {
  countRecordsInRange,
  type DatedValue,
  findExtremeValue,
  getFirstLoggedTime,
  listLoggedRangeIndexes,
} from "../../repositories/statisticsRepository";

const ALL_TIME: TimeRange = { start: Number.MIN_SAFE_INTEGER, end: Number.MAX_SAFE_INTEGER };

/** Scheduled records are left out of everything except `intervals`. */
export type OverallStatistics = LoggedDayFigures & {
  recordCount: number;
  highest: DatedValue | null;
  lowest: DatedValue | null;
  intervals: IntervalFigures | null;
};

/** Counting a range reads its records, whereas the count of a whole topic is stored. */
function countRecords(executor: SqlExecutor, topicId: string, range: TimeRange): Promise<number> {
  return range === ALL_TIME
    ? countTopicRecords(executor, topicId)
    : countRecordsInRange(executor, topicId, range);
}

/** Between the records in `range`, scheduled ones included. Null with fewer than 2 records. */
export async function loadIntervalFigures(
  executor: SqlExecutor,
  topicId: string,
  range = ALL_TIME,
): Promise<IntervalFigures | null> {
  const aggregate = await aggregateIntervals(executor, topicId, range);
  if (!aggregate) return null;
  const { shortestMs, longestMs, totalMs } = aggregate;
  const intervalCount = (await countRecords(executor, topicId, range)) - 1;
  return { shortestMs, averageMs: totalMs / intervalCount, longestMs };
}

async function loadLoggedDayFigures(
  executor: SqlExecutor,
  topicId: string,
  { start, end }: TimeRange,
): Promise<LoggedDayFigures> {
  const firstLoggedAt = await getFirstLoggedTime(executor, topicId);
  if (firstLoggedAt === null || firstLoggedAt >= end) return getLoggedDayFigures([], 0);
  const days = splitRange({ start: Math.max(start, getDayStart(firstLoggedAt)), end }, "day");
  return getLoggedDayFigures(await listLoggedRangeIndexes(executor, topicId, days), days.length);
}

/**
 * The figures of a topic's whole history, or of `range`. The logging rate counts the days of
 * `range` that lie between the topic's first record and today.
 */
export async function loadOverallStatistics(
  executor: SqlExecutor,
  topicId: string,
  now: number,
  range = ALL_TIME,
): Promise<OverallStatistics> {
  const elapsedRange = { start: range.start, end: Math.min(range.end, now + 1) };
  const scheduledRange = { start: Math.max(range.start, now + 1), end: range.end };
  const scheduledCount = await countRecords(executor, topicId, scheduledRange);
  return {
    ...(await loadLoggedDayFigures(executor, topicId, elapsedRange)),
    recordCount: (await countRecords(executor, topicId, range)) - scheduledCount,
    highest: await findExtremeValue(executor, topicId, elapsedRange, "max"),
    lowest: await findExtremeValue(executor, topicId, elapsedRange, "min"),
    intervals: await loadIntervalFigures(executor, topicId, range),
  };
}
