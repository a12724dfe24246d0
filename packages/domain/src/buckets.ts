import { roundToValuePrecision } from "./decimals";
import type { TimeRange } from "./periods";
import { hasValueField, type Topic } from "./topics";

/** One topic's records in a time range. Only `scheduledCount` includes future records. */
export type Bucket = TimeRange & {
  recordCount: number;
  scheduledCount: number;
  /** The number of records that have a value. */
  valueCount: number;
  sum: number;
  lastValue: number | null;
  /** The last value before the range. Null when there is none, or when `lastValue` is null. */
  previousValue: number | null;
};

export function getBucketSum(bucket: Bucket): number {
  return roundToValuePrecision(bucket.sum);
}

export function getBucketDifference({ lastValue, previousValue }: Bucket): number | null {
  if (lastValue === null || previousValue === null) return null;
  return roundToValuePrecision(lastValue - previousValue);
}

/**
 * The figure that stands for a day or week of `topic`: the sum, or the difference when the topic
 * is cumulative. Null when there is no value to total.
 */
export function getBucketTotal(
  topic: Pick<Topic, "recordType" | "cumulative">,
  bucket: Bucket,
): number | null {
  if (!hasValueField(topic) || bucket.valueCount === 0) return null;
  return topic.cumulative ? getBucketDifference(bucket) : getBucketSum(bucket);
}

/** As `getBucketTotal`, but a note-only topic has its record count; null without records. */
export function getBucketTotalOrCount(
  topic: Pick<Topic, "recordType" | "cumulative">,
  bucket: Bucket,
): number | null {
  return hasValueField(topic) ? getBucketTotal(topic, bucket) : bucket.recordCount || null;
}
