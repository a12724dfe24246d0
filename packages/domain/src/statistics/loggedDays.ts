export type LoggedDayFigures = {
  /** Days that have at least one record. */
  loggedDayCount: number;
  /** Days since the first record, inclusive. */
  dayCount: number;
  /** `loggedDayCount` ÷ `dayCount`, from 0 to 1. */
  loggingRate: number;
  /** Counts back from the last day, or from the day before when the last day has no record. */
  currentStreak: number;
  longestStreak: number;
};

/** `loggedDayIndexes` are the ascending indexes, among `dayCount` days, of those with a record. */
export function getLoggedDayFigures(
  loggedDayIndexes: number[],
  dayCount: number,
): LoggedDayFigures {
  let streak = 0;
  let longestStreak = 0;
  let previousIndex = Number.NEGATIVE_INFINITY;
  for (const index of loggedDayIndexes) {
    streak = index === previousIndex + 1 ? streak + 1 : 1;
    longestStreak = Math.max(longestStreak, streak);
    previousIndex = index;
  }
  return {
    loggedDayCount: loggedDayIndexes.length,
    dayCount,
    loggingRate: dayCount === 0 ? 0 : loggedDayIndexes.length / dayCount,
    currentStreak: previousIndex >= dayCount - 2 ? streak : 0,
    longestStreak,
  };
}
