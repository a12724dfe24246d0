import { DAY_MS, getDayStart, MINUTE_MS, setTimeOfDay } from "@meantime/domain";

export type TypedTime = {
  /** 0–23, or 1–12 when `hour24` is false. */
  hour: number;
  minute: number;
  hour24: boolean;
  /** Null when the user has not chosen it. */
  day: number | null;
  isAfternoon: boolean | null;
};

const RECENT_DURATION_MS = DAY_MS / 2;
/** A time that is rounded up, or read from a fast clock, still means today. */
const FUTURE_TOLERANCE_MS = 30 * MINUTE_MS;

function listHoursOfDay({ hour, hour24, isAfternoon }: TypedTime): number[] {
  if (hour24) return [hour];
  const dayPeriods = isAfternoon === null ? [false, true] : [isAfternoon];
  return dayPeriods.map((afternoon) => (hour % 12) + (afternoon ? 12 : 0));
}

/**
 * The instant that `typed` most likely means for a record now at `initialTime`: the nearest one,
 * preferably in the past. "18:30" typed at 07:00 is last evening; as a scheduled record it would
 * postpone the reminder.
 */
export function resolveTypedTime(typed: TypedTime, initialTime: number, now: number): number {
  const isRecent = initialTime <= now && now - initialTime < RECENT_DURATION_MS;
  const day = typed.day ?? initialTime;
  const days = isRecent && typed.day === null ? [day, getDayStart(day, -1)] : [day];
  const hours = listHoursOfDay(typed);
  const candidates = days.flatMap((candidateDay) =>
    hours.map((hour) => setTimeOfDay(candidateDay, hour, typed.minute)),
  );
  const pastCandidates = candidates.filter((time) => time <= now + FUTURE_TOLERANCE_MS);
  const prefersPast = initialTime <= now && pastCandidates.length > 0;

  const initial = new Date(initialTime);
  const target = setTimeOfDay(day, initial.getHours(), initial.getMinutes());
  return (prefersPast ? pastCandidates : candidates).reduce((nearest, time) =>
    Math.abs(time - target) < Math.abs(nearest - target) ? time : nearest,
  );
}
