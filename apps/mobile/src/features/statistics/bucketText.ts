import type { BucketUnit, PeriodUnit, TimeRange } from "@meantime/domain";
import type { Formatter } from "@meantime/i18n";

/** "Today", "11 Jan – 17 Jan", "January 2027" or "2027"; for an hour, its start. */
export function formatRangeName(
  formatter: Formatter,
  unit: PeriodUnit | BucketUnit,
  range: TimeRange,
  now: number,
): string {
  switch (unit) {
    case "hour":
      return formatter.formatTime(range.start);
    case "day":
      return formatter.formatDay(range.start, now);
    case "week":
      return formatter.formatDayRange(range, now);
    case "month":
      return formatter.formatDate(range.start, "monthYear");
    case "year":
      return formatter.formatDate(range.start, "year");
  }
}

const BUCKET_LABEL_STYLES = { week: "weekdayShort", month: "dayOfMonth", year: "month" } as const;
const PERIOD_LABEL_STYLES = {
  day: "monthDay",
  week: "monthDay",
  month: "month",
  year: "year",
} as const;

/** The axis label of the bucket at `start` in the main chart of a period of `unit`. */
export function formatBucketLabel(formatter: Formatter, unit: PeriodUnit, start: number): string {
  return unit === "day"
    ? formatter.formatTime(start)
    : formatter.formatDate(start, BUCKET_LABEL_STYLES[unit]);
}

/** The axis label of the period at `start` in the comparison chart. */
export function formatPeriodLabel(formatter: Formatter, unit: PeriodUnit, start: number): string {
  return formatter.formatDate(start, PERIOD_LABEL_STYLES[unit]);
}
