import type { Device, DeviceLocale } from "@meantime/mobile/src/platform/device";

export type FakeDevice = Device & {
  locale: DeviceLocale;
  launchUrl: string | null;
  hapticCount: number;
  copiedTexts: string[];
  sharedTexts: string[];
  isRightToLeft: boolean;
};

/** A British phone that records what the app asks of it. */
export function createFakeDevice(): FakeDevice {
  const device: FakeDevice = {
    locale: {
      languageTags: ["en-GB"],
      hour24: true,
      weekStart: "mon",
      usesUsMeasurements: false,
      currencySymbol: "£",
    },
    launchUrl: null,
    hapticCount: 0,
    copiedTexts: [],
    sharedTexts: [],
    isRightToLeft: false,
    appVersion: "1.0.0",
    getLocale: () => device.locale,
    getLaunchUrl: async () => device.launchUrl,
    createId: () => crypto.randomUUID(),
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    async playHaptic() {
      device.hapticCount++;
    },
    async copyText(text) {
      device.copiedTexts.push(text);
    },
    async shareText(text) {
      device.sharedTexts.push(text);
    },
    setSystemTheme() {},
    async setLayoutDirection(isRightToLeft) {
      device.isRightToLeft = isRightToLeft;
    },
  };
  return device;
}
