import fc from "fast-check";
import { expect, it } from "vitest";

import {
  containsTime,
  countDaysBetween,
  getDayStart,
  getPeriodRange,
  PERIOD_UNITS,
  splitRange,
} from "./periods";

const anyTime = fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2030, 0) });
const anyUnit = fc.constantFrom(...PERIOD_UNITS);
const anyWeekStart = fc.constantFrom("sun", "mon");
const year2027 = getPeriodRange("year", Date.UTC(2027, 5), "mon");

it("splits 2027 into 365 days", () => {
  expect(splitRange(year2027, "day")).toHaveLength(365);
});

it("changes the local date exactly at each day boundary", () => {
  const misplacedDays = splitRange(year2027, "day").filter(
    ({ start, end }) =>
      new Date(start).getDate() !== new Date(end - 1).getDate() ||
      new Date(start).getDate() === new Date(start - 1).getDate(),
  );

  expect(misplacedDays).toEqual([]);
});

it("puts any time inside its own period", () => {
  fc.assert(
    fc.property(anyUnit, anyTime, anyWeekStart, (unit, time, weekStart) => {
      expect(containsTime(getPeriodRange(unit, time, weekStart), time)).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it("leaves no gap between consecutive periods", () => {
  fc.assert(
    fc.property(anyUnit, anyTime, anyWeekStart, (unit, time, weekStart) => {
      const { end } = getPeriodRange(unit, time, weekStart);
      expect(getPeriodRange(unit, end, weekStart).start).toBe(end);
    }),
    { seed: 2, numRuns: 1000 },
  );
});

it("counts calendar days across clock changes", () => {
  fc.assert(
    fc.property(anyTime, fc.integer({ min: -4000, max: 4000 }), (time, dayCount) => {
      expect(countDaysBetween(time, getDayStart(time, dayCount))).toBe(dayCount);
    }),
    { seed: 3, numRuns: 1000 },
  );
});
