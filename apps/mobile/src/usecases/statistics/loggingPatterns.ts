import {
  type Bucket,
  getDayStart,
  getPeriodRange,
  splitRange,
  type WeekStart,
} from "@meantime/domain";

import type { SqlExecutor } from "../../db/database";
import { aggregateTopicBuckets } from "../../repositories/bucketRepository";
import { countRecordsByTimeSlot } from "../../repositories/statisticsRepository";

export const TIME_OF_DAY_DAY_COUNT = 90;
const HEAT_MAP_WEEK_COUNT = 18;

export type LoggingPatterns = {
  /** Records per local hour, 0 to 23, over the last 90 days including today. */
  hourCounts: number[];
  /** Each day of the last 18 weeks up to today. The first is a first weekday. */
  days: Bucket[];
};

async function loadHourCounts(
  executor: SqlExecutor,
  topicId: string,
  now: number,
): Promise<number[]> {
  const range = { start: getDayStart(now, 1 - TIME_OF_DAY_DAY_COUNT), end: now + 1 };
  const hourCounts = new Array<number>(24).fill(0);
  for (const { loggedAt, recordCount } of await countRecordsByTimeSlot(executor, topicId, range)) {
    const hour = new Date(loggedAt).getHours();
    hourCounts[hour] = (hourCounts[hour] ?? 0) + recordCount;
  }
  return hourCounts;
}

export async function loadLoggingPatterns(
  executor: SqlExecutor,
  topicId: string,
  weekStart: WeekStart,
  now: number,
): Promise<LoggingPatterns> {
  const { start } = getPeriodRange("week", now, weekStart, 1 - HEAT_MAP_WEEK_COUNT);
  const dayRanges = splitRange({ start, end: getDayStart(now, 1) }, "day");
  return {
    hourCounts: await loadHourCounts(executor, topicId, now),
    days: await aggregateTopicBuckets(executor, topicId, dayRanges, now),
  };
}
