import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";

import { countTopicRecords, findRecord } from "../repositories/recordRepository";
import { deleteRecord, saveRecord, undoRecordChange } from "./records";

const ORIGINAL = buildRecord("2027-01-14 08:00:12.345", {
  id: "original",
  value: 5,
  note: "Before",
});
const NEW_INPUT = { id: "new", topicId: "water", loggedAt: null, value: 1, note: null };
const EDIT_INPUT = { ...NEW_INPUT, id: "original", loggedAt: ORIGINAL.loggedAt, value: 7 };

function createServices() {
  return createNodeServices({
    topics: [buildTopic()],
    records: [ORIGINAL],
    now: "2027-01-14 15:20",
  });
}

describe("saveRecord", () => {
  it("logs at the moment of saving when no time is given", async () => {
    const services = await createServices();

    await saveRecord(services, NEW_INPUT);

    expect(await findRecord(services.database, "new")).toMatchObject({
      loggedAt: parseLocalTime("2027-01-14 15:20"),
    });
  });

  it("keeps createdAt when it edits", async () => {
    const services = await createServices();

    await saveRecord(services, EDIT_INPUT);

    expect(await findRecord(services.database, "original")).toMatchObject({
      value: 7,
      createdAt: ORIGINAL.createdAt,
    });
  });

  it("keeps the original when an edit fails at its INSERT", async () => {
    const services = await createServices();
    services.sqlFaults.fault = { pattern: /INSERT/, message: "disk I/O error" };

    await expect(saveRecord(services, EDIT_INPUT)).rejects.toThrow("disk I/O error");

    expect(await findRecord(services.database, "original")).toEqual(ORIGINAL);
  });

  it("saves once when updating the widgets fails afterwards", async () => {
    const services = await createServices();
    services.widgetUpdater.updateWidgets = () => Promise.reject(new Error("widget failure"));

    await saveRecord(services, NEW_INPUT);

    await vi.waitFor(() => expect(services.loggedErrors).toHaveLength(1));
    expect(await countTopicRecords(services.database, "water")).toBe(2);
  });

  it("stores any value and note exactly", async () => {
    const services = await createServices();
    const anyValue = fc
      .tuple(
        fc.integer({ min: -(10 ** 15) + 1, max: 10 ** 15 - 1 }),
        fc.integer({ min: 0, max: 6 }),
      )
      .map(([digits, fractionLength]) => Number(`${digits}e-${fractionLength}`));

    await fc.assert(
      fc.asyncProperty(anyValue, fc.string({ unit: "grapheme" }), async (value, note) => {
        await saveRecord(services, { ...NEW_INPUT, value, note });
        expect(await findRecord(services.database, "new")).toMatchObject({ value, note });
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe("undoRecordChange", () => {
  it("removes a new record", async () => {
    const services = await createServices();

    await undoRecordChange(services, await saveRecord(services, NEW_INPUT));

    expect(await findRecord(services.database, "new")).toBeNull();
  });

  it("restores an edited record", async () => {
    const services = await createServices();

    await undoRecordChange(services, await saveRecord(services, EDIT_INPUT));

    expect(await findRecord(services.database, "original")).toEqual(ORIGINAL);
  });

  it("restores a deleted record", async () => {
    const services = await createServices();

    await undoRecordChange(services, await deleteRecord(services, "original"));

    expect(await findRecord(services.database, "original")).toEqual(ORIGINAL);
  });
});
