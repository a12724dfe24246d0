import { describe, expect, it } from "vitest";

import { listTopicMetrics, METRICS, roundAverage } from "./metrics";
import { getBucketMetric } from "./series";

describe("listTopicMetrics", () => {
  it("offers a note-only topic the log count alone", () => {
    expect(listTopicMetrics({ recordType: "note", cumulative: true })).toEqual(["logCount"]);
  });

  it("opens a cumulative topic on its last value", () => {
    expect(listTopicMetrics({ recordType: "number", cumulative: true })[0]).toBe("lastValue");
  });

  it("offers a cumulative topic all seven metrics", () => {
    const metrics = listTopicMetrics({ recordType: "number", cumulative: true });
    expect(new Set(metrics)).toEqual(new Set(METRICS));
  });
});

describe("getBucketMetric", () => {
  it("shows sums in the hourly bars of an average per day", () => {
    expect(getBucketMetric("averagePerDay", "hour")).toBe("sum");
  });
});

describe("roundAverage", () => {
  it.each([
    [1665.333, 1665],
    [237.857, 237.9],
    [-72.46, -72.5],
    [10 / 3, 3.33],
    [1 / 24, 0.0417],
    [-0.00000001, 0],
  ])("rounds %d to %d", (average, expected) => {
    expect(roundAverage(average)).toBe(expected);
  });
});
