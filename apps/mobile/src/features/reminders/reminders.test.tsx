import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import {
  enterText,
  launchApp,
  pressControl,
  returnToForeground,
  waitForIdle,
} from "@meantime/dev/testing/renderApp";
import { MINUTE_MS } from "@meantime/domain";
import { act, screen } from "@testing-library/react-native";

import { findTopic } from "../../repositories/topicRepository";

async function createServices({ topic = {}, now = "2027-01-14 09:00", ...schedulerState } = {}) {
  const services = await createNodeServices({
    now,
    topics: [buildTopic({ defaultValue: 1, ...topic })],
    records: [buildRecord("2027-01-14 08:00")],
  });
  Object.assign(services.reminderScheduler, schedulerState);
  return services;
}

async function openEditor(options) {
  const services = await createServices(options);
  await launchApp(services, "meantime://topics/water");
  await pressControl("Edit topic");
  return services;
}

const getToggle = () => screen.getByRole("switch", { name: "Remind me" });

it("acceptance check 8: a 1-minute reminder arrives with the custom text", async () => {
  const { reminderScheduler, clock } = await openEditor({ permissionStatus: "undetermined" });
  await pressControl("Remind me", "switch");
  await pressControl("After");
  await pressControl("Clear");
  await pressControl("Minutes", "tab");
  await pressControl("1");
  await pressControl("Done");
  await enterText("Message", "Drink up");
  await pressControl("Save");
  await pressControl("Log 1 ml to Water now");
  expect(reminderScheduler.getDeliveredReminders()).toEqual([]);

  clock.advanceTime(MINUTE_MS);

  expect(reminderScheduler.getDeliveredReminders()).toMatchObject([
    { title: "Water", body: "Drink up" },
  ]);
});

it("refuses an interval of zero", async () => {
  await openEditor({ topic: { reminderEnabled: true } });

  await pressControl("After");
  await pressControl("Clear");
  await pressControl("Done");

  expect(screen.getByText("Choose between 1 minute and 30 days")).toBeOnTheScreen();
});

it("refuses a text of 121 characters", async () => {
  await openEditor({ topic: { reminderEnabled: true } });
  await enterText("Message", "a".repeat(121));

  await pressControl("Save");

  expect(screen.getByText("Use at most 120 characters")).toBeOnTheScreen();
});

it("saves the previous text when the reminder is switched off after a refused text", async () => {
  const { database } = await openEditor({ topic: { reminderEnabled: true, reminderText: "Old" } });
  await enterText("Message", "a".repeat(121));
  await pressControl("Save");

  await pressControl("Remind me", "switch");
  await pressControl("Save");

  expect(await findTopic(database, "water")).toMatchObject({
    reminderEnabled: false,
    reminderText: "Old",
  });
});

it("disables the toggle while permission is denied", async () => {
  await openEditor({ permissionStatus: "denied" });

  expect(getToggle()).toBeDisabled();
});

it("links to the system settings while permission is denied", async () => {
  const { reminderScheduler } = await openEditor({ permissionStatus: "denied" });

  await pressControl("Open settings");

  expect(reminderScheduler.calls).toEqual(["openNotificationSettings"]);
});

it("reads the permission again on foreground", async () => {
  const { reminderScheduler } = await openEditor({ permissionStatus: "denied" });

  reminderScheduler.permissionStatus = "granted";
  await returnToForeground();

  expect(getToggle()).toBeEnabled();
  expect(screen.queryByText("Notifications are off")).toBeNull();
});

it("lets a reminder be turned off while permission is denied", async () => {
  await openEditor({ permissionStatus: "denied", topic: { reminderEnabled: true } });

  await pressControl("Turn off reminder");

  expect(getToggle()).not.toBeChecked();
});

it("stays off but enabled after a refusal that Android can ask about again", async () => {
  await openEditor({ permissionStatus: "undetermined", promptResult: "undetermined" });

  await pressControl("Remind me", "switch");

  expect(getToggle()).not.toBeChecked();
  expect(getToggle()).toBeEnabled();
  expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
});

it("asks for both permissions for a restored reminder, and reschedules on return", async () => {
  const services = await createServices({
    topic: { reminderEnabled: true },
    permissionStatus: "undetermined",
    needsExactAlarmPermission: true,
  });
  await launchApp(services);

  await pressControl("Open settings");
  await returnToForeground();

  expect(services.reminderScheduler.calls).toEqual([
    "requestPermission",
    "scheduleReminder",
    "openExactAlarmSettings",
    "scheduleReminder",
  ]);
  expect(screen.queryByText("Get reminders on time")).toBeNull();
});

it("shows the permission in Settings", async () => {
  await launchApp(await createServices({ permissionStatus: "denied" }), "meantime://settings");

  expect(screen.getByText("Not allowed")).toBeOnTheScreen();
});

it.each([
  ["Notifications", "openNotificationSettings"],
  ["Get reminders on time", "openExactAlarmSettings"],
])("opens the system page for the Settings row %s", async (label, expectedCall) => {
  const services = await createServices({
    permissionStatus: "denied",
    needsExactAlarmPermission: true,
  });
  await launchApp(services, "meantime://settings");

  await pressControl(label);

  expect(services.reminderScheduler.calls).toEqual([expectedCall]);
});

it("opens Add Record when a reminder is tapped", async () => {
  const services = await createServices();
  await launchApp(services);

  act(() => services.reminderScheduler.tapReminder("water"));
  await waitForIdle();

  expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
});

it("opens Add Record above Home when a tap launches the app", async () => {
  const services = await createServices();
  services.reminderScheduler.tapReminder("water");

  await launchApp(services);
  await pressControl("Save");

  expect(screen.getByText("0m ago")).toBeOnTheScreen();
});

it("says on Home by how much a reminder is overdue", async () => {
  const topic = { reminderEnabled: true, reminderMinutes: 360 };

  await launchApp(await createServices({ topic, now: "2027-01-14 14:40" }));

  expect(screen.getByText("40m overdue")).toBeOnTheScreen();
});

it("shows the due time in the topic's header", async () => {
  const topic = { reminderEnabled: true, reminderMinutes: 360 };
  const services = await createServices({ topic, now: "2027-01-14 09:00" });

  await launchApp(services, "meantime://topics/water");

  expect(screen.getByLabelText("reminder at 14:00")).toHaveTextContent("14:00");
});
