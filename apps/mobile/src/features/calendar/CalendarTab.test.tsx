import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { pressControl, renderApp } from "@meantime/dev/testing/renderApp";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

async function openCalendar() {
  await renderApp({
    topics: [buildTopic({ defaultValue: 250 })],
    records: [
      buildRecord("2027-01-12 08:00", { value: 2 }),
      buildRecord("2027-01-12 10:30", { value: 3 }),
      buildRecord("2027-01-14 09:00", { value: 4 }),
    ],
    url: "meantime://topics/water",
  });
  // The tab bar gives its items the role "button" on iOS.
  await pressControl("Calendar", Platform.OS === "ios" ? "button" : "tab");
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
