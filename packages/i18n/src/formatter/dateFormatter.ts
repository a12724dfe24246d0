import { countDaysBetween, type Settings, type TimeRange } from "@meantime/domain";
import dayjs from "dayjs";
import type { TFunction } from "i18next";

import { memoize } from "./memoize";

/** The examples are for English with the DMY setting. */
export type DateStyle =
  | "numeric" // 14/01/2027
  | "monthDay" // 14 Jan
  | "monthDayYear" // 14 Jan 2027
  | "weekdayMonthDay" // Thu, 14 Jan
  | "longDay" // Thursday, 14 January
  | "monthYear" // January 2027
  | "month" // Jan
  | "year" // 2027
  | "weekday" // Thursday
  | "weekdayShort" // Thu
  | "dayOfMonth"; // 14

export type DateFormatter = {
  formatDate(time: number, style: DateStyle): string;
  /** "T". */
  formatWeekdayInitial(time: number): string;
  /** "15:20" or "3:20 PM". */
  formatTime(time: number): string;
  /** "Today", "Yesterday", "Tomorrow", "Mon, 11 Jan", or the numeric date in another year. */
  formatDay(time: number, now: number): string;
  /** "Today, 15:20". */
  formatDayAndTime(time: number, now: number): string;
  /** "11 Jan – 17 Jan", with years unless all of `range` is in the year of `now`. */
  formatDayRange(range: TimeRange, now: number): string;
};

function isSameYear(left: number, right: number): boolean {
  return new Date(left).getFullYear() === new Date(right).getFullYear();
}

function getDatePatterns(settings: Settings, t: TFunction): Record<DateStyle, string> {
  const order = settings.dateFormat === "DMY" ? "dayFirst" : "monthFirst";
  return {
    numeric: t(`datePatterns.numeric.${settings.dateFormat}`),
    monthDay: t(`datePatterns.${order}.monthDay`),
    monthDayYear: t(`datePatterns.${order}.monthDayYear`),
    weekdayMonthDay: t(`datePatterns.${order}.weekdayMonthDay`),
    longDay: t(`datePatterns.${order}.longDay`),
    monthYear: t("datePatterns.monthYear"),
    month: t("datePatterns.month"),
    year: t("datePatterns.year"),
    weekday: "dddd",
    weekdayShort: t("datePatterns.weekdayShort"),
    dayOfMonth: "D",
  };
}

export function createDateFormatter(
  settings: Settings,
  t: TFunction,
  dayjsLocale: ILocale,
): DateFormatter {
  const patterns = getDatePatterns(settings, t);
  const weekdayInitials = t("date.weekdayInitials").split(",");
  const dayNamesByOffset = new Map([
    [-1, t("date.yesterday")],
    [0, t("date.today")],
    [1, t("date.tomorrow")],
  ]);

  const formatMinuteOfDay = memoize((minuteOfDay: number): string => {
    const hour = Math.floor(minuteOfDay / 60);
    const minuteText = String(minuteOfDay % 60).padStart(2, "0");
    if (settings.hour24) return `${String(hour).padStart(2, "0")}:${minuteText}`;
    return t("time.twelveHour", {
      time: `${hour % 12 || 12}:${minuteText}`,
      dayPeriod: t(hour < 12 ? "time.am" : "time.pm"),
    });
  });

  function formatTime(time: number): string {
    const date = new Date(time);
    return formatMinuteOfDay(date.getHours() * 60 + date.getMinutes());
  }

  function formatDate(time: number, style: DateStyle): string {
    return dayjs(time).locale(dayjsLocale).format(patterns[style]);
  }

  function formatDay(time: number, now: number): string {
    return (
      dayNamesByOffset.get(countDaysBetween(now, time)) ??
      formatDate(time, isSameYear(time, now) ? "weekdayMonthDay" : "numeric")
    );
  }

  function formatDayRange({ start, end }: TimeRange, now: number): string {
    const style = isSameYear(start, now) && isSameYear(end - 1, now) ? "monthDay" : "monthDayYear";
    return t("date.range", { start: formatDate(start, style), end: formatDate(end - 1, style) });
  }

  return {
    formatDate,
    formatDayRange,
    formatWeekdayInitial: (time) => weekdayInitials[new Date(time).getDay()] ?? "",
    formatTime,
    formatDay,
    formatDayAndTime: (time, now) =>
      t("date.dayAndTime", { day: formatDay(time, now), time: formatTime(time) }),
  };
}
