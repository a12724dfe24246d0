import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import {
  launchApp,
  pressControl,
  renderApp,
  returnToForeground,
} from "@meantime/dev/testing/renderApp";
import { DAY_MS } from "@meantime/domain";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

const TOPIC_URL = "meantime://topics/water";

async function openCalendar(weekStart = "mon") {
  const services = await createNodeServices({
    topics: [buildTopic({ defaultValue: 250 })],
    records: [
      buildRecord("2027-01-12 08:00", { value: 2 }),
      buildRecord("2027-01-12 10:30", { value: 3 }),
      buildRecord("2027-01-14 09:00", { value: 4 }),
    ],
  });
  services.device.locale.weekStart = weekStart;
  await launchApp(services, TOPIC_URL);
  // The tab bar gives its items the role "button" on iOS.
  await pressControl("Calendar", Platform.OS === "ios" ? "button" : "tab");
  return services;
}

it("lists only the records of the pressed day", async () => {
  await openCalendar();

  await pressControl(/Tuesday.*12.* · 2 logs/);

  expect(screen.getByRole("button", { name: /10:30 · 3 ml/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /09:00 · 4 ml/ })).toBeNull();
});

it("adds a record on the selected day of another month", async () => {
  await openCalendar();
  await pressControl("Previous month");

  await pressControl("Add a log on this day");
  await pressControl("Save");

  expect(
    screen.getByRole("button", { name: /December.* · 1 log/, selected: true }),
  ).toBeOnTheScreen();
});

it.each([
  ["mon", "MTWTFSS"],
  ["sun", "SMTWTFS"],
])("orders the weekday columns for weekStart %s", async (weekStart, expectedInitials) => {
  await openCalendar(weekStart);

  // The column headings are hidden from screen readers, so they have no role or label.
  const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });

  expect(initials.map((element) => element.props.children).join("")).toBe(expectedInitials);
});

it("moves the selection from today to the new day after midnight", async () => {
  const { clock } = await openCalendar();
  await pressControl(/Tuesday, 12 January/);
  await pressControl("Go to today");

  clock.advanceTime(DAY_MS);
  await returnToForeground();

  expect(
    screen.getByRole("button", { name: "Today · Friday, 15 January", selected: true }),
  ).toBeOnTheScreen();
});

describe("the timeline", () => {
  const records = [
    buildRecord("2027-01-13 08:00", { value: 100 }),
    buildRecord("2027-01-14 08:00", { value: 110 }),
    buildRecord("2027-01-14 10:30", { value: 125 }),
  ];

  function openTimeline(topicOverrides, now = "2027-01-14 15:20") {
    return renderApp({ topics: [buildTopic(topicOverrides)], records, now, url: TOPIC_URL });
  }

  it("shows the count and the sum in a day's heading", async () => {
    await openTimeline();

    expect(screen.getByRole("heading", { name: "2 logs · 235 ml" })).toBeOnTheScreen();
  });

  it("shows a cumulative topic's difference instead of the sum", async () => {
    await openTimeline({ cumulative: true, unit: "km" });

    expect(screen.getByRole("heading", { name: "2 logs · +25 km" })).toBeOnTheScreen();
  });

  it("counts a future record in the heading without adding its value", async () => {
    await openTimeline({}, "2027-01-14 09:00");

    expect(screen.getByRole("heading", { name: "2 logs · 110 ml" })).toBeOnTheScreen();
  });

  it("labels a future record as scheduled", async () => {
    await openTimeline({}, "2027-01-14 09:00");

    expect(screen.getByRole("button", { name: /^10:30 · 125 ml · scheduled/ })).toBeOnTheScreen();
  });

  it("labels a record with the interval since the previous one", async () => {
    await openTimeline();

    expect(
      screen.getByRole("button", {
        name: "10:30 · 125 ml · 2 hours 30 minutes after the previous log",
      }),
    ).toBeOnTheScreen();
  });
});
