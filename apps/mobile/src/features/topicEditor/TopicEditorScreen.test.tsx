import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { enterText, pressControl, renderApp } from "@meantime/dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

async function openEditor(topic, records) {
  await renderApp({ topics: [topic], records, url: "meantime://topics/water" });
  await pressControl("Edit topic");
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

it("creates a category in place", async () => {
  await openEditor(buildTopic());

  await pressControl("Category");
  await enterText("New category", "Health");
  await pressControl("Add");
  await pressControl("Save");

  expect(screen.getByRole("heading", { name: "Health" })).toBeOnTheScreen();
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

  it("says how many records go with it", async () => {
    await openEditor(buildTopic(), records);

    await pressControl("Delete topic");

    expect(screen.getByText(/Its 2 logs will be deleted too/)).toBeOnTheScreen();
  });

  it("returns to Home once confirmed", async () => {
    await openEditor(buildTopic(), records);

    await pressControl("Delete topic");
    await pressControl("Delete");

    expect(screen.getByText("No topics yet")).toBeOnTheScreen();
    expect(screen.getByText("“Water” deleted")).toBeOnTheScreen();
  });
});
