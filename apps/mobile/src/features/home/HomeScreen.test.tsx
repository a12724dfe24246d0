import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { DISK_FULL_FAULT } from "@meantime/dev/faultyConnection";
import { pressControl, renderApp, returnToForeground } from "@meantime/dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";

import { countTopicRecords } from "../../repositories/recordRepository";

const ONE_TAP_LABEL = "Log 250 ml to Water now";

function renderWaterTopic() {
  return renderApp({
    topics: [buildTopic({ defaultValue: 250 })],
    records: [buildRecord("2027-01-14 14:15", { value: 500 })],
    now: "2027-01-14 15:20",
  });
}

it("acceptance check 1: a fresh install shows No topics yet with two buttons", async () => {
  await renderApp();

  expect(screen.getByText("No topics yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Use a template" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Create topic" })).toBeOnTheScreen();
});

describe("a topic card", () => {
  it("speaks the time since, the last value and today's total", async () => {
    await renderWaterTopic();

    expect(screen.getByRole("button", { name: "Water" })).toHaveAccessibilityValue({
      text: "1 hour 5 minutes ago · 500 ml · 500 today",
    });
  });

  it("updates the time since each minute", async () => {
    const { clock } = await renderWaterTopic();

    clock.advanceTime(60_000);
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText("1h 6m ago")).toBeOnTheScreen();
  });

  it("drops yesterday's total on return to the foreground", async () => {
    const { clock } = await renderWaterTopic();

    clock.setTime(parseLocalTime("2027-01-15 07:00"));
    await returnToForeground();

    expect(screen.getByText("500 ml")).toBeOnTheScreen();
  });
});

describe("the one-tap button", () => {
  it("confirms the log with a toast and a haptic", async () => {
    const { device } = await renderWaterTopic();

    await pressControl(ONE_TAP_LABEL);

    expect(screen.getByText("Water · 250 ml saved")).toBeOnTheScreen();
    expect(device.hapticCount).toBe(1);
  });

  it("saves one record for a double tap", async () => {
    const { database, clock } = await renderWaterTopic();

    await pressControl(ONE_TAP_LABEL);
    clock.advanceTime(250);
    await pressControl(ONE_TAP_LABEL);

    expect(await countTopicRecords(database, "water")).toBe(2);
  });

  it("is undone from the toast", async () => {
    await renderWaterTopic();
    await pressControl(ONE_TAP_LABEL);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    await pressControl("Undo");

    expect(screen.getByText("1h 5m ago")).toBeOnTheScreen();
  });

  it("is not undone by a double tap whose second tap lands on Undo", async () => {
    await renderWaterTopic();
    await pressControl(ONE_TAP_LABEL);

    await pressControl("Undo");

    expect(screen.getByText("0m ago")).toBeOnTheScreen();
  });

  it("says so when the disk is full", async () => {
    const { sqlFaults } = await renderWaterTopic();
    sqlFaults.fault = DISK_FULL_FAULT;

    await pressControl(ONE_TAP_LABEL);

    expect(screen.getByText(/Your phone is out of storage/)).toBeOnTheScreen();
  });
});

it("moves a topic up in the order", async () => {
  await renderApp({ topics: [buildTopic(), buildTopic({ id: "tea", name: "Tea", sortOrder: 1 })] });

  await pressControl("Reorder topics");
  await pressControl("Move Tea up");

  const names = screen.getAllByText(/^(Water|Tea)$/).map((element) => element.props.children);
  expect(names).toEqual(["Tea", "Water"]);
});
