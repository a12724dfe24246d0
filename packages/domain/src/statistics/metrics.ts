import { type Bucket, getBucketDifference, getBucketSum } from "../buckets";
import { roundToValuePrecision } from "../decimals";
import { countDaysBetween, HOUR_MS, type TimeRange } from "../periods";
import { hasValueField, type Topic } from "../topics";

export const METRICS = [
  "sum",
  "averagePerHour",
  "averagePerDay",
  "averagePerLog",
  "lastValue",
  "logCount",
  "difference",
] as const;

export type Metric = (typeof METRICS)[number];

/** The metrics that `topic` offers. The first is its default. */
export function listTopicMetrics(
  topic: Pick<Topic, "recordType" | "cumulative">,
): readonly [Metric, ...Metric[]] {
  if (!hasValueField(topic)) return ["logCount"];
  if (!topic.cumulative) return METRICS;
  return [
    "lastValue",
    "difference",
    "averagePerLog",
    "logCount",
    "sum",
    "averagePerDay",
    "averagePerHour",
  ];
}

/** Rounds an average for display: 1,665 · 237.9 · 72.5 · 3.33 · 0.0417. */
export function roundAverage(average: number): number {
  const magnitude = Math.abs(average);
  if (magnitude < 10) return roundToValuePrecision(Number(average.toPrecision(3)));
  return Number(average.toFixed(magnitude < 1000 ? 1 : 0));
}

/** Calendar days of `range` up to `now`. Today counts as a whole day. */
function countElapsedDays({ start, end }: TimeRange, now: number): number {
  return countDaysBetween(start, Math.min(now, end - 1)) + 1;
}

/** Real hours of `range` up to `now`; at least 1 while the range is in progress. */
function countElapsedHours({ start, end }: TimeRange, now: number): number {
  return now >= end ? (end - start) / HOUR_MS : Math.max(1, (now - start) / HOUR_MS);
}

/**
 * The value of `metric` in `bucket`, rounded for display. Null is a gap: the bucket starts after
 * `now`, or it has no data for a last value, a difference or an average per log.
 */
export function getMetricValue(metric: Metric, bucket: Bucket, now: number): number | null {
  if (bucket.start > now) return null;
  const sum = getBucketSum(bucket);
  switch (metric) {
    case "sum":
      return sum;
    case "averagePerHour":
      return roundAverage(sum / countElapsedHours(bucket, now));
    case "averagePerDay":
      return roundAverage(sum / countElapsedDays(bucket, now));
    case "averagePerLog":
      return bucket.valueCount === 0 ? null : roundAverage(sum / bucket.valueCount);
    case "lastValue":
      return bucket.lastValue;
    case "logCount":
      return bucket.recordCount;
    case "difference":
      return getBucketDifference(bucket);
  }
}
