import {
  HOUR_MS,
  hasValueField,
  type LogRecord,
  type Settings,
  type Topic,
} from "@meantime/domain";
import { type Formatter, i18n, joinFacts } from "@meantime/i18n";

import type { WeeklyContent } from "../../usecases/widgets/widgetContent";

// A widget is a bitmap that can be more than 30 minutes old. It never says "today" or
// "this week" without the date, because that can be false after midnight.

export type TextContext = { settings: Settings; formatter: Formatter; now: number };

export type Figure = { number: string; unit: string };

type LastLogTexts = {
  /** Null when the record has only a note. */
  figure: Figure | null;
  timeSince: string;
  loggedAt: string;
  spokenSummary: string;
};

type WeeklyTexts = {
  dayRange: string;
  figure: Figure | null;
  /** One per day; empty for a day without a total. */
  dayLabels: string[];
  spokenSummary: string;
};

function joinFigure({ number, unit }: Figure): string {
  return `${number} ${unit}`.trimEnd();
}

export function describeLastLog(
  topic: Topic,
  { loggedAt, value, note }: LogRecord,
  { settings, formatter, now }: TextContext,
): LastLogTexts {
  const t = i18n.getFixedT(settings.language);
  const elapsedMs = now - loggedAt;
  // Beyond the first hour, minutes would suggest a precision that the refresh rate lacks.
  const shownMs = elapsedMs < HOUR_MS ? elapsedMs : elapsedMs - (elapsedMs % HOUR_MS);
  const isThisYear = new Date(loggedAt).getFullYear() === new Date(now).getFullYear();
  const dayAndTime = t("date.dayAndTime", {
    day: formatter.formatDate(loggedAt, isThisYear ? "weekdayMonthDay" : "numeric"),
    time: formatter.formatTime(loggedAt),
  });
  const figure =
    value === null
      ? null
      : { number: formatter.formatNumber(value), unit: formatter.formatUnit(topic, value) };

  return {
    figure,
    timeSince: t("ago", { duration: formatter.formatDuration(shownMs) }),
    loggedAt: dayAndTime,
    spokenSummary: joinFacts([
      topic.name,
      figure ? joinFigure(figure) : note,
      t("spokenAgo", { duration: formatter.formatSpokenDuration(shownMs) }),
      dayAndTime,
    ]),
  };
}

export function describeWeek(
  { topic, week, days }: WeeklyContent,
  { settings, formatter, now }: TextContext,
): WeeklyTexts {
  const t = i18n.getFixedT(settings.language, ["common", "widgets"]);
  const isDifference = topic.cumulative && hasValueField(topic);
  const formatTotal = isDifference ? formatter.formatSignedNumber : formatter.formatNumber;

  function createFigure(total: number): Figure {
    if (!hasValueField(topic)) return { number: t("logCount", { count: total }), unit: "" };
    return { number: formatTotal(total), unit: formatter.formatUnit(topic, total) };
  }

  const dayRange = formatter.formatDayRange(week, now);
  const figure = week.total === null ? null : createFigure(week.total);
  const spokenDays = days.map(
    ({ start, total }) =>
      total !== null &&
      joinFacts([formatter.formatDate(start, "weekday"), joinFigure(createFigure(total))]),
  );

  return {
    dayRange,
    figure,
    dayLabels: days.map(({ total }) => (total === null ? "" : formatTotal(total))),
    spokenSummary: joinFacts([
      topic.name,
      dayRange,
      week.recordCount === 0 && t("widgets:noLogsThisWeek"),
      figure && joinFigure(figure),
      ...spokenDays,
    ]),
  };
}
