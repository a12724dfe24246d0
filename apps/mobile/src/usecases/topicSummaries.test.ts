import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { expect, it } from "vitest";

import { loadTopicSections, loadTopicSummary } from "./topicSummaries";

async function summarizeRecords(records, topic = buildTopic()) {
  const { database, clock } = await createNodeServices({
    topics: [topic],
    records,
    now: "2027-01-14 15:20",
  });
  return loadTopicSummary(database, topic.id, clock.getTime());
}

it("totals only today's values", async () => {
  const { dayTotal } = await summarizeRecords([
    buildRecord("2027-01-13 23:59", { value: 100 }),
    buildRecord("2027-01-14 00:00", { value: 5.5 }),
    buildRecord("2027-01-14 09:00", { value: 3.3 }),
    buildRecord("2027-01-14 10:00", { value: 4.4 }),
  ]);

  expect(dayTotal).toBe(13.2);
});

it("leaves a scheduled record out of the last record and the total", async () => {
  const summary = await summarizeRecords([
    buildRecord("2027-01-14 08:00", { value: 1 }),
    buildRecord("2027-01-14 18:00", { value: 9 }),
  ]);

  expect(summary).toMatchObject({ lastRecord: { value: 1 }, dayTotal: 1 });
});

it("has no total for a topic that has become note-only", async () => {
  const records = [buildRecord("2027-01-14 08:00", { value: 5 })];

  const { dayTotal } = await summarizeRecords(records, buildTopic({ recordType: "note" }));

  expect(dayTotal).toBeNull();
});

it("counts the reminder from a scheduled record", async () => {
  const topic = buildTopic({ reminderEnabled: true, reminderMinutes: 60 });

  const { reminderDueAt } = await summarizeRecords([buildRecord("2027-01-14 18:00")], topic);

  expect(reminderDueAt).toBe(parseLocalTime("2027-01-14 19:00"));
});

it("gives a cumulative topic the difference from the previous logged day", async () => {
  const { dayTotal } = await summarizeRecords(
    [
      buildRecord("2027-01-02 08:00", { value: 47_798 }),
      buildRecord("2027-01-10 08:00", { value: 48_000 }),
      buildRecord("2027-01-10 18:00", { value: 48_210 }),
    ],
    buildTopic({ cumulative: true }),
  );

  expect(dayTotal).toBe(412);
});

it("orders equal timestamps by createdAt, then id", async () => {
  const { lastRecord } = await summarizeRecords([
    buildRecord("2027-01-14 08:00", { id: "b", createdAt: 2 }),
    buildRecord("2027-01-14 08:00", { id: "c", createdAt: 1 }),
    buildRecord("2027-01-14 08:00", { id: "a", createdAt: 2 }),
  ]);

  expect(lastRecord.id).toBe("b");
});

it("lists the categories that have topics, then the uncategorised topics", async () => {
  const { database, clock } = await createNodeServices({
    categories: [
      { id: "empty", name: "Empty", sortOrder: 0 },
      { id: "health", name: "Health", sortOrder: 1 },
    ],
    topics: [buildTopic({ id: "coffee" }), buildTopic({ categoryId: "health" })],
  });

  const sections = await loadTopicSections(database, clock.getTime());

  expect(sections.map(({ category }) => category?.name)).toEqual(["Health", undefined]);
});
