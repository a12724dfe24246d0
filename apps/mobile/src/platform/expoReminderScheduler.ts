import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import type {
  PendingNotification,
  PermissionStatus,
  Reminder,
  ReminderScheduler,
} from "./reminderScheduler";

const CHANNEL_ID = "reminders";
const IOS_MAX_PENDING_COUNT = 64;
/** Android allows an app 500 alarms; the rest are left to widgets and background work. */
const ANDROID_MAX_PENDING_COUNT = 400;
const EXACT_ALARM_MIN_API_LEVEL = 31;

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function toPermissionStatus({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<PermissionStatus> {
  if (status === "granted") return (await isChannelBlocked()) ? "denied" : "granted";
  // A fresh install on Android 13 or later reports "denied" with canAskAgain set.
  return canAskAgain ? "undetermined" : "denied";
}

async function configureChannel(name: string): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function scheduleReminder({ topicId, title, body, fireAt }: Reminder): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    // A request replaces the pending one that has the same identifier.
    identifier: topicId,
    content: { title, body, sound: true, data: { topicId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

async function cancelReminder(notificationId: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(notificationId);
  await Notifications.dismissNotificationAsync(notificationId);
}

async function listScheduledReminders(): Promise<PendingNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    notificationId: identifier,
    title: content.title ?? "",
    body: content.body ?? "",
  }));
}

function subscribeToTaps(listener: (topicId: string) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // The last response would otherwise be reported again to the next subscriber.
    Notifications.clearLastNotificationResponse();
    const topicId = notification.request.content.data?.topicId;
    if (typeof topicId === "string") listener(topicId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}

export function createExpoReminderScheduler(): ReminderScheduler {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    maxPendingCount: Platform.OS === "ios" ? IOS_MAX_PENDING_COUNT : ANDROID_MAX_PENDING_COUNT,
    needsExactAlarmPermission:
      Platform.OS === "android" && Platform.Version >= EXACT_ALARM_MIN_API_LEVEL,
    getPermissionStatus: () => Notifications.getPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => Notifications.requestPermissionsAsync().then(toPermissionStatus),
    configureChannel,
    scheduleReminder,
    cancelReminder,
    listScheduledReminders,
    subscribeToTaps,
    openNotificationSettings: () => Linking.openSettings(),
    openExactAlarmSettings,
  };
}
