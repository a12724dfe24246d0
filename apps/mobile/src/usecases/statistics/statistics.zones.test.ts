import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import {
  DAY_MS,
  getMetricValue,
  getUsualInterval,
  HOUR_MS,
  listIntervals,
  METRICS,
  MINUTE_MS,
  PERIOD_UNITS,
  roundAverage,
  WEEK_STARTS,
} from "@meantime/domain";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { loadTimelinePage } from "../timelinePages";
import { loadLoggingPatterns } from "./loggingPatterns";
import { loadIntervalFigures, loadOverallStatistics } from "./overallStatistics";
import { loadComparisonBuckets, loadPeriodSeries } from "./series";

const RUN_OPTIONS = { seed: 20270114, numRuns: 60 };
const TOPIC = buildTopic({ cumulative: true });
/** Each is a few days after a clock change in one of the test time zones, or after New Year. */
const BASE_DATES = ["01-02", "03-16", "03-30", "04-06", "09-07", "10-05", "11-02", "11-09"];

const offsetArbitrary = fc.oneof(
  fc.integer({ min: -20, max: 2 }).map((days) => days * DAY_MS),
  fc.integer({ min: -300, max: 48 }).map((halfHours) => halfHours * 30 * MINUTE_MS),
  fc.integer({ min: -8 * DAY_MS, max: 2 * DAY_MS }),
  fc.integer({ min: -500, max: 0 }).map((days) => days * DAY_MS + 7 * HOUR_MS),
);
/** Values are whole hundredths, so the reference can add them exactly. */
const valueArbitrary = fc.option(fc.integer({ min: -50_000, max: 50_000 }).map((n) => n / 100));

const historyArbitrary = fc
  .record({
    baseDate: fc.constantFrom(...BASE_DATES),
    nowOffset: fc.integer({ min: -3 * DAY_MS, max: DAY_MS }),
    entries: fc.array(fc.tuple(offsetArbitrary, valueArbitrary, fc.nat(1)), {
      maxLength: 80,
      size: "max",
    }),
  })
  .map(({ baseDate, nowOffset, entries }) => {
    const base = new Date(`2027-${baseDate}T00:00`).getTime();
    const records = entries
      .map(([offset, value, createdAt], index) =>
        buildRecord(base + offset, { id: `r${100 + index}`, value, createdAt }),
      )
      .sort((a, b) => a.loggedAt - b.loggedAt || a.createdAt - b.createdAt);
    return { now: base + nowOffset, records };
  });
const selectionArbitrary = fc.record({
  unit: fc.constantFrom(...PERIOD_UNITS),
  weekStart: fc.constantFrom(...WEEK_STARTS),
  daysAgo: fc.nat(6),
});

async function createDatabase(records) {
  const otherRecords = records.map(({ loggedAt }) =>
    buildRecord(loggedAt + 1, { topicId: "other" }),
  );
  const { database } = await createNodeServices({
    topics: [TOPIC, buildTopic({ id: "other" })],
    records: [...records, ...otherRecords],
  });
  return database;
}

// The reference below filters plain arrays, and numbers days by their local calendar date.

function getDayNumber(time) {
  const date = new Date(time);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

function getPeriodNumber(time, { unit, weekStart }) {
  const date = new Date(time);
  return {
    day: getDayNumber(time),
    // Day 0 was a Thursday.
    week: Math.floor((getDayNumber(time) + (weekStart === "mon" ? 3 : 4)) / 7),
    month: date.getFullYear() * 12 + date.getMonth(),
    year: date.getFullYear(),
  }[unit];
}

function listValues(records) {
  return records.map((record) => record.value).filter((value) => value !== null);
}

function sumValues(values) {
  return values.reduce((total, value) => total + Math.round(value * 100), 0) / 100;
}

function listIntervalDurations(records) {
  return records.slice(1).map((record, index) => record.loggedAt - records[index].loggedAt);
}

function computeMetrics(records, { start, end }, now) {
  if (start > now) return Object.fromEntries(METRICS.map((metric) => [metric, null]));
  const recordsInRange = records.filter(
    ({ loggedAt }) => start <= loggedAt && loggedAt < end && loggedAt <= now,
  );
  const values = listValues(recordsInRange);
  const previous = listValues(records.filter(({ loggedAt }) => loggedAt < start)).at(-1);
  const sum = sumValues(values);
  const hours = end <= now ? (end - start) / HOUR_MS : Math.max(1, (now - start) / HOUR_MS);
  const days = getDayNumber(Math.min(now, end - 1)) - getDayNumber(start) + 1;
  return {
    sum,
    averagePerHour: roundAverage(sum / hours),
    averagePerDay: roundAverage(sum / days),
    averagePerLog: values.length > 0 ? roundAverage(sum / values.length) : null,
    lastValue: values.at(-1) ?? null,
    logCount: recordsInRange.length,
    difference:
      values.length > 0 && previous !== undefined ? sumValues([values.at(-1), -previous]) : null,
  };
}

function computeIntervalFigures(records) {
  const durations = listIntervalDurations(records);
  if (durations.length === 0) return null;
  return {
    shortestMs: Math.floor(Math.min(...durations) / MINUTE_MS) * MINUTE_MS,
    averageMs: durations.reduce((total, duration) => total + duration) / durations.length,
    longestMs: Math.max(...durations),
  };
}

function computeOverallStatistics(allRecords, now, { start, end }) {
  const recordsInRange = allRecords.filter(({ loggedAt }) => start <= loggedAt && loggedAt < end);
  const records = recordsInRange.filter(({ loggedAt }) => loggedAt <= now);
  const days = new Set(records.map((record) => getDayNumber(record.loggedAt)));
  const countStreak = (day) => (days.has(day) ? 1 + countStreak(day - 1) : 0);
  const lastTime = Math.min(now, end - 1);
  const firstTime = Math.max(start, allRecords[0]?.loggedAt ?? Number.POSITIVE_INFINITY);
  const lastDay = getDayNumber(lastTime);
  const dayCount = firstTime <= lastTime ? lastDay - getDayNumber(firstTime) + 1 : 0;
  const findValue = (value) => {
    const record = records.findLast((candidate) => candidate.value === value);
    return record ? { value, loggedAt: record.loggedAt } : null;
  };
  return {
    recordCount: records.length,
    loggedDayCount: days.size,
    dayCount,
    loggingRate: dayCount > 0 ? days.size / dayCount : 0,
    currentStreak: countStreak(lastDay) || countStreak(lastDay - 1),
    longestStreak: Math.max(0, ...[...days].map(countStreak)),
    highest: findValue(Math.max(...listValues(records))),
    lowest: findValue(Math.min(...listValues(records))),
    intervals: computeIntervalFigures(recordsInRange),
  };
}

function readMetrics(bucket, now) {
  return Object.fromEntries(METRICS.map((metric) => [metric, getMetricValue(metric, bucket, now)]));
}

/** Runs `check` on random histories, each in its own database. */
function checkHistories(check) {
  return fc.assert(
    fc.asyncProperty(historyArbitrary, selectionArbitrary, async ({ now, records }, choice) => {
      const selection = { ...choice, time: now - choice.daysAgo * DAY_MS };
      await check({ database: await createDatabase(records), now, records, selection });
    }),
    RUN_OPTIONS,
  );
}

describe("statistics of random records, against a reference calculation", () => {
  it("gives every metric of a period and of each of its buckets", () =>
    checkHistories(async ({ database, now, records, selection }) => {
      const { total, buckets } = await loadPeriodSeries(database, TOPIC, selection, now);
      expect([total, ...buckets].map((bucket) => readMetrics(bucket, now))).toEqual(
        [total, ...buckets].map((bucket) => computeMetrics(records, bucket, now)),
      );
    }));

  it("gives every metric of the compared periods", () =>
    checkHistories(async ({ database, now, records, selection }) => {
      const buckets = await loadComparisonBuckets(database, TOPIC.id, selection, now);
      expect(buckets.map((bucket) => readMetrics(bucket, now))).toEqual(
        buckets.map((bucket) => computeMetrics(records, bucket, now)),
      );
    }));

  it("compares whole, consecutive calendar periods that end with the selected one", () =>
    checkHistories(async ({ database, now, selection }) => {
      const buckets = await loadComparisonBuckets(database, TOPIC.id, selection, now);
      const firstNumber = getPeriodNumber(selection.time, selection) - buckets.length + 1;
      expect(
        buckets.map(({ start, end }) =>
          [start - 1, start, end - 1, end].map((time) => getPeriodNumber(time, selection)),
        ),
      ).toEqual(buckets.map((_, index) => [-1, 0, 0, 1].map((step) => firstNumber + index + step)));
    }));

  it("gives the change from the first value to the last value of the period", () =>
    checkHistories(async ({ database, now, records, selection }) => {
      const { total, changeSinceFirst } = await loadPeriodSeries(database, TOPIC, selection, now);
      const { lastValue } = computeMetrics(records, total, now);
      expect(changeSinceFirst).toBe(
        lastValue === null ? null : sumValues([lastValue, -listValues(records)[0]]),
      );
    }));

  it("gives every overall figure of the whole history", () =>
    checkHistories(async ({ database, now, records }) => {
      expect(await loadOverallStatistics(database, TOPIC.id, now)).toEqual(
        computeOverallStatistics(records, now, { start: 0, end: Number.POSITIVE_INFINITY }),
      );
    }));

  it("gives every overall figure of a range", () =>
    checkHistories(async ({ database, now, records, selection }) => {
      const { total } = await loadPeriodSeries(database, TOPIC, selection, now);
      expect(await loadOverallStatistics(database, TOPIC.id, now, total)).toEqual(
        computeOverallStatistics(records, now, total),
      );
    }));

  it("finds the shortest interval when no two records share a minute", () =>
    checkHistories(async ({ records }) => {
      const durations = listIntervalDurations(records);
      const spacedRecords = records.filter(
        (_, index) => index === 0 || durations[index - 1] >= MINUTE_MS,
      );
      expect(await loadIntervalFigures(await createDatabase(spacedRecords), TOPIC.id)).toEqual(
        computeIntervalFigures(spacedRecords),
      );
    }));

  it("counts the last 90 days by local hour", () =>
    checkHistories(async ({ database, now, records, selection }) => {
      const { hourCounts } = await loadLoggingPatterns(
        database,
        TOPIC.id,
        selection.weekStart,
        now,
      );
      const hours = records
        .filter(
          ({ loggedAt }) => loggedAt <= now && getDayNumber(now) - getDayNumber(loggedAt) < 90,
        )
        .map(({ loggedAt }) => new Date(loggedAt).getHours());
      expect(hourCounts).toEqual(
        Array.from({ length: 24 }, (_, hour) => hours.filter((other) => other === hour).length),
      );
    }));

  it("counts each day of the heat map", () =>
    checkHistories(async ({ database, now, records, selection }) => {
      const { days } = await loadLoggingPatterns(database, TOPIC.id, selection.weekStart, now);
      const ages = records
        .filter(({ loggedAt }) => loggedAt <= now)
        .map(({ loggedAt }) => getDayNumber(now) - getDayNumber(loggedAt));
      expect(days.map((day) => day.recordCount).reverse()).toEqual(
        days.map((_, age) => ages.filter((other) => other === age).length),
      );
    }));

  it("lists every interval once across pages, scheduled records included", () =>
    checkHistories(async ({ database, now, records }) => {
      const scope = { topicIds: [TOPIC.id] };
      const first = await loadTimelinePage(database, scope, null, now);
      const second =
        first.olderCursor && (await loadTimelinePage(database, scope, first.olderCursor, now));
      const intervals = listIntervals([...first.records, ...(second?.records ?? [])]);
      expect(intervals.map((interval) => interval.durationMs)).toEqual(
        listIntervalDurations(records).reverse(),
      );
    }));

  it("gives the median of the last 30 intervals as the usual interval", () =>
    checkHistories(async ({ database, now, records }) => {
      const page = await loadTimelinePage(database, { topicIds: [TOPIC.id] }, null, now);
      let durations = listIntervalDurations(records)
        .slice(-30)
        .sort((a, b) => a - b);
      while (durations.length > 2) durations = durations.slice(1, -1);
      expect(getUsualInterval(listIntervals(page.records))).toBe(
        durations.length === 0 ? null : (durations[0] + durations.at(-1)) / 2,
      );
    }));
});
