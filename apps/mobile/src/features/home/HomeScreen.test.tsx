import { buildTopic } from "@meantime/dev/builders";
import { pressControl, renderApp } from "@meantime/dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

it("acceptance check 1: a fresh install shows No topics yet with two buttons", async () => {
  await renderApp();

  expect(screen.getByText("No topics yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Use a template" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Create topic" })).toBeOnTheScreen();
});

it("acceptance check 3: quick log saves the default value at the current time", async () => {
  await renderApp({ topics: [buildTopic({ defaultValue: 1 })], now: "2027-01-14 15:20" });

  await pressControl("Add log to Water");
  await pressControl("Save");

  expect(screen.getByText("0m ago")).toBeOnTheScreen();
  await pressControl("Water");
  expect(screen.getByRole("button", { name: "15:20 · 1 ml" })).toBeOnTheScreen();
});
