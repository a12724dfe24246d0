import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { HOUR_MS } from "@meantime/domain";
import { describe, expect, it, vi } from "vitest";

import { listScheduledReminderRows } from "../../repositories/scheduledReminderRepository";
import { deleteRecord, saveRecord, undoRecordChange } from "../records";
import { deleteTopic, saveTopic } from "../topics";
import { updateSettings } from "../updateSettings";
import { reconcileReminders } from "./reconcileReminders";

const WATER = buildTopic({ reminderEnabled: true, reminderMinutes: 360 });

const toTimestamp = (time) => parseLocalTime(`2027-01-14 ${time}`);

/** A reconciled app. Each record's id is its time. */
async function createServices({ now = "09:00", loggedTimes = ["08:00"], topics = [WATER] } = {}) {
  const records = topics.flatMap(({ id: topicId }) =>
    loggedTimes.map((time) =>
      buildRecord(toTimestamp(time), topicId === "water" ? { id: time } : { topicId }),
    ),
  );
  const services = await createNodeServices({ now: `2027-01-14 ${now}`, topics, records });
  await reconcileReminders(services);
  services.reminderScheduler.calls = [];
  return services;
}

/** Waits for the reconciliation that `change` starts, by queueing one for empty services after it. */
async function applyChange(change) {
  const result = await change;
  await reconcileReminders(await createNodeServices());
  return result;
}

function saveRecordAt(services, time, id = time) {
  const loggedAt = toTimestamp(time);
  return saveRecord(services, { id, topicId: "water", loggedAt, value: 1, note: null });
}

function getPendingTimes({ reminderScheduler }) {
  return reminderScheduler
    .getPendingReminders()
    .map(({ fireAt }) => new Date(fireAt).toTimeString().slice(0, 8));
}

describe("after a record change", () => {
  it("schedules one notification at 14:00 for a log at 08:00 with 6 hours", async () => {
    const services = await createServices({ loggedTimes: [] });

    await applyChange(saveRecordAt(services, "08:00"));

    expect(services.reminderScheduler.getPendingReminders()).toEqual([
      {
        topicId: "water",
        title: "Water",
        body: "6h since your last log",
        fireAt: toTimestamp("14:00"),
      },
    ]);
  });

  it.each([
    ["moves with a newer log", "09:00", "new", ["15:00:00"]],
    ["ignores an older log", "05:00", "new", ["14:00:00"]],
    ["counts from a future log", "12:00", "new", ["18:00:00"]],
    ["follows an edited time", "07:30", "08:00", ["13:30:00"]],
    ["is cancelled when the edited time plus the interval has passed", "03:00", "08:00", []],
  ])("%s", async (_title, time, recordId, expectedTimes) => {
    const services = await createServices();

    await applyChange(saveRecordAt(services, time, recordId));

    expect(getPendingTimes(services)).toEqual(expectedTimes);
  });

  it.each([
    ["moves to the previous log when the latest is deleted", ["06:00", "08:00"], ["12:00:00"]],
    ["is cancelled when the previous log's time has passed", ["01:00", "08:00"], []],
    ["is cancelled when the only log is deleted", ["08:00"], []],
  ])("%s", async (_title, loggedTimes, expectedTimes) => {
    const services = await createServices({ loggedTimes });

    await applyChange(deleteRecord(services, "08:00"));

    expect(getPendingTimes(services)).toEqual(expectedTimes);
  });

  it("is restored by Undo", async () => {
    const services = await createServices();
    const change = await applyChange(deleteRecord(services, "08:00"));

    await applyChange(undoRecordChange(services, change));

    expect(getPendingTimes(services)).toEqual(["14:00:00"]);
  });

  it("leaves one notification and one row after rapid saves", async () => {
    const services = await createServices();
    const times = ["08:10", "08:50", "08:20", "08:40", "08:30"];

    await applyChange(Promise.all(times.map((time) => saveRecordAt(services, time))));

    expect(getPendingTimes(services)).toEqual(["14:50:00"]);
    expect(await listScheduledReminderRows(services.database)).toEqual([
      { topicId: "water", notificationId: "water", fireAt: toTimestamp("14:50") },
    ]);
  });

  it("clears the delivered notification", async () => {
    const services = await createServices();
    services.clock.setTime(toTimestamp("14:30"));
    expect(services.reminderScheduler.getDeliveredReminders()).toHaveLength(1);

    await applyChange(saveRecordAt(services, "14:30"));

    expect(services.reminderScheduler.getDeliveredReminders()).toEqual([]);
  });

  it("recovers from a failure of the scheduler on the next run", async () => {
    const services = await createServices();
    vi.spyOn(services.reminderScheduler, "scheduleReminder").mockRejectedValueOnce(new Error());
    await applyChange(saveRecordAt(services, "09:00"));

    await reconcileReminders(services);

    expect(getPendingTimes(services)).toEqual(["15:00:00"]);
  });

  it("logs a failure of the scheduler", async () => {
    const services = await createServices();
    vi.spyOn(services.reminderScheduler, "scheduleReminder").mockRejectedValueOnce(new Error());

    await applyChange(saveRecordAt(services, "09:00"));

    expect(services.loggedErrors).toMatchObject([{ message: "reconcileReminders failed" }]);
  });
});

describe("after a topic or settings change", () => {
  it.each([
    [{ name: "Tea" }, [{ title: "Tea" }]],
    [{ reminderText: "Drink {{up}}" }, [{ body: "Drink {{up}}" }]],
    [{ reminderMinutes: 90 }, [{ fireAt: toTimestamp("09:30") }]],
    [{ reminderEnabled: false }, []],
  ])("applies %o to the pending notification", async (changes, expectedReminders) => {
    const services = await createServices();

    await applyChange(saveTopic(services, "water", { ...WATER, ...changes }));

    expect(services.reminderScheduler.getPendingReminders()).toMatchObject(expectedReminders);
  });

  it("removes the notification and the row of a deleted topic", async () => {
    const services = await createServices();

    await applyChange(deleteTopic(services, "water"));

    expect(getPendingTimes(services)).toEqual([]);
    expect(await listScheduledReminderRows(services.database)).toEqual([]);
  });

  it("translates the default text", async () => {
    const services = await createServices();

    await applyChange(updateSettings(services, { language: "de" }));

    expect(services.reminderScheduler.getPendingReminders()[0].body).toBe(
      "6\u00a0h seit deinem letzten Eintrag",
    );
  });

  it("translates the channel name", async () => {
    const services = await createServices();

    await applyChange(updateSettings(services, { language: "de" }));

    expect(services.reminderScheduler.channelName).toBe("Erinnerungen");
  });
});

describe("without a data change", () => {
  it("makes no call when everything matches", async () => {
    const services = await createServices();

    await reconcileReminders(services);

    expect(services.reminderScheduler.calls).toEqual([]);
  });

  it("sets the alarm again with shouldRescheduleAll", async () => {
    const services = await createServices();

    await reconcileReminders(services, { shouldRescheduleAll: true });

    expect(services.reminderScheduler.calls).toEqual(["scheduleReminder"]);
  });

  it("restores a notification that the system has dropped", async () => {
    const services = await createServices();
    await services.reminderScheduler.cancelReminder("water");

    await reconcileReminders(services);

    expect(getPendingTimes(services)).toEqual(["14:00:00"]);
  });

  it("cancels a notification that has no row", async () => {
    const services = await createServices();
    const orphan = { topicId: "deleted", title: "", body: "", fireAt: toTimestamp("10:00") };
    await services.reminderScheduler.scheduleReminder(orphan);

    await reconcileReminders(services);

    expect(getPendingTimes(services)).toEqual(["14:00:00"]);
  });

  it.each(["denied", "undetermined"])("cancels all when permission becomes %s", async (status) => {
    const services = await createServices();
    services.reminderScheduler.permissionStatus = status;

    await reconcileReminders(services);

    expect(getPendingTimes(services)).toEqual([]);
  });
});

describe("around the due time", () => {
  it.each([
    ["is due within 2 seconds", "13:59:59", 0],
    ["Android is delivering late", "14:20", HOUR_MS],
    ["iOS has delivered a fraction of a second early", "13:59:59.500", -900],
    ["has been delivered", "14:20", 0],
  ])("leaves a reminder that %s untouched", async (_title, now, deliveryDelayMs) => {
    const services = await createServices();
    services.reminderScheduler.deliveryDelayMs = deliveryDelayMs;
    services.clock.setTime(toTimestamp(now));

    await reconcileReminders(services, { shouldRescheduleAll: true });

    expect(services.reminderScheduler.calls).toEqual([]);
  });

  it("delays a new reminder to the minimum lead time of 2 seconds", async () => {
    const services = await createServices({ now: "13:59:59" });

    expect(getPendingTimes(services)).toEqual(["14:00:01"]);
  });
});

describe("with more reminders than the system keeps", () => {
  const topics = Array.from({ length: 70 }, (_, index) =>
    buildTopic({ id: `topic-${index}`, reminderEnabled: true, reminderMinutes: 70 - index }),
  );

  it("schedules the soonest 64", async () => {
    const times = getPendingTimes(await createServices({ now: "08:00", topics }));

    expect([times.length, times[0], times.at(-1)]).toEqual([64, "08:01:00", "09:04:00"]);
  });

  it("adds later ones as earlier ones are delivered", async () => {
    const services = await createServices({ now: "08:00", topics });
    services.clock.setTime(toTimestamp("08:02"));

    await reconcileReminders(services);

    const times = getPendingTimes(services);
    expect([times.length, times[0], times.at(-1)]).toEqual([64, "08:03:00", "09:06:00"]);
  });
});
