import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { describe, expect, it } from "vitest";

import {
  findDuePrompt,
  markPromptShown,
  requestNotificationPermission,
} from "./reminderPermissions";

async function createServices(schedulerState, reminderEnabled = true) {
  const services = await createNodeServices({
    topics: [buildTopic({ reminderEnabled })],
    records: [buildRecord("2027-01-14 15:00")],
  });
  Object.assign(services.reminderScheduler, schedulerState);
  return services;
}

describe("requestNotificationPermission", () => {
  it("schedules the saved reminders once permission is granted", async () => {
    const services = await createServices({ permissionStatus: "undetermined" });

    await requestNotificationPermission(services);

    expect(services.reminderScheduler.calls).toEqual(["requestPermission", "scheduleReminder"]);
  });

  it("creates the channel before the prompt", async () => {
    const services = await createServices({ permissionStatus: "undetermined" }, false);
    let channelNameAtPrompt = null;
    services.reminderScheduler.requestPermission = async () => {
      channelNameAtPrompt = services.reminderScheduler.channelName;
      return "denied";
    };

    await requestNotificationPermission(services);

    expect(channelNameAtPrompt).toBe("Reminders");
  });

  it.each(["granted", "denied"])("does not prompt when the status is %s", async (status) => {
    const services = await createServices({ permissionStatus: status });

    await requestNotificationPermission(services);

    expect(services.reminderScheduler.calls).toEqual([]);
  });
});

describe("findDuePrompt", () => {
  it.each([
    ["notifications", { permissionStatus: "undetermined", needsExactAlarmPermission: true }],
    ["exactAlarms", { permissionStatus: "granted", needsExactAlarmPermission: true }],
    [null, { permissionStatus: "granted", needsExactAlarmPermission: false }],
    [null, { permissionStatus: "denied", needsExactAlarmPermission: true }],
  ])("is %s for a saved reminder and %o", async (expectedPrompt, schedulerState) => {
    expect(await findDuePrompt(await createServices(schedulerState))).toBe(expectedPrompt);
  });

  it("is null while no topic has a reminder", async () => {
    const services = await createServices({ permissionStatus: "undetermined" }, false);

    expect(await findDuePrompt(services)).toBeNull();
  });

  it("is null after a refusal, even when Android could ask again", async () => {
    const services = await createServices({
      permissionStatus: "undetermined",
      promptResult: "undetermined",
    });

    await requestNotificationPermission(services);

    expect(await findDuePrompt(services)).toBeNull();
  });

  it("is null after the exact-alarm prompt has been shown", async () => {
    const services = await createServices({ needsExactAlarmPermission: true });

    await markPromptShown(services, "exactAlarms");

    expect(await findDuePrompt(services)).toBeNull();
  });
});
