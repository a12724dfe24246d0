import { requireNativeModule } from "expo";
import { Platform } from "react-native";

import { createExpoReminderScheduler } from "./expoReminderScheduler";

// Only the native modules are replaced. Their payloads follow the libraries' Kotlin and Swift source.
jest.mock("expo-modules-core", () => {
  const core = jest.requireActual("expo-modules-core");
  const nativeModules = new Map();
  function requireNativeModule(name) {
    if (name === "ExpoGo") throw new Error(`Cannot find native module ${name}`);
    const emitter = Object.assign(new globalThis.expo.NativeModule(), {
      __expo_module_name__: name,
    });
    const getMember = (target, key) => {
      if (!(key in target) && typeof key === "string" && key !== "__esModule") {
        target[key] = jest.fn(key.endsWith("Async") ? async () => null : () => null);
      }
      return typeof target[key] === "function" && !jest.isMockFunction(target[key])
        ? target[key].bind(target)
        : target[key];
    };
    if (!nativeModules.has(name)) nativeModules.set(name, new Proxy(emitter, { get: getMember }));
    return nativeModules.get(name);
  }
  return { ...core, requireNativeModule };
});
jest.mock("expo-constants", () => ({ expoConfig: require("../../app.config").default }));

const isAndroid = Platform.OS === "android";
const permissionsModule = requireNativeModule("ExpoNotificationPermissionsModule");
const schedulerModule = requireNativeModule("ExpoNotificationScheduler");
const emitterModule = requireNativeModule("ExpoNotificationsEmitter");
const handlerModule = requireNativeModule("ExpoNotificationsHandlerModule");
const channelModule = requireNativeModule("ExpoNotificationChannelManager");
const scheduler = createExpoReminderScheduler();

const request = {
  identifier: "water",
  content: {
    title: "Water",
    body: "Drink up",
    ...(isAndroid ? { dataString: '{"topicId":"water"}' } : { data: { topicId: "water" } }),
  },
  trigger: isAndroid
    ? { type: "date", repeats: false, value: 1_800_000_000_000, channelId: "reminders" }
    : { type: "timeInterval", repeats: false, seconds: 60 },
};
const response = {
  actionIdentifier: "expo.modules.notifications.actions.DEFAULT",
  notification: { request },
};

const PERMISSION_CASES = {
  android: [
    ["a fresh install", { status: "denied", granted: false, canAskAgain: true }, "undetermined"],
    ["a final refusal", { status: "denied", granted: false, canAskAgain: false }, "denied"],
    ["a grant", { status: "granted", granted: true, canAskAgain: true }, "granted"],
  ],
  ios: [
    [
      "a fresh install",
      { status: "undetermined", granted: false, canAskAgain: true },
      "undetermined",
    ],
    ["a refusal", { status: "denied", granted: false, canAskAgain: false }, "denied"],
    ["a grant", { status: "granted", granted: true, canAskAgain: true }, "granted"],
  ],
};

it.each(PERMISSION_CASES[Platform.OS])("maps %s", async (_title, permissions, expectedStatus) => {
  permissionsModule.getPermissionsAsync.mockResolvedValueOnce(permissions);
  permissionsModule.requestPermissionsAsync.mockResolvedValueOnce(permissions);

  expect(await scheduler.getPermissionStatus()).toBe(expectedStatus);
  expect(await scheduler.requestPermission()).toBe(expectedStatus);
});

it("schedules a date trigger under the topic's id", async () => {
  const fireAt = 1_800_000_000_000;

  await scheduler.scheduleReminder({ topicId: "water", title: "Water", body: "Drink up", fireAt });

  expect(schedulerModule.scheduleNotificationAsync).toHaveBeenCalledWith(
    "water",
    { title: "Water", body: "Drink up", sound: true, data: { topicId: "water" } },
    { type: "date", timestamp: fireAt, channelId: "reminders" },
  );
});

it("lists pending notifications", async () => {
  schedulerModule.getAllScheduledNotificationsAsync.mockResolvedValueOnce([request]);

  expect(await scheduler.listScheduledReminders()).toEqual([
    { notificationId: "water", title: "Water", body: "Drink up" },
  ]);
});

it("cancels both the pending and the delivered notification", async () => {
  await scheduler.cancelReminder("water");

  expect(schedulerModule.cancelScheduledNotificationAsync).toHaveBeenCalledWith("water");
  expect(
    requireNativeModule("ExpoNotificationPresenter").dismissNotificationAsync,
  ).toHaveBeenCalledWith("water");
});

it("shows a notification that arrives in the foreground", async () => {
  handlerModule.emit("onHandleNotification", { id: "water", notification: { request } });
  await jest.advanceTimersByTimeAsync(0);

  expect(handlerModule.handleNotificationAsync).toHaveBeenCalledWith(
    "water",
    expect.objectContaining({ shouldShowBanner: true, shouldShowList: true }),
  );
});

it("reports taps until it is unsubscribed", () => {
  const listener = jest.fn();
  const unsubscribe = scheduler.subscribeToTaps(listener);

  emitterModule.emit("onDidReceiveNotificationResponse", response);
  unsubscribe();
  emitterModule.emit("onDidReceiveNotificationResponse", response);

  expect(listener.mock.calls).toEqual([["water"]]);
});

it("reports the tap that launched the app to the first subscriber only", () => {
  const listener = jest.fn();
  emitterModule.getLastNotificationResponse.mockReturnValue(response);
  emitterModule.clearLastNotificationResponse.mockImplementation(() =>
    emitterModule.getLastNotificationResponse.mockReturnValue(null),
  );

  scheduler.subscribeToTaps(listener)();
  scheduler.subscribeToTaps(listener)();

  expect(listener.mock.calls).toEqual([["water"]]);
});

if (isAndroid) {
  it("creates a channel of high importance", async () => {
    await scheduler.configureChannel("Reminders");

    expect(channelModule.setNotificationChannelAsync).toHaveBeenCalledWith("reminders", {
      name: "Reminders",
      importance: 6,
    });
  });

  it("reports a blocked channel as denied", async () => {
    permissionsModule.getPermissionsAsync.mockResolvedValueOnce({ status: "granted" });
    channelModule.getNotificationChannelAsync.mockResolvedValueOnce({ importance: 2 });

    expect(await scheduler.getPermissionStatus()).toBe("denied");
  });

  it.each([
    [30, false],
    [31, true],
  ])("at API level %d has needsExactAlarmPermission %s", (apiLevel, expectedValue) => {
    jest.spyOn(Platform, "Version", "get").mockReturnValueOnce(apiLevel);

    expect(createExpoReminderScheduler().needsExactAlarmPermission).toBe(expectedValue);
  });

  it("opens this app's exact-alarm page", async () => {
    await scheduler.openExactAlarmSettings();

    expect(requireNativeModule("ExpoIntentLauncher").startActivity).toHaveBeenCalledWith(
      "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
      { data: "package:app.meantime.mobile" },
    );
  });
} else {
  it("keeps 64 notifications and needs no exact-alarm permission", () => {
    expect(scheduler).toMatchObject({ maxPendingCount: 64, needsExactAlarmPermission: false });
  });
}
