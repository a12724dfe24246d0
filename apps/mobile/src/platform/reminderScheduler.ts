/** "undetermined" means that the system can still ask; "denied", that only its settings can grant. */
export type PermissionStatus = "granted" | "undetermined" | "denied";

export type Reminder = { topicId: string; title: string; body: string; fireAt: number };

/** A notification that the system has not delivered yet. */
export type PendingNotification = { notificationId: string; title: string; body: string };

export type ReminderScheduler = {
  /** How many notifications can be pending at once. */
  maxPendingCount: number;
  /** Whether punctual delivery needs a permission of its own, which cannot be read. */
  needsExactAlarmPermission: boolean;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Creates or renames the Android channel. Call it before requesting permission or scheduling. */
  configureChannel(name: string): Promise<void>;
  /** Replaces the topic's pending notification and returns its id. `fireAt` must be in the future. */
  scheduleReminder(reminder: Reminder): Promise<string>;
  /** Removes the notification, whether it is pending or delivered. */
  cancelReminder(notificationId: string): Promise<void>;
  listScheduledReminders(): Promise<PendingNotification[]>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (topicId: string) => void): () => void;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
};
