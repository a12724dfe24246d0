import type { Clock } from "@meantime/mobile/src/platform/appServices";
import type { Reminder, ReminderScheduler } from "@meantime/mobile/src/platform/reminderScheduler";

import { createFakeReminderScheduler } from "../fakeReminderScheduler";

const POLL_INTERVAL_MS = 250;
const TRAY_STYLE =
  "position: fixed; z-index: 9999; inset: max(env(safe-area-inset-top), 8px) 8px auto; display: grid; gap: 8px";
const NOTIFICATION_STYLE =
  "display: grid; gap: 2px; padding: 14px 18px; border: 0; border-radius: 20px; background: #44403c; color: #fff; font: 15px system-ui; text-align: start; cursor: pointer; box-shadow: 0 8px 24px #0005";

function createNotificationElement({ title, body }: Reminder, onTap: () => void): HTMLElement {
  const heading = document.createElement("strong");
  heading.textContent = title;
  const button = document.createElement("button");
  button.style.cssText = NOTIFICATION_STYLE;
  button.append(heading, body);
  button.addEventListener("click", onTap);
  return button;
}

/**
 * Draws delivered reminders over the page. `notifications=denied` or `notifications=undetermined`
 * sets the permission, and `exactAlarms` adds Android's exact-alarm prompt and Settings row.
 */
export function createPreviewReminderScheduler(
  clock: Clock,
  options: URLSearchParams,
): ReminderScheduler {
  const scheduler = createFakeReminderScheduler(clock);
  const status = options.get("notifications");
  if (status === "denied" || status === "undetermined") scheduler.permissionStatus = status;
  scheduler.needsExactAlarmPermission = options.has("exactAlarms");
  scheduler.openNotificationSettings = async () => {
    const isAllowed = confirm("System settings: allow notifications?");
    scheduler.permissionStatus = isAllowed ? "granted" : "denied";
    // react-native-web reports this event as a return to the foreground.
    document.dispatchEvent(new Event("visibilitychange"));
  };
  scheduler.openExactAlarmSettings = async () => alert("System settings: Alarms & reminders");

  const tray = document.body.appendChild(document.createElement("div"));
  tray.style.cssText = TRAY_STYLE;
  let renderedJson = "[]";
  setInterval(() => {
    const reminders = scheduler.getDeliveredReminders();
    if (JSON.stringify(reminders) === renderedJson) return;
    renderedJson = JSON.stringify(reminders);
    tray.replaceChildren(
      ...reminders.map((reminder) =>
        createNotificationElement(reminder, () => scheduler.tapReminder(reminder.topicId)),
      ),
    );
  }, POLL_INTERVAL_MS);

  return scheduler;
}
