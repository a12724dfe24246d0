import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { expect, it } from "vitest";

import { loadDailyTotals } from "./categoryTotals";

const RANGE = {
  start: parseLocalTime("2027-01-12 00:00"),
  end: parseLocalTime("2027-01-15 00:00"),
};

async function loadTotals(topics, records) {
  const { database, clock } = await createNodeServices({ topics, records });
  const series = await loadDailyTotals(database, topics, RANGE, clock.getTime());
  return series.map(({ days }) => days.map(({ total }) => total));
}

it("sums each topic separately, without scheduled records", async () => {
  const totals = await loadTotals(
    [buildTopic(), buildTopic({ id: "coffee" })],
    [
      buildRecord("2027-01-12 08:00", { value: 2 }),
      buildRecord("2027-01-12 09:00", { value: 3 }),
      buildRecord("2027-01-14 08:00", { topicId: "coffee", value: 1 }),
      buildRecord("2027-01-14 20:00", { topicId: "coffee", value: 7 }),
    ],
  );

  expect(totals).toEqual([
    [5, null, null],
    [null, null, 1],
  ]);
});

it("gives a cumulative topic the difference from its previous logged day", async () => {
  const totals = await loadTotals(
    [buildTopic({ cumulative: true })],
    [
      buildRecord("2027-01-02 08:00", { value: 1000 }),
      buildRecord("2027-01-12 08:00", { value: 1040 }),
      buildRecord("2027-01-14 08:00", { value: 1100 }),
    ],
  );

  expect(totals).toEqual([[40, null, 60]]);
});

it("gives a note-only topic its record count", async () => {
  const records = ["2027-01-13 08:00", "2027-01-13 09:00"].map((time) =>
    buildRecord(time, { value: null, note: "Slept well" }),
  );

  expect(await loadTotals([buildTopic({ recordType: "note" })], records)).toEqual([
    [null, 2, null],
  ]);
});
