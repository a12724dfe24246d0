import { getMetricValue, hasValueField, type Metric } from "@meantime/domain";

import type { DatedValue } from "../../../repositories/statisticsRepository";
import type { ExportContext } from "../exportContext";
import { getLastLoggedTime, getSumOrChange, type TopicData } from "../topicData";

/** `value` is null when the period has no data for the figure. */
export type Figure = { label: string; value: string | null; detail?: string };

export function formatMetric(
  metric: Metric,
  { topic, series }: TopicData,
  { formatter, now }: ExportContext,
): string | null {
  if (!hasValueField(topic) || series.total.valueCount === 0) return null;
  const value = getMetricValue(metric, series.total, now);
  return value === null ? null : formatter.formatValue(topic, value);
}

export function formatSumOrChange(data: TopicData, { formatter }: ExportContext): string | null {
  const value = getSumOrChange(data);
  return value === null ? null : formatter.formatTotal(data.topic, value);
}

function listValueFigures(data: TopicData, context: ExportContext): Figure[] {
  const { topic, series, statistics } = data;
  const { t, formatter } = context;
  const createMetricFigure = (metric: Metric): Figure => ({
    label: t(`statistics:metrics.${metric}`),
    value: formatMetric(metric, data, context),
  });
  const createExtremeFigure = (label: string, extreme: DatedValue | null): Figure => ({
    label,
    value: extreme && formatter.formatValue(topic, extreme.value),
    detail: extreme ? formatter.formatDate(extreme.loggedAt, "monthDayYear") : undefined,
  });
  const createChangeFigure = (): Figure => {
    const baseline = (series.total.lastValue ?? 0) - (getSumOrChange(data) ?? 0);
    return {
      label: t("columns.change"),
      value: formatSumOrChange(data, context),
      detail: t("pdf.changeFrom", { value: formatter.formatValue(topic, baseline) }),
    };
  };

  return [
    ...(topic.cumulative
      ? [createMetricFigure("lastValue"), createChangeFigure()]
      : [createMetricFigure("sum"), createMetricFigure("averagePerDay")]),
    createMetricFigure("averagePerLog"),
    createExtremeFigure(t("statistics:overall.highest"), statistics.highest),
    createExtremeFigure(t("statistics:overall.lowest"), statistics.lowest),
  ];
}

function listIntervalFigures({ statistics }: TopicData, { t, formatter }: ExportContext): Figure[] {
  const { intervals } = statistics;
  return [
    {
      label: t("statistics:overall.averageInterval"),
      value: intervals && formatter.formatDuration(intervals.averageMs),
    },
    {
      label: t("pdf.shortestInterval"),
      value: intervals && formatter.formatDuration(intervals.shortestMs),
    },
    {
      label: t("statistics:overall.longestInterval"),
      value: intervals && formatter.formatDuration(intervals.longestMs),
    },
  ];
}

/** The statistics of one topic for the period. Figures of values are left out without values. */
export function listTopicFigures(data: TopicData, context: ExportContext): Figure[] {
  const { t, formatter } = context;
  const { recordCount, loggingRate, loggedDayCount, dayCount, longestStreak } = data.statistics;
  const lastLoggedAt = getLastLoggedTime(data);
  const hasValues = getSumOrChange(data) !== null;
  return [
    { label: t("statistics:metrics.logCount"), value: formatter.formatNumber(recordCount) },
    ...(hasValues ? listValueFigures(data, context) : []),
    {
      label: t("statistics:overall.loggingRate"),
      value: formatter.formatPercent(loggingRate),
      detail: t("statistics:overall.loggedDays", { loggedDayCount, count: dayCount }),
    },
    {
      label: t("statistics:overall.longestStreak"),
      value: t("common:dayCount", { count: longestStreak }),
    },
    {
      label: t("columns.lastLog"),
      value: lastLoggedAt === null ? null : formatter.formatDate(lastLoggedAt, "monthDayYear"),
      detail: lastLoggedAt === null ? undefined : formatter.formatTime(lastLoggedAt),
    },
    ...listIntervalFigures(data, context),
  ];
}
