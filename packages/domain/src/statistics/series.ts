import type { Bucket } from "../buckets";
import { getPeriodRange, type PeriodUnit, type TimeRange } from "../periods";
import type { WeekStart } from "../settings";
import type { Topic } from "../topics";
import type { Metric } from "./metrics";

/** What the main chart splits each kind of period into. */
export const BUCKET_UNITS = { day: "hour", week: "day", month: "day", year: "month" } as const;

export type BucketUnit = (typeof BUCKET_UNITS)[PeriodUnit];

const COMPARISON_PERIOD_COUNTS = { day: 14, week: 12, month: 12, year: 5 };

/** An average per day has no meaning for one hour, so hourly bars show the sum instead. */
export function getBucketMetric(metric: Metric, bucketUnit: BucketUnit): Metric {
  return metric === "averagePerDay" && bucketUnit === "hour" ? "sum" : metric;
}

/** A level is drawn as a line whose axis fits the data; everything else as bars from zero. */
export function isLevelMetric(topic: Pick<Topic, "cumulative">, metric: Metric): boolean {
  return metric === "lastValue" || (topic.cumulative && metric === "averagePerLog");
}

/** The periods of the comparison chart, oldest first. The last one contains `time`. */
export function listComparisonRanges(
  unit: PeriodUnit,
  time: number,
  weekStart: WeekStart,
): TimeRange[] {
  const periodCount = COMPARISON_PERIOD_COUNTS[unit];
  return Array.from({ length: periodCount }, (_, index) =>
    getPeriodRange(unit, time, weekStart, index + 1 - periodCount),
  );
}

/** The bucket of `range`, from the consecutive `buckets` that it was split into. */
export function mergeBuckets({ start, end }: TimeRange, buckets: Bucket[]): Bucket {
  const sumField = (field: "recordCount" | "scheduledCount" | "valueCount" | "sum"): number =>
    buckets.reduce((total, bucket) => total + bucket[field], 0);
  const bucketsWithValues = buckets.filter((bucket) => bucket.valueCount > 0);
  return {
    start,
    end,
    recordCount: sumField("recordCount"),
    scheduledCount: sumField("scheduledCount"),
    valueCount: sumField("valueCount"),
    sum: sumField("sum"),
    lastValue: bucketsWithValues.at(-1)?.lastValue ?? null,
    previousValue: bucketsWithValues[0]?.previousValue ?? null,
  };
}
