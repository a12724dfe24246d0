import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { getPeriodRange, splitRange } from "@meantime/domain";
import { loadFormatter } from "@meantime/i18n";
import { describe, expect, it } from "vitest";

import { describeLastLog, describeWeek } from "./widgetTexts";

const settings = { language: "en", dateFormat: "DMY", hour24: true, weekStart: "mon" };
const context = {
  settings,
  formatter: await loadFormatter(settings),
  now: parseLocalTime("2027-01-14 15:20"),
};

function describeRecord(time, overrides = { value: 250 }) {
  return describeLastLog(buildTopic(), buildRecord(time, overrides), context);
}

function describeTotals(topicOverrides, totals) {
  const range = getPeriodRange("week", context.now, "mon");
  const days = splitRange(range, "day").map((day, index) => ({
    ...day,
    total: totals[index] ?? null,
  }));
  const total = totals.length === 0 ? null : totals.reduce((sum, value) => sum + value);
  const week = { ...range, recordCount: totals.length, total };
  return describeWeek({ topic: buildTopic(topicOverrides), week, days }, context);
}

describe("describeLastLog", () => {
  it.each([
    ["2027-01-14 08:40", "Thu, 14 Jan, 08:40"],
    ["2027-01-13 23:55", "Wed, 13 Jan, 23:55"],
    ["2026-12-31 08:40", "31/12/2026, 08:40"],
  ])("dates %s as %s, which stays true after midnight", (time, expected) => {
    expect(describeRecord(time).loggedAt).toBe(expected);
  });

  it.each([
    ["2027-01-14 14:21", "59m ago"],
    ["2027-01-14 08:40", "6h ago"],
    ["2027-01-12 10:00", "2d 5h ago"],
  ])("rounds the time since %s down to %s", (time, expected) => {
    expect(describeRecord(time).timeSince).toBe(expected);
  });

  it("treats zero as a value", () => {
    expect(describeRecord("2027-01-14 08:40", { value: 0 }).figure).toEqual({
      number: "0",
      unit: "ml",
    });
  });

  it("speaks the note of a record without a value", () => {
    expect(
      describeRecord("2027-01-14 08:40", { value: null, note: "Repotted" }).spokenSummary,
    ).toBe("Water · Repotted · 6 hours ago · Thu, 14 Jan, 08:40");
  });
});

describe("describeWeek", () => {
  it("speaks the week's total and each logged day", () => {
    expect(describeTotals({}, [1000, 250]).spokenSummary).toBe(
      "Water · 11 Jan – 17 Jan · 1,250 ml · Monday · 1,000 ml · Tuesday · 250 ml",
    );
  });

  it("signs the differences of a cumulative topic", () => {
    const { dayLabels } = describeTotals({ cumulative: true }, [0.4, -0.3]);

    expect(dayLabels).toEqual(["+0.4", "−0.3", "", "", "", "", ""]);
  });

  it("totals a note-only topic in logs", () => {
    expect(describeTotals({ recordType: "note" }, [2, 1]).figure.number).toBe("3 logs");
  });

  it("says that a week has no logs", () => {
    expect(describeTotals({}, []).spokenSummary).toBe(
      "Water · 11 Jan – 17 Jan · No logs this week",
    );
  });
});
