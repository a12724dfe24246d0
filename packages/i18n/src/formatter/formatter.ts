import type { Settings } from "@meantime/domain";

import { i18n, loadLocale } from "../instance";
import { createDateFormatter, type DateFormatter } from "./dateFormatter";
import { createDurationFormatter, type DurationFormatter } from "./durationFormatter";
import { createNumberFormatter, type NumberFormatter } from "./numberFormatter";

/** Every date, time, number and duration that a user sees goes through this object. */
export type Formatter = DateFormatter & DurationFormatter & NumberFormatter;

/** Also loads the translations, so `i18n.getFixedT(settings.language)` works afterwards. */
export async function loadFormatter(settings: Settings): Promise<Formatter> {
  const dayjsLocale = await loadLocale(settings.language);
  const t = i18n.getFixedT(settings.language);
  return {
    ...createDateFormatter(settings, t, dayjsLocale),
    ...createDurationFormatter(settings.language, t),
    ...createNumberFormatter(settings.language, t),
  };
}

/** Joins independent facts for one line of text, skipping absent ones: "4 logs · 1,250 ml". */
export function joinFacts(facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(" · ");
}
