import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { expect, it } from "vitest";

import { listCategories } from "../repositories/categoryRepository";
import { countTopicRecords } from "../repositories/recordRepository";
import { findTopic } from "../repositories/topicRepository";
import {
  createCategory,
  DuplicateCategoryNameError,
  deleteCategory,
  renameCategory,
  reorderCategories,
  setTopicCategory,
} from "./categories";

function createServices() {
  return createNodeServices({
    categories: [
      { id: "health", name: "Health", sortOrder: 0 },
      { id: "money", name: "Money", sortOrder: 1 },
    ],
    topics: [buildTopic({ categoryId: "health" })],
    records: [buildRecord("2027-01-14 08:00")],
  });
}

async function listNames({ database }) {
  return (await listCategories(database)).map(({ name }) => name);
}

it("adds a new category at the end", async () => {
  const services = await createServices();

  await createCategory(services, "Baby");

  expect(await listNames(services)).toEqual(["Health", "Money", "Baby"]);
});

it("returns the existing category for a name that differs only in case", async () => {
  expect((await createCategory(await createServices(), "HEALTH")).id).toBe("health");
});

it("renames a category, also to its own name in another case", async () => {
  const services = await createServices();

  await renameCategory(services, "health", "HEALTH");

  expect(await listNames(services)).toEqual(["HEALTH", "Money"]);
});

it("rejects the name of another category", async () => {
  const services = await createServices();

  await expect(renameCategory(services, "health", "money")).rejects.toThrow(
    DuplicateCategoryNameError,
  );
  expect(await listNames(services)).toEqual(["Health", "Money"]);
});

it("stores a new order", async () => {
  const services = await createServices();

  await reorderCategories(services, ["money", "health"]);

  expect(await listNames(services)).toEqual(["Money", "Health"]);
});

it("leaves the topics of a deleted category uncategorised, with their records", async () => {
  const services = await createServices();

  await deleteCategory(services, "health");

  expect((await findTopic(services.database, "water")).categoryId).toBeNull();
  expect(await countTopicRecords(services.database, "water")).toBe(1);
});

it("moves a topic to another category", async () => {
  const services = await createServices();

  await setTopicCategory(services, "water", "money");

  expect((await findTopic(services.database, "water")).categoryId).toBe("money");
});
