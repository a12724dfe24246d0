import dayjs from "dayjs";

import type { WeekStart } from "./settings";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const PERIOD_UNITS = ["day", "week", "month", "year"] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Epoch milliseconds; `start` is inclusive and `end` is exclusive. */
export type TimeRange = { start: number; end: number };

// Day functions use Date directly because they run in loops, where dayjs is too slow on Hermes.

/** The first instant of the local calendar day that is `dayOffset` days after that of `time`. */
export function getDayStart(time: number, dayOffset = 0): number {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

export function getDayRange(time: number): TimeRange {
  return { start: getDayStart(time), end: getDayStart(time, 1) };
}

/** Calendar days from the day of `from` to the day of `to`. Rounding absorbs clock changes. */
export function countDaysBetween(from: number, to: number): number {
  return Math.round((getDayStart(to) - getDayStart(from)) / DAY_MS);
}

/** The column (0–6) of the day of `time` in a week that begins on `weekStart`. */
export function getWeekdayIndex(time: number, weekStart: WeekStart): number {
  const firstWeekday = weekStart === "mon" ? 1 : 0;
  return (new Date(time).getDay() - firstWeekday + 7) % 7;
}

/** The period that contains `time`, or the one `offset` periods after it. */
export function getPeriodRange(
  unit: PeriodUnit,
  time: number,
  weekStart: WeekStart,
  offset = 0,
): TimeRange {
  const getStart = (periodOffset: number): number => {
    if (unit === "day") return getDayStart(time, periodOffset);
    if (unit === "week") {
      return getDayStart(time, periodOffset * 7 - getWeekdayIndex(time, weekStart));
    }
    return dayjs(time).date(15).add(periodOffset, unit).startOf(unit).valueOf();
  };
  return { start: getStart(offset), end: getStart(offset + 1) };
}

/** Splits `range`, which starts on a boundary of `unit`, into consecutive buckets. */
export function splitRange(range: TimeRange, unit: "hour" | "day" | "month"): TimeRange[] {
  const getNextStart = (start: number): number => {
    if (unit === "hour") return start + HOUR_MS;
    if (unit === "day") return setTimeOfDay(start, 24, 0);
    return dayjs(start).add(1, "month").startOf("month").valueOf();
  };
  const buckets: TimeRange[] = [];
  for (let start = range.start; start < range.end;) {
    const end = Math.min(getNextStart(start), range.end);
    buckets.push({ start, end });
    start = end;
  }
  return buckets;
}

export function containsTime(range: TimeRange, time: number): boolean {
  return range.start <= time && time < range.end;
}

/** The instant at `hour`:`minute` on the day of `day`. A skipped local time moves forward. */
export function setTimeOfDay(day: number, hour: number, minute: number): number {
  return new Date(day).setHours(hour, minute, 0, 0);
}

/** The local day of `time` as YYYY-MM-DD, so that file names sort by date in every language. */
export function formatFileDate(time: number): string {
  return dayjs(time).format("YYYY-MM-DD");
}
