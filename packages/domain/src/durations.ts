import { MINUTE_MS } from "./periods";

export type DurationParts = { days: number; hours: number; minutes: number };

/** Elapsed time floored to the minute. A day is 24 hours; a negative duration is zero. */
export function splitDuration(durationMs: number): DurationParts {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  return {
    days: Math.floor(totalMinutes / (24 * 60)),
    hours: Math.floor(totalMinutes / 60) % 24,
    minutes: totalMinutes % 60,
  };
}
