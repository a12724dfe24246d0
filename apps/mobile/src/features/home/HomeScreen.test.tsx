import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { DISK_FULL_FAULT } from "@meantime/dev/faultyConnection";
import { pressControl, renderApp, returnToForeground } from "@meantime/dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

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

  it("shows a cumulative topic's difference instead of today's total", async () => {
    await renderApp({
      topics: [buildTopic({ cumulative: true, unit: "km" })],
      records: [
        buildRecord("2027-01-13 08:00", { value: 100 }),
        buildRecord("2027-01-14 14:20", { value: 125 }),
      ],
    });

    expect(screen.getByRole("button", { name: "Water" })).toHaveAccessibilityValue({
      text: "1 hour ago · 125 km · +25",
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
  it("confirms the log with a toast", async () => {
    await renderWaterTopic();

    await pressControl(ONE_TAP_LABEL);

    expect(screen.getByText("Water · 250 ml saved")).toBeOnTheScreen();
  });

  it("confirms the log with a haptic", async () => {
    const { device } = await renderWaterTopic();

    await pressControl(ONE_TAP_LABEL);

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

  it("reports full storage when the write fails for that reason", async () => {
    const { sqlFaults } = await renderWaterTopic();
    sqlFaults.fault = DISK_FULL_FAULT;

    await pressControl(ONE_TAP_LABEL);

    expect(screen.getByText(/Your phone is out of storage/)).toBeOnTheScreen();
  });
});

describe("the toast", () => {
  async function showToastFor(durationMs) {
    await renderWaterTopic();
    await pressControl(ONE_TAP_LABEL);
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
  }

  afterEach(() => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
  });

  it("is dismissed after 6 seconds", async () => {
    await showToastFor(6000);

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  it("still offers Undo after 19 seconds with a screen reader", async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);

    await showToastFor(19_000);

    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
  });

  it("restarts its timeout when another toast replaces it", async () => {
    await showToastFor(5000);

    await pressControl("Undo");
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(screen.getByText("Undone")).toBeOnTheScreen();
  });
});

it("moves a topic up in the order", async () => {
  await renderApp({ topics: [buildTopic(), buildTopic({ id: "tea", name: "Tea", sortOrder: 1 })] });

  await pressControl("Reorder topics");
  await pressControl("Move Tea up");

  const names = screen.getAllByText(/^(Water|Tea)$/).map((element) => element.props.children);
  expect(names).toEqual(["Tea", "Water"]);
});
