import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { setStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { getRandomValues, randomUUID } from "expo-crypto";
import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { getCalendars, getLocales, Weekday } from "expo-localization";
import { Appearance, AppState, I18nManager, Linking, Share } from "react-native";

import type { AppServices } from "./appServices";
import type { Device, DeviceLocale } from "./device";

const RELOAD_REASON_KEY = "reloadReason";

async function reloadApp(reason: string): Promise<void> {
  await AsyncStorage.setItem(RELOAD_REASON_KEY, reason);
  await reloadAppAsync(reason);
}

/** After a reload, the system reports the link of the original launch again. */
async function getLaunchUrl(): Promise<string | null> {
  if ((await AsyncStorage.getItem(RELOAD_REASON_KEY)) === null) return Linking.getInitialURL();
  await AsyncStorage.removeItem(RELOAD_REASON_KEY);
  return null;
}

function getLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    hour24: calendar.uses24hourClock ?? true,
    weekStart: calendar.firstWeekday === Weekday.MONDAY || !calendar.firstWeekday ? "mon" : "sun",
    usesUsMeasurements: locales[0].measurementSystem === "us",
    currencySymbol: locales[0].currencySymbol ?? "",
  };
}

async function setLayoutDirection(isRightToLeft: boolean): Promise<void> {
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);
  if (I18nManager.isRTL !== isRightToLeft) await reloadApp("Layout direction changed");
}

export const expoDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? "",
  getLocale,
  getLaunchUrl,
  createId: randomUUID,
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  playHaptic: () => impactAsync(ImpactFeedbackStyle.Medium),
  copyText: async (text) => {
    await setStringAsync(text);
  },
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  setSystemTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
  setLayoutDirection,
};

/** Hermes caches the time zone at start-up, so days would be wrong after travelling. */
export function reloadOnTimeZoneChange({ logError }: AppServices): void {
  const initialTimeZone = getCalendars()[0].timeZone;
  AppState.addEventListener("change", (state) => {
    if (state === "active" && getCalendars()[0].timeZone !== initialTimeZone) {
      reloadApp("Time zone changed").catch((error) => logError("reloadApp failed", error));
    }
  });
}
