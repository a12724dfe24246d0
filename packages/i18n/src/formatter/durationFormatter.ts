import { type DurationParts, type Language, splitDuration } from "@meantime/domain";
import type { TFunction } from "i18next";

import { memoize } from "./memoize";

export type DurationFormatter = {
  /** "1d 5m": floored to the minute, without zero parts. */
  formatDuration(durationMs: number): string;
  /** "1 day 5 minutes", for screen readers, which read "5m" as a distance. */
  formatSpokenDuration(durationMs: number): string;
};

type PartFormatters = Record<keyof DurationParts, (value: number) => string>;

const LANGUAGES_WITHOUT_SPACES: Language[] = ["ja", "zh-Hans", "zh-Hant"];

function formatParts(durationMs: number, formatters: PartFormatters): string[] {
  const { days, hours, minutes } = splitDuration(durationMs);
  const parts: string[] = [];
  if (days > 0) parts.push(formatters.days(days));
  if (hours > 0) parts.push(formatters.hours(hours));
  if (minutes > 0 || parts.length === 0) parts.push(formatters.minutes(minutes));
  return parts;
}

export function createDurationFormatter(language: Language, t: TFunction): DurationFormatter {
  const separator = LANGUAGES_WITHOUT_SPACES.includes(language) ? "" : " ";
  const shortFormatters: PartFormatters = {
    days: memoize((value) => t("duration.days", { value })),
    hours: memoize((value) => t("duration.hours", { value })),
    minutes: memoize((value) => t("duration.minutes", { value })),
  };
  const spokenFormatters: PartFormatters = {
    days: memoize((count) => t("duration.spokenDays", { count })),
    hours: memoize((count) => t("duration.spokenHours", { count })),
    minutes: memoize((count) => t("duration.spokenMinutes", { count })),
  };
  return {
    formatDuration: (durationMs) => formatParts(durationMs, shortFormatters).join(separator),
    formatSpokenDuration: (durationMs) => formatParts(durationMs, spokenFormatters).join(separator),
  };
}
