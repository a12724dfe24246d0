import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { parseSearchQuery } from "@meantime/domain";
import { expect, it } from "vitest";

import { loadSearchResults } from "./search";

async function runSearch(text, { topics = [buildTopic()], records = [], locale = "en" }) {
  const { database } = await createNodeServices({ topics, records });
  return loadSearchResults(database, parseSearchQuery(text, locale));
}

function buildRecords(fields) {
  const start = parseLocalTime("2027-01-01 08:00");
  return fields.map((overrides, index) => buildRecord(start + index * 60_000, overrides));
}

function getField({ records }, field) {
  return records.map(({ record }) => record[field]);
}

it.each([
  ["HEAD", "headache"],
  ["ÄRGER", "Ärger"],
  ["ГОЛОВ", "голова"],
  ["STRASSE", "Straße"],
  ["οδοσ", "ΟΔΟΣ"],
  ["istanbul", "İstanbul"],
  ["頭痛", "軽い頭痛あり"],
  [" head ", "headache"],
  ["%", "100% sure"],
  ["_", "snake_case"],
  ["'", "it's"],
  ['"', 'a "quote"'],
  ["\\", "back\\slash"],
])("%j finds only the note %j", async (text, note) => {
  const results = await runSearch(text, { records: buildRecords([{ note }, { note: "other" }]) });

  expect(getField(results, "note")).toEqual([note]);
});

it.each([
  ["5", "en", 5],
  ["72,5", "en", 72.5],
  ["72,5", "de", 72.5],
  ["-5", "en", -5],
  ["0", "en", 0],
  ["۱۵", "ar", 15],
  ["123456789.123456", "en", 123456789.123456],
])("%j in %s finds only the value %d", async (text, locale, expectedValue) => {
  const values = [5, 15, 5.5, 72.5, -5, 0, 123456789.123456];
  const records = buildRecords(values.map((value) => ({ value })));

  expect(getField(await runSearch(text, { records, locale }), "value")).toEqual([expectedValue]);
});

it("finds topics by any part of their name", async () => {
  const topics = [buildTopic(), buildTopic({ id: "anger", name: "Täglicher Ärger" })];

  const results = await runSearch("ärg", { topics });

  expect(results.topics.map(({ id }) => id)).toEqual(["anger"]);
});

it("merges note and value matches of all topics, newest first and once each", async () => {
  const topics = [buildTopic(), buildTopic({ id: "tea", name: "Tea" })];
  const records = buildRecords([
    { id: "value", value: 5 },
    { id: "note", note: "5 minutes", topicId: "tea" },
    { id: "both", value: 5, note: "5 again" },
    { id: "other-topic", value: 5, topicId: "tea" },
  ]);

  const results = await runSearch("5", { topics, records });

  expect(getField(results, "id")).toEqual(["other-topic", "both", "note", "value"]);
});

it("returns exactly 200 matches without truncation", async () => {
  const records = buildRecords(Array(200).fill({ note: "headache" }));

  const results = await runSearch("head", { records });

  expect([results.records.length, results.isTruncated]).toEqual([200, false]);
});

it("counts topics towards the limit", async () => {
  const records = buildRecords(Array(200).fill({ note: "water" }));

  const results = await runSearch("water", { records });

  expect([results.records.length, results.isTruncated]).toEqual([199, true]);
});

it.each([
  ["note", "head"],
  ["value", "5"],
])("keeps the newest 200 of 250 %s matches", async (_field, text) => {
  const records = buildRecords(
    Array.from({ length: 250 }, (_, index) => ({ id: `r${index}`, value: 5, note: "headache" })),
  );

  const ids = getField(await runSearch(text, { records }), "id");

  expect([ids[0], ids.at(-1)]).toEqual(["r249", "r50"]);
});

it("returns at most 200 topics", async () => {
  const topics = Array.from({ length: 201 }, (_, index) => buildTopic({ id: `topic-${index}` }));

  expect((await runSearch("water", { topics })).topics).toHaveLength(200);
});

it("has no query for blank text", () => {
  expect(parseSearchQuery(" \u3000", "en")).toBeNull();
});
