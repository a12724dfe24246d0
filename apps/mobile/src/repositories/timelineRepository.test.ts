import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { expect, it } from "vitest";

import { listTimelineRecords } from "./timelineRepository";

/** Oldest first. b, c and d share `loggedAt`; c and d also share `createdAt`. */
const RECORDS = [
  buildRecord(1000, { id: "a" }),
  buildRecord(2000, { id: "z-b", createdAt: 1 }),
  buildRecord(2000, { id: "c", createdAt: 2 }),
  buildRecord(2000, { id: "d", createdAt: 2 }),
  buildRecord(2500, { id: "tea", topicId: "tea" }),
  buildRecord(3000, { id: "e" }),
];

async function listRecords(request) {
  const topics = [buildTopic(), buildTopic({ id: "tea" })];
  const { database } = await createNodeServices({ topics, records: RECORDS });
  return listTimelineRecords(database, { topicIds: ["water"], cursor: null, limit: 9, ...request });
}

async function listIds(request) {
  return (await listRecords(request)).map(({ id }) => id);
}

it("orders equal timestamps by createdAt, then id", async () => {
  expect(await listIds({})).toEqual(["e", "d", "c", "z-b", "a"]);
});

it.each([
  ["older", ["z-b"]],
  ["notNewer", ["c"]],
  ["newer", ["d"]],
])("returns the record nearest to a %s cursor among equal timestamps", async (direction, ids) => {
  expect(await listIds({ cursor: { direction, key: RECORDS[2] }, limit: 1 })).toEqual(ids);
});

it("pages towards newer records by createdAt before id", async () => {
  const cursor = { direction: "newer", key: RECORDS[0] };

  expect(await listIds({ cursor, limit: 1 })).toEqual(["z-b"]);
});

it("includes the start of a range and excludes its end", async () => {
  expect(await listIds({ range: { start: 2000, end: 3000 } })).toEqual(["d", "c", "z-b"]);
});

it("takes each previous time from the record's own topic, also beyond the limit", async () => {
  const records = await listRecords({ topicIds: ["water", "tea"], limit: 3 });

  expect(records.map(({ id, previousLoggedAt }) => [id, previousLoggedAt])).toEqual([
    ["e", 2000],
    ["tea", null],
    ["d", 2000],
  ]);
});
