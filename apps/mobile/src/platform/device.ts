import type { Settings, WeekStart } from "@meantime/domain";

export type DeviceLocale = {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  hour24: boolean;
  weekStart: WeekStart;
  usesUsMeasurements: boolean;
  currencySymbol: string;
};

export type Device = {
  appVersion: string;
  getLocale(): DeviceLocale;
  /** The link that the user opened the app with. */
  getLaunchUrl(): Promise<string | null>;
  createId(): string;
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
  playHaptic(): Promise<void>;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Themes what the system draws for the app, such as the keyboard. */
  setSystemTheme(theme: Settings["theme"]): void;
  /** Reloads the app when the direction differs from the one that it started with. */
  setLayoutDirection(isRightToLeft: boolean): Promise<void>;
};
