import type { Device } from "@meantime/mobile/src/platform/device";

import { createFakeDevice } from "../fakeDevice";

/** A phone with the browser's language, or with `languageTag`. */
export function createBrowserDevice(languageTag: string | null): Device {
  const languageTags = languageTag ? [languageTag] : [...navigator.languages];
  const isUs = languageTags[0] === "en-US";
  const { hour12 } = new Intl.DateTimeFormat(languageTags, { hour: "numeric" }).resolvedOptions();
  return {
    ...createFakeDevice(),
    getLocale: () => ({
      languageTags,
      hour24: !hour12,
      weekStart: isUs ? "sun" : "mon",
      usesUsMeasurements: isUs,
      currencySymbol: isUs ? "$" : "€",
    }),
    copyText: (text) => navigator.clipboard.writeText(text),
    async setLayoutDirection(isRightToLeft) {
      document.documentElement.dir = isRightToLeft ? "rtl" : "ltr";
    },
  };
}
