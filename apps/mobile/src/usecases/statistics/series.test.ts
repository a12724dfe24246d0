import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { getMetricValue, PERIOD_UNITS } from "@meantime/domain";
import { describe, expect, it } from "vitest";

import { loadComparisonBuckets, loadPeriodSeries } from "./series";

/** `valuesByTime` maps local times to values. By default it is Thursday 2027-01-14 15:20. */
async function createHistory(valuesByTime, { now = "2027-01-14 15:20", cumulative = false } = {}) {
  const topic = buildTopic({ cumulative });
  const records = Object.entries(valuesByTime).map(([time, value]) => buildRecord(time, { value }));
  const { database } = await createNodeServices({ topics: [topic], records });
  const nowMs = parseLocalTime(now);
  const buildSelection = (unit, { time = now, weekStart = "mon" } = {}) => ({
    unit,
    time: parseLocalTime(time),
    weekStart,
  });
  const loadSeries = (unit, options?) =>
    loadPeriodSeries(database, topic, buildSelection(unit, options), nowMs);
  const readValues = (metric, buckets) =>
    buckets.map((bucket) => getMetricValue(metric, bucket, nowMs));
  return {
    loadSeries,
    loadHeadline: async (metric, unit, options?) =>
      getMetricValue(metric, (await loadSeries(unit, options)).total, nowMs),
    loadBars: async (metric, unit, options?) =>
      readValues(metric, (await loadSeries(unit, options)).buckets),
    loadComparison: async (metric, unit, options?) =>
      readValues(
        metric,
        await loadComparisonBuckets(database, topic.id, buildSelection(unit, options), nowMs),
      ),
  };
}

describe("periods", () => {
  const SUNDAY_AND_MONDAY = { "2027-01-10 09:00": 1, "2027-01-11 09:00": 0.5 };

  it("sums a day's values into its bar", async () => {
    const { loadBars } = await createHistory({ "2027-01-11 08:00": 2, "2027-01-11 19:00": 3 });
    expect((await loadBars("sum", "week"))[0]).toBe(5);
  });

  it("gives a day without records a sum of zero, or null when it is in the future", async () => {
    const { loadBars } = await createHistory({ "2027-01-11 08:00": 2 });
    expect((await loadBars("sum", "week")).slice(1)).toEqual([0, 0, 0, null, null, null]);
  });

  it("splits a day, a week, a month and a year into hours, days, days and months", async () => {
    const { loadBars } = await createHistory({});
    const charts = await Promise.all(PERIOD_UNITS.map((unit) => loadBars("sum", unit)));
    expect(charts.map((bars) => bars.length)).toEqual([24, 7, 31, 12]);
  });

  it("compares 14 days, 12 weeks, 12 months and 5 years", async () => {
    const { loadComparison } = await createHistory({});
    const charts = await Promise.all(PERIOD_UNITS.map((unit) => loadComparison("sum", unit)));
    expect(charts.map((bars) => bars.length)).toEqual([14, 12, 12, 5]);
  });

  it("puts Sunday and Monday in two weeks when weeks start on Monday", async () => {
    const { loadComparison } = await createHistory(SUNDAY_AND_MONDAY);
    expect((await loadComparison("sum", "week")).slice(-2)).toEqual([1, 0.5]);
  });

  it("puts Sunday and Monday in one week when weeks start on Sunday", async () => {
    const { loadComparison } = await createHistory(SUNDAY_AND_MONDAY);
    expect((await loadComparison("sum", "week", { weekStart: "sun" })).slice(-2)).toEqual([0, 1.5]);
  });

  it("sums 5.5, 3.3 and 4.4 to 13.2", async () => {
    const { loadHeadline } = await createHistory({
      "2027-01-11 08:00": 5.5,
      "2027-01-12 08:00": 3.3,
      "2027-01-13 08:00": 4.4,
    });
    expect(await loadHeadline("sum", "week")).toBe(13.2);
  });

  it.each(["sum", "lastValue", "logCount"])(
    "leaves a scheduled record out of %s",
    async (metric) => {
      const { loadHeadline } = await createHistory({
        "2027-01-14 08:00": 1,
        "2027-01-14 18:00": 9,
      });
      expect(await loadHeadline(metric, "day")).toBe(1);
    },
  );
});

describe("averages", () => {
  it("counts today as a whole day", async () => {
    const { loadHeadline } = await createHistory({ "2027-01-11 08:00": 100 });
    expect(await loadHeadline("averagePerDay", "week")).toBe(25);
  });

  it("divides a finished period by its full length", async () => {
    const { loadHeadline } = await createHistory({ "2026-12-30 08:00": 62 });
    expect(await loadHeadline("averagePerDay", "month", { time: "2026-12-01 00:00" })).toBe(2);
  });

  it("divides by the real hours that have elapsed", async () => {
    const { loadHeadline } = await createHistory(
      { "2027-01-14 01:00": 10 },
      { now: "2027-01-14 02:30" },
    );
    expect(await loadHeadline("averagePerHour", "day")).toBe(4);
  });

  it("divides by at least one hour", async () => {
    const { loadHeadline } = await createHistory(
      { "2027-01-14 00:01": 10 },
      { now: "2027-01-14 00:05" },
    );
    expect(await loadHeadline("averagePerHour", "day")).toBe(10);
  });

  it.each([
    ["2026-03-29 12:00", 25],
    ["2026-10-25 12:00", 23],
  ])("uses the real length of the day on which clocks change, %s", async (time, expected) => {
    const { loadHeadline } = await createHistory({ [time]: 23 * 25 });
    expect(await loadHeadline("averagePerHour", "day", { time })).toBe(expected);
  });

  it("divides by the records that have a number for the average per log", async () => {
    const { loadHeadline } = await createHistory({
      "2027-01-14 08:00": 6,
      "2027-01-14 09:00": 0,
      "2027-01-14 10:00": null,
    });
    expect(await loadHeadline("averagePerLog", "day")).toBe(3);
  });
});

describe("levels", () => {
  const WEIGHTS = { "2026-11-02 08:00": 78.2, "2027-01-12 08:00": 73.1, "2027-01-14 08:00": 72.9 };

  it.each(["lastValue", "averagePerLog"])(
    "leaves a gap in %s on a day without data",
    async (metric) => {
      const { loadBars } = await createHistory(WEIGHTS);
      expect(await loadBars(metric, "week")).toEqual([null, 73.1, null, 72.9, null, null, null]);
    },
  );

  it("takes a difference from the previous bucket with data, also outside the period", async () => {
    const { loadBars } = await createHistory(WEIGHTS);
    expect(await loadBars("difference", "week")).toEqual([
      null,
      -5.1,
      null,
      -0.2,
      null,
      null,
      null,
    ]);
  });

  it("gives the first bucket ever no difference", async () => {
    const { loadHeadline } = await createHistory({
      "2027-01-12 08:00": 73,
      "2027-01-13 08:00": 74,
    });
    expect(await loadHeadline("difference", "week")).toBeNull();
  });

  it("gives a cumulative topic its change since the first record", async () => {
    const { loadSeries } = await createHistory(WEIGHTS, { cumulative: true });
    expect((await loadSeries("week")).changeSinceFirst).toBe(-5.3);
  });

  it("gives other topics no change since the first record", async () => {
    const { loadSeries } = await createHistory(WEIGHTS);
    expect((await loadSeries("week")).changeSinceFirst).toBeNull();
  });
});
