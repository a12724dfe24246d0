import { type DateFormat, type Settings, settingsSchema } from "@meantime/domain";
import { i18n, loadFormatter, resolveLanguage } from "@meantime/i18n";

import type { SqlExecutor } from "../db/database";
import type { AppServices } from "../platform/appServices";
import type { DeviceLocale } from "../platform/device";
import { readSetting, writeSetting } from "../repositories/settingRepository";
import { type Preferences, useSettingsStore } from "../state/settingsStore";

// Only what the user has chosen is stored; every other setting follows the device.
// Theme and language are kept outside SQLite so that they apply when it cannot be opened.
const APPEARANCE_KEY = "appearance";
const FORMATS_KEY = "formats";
const appearanceSchema = settingsSchema.pick({ theme: true, language: true }).partial();
const formatsSchema = settingsSchema.omit({ theme: true, language: true }).partial();

function getDateFormat(languageTag: string | undefined): DateFormat {
  const sample = new Date(2033, 10, 22).toLocaleDateString(languageTag, {
    year: "numeric",
    month: "numeric",
    day: "numeric",
  });
  if (sample.startsWith("11")) return "MDY";
  return sample.startsWith("2033") ? "YMD" : "DMY";
}

function getDeviceSettings({ languageTags, hour24, weekStart }: DeviceLocale): Settings {
  return {
    theme: "system",
    language: resolveLanguage(languageTags),
    dateFormat: getDateFormat(languageTags[0]),
    hour24,
    weekStart,
  };
}

async function readAppearance({ keyValueStorage }: AppServices): Promise<Partial<Settings>> {
  return appearanceSchema.parse(
    JSON.parse((await keyValueStorage.getItem(APPEARANCE_KEY)) ?? "{}"),
  );
}

async function readFormats(executor: SqlExecutor): Promise<Partial<Settings>> {
  return formatsSchema.parse((await readSetting(executor, FORMATS_KEY)) ?? {});
}

/** Stores the theme and language among `changes`. */
export async function writeAppearance(
  services: AppServices,
  changes: Partial<Settings>,
): Promise<void> {
  const appearance = appearanceSchema.parse({ ...(await readAppearance(services)), ...changes });
  await services.keyValueStorage.setItem(APPEARANCE_KEY, JSON.stringify(appearance));
}

/** Stores the date format, clock format and first weekday among `changes`. */
export async function writeFormats(
  executor: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  const formats = formatsSchema.parse({ ...(await readFormats(executor)), ...changes });
  await writeSetting(executor, FORMATS_KEY, formats);
}

/** The settings as far as they are known without the database. Never rejects. */
export async function loadFallbackSettings(services: AppServices): Promise<Settings> {
  const appearance = await readAppearance(services).catch((error) => {
    services.logError("readAppearance failed", error);
    return {};
  });
  return { ...getDeviceSettings(services.device.getLocale()), ...appearance };
}

export async function loadSettings(services: AppServices): Promise<Settings> {
  return { ...(await loadFallbackSettings(services)), ...(await readFormats(services.database)) };
}

/** For code that also runs without the interface: reminders, widgets and exports. */
export async function loadPreferences(services: AppServices): Promise<Preferences> {
  const settings = await loadSettings(services);
  return { settings, formatter: await loadFormatter(settings) };
}

/** Makes `settings` the ones that screens render with. */
export async function applySettings(settings: Settings): Promise<void> {
  const formatter = await loadFormatter(settings);
  await i18n.changeLanguage(settings.language);
  useSettingsStore.setState({ settings, formatter }, true);
}
