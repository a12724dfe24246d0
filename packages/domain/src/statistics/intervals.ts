import type { TimelineRecord } from "../records";
import type { Topic } from "../topics";

export const RECENT_INTERVAL_COUNT = 30;
const MIN_INTERVALS_FOR_FORECAST = 5;

/** The time between two adjacent records. `recordId` is that of the later one, at `end`. */
export type Interval = { recordId: string; start: number; end: number; durationMs: number };

/** `shortestMs` is floored to the minute, as every interval is when it is shown. */
export type IntervalFigures = { shortestMs: number; averageMs: number; longestMs: number };

/** The interval that ends at each of `records`, in the same order. A first record has none. */
export function listIntervals(records: TimelineRecord[]): Interval[] {
  return records.flatMap(({ id, loggedAt: end, previousLoggedAt: start }) =>
    start === null ? [] : [{ recordId: id, start, end, durationMs: end - start }],
  );
}

/** The median of the last 30 `intervals`, which are newest first. Null without intervals. */
export function getUsualInterval(intervals: Interval[]): number | null {
  const durations = intervals
    .slice(0, RECENT_INTERVAL_COUNT)
    .map((interval) => interval.durationMs)
    .sort((left, right) => left - right);
  const lower = durations[Math.ceil(durations.length / 2) - 1];
  const upper = durations[Math.floor(durations.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

/**
 * The last record's time plus the usual interval; `intervals` are newest first. Null with too few
 * intervals, once that time has passed, and for a topic with a reminder, which has a due time.
 */
export function getNextExpectedTime(
  topic: Pick<Topic, "reminderEnabled">,
  intervals: Interval[],
  now: number,
): number | null {
  const [latest] = intervals;
  const usualMs = getUsualInterval(intervals);
  if (!latest || usualMs === null) return null;
  if (topic.reminderEnabled || intervals.length < MIN_INTERVALS_FOR_FORECAST) return null;
  const expectedTime = latest.end + usualMs;
  return expectedTime > now ? expectedTime : null;
}
