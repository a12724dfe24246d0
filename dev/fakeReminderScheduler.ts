import type { Clock } from "@meantime/mobile/src/platform/appServices";
import type {
  PermissionStatus,
  Reminder,
  ReminderScheduler,
} from "@meantime/mobile/src/platform/reminderScheduler";

export type FakeReminderScheduler = ReminderScheduler & {
  permissionStatus: PermissionStatus;
  /** The status after the system's prompt. Android reports a first refusal as "undetermined". */
  promptResult: PermissionStatus;
  /** How long after `fireAt` a reminder is delivered, as on Android without exact alarms. */
  deliveryDelayMs: number;
  channelName: string | null;
  /** The names of the calls that change or open something, in order. */
  calls: (keyof ReminderScheduler)[];
  getPendingReminders(): Reminder[];
  getDeliveredReminders(): Reminder[];
  /** Without a subscriber, this is the tap that launches the app. */
  tapReminder(topicId: string): void;
};

/** A notification centre in memory, which delivers reminders as `clock` passes their time. */
export function createFakeReminderScheduler(clock: Clock): FakeReminderScheduler {
  // A notification's id is its topic's id, as on a phone.
  const pendingReminders = new Map<string, Reminder>();
  const deliveredReminders = new Map<string, Reminder>();
  let tapListener: ((topicId: string) => void) | null = null;
  let launchTopicId: string | null = null;

  function deliverDueReminders(): void {
    for (const [notificationId, reminder] of pendingReminders) {
      if (reminder.fireAt + scheduler.deliveryDelayMs > clock.getTime()) continue;
      pendingReminders.delete(notificationId);
      if (scheduler.permissionStatus === "granted") {
        deliveredReminders.set(notificationId, reminder);
      }
    }
  }

  const scheduler: FakeReminderScheduler = {
    maxPendingCount: 64,
    needsExactAlarmPermission: false,
    permissionStatus: "granted",
    promptResult: "granted",
    deliveryDelayMs: 0,
    channelName: null,
    calls: [],
    getPermissionStatus: async () => scheduler.permissionStatus,
    async requestPermission() {
      scheduler.calls.push("requestPermission");
      if (scheduler.permissionStatus === "undetermined") {
        scheduler.permissionStatus = scheduler.promptResult;
      }
      return scheduler.permissionStatus;
    },
    async configureChannel(name) {
      scheduler.channelName = name;
    },
    async scheduleReminder(reminder) {
      scheduler.calls.push("scheduleReminder");
      if (reminder.fireAt <= clock.getTime()) {
        throw new Error(`fireAt ${reminder.fireAt} is not in the future`);
      }
      deliverDueReminders();
      pendingReminders.set(reminder.topicId, reminder);
      return reminder.topicId;
    },
    async cancelReminder(notificationId) {
      scheduler.calls.push("cancelReminder");
      pendingReminders.delete(notificationId);
      deliveredReminders.delete(notificationId);
    },
    listScheduledReminders: async () =>
      scheduler
        .getPendingReminders()
        .map(({ topicId, title, body }) => ({ notificationId: topicId, title, body })),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTopicId !== null) listener(launchTopicId);
      launchTopicId = null;
      return () => {
        tapListener = null;
      };
    },
    async openNotificationSettings() {
      scheduler.calls.push("openNotificationSettings");
    },
    async openExactAlarmSettings() {
      scheduler.calls.push("openExactAlarmSettings");
    },
    getPendingReminders() {
      deliverDueReminders();
      return [...pendingReminders.values()];
    },
    getDeliveredReminders() {
      deliverDueReminders();
      return [...deliveredReminders.values()];
    },
    tapReminder(topicId) {
      deliverDueReminders();
      deliveredReminders.delete(topicId);
      if (tapListener) tapListener(topicId);
      else launchTopicId = topicId;
    },
  };
  return scheduler;
}
