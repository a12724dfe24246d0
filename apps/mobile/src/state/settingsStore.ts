import type { Settings } from "@meantime/domain";
import type { Formatter } from "@meantime/i18n";
import { create } from "zustand";

export type Preferences = { settings: Settings; formatter: Formatter };

/** The cached settings and their formatter; null until `applySettings` has run. */
export const useSettingsStore = create<Preferences | null>(() => null);

function usePreferences(): Preferences {
  const preferences = useSettingsStore();
  if (!preferences) throw new Error("The settings were read before applySettings had run");
  return preferences;
}

export function useSettings(): Settings {
  return usePreferences().settings;
}

export function useFormatter(): Formatter {
  return usePreferences().formatter;
}
