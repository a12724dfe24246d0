import { describe, expect, it } from "vitest";

import fixture from "./fixtures/version1.json";
import { parseBackup } from "./parseBackup";

const parseFixture = (overrides) => parseBackup(JSON.stringify({ ...fixture, ...overrides }));
const overrideFirst = (entities, fields) => [{ ...entities[0], ...fields }, ...entities.slice(1)];
const parseWithRecord = (fields) =>
  parseFixture({ records: overrideFirst(fixture.records, fields) });
const parseWithTopic = (fields) => parseFixture({ topics: overrideFirst(fixture.topics, fields) });

// Every release must open this fixture. Add a fixture for a new version; never edit this one.
describe("the version 1 fixture", () => {
  it("has its settings and category", async () => {
    expect(await parseFixture({})).toMatchObject({
      exportedAt: Date.UTC(2027, 0, 14, 14, 20),
      settings: {
        theme: "dark",
        language: "en",
        dateFormat: "YMD",
        hour24: false,
        weekStart: "sun",
      },
      categories: [{ id: "5b0f6c1e-7d0a-4c53-9a51-0c1d2e3f4a01", name: "Health", sortOrder: 0 }],
    });
  });

  it("has every field of its topic", async () => {
    expect((await parseFixture({})).topics[0]).toEqual({
      ...fixture.topics[0],
      createdAt: Date.UTC(2027, 0, 1, 9),
      updatedAt: Date.UTC(2027, 0, 2, 9, 30),
    });
  });

  it("has every field of its record", async () => {
    expect((await parseFixture({})).records[0]).toEqual({
      id: "c41d7f90-52e8-4b6a-b3f1-1a2b3c4d5e01",
      topicId: "8e2a9d44-31b7-4f0c-8d26-6a7b8c9d0e01",
      loggedAt: Date.UTC(2027, 0, 12, 6, 8),
      value: 72.4,
      note: null,
      createdAt: Date.UTC(2027, 0, 12, 6, 8, 12, 345),
      updatedAt: Date.UTC(2027, 0, 13, 7),
    });
  });
});

describe("ordinary variations", () => {
  it.each([
    ["a timestamp with an offset", { loggedAt: "2027-01-12T11:53:00.000+05:45" }],
    ["a timestamp with a space before the time", { loggedAt: "2027-01-12 06:08:00+00:00" }],
    ["a timestamp whose offset has no colon", { loggedAt: "2027-01-12T11:53:00+0545" }],
    ["a timestamp without milliseconds", { loggedAt: "2027-01-12T06:08:00Z" }],
    ["a timestamp without seconds", { loggedAt: "2027-01-12T06:08Z" }],
    ["a timestamp with microseconds", { loggedAt: "2027-01-12T06:08:00.000000+00:00" }],
    ["a floating-point error in a value", { value: 72.40000000000002 }],
    ["an omitted note", { note: undefined }],
    ["a blank note", { note: " " }],
    ["an unknown key", { mood: "good" }],
  ])("reads %s like the fixture", async (_name, fields) => {
    expect(await parseWithRecord(fields)).toEqual(await parseFixture({}));
  });

  it("requires a note when noteOptional is omitted", async () => {
    expect((await parseWithTopic({ noteOptional: undefined })).topics[0].noteOptional).toBe(false);
  });

  it("reads a null unit and an omitted reminder text as empty", async () => {
    const { topics } = await parseWithTopic({ unit: null, reminderText: undefined });
    expect(topics[0]).toMatchObject({ unit: "", reminderText: "" });
  });

  it("rounds a default value to the digit limits", async () => {
    expect((await parseWithTopic({ defaultValue: 0.1 + 0.2 })).topics[0].defaultValue).toBe(0.3);
  });

  it("keeps an unknown icon and colour", async () => {
    const fields = { icon: "zeppelin", color: "#123456" };
    expect((await parseWithTopic(fields)).topics[0]).toMatchObject(fields);
  });

  it("accepts an id that is not a UUID", async () => {
    expect((await parseWithRecord({ id: "r1" })).records[0].id).toBe("r1");
  });

  it("keeps a value that the topic's type hides", async () => {
    expect((await parseWithTopic({ recordType: "note" })).records[0].value).toBe(72.4);
  });

  it("counts a note's length in code points", async () => {
    const note = "💧".repeat(1000);
    expect((await parseWithRecord({ note })).records[0].note).toBe(note);
  });

  it("drops only the settings that it does not know", async () => {
    const { settings } = await parseFixture({
      settings: { language: "tlh", hour24: true, backupCode: "X" },
    });
    expect(settings).toStrictEqual({ hour24: true });
  });
});

describe("refusals", () => {
  it.each([
    ["an empty file", "", "malformed"],
    ["truncated JSON", JSON.stringify(fixture).slice(0, -40), "malformed"],
    ["null", "null", "notABackup"],
    ["an object without formatVersion", '{"name":"something else"}', "notABackup"],
    ["format version 2", '{"formatVersion":2,"logs":[]}', "newerVersion"],
  ])("refuses %s with its error code", async (_name, backupJson, code) => {
    await expect(parseBackup(backupJson)).rejects.toMatchObject({ code });
  });

  it.each([
    ["loggedAt", "2027-02-30T08:00:00Z"],
    ["loggedAt", "2027-01-12T06:08:00"],
    ["loggedAt", "9999-12-31T23:59:59-10:00"],
    ["createdAt", 1799734080000],
    ["value", "72.4"],
    ["value", 1e15],
    ["value", 999999999999999.9],
    ["note", 5],
    ["id", ""],
  ])("reports the path of a record's invalid %s, %j", async (name, value) => {
    await expect(parseWithRecord({ [name]: value })).rejects.toMatchObject({
      code: "invalidField",
      path: `records[0].${name}`,
    });
  });

  it("refuses a note of 1,001 characters", async () => {
    await expect(parseWithRecord({ note: "a".repeat(1001) })).rejects.toMatchObject({
      code: "invalidField",
      path: "records[0].note",
    });
  });

  it.each([
    ["name", ""],
    ["name", "a".repeat(41)],
    ["recordType", "photo"],
    ["reminderMinutes", 0],
    ["createdAt", undefined],
    ["id", undefined],
  ])("reports the path of a topic's invalid %s, %j", async (name, value) => {
    await expect(parseWithTopic({ [name]: value })).rejects.toMatchObject({
      code: "invalidField",
      path: `topics[0].${name}`,
    });
  });

  it.each([
    ["invalidField", "records", { records: undefined }],
    ["invalidField", "records[0]", { records: [null] }],
    ["duplicateId", "records[3]", { records: [...fixture.records, fixture.records[0]] }],
    ["duplicateId", "topics[2]", { topics: [...fixture.topics, fixture.topics[0]] }],
    [
      "duplicateId",
      "categories[1]",
      { categories: [fixture.categories[0], fixture.categories[0]] },
    ],
    ["missingReference", "records[2]", { topics: [fixture.topics[0]] }],
    ["missingReference", "topics[0]", { categories: [] }],
  ])("reports %s at %s", async (code, path, overrides) => {
    await expect(parseFixture(overrides)).rejects.toMatchObject({ code, path });
  });
});
