import { MINUTE_MS } from "./periods";
import type { Topic } from "./topics";

/** `latestLoggedAt` includes scheduled records. Null without a reminder or a record. */
export function getReminderDueAt(
  topic: Pick<Topic, "reminderEnabled" | "reminderMinutes">,
  latestLoggedAt: number | null,
): number | null {
  if (!topic.reminderEnabled || latestLoggedAt === null) return null;
  return latestLoggedAt + topic.reminderMinutes * MINUTE_MS;
}

/** How long ago `dueAt` was. Null until that is a full minute, and without a reminder. */
export function getOverdueDuration(dueAt: number | null, now: number): number | null {
  return dueAt !== null && now - dueAt >= MINUTE_MS ? now - dueAt : null;
}

/** The elapsed fraction (0–1) of the reminder interval that ends at `dueAt`. */
export function getReminderProgress(
  topic: Pick<Topic, "reminderMinutes">,
  dueAt: number,
  now: number,
): number {
  const remainingFraction = (dueAt - now) / (topic.reminderMinutes * MINUTE_MS);
  return Math.min(1, Math.max(0, 1 - remainingFraction));
}

/** The reminders that are due by `now`, then the soonest `maxUpcomingCount` of the others. */
export function limitUpcomingReminders<Reminder extends { fireAt: number }>(
  reminders: Reminder[],
  maxUpcomingCount: number,
  now: number,
): Reminder[] {
  const dueCount = reminders.filter(({ fireAt }) => fireAt <= now).length;
  return [...reminders].sort((a, b) => a.fireAt - b.fireAt).slice(0, dueCount + maxUpcomingCount);
}
