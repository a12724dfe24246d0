import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { describe, expect, it } from "vitest";

import { upsertWidgetConfig } from "../../repositories/widgetConfigRepository";
import { loadWidgetContent } from "./widgetContent";

async function loadContent(
  kind,
  { topicIds = ["water"], now = "2027-01-14 15:20", weekStart = "mon", ...dataset } = {},
) {
  const { database } = await createNodeServices({ topics: [buildTopic()], ...dataset });
  const widget = { widgetId: "7", kind };
  if (topicIds) await upsertWidgetConfig(database, { ...widget, topicIds });
  return loadWidgetContent(database, widget, weekStart, parseLocalTime(now));
}

async function loadDayTotals(options) {
  return (await loadContent("weekly", options)).days.map((day) => day.total);
}

describe.each(["lastLog", "myLogs", "weekly"])("the %s widget", (kind) => {
  it("reports that it is not configured", async () => {
    expect((await loadContent(kind, { topicIds: null })).reason).toBe("notConfigured");
  });

  it("reports that its topic was deleted", async () => {
    expect((await loadContent(kind, { topicIds: ["missing"] })).reason).toBe("topicDeleted");
  });
});

describe("Last log", () => {
  it("has no record for a topic without logs", async () => {
    expect((await loadContent("lastLog")).lastRecord).toBeNull();
  });

  it("shows the newest record that is not scheduled", async () => {
    const records = [
      buildRecord("2027-01-14 08:00", { value: 1 }),
      buildRecord("2027-01-14 09:00", { value: 2 }),
      buildRecord("2027-01-14 18:00", { value: 3 }),
    ];

    expect((await loadContent("lastLog", { records })).lastRecord.value).toBe(2);
  });
});

describe("My logs", () => {
  it("lists its remaining topics in the chosen order", async () => {
    const { topics } = await loadContent("myLogs", {
      topics: [buildTopic({ id: "coffee" }), buildTopic()],
      topicIds: ["water", "missing", "coffee"],
    });

    expect(topics.map((topic) => topic.id)).toEqual(["water", "coffee"]);
  });
});

describe("Weekly summary", () => {
  const records = [
    buildRecord("2027-01-10 08:00", { value: 1 }),
    buildRecord("2027-01-11 08:00", { value: 2 }),
    buildRecord("2027-01-11 09:00", { value: 3 }),
  ];

  it("sums each day of the week", async () => {
    expect(await loadDayTotals({ records })).toEqual([5, null, null, null, null, null, null]);
  });

  it("starts on the chosen first weekday", async () => {
    const totals = await loadDayTotals({ records, weekStart: "sun" });

    expect(totals).toEqual([1, 5, null, null, null, null, null]);
  });

  it("starts empty when a new week begins", async () => {
    const { week } = await loadContent("weekly", { records, now: "2027-01-18 00:05" });

    expect(week).toMatchObject({ start: parseLocalTime("2027-01-18 00:00"), recordCount: 0 });
  });

  it("shows differences for a cumulative topic", async () => {
    const totals = await loadDayTotals({ records, topics: [buildTopic({ cumulative: true })] });

    expect(totals).toEqual([2, null, null, null, null, null, null]);
  });

  it("counts the logs of a note-only topic", async () => {
    const totals = await loadDayTotals({ records, topics: [buildTopic({ recordType: "note" })] });

    expect(totals).toEqual([2, null, null, null, null, null, null]);
  });
});
