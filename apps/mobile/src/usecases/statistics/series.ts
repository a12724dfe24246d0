import {
  BUCKET_UNITS,
  type Bucket,
  type BucketUnit,
  getPeriodRange,
  listComparisonRanges,
  mergeBuckets,
  type PeriodUnit,
  roundToValuePrecision,
  splitRange,
  type TimeRange,
  type Topic,
  type WeekStart,
} from "@meantime/domain";

import type { SqlExecutor } from "../../db/database";
import { aggregateTopicBuckets } from "../../repositories/bucketRepository";
import { getFirstValue } from "../../repositories/statisticsRepository";

/** The period of `unit` that contains `time`. */
export type PeriodSelection = { unit: PeriodUnit; time: number; weekStart: WeekStart };

/**
 * Read a bucket with `getMetricValue`, or with `getBucketTotal` for the sum that becomes a
 * difference when the topic is cumulative.
 */
export type Series = {
  /** The whole range. */
  total: Bucket;
  /** The range, split up, oldest first. */
  buckets: Bucket[];
  /** The range's last value minus the topic's first value. Null unless the topic is cumulative. */
  changeSinceFirst: number | null;
};

type SeriesTopic = Pick<Topic, "id" | "cumulative">;

async function loadChangeSinceFirst(
  executor: SqlExecutor,
  topic: SeriesTopic,
  lastValue: number | null,
): Promise<number | null> {
  if (!topic.cumulative || lastValue === null) return null;
  const firstValue = await getFirstValue(executor, topic.id);
  return firstValue === null ? null : roundToValuePrecision(lastValue - firstValue);
}

/** Any `range`, split by `bucketUnit`. */
export async function loadRangeSeries(
  executor: SqlExecutor,
  topic: SeriesTopic,
  range: TimeRange,
  bucketUnit: BucketUnit,
  now: number,
): Promise<Series> {
  const ranges = splitRange(range, bucketUnit);
  const buckets = await aggregateTopicBuckets(executor, topic.id, ranges, now);
  const total = mergeBuckets(range, buckets);
  const changeSinceFirst = await loadChangeSinceFirst(executor, topic, total.lastValue);
  return { total, buckets, changeSinceFirst };
}

/** A day by hours, a week or a month by days, or a year by months. */
export function loadPeriodSeries(
  executor: SqlExecutor,
  topic: SeriesTopic,
  { unit, time, weekStart }: PeriodSelection,
  now: number,
): Promise<Series> {
  const range = getPeriodRange(unit, time, weekStart);
  return loadRangeSeries(executor, topic, range, BUCKET_UNITS[unit], now);
}

/** One bucket for the selected period and for each of those before it, oldest first. */
export function loadComparisonBuckets(
  executor: SqlExecutor,
  topicId: string,
  { unit, time, weekStart }: PeriodSelection,
  now: number,
): Promise<Bucket[]> {
  return aggregateTopicBuckets(executor, topicId, listComparisonRanges(unit, time, weekStart), now);
}
