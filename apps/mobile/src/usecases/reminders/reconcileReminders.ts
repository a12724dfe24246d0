import { limitUpcomingReminders } from "@meantime/domain";
import pLimit from "p-limit";

import type { AppServices } from "../../platform/appServices";
import type { PendingNotification, Reminder } from "../../platform/reminderScheduler";
import {
  deleteScheduledReminderRow,
  listScheduledReminderRows,
  type ScheduledReminder,
  upsertScheduledReminderRow,
} from "../../repositories/scheduledReminderRepository";
import { configureReminderChannel, loadReminders } from "./reminderContent";

/** iOS floors a trigger to the second and rejects one that has passed. */
const MIN_LEAD_TIME_MS = 2000;

const runExclusively = pLimit(1);

type ReconcileOptions = {
  /** Android applies a change to the exact-alarm permission only to alarms that are set again. */
  shouldRescheduleAll?: boolean;
};

async function loadExpectedReminders(services: AppServices): Promise<Reminder[]> {
  const { reminderScheduler, clock } = services;
  if ((await reminderScheduler.getPermissionStatus()) !== "granted") return [];
  const reminders = await loadReminders(services);
  return limitUpcomingReminders(reminders, reminderScheduler.maxPendingCount, clock.getTime());
}

/** Removes each stored reminder that `reminders` lacks, and returns the rest by topic id. */
async function removeOutdatedReminders(
  { database, reminderScheduler }: AppServices,
  reminders: Reminder[],
): Promise<Map<string, ScheduledReminder>> {
  const fireTimes = new Map(reminders.map(({ topicId, fireAt }) => [topicId, fireAt]));
  const currentRows = new Map<string, ScheduledReminder>();
  for (const row of await listScheduledReminderRows(database)) {
    if (fireTimes.get(row.topicId) === row.fireAt) {
      currentRows.set(row.topicId, row);
    } else {
      await reminderScheduler.cancelReminder(row.notificationId);
      await deleteScheduledReminderRow(database, row.topicId);
    }
  }
  return currentRows;
}

/** Cancels each pending notification that `rows` lacks, and returns the rest by topic id. */
async function cancelOrphanedNotifications(
  { reminderScheduler }: AppServices,
  rows: ScheduledReminder[],
): Promise<Map<string, PendingNotification>> {
  const topicIds = new Map(rows.map((row) => [row.notificationId, row.topicId]));
  const notifications = new Map<string, PendingNotification>();
  for (const notification of await reminderScheduler.listScheduledReminders()) {
    const topicId = topicIds.get(notification.notificationId);
    if (topicId === undefined) await reminderScheduler.cancelReminder(notification.notificationId);
    else notifications.set(topicId, notification);
  }
  return notifications;
}

async function scheduleAndStoreReminder(services: AppServices, reminder: Reminder): Promise<void> {
  const { database, reminderScheduler, clock } = services;
  const { topicId, fireAt } = reminder;
  const notificationId = await reminderScheduler.scheduleReminder({
    ...reminder,
    fireAt: Math.max(fireAt, clock.getTime() + MIN_LEAD_TIME_MS),
  });
  await upsertScheduledReminderRow(database, { topicId, notificationId, fireAt });
}

/**
 * Makes the system's notifications match the database: one for each topic, at its latest record
 * plus its interval. Idempotent; concurrent calls run one after another.
 */
export function reconcileReminders(
  services: AppServices,
  { shouldRescheduleAll = false }: ReconcileOptions = {},
): Promise<void> {
  return runExclusively(async () => {
    const reminders = await loadExpectedReminders(services);
    if (reminders.length > 0) await configureReminderChannel(services);
    const rows = await removeOutdatedReminders(services, reminders);
    const notifications = await cancelOrphanedNotifications(services, [...rows.values()]);

    function needsScheduling({ topicId, title, body, fireAt }: Reminder): boolean {
      const remainingMs = fireAt - services.clock.getTime();
      if (!rows.has(topicId)) return remainingMs > 0;
      // It is imminent, late or delivered: replacing it could lose it or show it twice.
      if (remainingMs < MIN_LEAD_TIME_MS) return false;
      const notification = notifications.get(topicId);
      return shouldRescheduleAll || notification?.title !== title || notification.body !== body;
    }

    for (const reminder of reminders) {
      if (needsScheduling(reminder)) await scheduleAndStoreReminder(services, reminder);
    }
  });
}
