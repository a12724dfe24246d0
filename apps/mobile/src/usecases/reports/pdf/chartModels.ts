import {
  type AxisScale,
  type Bucket,
  getAxisScale,
  getMetricValue,
  listIntervals,
  type Metric,
} from "@meantime/domain";

import { getTopicPalette } from "../../../theme/topicColors";
import type { ExportContext } from "../exportContext";
import { getSumOrChange, type TopicData } from "../topicData";

type ChartPoint = { time: number; value: number };
export type TimeLabel = { time: number; text: string };

export type Chart = {
  kind: "bars" | "line" | "dots";
  title: string;
  color: string;
  points: ChartPoint[];
  scale: AxisScale;
  formatTick(value: number): string;
  /** Drawn as a dashed line. */
  average?: { value: number; label: string };
};

const MAX_TIME_LABEL_COUNT = 7;
/** From this many days on, the time axis is labelled at the first of each month. */
const MIN_DAYS_FOR_MONTH_LABELS = 120;
/** More intervals than this would make a line through them illegible. */
const MAX_CONNECTED_INTERVAL_COUNT = 100;

function getMidpoint({ start, end }: Bucket): number {
  return (start + end) / 2;
}

export function listTimeLabels(days: Bucket[], { formatter }: ExportContext): TimeLabel[] {
  const hasMonthLabels = days.length >= MIN_DAYS_FOR_MONTH_LABELS;
  const step = Math.ceil(days.length / MAX_TIME_LABEL_COUNT);
  return days
    .filter(({ start }, index) =>
      hasMonthLabels ? new Date(start).getDate() === 1 : index % step === 0,
    )
    .map((day) => ({
      time: getMidpoint(day),
      text: formatter.formatDate(day.start, hasMonthLabels ? "month" : "monthDay"),
    }));
}

const DAILY_TITLE_KEYS = {
  logCount: "pdf.dailyLogs",
  sum: "pdf.dailySums",
  lastValue: "pdf.dailyLastValues",
} as const;

function getDailyMetric(data: TopicData): Metric & keyof typeof DAILY_TITLE_KEYS {
  if (getSumOrChange(data) === null) return "logCount";
  return data.topic.cumulative ? "lastValue" : "sum";
}

/** Each day's sum, level or, without values, log count. Null when only scheduled records exist. */
export function createDailyChart(data: TopicData, context: ExportContext): Chart | null {
  const { topic, series } = data;
  const { t, formatter, now } = context;
  if (series.total.recordCount === 0) return null;

  const metric = getDailyMetric(data);
  const points = series.buckets.flatMap((day) => {
    const value = day.recordCount > 0 ? getMetricValue(metric, day, now) : null;
    return value === null ? [] : [{ time: getMidpoint(day), value }];
  });
  const label = t(DAILY_TITLE_KEYS[metric]);
  const unit = metric === "logCount" ? "" : formatter.formatUnit(topic, 0);
  const average = metric === "sum" ? getMetricValue("averagePerDay", series.total, now) : null;
  return {
    kind: metric === "lastValue" ? "line" : "bars",
    title: unit ? t("columns.withUnit", { label, unit }) : label,
    color: getTopicPalette(topic.color, "light").solid,
    points,
    scale: getAxisScale(
      points.map((point) => point.value),
      { includesZero: metric !== "lastValue", quantity: metric === "logCount" ? "count" : "value" },
    ),
    formatTick: formatter.formatNumber,
    average:
      average === null
        ? undefined
        : { value: average, label: formatter.formatValue(topic, average) },
  };
}

/** Each interval at the time at which it ends. Null with fewer than 2 records. */
export function createIntervalChart(
  { topic, records, statistics: { intervals } }: TopicData,
  { t, formatter }: ExportContext,
): Chart | null {
  if (!intervals) return null;
  // The interval of the first record starts before the period.
  const points = listIntervals(records.slice(1)).map(({ end, durationMs }) => ({
    time: end,
    value: durationMs,
  }));
  return {
    kind: points.length > MAX_CONNECTED_INTERVAL_COUNT ? "dots" : "line",
    title: t("pdf.intervals"),
    color: getTopicPalette(topic.color, "light").solid,
    points,
    scale: getAxisScale([intervals.longestMs], {
      includesZero: true,
      quantity: "duration",
    }),
    formatTick: (durationMs) => (durationMs === 0 ? "0" : formatter.formatDuration(durationMs)),
    average: { value: intervals.averageMs, label: formatter.formatDuration(intervals.averageMs) },
  };
}
