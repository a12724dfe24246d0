import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { formatFileDate } from "@meantime/domain";
import { expect, it } from "vitest";

import {
  countReportRecords,
  findPeriodError,
  findRequestError,
  getPresetPeriod,
} from "./reportRequest";

function buildPeriod(firstDay, lastDay) {
  return {
    firstDay: parseLocalTime(`${firstDay} 12:00`),
    lastDay: parseLocalTime(`${lastDay} 12:00`),
  };
}

it.each([
  ["last7Days", "2027-03-30"],
  ["last30Days", "2027-03-07"],
  ["thisMonth", "2027-04-01"],
  ["thisYear", "2027-01-01"],
  ["last12Months", "2026-04-06"],
])("the preset %s runs from %s to today", (preset, expectedFirstDay) => {
  const { firstDay, lastDay } = getPresetPeriod(preset, parseLocalTime("2027-04-05 00:10"));

  expect([firstDay, lastDay].map(formatFileDate)).toEqual([expectedFirstDay, "2027-04-05"]);
});

it.each([
  ["last7Days", -1, "2027-03-23", "2027-03-29"],
  ["thisMonth", -2, "2027-02-01", "2027-02-28"],
  ["lastYear", -2, "2024-01-01", "2024-12-31"],
  ["lastYear", 1, "2027-01-01", "2027-04-05"],
])("the preset %s at offset %i runs from %s to %s", (preset, offset, ...expectedDays) => {
  const { firstDay, lastDay } = getPresetPeriod(preset, parseLocalTime("2027-04-05 00:10"), offset);

  expect([firstDay, lastDay].map(formatFileDate)).toEqual(expectedDays);
});

it("the preset lastYear covers the whole previous year", () => {
  const { firstDay, lastDay } = getPresetPeriod("lastYear", parseLocalTime("2029-01-01 00:10"));

  expect([firstDay, lastDay].map(formatFileDate)).toEqual(["2028-01-01", "2028-12-31"]);
});

it.each([
  ["2027-03-14", "2027-03-14", null],
  ["2027-03-15", "2027-03-14", "startAfterEnd"],
  ["2028-01-01", "2028-12-31", null],
  ["2026-10-24", "2027-10-24", null],
  ["2026-10-24", "2027-10-25", "rangeTooLong"],
])("the period %s to %s has the error %s", (firstDay, lastDay, expectedError) => {
  expect(findPeriodError(buildPeriod(firstDay, lastDay))).toBe(expectedError);
});

it.each([
  [[], 0, "noTopic"],
  [["water"], 20_000, null],
  [["water"], 20_001, "tooManyLogs"],
])("a request for %j with %i records has the error %s", (topicIds, recordCount, expectedError) => {
  const request = { ...buildPeriod("2027-01-01", "2027-01-31"), topicIds };

  expect(findRequestError(request, recordCount)).toBe(expectedError);
});

it("includes scheduled records in a request's record count", async () => {
  const records = [buildRecord("2027-01-14 08:00"), buildRecord("2027-01-15 08:00")];
  const { database, clock } = await createNodeServices({ topics: [buildTopic()], records });
  const request = { ...buildPeriod("2027-01-01", "2027-01-31"), topicIds: ["water"] };

  const recordCounts = await countReportRecords(database, request, clock.getTime());

  expect(recordCounts.get("water")).toBe(2);
});
