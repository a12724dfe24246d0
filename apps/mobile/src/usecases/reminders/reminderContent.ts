import { getReminderDueAt, MINUTE_MS } from "@meantime/domain";
import { i18n } from "@meantime/i18n";

import type { AppServices } from "../../platform/appServices";
import type { Reminder } from "../../platform/reminderScheduler";
import { getLatestLoggedTimes } from "../../repositories/recordRepository";
import { listTopics } from "../../repositories/topicRepository";
import type { Preferences } from "../../state/settingsStore";
import { loadPreferences } from "../settings";

/** The body of a reminder whose topic has an empty `reminderText`. */
export function getDefaultReminderText(
  { settings, formatter }: Preferences,
  reminderMinutes: number,
): string {
  const duration = formatter.formatDuration(reminderMinutes * MINUTE_MS);
  return i18n.t("reminders:defaultText", { lng: settings.language, duration });
}

/** One reminder for each topic that has it enabled and has a record, including past ones. */
export async function loadReminders(services: AppServices): Promise<Reminder[]> {
  const topics = (await listTopics(services.database)).filter((topic) => topic.reminderEnabled);
  if (topics.length === 0) return [];
  const topicIds = topics.map((topic) => topic.id);
  const latestLoggedTimes = await getLatestLoggedTimes(services.database, topicIds);
  const preferences = await loadPreferences(services);

  return topics.flatMap((topic) => {
    const fireAt = getReminderDueAt(topic, latestLoggedTimes.get(topic.id) ?? null);
    if (fireAt === null) return [];
    const body = topic.reminderText || getDefaultReminderText(preferences, topic.reminderMinutes);
    return { topicId: topic.id, title: topic.name, body, fireAt };
  });
}

/** Names the channel, which Android shows in its settings, in the app's language. */
export async function configureReminderChannel(services: AppServices): Promise<void> {
  const { settings } = await loadPreferences(services);
  const name = i18n.t("reminders:title", { lng: settings.language });
  await services.reminderScheduler.configureChannel(name);
}
