import { describe, expect, it } from "vitest";

import { getNextExpectedTime, getUsualInterval } from "./intervals";

const LAST_LOGGED_AT = 1000;

/** `durations` are newest first. */
function buildIntervals(durations) {
  return durations.map((durationMs) => ({ durationMs, end: LAST_LOGGED_AT }));
}

describe("getUsualInterval", () => {
  it("is the median, which one long interval does not move", () => {
    expect(getUsualInterval(buildIntervals([3, 900, 2]))).toBe(3);
  });

  it("ignores intervals before the last 30", () => {
    expect(getUsualInterval(buildIntervals([...Array(30).fill(2), ...Array(40).fill(9)]))).toBe(2);
  });
});

describe("getNextExpectedTime", () => {
  const FIVE_INTERVALS = buildIntervals([10, 20, 30, 40, 50]);

  it("is the last log plus the usual interval", () => {
    expect(getNextExpectedTime({ reminderEnabled: false }, FIVE_INTERVALS, 1010)).toBe(1030);
  });

  it("needs five intervals", () => {
    expect(
      getNextExpectedTime({ reminderEnabled: false }, FIVE_INTERVALS.slice(1), 1010),
    ).toBeNull();
  });

  it("is null from the expected time on", () => {
    expect(getNextExpectedTime({ reminderEnabled: false }, FIVE_INTERVALS, 1030)).toBeNull();
  });

  it("is null for a topic with a reminder", () => {
    expect(getNextExpectedTime({ reminderEnabled: true }, FIVE_INTERVALS, 1010)).toBeNull();
  });
});
