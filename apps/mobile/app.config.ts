import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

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
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Android would otherwise copy the database, backup code included, to the user's Google account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: ICON_BACKGROUND,
    },
    // Without it, reminders can be an hour late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    "expo-background-task",
    "expo-localization",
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
