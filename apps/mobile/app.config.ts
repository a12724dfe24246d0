// Lets this file import other TypeScript modules.
import "tsx/cjs";

import { LANGUAGES } from "@meantime/domain";
import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { toAndroidLanguageTag } from "./plugins/androidLocales";
import { BLOCKED_PERMISSIONS } from "./plugins/blockedPermissions";
import { validateReleaseEnvironment } from "./plugins/releaseEnvironment";

validateReleaseEnvironment(process.argv, process.env);

const APPLICATION_ID = "app.meantime.mobile";
const ICON_BACKGROUND = "#1c1917";

const config: ExpoConfig = {
  name: "Meantime",
  slug: "meantime",
  scheme: "meantime",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "2",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    // Android would otherwise copy the database, backup code included, to the user's Google account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: ICON_BACKGROUND,
    },
    // Without it, reminders can be an hour late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    // Must precede expo-notifications: the plugin listed first edits a file last.
    "./plugins/withoutPushEntitlement.ts",
    "./plugins/withWidgets.ts",
    "expo-background-task",
    [
      "expo-localization",
      // No supportsRTL: on iOS it would reset the direction of the app's language at each start.
      { supportedLocales: { ios: LANGUAGES, android: LANGUAGES.map(toAndroidLanguageTag) } },
    ],
    ["expo-navigation-bar", { enforceContrast: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#b45309" }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: "#f5f5f4",
        dark: { backgroundColor: "#141210" },
      },
    ],
  ],
};

export default config;
