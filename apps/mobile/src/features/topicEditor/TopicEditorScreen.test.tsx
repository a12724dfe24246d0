import { buildRecord, buildTopic } from "@meantime/dev/builders";
import {
  enterText,
  listFocusedLabels,
  pressControl,
  renderApp,
} from "@meantime/dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

import { findTopic } from "../../repositories/topicRepository";

async function openEditor(topic, records) {
  const services = await renderApp({ topics: [topic], records, url: "meantime://topics/water" });
  await pressControl("Edit topic");
  return services;
}

it("acceptance check 2: the water template puts a topic with its unit on Home", async () => {
  await renderApp();

  await pressControl("Use a template");
  await pressControl("Water");
  await pressControl("Save");

  expect(screen.getByRole("button", { name: "Water" })).toBeOnTheScreen();
  expect(screen.getByText(/\bml\b/)).toBeOnTheScreen();
});

it("blocks saving without a name", async () => {
  await renderApp();

  await pressControl("Create topic");
  await pressControl("Save");

  expect(screen.getByText("This can’t be empty")).toBeOnTheScreen();
});

it("focuses the empty name of a new topic", async () => {
  await renderApp();

  await pressControl("Create topic");

  expect(await listFocusedLabels()).toEqual(["Name"]);
});

it("asks before discarding an edited name", async () => {
  await openEditor(buildTopic());
  await enterText("Name", "Tea");

  await pressControl("Back");

  expect(screen.getByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
});

it("assigns the topic to a category created in the editor", async () => {
  await openEditor(buildTopic());

  await pressControl("Category");
  await enterText("New category", "Health");
  await pressControl("Add");
  await pressControl("Save");

  expect(screen.getByRole("heading", { name: "Health" })).toBeOnTheScreen();
});

it("keeps pluralising a template's unit when only the name is edited", async () => {
  await openEditor(buildTopic({ unit: "cups", templateKey: "coffee" }), [
    buildRecord("2027-01-13 08:00"),
  ]);

  await enterText("Name", "Espresso");
  await pressControl("Save");

  expect(screen.getByText("1 cup")).toBeOnTheScreen();
});

it("stops pluralising a template's unit once it is edited", async () => {
  await openEditor(buildTopic({ unit: "cups", templateKey: "coffee" }), [
    buildRecord("2027-01-13 08:00"),
  ]);

  await enterText("Unit", "mugs");
  await pressControl("Save");

  expect(screen.getByText("1 mugs")).toBeOnTheScreen();
});

describe("deleting a topic", () => {
  const records = [buildRecord("2027-01-13 08:00"), buildRecord("2027-01-14 08:00")];

  it("says how many records will be deleted", async () => {
    await openEditor(buildTopic(), records);

    await pressControl("Delete topic");

    expect(screen.getByText(/Its 2 logs will be deleted too/)).toBeOnTheScreen();
  });

  it("keeps the topic when the confirmation is cancelled", async () => {
    const { database } = await openEditor(buildTopic(), records);
    await pressControl("Delete topic");

    await pressControl("Cancel");

    expect(await findTopic(database, "water")).toMatchObject({ name: "Water" });
  });

  it("returns to Home once confirmed", async () => {
    await openEditor(buildTopic(), records);
    await pressControl("Delete topic");

    await pressControl("Delete");

    expect(screen.getByText("No topics yet")).toBeOnTheScreen();
  });

  it("names the deleted topic in a toast", async () => {
    await openEditor(buildTopic(), records);
    await pressControl("Delete topic");

    await pressControl("Delete");

    expect(screen.getByText("“Water” deleted")).toBeOnTheScreen();
  });
});
