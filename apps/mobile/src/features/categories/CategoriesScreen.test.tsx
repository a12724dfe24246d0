import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { enterText, pressControl, renderApp } from "@meantime/dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

import { findTopic } from "../../repositories/topicRepository";

function openCategories() {
  return renderApp({
    categories: [
      { id: "health", name: "Health", sortOrder: 0 },
      { id: "money", name: "Money", sortOrder: 1 },
    ],
    topics: [
      buildTopic({ categoryId: "health" }),
      buildTopic({ id: "sleep", name: "Sleep", unit: "hours", categoryId: "health" }),
    ],
    records: [
      buildRecord("2027-01-14 09:00", { value: 250 }),
      buildRecord("2027-01-14 07:00", { topicId: "sleep", value: 8 }),
    ],
    url: "meantime://categories",
  });
}

async function createCategory(name) {
  await pressControl("New category");
  await enterText("Category name", name);
  await pressControl("Save");
}

it("lists the records of a category's topics in one timeline", async () => {
  await openCategories();

  await pressControl("Health");

  expect(screen.getByRole("button", { name: "Water · 09:00 · 250 ml" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sleep · 07:00 · 8 hours" })).toBeOnTheScreen();
});

it("shows one chart per topic of a category", async () => {
  await openCategories();

  await pressControl("Health");

  expect(screen.getByRole("img", { name: /Water.*highest 250 ml/ })).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: /Sleep.*highest 8 hours/ })).toBeOnTheScreen();
});

it("opens a category after creating it", async () => {
  await openCategories();

  await createCategory("Rest");

  expect(screen.getByRole("heading", { name: "Rest" })).toBeOnTheScreen();
});

it("moves a topic that is switched on into the category", async () => {
  await openCategories();
  await createCategory("Rest");
  await pressControl("Choose topics");

  await pressControl("Sleep", "switch");
  await pressControl("Done");

  expect(screen.getByRole("button", { name: "07:00 · 8 hours" })).toBeOnTheScreen();
});

it("returns a topic that is switched off again to its previous category", async () => {
  const { database } = await openCategories();
  await pressControl("Money");
  await pressControl("Choose topics");
  await pressControl("Sleep", "switch");

  await pressControl("Sleep", "switch");

  expect(await findTopic(database, "sleep")).toMatchObject({ categoryId: "health" });
});

it("shows the new name after renaming a category", async () => {
  await openCategories();
  await pressControl("Health");
  await pressControl("Rename category");

  await enterText("Category name", "Body");
  await pressControl("Save");

  expect(screen.getByRole("heading", { name: "Body" })).toBeOnTheScreen();
});

it("refuses to rename a category to the name of another", async () => {
  await openCategories();
  await pressControl("Health");
  await pressControl("Rename category");

  await enterText("Category name", "money");
  await pressControl("Save");

  expect(screen.getByText("Another category has this name")).toBeOnTheScreen();
});

it("returns to the remaining categories after deleting one", async () => {
  await openCategories();
  await pressControl("Health");

  await pressControl("Delete category");
  await pressControl("Delete");

  expect(screen.getByRole("button", { name: "Money" })).toBeOnTheScreen();
  expect(screen.queryByText("Health")).toBeNull();
  expect(screen.queryByText("That category no longer exists")).toBeNull();
});
