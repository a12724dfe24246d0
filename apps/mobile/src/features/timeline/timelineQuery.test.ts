import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { HOUR_MS } from "@meantime/domain";
import { InfiniteQueryObserver } from "@tanstack/react-query";
import { afterEach, expect, it, vi } from "vitest";

import { queryClient } from "../../state/queryClient";
import { deleteRecord, saveRecord } from "../../usecases/records";
import { buildTimelineItems } from "./timelineItems";
import { createTimelineQueryOptions, fetchAdjacentPage } from "./timelineQuery";

/** Newest first; each value is the record's index. */
const RECORDS = Array.from({ length: 2000 }, (_, index) =>
  buildRecord(parseLocalTime("2027-01-14 08:00") - index * HOUR_MS, { value: index }),
);

afterEach(() => queryClient.clear());

async function openTimeline(anchor = null) {
  const services = await createNodeServices({ topics: [buildTopic()], records: RECORDS });
  const options = createTimelineQueryOptions(services, "list", { topicIds: ["water"] }, anchor);
  const observer = new InfiniteQueryObserver(queryClient, options);
  observer.subscribe(() => undefined);

  async function loadPages(direction, pageCount) {
    for (let index = 0; index < pageCount; index++) {
      await fetchAdjacentPage(observer.getCurrentResult(), options.queryKey, direction);
    }
  }

  async function getPages() {
    await new Promise((resolve) => setImmediate(resolve));
    await vi.waitUntil(() => queryClient.isFetching() === 0);
    return observer.getCurrentResult().data.pages;
  }

  async function getValues() {
    return (await getPages()).flatMap((page) => page.records.map(({ value }) => value));
  }

  return { services, loadPages, getPages, getValues };
}

function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

it("keeps every page that was scrolled through", async () => {
  const { loadPages, getValues } = await openTimeline();

  await loadPages("older", 33);

  expect(await getValues()).toEqual(createRange(0, 1699));
});

it("shows a record that was added during deep scrolling", async () => {
  const { services, loadPages, getValues } = await openTimeline();
  await loadPages("older", 33);

  await saveRecord(services, {
    id: "new",
    topicId: "water",
    value: -1,
    note: null,
    loggedAt: null,
  });

  expect(await getValues()).toEqual(createRange(-1, 1698));
});

it("loses only the anchor record when it is deleted after paging both ways", async () => {
  const { services, loadPages, getValues } = await openTimeline(RECORDS[1000]);
  await loadPages("newer", 2);
  await loadPages("older", 1);

  await deleteRecord(services, RECORDS[1000].id);

  expect(await getValues()).toEqual([...createRange(875, 999), ...createRange(1001, 1075)]);
});

it("loads both directions when they are requested at once", async () => {
  const { loadPages, getValues } = await openTimeline(RECORDS[1000]);
  await getValues();

  await Promise.all([loadPages("older", 1), loadPages("newer", 1)]);

  expect(await getValues()).toEqual(createRange(925, 1074));
});

it("starts the rows with a record, not a day header, while newer pages remain", async () => {
  const { getPages } = await openTimeline(RECORDS[1000]);

  expect(buildTimelineItems(await getPages())[0]).toMatchObject({ type: "record", isFirst: false });
});
