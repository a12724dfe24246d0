import type { Clock } from "@meantime/mobile/src/platform/appServices";
import type { ReminderScheduler } from "@meantime/mobile/src/platform/reminderScheduler";

export function createPreviewReminderScheduler(
  _clock: Clock,
  _options: URLSearchParams,
): ReminderScheduler {
  return {};
}
