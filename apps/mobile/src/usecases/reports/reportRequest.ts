import { countDaysBetween, getDayStart, getPeriodRange, type TimeRange } from "@meantime/domain";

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

/** Any time in each of the two days. Both days are included. */
export type ReportPeriod = { firstDay: number; lastDay: number };
export type ReportRequest = ReportPeriod & { topicIds: string[] };

export type PeriodErrorCode = "startAfterEnd" | "rangeTooLong";
export type ReportErrorCode = PeriodErrorCode | "noTopic" | "tooManyLogs";

export function getPresetPeriod(preset: PeriodPreset, now: number): ReportPeriod {
  const yearStart = getPeriodRange("year", now, "mon").start;
  const firstDays: Record<PeriodPreset, number> = {
    last7Days: getDayStart(now, -6),
    last30Days: getDayStart(now, -29),
    thisMonth: getPeriodRange("month", now, "mon").start,
    thisYear: yearStart,
    last12Months: getDayStart(now, -364),
    lastYear: getPeriodRange("year", now, "mon", -1).start,
  };
  const lastDay = preset === "lastYear" ? getDayStart(yearStart, -1) : getDayStart(now);
  return { firstDay: firstDays[preset], lastDay };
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
