import { describe, expect, it } from "vitest";

import { getDayRange, getPeriodRange, setTimeOfDay, splitRange } from "./periods";

const parseTime = (text) => new Date(text).getTime();

describe("days in Berlin", () => {
  it.each([
    ["2027-03-28T12:00", 23],
    ["2027-10-31T12:00", 25],
    ["2027-01-14T12:00", 24],
  ])("splits the day of %s into %i hours", (time, hourCount) => {
    expect(splitRange(getDayRange(parseTime(time)), "hour")).toHaveLength(hourCount);
  });

  it("moves a time that the clock change skips forward", () => {
    expect(setTimeOfDay(parseTime("2027-03-28T12:00"), 2, 30)).toBe(parseTime("2027-03-28T03:30"));
  });
});

describe("getPeriodRange", () => {
  it.each([
    ["mon", "2027-01-04T00:00"],
    ["sun", "2027-01-10T00:00"],
  ])("starts the week of Sunday 2027-01-10 on %s", (weekStart, expectedStart) => {
    expect(getPeriodRange("week", parseTime("2027-01-10T12:00"), weekStart).start).toBe(
      parseTime(expectedStart),
    );
  });

  it("pages from the 31st to a shorter month", () => {
    expect(getPeriodRange("month", parseTime("2027-03-31T12:00"), "mon", -1)).toEqual({
      start: parseTime("2027-02-01T00:00"),
      end: parseTime("2027-03-01T00:00"),
    });
  });
});
