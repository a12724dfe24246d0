import { splitRange, type TimeRange } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";
import { aggregateTopicBuckets } from "../repositories/bucketRepository";

/** `recordCount` includes scheduled records. */
export type CalendarDay = { recordCount: number; isOnlyScheduled: boolean };

/** The days of `month` that have records, by day start. */
export async function loadCalendarMonth(
  executor: SqlExecutor,
  topicId: string,
  month: TimeRange,
  now: number,
): Promise<Map<number, CalendarDay>> {
  const buckets = await aggregateTopicBuckets(executor, topicId, splitRange(month, "day"), now);
  const days = new Map<number, CalendarDay>();
  for (const { start, recordCount, scheduledCount } of buckets) {
    const count = recordCount + scheduledCount;
    if (count > 0) days.set(start, { recordCount: count, isOnlyScheduled: recordCount === 0 });
  }
  return days;
}
