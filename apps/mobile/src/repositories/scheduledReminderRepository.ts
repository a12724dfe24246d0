import type { SqlExecutor } from "../db/database";

/** A topic's latest notification. The row outlives delivery, so that the next log can clear it. */
export type ScheduledReminder = { topicId: string; notificationId: string; fireAt: number };

export function listScheduledReminderRows(executor: SqlExecutor): Promise<ScheduledReminder[]> {
  return executor.query<ScheduledReminder>(
    `SELECT topic_id AS topicId, notification_id AS notificationId, fire_at AS fireAt
     FROM scheduled_reminders`,
  );
}

export function upsertScheduledReminderRow(
  executor: SqlExecutor,
  row: ScheduledReminder,
): Promise<void> {
  return executor.run(
    `INSERT OR REPLACE INTO scheduled_reminders (topic_id, notification_id, fire_at)
     VALUES ($topicId, $notificationId, $fireAt)`,
    row,
  );
}

export function deleteScheduledReminderRow(executor: SqlExecutor, topicId: string): Promise<void> {
  return executor.run("DELETE FROM scheduled_reminders WHERE topic_id = $topicId", { topicId });
}
