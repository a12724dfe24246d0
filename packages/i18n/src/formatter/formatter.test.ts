import { DAY_MS, HOUR_MS, MINUTE_MS } from "@meantime/domain";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { loadFormatter } from "./formatter";

const SETTINGS = {
  theme: "system",
  language: "en",
  dateFormat: "DMY",
  hour24: true,
  weekStart: "mon",
};
const formatter = await loadFormatter(SETTINGS);
const parseTime = (text) => new Date(text).getTime();

describe("durations", () => {
  it.each([
    [0, "0m"],
    [59_999, "0m"],
    [2 * HOUR_MS, "2h"],
    [150 * MINUTE_MS, "2h 30m"],
    [DAY_MS + 5 * MINUTE_MS, "1d 5m"],
  ])("shows %i ms as %s", (durationMs, expected) => {
    expect(formatter.formatDuration(durationMs)).toBe(expected);
  });

  it("shows parts that add up to the duration floored to the minute", () => {
    const unitLengths = { d: DAY_MS, h: HOUR_MS, m: MINUTE_MS };
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 4000 * DAY_MS }), (durationMs) => {
        const parts = formatter.formatDuration(durationMs).split(" ");
        const totalMs = parts.reduce(
          (sum, part) => sum + Number.parseInt(part, 10) * unitLengths[part.at(-1)],
          0,
        );
        expect(totalMs).toBe(durationMs - (durationMs % MINUTE_MS));
      }),
      { seed: 1 },
    );
  });

  it("spells the units out for screen readers", () => {
    expect(formatter.formatSpokenDuration(65 * MINUTE_MS)).toBe("1 hour 5 minutes");
  });
});

describe("numbers", () => {
  it.each([
    [5.5 + 3.3 + 4.4, "13.2"],
    [-0, "0"],
    [-1234.5, "−1,234.5"],
    [0.000001, "0.000001"],
  ])("shows %d as %s", (value, expected) => {
    expect(formatter.formatNumber(value)).toBe(expected);
  });

  it.each([
    [1, "1 cup"],
    [2, "2 cups"],
    [1.5, "1.5 cups"],
  ])("pluralises a template's unit for %d", (value, expected) => {
    expect(formatter.formatValue({ unit: "cups", templateKey: "coffee" }, value)).toBe(expected);
  });

  it("shows a typed unit as typed", () => {
    expect(formatter.formatValue({ unit: "mugs", templateKey: null }, 1)).toBe("1 mugs");
  });
});

describe("dates and times", () => {
  it.each([
    ["YMD", "2027-01-14"],
    ["DMY", "14/01/2027"],
    ["MDY", "01/14/2027"],
  ])("follows the %s setting", async (dateFormat, expected) => {
    const { formatDate } = await loadFormatter({ ...SETTINGS, dateFormat });

    expect(formatDate(parseTime("2027-01-14T12:00"), "numeric")).toBe(expected);
  });

  it.each([
    ["00:05", "12:05 AM"],
    ["12:00", "12:00 PM"],
    ["15:20", "3:20 PM"],
  ])("shows %s as %s on a 12-hour clock", async (time, expected) => {
    const { formatTime } = await loadFormatter({ ...SETTINGS, hour24: false });

    expect(formatTime(parseTime(`2027-01-14T${time}`))).toBe(expected);
  });

  it.each([
    ["2027-01-14T00:00", "Today"],
    ["2027-01-13T23:59", "Yesterday"],
    ["2027-01-11T12:00", "Mon, 11 Jan"],
    ["2026-12-31T12:00", "31/12/2026"],
  ])("names the day of %s %s", (time, expected) => {
    expect(formatter.formatDay(parseTime(time), parseTime("2027-01-14T15:20"))).toBe(expected);
  });
});
