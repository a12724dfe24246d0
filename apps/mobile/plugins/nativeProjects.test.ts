import { execFileSync } from "node:child_process";
import path from "node:path";

import { describe, expect, it } from "vitest";

// Introspection runs the config plugins as prebuild does, but writes no files.
const output = execFileSync(
  process.execPath,
  [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
  { cwd: path.join(__dirname, ".."), env: { ...process.env, EXPO_OFFLINE: "1" } },
);
const { android, ios } = JSON.parse(output.toString())._internal.modResults;

describe("the generated Android project", () => {
  it("declares the three widgets with translatable labels", () => {
    const { receiver } = android.manifest.manifest.application[0];

    expect(receiver.map(({ $ }) => [$["android:name"], $["android:label"]])).toEqual([
      [".widget.LastLogWidget", "@string/widget_lastlogwidget_label"],
      [".widget.MyLogsWidget", "@string/widget_mylogswidget_label"],
      [".widget.WeeklyWidget", "@string/widget_weeklywidget_label"],
    ]);
  });

  it("leaves the widgets' texts to the translated resources", () => {
    const names = android.strings.resources.string.map(({ $ }) => $.name);

    expect(names.filter((name) => name.startsWith("widget_"))).toEqual([]);
  });

  it("requests only the permissions that the app uses", () => {
    const requested = android.manifest.manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"]);

    expect(requested.sort()).toEqual([
      "android.permission.INTERNET",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.VIBRATE",
    ]);
  });
});

describe("the generated iOS project", () => {
  it("has no entitlements", () => {
    expect(ios.entitlements).toEqual({});
  });

  it("lists the 22 languages", () => {
    expect(ios.infoPlist.CFBundleLocalizations).toHaveLength(22);
  });

  it("leaves the layout direction to the app", () => {
    expect(ios.infoPlist).not.toHaveProperty("ExpoLocalization_supportsRTL");
  });
});
