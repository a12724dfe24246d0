import {
  countDaysBetween,
  getDayStart,
  getPeriodRange,
  type PeriodUnit,
  type TimeRange,
} from "@meantime/domain";

import type { SqlExecutor } from "../../db/database";
import { aggregateBuckets } from "../../repositories/bucketRepository";

const MAX_REPORT_DAYS = 366;
/** About 450 pages, which the phone's web view has to lay out at once. */
export const MAX_REPORT_RECORDS = 20_000;

export const PERIOD_PRESETS = [
  "last7Days",
  "last30Days",
  "thisMonth",
  "thisYear",
  "last12Months",
  "lastYear",
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** A number of days up to today, or a calendar period. */
const PRESET_SPANS: Record<PeriodPreset, number | { unit: PeriodUnit; offset: number }> = {
  last7Days: 7,
  last30Days: 30,
  thisMonth: { unit: "month", offset: 0 },
  thisYear: { unit: "year", offset: 0 },
  last12Months: 365,
  lastYear: { unit: "year", offset: -1 },
};

/** Any time in each of the two days. Both days are included. */
export type ReportPeriod = { firstDay: number; lastDay: number };
export type ReportRequest = ReportPeriod & { topicIds: string[] };

export type PeriodErrorCode = "startAfterEnd" | "rangeTooLong";
export type ReportErrorCode = PeriodErrorCode | "noTopic" | "tooManyLogs";

/** The period of `preset`, or the one `offset` periods after it. It ends today at the latest. */
export function getPresetPeriod(preset: PeriodPreset, now: number, offset = 0): ReportPeriod {
  const span = PRESET_SPANS[preset];
  if (typeof span === "number") {
    const lastDay = getDayStart(now, offset * span);
    return { firstDay: getDayStart(lastDay, 1 - span), lastDay };
  }
  const { start, end } = getPeriodRange(span.unit, now, "mon", span.offset + offset);
  return { firstDay: start, lastDay: getDayStart(Math.min(end - 1, now)) };
}

export function getReportRange({ firstDay, lastDay }: ReportPeriod): TimeRange {
  return { start: getDayStart(firstDay), end: getDayStart(lastDay, 1) };
}

export function countPeriodDays({ firstDay, lastDay }: ReportPeriod): number {
  return countDaysBetween(firstDay, lastDay) + 1;
}

export function findPeriodError(period: ReportPeriod): PeriodErrorCode | null {
  const dayCount = countPeriodDays(period);
  if (dayCount < 1) return "startAfterEnd";
  return dayCount > MAX_REPORT_DAYS ? "rangeTooLong" : null;
}

/** `recordCount` is that of the request's topics in its period. */
export function findRequestError(
  request: ReportRequest,
  recordCount: number,
): ReportErrorCode | null {
  const periodError = findPeriodError(request);
  if (periodError) return periodError;
  if (request.topicIds.length === 0) return "noTopic";
  return recordCount > MAX_REPORT_RECORDS ? "tooManyLogs" : null;
}

/** The record count in the period by topic id, scheduled records included. */
export async function countReportRecords(
  executor: SqlExecutor,
  request: ReportRequest,
  now: number,
): Promise<Map<string, number>> {
  const range = getReportRange(request);
  const requests = request.topicIds.map((topicId) => ({ topicId, ...range }));
  const buckets = await aggregateBuckets(executor, requests, now);
  const counts = buckets.map((bucket) => bucket.recordCount + bucket.scheduledCount);
  return new Map(request.topicIds.map((topicId, index) => [topicId, counts[index] ?? 0]));
}
