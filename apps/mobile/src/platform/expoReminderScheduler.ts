import type { ReminderScheduler } from "./reminderScheduler";

export function createExpoReminderScheduler(): ReminderScheduler {
  return {};
}
