import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { expect, it } from "vitest";

import { loadTimelinePage } from "./timelinePages";

/** Records at one instant, newest first, whose values are their indexes. */
function buildSimultaneousRecords(count) {
  return Array.from({ length: count }, (_, index) =>
    buildRecord("2027-01-14 08:00", { id: `id-${999 - index}`, value: index }),
  );
}

async function createPageLoader(records, topicIds = ["water"]) {
  const topics = topicIds.map((id) => buildTopic({ id }));
  const { database, clock } = await createNodeServices({ topics, records });
  return (position) => loadTimelinePage(database, { topicIds }, position, clock.getTime());
}

async function loadAllPages(loadPage, position) {
  const pages = [await loadPage(position)];
  while (pages[0].newerCursor) pages.unshift(await loadPage(pages[0].newerCursor));
  while (pages.at(-1).olderCursor) pages.push(await loadPage(pages.at(-1).olderCursor));
  return pages;
}

function getValues(pages) {
  return pages.flatMap((page) => page.records.map(({ value }) => value));
}

function countDayRecords({ buckets }) {
  return buckets.reduce((count, bucket) => count + bucket.recordCount, 0);
}

it.each([0, 49, 50, 51, 150])("pages through %d equal timestamps once each", async (count) => {
  const loadPage = await createPageLoader(buildSimultaneousRecords(count));

  expect(getValues(await loadAllPages(loadPage, null))).toEqual([...Array(count).keys()]);
});

it.each([0, 24, 25, 75, 120, 199])("pages both ways from index %d", async (index) => {
  const records = buildSimultaneousRecords(200);
  const loadPage = await createPageLoader(records);

  const pages = await loadAllPages(loadPage, { direction: "around", key: records[index] });

  expect(getValues(pages)).toEqual([...Array(200).keys()]);
});

it("centres a page on a key", async () => {
  const records = buildSimultaneousRecords(200);
  const loadPage = await createPageLoader(records);

  const page = await loadPage({ direction: "around", key: records[100] });

  expect([page.records[0].value, page.records.at(-1).value]).toEqual([75, 124]);
});

it("returns the newest page for a key close to the newest record", async () => {
  const records = buildSimultaneousRecords(200);
  const loadPage = await createPageLoader(records);

  const page = await loadPage({ direction: "around", key: records[10] });

  expect([page.records[0].value, page.newerCursor]).toEqual([0, null]);
});

it("totals the whole day when the page holds only part of it", async () => {
  const loadPage = await createPageLoader(buildSimultaneousRecords(60));

  expect((await loadPage(null)).days[0].buckets).toMatchObject([{ recordCount: 60, sum: 1770 }]);
});

it("counts a day's records of a topic that appears only on the next page", async () => {
  const records = [
    ...buildSimultaneousRecords(50),
    buildRecord("2027-01-14 07:00", { topicId: "tea" }),
  ];
  const loadPage = await createPageLoader(records, ["water", "tea"]);

  expect((await loadPage(null)).days.map(countDayRecords)).toEqual([51]);
});

it("counts each day over several topics", async () => {
  const records = [
    buildRecord("2027-01-14 08:00"),
    buildRecord("2027-01-13 09:00", { topicId: "tea" }),
    buildRecord("2027-01-13 08:00"),
    buildRecord("2027-01-10 08:00", { topicId: "tea" }),
  ];
  const loadPage = await createPageLoader(records, ["water", "tea"]);

  expect((await loadPage(null)).days.map(countDayRecords)).toEqual([1, 2, 1]);
});

it("lists a scheduled record", async () => {
  const loadPage = await createPageLoader([
    buildRecord("2027-01-14 08:00", { value: 2 }),
    buildRecord("2027-01-14 18:00", { value: 3 }),
  ]);

  expect(getValues([await loadPage(null)])).toEqual([3, 2]);
});

it("leaves a scheduled record out of the day's sum", async () => {
  const loadPage = await createPageLoader([
    buildRecord("2027-01-14 08:00", { value: 2 }),
    buildRecord("2027-01-14 18:00", { value: 3 }),
  ]);

  const page = await loadPage(null);

  expect(page.days[0].buckets).toMatchObject([{ recordCount: 1, scheduledCount: 1, sum: 2 }]);
});
