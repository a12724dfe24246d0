import { getBucketTotalOrCount, splitRange, type TimeRange, type Topic } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";
import { aggregateBuckets } from "../repositories/bucketRepository";

/** The day's sum; its difference for a cumulative topic; its record count for a note-only one. */
type DailyTotal = { dayStart: number; total: number | null };

export type TopicDailyTotals = { topic: Topic; days: DailyTotal[] };

/** One series per topic, with an entry for each day of `range`. Scheduled records are excluded. */
export async function loadDailyTotals(
  executor: SqlExecutor,
  topics: Topic[],
  range: TimeRange,
  now: number,
): Promise<TopicDailyTotals[]> {
  const days = splitRange(range, "day");
  const requests = topics.flatMap(({ id }) => days.map((day) => ({ ...day, topicId: id })));
  const buckets = await aggregateBuckets(executor, requests, now);
  return topics.map((topic, index) => ({
    topic,
    days: buckets.slice(index * days.length, (index + 1) * days.length).map((bucket) => ({
      dayStart: bucket.start,
      total: getBucketTotalOrCount(topic, bucket),
    })),
  }));
}
