import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { expect, it } from "vitest";

import { findRecord } from "../repositories/recordRepository";
import { listTopics } from "../repositories/topicRepository";
import { deleteTopic, reorderTopics, saveTopic } from "./topics";

const RECORD = buildRecord("2027-01-14 08:00", { value: 250 });

function createServices() {
  return createNodeServices({
    topics: [buildTopic(), buildTopic({ id: "coffee", sortOrder: 1 })],
    records: [RECORD],
  });
}

async function listTopicIds({ database }) {
  return (await listTopics(database)).map((topic) => topic.id);
}

it("adds a new topic at the end", async () => {
  const services = await createServices();

  await saveTopic(services, "apples", buildTopic());

  expect(await listTopicIds(services)).toEqual(["water", "coffee", "apples"]);
});

it("leaves the records unchanged when the record type changes", async () => {
  const services = await createServices();

  await saveTopic(services, "water", buildTopic({ recordType: "note" }));

  expect(await findRecord(services.database, RECORD.id)).toEqual(RECORD);
});

it("deletes the records with their topic", async () => {
  const services = await createServices();

  await deleteTopic(services, "water");

  expect(await findRecord(services.database, RECORD.id)).toBeNull();
});

it("stores a new order", async () => {
  const services = await createServices();

  await reorderTopics(services, ["coffee", "water"]);

  expect(await listTopicIds(services)).toEqual(["coffee", "water"]);
});
