import { buildTopic, seedDatabase } from "@meantime/dev/builders";
import { expoSqliteModule } from "@meantime/dev/testing/expoSqliteModule";
import { render, screen } from "@testing-library/react-native";
import { AppRegistry, Linking, NativeModules, Platform } from "react-native";

import { createDatabase } from "./src/db/database";

jest.unmock("@gorhom/bottom-sheet");
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// Under __DEV__, expo-sqlite would open a WebSocket to Metro.
jest.mock("expo/devtools", () => ({ getDevToolsPluginClientAsync: async () => null }));
// The published mock of its native module returns undefined from randomUUID.
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
// jest-expo defines Expo Go's native module, which a build of the app lacks.
jest.mock("expo/src/environment/ExpoGo", () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));

const BACKGROUND_TASK_AVAILABLE = 2;

const isAndroid = Platform.OS === "android";
const getLastNotificationResponse = jest.fn();
const registerTaskAsync = jest.fn();
const getWidgetInfo = jest.fn(async () => []);

// Libraries read their native modules on import, so the imports that need these follow them.
NativeModules.AndroidWidget = { getWidgetInfo };
Object.assign(globalThis.expo.modules, {
  ExpoSQLite: expoSqliteModule,
  ExpoBackgroundTask: { getStatusAsync: async () => BACKGROUND_TASK_AVAILABLE, registerTaskAsync },
  ExpoIntentLauncher: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async () => null,
    setNotificationChannelAsync: async () => null,
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ status: "granted", granted: true, canAskAgain: true }),
  },
  ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
  ExpoNotificationsEmitter: {
    __expo_module_name__: "ExpoNotificationsEmitter",
    getLastNotificationResponse,
    clearLastNotificationResponse: () => getLastNotificationResponse.mockReset(),
  },
});
const registerComponent = jest.spyOn(AppRegistry, "registerComponent").mockImplementation();
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
const logError = jest.spyOn(console, "error");

require("./index");

const { pressControl, waitForIdle } = require("@meantime/dev/testing/renderApp");
const { isTaskDefined } = require("expo-task-manager");
const { openExpoSqlite } = require("./src/platform/expoSqlite");

const database = createDatabase(() => openExpoSqlite("meantime.db"));
const componentProviders = Object.fromEntries(registerComponent.mock.calls);

async function renderMainComponent(topics = []) {
  await seedDatabase(database, { topics });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  const MainComponent = componentProviders.main();
  render(<MainComponent />);
  await waitForIdle();
}

function buildNotificationResponse(topicId) {
  const content = isAndroid ? { dataString: JSON.stringify({ topicId }) } : { data: { topicId } };
  return {
    actionIdentifier: "expo.modules.notifications.actions.DEFAULT",
    notification: { request: { identifier: topicId, content } },
  };
}

beforeEach(() => database.run("DELETE FROM topics"));

it("defines and registers the background task before anything renders", () => {
  expect(isTaskDefined("cloud-backup")).toBe(true);
  expect(registerTaskAsync.mock.calls).toEqual([["cloud-backup", { minimumInterval: 240 }]]);
});

it("registers the widgets' task and configuration screen before anything renders", () => {
  expect(registerHeadlessTask).toHaveBeenCalledWith("RNWidgetBackgroundTask", expect.any(Function));
  expect(componentProviders).toHaveProperty("RNWidgetConfigurationScreen");
});

it("shows Home on a fresh install without logging an error", async () => {
  await renderMainComponent();

  expect(await screen.findByText("No topics yet")).toBeOnTheScreen();
  expect(logError).not.toHaveBeenCalled();
});

it("saves a log through expo-sqlite", async () => {
  await renderMainComponent([buildTopic({ defaultValue: 250 })]);

  await pressControl("Log 250 ml to Water now");

  const rows = await database.query("SELECT topic_id, value FROM records");
  expect(rows).toEqual([{ topic_id: "water", value: 250 }]);
});

it("calls the widgets' native module after a log on Android only", async () => {
  await renderMainComponent([buildTopic({ defaultValue: 250 })]);
  getWidgetInfo.mockClear();

  await pressControl("Log 250 ml to Water now");

  expect(getWidgetInfo).toHaveBeenCalledTimes(isAndroid ? 3 : 0);
});

it("opens Add Record when a notification tap starts the app", async () => {
  getLastNotificationResponse.mockReturnValue(buildNotificationResponse("water"));

  await renderMainComponent([buildTopic()]);

  expect(await screen.findByRole("heading", { name: "Water" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
});
