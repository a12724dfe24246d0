import type { AppServices } from "../../platform/appServices";
import type { PermissionStatus } from "../../platform/reminderScheduler";
import { listTopics } from "../../repositories/topicRepository";
import { publishDataChange } from "../dataChanges";
import { configureReminderChannel } from "./reminderContent";

export type PermissionPrompt = "notifications" | "exactAlarms";

// Kept outside the database, and so outside backups, because permissions belong to one phone.
function getPromptKey(prompt: PermissionPrompt): string {
  return `promptShown.${prompt}`;
}

export function markPromptShown(services: AppServices, prompt: PermissionPrompt): Promise<void> {
  return services.keyValueStorage.setItem(getPromptKey(prompt), "true");
}

async function findMissingPermission({
  reminderScheduler,
}: AppServices): Promise<PermissionPrompt | null> {
  const status = await reminderScheduler.getPermissionStatus();
  if (status === "undetermined") return "notifications";
  return status === "granted" && reminderScheduler.needsExactAlarmPermission ? "exactAlarms" : null;
}

/** The prompt that the saved reminders need, or null. Each is returned until it has been shown. */
export async function findDuePrompt(services: AppServices): Promise<PermissionPrompt | null> {
  const prompt = await findMissingPermission(services);
  if (!prompt || (await services.keyValueStorage.getItem(getPromptKey(prompt)))) return null;
  const topics = await listTopics(services.database);
  return topics.some((topic) => topic.reminderEnabled) ? prompt : null;
}

/** Shows the system's prompt when it can still be shown, and returns the resulting status. */
export async function requestNotificationPermission(
  services: AppServices,
): Promise<PermissionStatus> {
  const initialStatus = await services.reminderScheduler.getPermissionStatus();
  if (initialStatus !== "undetermined") return initialStatus;

  await markPromptShown(services, "notifications");
  await configureReminderChannel(services);
  const status = await services.reminderScheduler.requestPermission();
  await publishDataChange(services);
  return status;
}
