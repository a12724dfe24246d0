import { createNodeServices } from "@meantime/dev/nodeServices";
import { expect, it } from "vitest";

import { loadFallbackSettings, loadSettings } from "./settings";
import { updateSettings } from "./updateSettings";

it.each([
  ["en-US", "MDY"],
  ["de-DE", "DMY"],
  ["ja-JP", "YMD"],
  ["th-TH", "DMY"],
  ["ar-EG", "DMY"],
])("takes the date format of a %s device", async (languageTag, dateFormat) => {
  const services = await createNodeServices();
  services.device.locale.languageTags = [languageTag];

  expect(await loadSettings(services)).toMatchObject({ dateFormat });
});

it("takes the clock format and first weekday from the device", async () => {
  const services = await createNodeServices();
  Object.assign(services.device.locale, { hour24: false, weekStart: "sun" });

  expect(await loadSettings(services)).toMatchObject({ hour24: false, weekStart: "sun" });
});

it("keeps every one of several rapid changes", async () => {
  const services = await createNodeServices();

  await Promise.all([
    updateSettings(services, { theme: "dark" }),
    updateSettings(services, { language: "de" }),
    updateSettings(services, { weekStart: "sun" }),
  ]);

  expect(await loadSettings(services)).toMatchObject({
    theme: "dark",
    language: "de",
    weekStart: "sun",
  });
});

it("loads the theme when the database cannot be read", async () => {
  const services = await createNodeServices();
  await updateSettings(services, { theme: "dark" });
  services.sqlFaults.fault = { pattern: /./, message: "file is not a database" };

  expect(await loadFallbackSettings(services)).toMatchObject({ theme: "dark" });
});
