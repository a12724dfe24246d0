import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { HOUR_MS } from "@meantime/domain";
import { describe, expect, it } from "vitest";

import { loadOverallStatistics } from "./overallStatistics";

/** At 2027-01-14 15:20. */
async function loadStatistics(records, range?) {
  const { database, clock } = await createNodeServices({ topics: [buildTopic()], records });
  return loadOverallStatistics(database, "water", clock.getTime(), range);
}

function buildJanuaryRecords(days) {
  return days.map((day) => buildRecord(`2027-01-${String(day).padStart(2, "0")} 08:00`));
}

describe("streaks and logging rate", () => {
  it("counts the current streak from yesterday when today has no record", async () => {
    expect((await loadStatistics(buildJanuaryRecords([12, 13]))).currentStreak).toBe(2);
  });

  it("has no current streak when neither today nor yesterday has a record", async () => {
    expect((await loadStatistics(buildJanuaryRecords([11, 12]))).currentStreak).toBe(0);
  });

  it("counts a record at exactly the current time towards the streak", async () => {
    expect((await loadStatistics([buildRecord("2027-01-14 15:20")])).currentStreak).toBe(1);
  });

  it("finds the longest streak in the past", async () => {
    expect((await loadStatistics(buildJanuaryRecords([2, 3, 4, 13, 14]))).longestStreak).toBe(3);
  });

  it("divides logged days by the days since the first record, inclusive", async () => {
    expect((await loadStatistics(buildJanuaryRecords([5, 5, 9]))).loggingRate).toBe(0.2);
  });

  it("counts only the days of a range between the first record and today", async () => {
    const january = {
      start: parseLocalTime("2027-01-01 00:00"),
      end: parseLocalTime("2027-02-01 00:00"),
    };
    expect((await loadStatistics(buildJanuaryRecords([11]), january)).dayCount).toBe(4);
  });
});

describe("highest and lowest", () => {
  it("ignores records without a number", async () => {
    const { lowest } = await loadStatistics([
      buildRecord("2027-01-12 08:00", { value: 5 }),
      buildRecord("2027-01-13 08:00", { value: null, note: "Skipped" }),
    ]);
    expect(lowest).toEqual({ value: 5, loggedAt: parseLocalTime("2027-01-12 08:00") });
  });

  it("dates a repeated value by its latest record", async () => {
    const { highest } = await loadStatistics(buildJanuaryRecords([3, 9]));
    expect(highest?.loggedAt).toBe(parseLocalTime("2027-01-09 08:00"));
  });
});

describe("intervals", () => {
  it("measures elapsed time across a clock change", async () => {
    const records = [buildRecord("2027-03-27 22:00"), buildRecord("2027-03-28 04:00")];
    expect((await loadStatistics(records)).intervals?.longestMs).toBe(5 * HOUR_MS);
  });

  it("has no figures for one record", async () => {
    expect((await loadStatistics(buildJanuaryRecords([14]))).intervals).toBeNull();
  });

  it("gives records at the same time an interval of zero", async () => {
    expect((await loadStatistics(buildJanuaryRecords([13, 13, 14]))).intervals).toEqual({
      shortestMs: 0,
      averageMs: 12 * HOUR_MS,
      longestMs: 24 * HOUR_MS,
    });
  });

  it("includes scheduled records, which every other figure leaves out", async () => {
    const records = [buildRecord("2027-01-14 18:00"), buildRecord("2027-01-14 20:00")];
    expect(await loadStatistics(records)).toEqual({
      recordCount: 0,
      loggedDayCount: 0,
      dayCount: 0,
      loggingRate: 0,
      currentStreak: 0,
      longestStreak: 0,
      highest: null,
      lowest: null,
      intervals: { shortestMs: 2 * HOUR_MS, averageMs: 2 * HOUR_MS, longestMs: 2 * HOUR_MS },
    });
  });
});
