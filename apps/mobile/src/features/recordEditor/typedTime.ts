import { DAY_MS, getDayStart, setTimeOfDay } from "@meantime/domain";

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

function listHoursOfDay({ hour, hour24, isAfternoon }: TypedTime): number[] {
  if (hour24) return [hour];
  const dayPeriods = isAfternoon === null ? [false, true] : [isAfternoon];
  return dayPeriods.map((afternoon) => (hour % 12) + (afternoon ? 12 : 0));
}

/**
 * The instant that `typed` most likely means for a record now at `initialTime`: the nearest one.
 * "23:50" typed at 00:20 is last night, and a guessed AM or PM avoids the future.
 */
export function resolveTypedTime(typed: TypedTime, initialTime: number, now: number): number {
  const isRecent = initialTime <= now && now - initialTime < RECENT_DURATION_MS;
  const day = typed.day ?? initialTime;
  const days = isRecent && typed.day === null ? [day, getDayStart(day, -1)] : [day];
  const hours = listHoursOfDay(typed);
  const candidates = days.flatMap((candidateDay) =>
    hours.map((hour) => setTimeOfDay(candidateDay, hour, typed.minute)),
  );
  const pastCandidates = candidates.filter((time) => time <= now);
  const prefersPast = hours.length > 1 && initialTime <= now && pastCandidates.length > 0;

  const initial = new Date(initialTime);
  const target = setTimeOfDay(day, initial.getHours(), initial.getMinutes());
  return (prefersPast ? pastCandidates : candidates).reduce((nearest, time) =>
    Math.abs(time - target) < Math.abs(nearest - target) ? time : nearest,
  );
}
